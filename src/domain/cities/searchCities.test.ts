import {searchCities} from '.';

function findFirstLabel(query) {
  const [city] = searchCities(query);
  return `${city.name}, ${city.countryCode}`;
}

describe('searchCities', () => {
  test('returns the names, position and time zone of a city', () => {
    expect(searchCities('makkah')[0]).toEqual({
      id: expect.any(Number),
      name: 'Makkah',
      nameAr: 'مكة المكرمة',
      region: 'Makkah',
      countryCode: 'SA',
      latitude: 21.43,
      longitude: 39.83,
      timeZone: 'Asia/Riyadh',
    });
  });

  test.each([
    ['Mecca', 'Makkah, SA'],
    ['Medina', 'Madinah, SA'],
    ['al-Quds', 'Jerusalem (Al-Quds), IL'],
    ['Kiev', 'Kyiv, UA'],
    ['Jiddah', 'Jeddah, SA'],
    ['Köln', 'Cologne, DE'],
    ['saint louis', 'St. Louis, US'],
  ])('finds a city by its other name %j', (query, label) => {
    expect(findFirstLabel(query)).toBe(label);
  });

  test.each([
    ['sao paulo', 'São Paulo, BR'],
    ['İSTANBUL', 'Istanbul, TR'],
    ['tromso', 'Tromsø, NO'],
    ['Łódź', 'Łódź, PL'],
  ])('ignores case and accents in %j', (query, label) => {
    expect(findFirstLabel(query)).toBe(label);
  });

  test.each([
    ['winston salem', 'Winston-Salem, US'],
    [' newyork ', 'New York, US'],
    ["Sana'a", 'Sanaa, YE'],
    ['أبو ظبي', 'Abu Dhabi, AE'],
  ])('ignores spaces, hyphens and apostrophes in %j', (query, label) => {
    expect(findFirstLabel(query)).toBe(label);
  });

  test.each([
    ['مكة', 'Makkah, SA'],
    ['مكه', 'Makkah, SA'],
    ['مَكَّة', 'Makkah, SA'],
    ['مکہ', 'Makkah, SA'],
    ['الاسكندريه', 'Alexandria, EG'],
    ['دبى', 'Dubai, AE'],
  ])('ignores Arabic vowel marks and letter variants in %j', (query, label) => {
    expect(findFirstLabel(query)).toBe(label);
  });

  test('finds a name without its article', () => {
    expect(findFirstLabel('رياض')).toBe('Riyadh, SA');
  });

  test('finds a name by a later word', () => {
    expect(findFirstLabel('lumpur')).toBe('Kuala Lumpur, MY');
  });

  test.each([
    ['london canada', 'London, CA'],
    ['london ont', 'London, CA'],
    ['Birmingham, US', 'Birmingham, US'],
    ['paris tx usa', 'Paris, US'],
    ['frankfurt germany', 'Frankfurt am Main, DE'],
    ['طرابلس، لبنان', 'Tripoli, LB'],
  ])('narrows %j by region or country', (query, label) => {
    expect(findFirstLabel(query)).toBe(label);
  });

  test('offers the largest city for a country name', () => {
    expect(findFirstLabel('egypt')).toBe('Cairo, EG');
  });

  test('ranks the larger of two cities with the same name first', () => {
    expect(findFirstLabel('birmingham')).toBe('Birmingham, GB');
  });

  test('ranks an exact name above a larger partial match', () => {
    expect(findFirstLabel('york')).toBe('York, GB');
  });

  test('caps the results at 30 distinct cities', () => {
    const ids = searchCities('s').map(city => city.id);
    expect(ids).toHaveLength(30);
    expect(new Set(ids).size).toBe(30);
  });

  test.each(['', '  ', ';:', '.*', 'zzzz', 'london zzzz'])('returns nothing for %j', query => {
    expect(searchCities(query)).toEqual([]);
  });

  test('accepts at most 100 characters', () => {
    expect(findFirstLabel('london'.padEnd(100))).toBe('London, GB');
    expect(searchCities('london'.padEnd(101))).toEqual([]);
  });
});
