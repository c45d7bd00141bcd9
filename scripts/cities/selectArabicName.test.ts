import {selectArabicName} from './selectArabicName';

describe('selectArabicName', () => {
  it('prefers the spelling with the article and ta marbuta', () => {
    const city = {name: 'Doha', countryCode: 'QA', alternateNames: ['دوحه', 'الدوحة', 'دوها']};
    expect(selectArabicName(city)).toBe('الدوحة');
  });

  it('removes an administrative prefix', () => {
    const city = {name: 'Relizane', countryCode: 'DZ', alternateNames: ['ولاية غليزان']};
    expect(selectArabicName(city)).toBe('غليزان');
  });

  it.each([
    ['Persian', 'Warsaw', 'PL', 'ورشو'],
    ['Urdu', 'Karachi', 'PK', 'کراچی'],
    ['Uyghur', 'Minsk', 'BY', 'مىنىسكى'],
  ])('rejects the %s spelling of %s', (_language, name, countryCode, spelling) => {
    expect(selectArabicName({name, countryCode, alternateNames: [spelling]})).toBeNull();
  });
});
