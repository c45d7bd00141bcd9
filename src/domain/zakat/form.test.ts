import Big from 'big.js';
import fc from 'fast-check';
import {buildZakatFigures} from '../../../dev/scenarios/toolSeeds';
import {createZakatForm, EMPTY_ZAKAT_FORM, parseZakatForm} from './form';

function parseTexts(texts, nisabBasis = 'silver') {
  return parseZakatForm({nisabBasis, texts: {...EMPTY_ZAKAT_FORM.texts, ...texts}}, '.');
}

describe('prices', () => {
  test.each(['', '0', '0.00'])('the nisab metal cannot have the price "%s"', silverPrice => {
    expect(parseTexts({cash: '100', silverPrice})).toMatchObject({
      figures: null,
      results: {silverPrice: {status: 'priceRequired'}},
    });
  });

  test('a metal that is held needs a price', () => {
    expect(parseTexts({silverPrice: '0.8', goldG: '1'}).firstInvalidField).toBe('goldPrice');
  });

  test.each(['', '0'])('a metal with the weight "%s" needs no price', goldG => {
    expect(parseTexts({silverPrice: '0.8', goldG}).figures).not.toBeNull();
  });

  test('the gold nisab needs no silver price', () => {
    expect(parseTexts({goldPrice: '60'}, 'gold').figures).not.toBeNull();
  });
});

test.each(['87.480', '-5', '1e5', '12abc', '9'.repeat(16)])('"%s" prevents a result', cash => {
  expect(parseTexts({silverPrice: '0.8', cash})).toMatchObject({
    figures: null,
    firstInvalidField: 'cash',
  });
});

test.each(['.', ',', '٫'])('saved figures reopen unchanged under the separator "%s"', separator => {
  fc.assert(
    fc.property(fc.nat(), fc.nat(5), (digits, decimalPlaces) => {
      const figures = buildZakatFigures({
        cash: Big(digits)
          .div(10 ** decimalPlaces)
          .toFixed(),
      });
      expect(parseZakatForm(createZakatForm(figures, separator), separator).figures).toEqual(
        figures,
      );
    }),
    {
      examples: [
        [87485, 3],
        [825, 3],
        [40000, 0],
      ],
    },
  );
});
