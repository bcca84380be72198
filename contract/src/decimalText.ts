import type { NumberLocale } from './numberLocale';

/** A decimal string from the server, or a calculation's number. */
export type Decimal = string | number;

/** JavaScript writes very small and very large numbers with an exponent; people do not. */
function plainDigits(value: Decimal) {
  const text = String(value);
  const [, sign, first, rest = '', power] = /^(-?)(\d)(?:\.(\d+))?e([+-]\d+)$/.exec(text) ?? [];
  if (power === undefined) return text;
  const exponent = Number(power);
  return exponent < 0
    ? `${sign}0.${'0'.repeat(-exponent - 1)}${first}${rest}`
    : `${sign}${first}${rest.padEnd(exponent, '0')}`;
}

/** Works on the digits as text, so that none is rounded or dropped. */
export function writeDecimal(value: Decimal, locale: NumberLocale) {
  const [whole = '', fraction] = plainDigits(value).split('.');
  const groupEnds = new RegExp(`\\d(?=(?:\\d{${locale.groupSize}})*\\d{3}$)`, 'g');
  const grouped = whole.replace(groupEnds, (digit) => digit + locale.groupMark);
  return fraction === undefined ? grouped : grouped + locale.decimalMark + fraction;
}

export function writeForTyping(value: Decimal, locale: NumberLocale) {
  return plainDigits(value).replace('.', locale.decimalMark);
}

const moneySamples = new Map<string, string>();

/** One unit of money as the locale writes it. Kept, since a NumberFormat is slow to make. */
function moneySample(tag: string, currency: string, unit: 1 | -1) {
  const key = `${tag} ${currency} ${unit}`;
  const sample =
    moneySamples.get(key) ??
    new Intl.NumberFormat(tag, {
      style: 'currency',
      currency,
      minimumFractionDigits: 0,
      maximumFractionDigits: 0,
    }).format(unit);
  moneySamples.set(key, sample);
  return sample;
}

/** The locale places the sign and the symbol; the digits stay the server's, in every currency. */
export function writeMoney(amount: string, currency: string, locale: NumberLocale) {
  const isNegative = amount.startsWith('-') && /[1-9]/.test(amount);
  const digits = writeDecimal(amount.replace('-', ''), locale);
  return moneySample(locale.tag, currency, isNegative ? -1 : 1).replace(/\p{Nd}/u, digits);
}
