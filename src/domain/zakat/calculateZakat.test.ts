import {buildZakatFigures} from '../../../dev/scenarios/toolSeeds';
import {calculateZakat} from './calculateZakat';

function calculateResult(amounts, nisabBasis) {
  return calculateZakat(buildZakatFigures(amounts, nisabBasis));
}

test.each([
  ['10000', 'silver', '250.00'],
  ['1000', 'silver', '25.00'],
  ['1000', 'gold', '0.00'],
  ['1281', 'silver', '32.03'],
  ['1280.99', 'silver', '32.02'],
  ['476', 'silver', '11.90'],
  ['475.99', 'silver', '0.00'],
  ['5100', 'gold', '127.50'],
  ['5099.99', 'gold', '0.00'],
  ['999999999999999.4', 'silver', '24999999999999.99'],
])('cash of %s on the %s nisab owes %s', (cash, nisabBasis, expected) => {
  expect(calculateResult({cash}, nisabBasis).due).toBe(expected);
});

test('the net is every asset less the debts', () => {
  const amounts = {
    cash: '1000',
    investments: '200',
    receivables: '30',
    silverG: '5',
    goldG: '1000',
    debts: '0.5',
  };
  expect(calculateResult(amounts).net).toBe('61233.50');
});

test('debts above assets owe nothing', () => {
  expect(calculateResult({cash: '1000', debts: '5000'})).toMatchObject({
    net: '-4000.00',
    due: '0.00',
  });
});

test('a net that only rounds up to the nisab is one cent short', () => {
  expect(calculateResult({cash: '475.999'})).toMatchObject({
    isNisabReached: false,
    nisabDifference: '0.01',
  });
});

test('no amount is a negative zero', () => {
  expect(calculateResult({debts: '0.001'})).toMatchObject({deductions: '0.00', net: '0.00'});
});

test('the breakdown lists only the assets held', () => {
  expect(calculateResult({goldG: '10.5'}).assets).toEqual([{name: 'gold', value: '630.00'}]);
});
