import { MAX_ACCEPTED_ROWS, type BoqRow } from '@quoin/contract/boq';
import { formatDecimal } from '@/lib/numbers';
import { plural } from '@/lib/plural';
import { Button, ButtonRow } from '../Button';
import type { RowSelection } from './useRowSelection';

interface SelectionBarProps {
  selection: RowSelection;
  /** The rows that can be accepted: in the whole bill, and among those that the filter shows. */
  open: BoqRow[];
  openShown: BoqRow[];
  onAccept: (rows: BoqRow[]) => Promise<boolean>;
}

export function SelectionBar({ selection, open, openShown, onAccept }: SelectionBarProps) {
  const chosen = open.filter(selection.has);
  const hasAll = chosen.length > 0 && openShown.every(selection.has);
  const isTooMany = chosen.length > MAX_ACCEPTED_ROWS;

  async function accept() {
    if (await onAccept(chosen)) selection.stop();
  }

  return (
    <>
      <ButtonRow compact>
        <Button variant="secondary" label="Cancel" onPress={selection.stop} />
        <Button
          variant="secondary"
          label={hasAll ? 'Select none' : `Select all ${openShown.length}`}
          disabled={!hasAll && openShown.length === 0}
          onPress={() => selection.select(hasAll ? [] : chosen.concat(openShown))}
        />
      </ButtonRow>
      <Button
        label={chosen.length > 0 ? `Accept ${plural(chosen.length, 'row')}` : 'Tick rows to accept'}
        disabled={chosen.length === 0}
        disabledReason={
          isTooMany
            ? `Accept at most ${formatDecimal(MAX_ACCEPTED_ROWS)} rows at a time.`
            : undefined
        }
        onPress={accept}
      />
    </>
  );
}
