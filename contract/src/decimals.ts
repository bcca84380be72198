import { z } from 'zod';

interface DecimalRule {
  /** The most decimals allowed. Trailing zeros do not count. */
  places: number;
  /** The most digits allowed before the decimal point. */
  digits: number;
  sign: 'positive' | 'notNegative' | 'any';
}

const DECIMAL = /^(-?)(\d{1,40})(?:\.(\d{1,40}))?$/;

function decimalProblem(text: string, { places, digits, sign }: DecimalRule) {
  const [, minus, whole, fraction = ''] = DECIMAL.exec(text) ?? [];
  if (whole === undefined) return 'must be a number such as 12.5';
  const isZero = !/[1-9]/.test(text);
  if (sign === 'positive' && (minus || isZero)) return 'must be greater than 0';
  if (sign === 'notNegative' && minus && !isZero) return 'cannot be below 0';
  if (fraction.replace(/0+$/, '').length > places) return `can have at most ${places} decimals`;
  if (whole.replace(/^0+/, '').length > digits) {
    return `can have at most ${digits} digits before the decimal mark`;
  }
  return undefined;
}

/** An exact decimal that a person supplies. It travels as a string, so no digit meets a float. */
export function decimalField(label: string, rule: DecimalRule) {
  return z
    .string(`${label} must be a decimal in a string, such as "12.5".`)
    .superRefine((text, context) => {
      const problem = decimalProblem(text, rule);
      if (problem) context.addIssue({ code: 'custom', message: `${label} ${problem}.` });
    });
}

export function quantityField(label = 'Quantity') {
  return decimalField(label, { places: 3, digits: 12, sign: 'positive' });
}

export function rateField(label = 'Rate', sign: DecimalRule['sign'] = 'notNegative') {
  return decimalField(label, { places: 4, digits: 14, sign });
}

export function amountField(label = 'Amount', sign: DecimalRule['sign'] = 'any') {
  return decimalField(label, { places: 2, digits: 16, sign });
}
