import { MAX_ACCEPTED_ROWS, type BoqRow } from '@quoin/contract/boq';
import { formatDecimal } from '@/lib/numbers';
import { plural } from '@/lib/plural';
import { useLargeText } from '@/theme';
import { Button, ButtonRow } from '../Button';
import { IconButton } from '../IconButton';
import { Row } from '../Layout';
import type { RowSelection } from './useRowSelection';

interface SelectionBarProps {
  selection: RowSelection;
  /** Every row of the bill that can be accepted. */
  open: BoqRow[];
  /** The undecided rows that the filter shows. */
  undecided: BoqRow[];
  onAccept: (rows: BoqRow[]) => Promise<boolean>;
}

export function SelectionBar({ selection, open, undecided, onAccept }: SelectionBarProps) {
  const largeText = useLargeText();
  const cancel = { label: 'Cancel', onPress: selection.stop };
  const chosen = open.filter(selection.has);
  // Overruling a rejection takes a tick of its own.
  const hasAll = chosen.length > 0 && undecided.every(selection.has);
  const isTooMany = chosen.length > MAX_ACCEPTED_ROWS;

  async function accept() {
    if (await onAccept(chosen)) selection.stop();
  }

  return (
    <>
      <ButtonRow compact>
        {largeText ? (
          <Row>
            <IconButton icon="close" {...cancel} />
          </Row>
        ) : (
          <Button variant="secondary" {...cancel} />
        )}
        <Button
          variant="secondary"
          label={hasAll ? 'Select none' : `Select all ${undecided.length}`}
          disabled={!hasAll && undecided.length === 0}
          onPress={() => selection.select(hasAll ? [] : chosen.concat(undecided))}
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
