import {listDates, shiftDate, toIsoMonth, type IsoDate} from '../../src/domain/calendarDate';
import {PRAYERS} from '../../src/domain/prayer';
import {getNextSlot} from '../../src/domain/prayerSlot';
import type {LogStatus} from '../../src/domain/tracker/prayerLog';
import type {TrackerHistory} from '../../src/domain/tracker/prayerStatus';

const STATUS_BY_CODE: Record<string, LogStatus> = {o: 'onTime', l: 'late', m: 'missed'};

export function repeatDay(pattern: string, dayCount: number): string[] {
  return Array<string>(dayCount).fill(pattern);
}

/**
 * Builds a history that ends at Isha of `today`. A pattern has one character per prayer:
 * `o` on time, `l` late, `m` marked missed, `p` paused and `-` unlogged.
 */
export function createTestHistory(
  patterns: string[],
  today: IsoDate = '2027-01-09',
): TrackerHistory {
  const firstDate = shiftDate(today, 1 - patterns.length);
  const codes = patterns.join('');
  const history: TrackerHistory = {
    logsByMonth: {},
    pauses: [],
    trackingStart: {date: firstDate, prayer: 'fajr'},
    currentSlot: {date: today, prayer: 'isha'},
  };
  const slots = listDates(firstDate, patterns.length).flatMap(date =>
    PRAYERS.map(prayer => ({date, prayer})),
  );
  slots.forEach((slot, index) => {
    const id = String(index);
    const status = STATUS_BY_CODE[codes.charAt(index)];
    if (status) {
      const monthLogs = (history.logsByMonth[toIsoMonth(slot.date)] ??= {});
      (monthLogs[slot.date] ??= {})[slot.prayer] = {id, status, loggedAt: 0};
    } else if (codes[index] === 'p') {
      history.pauses.push({id, start: slot, end: getNextSlot(slot), mutesAlerts: false});
    }
  });
  return history;
}
