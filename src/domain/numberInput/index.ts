export {parseAmount} from './parseAmount';
export {parseLatitude, parseLongitude} from './parseCoordinate';
export type {DecimalParseResult, InvalidNumberReason, NumberParseResult} from './parseResult';
export {parseWholeNumber} from './parseWholeNumber';
