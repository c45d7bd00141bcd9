import fc from 'fast-check';
import {parseDecimal} from './parseDecimal';

describe('parseDecimal', () => {
  test.each(['', '   ', '\u200F'])('treats %j as empty', text => {
    expect(parseDecimal(text)).toEqual({status: 'empty'});
  });

  test.each([
    ['10,000.50', '10000.5'],
    ['10.000,50', '10000.5'],
    ['10 000', '10000'],
    ['10\u00A0000', '10000'],
    ['1\u202F000\u202F000,5', '1000000.5'],
    ["10'000.25", '10000.25'],
    ['1,00,000', '100000'],
    ['12,34,567.8', '1234567.8'],
    ['1.000.000', '1000000'],
    ['1,000.500', '1000.5'],
  ])('removes the grouping from %j', (text, value) => {
    expect(parseDecimal(text)).toEqual({status: 'valid', value});
  });

  test.each([
    ['0,8', '0.8'],
    ['0.825', '0.825'],
    ['0,825', '0.825'],
    ['.825', '0.825'],
    ['87.48', '87.48'],
    ['87,4801', '87.4801'],
    ['12.', '12'],
  ])('reads the lone separator in %j as decimal', (text, value) => {
    expect(parseDecimal(text)).toEqual({status: 'valid', value});
  });

  test.each([
    ['١٠٠٠٠', '10000'],
    ['۱۰۰۰۰', '10000'],
    ['٨٧٫٤٨٠', '87.48'],
    ['٤٠٬٠٠٠', '40000'],
    ['١٠٬٠٠٠٫٥', '10000.5'],
    ['٥١،٥', '51.5'],
  ])('reads the Arabic digits and separators in %j', (text, value) => {
    expect(parseDecimal(text)).toEqual({status: 'valid', value});
  });

  test('ignores direction marks in pasted text', () => {
    expect(parseDecimal('\u2067\u061C-١٢\u200F\u2069')).toEqual({status: 'valid', value: '-12'});
  });

  test('keeps digits that a float would round', () => {
    const value = '12345678901234567.89';
    expect(parseDecimal(value)).toEqual({status: 'valid', value});
  });

  test.each([
    ['007.50', '7.5'],
    ['-0.0', '0'],
    ['+5', '5'],
  ])('drops redundant zeros and signs from %j', (text, value) => {
    expect(parseDecimal(text)).toEqual({status: 'valid', value});
  });

  test.each([
    ['40,000', '40000', '40'],
    ['87.480', '87480', '87.48'],
    ['1500.000', '1500000', '1500'],
  ])('gives both readings of %j', (text, groupedValue, decimalValue) => {
    expect(parseDecimal(text)).toEqual({status: 'ambiguous', groupedValue, decimalValue});
  });

  test.each(['1e5', '12abc', '0x10', 'Infinity', '.', '-', '--5', '5-'])(
    'rejects %j as not a number',
    text => {
      expect(parseDecimal(text)).toEqual({status: 'invalid', reason: 'notANumber'});
    },
  );

  test.each([
    '1,2,3',
    '1..2',
    '10 00',
    '1,0000.5',
    '1.000,000.5',
    '0,000,001',
    ',100.5',
    '١٫٠٠٠٫٠٠٠',
  ])('rejects the grouping of %j', text => {
    expect(parseDecimal(text)).toEqual({status: 'invalid', reason: 'malformedGrouping'});
  });

  test('accepts at most 40 characters', () => {
    expect(parseDecimal('1'.repeat(40)).status).toBe('valid');
    expect(parseDecimal('1'.repeat(41))).toEqual({status: 'invalid', reason: 'tooLong'});
  });

  test.each(['en-US', 'en-IN', 'de-DE', 'de-CH', 'fr-FR', 'sv-SE', 'ar-EG', 'fa-IR'])(
    'reads back any number formatted for %s',
    locale => {
      const formatter = new Intl.NumberFormat(locale, {minimumFractionDigits: 2});
      fc.assert(
        fc.property(fc.integer(), cents => {
          expect(parseDecimal(formatter.format(cents / 100))).toEqual({
            status: 'valid',
            value: String(cents / 100),
          });
        }),
        {seed: 1},
      );
    },
  );
});
