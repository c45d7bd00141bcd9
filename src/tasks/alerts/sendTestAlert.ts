import {resolveAdhanSound} from '../../domain/alerts/sounds';
import {APP_LINKS} from '../../domain/appLinks';
import type {AppContext} from '../appContext';
import {buildChannel} from './notificationContent';
import {refreshAlertPermissions} from './refreshAlertPermissions';

export const TEST_ALERT_ID = 'test';
const TEST_ALERT_DELAY_MS = 5000;

/** Schedules an alert with the chosen sound. It uses a trigger, so it tests what real alerts use. */
export async function sendTestAlert(context: AppContext): Promise<void> {
  const {services, stores} = context;
  const {exactAlarms} = await refreshAlertPermissions(context);
  const availableSounds = await services.soundPlayer.listSounds();
  const sound = resolveAdhanSound(stores.alertSettings.getData().adhanSound, availableSounds);
  const locale = stores.locale.getState();
  await services.notificationScheduler.scheduleNotification(
    {
      id: TEST_ALERT_ID,
      title: locale.t('alerts.notification.testTitle'),
      body: locale.t('alerts.notification.testBody'),
      channel: buildChannel(locale, sound),
      url: APP_LINKS.Today,
    },
    {
      triggerMs: services.clock.getNow().getTime() + TEST_ALERT_DELAY_MS,
      isExact: exactAlarms !== 'denied',
    },
  );
}
