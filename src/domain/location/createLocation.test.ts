import {createManualLocation} from '.';

describe('createManualLocation', () => {
  const position = {latitude: 21.42, longitude: 39.83, timeZone: 'Asia/Riyadh'};

  test("takes the nearest city's label for a blank name", () => {
    expect(createManualLocation(position, ' ').cityLabel).toBe('Makkah');
  });

  test('uses a given name in both languages', () => {
    expect(createManualLocation(position, ' Home ')).toMatchObject({
      cityLabel: 'Home',
      cityLabelAr: null,
    });
  });
});
