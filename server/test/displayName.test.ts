import assert from 'node:assert/strict';
import {describe, it} from 'node:test';
import {parseDisplayName} from '../src/domain/displayName.js';

const VALID_NAMES = {
  '2 characters': 'ab',
  '24 characters': 'a'.repeat(24),
  '24 characters outside the Basic Multilingual Plane': '\u{1F319}'.repeat(24),
  'Arabic with vowel marks': 'عَبْدُ الرَّحْمَٰن',
  'Persian with a zero-width non-joiner': 'علی\u200Cرضا',
  Chinese: '马明',
};

const INVALID_LENGTHS = {
  '1 character after trimming': '  a  ',
  '1 character of two UTF-16 units': '\u{1F319}',
  '25 characters': 'a'.repeat(25),
  'only invisible characters': '\u200B\u3164\u200D',
};

const INVALID_CHARACTERS = {
  NUL: '\0',
  'a line feed': '\n',
  'a C1 control': '\u0085',
  'a line separator': '\u2028',
  'a right-to-left embedding': '\u202B',
  'a right-to-left override': '\u202E',
  'a right-to-left isolate': '\u2067',
  'a lone surrogate': '\uD83C',
};

describe('parseDisplayName', () => {
  for (const [description, name] of Object.entries(VALID_NAMES)) {
    it(`accepts ${description}`, () => {
      assert.equal(parseDisplayName(name), name);
    });
  }

  for (const [description, name] of Object.entries(INVALID_LENGTHS)) {
    it(`refuses ${description}`, () => {
      assert.throws(() => parseDisplayName(name), {code: 'INVALID_NAME_LENGTH'});
    });
  }

  for (const [description, character] of Object.entries(INVALID_CHARACTERS)) {
    it(`refuses ${description}`, () => {
      assert.throws(() => parseDisplayName(`ab${character}cd`), {code: 'INVALID_NAME_CHARACTERS'});
    });
  }

  it('trims before counting', () => {
    assert.equal(parseDisplayName(` ${'a'.repeat(24)}\n`), 'a'.repeat(24));
  });

  it('composes accents before counting', () => {
    assert.equal(parseDisplayName('e\u0301'.repeat(24)), '\u00E9'.repeat(24));
  });
});
