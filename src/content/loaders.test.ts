import {z} from 'zod';
import {
  loadAdhkarSets,
  loadChallenges,
  loadCheckIns,
  loadDuas,
  loadHadith,
  loadLessons,
  loadRamadanChallenges,
  loadReminders,
  loadVerses,
} from './loaders';
import {findContent, LESSON_IDS, listAdhkar} from './lookup';
import {ADHKAR_SET_NAMES, FEELINGS, LESSON_UNITS} from './types';

const englishText = z.string().regex(/[A-Za-z]/);
const arabicText = z.string().regex(/[\u0621-\u064A]/);
const localizedText = z.strictObject({en: englishText, ar: arabicText});
const quotation = z.strictObject({
  arabic: arabicText,
  text: englishText,
  source: z.string().regex(/ \d+(:\d+(-\d+)?)?$/),
});
const authoredEntry = z.strictObject({
  arabic: z.literal(''),
  source: z.literal(''),
  text: englishText,
  textAr: arabicText,
});
const lessonBlock = z.union([
  localizedText.extend({type: z.enum(['paragraph', 'heading', 'schools', 'practice'])}),
  quotation.extend({type: z.literal('quotation'), transliteration: englishText.optional()}),
  z.strictObject({type: z.literal('steps'), items: z.array(localizedText).min(2)}),
]);

const SCHEMA_BY_KIND = {
  verse: quotation.extend({surahName: localizedText}),
  hadith: quotation.extend({source: z.string().regex(/^Sahih (al-Bukhari|Muslim) \d+$/)}),
  dua: quotation.extend({
    title: localizedText,
    transliteration: englishText,
    repeatCount: z.int().min(1).max(100),
  }),
  reminder: authoredEntry,
  challenge: authoredEntry.extend({suitsPause: z.boolean()}),
  lesson: authoredEntry.extend({
    unit: z.enum(LESSON_UNITS),
    summary: localizedText,
    blocks: z.array(lessonBlock).min(1),
  }),
};

describe.each([
  ['verses', loadVerses, 'verse', 1001, 366],
  ['hadith', loadHadith, 'hadith', 2001, 128],
  ['duas', loadDuas, 'dua', 3001, 71],
  ['reminders', loadReminders, 'reminder', 4001, 60],
  ['challenges', loadChallenges, 'challenge', 5001, 60],
  ['Ramadan challenges', loadRamadanChallenges, 'challenge', 6001, 30],
  ['lessons', loadLessons, 'lesson', 7001, 30],
])('%s', (_, loadEntries, kind, firstId, entryCount) => {
  test(`have ${entryCount} consecutive ids from ${firstId}`, () => {
    const expectedIds = Array.from({length: entryCount}, (_entry, index) => firstId + index);
    expect(loadEntries().map(({id}) => id)).toEqual(expectedIds);
  });

  test('match their declared type', () => {
    const schema = SCHEMA_BY_KIND[kind].extend({id: z.int(), kind: z.literal(kind)});
    expect(z.array(schema).safeParse(loadEntries()).error).toBeUndefined();
  });

  test('are found by id', () => {
    expect(loadEntries().filter(entry => findContent(entry.id) !== entry)).toEqual([]);
  });
});

test.each([0, 1367, 8001])('the unassigned id %d has no entry', contentId => {
  expect(findContent(contentId)).toBeUndefined();
});

test('LESSON_IDS lists every lesson in order', () => {
  expect(LESSON_IDS).toEqual(loadLessons().map(({id}) => id));
});

test('lessons are ordered by unit', () => {
  const unitIndexes = loadLessons().map(({unit}) => LESSON_UNITS.indexOf(unit));
  expect(unitIndexes).toEqual([...unitIndexes].sort());
});

test.each(ADHKAR_SET_NAMES)('every id of the %s adhkar is a dua', setName => {
  expect(listAdhkar(setName).map(({id}) => id)).toEqual(loadAdhkarSets()[setName]);
});

test('check-ins match their declared type', () => {
  const checkIn = z.strictObject({contentId: z.int(), step: localizedText});
  const schema = z.record(z.enum(FEELINGS), z.array(checkIn).length(7));
  expect(schema.safeParse(loadCheckIns()).error).toBeUndefined();
});

test('no challenge that suits a pause mentions prayer or fasting', () => {
  const pauseChallenges = [...loadChallenges(), ...loadRamadanChallenges()].filter(
    ({suitsPause}) => suitsPause,
  );
  expect(
    pauseChallenges.filter(({text}) => /pray|fast|rak’ah|wudu|sujood|suhoor/i.test(text)),
  ).toEqual([]);
});
