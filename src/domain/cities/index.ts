export {findNearestCity} from './findNearestCity';
export {getCountryName} from './getCountryName';
export {searchCities} from './searchCities';
export {searchTimeZones} from './searchTimeZones';
export type {City, TimeZoneOption} from './types';
