import type {PlannedAlert} from '../../domain/alerts/planAlerts';
import type {PrayerCalendar} from '../../domain/prayerCalendar';
import type {AppContext} from '../appContext';
import {buildAlertNotification, getAlertId} from './notificationContent';
import {TEST_ALERT_ID} from './sendTestAlert';

/** An alert closer than this is left as it is: its time could pass before the call completes. */
const MIN_SCHEDULING_LEAD_MS = 2000;

interface PlanOptions {
  calendar: PrayerCalendar;
  isExact: boolean;
}

/**
 * Makes the pending notifications equal to `plan`.
 *
 * Alerts that are already listed are scheduled again, since Android drops alarms without unlisting
 * them. Each new alert then displaces one stale alert, earliest first, so the pending count stays
 * within the limit and a failure leaves every day covered.
 */
export async function applyPlan(
  {services: {notificationScheduler, clock}, stores}: AppContext,
  plan: PlannedAlert[],
  {calendar, isExact}: PlanOptions,
): Promise<void> {
  const locale = stores.locale.getState();
  const pendingIds = await notificationScheduler.listPendingIds();
  const retainedIds = new Set([TEST_ALERT_ID, ...plan.map(getAlertId)]);
  const staleIds = pendingIds.filter(id => !retainedIds.has(id)).sort();

  for (const alert of plan) {
    const {triggerMs} = alert;
    if (triggerMs - clock.getNow().getTime() < MIN_SCHEDULING_LEAD_MS) {
      continue;
    }
    const notification = buildAlertNotification(alert, locale, calendar);
    await notificationScheduler.scheduleNotification(notification, {triggerMs, isExact});
    const displacedId = pendingIds.includes(notification.id) ? undefined : staleIds.shift();
    if (displacedId !== undefined) {
      await notificationScheduler.cancelPending(displacedId);
    }
  }
  await Promise.all(staleIds.map(id => notificationScheduler.cancelPending(id)));
}
