import { anyPhrase, folded } from '../cells/text';
import { hasFigures } from './contents';
import type { Column } from './grid';
import { meaningsOf, NAMED, withoutCurrency } from './headings';
import { RATE_PARTS } from './vocabulary';

const PART = anyPhrase(RATE_PARTS);
const NOBODYS_WORDS = new RegExp(
  anyPhrase(
    `${RATE_PARTS}, unit, rate, rates, price, cost, amount, total, only, of, for, and, all in, combined`,
  ),
  'gu',
);

const partOf = ({ heading }: Column) => PART.exec(folded(heading))?.[0];
/** What is left of "Acme supply rate": the same for all of one party's columns. */
const partyOf = ({ heading }: Column) =>
  folded(withoutCurrency(heading)).replace(NOBODYS_WORDS, '').trim();

/** One column that stands for the sum of several. */
export function summed(addends: Column[]): Column | undefined {
  const [first] = addends;
  if (!first) return undefined;
  const figures = first.figures.map((_, row) => {
    const given = addends.flatMap((column) => column.figures[row] ?? []);
    return given.length > 0 ? given.reduce((sum, figure) => sum + figure) : undefined;
  });
  const label = addends.map((column) => column.label || column.heading).join(' + ');
  return { ...first, addends, label, figures, sample: figures };
}

function fieldAmong(all: Column[], column: Column): 'rate' | 'amount' | undefined {
  const { meanings, heading } = column;
  // "Labour cost" is an amount where it follows "Labour unit cost".
  const before = all[all.indexOf(column) - 1];
  const isSecond = before?.meanings.rate && partOf(column) && partOf(before) === partOf(column);
  if (isSecond && meanings.rate && partyOf(before) === partyOf(column)) return 'amount';
  if (meanings.rate ?? meanings.amount) return meanings.rate ? 'rate' : 'amount';
  return partOf(column) === folded(withoutCurrency(heading)) && hasFigures(column)
    ? 'rate'
    : undefined;
}

/** Each party's run of parts: supply and install, or labour, material and plant. */
function runsOfParts(columns: Column[]): Column[][] {
  const runs: Column[][] = [];
  for (const column of columns.filter(partOf)) {
    const run = runs.at(-1);
    const goesOn = run?.every(
      (other) => partyOf(other) === partyOf(column) && partOf(other) !== partOf(column),
    );
    if (run && goesOn) run.push(column);
    else runs.push([column]);
  }
  return runs.filter((run) => run.length > 1);
}

/** The columns, with the parts of each price replaced by their sum, or by the file's own column for it. */
export function withPartsSummed(all: Column[]): { columns: Column[]; parts: Column[] } {
  const hasQuantity = all.some(({ meanings }) => meanings.quantity);
  const fieldOf = (column: Column) => fieldAmong(all, column);
  const replaced = new Map<Column, Column | undefined>();
  for (const field of ['rate', 'amount'] as const) {
    for (const run of runsOfParts(all.filter((column) => fieldOf(column) === field))) {
      const sum = summed(run);
      if (!sum) continue;
      const wholes = all.filter(
        (column) =>
          !run.includes(column) &&
          (!partOf(column) || / (and|&|\+) /.test(column.heading)) &&
          (hasQuantity ? fieldOf(column) === field : !!fieldOf(column)) &&
          partyOf(column) === partyOf(sum),
      );
      for (const column of run) replaced.set(column, undefined);
      if (wholes.some(hasFigures)) continue;

      const isOwnWord = (word: string) => partyOf({ ...sum, heading: word }) !== '' || word === '&';
      const heading = [...sum.heading.split(' ').filter(isOwnWord), field].join(' ');
      const meanings = { [field]: NAMED, ...meaningsOf(heading) };
      for (const column of wholes) replaced.set(column, undefined);
      replaced.set(run[0] ?? sum, { ...sum, heading, parts: [heading], meanings });
    }
  }
  return {
    columns: all.flatMap((column) =>
      replaced.has(column) ? (replaced.get(column) ?? []) : column,
    ),
    parts: [...replaced.keys()],
  };
}
