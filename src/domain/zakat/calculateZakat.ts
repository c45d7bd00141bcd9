import Big from 'big.js';
import type {Metal, ZakatFigures} from './figures';

const ZAKAT_RATE = '0.025';
const MONEY_DECIMAL_PLACES = 2;

export const NISAB_GRAMS: Record<Metal, number> = {silver: 595, gold: 85};

export type AssetName = 'cash' | 'investments' | 'receivables' | Metal;

/** Every amount is a decimal string with two places, rounded once from the exact value. */
export interface ZakatResult {
  /** The assets whose value is above zero. */
  assets: {name: AssetName; value: string}[];
  /** Zero or negative. */
  deductions: string;
  net: string;
  nisab: string;
  isNisabReached: boolean;
  /** The distance between `net` and `nisab`. A shortfall rounds up, so it is never "0.00". */
  nisabDifference: string;
  due: string;
}

function roundMoney(value: Big, roundingMode: Big.RoundingMode = Big.roundHalfUp): string {
  return value.round(MONEY_DECIMAL_PLACES, roundingMode).toFixed(MONEY_DECIMAL_PLACES);
}

export function calculateZakat({amounts, nisabBasis}: ZakatFigures): ZakatResult {
  const assets: {name: AssetName; value: Big}[] = [
    {name: 'cash', value: Big(amounts.cash)},
    {name: 'investments', value: Big(amounts.investments)},
    {name: 'receivables', value: Big(amounts.receivables)},
    {name: 'silver', value: Big(amounts.silverG).times(amounts.silverPrice)},
    {name: 'gold', value: Big(amounts.goldG).times(amounts.goldPrice)},
  ];
  const deductions = Big(amounts.debts).neg();
  const net = assets.reduce((total, {value}) => total.plus(value), deductions);
  const nisab = Big(amounts[`${nisabBasis}Price`]).times(NISAB_GRAMS[nisabBasis]);
  const isNisabReached = net.gte(nisab);
  return {
    assets: assets
      .filter(({value}) => value.gt(0))
      .map(({name, value}) => ({name, value: roundMoney(value)})),
    deductions: roundMoney(deductions),
    net: roundMoney(net),
    nisab: roundMoney(nisab),
    isNisabReached,
    nisabDifference: isNisabReached
      ? roundMoney(net.minus(nisab))
      : roundMoney(nisab.minus(net), Big.roundUp),
    due: roundMoney(isNisabReached ? net.times(ZAKAT_RATE) : Big(0)),
  };
}
