import {z} from 'zod';
import {LANGUAGES} from '../../src/domain/language';
import {THEME_PREFERENCES} from '../../src/store/settingsStore';

const previewOptionsSchema = z.object({
  scenario: z.string().optional(),
  // URL decoding turns the "+" of a UTC offset into a space.
  now: z
    .string()
    .transform(text => new Date(text.replace(' ', '+')))
    .pipe(z.date())
    .optional(),
  theme: z.enum(THEME_PREFERENCES).optional(),
  language: z.enum(LANGUAGES).optional(),
  fontScale: z.coerce.number().positive().default(1),
  /** Simulates a phone's status bar and home indicator. */
  systemBars: z.stringbool().default(false),
});

export type PreviewOptions = z.infer<typeof previewOptionsSchema>;

export function parsePreviewOptions(query: string): PreviewOptions {
  return previewOptionsSchema.parse(Object.fromEntries(new URLSearchParams(query)));
}
