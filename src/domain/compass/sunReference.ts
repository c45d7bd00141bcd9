import {getPosition} from 'suncalc';
import type {Coordinates} from '../geography';
import {calculateQiblaBearing} from '../qibla';
import {calculateTurn} from './angles';

/** Above this altitude a person cannot tell which way the sun lies. */
const MAX_SUN_ALTITUDE_DEG = 80;

export type SunReference =
  | {status: 'belowHorizon' | 'overhead'}
  /** `turnDeg` is the turn from the sun to the Qibla in whole degrees, clockwise positive. */
  | {status: 'visible'; turnDeg: number};

export function getSunReference(coordinates: Coordinates, instant: Date): SunReference {
  // suncalc 2 returns degrees, with the azimuth clockwise from north.
  const {azimuth, altitude} = getPosition(instant, coordinates.latitude, coordinates.longitude);
  if (altitude < 0) {
    return {status: 'belowHorizon'};
  }
  if (altitude > MAX_SUN_ALTITUDE_DEG) {
    return {status: 'overhead'};
  }
  const turnDeg = Math.round(calculateTurn(azimuth, calculateQiblaBearing(coordinates)));
  return {status: 'visible', turnDeg};
}
