import {normalizeNumberText} from './normalizeNumberText';
import {MAX_NUMBER_TEXT_LENGTH, parseDecimal} from './parseDecimal';
import type {NumberParseResult} from './parseResult';

interface Axis {
  limitDeg: number;
  signByHemisphere: Record<string, number>;
}

const LATITUDE_AXIS: Axis = {limitDeg: 90, signByHemisphere: {N: 1, S: -1}};
const LONGITUDE_AXIS: Axis = {limitDeg: 180, signByHemisphere: {E: 1, W: -1}};

const HEMISPHERE_PATTERN = /^[NSEW]|[NSEW]$/;
const DEGREE_SUFFIX_PATTERN = /[°º˚] ?$/;

function validateDegrees(
  degrees: number,
  hemisphere: string | undefined,
  axis: Axis,
): NumberParseResult<number> {
  const sign = hemisphere === undefined ? Math.sign(degrees) : axis.signByHemisphere[hemisphere];
  if (sign === undefined) {
    return {status: 'invalid', reason: 'wrongHemisphere'};
  }
  if (degrees < 0 && sign > 0) {
    return {status: 'invalid', reason: 'conflictingSign'};
  }
  if (Math.abs(degrees) > axis.limitDeg) {
    return {status: 'invalid', reason: 'outOfRange'};
  }
  return {status: 'valid', value: degrees === 0 ? 0 : sign * Math.abs(degrees)};
}

function parseCoordinate(text: string, axis: Axis): NumberParseResult<number> {
  if (text.length > MAX_NUMBER_TEXT_LENGTH) {
    return {status: 'invalid', reason: 'tooLong'};
  }
  const normalizedText = normalizeNumberText(text).toUpperCase();
  if (normalizedText === '') {
    return {status: 'empty'};
  }
  const hemisphere = HEMISPHERE_PATTERN.exec(normalizedText)?.[0];
  const result = parseDecimal(
    normalizedText.replace(HEMISPHERE_PATTERN, '').replace(DEGREE_SUFFIX_PATTERN, ''),
  );
  switch (result.status) {
    case 'empty':
      return {status: 'invalid', reason: 'notANumber'};
    case 'invalid':
      return result;
    case 'ambiguous':
      return validateDegrees(Number(result.decimalValue), hemisphere, axis);
    case 'valid':
      return validateDegrees(Number(result.value), hemisphere, axis);
  }
}

/** Parses decimal degrees, such as "51,5", "−33.87" or "33.87° S". South is negative. */
export function parseLatitude(text: string): NumberParseResult<number> {
  return parseCoordinate(text, LATITUDE_AXIS);
}

/** Parses decimal degrees, such as "39.826" or "0.13° W". West is negative. */
export function parseLongitude(text: string): NumberParseResult<number> {
  return parseCoordinate(text, LONGITUDE_AXIS);
}
