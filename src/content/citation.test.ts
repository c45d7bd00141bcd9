import {formatCitation} from './citation';
import {loadDuas, loadHadith, loadLessons, loadVerses} from './loaders';

test.each([
  ['Quran 2:152', 'en', 'Al-Baqarah 2:152'],
  ['Quran 2:155-156', 'ar', 'سورة البقرة: 155-156'],
  ['Quran 114:1-6', 'en', 'An-Nas 114:1-6'],
  ['Sahih al-Bukhari 6464', 'en', 'Sahih al-Bukhari 6464'],
  ['Sahih al-Bukhari 6464', 'ar', 'صحيح البخاري 6464'],
])('formats "%s" in %s as "%s"', (source, language, expected) => {
  expect(formatCitation(source, language)).toBe(expected);
});

test('every bundled source has a citation without Latin letters in Arabic', () => {
  const lessonQuotations = loadLessons().flatMap(({blocks}) =>
    blocks.filter(({type}) => type === 'quotation'),
  );
  const citations = [...loadVerses(), ...loadHadith(), ...loadDuas(), ...lessonQuotations].map(
    ({source}) => formatCitation(source, 'ar'),
  );
  expect(citations.filter(citation => /[A-Za-z]/.test(citation))).toEqual([]);
});
