import {z} from 'zod';
import type {Language} from './language';

export const MAX_CITY_LABEL_LENGTH = 80;

export const savedLocationSchema = z.object({
  latitude: z.number().min(-90).max(90),
  longitude: z.number().min(-180).max(180),
  timeZone: z.string().min(1).max(64),
  cityLabel: z.string().min(1).max(MAX_CITY_LABEL_LENGTH),
  /** Null when the city has no Arabic name; `cityLabel` is then shown in both languages. */
  cityLabelAr: z.string().min(1).max(MAX_CITY_LABEL_LENGTH).nullable(),
  /** ISO 3166-1 alpha-2, or null when the position is far from every known city. */
  countryCode: z.string().length(2).nullable(),
  /** A `gps` location follows the phone; a `manual` one changes only on request. */
  source: z.enum(['gps', 'manual']),
});
export type SavedLocation = z.infer<typeof savedLocationSchema>;

export function getCityLabel({cityLabel, cityLabelAr}: SavedLocation, language: Language): string {
  return language === 'ar' ? (cityLabelAr ?? cityLabel) : cityLabel;
}
