import {minutesInDay} from 'date-fns/constants';
import {findNearestCity} from '../cities';
import type {Coordinates} from '../geography';
import {parseLatitude, parseLongitude, type NumberParseResult} from '../numberInput';
import {MAX_CITY_LABEL_LENGTH} from '../savedLocation';
import {findUtcOffsetMin} from '../timeZone';
import type {ClockReading} from './gpsLocation';

/** No civil clock is further from solar time: western Alaska's is 3.5 hours ahead in summer. */
const MAX_SOLAR_DEVIATION_MIN = 240;
const SOLAR_MINUTES_PER_DEGREE = 4;

export interface CoordinateForm {
  latitude: string;
  longitude: string;
  /** Null selects the zone of the nearest city. */
  timeZone: string | null;
  name: string;
}

type CoordinateError =
  'required' | 'notANumber' | 'outOfRange' | 'wrongHemisphere' | 'conflictingSign';

interface CoordinateFormErrors {
  latitude?: CoordinateError;
  longitude?: CoordinateError;
  timeZone?: 'required' | 'longitudeMismatch';
  name?: 'tooLong';
}

interface CoordinateFormResult {
  coordinates: Coordinates | null;
  timeZone: string | null;
  errors: CoordinateFormErrors;
}

function findCoordinateError(result: NumberParseResult<number>): CoordinateError | undefined {
  if (result.status !== 'invalid') {
    return result.status === 'empty' ? 'required' : undefined;
  }
  switch (result.reason) {
    case 'outOfRange':
    case 'wrongHemisphere':
    case 'conflictingSign':
      return result.reason;
    default:
      return 'notANumber';
  }
}

/** A mismatch usually means a western longitude without its minus sign. */
function findTimeZoneError(
  timeZone: string | null,
  {longitude}: Coordinates,
  now: Date,
): CoordinateFormErrors['timeZone'] {
  const utcOffsetMin = timeZone === null ? null : findUtcOffsetMin(timeZone, now);
  if (utcOffsetMin === null) {
    return 'required';
  }
  const differenceMin = Math.abs(utcOffsetMin - longitude * SOLAR_MINUTES_PER_DEGREE);
  const deviationMin = Math.min(differenceMin, Math.abs(minutesInDay - differenceMin));
  return deviationMin > MAX_SOLAR_DEVIATION_MIN ? 'longitudeMismatch' : undefined;
}

export function validateCoordinateForm(
  form: CoordinateForm,
  clock: ClockReading,
): CoordinateFormResult {
  const latitude = parseLatitude(form.latitude);
  const longitude = parseLongitude(form.longitude);
  const errors: CoordinateFormErrors = {
    latitude: findCoordinateError(latitude),
    longitude: findCoordinateError(longitude),
    name: form.name.trim().length > MAX_CITY_LABEL_LENGTH ? 'tooLong' : undefined,
  };
  if (latitude.status !== 'valid' || longitude.status !== 'valid') {
    return {coordinates: null, timeZone: form.timeZone, errors};
  }
  const coordinates = {latitude: latitude.value, longitude: longitude.value};
  const timeZone = form.timeZone ?? findNearestCity(coordinates, clock.timeZone)?.timeZone ?? null;
  return {
    coordinates,
    timeZone,
    errors: {...errors, timeZone: findTimeZoneError(timeZone, coordinates, clock.now)},
  };
}
