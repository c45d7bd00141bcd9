import {
  encodeInteger,
  NAME_BLOCK_SIZE,
  RADIUS_STEPS_PER_KM,
  STEPS_PER_DEGREE,
} from '../../src/domain/cities/tableEncoding';
import type {CityTable, RegionRecord} from '../../src/domain/cities/types';
import {calculateDistanceKm} from '../../src/domain/geography';
import {buildKeywords} from './buildKeywords';
import type {CorrectedCity} from './correctCities';

const URBAN_POPULATION_PER_KM2 = 4000;
const MIN_RADIUS_KM = 1;
const DISTRICT_FEATURE_CODE = 'PPLX';
const MAX_DISTRICT_DISTANCE_KM = 15;
const LATITUDE_BAND_COUNT = 180;

/** Postal abbreviations. GeoNames has those of the United States as region codes. */
const REGION_ABBREVIATIONS: Record<string, string> = {
  Alberta: 'AB',
  'British Columbia': 'BC',
  Manitoba: 'MB',
  'New Brunswick': 'NB',
  'New South Wales': 'NSW',
  'Newfoundland and Labrador': 'NL',
  'Nova Scotia': 'NS',
  Quebec: 'QC',
  Queensland: 'QLD',
  Saskatchewan: 'SK',
  'South Australia': 'SA',
  'Western Australia': 'WA',
};

function estimateRadiusKm({population}: CorrectedCity): number {
  return Math.max(MIN_RADIUS_KM, Math.sqrt(population / URBAN_POPULATION_PER_KM2 / Math.PI));
}

function countLargerCities(cities: CorrectedCity[]): number[] {
  const radiusSteps = cities.map(city => Math.round(estimateRadiusKm(city) * RADIUS_STEPS_PER_KM));
  return Array.from(
    {length: Math.max(...radiusSteps) + 1},
    (_, step) => radiusSteps.filter(radiusStep => radiusStep > step).length,
  );
}

/** GeoNames also gives the district code to some separate cities, such as Wollongong. */
function isDistrict(city: CorrectedCity, cities: CorrectedCity[]): boolean {
  return (
    city.featureCode === DISTRICT_FEATURE_CODE &&
    cities.some(
      other =>
        other.population > city.population &&
        calculateDistanceKm(city, other) <= MAX_DISTRICT_DISTANCE_KM,
    )
  );
}

function buildLatitudeBands(cities: CorrectedCity[]): string[] {
  const bands = Array.from({length: LATITUDE_BAND_COUNT}, () => '');
  for (const [id, city] of cities.entries()) {
    if (!isDistrict(city, cities)) {
      bands[Math.floor(city.latitude + 90)] += encodeInteger(id);
    }
  }
  return bands;
}

function buildNameBlocks(cities: CorrectedCity[]): string[] {
  const entries = cities.map(({name, nameAr}) => (nameAr === null ? name : `${name}|${nameAr}`));
  return Array.from({length: Math.ceil(entries.length / NAME_BLOCK_SIZE)}, (_, blockIndex) =>
    entries.slice(blockIndex * NAME_BLOCK_SIZE, (blockIndex + 1) * NAME_BLOCK_SIZE).join(';'),
  );
}

function buildColumn(values: number[]): string {
  return values.map(value => encodeInteger(Math.round(value))).join('');
}

function buildRegions(
  cities: CorrectedCity[],
): Pick<CityTable, 'regionColumn' | 'regions' | 'timeZones'> {
  const timeZones = [...new Set(cities.map(city => city.timeZone))];
  const serializedRegions = cities.map(({regionName, regionCode, countryCode, timeZone}) => {
    const abbreviation = countryCode === 'US' ? regionCode : REGION_ABBREVIATIONS[regionName];
    const keywords = buildKeywords([regionName, abbreviation ?? '']);
    const region: RegionRecord = [regionName, keywords, countryCode, timeZones.indexOf(timeZone)];
    return JSON.stringify(region);
  });
  const distinctRegions = [...new Set(serializedRegions)];
  return {
    regionColumn: buildColumn(serializedRegions.map(region => distinctRegions.indexOf(region))),
    regions: distinctRegions.map(region => JSON.parse(region) as RegionRecord),
    timeZones,
  };
}

export function buildCityTable(cities: CorrectedCity[]): CityTable {
  return {
    nameBlocks: buildNameBlocks(cities),
    latitudeColumn: buildColumn(cities.map(city => (city.latitude + 90) * STEPS_PER_DEGREE)),
    longitudeColumn: buildColumn(cities.map(city => (city.longitude + 180) * STEPS_PER_DEGREE)),
    largerCityCounts: countLargerCities(cities),
    latitudeBands: buildLatitudeBands(cities),
    ...buildRegions(cities),
  };
}
