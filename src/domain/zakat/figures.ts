import {z} from 'zod';

export const METALS = ['silver', 'gold'] as const;
export const ZAKAT_FIELDS = [
  'silverPrice',
  'goldPrice',
  'cash',
  'investments',
  'receivables',
  'silverG',
  'goldG',
  'debts',
] as const;

export type Metal = (typeof METALS)[number];
export type ZakatField = (typeof ZAKAT_FIELDS)[number];

const decimalSchema = z.string().regex(/^\d+(\.\d+)?$/);

const figuresSchema = z.object({
  nisabBasis: z.enum(METALS),
  /** Exact decimal strings. Weights are in grams and prices per gram. A blank field is "0". */
  amounts: z.record(z.enum(ZAKAT_FIELDS), decimalSchema),
});

export const zakatCalculationSchema = figuresSchema.extend({
  id: z.string(),
  due: decimalSchema,
  /** Epoch milliseconds. */
  createdAt: z.int(),
});

export type ZakatFigures = z.infer<typeof figuresSchema>;
export type ZakatCalculation = z.infer<typeof zakatCalculationSchema>;

export function areFiguresEqual(first: ZakatFigures, second: ZakatFigures): boolean {
  return (
    first.nisabBasis === second.nisabBasis &&
    ZAKAT_FIELDS.every(field => first.amounts[field] === second.amounts[field])
  );
}
