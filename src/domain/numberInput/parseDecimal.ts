import {normalizeNumberText} from './normalizeNumberText';
import type {DecimalParseResult} from './parseResult';

export const MAX_NUMBER_TEXT_LENGTH = 40;

/** A point and a comma can each mark decimals or groups; U+066B marks only decimals. */
const DECIMAL_SEPARATORS = ['.', ',', '\u066B'];
const SEPARATOR_PATTERN = /[., '’\u066B\u066C]/g;

/** Such as "1,000,000", with one separator throughout. */
const THOUSANDS_GROUPING = /^[1-9]\d{0,2}([^\d\u066B])(\d{3}\1)*\d{3}$/;
/** Such as "10,00,000". */
const INDIAN_GROUPING = /^[1-9]\d?([^\d\u066B])(\d{2}\1)+\d{3}$/;
/** Such as "40,000", which is 40000 or 40 depending on the locale. */
const AMBIGUOUS_GROUPING = /^[1-9]\d*[.,]\d{3}$/;

function formatDecimal(sign: string, integerText: string, fractionDigits: string): string {
  const integer = integerText.replace(/\D/g, '').replace(/^0+/, '') || '0';
  const fraction = fractionDigits.replace(/0+$/, '');
  const magnitude = fraction === '' ? integer : `${integer}.${fraction}`;
  return magnitude === '0' ? magnitude : sign + magnitude;
}

/** The last separator marks the fraction if it can be decimal and occurs only once. */
function splitFraction(magnitude: string): [integerText: string, fractionDigits: string] {
  const separatorIndex = magnitude.search(/\D\d*$/);
  const separator = magnitude.charAt(separatorIndex);
  return DECIMAL_SEPARATORS.includes(separator) && magnitude.indexOf(separator) === separatorIndex
    ? [magnitude.slice(0, separatorIndex), magnitude.slice(separatorIndex + 1)]
    : [magnitude, ''];
}

function hasValidGrouping(integerText: string): boolean {
  return [/^\d*$/, THOUSANDS_GROUPING, INDIAN_GROUPING].some(pattern => pattern.test(integerText));
}

/** Parses a signed decimal without assuming a locale. */
export function parseDecimal(text: string): DecimalParseResult {
  if (text.length > MAX_NUMBER_TEXT_LENGTH) {
    return {status: 'invalid', reason: 'tooLong'};
  }
  const normalizedText = normalizeNumberText(text);
  if (normalizedText === '') {
    return {status: 'empty'};
  }
  const sign = normalizedText.startsWith('-') ? '-' : '';
  const magnitude = normalizedText.replace(/^[+-] ?/, '');
  if (!/^\d+$/.test(magnitude.replace(SEPARATOR_PATTERN, ''))) {
    return {status: 'invalid', reason: 'notANumber'};
  }
  const [integerText, fractionDigits] = splitFraction(magnitude);
  if (!hasValidGrouping(integerText)) {
    return {status: 'invalid', reason: 'malformedGrouping'};
  }
  const value = formatDecimal(sign, integerText, fractionDigits);
  return AMBIGUOUS_GROUPING.test(magnitude)
    ? {status: 'ambiguous', groupedValue: formatDecimal(sign, magnitude, ''), decimalValue: value}
    : {status: 'valid', value};
}
