export interface Vector {
  x: number;
  y: number;
  z: number;
}

export const ZERO_VECTOR: Vector = {x: 0, y: 0, z: 0};

export function scaleVector({x, y, z}: Vector, factor: number): Vector {
  return {x: x * factor, y: y * factor, z: z * factor};
}

/** Returns `a + b * factor`. */
export function addScaledVector(a: Vector, b: Vector, factor: number): Vector {
  return {x: a.x + b.x * factor, y: a.y + b.y * factor, z: a.z + b.z * factor};
}

export function interpolateVectors(from: Vector, to: Vector, fraction: number): Vector {
  return {
    x: from.x + (to.x - from.x) * fraction,
    y: from.y + (to.y - from.y) * fraction,
    z: from.z + (to.z - from.z) * fraction,
  };
}

export function calculateDotProduct(a: Vector, b: Vector): number {
  return a.x * b.x + a.y * b.y + a.z * b.z;
}

export function calculateCrossProduct(a: Vector, b: Vector): Vector {
  return {x: a.y * b.z - a.z * b.y, y: a.z * b.x - a.x * b.z, z: a.x * b.y - a.y * b.x};
}

export function calculateMagnitude({x, y, z}: Vector): number {
  return Math.sqrt(x * x + y * y + z * z);
}

/** Returns the unit vector, or the zero vector for a zero vector. */
export function normalizeVector(vector: Vector): Vector {
  const magnitude = calculateMagnitude(vector);
  return magnitude === 0 ? ZERO_VECTOR : scaleVector(vector, 1 / magnitude);
}

/** Rodrigues' formula. `rotation` is the axis scaled by the angle in radians. */
export function rotateVector(vector: Vector, rotation: Vector): Vector {
  const angleRad = calculateMagnitude(rotation);
  const axis = normalizeVector(rotation);
  const tangent = calculateCrossProduct(axis, vector);
  return addScaledVector(
    addScaledVector(vector, tangent, Math.sin(angleRad)),
    calculateCrossProduct(axis, tangent),
    1 - Math.cos(angleRad),
  );
}
