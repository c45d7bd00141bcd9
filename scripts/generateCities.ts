// Writes the tables in src/domain/cities/. See docs/locations.md.
import {writeFileSync} from 'node:fs';
import {buildCityTable} from './cities/buildCityTable';
import {buildCountries} from './cities/buildCountries';
import {buildNameIndexes} from './cities/buildNameIndexes';
import {buildTimeZones, type CldrTimeZoneNames} from './cities/buildTimeZones';
import {correctCities} from './cities/correctCities';
import {readGeoNames} from './cities/readGeoNames';
import type {FindTimeZones} from './cities/selectTimeZone';
import {withTemporaryPackages} from './withTemporaryPackages';

const DATA_PACKAGES = ['geo-tz@8.1.11', 'cldr-dates-full@48.2.0'];

function writeTable(tableName: string, table: unknown): void {
  const outputPath = `src/domain/cities/${tableName}.generated.json`;
  const json = `${JSON.stringify(table)}\n`;
  writeFileSync(outputPath, json);
  console.log(`Wrote ${Buffer.byteLength(json)} bytes to ${outputPath}`);
}

withTemporaryPackages(DATA_PACKAGES, loadModule => {
  const geoTz = loadModule('geo-tz/all') as {find: FindTimeZones};
  const cities = correctCities(readGeoNames(), geoTz.find);
  const countries = buildCountries(cities);
  const timeZones = buildTimeZones(
    cities,
    language =>
      loadModule(`cldr-dates-full/main/${language}/timeZoneNames.json`) as CldrTimeZoneNames,
  );
  const nameIndexes = buildNameIndexes(cities, countries);
  writeTable('cities', buildCityTable(cities));
  writeTable('latinIndex', nameIndexes.latin);
  writeTable('arabicIndex', nameIndexes.arabic);
  writeTable('countries', countries);
  writeTable('timeZones', timeZones);
  const arabicNameCount = cities.filter(city => city.nameAr !== null).length;
  console.log(
    `${cities.length} cities, ${arabicNameCount} Arabic names, ${timeZones.length} zones`,
  );
});
