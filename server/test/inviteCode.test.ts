import assert from 'node:assert/strict';
import {describe, it} from 'node:test';
import {generateInviteCode, normalizeInviteCode} from '../src/domain/inviteCode.js';

const TYPED_FORMS = {
  'lower case': 'k7md4xq2',
  spaces: ' K7MD 4XQ2\n',
  'a hyphen': 'K7MD-4XQ2',
  'an en dash': 'K7MD\u20134XQ2',
  'Arabic-Indic digits': 'K\u0667MD\u0664XQ\u0662',
  'Persian digits': 'K\u06F7MD\u06F4XQ\u06F2',
  'full-width characters': '\uFF2B\uFF17MD4XQ2',
  'direction marks': '\u2066K7MD4XQ2\u2069\u200E',
};

describe('generateInviteCode', () => {
  it('returns 8 letters and digits without look-alikes', () => {
    for (let index = 0; index < 1000; index++) {
      const inviteCode = generateInviteCode(() => false);
      assert.match(inviteCode, /^[A-Z0-9]{8}$/);
      assert.doesNotMatch(inviteCode, /[0O1ILBGSUZ]/);
    }
  });

  it('retries until a code is not taken', () => {
    const candidates: string[] = [];
    const inviteCode = generateInviteCode(candidate => {
      candidates.push(candidate);
      return candidates.length < 3;
    });
    assert.equal(inviteCode, candidates[2]);
  });
});

describe('normalizeInviteCode', () => {
  for (const [description, input] of Object.entries(TYPED_FORMS)) {
    it(`accepts ${description}`, () => {
      assert.equal(normalizeInviteCode(input), 'K7MD4XQ2');
    });
  }
});
