import { router } from 'expo-router';
import { updateLink } from '@/calculations/links';
import type { Listed } from '@/calculations/listing';
import { updateWrite } from '@/calculations/updateWrite';
import { Notice } from '@/components/Notice';
import { plural } from '@/lib/plural';
import { useQueueItems } from '@/sync/useQueue';

interface UpdateNoticeProps {
  projectId: string;
  /** Those that the screen shows. */
  calculations: Listed[];
  canEdit: boolean;
  /** What has moved, where the screen knows. */
  reason?: string;
}

/** Says that results are for loads that have changed, and leads to Update all. */
export function UpdateNotice({ projectId, calculations, canEdit, reason }: UpdateNoticeProps) {
  const [queued] = useQueueItems(updateWrite, { projectId });
  const stale = calculations.filter(({ outOfDate }) => outOfDate).length;
  const leadsOn = (label: string) =>
    canEdit ? { label, onPress: () => router.navigate(updateLink(projectId)) } : undefined;

  if (queued && queued.state !== 'pending') {
    const words = { title: 'Your update has not synced', message: queued.lastError };
    return <Notice tone="danger" {...words} action={leadsOn('Preview it again')} />;
  }
  if (!calculations.some(({ doubt }) => doubt)) return null;
  if (queued) {
    const message = 'It is sent as soon as the server can be reached.';
    return <Notice tone="warning" icon="time" title="Your update is waiting" message={message} />;
  }
  if (stale === 0) {
    const message = 'An edit higher up the load path has not synced, so the loads may change.';
    return (
      <Notice tone="warning" icon="time" message={message} action={leadsOn('See its effect')} />
    );
  }
  return (
    <Notice
      tone="warning"
      icon="refresh-circle"
      message={reason ?? `Loads have changed on ${plural(stale, 'calculation')}.`}
      action={leadsOn('Update all')}
    />
  );
}
