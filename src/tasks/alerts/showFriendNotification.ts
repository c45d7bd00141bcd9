import {APP_LINKS} from '../../domain/appLinks';
import type {AppContext} from '../appContext';
import {buildChannel} from './notificationContent';

/** Shows a notification now. Tapping it opens Friends. */
export function showFriendNotification(
  {services, stores}: AppContext,
  notification: {id: string; title: string; body: string},
): Promise<void> {
  return services.notificationScheduler.displayNotification({
    ...notification,
    channel: buildChannel(stores.locale.getState(), 'friends'),
    url: APP_LINKS.Friends,
  });
}
