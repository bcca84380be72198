import type { DimensionRow } from '@quoin/contract/dimensions';
import type { Project } from '@quoin/contract/projects';
import { withLine, withoutLine } from '@/estimates/arranging';
import type { Line } from '@/estimates/line';
import { useAsOpened, type KnownEstimate } from '@/estimates/useEstimates';
import { LineSheet } from './LineSheet';

export interface EstimateLineSheetProps {
  estimate: KnownEstimate;
  project: Project;
  line: Line;
  newRow?: DimensionRow;
  onClose: () => void;
}

export function ChangeLineSheet({
  estimate,
  project,
  line,
  newRow,
  onChanged,
  onClose,
}: EstimateLineSheetProps & { onChanged?: () => void }) {
  const { content, change } = useAsOpened(estimate);
  return (
    <LineSheet
      line={line}
      newRow={newRow}
      project={project}
      sections={content?.sections ?? []}
      onDone={(changed) => {
        change((all) => withLine(all, changed));
        onChanged?.();
      }}
      onRemove={() => change((all) => withoutLine(all, line.id))}
      onClose={onClose}
    />
  );
}
