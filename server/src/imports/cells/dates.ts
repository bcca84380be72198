import { isExists } from 'date-fns';
import { dateFromSerial } from 'numfmt';

import { folded } from './text';

export type DateOrder = 'dmy' | 'mdy';

const MONTH_NAMES = ['en', 'pt', 'es', 'fr', 'de', 'it', 'nl'].flatMap((language) => {
  const { format } = new Intl.DateTimeFormat(language, { month: 'long', timeZone: 'UTC' });
  return Array.from({ length: 12 }, (_, month) => folded(format(Date.UTC(2000, month))));
});

const TIME = /[T, ]+\d{1,2}:\d{2}.*$/i;
const WEEKDAY = /^(mon|tue|wed|thu|fri|sat|sun)[a-z]* /;

function calendarDate(
  year: string | number = '',
  month: string | number = '',
  day: string | number = 1,
) {
  const digits = String(year);
  if (digits.length !== 2 && digits.length !== 4) return undefined;
  const fullYear = digits.padStart(4, Number(digits) < 70 ? '20' : '19');
  if (fullYear < '1901' || !isExists(Number(fullYear), Number(month) - 1, Number(day)))
    return undefined;
  return [fullYear, month, day].map((part) => String(part).padStart(2, '0')).join('-');
}

function withMonthName(name: string, [first = '', second, ...rest]: string[]) {
  const index = MONTH_NAMES.findIndex((known) => known.startsWith(name));
  if (index < 0 || rest.length > 0) return undefined;
  const month = (index % 12) + 1;
  if (second === undefined) return calendarDate(first, month);
  return first.length === 4
    ? calendarDate(first, month, second)
    : calendarDate(second, month, first);
}

/** The date as written, as YYYY-MM-DD: no time zone moves it. A month alone means its first day. */
export function parseDate(text: string, order: DateOrder): string | undefined {
  if (text.length > 60) return undefined;
  if (/^[2-7]\d{4}(\.\d+)?$/.test(text)) {
    const [year, month, day] = dateFromSerial(Number(text));
    return calendarDate(year, month, day);
  }
  const date = folded(text.replace(TIME, '').replace(/^(\d{4})(\d\d)(\d\d)$/, '$1-$2-$3'));
  const numbers = date.match(/\d+/g) ?? [];
  const [name] = date.replace(WEEKDAY, '').match(/[a-z]{3,}/) ?? [];
  if (name) return withMonthName(name, numbers);

  const [first = '', second = '', third] = numbers;
  if (numbers.length > 3 || /[a-z]/.test(date)) return undefined;
  if (first.length === 4) return calendarDate(first, second, third);
  if (third === undefined) return second.length === 4 ? calendarDate(second, first) : undefined;
  // Nobody who writes dates with full stops puts the month first.
  const dayFirst = order === 'dmy' || /^\d+\. ?\d+\./.test(text);
  return dayFirst ? calendarDate(third, second, first) : calendarDate(third, first, second);
}
