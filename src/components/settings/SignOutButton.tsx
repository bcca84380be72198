import { useState } from 'react';
import { useSessionActions } from '@/auth/useSession';
import { useEstimateDrafts } from '@/estimates/useEstimates';
import { plural } from '@/lib/plural';
import { useWaitingPhotos } from '@/photos/usePhotos';
import { useQueueState } from '@/sync/useQueue';
import { useWorkspace } from '@/sync/useWorkspace';
import { Button } from '../Button';
import { Card } from '../Card';
import { confirm } from '../dialogs/dialogs';
import { ListRow } from '../ListRow';
import { Notice } from '../Notice';

const MOST_LISTED = 50;

function useUnsent() {
  const items = useQueueState((state) => state.items);
  const unreadable = useQueueState((state) => state.unreadable);
  const photos = useWaitingPhotos().length;
  const drafts = useEstimateDrafts();
  const count = items.length + unreadable + photos + drafts.length;
  return { items, unreadable, photos, drafts, count };
}

export function SignOutButton() {
  const session = useSessionActions();
  const hasUnsent = useUnsent().count > 0;
  const [isLeaving, setLeaving] = useState(false);

  async function signOut() {
    const isSure = await confirm({
      title: 'Sign out?',
      message: 'This clears your projects and drafts from the phone.',
      content: <UnsentItems />,
      confirmLabel: hasUnsent ? 'Discard and sign out' : 'Sign out',
      danger: true,
    });
    if (!isSure) return;
    setLeaving(true);
    await session.signOut();
  }

  return (
    <Button
      variant="danger"
      icon="log-out-outline"
      label="Sign out"
      busy={isLeaving}
      onPress={signOut}
    />
  );
}

/** Follows the queue, which goes on sending while the question is open. */
function UnsentItems() {
  const { queue } = useWorkspace();
  const { items, unreadable, photos, drafts, count } = useUnsent();
  if (count === 0) return null;
  return (
    <>
      <Notice
        tone="danger"
        title={`${plural(count, 'item has', 'items have')} not synced and will be lost`}
      />
      <Card rows>
        {photos > 0 && <ListRow title={`${plural(photos, 'photo')} taken but not yet added`} />}
        {drafts.map(({ payload: { estimateId, content } }) => (
          <ListRow key={estimateId} title={content.name} subtitle="Estimate with unsaved changes" />
        ))}
        {items.slice(0, MOST_LISTED).map((item) => {
          const { title, detail } = queue.describe(item);
          return <ListRow key={item.id} title={title} subtitle={detail} />;
        })}
        {items.length > MOST_LISTED && <ListRow title={`And ${items.length - MOST_LISTED} more`} />}
        {unreadable > 0 && (
          <ListRow title={`${plural(unreadable, 'item')} that this version cannot read`} />
        )}
      </Card>
    </>
  );
}
