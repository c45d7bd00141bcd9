export {findNearestCity} from './findNearestCity';
export {findTimeZoneOption} from './findTimeZoneOption';
export {getCountryName} from './getCountryName';
export {listNearbyTimeZones} from './listNearbyTimeZones';
export {searchCities} from './searchCities';
export {searchTimeZones} from './searchTimeZones';
export type {City, TimeZoneOption} from './types';
