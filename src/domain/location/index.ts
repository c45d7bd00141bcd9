export {validateCoordinateForm, type CoordinateForm} from './coordinateForm';
export {createCityLocation, createManualLocation} from './createLocation';
export {formatCoordinates, formatUtcOffset} from './formatLocation';
export {createGpsLocation, findTravelUpdate, type ClockReading} from './gpsLocation';
export {getCountryCode} from './getCountryCode';
