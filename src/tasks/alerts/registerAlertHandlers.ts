import type {NotificationEvent} from '../../services/notificationScheduler';
import {loadEssentialStores} from '../../store/loading';
import type {AppContext} from '../appContext';
import {reportFailure} from '../reportFailure';
import {syncWidgets} from '../widgets/syncWidgets';
import {handlePrayedAction} from './handlePrayedAction';
import {refreshNotifications} from './syncNotifications';

async function handleEvent(context: AppContext, event: NotificationEvent): Promise<void> {
  await loadEssentialStores(context.stores);
  const task = event.type === 'prayed' ? handlePrayedAction(context, event) : syncWidgets(context);
  await task.catch((error: unknown) => reportFailure(context, error));
  // iOS reports no background delivery, so "Prayed" is its only chance to extend the schedule.
  await refreshNotifications(context);
}

export function registerAlertHandlers(context: AppContext): void {
  context.services.notificationScheduler.setEventHandler(event => handleEvent(context, event));
}
