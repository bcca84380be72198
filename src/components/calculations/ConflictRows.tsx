import type { CalcPart } from '@quoin/contract/calcParts';
import { isTable, rowFields } from '@quoin/contract/calcTables';
import type { CalcInput } from '@quoin/contract/calculations';
import type { Conflict, ConflictRow } from '@/calculations/conflict';
import type { QueuedEdit } from '@/calculations/edits';
import { CHANGED_BY } from '@/components/sync/changedBy';
import { VersionComparison, type ComparedRow, type Side } from '@/components/VersionComparison';
import { useWorkspace } from '@/sync/useWorkspace';
import { cellTexts, sourcesText, valueText } from './wording';

interface ConflictRowsProps {
  edit: QueuedEdit;
  conflict: Conflict;
  inputs: CalcInput[];
  picks: Record<string, Side>;
  onPick: (key: string, side: Side) => void;
}

/** The edit beside each revision that it differs from, so that a value is under whoever set it. */
export function ConflictRows({ edit, conflict, inputs, ...picking }: ConflictRowsProps) {
  const { user } = useWorkspace();
  const { rows, latest } = conflict;
  const setters = new Map(rows.flatMap(({ setBy }) => (setBy ? [[setBy.number, setBy]] : [])));
  const [first = latest, ...others] = [...setters.values()].sort((a, b) => a.number - b.number);
  const { createdAt, payload } = edit;

  return [first, ...others].map((setter) => (
    <VersionComparison
      key={setter.number}
      mine={{ title: 'Your edit', who: user.displayName, when: createdAt, note: payload.note }}
      theirs={{
        title: `Revision ${setter.number}`,
        who: setter.authorName,
        when: setter.createdAt,
        note: setter.note,
      }}
      rows={rows
        .filter(({ setBy = first }) => setBy.number === setter.number)
        .flatMap((row) => compared(row, inputs))}
      {...picking}
    />
  ));
}

const nameOf = (part?: CalcPart) => (typeof part?.value === 'object' && part.value.label) || '';

function describePart(input: CalcInput, part: CalcPart | undefined, label: string) {
  if (!part) return { figure: '', note: 'No such row' };
  const { value, links } = part;
  if (typeof value !== 'object') {
    return { figure: valueText(input, value), note: sourcesText(links) };
  }
  const cells = isTable(input) ? cellTexts(rowFields(input, value)) : [];
  const lines = [nameOf(part) !== label && nameOf(part), ...cells, sourcesText(links)];
  return { figure: '', note: lines.filter(Boolean).join('\n') };
}

function compared(row: ConflictRow, inputs: CalcInput[]): ComparedRow[] {
  const input = inputs.find(({ key }) => key === row.key.split('.')[0]);
  if (!input) return [];
  const label = String(
    nameOf(row.mine) || nameOf(row.theirs) || input.table?.rowName || input.label,
  );
  const mine = describePart(input, row.mine, label);
  const theirs = describePart(input, row.theirs, label);
  return [
    {
      key: row.key,
      label,
      mine: mine.figure,
      theirs: theirs.figure,
      notes: { mine: mine.note, theirs: theirs.note },
      changedBy: CHANGED_BY[row.change],
    },
  ];
}
