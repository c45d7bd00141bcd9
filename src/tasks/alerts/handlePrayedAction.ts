import {APP_LINKS} from '../../domain/appLinks';
import type {PrayerSlot} from '../../domain/prayerSlot';
import type {AppContext} from '../appContext';
import {reportFailure} from '../reportFailure';
import {logPrayer} from '../tracker/logPrayer';
import {syncWidgets} from '../widgets/syncWidgets';
import {buildChannel} from './notificationContent';

interface PrayedAction {
  notificationId: string;
  slot: PrayerSlot;
}

/** The app may be closed, so a notification with `reason` replaces the alert. */
function showLogFailure(
  {services, stores}: AppContext,
  {notificationId, slot}: PrayedAction,
  reason: 'notStarted' | 'unavailable' | 'unsaved',
): Promise<void> {
  const locale = stores.locale.getState();
  const {t, formatTimeName} = locale;
  return services.notificationScheduler.displayNotification({
    id: notificationId,
    title: t('alerts.prayed.failureTitle', {prayer: formatTimeName(slot.prayer, slot.date)}),
    body: t(`alerts.prayed.${reason}`),
    channel: buildChannel(locale, 'notices'),
    url: APP_LINKS.Today,
    prayedAction: reason === 'unavailable' ? undefined : {label: t('alerts.prayed.action'), slot},
  });
}

/** Logs the alert's prayer, and dismisses the alert once the log is stored. */
export async function handlePrayedAction(context: AppContext, action: PrayedAction): Promise<void> {
  const {persistence} = context.stores;
  const outcome = logPrayer(context, action.slot);
  if (outcome === 'notStarted' || outcome === 'unavailable') {
    return showLogFailure(context, action, outcome);
  }
  await syncWidgets(context).catch((error: unknown) => reportFailure(context, error));
  await persistence.flushWrites();
  return persistence.getState().hasUnsavedChanges
    ? showLogFailure(context, action, 'unsaved')
    : context.services.notificationScheduler.dismissDisplayed(action.notificationId);
}
