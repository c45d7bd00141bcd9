import {
  listDates,
  shiftDate,
  toEpochDay,
  toIsoMonth,
  type IsoDate,
} from '../../src/domain/calendarDate';
import {PRAYERS} from '../../src/domain/prayer';
import {compareSlots, type PrayerSlot} from '../../src/domain/prayerSlot';
import {getCurrentSlot} from '../../src/domain/prayerTimeline';
import type {SavedLocation} from '../../src/domain/savedLocation';
import type {DayLogs, LogsByMonth} from '../../src/domain/tracker/prayerLog';
import {completeOnboarding} from '../../src/tasks/completeOnboarding';
import {LONDON} from './locations';
import type {ScenarioContext} from './scenario';

const LATE_RATE = 0.13;
const MISSED_RATE = 0.03;

interface HistoryOptions {
  /** Days of history before today. */
  dayCount?: number;
  /** Complete days that end yesterday. */
  streakLength?: number;
  location?: SavedLocation;
}

/** Returns a repeatable pseudo-random number in [0, 1). */
function hashSlot({date, prayer}: PrayerSlot): number {
  return (
    Math.abs(Math.sin(toEpochDay(date) * PRAYERS.length + PRAYERS.indexOf(prayer)) * 43758.5453) % 1
  );
}

function buildDayLogs(date: IsoDate, isLogged: (slot: PrayerSlot) => boolean): DayLogs {
  const slots = PRAYERS.map(prayer => ({date, prayer})).filter(isLogged);
  return Object.fromEntries(
    slots.map(slot => [
      slot.prayer,
      {
        id: `${date}-${slot.prayer}`.padEnd(36, '0'),
        status: hashSlot(slot) > 1 - LATE_RATE ? 'late' : 'onTime',
        loggedAt: Date.parse(date),
      },
    ]),
  );
}

/** A user who has just finished onboarding. */
export function seedNewUser(context: ScenarioContext, location: SavedLocation = LONDON): void {
  context.stores.settings.changeSettings({location});
  completeOnboarding(context);
}

/** A user with a history of logs up to, but not including, the current prayer. */
export function seedEstablishedUser(
  context: ScenarioContext,
  {dayCount = 150, streakLength = 12, location}: HistoryOptions = {},
): void {
  const {services, stores} = context;
  seedNewUser(context, location);
  const calendar = stores.prayerCalendar.getState();
  if (!calendar) {
    throw new Error('seedNewUser did not set settings.location');
  }
  const currentSlot = getCurrentSlot(calendar, services.clock.getNow());
  const firstDate = shiftDate(currentSlot.date, -dayCount);
  const lastMiss: PrayerSlot = {
    date: shiftDate(currentSlot.date, -streakLength - 1),
    prayer: 'fajr',
  };

  function isLogged(slot: PrayerSlot): boolean {
    const order = compareSlots(slot, lastMiss);
    return order < 0
      ? hashSlot(slot) >= MISSED_RATE
      : order > 0 && compareSlots(slot, currentSlot) < 0;
  }

  const logsByMonth: LogsByMonth = {};
  for (const date of listDates(firstDate, dayCount + 1)) {
    (logsByMonth[toIsoMonth(date)] ??= {})[date] = buildDayLogs(date, isLogged);
  }
  Object.entries(logsByMonth).forEach(([month, logs]) =>
    stores.prayerLogs.updateMonth(month, () => logs),
  );
  stores.tracking.updateData(tracking => ({
    ...tracking,
    trackingStart: {date: firstDate, prayer: 'fajr'},
  }));
}
