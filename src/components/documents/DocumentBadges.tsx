import type { ShownDocument } from '@/documents/listing';
import { useKeeping } from '@/documents/useKeeping';
import { progressOf } from '@/documents/wishes';
import { plural } from '@/lib/plural';
import { useSendProgress } from '@/sync/useQueue';
import { Badge, type BadgeProps } from '../Badge';
import { Row } from '../Layout';
import { SyncBadge } from '../sync/SyncBadge';

const percent = (share: number) => `${Math.floor(100 * share) || 0}%`;

/** Draws nothing for a document with nothing to remark on. */
export function DocumentBadges({ document }: { document: ShownDocument }) {
  const { id, projectId, upload, state, pages, archived, supersededBy } = document;
  const sent = useSendProgress(upload?.id);
  const keeping = useKeeping(projectId);

  if (upload && sent === undefined) return <SyncBadge state={upload.state} />;
  if (upload) return <SyncBadge state="sending" label={`Sending ${percent(sent ?? 0)}`} />;

  function keptBadge(): BadgeProps {
    const { isWhole, held, bytes } = progressOf([document], keeping);
    if (isWhole) return { label: 'Kept offline', tone: 'success' };
    const share = percent(held / bytes);
    return keeping.error
      ? { label: held > 0 ? `Only ${share} kept` : 'Not kept yet', tone: 'warning' }
      : { label: `Storing ${share}`, tone: 'accent', icon: 'cloud-download' };
  }

  const prepared =
    pages.length > 1 ? ` ${pages.filter(({ tiles }) => tiles).length} of ${pages.length}` : '';
  const lost = pages.filter(({ failure }) => failure).length;
  const badges: BadgeProps[] = [];
  if (archived) badges.push({ label: 'Archived', icon: 'archive-outline' });
  if (supersededBy) badges.push({ label: 'Superseded', tone: 'danger' });
  if (state === 'failed') badges.push({ label: 'Cannot be shown', tone: 'danger' });
  else if (lost > 0)
    badges.push({ label: `${plural(lost, 'page')} cannot be shown`, tone: 'warning' });
  if (state === 'preparing')
    badges.push({ label: `Preparing${prepared}`, icon: 'hourglass-outline' });
  if (state === 'ready' && keeping.heldBytes?.[id] !== undefined) badges.push(keptBadge());

  if (badges.length === 0) return null;
  return (
    <Row wrap>
      {badges.map((badge) => (
        <Badge key={badge.label} {...badge} />
      ))}
    </Row>
  );
}
