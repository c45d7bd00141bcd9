import type {Achievement} from '../../domain/achievement';
import {isolateText} from '../../domain/community/isolateText';
import type {Message} from '../../domain/community/message';
import type {PrayerCalendar} from '../../domain/prayerCalendar';
import type {PrayerSlot} from '../../domain/prayerSlot';
import {getSlotStart} from '../../domain/prayerTimeline';
import {createLocale, type Locale} from '../../i18n/locale';

/** A message's `body` is always English, so the sender's language stays on the phone. */
export const BODY_LOCALE = createLocale({language: 'en', uses24HourClock: true});

export function formatAchievement({t}: Locale, {type, value}: Achievement): string {
  return t(`friends.achievements.${type}`, {count: value});
}

export function formatReceivedAchievement(
  locale: Locale,
  {achievement, body}: Pick<Message, 'achievement' | 'body'>,
): string {
  return achievement ? formatAchievement(locale, achievement) : isolateText(body);
}

export function formatNudge({t, formatTimeName}: Locale, {prayer, date}: PrayerSlot): string {
  return t('friends.nudge.text', {prayer: formatTimeName(prayer, date)});
}

/** For a `slot` that has not started at the recipient's location, where "Time for" would be false. */
export function formatEarlyNudge(
  {t, formatTime, formatTimeName}: Locale,
  slot: PrayerSlot,
  calendar: PrayerCalendar,
): string {
  return t('friends.nudge.earlyText', {
    prayer: formatTimeName(slot.prayer, slot.date),
    time: formatTime(getSlotStart(calendar, slot), calendar),
  });
}

export function formatNudgeTitle(
  {t, formatTimeName}: Locale,
  senderName: string,
  {prayer, date}: PrayerSlot,
): string {
  return t('friends.nudge.received', {
    name: isolateText(senderName),
    prayer: formatTimeName(prayer, date),
  });
}
