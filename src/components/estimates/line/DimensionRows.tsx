import { MAX_DIMENSION_ROWS, type DimensionRow } from '@quoin/contract/dimensions';
import { Button, ButtonRow } from '@/components/Button';
import { Notice } from '@/components/Notice';
import { lackingField } from '@/estimates/dimensions';
import { DimensionList, type Drawings } from './DimensionList';
import { DimensionSheet } from './DimensionSheet';
import { useListEntry } from './useListEntry';

interface DimensionRowsProps {
  rows: DimensionRow[];
  unit: string;
  drawings: Drawings;
  error?: string;
  onChange: (rows: DimensionRow[]) => void;
}

export function DimensionRows({ rows, unit, drawings, error, onChange }: DimensionRowsProps) {
  const { add, change, sheet } = useListEntry(
    rows,
    onChange,
    {},
    (row) => lackingField(unit, row) !== undefined,
  );
  return (
    <>
      {rows.length > 0 && (
        <DimensionList
          rows={rows}
          unit={unit}
          drawings={drawings}
          onPress={change}
          onChange={onChange}
        />
      )}
      {error ? <Notice tone="danger" message={error} /> : null}
      {rows.length < MAX_DIMENSION_ROWS && (
        <ButtonRow compact>
          <Button variant="secondary" icon="add" label="Add row" onPress={() => add({})} />
          <Button
            variant="secondary"
            icon="remove"
            label="Deduct"
            onPress={() => add({ deduct: true })}
          />
        </ButtonRow>
      )}
      {sheet && (
        <DimensionSheet
          key={sheet.entry.measurementId}
          {...sheet}
          unit={unit}
          projectId={drawings.projectId}
          onTake={add}
        />
      )}
    </>
  );
}
