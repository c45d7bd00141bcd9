import type {TFunction} from 'i18next';
import type {CompassState} from '../../../tasks/tools/startCompassSession';

const METERS_PER_KM = 1000;
const MAX_FRACTIONAL_DISTANCE_KM = 10;

export function getTurnDirection(turnDeg: number): 'left' | 'right' {
  return turnDeg < 0 ? 'left' : 'right';
}

export function formatGuidance(
  t: TFunction,
  {status, turnDeg}: Pick<CompassState, 'status' | 'turnDeg'>,
): string {
  return status === 'turning'
    ? t(`qibla.turn.${getTurnDirection(turnDeg)}`, {degrees: Math.abs(turnDeg)})
    : t(`qibla.status.${status}`);
}

export function formatSunGuidance(t: TFunction, turnDeg: number): string {
  return turnDeg === 0
    ? t('qibla.sun.ahead')
    : t(`qibla.sun.${getTurnDirection(turnDeg)}`, {degrees: Math.abs(turnDeg)});
}

export function formatDistance(t: TFunction, distanceKm: number): string {
  const distanceMeters = Math.round(distanceKm * METERS_PER_KM);
  if (distanceMeters < METERS_PER_KM) {
    return t('qibla.statistics.meters', {value: distanceMeters});
  }
  const maximumFractionDigits = distanceKm < MAX_FRACTIONAL_DISTANCE_KM ? 1 : 0;
  return t('qibla.statistics.kilometers', {
    value: distanceKm.toLocaleString('en-US', {maximumFractionDigits}),
  });
}
