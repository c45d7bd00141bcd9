type InvalidNumberReason =
  | 'notANumber'
  | 'malformedGrouping'
  | 'tooLong'
  | 'negative'
  | 'tooLarge'
  | 'notWhole'
  | 'outOfRange'
  | 'wrongHemisphere'
  | 'conflictingSign';

export type NumberParseResult<Value> =
  | {status: 'empty'}
  | {status: 'valid'; value: Value}
  | {status: 'invalid'; reason: InvalidNumberReason};

/** Values are exact decimal strings: ASCII digits, a point, no grouping and no redundant zeros. */
export type DecimalParseResult =
  NumberParseResult<string> | {status: 'ambiguous'; groupedValue: string; decimalValue: string};
