import {seedNewUser} from '../../../dev/scenarios/seeds';
import {createTestContext} from '../../../dev/testing/testContext';
import {searchCities} from '../../domain/cities';
import {createCityLocation, createManualLocation} from '../../domain/location';
import {DEFAULT_CALCULATION_SETTINGS} from '../../domain/prayerTimes';
import {saveLocation} from './saveLocation';

function saveCity(context, query) {
  saveLocation(context, createCityLocation(searchCities(query)[0]));
}

function getCalculation({stores}) {
  return stores.settings.getData().calculation;
}

test.each([
  ['Karachi', 'Karachi', 'Hanafi'],
  ['Istanbul', 'Turkey', 'Shafi'],
])('onboarding in %s preselects the %s method and %s Asr', async (city, method, asrSchool) => {
  const context = await createTestContext();
  saveCity(context, city);
  expect(getCalculation(context)).toMatchObject({method, asrSchool});
});

test("onboarding far from every city preselects by the zone's country", async () => {
  const context = await createTestContext();
  saveLocation(
    context,
    createManualLocation({latitude: 20, longitude: 50, timeZone: 'Asia/Riyadh'}, ''),
  );
  expect(getCalculation(context).method).toBe('UmmAlQura');
});

test('another city in the same country keeps the selected method', async () => {
  const context = await createTestContext();
  saveCity(context, 'Karachi');
  context.stores.settings.changeSettings({calculation: DEFAULT_CALCULATION_SETTINGS});
  saveCity(context, 'Lahore');
  expect(getCalculation(context)).toEqual(DEFAULT_CALCULATION_SETTINGS);
});

test('a new country keeps the method after onboarding', async () => {
  const context = await createTestContext({seed: seedNewUser});
  saveCity(context, 'Karachi');
  expect(getCalculation(context)).toEqual(DEFAULT_CALCULATION_SETTINGS);
});
