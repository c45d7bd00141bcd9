import {parseLatitude, parseLongitude} from '.';

describe('parseLatitude', () => {
  test.each([
    ['51,5', 51.5],
    ['51,507', 51.507],
    ['21.422', 21.422],
    ['٢١٫٤٢٢', 21.422],
  ])('reads the lone separator in %j as decimal', (text, value) => {
    expect(parseLatitude(text)).toEqual({status: 'valid', value});
  });

  test.each([
    ['−33.87', -33.87],
    ['+33.87°', 33.87],
    ['33.87° S', -33.87],
    ['33.87n', 33.87],
    ['S 33.87°', -33.87],
    ['-33.87 S', -33.87],
    ['0 S', 0],
  ])('applies the sign or hemisphere of %j', (text, value) => {
    expect(parseLatitude(text)).toEqual({status: 'valid', value});
  });

  test.each([90, -90])('accepts the pole at %d', value => {
    expect(parseLatitude(String(value))).toEqual({status: 'valid', value});
  });

  test.each([
    ['90.001', 'outOfRange'],
    ['-90.001', 'outOfRange'],
    ['51.5 E', 'wrongHemisphere'],
    ['-51.5 N', 'conflictingSign'],
    ['N', 'notANumber'],
    ['N 51 S', 'notANumber'],
    ["51°30'", 'notANumber'],
    ['21.42, 39.82', 'malformedGrouping'],
  ])('rejects %j as %s', (text, reason) => {
    expect(parseLatitude(text)).toEqual({status: 'invalid', reason});
  });

  test('rejects oversized text', () => {
    expect(parseLatitude('١'.repeat(1e6))).toEqual({status: 'invalid', reason: 'tooLong'});
  });

  test('treats blank text as empty', () => {
    expect(parseLatitude(' ')).toEqual({status: 'empty'});
  });
});

describe('parseLongitude', () => {
  test('reads west as negative', () => {
    expect(parseLongitude('0,1278° W')).toEqual({status: 'valid', value: -0.1278});
  });

  test('accepts at most 180 degrees', () => {
    expect(parseLongitude('180 E')).toEqual({status: 'valid', value: 180});
    expect(parseLongitude('180.001')).toEqual({status: 'invalid', reason: 'outOfRange'});
  });

  test('rejects a latitude hemisphere', () => {
    expect(parseLongitude('51.5 N')).toEqual({status: 'invalid', reason: 'wrongHemisphere'});
  });

  test('does not read an exponent as east', () => {
    expect(parseLongitude('1e2')).toEqual({status: 'invalid', reason: 'notANumber'});
  });
});
