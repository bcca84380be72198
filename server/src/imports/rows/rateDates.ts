import { format, parseISO } from 'date-fns';

import { type DateOrder, parseDate } from '../cells/dates';
import { saysNothing } from '../cells/words';
import type { Row } from '../files/sheet';
import { quoted, unreadable } from '../refusals';
import type { Table } from './table';

const ORDERS = ['dmy', 'mdy'] as const;

/** Collects a file's rate dates as written, to read them all in one order of day and month. */
export class RateDates {
  private readonly firstSeen = new Map<string, { table: Table; row: Row }>();

  /** The row's date as written, or null. */
  collect(table: Table, row: Row): string | null {
    const text = table.text(row, 'rateDate');
    if (this.firstSeen.has(text)) return text;
    if (saysNothing(text)) return null;
    this.firstSeen.set(text, { table, row });
    return text;
  }

  /** Each collected text as YYYY-MM-DD. */
  resolve(given: DateOrder | undefined): Map<string, string> {
    const seen = [...this.firstSeen];
    let order = given;
    for (const [text] of seen) {
      const fitting = order ? [] : ORDERS.filter((each) => parseDate(text, each));
      if (fitting.length === 1) order = fitting[0];
    }

    const dates = new Map<string, string>();
    for (const [text, { table, row }] of seen) {
      const date = parseDate(text, order ?? 'dmy');
      const other = parseDate(text, order ?? 'mdy');
      const spot = { ...table.place(row), column: table.fields.rateDate?.label };
      if (!date || !other) {
        throw unreadable(
          `${quoted(text)} is not a date like the others. Write it as YYYY-MM-DD.`,
          spot,
        );
      }
      if (date !== other) {
        const [dayFirst = '', monthFirst = ''] = [date, other].map((day) =>
          format(parseISO(day), 'd MMMM yyyy'),
        );
        throw unreadable(
          `the date ${quoted(text)} could be ${dayFirst} or ${monthFirst}. Choose the dateOrder, "dmy" or "mdy", or write dates as YYYY-MM-DD.`,
          spot,
          {
            option: 'dateOrder',
            prompt: `Which day is ${text}?`,
            choices: [
              { value: 'dmy', label: dayFirst },
              { value: 'mdy', label: monthFirst },
            ],
          },
        );
      }
      dates.set(text, date);
    }
    return dates;
  }
}
