import {fromUnixTime} from 'date-fns/fromUnixTime';
import type {Unsubscribe} from '../services/subscription';
import type {Stores} from '../store';
import {subscribeToInputs} from '../store/derivedStore';

/** Calls `listener` each time the app returns to the foreground. */
export function subscribeToForeground({device}: Stores, listener: () => void): Unsubscribe {
  return device.subscribe((state, previousState) => {
    if (state.isActive && !previousState.isActive) {
      listener();
    }
  });
}

/** Calls `listener` when the prayer times or their wording change, and at the location's midnight. */
export function subscribeToScheduleChanges(
  {prayerCalendar, locale, device}: Stores,
  listener: () => void,
): Unsubscribe {
  return subscribeToInputs(
    [prayerCalendar, locale, device],
    () => ({
      calendar: prayerCalendar.getState(),
      locale: locale.getState(),
      date: prayerCalendar.getState()?.getDate(fromUnixTime(device.getState().epochSeconds)),
    }),
    listener,
  );
}
