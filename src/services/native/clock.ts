import {getTimeZone} from 'react-native-localize';
import {findUtcOffsetMin} from '../../domain/timeZone';
import type {Clock} from '../clock';

/**
 * Hermes caches the UTC offset and React Native never resets that cache, so `Date` is trusted only
 * until the device's zone first changes. From then on the bundled table supplies the offset.
 */
export function createNativeClock(): Clock {
  let timeZone = getTimeZone();
  let hasTimeZoneChanged = false;

  function readTimeZone(): string {
    const previousTimeZone = timeZone;
    timeZone = getTimeZone();
    hasTimeZoneChanged ||= timeZone !== previousTimeZone;
    return timeZone;
  }

  function getUtcOffsetMin(instant: Date): number {
    const tableOffsetMin = hasTimeZoneChanged ? findUtcOffsetMin(timeZone, instant) : null;
    return tableOffsetMin ?? -instant.getTimezoneOffset();
  }

  return {getNow: () => new Date(), getTimeZone: readTimeZone, getUtcOffsetMin};
}
