import { CHANGED_BY } from '@/components/sync/changedBy';
import type { ComparedRow } from '@/components/VersionComparison';
import type { Choices, Line } from '@/estimates/content';
import type { Comparison } from '@/estimates/mergeEstimate';
import type { MergeRow } from '@/sync/merge';
import { percentText, quantityText } from './wording';

interface Words {
  label: string;
  figure?: string;
  note?: string;
}

function toRows<Value>(rows: MergeRow<Value>[], write: (value: Value) => Words) {
  return rows.flatMap((row): ComparedRow[] => {
    if (row.change === 'none') return [];
    const [mine, theirs] = [row.mine, row.theirs].map((value) =>
      value === undefined ? undefined : write(value),
    );
    const absent = row.base === undefined ? 'Not there' : 'Removed';
    const figureOf = (words?: Words) => (words ? (words.figure ?? '') : absent);
    return [
      {
        key: row.key,
        label: (mine ?? theirs)?.label ?? '',
        mine: figureOf(mine),
        theirs: figureOf(theirs),
        notes: { mine: mine?.note, theirs: theirs?.note },
        changedBy: CHANGED_BY[row.change],
      },
    ];
  });
}

function lineWords(line: Line): Words {
  const label = `${line.code} ${line.description}`;
  return { label, figure: quantityText(line), note: line.note ?? undefined };
}

function markupWords(markups: Choices['markups']): Words {
  const listed = markups.map((markup) => `${markup.label} ${percentText(markup)}`);
  return { label: 'Mark-ups', note: listed.join('\n') || 'None' };
}

/** What either side changed, with what needs a pick first. */
export function comparedRows({ name, lines, markups }: Comparison) {
  const rows = [
    ...toRows(name, (note) => ({ label: 'Name', note })),
    ...toRows(lines, lineWords),
    ...toRows(markups, markupWords),
  ];
  const needsPick = ({ changedBy }: ComparedRow) => changedBy === 'both';
  return [...rows.filter(needsPick), ...rows.filter((row) => !needsPick(row))];
}
