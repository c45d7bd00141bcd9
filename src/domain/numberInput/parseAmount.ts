import {parseDecimal} from './parseDecimal';
import type {DecimalParseResult} from './parseResult';

/** Exclusive. High enough for a large fortune in rials or rupiah. */
const AMOUNT_LIMIT = 1e15;

/** Parses money or a weight. `decimalSeparator` is the one in the phone's number format. */
export function parseAmount(text: string, decimalSeparator: string): DecimalParseResult {
  const result = parseDecimal(text);
  if (result.status === 'empty' || result.status === 'invalid') {
    return result;
  }
  const largestReading = result.status === 'valid' ? result.value : result.groupedValue;
  if (Number(largestReading) < 0) {
    return {status: 'invalid', reason: 'negative'};
  }
  if (Number.parseInt(largestReading, 10) >= AMOUNT_LIMIT) {
    return {status: 'invalid', reason: 'tooLarge'};
  }
  const isGroupingComma = decimalSeparator === '.' && !text.includes('.');
  return result.status === 'ambiguous' && isGroupingComma
    ? {status: 'valid', value: result.groupedValue}
    : result;
}
