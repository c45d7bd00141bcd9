import {clamp} from 'date-fns/clamp';
import {magneticField, MODEL_EPOCH, MODEL_VALID_UNTIL} from 'magvar';
import {toRadians, type Coordinates} from './geography';

export interface GeomagneticField {
  /** East positive: true heading = magnetic heading + declination. */
  declinationDeg: number;
  /** The dip below the horizontal, negative where the field points upward. */
  inclinationDeg: number;
  intensityMicrotesla: number;
}

const MODEL_VALIDITY = {
  start: Date.UTC(MODEL_EPOCH, 0, 1),
  end: Date.UTC(MODEL_VALID_UNTIL - 1, 11, 31),
};
const SEA_LEVEL_KM = 0;
const NANOTESLA_PER_MICROTESLA = 1000;
/** The boundary of the World Magnetic Model's caution zone, in which compasses are unreliable. */
const MIN_HORIZONTAL_INTENSITY_MICROTESLA = 6;

/** Evaluates the World Magnetic Model. An `instant` outside its validity takes the nearest valid day. */
export function getGeomagneticField(
  {latitude, longitude}: Coordinates,
  instant: Date,
): GeomagneticField {
  const field = magneticField(latitude, longitude, SEA_LEVEL_KM, clamp(instant, MODEL_VALIDITY));
  return {
    declinationDeg: field.declination,
    inclinationDeg: field.inclination,
    intensityMicrotesla: field.f / NANOTESLA_PER_MICROTESLA,
  };
}

export function isNearMagneticPole({
  inclinationDeg,
  intensityMicrotesla,
}: GeomagneticField): boolean {
  const horizontalIntensity = intensityMicrotesla * Math.cos(toRadians(inclinationDeg));
  return horizontalIntensity < MIN_HORIZONTAL_INTENSITY_MICROTESLA;
}
