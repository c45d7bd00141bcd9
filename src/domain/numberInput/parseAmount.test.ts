import {parseAmount} from '.';

describe('parseAmount', () => {
  test('reads a comma as grouping when the decimal separator is the point', () => {
    expect(parseAmount('40,000', '.')).toEqual({status: 'valid', value: '40000'});
  });

  test.each([
    ['87.480', '.'],
    ['87.480', ','],
    ['87,480', ','],
    ['87,480', '٫'],
  ])('gives both readings of %j when the decimal separator is %j', (text, decimalSeparator) => {
    expect(parseAmount(text, decimalSeparator)).toEqual({
      status: 'ambiguous',
      groupedValue: '87480',
      decimalValue: '87.48',
    });
  });

  test('reads a comma after a leading zero as decimal when the decimal separator is the point', () => {
    expect(parseAmount('0,825', '.')).toEqual({status: 'valid', value: '0.825'});
  });

  test('distinguishes blank text from zero', () => {
    expect(parseAmount('', '.')).toEqual({status: 'empty'});
    expect(parseAmount('0', '.')).toEqual({status: 'valid', value: '0'});
  });

  test.each(['-5', '−0.01', '-40.000'])('rejects the negative amount %j', text => {
    expect(parseAmount(text, '.')).toEqual({status: 'invalid', reason: 'negative'});
  });

  test('accepts at most 15 integer digits', () => {
    expect(parseAmount('999,999,999,999,999.99', '.').status).toBe('valid');
    expect(parseAmount('1000000000000000', '.')).toEqual({status: 'invalid', reason: 'tooLarge'});
  });
});
