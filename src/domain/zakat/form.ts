import {parseAmount, type DecimalParseResult} from '../numberInput';
import {METALS, ZAKAT_FIELDS, type Metal, type ZakatField, type ZakatFigures} from './figures';

/** Matches a fraction of three digits, which can also be read as a thousands group. */
const AMBIGUOUS_DECIMAL = /^[1-9]\d*\.\d{3}$/;

export interface ZakatForm {
  nisabBasis: Metal;
  texts: Record<ZakatField, string>;
}

export type FieldResult = DecimalParseResult | {status: 'priceRequired'};

export interface ParsedZakatForm {
  results: Record<ZakatField, FieldResult>;
  /** The first field that prevents a result. */
  firstInvalidField: ZakatField | undefined;
  /** Null while there is a `firstInvalidField`. */
  figures: ZakatFigures | null;
}

function mapFields<Value>(getValue: (field: ZakatField) => Value): Record<ZakatField, Value> {
  const entries = ZAKAT_FIELDS.map(field => [field, getValue(field)]);
  return Object.fromEntries(entries) as Record<ZakatField, Value>;
}

export const EMPTY_ZAKAT_FORM: ZakatForm = {nisabBasis: 'silver', texts: mapFields(() => '')};

/** Returns "0" for a blank field, and null for a field that has no single reading. */
function getAmount(result: FieldResult): string | null {
  if (result.status === 'empty') {
    return '0';
  }
  return result.status === 'valid' ? result.value : null;
}

export function parseZakatForm(
  {nisabBasis, texts}: ZakatForm,
  decimalSeparator: string,
): ParsedZakatForm {
  const results = mapFields<FieldResult>(field => parseAmount(texts[field], decimalSeparator));
  for (const metal of METALS) {
    const isPriceRequired = metal === nisabBasis || getAmount(results[`${metal}G`]) !== '0';
    if (isPriceRequired && getAmount(results[`${metal}Price`]) === '0') {
      results[`${metal}Price`] = {status: 'priceRequired'};
    }
  }
  const firstInvalidField = ZAKAT_FIELDS.find(field => getAmount(results[field]) === null);
  const amounts = mapFields(field => getAmount(results[field]) ?? '0');
  return {results, firstInvalidField, figures: firstInvalidField ? null : {nisabBasis, amounts}};
}

/** Returns text that parses back to `amount`, without ambiguity, under every decimal separator. */
export function formatFieldText(amount: string, decimalSeparator: string): string {
  const text = AMBIGUOUS_DECIMAL.test(amount) ? `${amount}0` : amount;
  return decimalSeparator === ',' ? text.replace('.', ',') : text;
}

export function createZakatForm(
  {nisabBasis, amounts}: ZakatFigures,
  decimalSeparator: string,
): ZakatForm {
  const texts = mapFields(field =>
    amounts[field] === '0' ? '' : formatFieldText(amounts[field], decimalSeparator),
  );
  return {nisabBasis, texts};
}
