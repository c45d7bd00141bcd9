import type {Achievement} from '../../domain/achievement';
import {isolateText} from '../../domain/community/displayName';
import type {Message} from '../../domain/community/message';
import type {PrayerSlot} from '../../domain/prayerSlot';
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
