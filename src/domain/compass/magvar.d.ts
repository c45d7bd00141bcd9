declare module 'magvar' {
  /** The model is valid from the start of year MODEL_EPOCH to the start of MODEL_VALID_UNTIL. */
  export const MODEL_EPOCH: number;
  export const MODEL_VALID_UNTIL: number;

  /** Angles are in degrees. `f` is the total intensity in nT. */
  export function magneticField(
    latitude: number,
    longitude: number,
    altitudeKm: number,
    when: Date,
  ): {declination: number; inclination: number; f: number};
}
