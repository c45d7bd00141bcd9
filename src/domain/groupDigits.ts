/** Formats a plain decimal, such as "12345.60", as "12,345.60" or, for a decimal comma, "12.345,60". */
export function groupDigits(decimal: string | number, decimalSeparator: string): string {
  const [groupMark, decimalMark] = decimalSeparator === ',' ? ['.', ','] : [',', '.'];
  const [integer = '', fraction] = String(decimal).split('.');
  const groupedInteger = integer.replace(/\B(?=(\d{3})+$)/g, groupMark);
  return fraction === undefined ? groupedInteger : groupedInteger + decimalMark + fraction;
}
