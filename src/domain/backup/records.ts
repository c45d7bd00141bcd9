import {z} from 'zod';
import {toEpochDay, type IsoDate} from '../calendarDate';
import {challengeCompletionSchema} from '../grow/challenges';
import {lessonProgressSchema} from '../grow/lessonPath';
import {savedItemSchema} from '../grow/savedItems';
import {prayerSlotSchema} from '../prayerSlot';
import {tasbihStateSchema} from '../tasbih/counter';
import {tasbihSessionSchema} from '../tasbih/history';
import {tasbihPhraseSchema} from '../tasbih/phrase';
import {LOG_STATUSES} from '../tracker/prayerLog';
import {trackingPauseSchema, type TrackingPause} from '../tracker/trackingPause';
import {zakatCalculationSchema} from '../zakat/figures';

/** A phone whose clock was reset stores dates around 1970-01-01. */
const MIN_DATE = '1969-01-01';
/** The Hijri table ends during 2077. */
const MAX_DATE = '2076-12-31';
const MAX_PAUSED_DAY_COUNT = toEpochDay(MAX_DATE) - toEpochDay(MIN_DATE);

const MAX_LABEL_LENGTH = 500;
const MAX_PHRASE_JSON_LENGTH = 20_000;
/** The time to multiply two amounts is quadratic in their digits. */
const MAX_CALCULATION_JSON_LENGTH = 2000;
/** For a list that is stored as one document, and so is rewritten on each change. */
const MAX_DOCUMENT_JSON_LENGTH = 1_000_000;

export const dateSchema = z.iso.date().refine(date => date >= MIN_DATE && date <= MAX_DATE);
const epochMsSchema = z.int().min(Date.parse(MIN_DATE)).max(Date.parse(MAX_DATE));
const slotSchema = prayerSlotSchema.extend({date: dateSchema});
const labelSchema = z.string().max(MAX_LABEL_LENGTH);
const nameSchema = z.object({en: labelSchema, ar: labelSchema});

const logRecordSchema = slotSchema.extend({
  id: labelSchema,
  status: z.enum(LOG_STATUSES),
  loggedAt: epochMsSchema,
});
export type LogRecord = z.infer<typeof logRecordSchema>;

function limitJsonLength<Value>(schema: z.ZodType<Value>, maxLength: number): z.ZodType<Value> {
  return schema.refine(value => JSON.stringify(value).length <= maxLength);
}

function createListSchema<Entry>(entrySchema: z.ZodType<Entry>): z.ZodType<Entry[]> {
  return limitJsonLength(z.array(entrySchema), MAX_DOCUMENT_JSON_LENGTH);
}

/** A day counts once for each pause that covers it. An open pause counts up to `lastDate`. */
function countPausedDays(pauses: TrackingPause[], lastDate: IsoDate): number {
  return pauses
    .map(({start, end}) => toEpochDay(end?.date ?? lastDate) - toEpochDay(start.date))
    .reduce((sum, dayCount) => sum + Math.max(0, dayCount), 0);
}

/** The stored schemas, narrowed to exclude values that would crash or stall a screen. */
export const recordsSchema = z
  .object({
    /** The current prayer at the time of export. */
    exportSlot: slotSchema,
    trackingStart: slotSchema,
    pauses: createListSchema(
      trackingPauseSchema.extend({start: slotSchema, end: slotSchema.nullable()}),
    ),
    prayerLogs: z.array(logRecordSchema),
    savedItems: createListSchema(savedItemSchema.extend({savedAt: epochMsSchema})),
    challengeCompletions: createListSchema(challengeCompletionSchema.extend({id: dateSchema})),
    lessonProgress: limitJsonLength(lessonProgressSchema, MAX_DOCUMENT_JSON_LENGTH),
    tasbihCounters: createListSchema(tasbihStateSchema.shape.counters.element),
    tasbihPhrases: createListSchema(
      limitJsonLength(tasbihPhraseSchema.extend({name: nameSchema}), MAX_PHRASE_JSON_LENGTH),
    ),
    tasbihSessions: z.array(
      tasbihSessionSchema.extend({phrase: nameSchema, savedAt: epochMsSchema}),
    ),
    zakatCalculations: createListSchema(
      limitJsonLength(
        zakatCalculationSchema.extend({createdAt: epochMsSchema}),
        MAX_CALCULATION_JSON_LENGTH,
      ),
    ),
  })
  .refine(
    ({pauses, exportSlot}) => countPausedDays(pauses, exportSlot.date) <= MAX_PAUSED_DAY_COUNT,
    {path: ['pauses']},
  );
export type BackupRecords = z.infer<typeof recordsSchema>;
