import {searchCities, searchTimeZones} from '.';
import {savedLocationSchema} from '../savedLocation';
import {loadCityTable} from './loadTables';
import {readCity} from './readCity';
import {INTEGER_WIDTH} from './tableEncoding';

const table = loadCityTable();
const cityCount = table.latitudeColumn.length / INTEGER_WIDTH;
const cities = Array.from({length: cityCount}, (_, id) => readCity(table, id));

describe('the generated city table', () => {
  test('gives each city a zone that the time zone picker lists', () => {
    const zoneNames = new Set(searchTimeZones('').map(option => option.timeZone));
    expect(cities.filter(city => !zoneNames.has(city.timeZone))).toEqual([]);
  });

  test('has only cities that can be saved as a location', () => {
    const invalidCities = cities.filter(city => {
      const location = {...city, cityLabel: city.name, cityLabelAr: city.nameAr, source: 'manual'};
      return !savedLocationSchema.safeParse(location).success;
    });
    expect(invalidCities).toEqual([]);
  });

  test('names every city in Latin script', () => {
    expect(cities.filter(city => !/[a-z]/i.test(city.name.normalize('NFD')))).toEqual([]);
  });

  test.each(['name', 'nameAr'])('indexes every tenth city by its %s', field => {
    const missingCities = cities
      .filter(city => city.id % 10 === 0 && city[field] !== null)
      .filter(city => !searchCities(city[field]).some(result => result.id === city.id));
    expect(missingCities).toEqual([]);
  });

  test.each([
    ['Astrakhan', 'Europe/Astrakhan'],
    ['Ciudad Juárez', 'America/Ciudad_Juarez'],
    ['Punta Arenas', 'America/Punta_Arenas'],
    ['Lhasa', 'Asia/Shanghai'],
  ])('corrects the zone of %s to %s', (name, timeZone) => {
    expect(searchCities(name)[0].timeZone).toBe(timeZone);
  });

  test('rejects an ID past the last city', () => {
    expect(() => readCity(table, cityCount)).toThrow(RangeError);
  });
});
