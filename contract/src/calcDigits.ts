export const READING_DIGITS = 4;

/** As many as a float holds faithfully, so that a typed value comes back as it was typed. */
export const EXACT_DIGITS = 15;

const MOST_DECIMALS = 15;

/** Rounds to significant digits, but keeps every digit before the point. Never an exponent. */
export function toDigits(value: number, digits = READING_DIGITS) {
  if (Number.isInteger(value)) return String(value);
  const wanted = digits - 1 - Math.floor(Math.log10(Math.abs(value)));
  const decimals = Math.min(Math.max(wanted, 0), MOST_DECIMALS);
  const text = value.toFixed(decimals);
  if (!text.endsWith('0')) return text;
  if (Number(text) === 0) return '0';
  return decimals === 0 ? text : text.replace(/\.?0+$/, '');
}

/** For a value that is needed, such as a lap: rounding it down would ask for too little. */
export function roundedUp(value: number, decimals: number) {
  const scale = 10 ** decimals;
  return String(Math.ceil(value * scale - 1e-9) / scale);
}

/** More than anyone types. A value with more has come from another calculation. */
const TYPED_DIGITS = 8;

/** An input's number: just as it was typed, or rounded where a link brought it. */
export function asGiven(value: number, digits = READING_DIGITS) {
  if (Number.isInteger(value)) return String(value);
  const isTyped = Number(value.toPrecision(TYPED_DIGITS)) === value;
  return toDigits(value, isTyped ? TYPED_DIGITS : digits);
}
