import {parseWholeNumber} from '.';

const RANGE = {min: 1, max: 9999};

describe('parseWholeNumber', () => {
  test.each([
    ['1', 1],
    ['٣٣', 33],
    ['1.000', 1000],
    ['9,999', 9999],
  ])('reads %j as %d', (text, value) => {
    expect(parseWholeNumber(text, RANGE)).toEqual({status: 'valid', value});
  });

  test.each([
    ['0', 'outOfRange'],
    ['-3', 'outOfRange'],
    ['10000', 'outOfRange'],
    ['33.5', 'notWhole'],
    ['1e2', 'notANumber'],
  ])('rejects %j as %s', (text, reason) => {
    expect(parseWholeNumber(text, RANGE)).toEqual({status: 'invalid', reason});
  });

  test('treats blank text as empty', () => {
    expect(parseWholeNumber('', RANGE)).toEqual({status: 'empty'});
  });
});
