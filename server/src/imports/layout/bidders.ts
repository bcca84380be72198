import { CURRENCY } from '../cells/currency';
import { perSaid } from '../cells/per';
import { anyPhrase, folded } from '../cells/text';
import type { Row } from '../files/sheet';
import { highest } from './contents';
import type { Column } from './grid';
import { meaningsOf, NAMED, withoutCurrency, WORDED } from './headings';
import {
  COMPANY_WORDS,
  ESTIMATE_NAMES,
  ESTIMATE_WORDS,
  FILLER_WORDS,
  SIDE_FIGURES,
  STATISTIC_WORDS,
} from './vocabulary';

const COMPANY = anyPhrase(COMPANY_WORDS);
const ESTIMATE = anyPhrase(ESTIMATE_WORDS);
const ESTIMATE_NAME = anyPhrase(ESTIMATE_NAMES);
const STATISTIC_NAMES = [...Object.values(STATISTIC_WORDS), SIDE_FIGURES].join();
const STATISTIC = anyPhrase(STATISTIC_NAMES);
const NOBODYS_NAME = new RegExp(
  anyPhrase([ESTIMATE_NAMES, STATISTIC_NAMES, FILLER_WORDS].join()),
  'gu',
);
const PLACEHOLDER =
  /^(apparent |low |\d\w\w )*(bid|bidder|contractor|supplier|vendor|tenderer)( no)?[ #\d]*$/;
const RATE_WORDS =
  /^(unit[ _])?(rate|price|cost)s?[ _:(/–-]+|[ _:(/–-]+(unit[ _])?(rate|price|cost)s?[ .()]*$/i;
const AMOUNT_WORDS = /^amount[ _:(/–-]+|[ _:(/–-]+(amount|total)[ .()]*$/i;
const MONEY_UNIT = new RegExp(` ?(\\(${CURRENCY}\\)|\\p{Sc})$`, 'u');
const TITLE_ROWS_SEARCHED = 15;

export const namesCompany = (name: string) => COMPANY.test(folded(name));

/** Whether a name has these words, and none that could be a firm's. */
function saysOnly(name: string, words: RegExp): boolean {
  const text = folded(withoutCurrency(name));
  return words.test(text) && !/\p{L}/u.test(text.replace(NOBODYS_NAME, ''));
}

export function namesEstimate(name: string): boolean {
  const isFirm = namesCompany(name) || /\w engineers$/i.test(name);
  return (
    /\bestimate\b/i.test(name) ||
    (ESTIMATE.test(folded(name)) && !isFirm) ||
    saysOnly(name, ESTIMATE_NAME)
  );
}

export function namesStatistic(name: string): boolean {
  return name.includes('%') || saysOnly(name, STATISTIC);
}

export const isRateColumn = ({ meanings }: Column) => (meanings.rate ?? 0) >= WORDED;

const isAmountColumn = ({ meanings, heading }: Column) =>
  meanings.amount === NAMED || (!!meanings.amount && AMOUNT_WORDS.test(withoutMoneyUnit(heading)));

function couldBeName(cell: unknown): cell is string {
  return (
    typeof cell === 'string' &&
    /\p{L}/u.test(withoutCurrency(cell)) &&
    !Object.values(meaningsOf(cell)).includes(NAMED)
  );
}

/** A block over a bidder's columns also holds addresses and labels such as "Bidder 2". */
function likeness(name: string | undefined): number {
  if (name === undefined) return 0;
  if (PLACEHOLDER.test(folded(name))) return 1;
  return namesCompany(name) || namesEstimate(name) ? 4 : 3;
}

/** Acme, from "Acme £", "Acme (GBP)" or "Acme (per 100)". A bare code stays: it may be part of a name. */
export function withoutMoneyUnit(heading: string): string {
  return (perSaid(heading)?.rest ?? heading).replace(MONEY_UNIT, '');
}

/** Acme, from "Acme unit price" or "Rate (Acme)". */
function nameInHeading({ heading, meanings }: Column): string | undefined {
  if ((meanings.rate ?? meanings.amount) === NAMED) return undefined;
  if (/^\w+ (&|and) /.test(heading) && !/(rate|price|cost|amount|total)\W*$/i.test(heading))
    return heading;
  const name = withoutMoneyUnit(heading).replace(meanings.rate ? RATE_WORDS : AMOUNT_WORDS, '');
  return name.includes('(') ? name : name.replace(/\)$/, '');
}

/** Where a table has several rate columns, finds whose each one is. */
export function nameOwners(columns: Column[], rowsAbove: Row[]): void {
  const rates = columns.filter(columns.some(isRateColumn) ? isRateColumn : isAmountColumn);
  const [first, second] = rates;
  if (first?.parts.length === 2 && first.meanings.rate === NAMED && !second) {
    first.owner = first.parts.slice(0, 1).filter(couldBeName).find(namesCompany);
  }
  if (!first || !second) return;
  const stride = second.index - first.index;

  // A bidder's block can start before the rate, with a quantity of its own.
  const readings = rowsAbove.slice(-TITLE_ROWS_SEARCHED).flatMap(({ cells }) =>
    Array.from({ length: Math.min(stride, 3, first.index + 1) }, (_, shift) =>
      rates.map(({ index }, at) => {
        const end = rates[at + 1]?.index ?? index + stride;
        return cells.slice(index - shift, end - shift).find(couldBeName);
      }),
    ),
  );
  const names = highest(
    readings.filter((found) => new Set(found.filter(Boolean)).size >= rates.length / 2),
    (found) => [...new Set(found)].reduce((sum, name) => sum + likeness(name), 0),
  );
  rates.forEach((column, at) => {
    const isOnly = rates.every((other) => other === column || other.heading !== column.heading);
    column.owner = ((isOnly ? nameInHeading(column) : undefined) ?? names?.[at])?.slice(0, 200);
  });
}
