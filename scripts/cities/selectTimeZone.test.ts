import {selectTimeZone} from './selectTimeZone';

describe('selectTimeZone', () => {
  it('replaces an outdated zone with the boundary zone', () => {
    const astrakhan = {countryCode: 'RU', timeZone: 'Europe/Volgograd'};
    expect(selectTimeZone(astrakhan, ['Europe/Astrakhan'])).toBe('Europe/Astrakhan');
  });

  it('keeps the zone of a town whose point lies across a border', () => {
    const jogbani = {countryCode: 'IN', timeZone: 'Asia/Kolkata'};
    expect(selectTimeZone(jogbani, ['Asia/Kathmandu'])).toBe('Asia/Kolkata');
  });

  it('selects the official time where Xinjiang overlaps it', () => {
    const urumqi = {countryCode: 'CN', timeZone: 'Asia/Urumqi'};
    expect(selectTimeZone(urumqi, ['Asia/Urumqi', 'Asia/Shanghai'])).toBe('Asia/Shanghai');
  });

  it('keeps the GeoNames zone in any other overlap', () => {
    const idhna = {countryCode: 'PS', timeZone: 'Asia/Hebron'};
    expect(selectTimeZone(idhna, ['Asia/Jerusalem', 'Asia/Hebron'])).toBe('Asia/Hebron');
  });
});
