import type {PlannedAlert, PrayerAlert} from '../../domain/alerts/planAlerts';
import {APP_LINKS} from '../../domain/appLinks';
import {isRamadan} from '../../domain/hijri';
import type {PrayerCalendar} from '../../domain/prayerCalendar';
import type {Locale} from '../../i18n/locale';
import type {ChannelKey, LocalNotification} from '../../services/notificationScheduler';

type AlertContent = Omit<LocalNotification, 'id' | 'url'>;

export function buildChannel({t}: Locale, key: ChannelKey): LocalNotification['channel'] {
  const isAdhan = key !== 'silent' && key !== 'beep' && key !== 'notices' && key !== 'friends';
  const name = isAdhan
    ? t('alerts.channels.adhan', {sound: t(`alerts.sounds.${key}.name`)})
    : t(`alerts.channels.${key}`);
  return {key, name};
}

/** IDs start with the trigger time, so a moved alert has a new ID and string order is chronological. */
export function getAlertId(alert: PlannedAlert): string {
  return `${alert.triggerMs}-${alert.kind === 'prayer' ? alert.slot.prayer : alert.kind}`;
}

function formatPrayerTitle({slot, offsetMin}: PrayerAlert, {t, formatTimeName}: Locale): string {
  const prayer = formatTimeName(slot.prayer, slot.date);
  if (offsetMin >= 0) {
    return t('alerts.notification.due', {prayer});
  }
  return t('alerts.notification.early', {
    prayer,
    duration: t('alerts.minutes', {count: -offsetMin}),
  });
}

/** The body always has the clock time, which stays true however late the alert is delivered or read. */
function formatPrayerBody(
  {slot, offsetMin, triggerMs}: PrayerAlert,
  {t, formatTime}: Locale,
  calendar: PrayerCalendar,
): string {
  const times = calendar.getTimes(slot.date);
  const time = formatTime(times[slot.prayer], calendar);
  const isEarly = offsetMin < 0;
  if (slot.prayer === 'maghrib' && isRamadan(slot.date, calendar.hijriOffset)) {
    return t(`alerts.notification.${isEarly ? 'beforeIftar' : 'afterIftar'}`, {time});
  }
  if (slot.prayer === 'fajr' && isRamadan(slot.date, calendar.hijriOffset)) {
    const phase = triggerMs < times.suhoorEnd.getTime() ? 'beforeSuhoorEnd' : 'afterSuhoorEnd';
    return t(`alerts.notification.${phase}`, {
      time,
      suhoorEnd: formatTime(times.suhoorEnd, calendar),
    });
  }
  return t(`alerts.notification.${isEarly ? 'beforeStart' : 'afterStart'}`, {time});
}

function buildContent(alert: PlannedAlert, locale: Locale, calendar: PrayerCalendar): AlertContent {
  const {t, formatTime} = locale;
  switch (alert.kind) {
    case 'prayer':
      return {
        title: formatPrayerTitle(alert, locale),
        body: formatPrayerBody(alert, locale, calendar),
        channel: buildChannel(locale, alert.sound),
        prayedAction: {label: t('alerts.prayed.action'), slot: alert.slot},
      };
    case 'suhoor':
      return {
        title: t('alerts.notification.suhoorTitle', {
          time: formatTime(calendar.getTimes(alert.date).suhoorEnd, calendar),
        }),
        body: t('alerts.notification.suhoorBody'),
        channel: buildChannel(locale, 'beep'),
      };
    case 'renewal':
      return {
        title: t('alerts.notification.renewalTitle'),
        body: t('alerts.notification.renewalBody'),
        channel: buildChannel(locale, 'notices'),
      };
  }
}

export function buildAlertNotification(
  alert: PlannedAlert,
  locale: Locale,
  calendar: PrayerCalendar,
): LocalNotification {
  return {id: getAlertId(alert), url: APP_LINKS.Today, ...buildContent(alert, locale, calendar)};
}
