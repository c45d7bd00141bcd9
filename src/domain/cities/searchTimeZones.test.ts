import {searchTimeZones} from '.';
import {isKnownTimeZone} from '../timeZone';

function searchZoneNames(query) {
  return searchTimeZones(query).map(option => option.timeZone);
}

describe('searchTimeZones', () => {
  test('names a zone in both languages', () => {
    expect(searchTimeZones('riyadh')[0]).toEqual({
      timeZone: 'Asia/Riyadh',
      cityName: {en: 'Riyadh', ar: 'الرياض'},
      countryCode: 'SA',
    });
  });

  test.each([
    ['America/New_York', 'America/New_York'],
    ['los ang', 'America/Los_Angeles'],
    ['makkah', 'Asia/Riyadh'],
    ['جدة', 'Asia/Riyadh'],
    ['india', 'Asia/Kolkata'],
    ['مصر', 'Africa/Cairo'],
    ['norway', 'Europe/Oslo'],
  ])('answers %j with %s first', (query, timeZone) => {
    expect(searchZoneNames(query)[0]).toBe(timeZone);
  });

  test('lists every zone for a blank query, most populous first', () => {
    const zoneNames = searchZoneNames(' ');
    expect(zoneNames.length).toBeGreaterThan(400);
    expect(zoneNames.slice(0, 2).sort()).toEqual(['Asia/Kolkata', 'Asia/Shanghai']);
  });

  test('lists only zones in the offset table', () => {
    expect(searchZoneNames('').filter(timeZone => !isKnownTimeZone(timeZone))).toEqual([]);
  });

  test.each(['Asia/Calcutta', 'Europe/Kiev', 'US/Eastern'])('omits the legacy alias %s', alias => {
    expect(searchZoneNames('')).not.toContain(alias);
  });

  test.each(['zzzz', '???'])('returns nothing for %j', query => {
    expect(searchTimeZones(query)).toEqual([]);
  });
});
