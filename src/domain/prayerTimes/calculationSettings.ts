import {z} from 'zod';
import {MAX_HIJRI_OFFSET_DAYS} from '../hijri';
import {mapPrayers, PRAYERS} from '../prayer';

export const CALCULATION_METHODS = [
  'MWL',
  'ISNA',
  'Egypt',
  'UmmAlQura',
  'Karachi',
  'Dubai',
  'Singapore',
  'Tehran',
  'Turkey',
  'Indonesia',
  'Malaysia',
  'Qatar',
  'Kuwait',
  'MoonsightingCommittee',
] as const;
export type CalculationMethod = (typeof CALCULATION_METHODS)[number];

export const ASR_SCHOOLS = ['Shafi', 'Hanafi'] as const;
export type AsrSchool = (typeof ASR_SCHOOLS)[number];

export const HIGH_LATITUDE_RULES = ['TwilightAngle', 'SeventhOfNight', 'MiddleOfNight'] as const;
export type HighLatitudeRule = (typeof HIGH_LATITUDE_RULES)[number];

export const MAX_ADJUSTMENT_MIN = 30;

export const calculationSettingsSchema = z.object({
  method: z.enum(CALCULATION_METHODS),
  asrSchool: z.enum(ASR_SCHOOLS),
  highLatRule: z.enum(HIGH_LATITUDE_RULES),
  hijriOffset: z.int().min(-MAX_HIJRI_OFFSET_DAYS).max(MAX_HIJRI_OFFSET_DAYS),
  /** Keeps Umm al-Qura's Isha at Maghrib + 90 minutes during Ramadan instead of + 120. */
  keepsIshaIntervalInRamadan: z.boolean(),
  /** "Match my mosque": minutes added to each prayer's start. */
  adjustmentsMin: z.record(
    z.enum(PRAYERS),
    z.int().min(-MAX_ADJUSTMENT_MIN).max(MAX_ADJUSTMENT_MIN),
  ),
});
export type CalculationSettings = z.infer<typeof calculationSettingsSchema>;

export const DEFAULT_CALCULATION_SETTINGS: CalculationSettings = {
  method: 'MWL',
  asrSchool: 'Shafi',
  highLatRule: 'TwilightAngle',
  hijriOffset: 0,
  keepsIshaIntervalInRamadan: false,
  adjustmentsMin: mapPrayers(() => 0),
};
