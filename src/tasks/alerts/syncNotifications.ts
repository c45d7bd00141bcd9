import {Mutex} from 'async-mutex';
import {planAlerts} from '../../domain/alerts/planAlerts';
import type {Stores} from '../../store';
import type {AppContext} from '../appContext';
import {refreshAlertPermissions} from './refreshAlertPermissions';
import {applyPlan} from './applyPlan';

const syncMutex = new Mutex();
/** The run that has not read its inputs yet, which later requests can therefore share. */
const queuedRuns = new WeakMap<Stores, Promise<void>>();

async function scheduleAlerts(context: AppContext): Promise<void> {
  const {services, stores} = context;
  const {exactAlarms} = await refreshAlertPermissions(context);
  const availableSounds = await services.soundPlayer.listSounds();
  const calendar = stores.prayerCalendar.getState();
  const {location} = stores.settings.getData();
  const {status, data: settings} = stores.alertSettings.getState();
  if (!calendar || !location || status !== 'ready') {
    return;
  }
  const {pauses} = stores.tracking.getData();
  const plan = planAlerts({calendar, settings, pauses, availableSounds}, services.clock.getNow());
  await applyPlan(context, plan, {calendar, location, isExact: exactAlarms !== 'denied'});
}

async function runSync(context: AppContext): Promise<void> {
  const {services, stores} = context;
  queuedRuns.delete(stores);
  await Promise.all([stores.settings.load(), stores.alertSettings.load(), stores.tracking.load()]);
  const {status, data} = stores.settings.getState();
  if (status !== 'ready') {
    return;
  }
  try {
    await (data.onboarded ? scheduleAlerts(context) : services.notificationScheduler.cancelAll());
    stores.alertStatus.setState({hasSyncFailed: false});
  } catch (error) {
    stores.alertStatus.setState({hasSyncFailed: true});
    throw error;
  }
}

/**
 * Schedules the next 7 days of alerts, or removes every notification if the user is not onboarded.
 * It changes nothing while the settings are unreadable, and rejects if the scheduler fails.
 */
export function syncNotifications(context: AppContext): Promise<void> {
  const run = queuedRuns.get(context.stores) ?? syncMutex.runExclusive(() => runSync(context));
  queuedRuns.set(context.stores, run);
  return run;
}

/** Like `syncNotifications`, but never rejects: a failure is logged, and Today shows it with Retry. */
export function refreshNotifications(context: AppContext): Promise<void> {
  return syncNotifications(context).catch(context.services.errorLog.recordError);
}
