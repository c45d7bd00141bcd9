import {MAX_PHRASE_LENGTH, parseCustomPhrase} from './phrase';

test('collapses whitespace', () => {
  expect(parseCustomPhrase('  Ya \n Rahman ').phrase.name.en).toBe('Ya Rahman');
});

test('gives the same id to phrases that differ only in case', () => {
  expect(parseCustomPhrase('YA RAHMAN').phrase.id).toBe(parseCustomPhrase('ya rahman').phrase.id);
});

test('rejects a blank phrase', () => {
  expect(parseCustomPhrase('  ').status).toBe('empty');
});

test.each([
  [MAX_PHRASE_LENGTH, 'valid'],
  [MAX_PHRASE_LENGTH + 1, 'tooLong'],
])('a phrase of %i characters is %s', (length, expected) => {
  expect(parseCustomPhrase('a'.repeat(length)).status).toBe(expected);
});
