import { importOptionsSchema, type ImportReport, type ListedRow } from '@quoin/contract/imports';
import { refusedField } from '../../http/errors';
import { SKIPPED } from '../../imports/reasons';
import { rowKey } from '../../imports/rowChoices';
import type { Texts } from '../forms';
import { groupSkipped } from './skippedRows';

const LONGEST_RUN = 1000;
const REPEATS: string[] = [SKIPPED.total, SKIPPED.summary, SKIPPED.sectionTotal];
/** The rest lack something that a tick cannot give, such as a code of their own. */
const COUNTABLE = [
  ...REPEATS,
  SKIPPED.tax,
  SKIPPED.option,
  SKIPPED.struck,
  SKIPPED.remark,
  SKIPPED.chosen,
];

/** The rows of a preview that can be ticked, and in groups those left out that hold no money. */
export function rowLists({ counted, skipped, difference, mismatch }: ImportReport) {
  const tickable = <Row extends ListedRow>(row: Row, closesAt: number) => ({
    ...row,
    key: rowKey(row),
    canTick: true,
    closesGap: mismatch !== null && Number(row.amount) === closesAt,
  });
  const isListed = ({ amount, reason }: (typeof skipped)[number]) =>
    amount !== null || reason === SKIPPED.chosen;
  return {
    counted: counted.map((row) => tickable(row, -Number(difference))),
    leftOut: skipped.filter(isListed).map((row) => ({
      ...tickable(row, Number(difference)),
      canTick: COUNTABLE.includes(row.reason),
      isRepeat: REPEATS.includes(row.reason),
    })),
    skipped: groupSkipped(skipped.filter((row) => !isListed(row))),
  };
}

/** From "12, 30-32, Roof!7". */
function typedRows(text = ''): string[] {
  return text
    .split(',')
    .filter((part) => part.trim())
    .flatMap((part) => {
      const [, sheet = '', first, last = first] =
        /^(.+!)?(\d{1,7})(?: ?[-–] ?(\d{1,7}))?$/.exec(part.trim()) ?? [];
      const length = Number(last) - Number(first) + 1;
      if (length > 0 && length <= LONGEST_RUN)
        return Array.from({ length }, (_, at) => `${sheet}${Number(first) + at}`);
      throw refusedField(
        'leaveRows',
        'Give row numbers such as 1204, 1310-1315, with up to 1,000 in a run.',
      );
    });
}

/** The `rows` option after a preview's ticks. A tick against an earlier choice only takes that back. */
export function tickedRows(typed: Texts, earlier: string | undefined): string {
  const given = importOptionsSchema.shape.rows.safeParse(typed.rows || earlier).data;
  const [keep, skip] = [new Set(given?.keep?.map(String)), new Set(given?.skip?.map(String))];
  const ticked = (prefix: string) =>
    Object.keys(typed).flatMap((name) =>
      name.startsWith(prefix) ? name.slice(prefix.length) : [],
    );
  for (const key of ticked('count.')) if (!skip.delete(key)) keep.add(key);
  for (const key of [...ticked('leave.'), ...typedRows(typed.leaveRows)])
    if (!keep.delete(key)) skip.add(key);
  if (keep.size + skip.size === 0) return '';
  return JSON.stringify({ keep: [...keep], skip: [...skip] });
}
