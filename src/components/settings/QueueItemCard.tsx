import { router } from 'expo-router';
import { formatAgo } from '@/lib/dates';
import { useNow } from '@/lib/useNow';
import { useProject } from '@/projects/useProjects';
import { useOnline } from '@/services/useServices';
import type { QueueItem } from '@/sync/queueItem';
import { useQueueState } from '@/sync/useQueue';
import { useWorkspace } from '@/sync/useWorkspace';
import { Button, ButtonRow } from '../Button';
import { Card } from '../Card';
import { Column, Row } from '../Layout';
import { Notice } from '../Notice';
import { SyncBadge } from '../sync/SyncBadge';
import { useDiscardItem } from '../sync/useDiscardItem';
import { Text } from '../Text';
import { waitingReason } from './waitingReason';

export function QueueItemCard({ item, isHeldBack }: { item: QueueItem; isHeldBack: boolean }) {
  const { queue } = useWorkspace();
  const discardItem = useDiscardItem();
  const online = useOnline();
  const now = useNow();
  const project = useProject(item.projectId);
  const isSending = useQueueState(({ sending }) => sending?.id === item.id);
  const retryAt = useQueueState(({ backoff }) =>
    backoff?.id === item.id ? backoff.until : undefined,
  );
  const { title, detail } = queue.describe(item);
  const isStuck = item.state !== 'pending';
  const reason = isSending ? undefined : waitingReason(item, { online, isHeldBack, retryAt });

  return (
    <Card label={title}>
      <Row spread wrap>
        <SyncBadge state={isSending ? 'sending' : item.state} />
        <Text variant="caption">
          {project && `${project.code} · `}
          {formatAgo(item.createdAt, now)}
        </Text>
      </Row>
      <Column gap="none">
        <Text variant="strong">{title}</Text>
        {detail ? <Text variant="caption">{detail}</Text> : null}
      </Column>
      {reason ? <Notice tone={isStuck ? 'danger' : 'neutral'} message={reason} /> : null}
      <ButtonRow compact>
        <Button variant="secondary" label="Discard" onPress={() => discardItem(item)} />
        {/* Sending a conflict again as it is could only meet the same conflict. */}
        {item.state !== 'conflict' && (
          <Button
            variant="secondary"
            label="Retry"
            disabled={isSending}
            onPress={() => queue.retry(item.id)}
          />
        )}
        <Button
          variant={isStuck ? 'primary' : 'secondary'}
          label={item.state === 'conflict' ? 'Resolve' : 'Open'}
          onPress={() => router.navigate(queue.route(item))}
        />
      </ButtonRow>
    </Card>
  );
}
