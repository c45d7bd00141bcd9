import {parseDecimal} from './parseDecimal';
import type {NumberParseResult} from './parseResult';

/** Parses a count from `min` to `max` inclusive. A count has no fraction, so "1.000" is 1000. */
export function parseWholeNumber(
  text: string,
  {min, max}: {min: number; max: number},
): NumberParseResult<number> {
  const result = parseDecimal(text);
  if (result.status === 'empty' || result.status === 'invalid') {
    return result;
  }
  const reading = result.status === 'valid' ? result.value : result.groupedValue;
  if (reading.includes('.')) {
    return {status: 'invalid', reason: 'notWhole'};
  }
  const value = Number(reading);
  return value < min || value > max
    ? {status: 'invalid', reason: 'outOfRange'}
    : {status: 'valid', value};
}
