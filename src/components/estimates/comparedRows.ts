import type { Choices, Line } from '@/estimates/content';
import type { ComparedRow } from '@/components/VersionComparison';
import type { Comparison } from '@/estimates/mergeEstimate';
import type { MergeRow } from '@/sync/merge';
import { percentText, quantityText } from './wording';

const CHANGED_BY = { alike: undefined, mine: 'mine', theirs: 'theirs', clash: 'both' } as const;

function toRows<Value>(
  rows: MergeRow<Value>[],
  labelOf: (value: Value) => string,
  write: (value: Value) => string,
) {
  return rows.flatMap(({ key, base, mine, theirs, change }): ComparedRow[] => {
    const either = mine ?? theirs;
    if (change === 'none' || either === undefined) return [];
    const absent = base === undefined ? 'Not there' : 'Removed';
    const text = (value?: Value) => (value === undefined ? absent : write(value));
    const label = labelOf(either);
    return [{ key, label, mine: text(mine), theirs: text(theirs), changedBy: CHANGED_BY[change] }];
  });
}

const lineText = (line: Line) => [quantityText(line), line.note].filter(Boolean).join('\n');

const markupsText = (markups: Choices['markups']) =>
  markups.map((markup) => `${markup.label} ${percentText(markup)}`).join('\n') || 'None';

/** What either side changed, with what needs a pick first. */
export function comparedRows({ name, lines, markups }: Comparison) {
  const rows = [
    ...toRows(name, () => 'Name', String),
    ...toRows(lines, ({ code, description }) => `${code} ${description}`, lineText),
    ...toRows(markups, () => 'Mark-ups', markupsText),
  ];
  const needsPick = ({ changedBy }: ComparedRow) => changedBy === 'both';
  return [...rows.filter(needsPick), ...rows.filter((row) => !needsPick(row))];
}
