import type { QueueItem } from '@/sync/queueItem';
import { useWorkspace } from '@/sync/useWorkspace';
import { Button, ButtonRow } from '../Button';
import { Notice } from '../Notice';
import { failureTitle } from './failureTitle';
import { useDiscardItem } from './useDiscardItem';

/** The first of these items that has failed, if any has, and the two ways on. */
export function FailedWrite({ items }: { items: QueueItem[] }) {
  const { queue } = useWorkspace();
  const discardItem = useDiscardItem();
  const item = items.find(({ state, current }) => state !== 'pending' && !current);
  if (!item) return null;
  const title = failureTitle(item, `Not saved: ${queue.describe(item).title}`);
  return (
    <Notice tone="danger" title={title} message={item.lastError}>
      <ButtonRow compact>
        <Button variant="secondary" label="Discard" onPress={() => discardItem(item)} />
        <Button variant="secondary" label="Retry" onPress={() => queue.retry(item.id)} />
      </ButtonRow>
    </Notice>
  );
}
