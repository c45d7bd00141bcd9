/** Returns the same direction in [0, 360). */
export function normalizeBearing(angleDeg: number): number {
  return ((angleDeg % 360) + 360) % 360;
}

/** Rounds to a whole degree in [0, 359]. */
export function roundBearing(bearingDeg: number): number {
  return normalizeBearing(Math.round(bearingDeg));
}

/** Returns the shorter rotation from `fromDeg` to `toDeg`, clockwise positive, in [-180, 180). */
export function calculateTurn(fromDeg: number, toDeg: number): number {
  'worklet';
  const differenceDeg = toDeg - fromDeg;
  return differenceDeg - 360 * Math.round(differenceDeg / 360);
}
