import {validateCoordinateForm} from '.';

const CLOCK = {now: new Date('2027-07-01T12:00:00Z'), timeZone: 'Europe/London', utcOffsetMin: 60};

function validateForm(fields) {
  return validateCoordinateForm(
    {latitude: '21.42', longitude: '39.83', timeZone: null, name: '', ...fields},
    CLOCK,
  );
}

describe('validateCoordinateForm', () => {
  test('reads a decimal comma and Arabic digits', () => {
    expect(validateForm({latitude: '51,5', longitude: '٣٩٫٨'}).coordinates).toEqual({
      latitude: 51.5,
      longitude: 39.8,
    });
  });

  test.each([
    ['', 'required'],
    ['north', 'notANumber'],
    ['90.1', 'outOfRange'],
    ['21 E', 'wrongHemisphere'],
    ['-21 N', 'conflictingSign'],
  ])('reports the latitude "%s" as %s', (latitude, expectedError) => {
    expect(validateForm({latitude}).errors.latitude).toBe(expectedError);
  });

  test("defaults to the nearest city's zone", () => {
    expect(validateForm({}).timeZone).toBe('Asia/Riyadh');
  });

  test('keeps a selected zone', () => {
    expect(validateForm({timeZone: 'Asia/Dubai'}).timeZone).toBe('Asia/Dubai');
  });

  test('requires a zone far from every city', () => {
    expect(validateForm({longitude: '-40'}).errors.timeZone).toBe('required');
  });

  test('refuses a western longitude that lacks its sign', () => {
    const {errors} = validateForm({
      latitude: '40.7',
      longitude: '74',
      timeZone: 'America/New_York',
    });
    expect(errors.timeZone).toBe('longitudeMismatch');
  });

  test.each([
    ['Asia/Shanghai', '75.99'],
    ['America/Nome', '-171.7'],
    ['America/Adak', '173.2'],
    ['Pacific/Kiritimati', '-157.4'],
  ])('accepts %s at its outlying longitude %s', (timeZone, longitude) => {
    expect(validateForm({timeZone, longitude}).errors).toEqual({});
  });

  test('limits the name to 80 characters', () => {
    expect(validateForm({name: 'a'.repeat(80)}).errors.name).toBeUndefined();
    expect(validateForm({name: 'a'.repeat(81)}).errors.name).toBe('tooLong');
  });
});
