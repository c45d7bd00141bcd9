import {combineSubscriptions, type Unsubscribe} from '../../services/subscription';
import {subscribeToInputs} from '../../store/derivedStore';
import type {AppContext} from '../appContext';
import {subscribeToForeground, subscribeToScheduleChanges} from '../triggers';
import {refreshNotifications} from './syncNotifications';

/** Refreshes the alerts now, on each return to the foreground, at midnight and on any change. */
export function startNotificationSync(context: AppContext): Unsubscribe {
  const {stores} = context;
  const {settings, alertSettings, tracking} = stores;

  function handleChange(): void {
    // Unloading the stores also counts as a change, and a sync would load them again.
    if (settings.getState().status === 'ready') {
      void refreshNotifications(context);
    }
  }

  handleChange();
  return combineSubscriptions([
    subscribeToForeground(stores, handleChange),
    subscribeToScheduleChanges(stores, handleChange),
    subscribeToInputs(
      [alertSettings, tracking],
      () => ({...alertSettings.getState(), pauses: tracking.getData().pauses}),
      handleChange,
    ),
  ]);
}
