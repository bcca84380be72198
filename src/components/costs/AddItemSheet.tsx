import type { CostItem } from '@quoin/contract/costs';
import { useState } from 'react';
import { ChangeLineSheet } from '@/components/estimates/ChangeLineSheet';
import { LineSheet } from '@/components/estimates/LineSheet';
import { quantityText } from '@/components/estimates/wording';
import { Notice } from '@/components/Notice';
import { toast } from '@/components/Toast';
import { newLine, withLine, type Line } from '@/estimates/content';
import type { KnownEstimate } from '@/estimates/useEstimates';
import type { Prices } from '@/estimates/usePrices';
import { formatDateTime } from '@/lib/dates';
import { useDevice } from '@/services/useServices';
import { heldText } from './CostRow';

interface AddItemSheetProps {
  item: CostItem;
  /** The estimate's lines of this item. */
  lines: Line[];
  estimate: KnownEstimate;
  prices: Prices;
  currency: string;
  onClose: () => void;
}

const defaultName = () => `Estimate ${formatDateTime(Date.now())}`;

export function AddItemSheet({ item, lines: held, ...sheet }: AddItemSheetProps) {
  const [id] = useState(useDevice().ids.uuid);
  const [changing, setChanging] = useState<Line>();

  function add(line: Line) {
    sheet.estimate.change(({ name, lines }) => ({
      name: name || defaultName(),
      lines: withLine(lines, line),
    }));
    toast(`Added ${quantityText(line)}`);
  }

  if (changing) return <ChangeLineSheet {...sheet} line={changing} />;
  return (
    <LineSheet
      line={newLine(id, item)}
      currency={sheet.currency}
      onDone={add}
      onClose={sheet.onClose}
    >
      {held.length > 0 && (
        <Notice
          tone="accent"
          title={`Already in the estimate: ${heldText(held)}`}
          action={
            held.length === 1
              ? { label: 'Change that line instead', onPress: () => setChanging(held[0]) }
              : undefined
          }
        />
      )}
    </LineSheet>
  );
}
