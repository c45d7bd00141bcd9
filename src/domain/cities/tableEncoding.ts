const RADIX = 36;

/** A column is a string of unsigned integers with this many base-36 digits each. */
export const INTEGER_WIDTH = 3;
export const NAME_BLOCK_SIZE = 32;

/** Coordinates are stored as steps from 90° S and 180° W. */
export const STEPS_PER_DEGREE = 100;
export const RADIUS_STEPS_PER_KM = 10;

export function encodeInteger(value: number): string {
  if (!Number.isInteger(value) || value < 0 || value >= RADIX ** INTEGER_WIDTH) {
    throw new RangeError(`value ${value} does not fit in ${INTEGER_WIDTH} base-${RADIX} digits`);
  }
  return value.toString(RADIX).padStart(INTEGER_WIDTH, '0');
}

export function decodeInteger(text: string, offset: number): number {
  return parseInt(text.slice(offset, offset + INTEGER_WIDTH), RADIX);
}

export function readColumn(column: string, rowIndex: number): number {
  return decodeInteger(column, rowIndex * INTEGER_WIDTH);
}
