import { MAX_REPORT_PHOTOS } from '@quoin/contract/attachments';
import { getPhotoReport } from '@quoin/contract/endpoints/marks';
import type { Project } from '@quoin/contract/projects';
import { plural } from '@/lib/plural';
import { erasureWrite, markWrite } from '@/marks/writes';
import { useOnline } from '@/services/useServices';
import type { QueueItem } from '@/sync/queueItem';
import { useQueueState } from '@/sync/useQueue';
import { isOfKind } from '@/sync/writeKind';
import { Button, ButtonRow } from '../Button';
import { useShareWithRetry } from '../sync/useShareWithRetry';

interface ReportBarProps {
  project: Project;
  /** Both are lists of photos' ids. */
  chosen: string[];
  shown: string[];
  /** Undefined ends the choosing. */
  onChoose: (ids: string[] | undefined) => void;
}

/** Ids among which is that of any photo that the write changes or marks. */
function photosOf(item: QueueItem) {
  if (!isOfKind(item, markWrite) && !isOfKind(item, erasureWrite)) return item.records;
  return 'attachmentId' in item.payload.on ? [item.payload.on.attachmentId] : [];
}

export function ReportBar({ project, chosen, shown, onChoose }: ReportBarProps) {
  const online = useOnline();
  const { share, isSharing } = useShareWithRetry('Could not make the report');
  const hasUnsent = useQueueState(({ items }) =>
    items.some((item) => photosOf(item).some((id) => chosen.includes(id))),
  );
  const others = shown.filter((id) => !chosen.includes(id));

  function obstacle() {
    if (chosen.length > MAX_REPORT_PHOTOS)
      return `A report takes at most ${MAX_REPORT_PHOTOS} photos.`;
    if (!online) return 'A report needs a connection.';
    return hasUnsent ? 'Some of these photos have changes that must sync first.' : undefined;
  }

  function shareReport() {
    const call = { params: { id: project.id }, query: { ids: chosen.join() } };
    share({ endpoint: getPhotoReport, call, type: 'pdf', title: `${project.code} photo report` });
  }

  return (
    <>
      <ButtonRow compact>
        <Button variant="secondary" label="Cancel" onPress={() => onChoose(undefined)} />
        <Button
          variant="secondary"
          label={others.length > 0 ? `Select all ${shown.length}` : 'Select none'}
          onPress={() => onChoose(others.length > 0 ? [...chosen, ...others] : [])}
        />
      </ButtonRow>
      <Button
        label={
          chosen.length > 0
            ? `Share PDF of ${plural(chosen.length, 'photo')}`
            : 'Tick photos to report'
        }
        busy={isSharing}
        disabled={chosen.length === 0}
        disabledReason={obstacle()}
        onPress={shareReport}
      />
    </>
  );
}
