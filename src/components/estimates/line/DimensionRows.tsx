import { MAX_DIMENSION_ROWS, type DimensionRow } from '@quoin/contract/dimensions';
import { Button, ButtonRow } from '@/components/Button';
import { Notice } from '@/components/Notice';
import { DimensionList } from './DimensionList';
import { DimensionSheet } from './DimensionSheet';
import { useListEntry } from './useListEntry';

interface DimensionRowsProps {
  rows: DimensionRow[];
  unit: string;
  error?: string;
  onChange: (rows: DimensionRow[]) => void;
}

export function DimensionRows({ rows, unit, error, onChange }: DimensionRowsProps) {
  const { add, change, sheet } = useListEntry(rows, onChange, {});
  return (
    <>
      {rows.length > 0 && <DimensionList rows={rows} unit={unit} onPress={change} />}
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
      {sheet && <DimensionSheet {...sheet} unit={unit} />}
    </>
  );
}
