import {Mutex} from 'async-mutex';
import {buildSnapshot} from '../../domain/widgets/buildSnapshot';
import type {AppContext} from '../appContext';
import {createWidgetLocale} from './createWidgetLocale';

const syncMutex = new Mutex();

async function runSync({services, stores}: AppContext): Promise<void> {
  await stores.settings.load();
  const {status, data: settings} = stores.settings.getState();
  if (status !== 'ready') {
    return;
  }
  const calendar = stores.prayerCalendar.getState();
  if (!settings.onboarded || !settings.location || !calendar) {
    return services.widgetPublisher.clearSnapshot();
  }
  const {logsByMonth} = stores.prayerLogs.getState();
  const locale = createWidgetLocale(stores.locale.getState(), calendar, settings.location);
  const snapshot = buildSnapshot({calendar, logsByMonth, locale}, services.clock.getNow());
  return services.widgetPublisher.publishSnapshot(snapshot);
}

/**
 * Publishes the next 30 days with the logs that are loaded, or clears the widgets if the user is
 * not onboarded. It changes nothing while the settings are unreadable, and rejects if the write fails.
 */
export function syncWidgets(context: AppContext): Promise<void> {
  return syncMutex.runExclusive(() => runSync(context));
}
