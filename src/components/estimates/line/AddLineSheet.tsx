import { useState } from 'react';
import { Notice } from '@/components/Notice';
import { toast } from '@/components/Toast';
import { withLine } from '@/estimates/arranging';
import { isOfItem, newLine, type Line } from '@/estimates/line';
import { useNameForNew } from '@/estimates/useEstimates';
import { useDevice } from '@/services/useServices';
import { heldText, quantityText } from '../wording';
import { ChangeLineSheet, type EstimateLineSheetProps } from './ChangeLineSheet';
import { LineSheet } from './LineSheet';

interface AddLineSheetProps extends Omit<EstimateLineSheetProps, 'line'> {
  /** What is known of the line so far. */
  start: Partial<Line>;
  onAdded?: (line: Line) => void;
}

export function AddLineSheet({ start, onAdded, ...sheet }: AddLineSheetProps) {
  const { content, change } = sheet.estimate;
  const nameIfNew = useNameForNew(sheet.project.id);
  const [id] = useState(useDevice().ids.uuid);
  const [changing, setChanging] = useState<Line>();
  const blank = newLine(id, start);
  const held = content?.lines.filter((line) => line.id !== id && isOfItem(line, blank)) ?? [];

  function add(line: Line) {
    change((all) => ({ name: all.name || nameIfNew, ...withLine(all, line) }));
    toast(`Added ${line.kind === 'measured' ? quantityText(line) : 'the sum'}`);
    onAdded?.(line);
  }

  if (changing) return <ChangeLineSheet {...sheet} line={changing} />;
  return (
    <LineSheet
      line={blank}
      newRow={sheet.newRow}
      project={sheet.project}
      sections={content?.sections ?? []}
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
