import {getCountryName} from '.';

jest.mock('./cities.generated.json', () => {
  throw new Error('cities.generated.json must not be evaluated on import or by getCountryName');
});

describe('getCountryName, without the city table', () => {
  test.each([
    ['GB', 'en', 'United Kingdom'],
    ['EG', 'ar', 'مصر'],
    ['PS', 'en', 'Palestine'],
    ['XK', 'ar', 'كوسوفو'],
  ])('names %s in %s', (countryCode, language, name) => {
    expect(getCountryName(countryCode, language)).toBe(name);
  });

  test('returns an unknown code unchanged', () => {
    expect(getCountryName('ZZ', 'en')).toBe('ZZ');
  });
});
