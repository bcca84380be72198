import { padRate } from '@quoin/contract/rates';
import { getLocales } from 'expo-localization';
import {
  writeDecimal,
  writeForTyping,
  writeMoney,
  type Decimal,
} from '@quoin/contract/decimalText';
import { numberLocale } from '@quoin/contract/numberLocale';
import { withReadersMarks } from '@quoin/contract/readersMarks';

const [preferred] = getLocales();

export const PHONE_LOCALE = numberLocale(preferred.languageTag, preferred);

export function formatDecimal(value: Decimal) {
  return writeDecimal(value, PHONE_LOCALE);
}

export const withPhoneMarks = (words: string) => withReadersMarks(words, PHONE_LOCALE);

export function formatMoney(amount: string, currency: string) {
  return writeMoney(amount, currency, PHONE_LOCALE);
}

export function formatRate(rate: string, currency: string) {
  return formatMoney(padRate(rate, currency), currency);
}

/** A stored value as the first text of a number field, which `readTypedNumber` reads back. */
export function formatForTyping(value: Decimal) {
  return writeForTyping(value, PHONE_LOCALE);
}

export function formatBytes(bytes: number) {
  return bytes < 1e6
    ? `${formatDecimal(Math.ceil(bytes / 1e3))}\u00a0KB`
    : `${formatDecimal((bytes / 1e6).toFixed(1))}\u00a0MB`;
}
