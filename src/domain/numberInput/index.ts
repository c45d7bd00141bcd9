export {parseAmount} from './parseAmount';
export {parseLatitude, parseLongitude} from './parseCoordinate';
export type {DecimalParseResult, NumberParseResult} from './parseResult';
export {parseWholeNumber} from './parseWholeNumber';
