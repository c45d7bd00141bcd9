import {ar} from './ar';
import {en} from './en';

const ARABIC_PLURAL_FORMS = ['zero', 'one', 'two', 'few', 'many', 'other'];
const PLURAL_SUFFIX = new RegExp(`_(${ARABIC_PLURAL_FORMS.join('|')})$`);

function listMessages(node, keyPrefix = '') {
  return Object.entries(node).flatMap(([name, value]) =>
    typeof value === 'string'
      ? [{key: keyPrefix + name, text: value}]
      : listMessages(value, `${keyPrefix}${name}.`),
  );
}

function listBaseKeys(messages) {
  return new Set(messages.map(({key}) => key.replace(PLURAL_SUFFIX, '')));
}

function listPlaceholders(messages) {
  return new Set(
    messages.flatMap(({key, text}) =>
      (text.match(/\{\{\w+/g) ?? []).map(name => `${key.replace(PLURAL_SUFFIX, '')} ${name}`),
    ),
  );
}

const englishMessages = listMessages(en);
const arabicMessages = listMessages(ar);

test('both languages have the same keys', () => {
  expect(listBaseKeys(arabicMessages)).toEqual(listBaseKeys(englishMessages));
});

test('both languages use the same placeholders', () => {
  expect(listPlaceholders(arabicMessages)).toEqual(listPlaceholders(englishMessages));
});

test('every plural message has all six Arabic forms', () => {
  const arabicKeys = new Set(arabicMessages.map(({key}) => key));
  const expectedKeys = englishMessages
    .filter(({key}) => key.endsWith('_other'))
    .flatMap(({key}) => ARABIC_PLURAL_FORMS.map(form => key.replace(PLURAL_SUFFIX, `_${form}`)));
  expect(expectedKeys.filter(key => !arabicKeys.has(key))).toEqual([]);
});

test('Arabic messages use the digits 0–9', () => {
  expect(arabicMessages.filter(({text}) => /[٠-٩]/.test(text))).toEqual([]);
});
