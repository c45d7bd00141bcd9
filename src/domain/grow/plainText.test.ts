import {findContent} from '../../content/lookup';
import {formatPlainText} from './plainText';

test('a dua in English has its title, Arabic, transliteration, meaning and citation', () => {
  const dua = findContent(3001);
  expect(formatPlainText(dua, 'en').split('\n\n')).toEqual([
    dua.title.en,
    dua.arabic,
    dua.transliteration,
    dua.text,
    'Al-Baqarah 2:201',
  ]);
});

test('a lesson numbers its steps', () => {
  expect(formatPlainText(findContent(7003), 'en')).toMatch(/^1\. Fajr .+\n2\. Dhuhr /m);
});

test.each([1001, 2001, 3001, 4001, 5001, 7009])('entry %d has no English in Arabic', contentId => {
  expect(formatPlainText(findContent(contentId), 'ar')).toMatch(/^[^A-Za-z]+$/);
});
