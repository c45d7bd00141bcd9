import {getNextSlot} from '../domain/prayerSlot';
import {getCurrentSlot} from '../domain/prayerTimeline';
import type {AppContext} from './appContext';

/** Ends onboarding. Only prayers that start after this moment can count as missed. */
export function completeOnboarding({services, stores}: AppContext): void {
  const calendar = stores.prayerCalendar.getState();
  if (!calendar) {
    throw new Error('completeOnboarding requires settings.location, which is null');
  }
  const nextSlot = getNextSlot(getCurrentSlot(calendar, services.clock.getNow()));
  stores.tracking.updateData(tracking => ({
    ...tracking,
    trackingStart: tracking.trackingStart ?? nextSlot,
  }));
  stores.settings.changeSettings({onboarded: true});
}
