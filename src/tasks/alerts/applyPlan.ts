import type {PlannedAlert} from '../../domain/alerts/planAlerts';
import type {PrayerCalendar} from '../../domain/prayerCalendar';
import {getCityLabel, type SavedLocation} from '../../domain/savedLocation';
import type {LocalNotification} from '../../services/notificationScheduler';
import type {AppContext} from '../appContext';
import {buildAlertNotification, getAlertId} from './notificationContent';
import {TEST_ALERT_ID} from './sendTestAlert';

/** An alert closer than this is left as it is: its time could pass before the call completes. */
const MIN_SCHEDULING_LEAD_MS = 2000;

interface PlanOptions {
  calendar: PrayerCalendar;
  location: SavedLocation;
  isExact: boolean;
}

/** The title names `location` if its UTC offset is not the device's: the user may have left it. */
function buildNotification(
  {services, stores}: AppContext,
  alert: PlannedAlert,
  {calendar, location}: PlanOptions,
): LocalNotification {
  const locale = stores.locale.getState();
  const notification = buildAlertNotification(alert, locale, calendar);
  const trigger = new Date(alert.triggerMs);
  const hasDeviceOffset =
    calendar.getUtcOffsetMin(trigger) === services.clock.getUtcOffsetMin(trigger);
  return hasDeviceOffset || alert.kind === 'renewal'
    ? notification
    : {
        ...notification,
        title: `${notification.title} · ${getCityLabel(location, locale.language)}`,
      };
}

/**
 * Makes the pending notifications equal to `plan`.
 *
 * Alerts that are already listed are scheduled again, since Android drops alarms without unlisting
 * them. Each new alert then displaces one stale alert, earliest first, so the pending count stays
 * within the limit and a failure leaves every day covered.
 */
export async function applyPlan(
  context: AppContext,
  plan: PlannedAlert[],
  options: PlanOptions,
): Promise<void> {
  const {notificationScheduler, clock} = context.services;
  const {isExact} = options;
  const pendingIds = await notificationScheduler.listPendingIds();
  const retainedIds = new Set([TEST_ALERT_ID, ...plan.map(getAlertId)]);
  const staleIds = pendingIds.filter(id => !retainedIds.has(id)).sort();

  for (const alert of plan) {
    const {triggerMs} = alert;
    if (triggerMs - clock.getNow().getTime() < MIN_SCHEDULING_LEAD_MS) {
      continue;
    }
    const notification = buildNotification(context, alert, options);
    await notificationScheduler.scheduleNotification(notification, {triggerMs, isExact});
    const displacedId = pendingIds.includes(notification.id) ? undefined : staleIds.shift();
    if (displacedId !== undefined) {
      await notificationScheduler.cancelPending(displacedId);
    }
  }
  await Promise.all(staleIds.map(id => notificationScheduler.cancelPending(id)));
}
