import {
  CALCULATION_METHODS,
  DEFAULT_CALCULATION_SETTINGS,
  type CalculationMethod,
  type CalculationSettings,
} from './calculationSettings';

type Recommendation = Pick<CalculationSettings, 'method' | 'asrSchool'>;

/** A country whose authority has no method here is listed under one with similar angles. */
const COUNTRY_CODES_BY_METHOD: Partial<Record<CalculationMethod, string[]>> = {
  ISNA: ['CA', 'KZ', 'US', 'UZ'],
  Egypt: ['EG', 'EH', 'IQ', 'LB', 'LY', 'MA', 'SD', 'SS', 'SY'],
  UmmAlQura: ['SA', 'YE'],
  Karachi: ['AF', 'BD', 'IN', 'JO', 'LK', 'NP', 'OM', 'PK', 'PS', 'TN'],
  Dubai: ['AE'],
  Singapore: ['BN', 'SG'],
  Tehran: ['IR'],
  Turkey: ['AL', 'BA', 'BG', 'CY', 'MK', 'TR', 'XK'],
  Indonesia: ['ID'],
  Malaysia: ['MY'],
  Qatar: ['BH', 'QA'],
  Kuwait: ['KW'],
  MoonsightingCommittee: ['GB'],
};

/** Turkey is absent: it is largely Hanafi, but its official timetable uses shadow factor 1. */
const HANAFI_COUNTRY_CODES = ['AF', 'BD', 'IN', 'KG', 'KZ', 'NP', 'PK', 'TJ', 'TM', 'UZ'];

/** Returns the customary choices for an ISO 3166-1 alpha-2 `countryCode`, or else the defaults. */
export function recommendCalculation(countryCode: string | null): Recommendation {
  const {method: defaultMethod, asrSchool: defaultAsrSchool} = DEFAULT_CALCULATION_SETTINGS;
  if (countryCode === null) {
    return {method: defaultMethod, asrSchool: defaultAsrSchool};
  }
  const customaryMethod = CALCULATION_METHODS.find(method =>
    COUNTRY_CODES_BY_METHOD[method]?.includes(countryCode),
  );
  return {
    method: customaryMethod ?? defaultMethod,
    asrSchool: HANAFI_COUNTRY_CODES.includes(countryCode) ? 'Hanafi' : defaultAsrSchool,
  };
}
