import { COST_ITEM_MARKS, type CostItemStatus } from '@quoin/contract/costs';
import { writeDecimal, writeMoney, type Decimal } from '@quoin/contract/decimalText';
import { numberLocale, type NumberLocale } from '@quoin/contract/numberLocale';
import { padRate } from '@quoin/contract/rates';
import { writeCalendarDate } from '../calendarDate';

const LANGUAGE_TAG = /^[a-z]{2,3}(-[a-z]{4})?(-([a-z]{2}|\d{3}))?$/i;

/** How the browser's first language writes numbers. */
export function localeOf(languages: string[]) {
  const [tag = 'en-GB'] = Intl.NumberFormat.supportedLocalesOf(
    languages.filter((language) => LANGUAGE_TAG.test(language)),
  );
  return numberLocale(tag);
}

/** The server's digits, written for a page. A missing figure gives nothing. */
export function numberWriter(locale: NumberLocale, currency = 'XXX') {
  const decimal = (value: Decimal | null) => (value === null ? '' : writeDecimal(value, locale));
  const money = (amount: string | null) => (amount ? writeMoney(amount, currency, locale) : '');
  const rate = (value: string | null) => money(value && padRate(value, currency));
  return {
    decimal,
    money,
    rate,
    /** A table's cell. A rate that can no longer be used never stands alone. */
    bookRate: ({ status = 'priced', ...item }: { rate: string; status?: CostItemStatus }) =>
      status === 'priced'
        ? { text: rate(item.rate) }
        : { text: COST_ITEM_MARKS[status], note: `Last rate ${rate(item.rate)}` },
    date: (date: string | null) => (date ? writeCalendarDate(date) : ''),
    measure: ({ quantity, unit }: { quantity: string | null; unit: string }) =>
      `${decimal(quantity)} ${unit}`.trim(),
    count: (count: number, noun: string) => `${decimal(count)} ${noun}${count === 1 ? '' : 's'}`,
  };
}
