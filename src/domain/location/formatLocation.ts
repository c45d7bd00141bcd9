import {minutesInHour} from 'date-fns/constants';
import type {Coordinates} from '../geography';

/** Keeps the leading number in place inside right-to-left text. */
const LEFT_TO_RIGHT_MARK = '\u200E';

function formatDegrees(degrees: number, hemisphere: string): string {
  return `${Math.abs(degrees).toFixed(2)}°${hemisphere}`;
}

/** Returns text such as "51.51°N 0.13°W". */
export function formatCoordinates({latitude, longitude}: Coordinates): string {
  const latitudeText = formatDegrees(latitude, latitude < 0 ? 'S' : 'N');
  const longitudeText = formatDegrees(longitude, longitude < 0 ? 'W' : 'E');
  return `${LEFT_TO_RIGHT_MARK}${latitudeText} ${longitudeText}`;
}

/** Returns text such as "UTC+3" or "UTC-3:30". */
export function formatUtcOffset(offsetMin: number): string {
  const hours = Math.floor(Math.abs(offsetMin) / minutesInHour);
  const minutes = Math.abs(offsetMin) % minutesInHour;
  return `UTC${offsetMin < 0 ? '-' : '+'}${hours}${minutes === 0 ? '' : `:${minutes}`}`;
}
