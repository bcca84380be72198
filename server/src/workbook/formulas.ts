import { number } from './cells';

/** A live formula with its result saved. A figure too long for a spreadsheet stays as its text. */
export function computed(formula: string, result: string, style?: Parameters<typeof number>[1]) {
  const cell = number(result, style);
  return cell?.type === Number ? { ...cell, formula } : cell;
}

/** An amount that stays blank until a number is typed in `range`. */
export function awaiting(range: string, formula: string, style?: Parameters<typeof number>[1]) {
  return {
    ...number('0.00', style),
    value: undefined,
    formula: `IF(COUNT(${range}),${formula},"")`,
  };
}

/**
 * Rounds as exact decimals do. In a spreadsheet's binary arithmetic 2.25 × 64.22 falls just short
 * of 144.495, so the value is first rounded to the `exactPlaces` that it can really have.
 */
export function rounded(expression: string, exactPlaces: number, places: number) {
  return `ROUND(ROUND(${expression},${exactPlaces}),${places})`;
}

/** Leaves out any other subtotal in its range. */
export function subtotal(column: string, firstRow: number, lastRow: number) {
  return lastRow < firstRow ? '0' : `ROUND(SUBTOTAL(9,${column}${firstRow}:${column}${lastRow}),2)`;
}
