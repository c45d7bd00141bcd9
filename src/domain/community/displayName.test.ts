import {getInitial, parseDisplayName} from './displayName';

describe('parseDisplayName', () => {
  test.each(['Al', 'A'.repeat(24), '𐐀'.repeat(24), 'علی\u200Cرضا'])('accepts %j', name => {
    expect(parseDisplayName(` ${name} `)).toBe(name);
  });

  test.each(['', ' A ', 'A'.repeat(25), '\u200B\u200B'])('refuses the length of %j', name => {
    expect(() => parseDisplayName(name)).toThrow('INVALID_NAME_LENGTH');
  });

  test.each(['A\nB', 'A\u202EB', 'A\u2069B'])('refuses the control character in %j', name => {
    expect(() => parseDisplayName(name)).toThrow('INVALID_NAME_CHARACTERS');
  });
});

test.each([
  ['maryam', 'M'],
  ['\u200Fعمر', 'ع'],
  ['𠮷田', '𠮷'],
])('the initial of %j is %j', (name, expected) => {
  expect(getInitial(name)).toBe(expected);
});
