import { asGiven, EXACT_DIGITS, READING_DIGITS, toDigits } from '@quoin/contract/calcDigits';
import type { Values, Variable } from './expression';

/**
 * The figures to print for `uses`, with the fewest digits at which the line still `holds` when it
 * is worked from those figures alone. A small difference of large numbers needs more than usual.
 */
export function figuresFor(uses: Variable[], values: Values, holds: (rounded: Values) => boolean) {
  const rounded = values.slice();
  const figures = new Map<Variable, string>();
  for (let digits = READING_DIGITS; digits <= EXACT_DIGITS; digits += 1) {
    for (const variable of uses) {
      const text = (variable.given ? asGiven : toDigits)(values[variable.slot]!, digits);
      figures.set(variable, text);
      rounded[variable.slot] = Number(text);
    }
    if (holds(rounded)) break;
  }
  return (variable: Variable) => figures.get(variable)!;
}
