import type { NumberLocale } from '@quoin/contract/numberLocale';
import { ApiError, refused } from '../http/errors';
import { readTypedMoney } from './typedMoney';

/** A form's fields, or an address's parameters, by name. */
export type Texts = Record<string, string | undefined>;

/** Keeps what was given once, as text that PostgreSQL can hold. */
export function textsOf(values: object = {}): Texts {
  return Object.fromEntries(
    Object.entries(values).flatMap(([name, value]) =>
      typeof value === 'string' ? [[name, value.replaceAll('\0', '')]] : [],
    ),
  );
}

/** The named fields as exact decimals, or a refusal at each one that is not a number. */
export function readNumbers(
  typed: Texts,
  names: string[],
  locale: NumberLocale,
  currency?: string,
) {
  const numbers: Texts = {};
  const faults: Record<string, string> = {};
  for (const name of names) {
    const { value, error } = readTypedMoney(typed[name] ?? '', locale, currency);
    if (error) faults[name] = error;
    numbers[name] = value;
  }
  const count = Object.keys(faults).length;
  if (count === 0) return numbers;
  throw refused(`${count === 1 ? 'A number' : `${count} numbers`} could not be read.`, faults);
}

/** Moves a route's messages from `lines.0.rate` to the field `rate.<row>` that the line came from. */
export function blameRows(rows: (string | number)[]) {
  return (error: unknown): never => {
    if (error instanceof ApiError && error.details.fields) {
      error.details.fields = Object.fromEntries(
        Object.entries(error.details.fields).map(([path, message]) => {
          const [, index, field] = /^lines\.(\d+)\.(\w+)$/.exec(path) ?? [];
          return [field ? `${field}.${rows[Number(index)]}` : path, message];
        }),
      );
    }
    throw error;
  };
}
