import type { ReactNode } from 'react';
import type { QueueItem } from '@/sync/queueItem';
import { useWorkspace } from '@/sync/useWorkspace';
import { Button, ButtonRow, type ButtonProps } from '../Button';
import { Card } from '../Card';
import { Column } from '../Layout';
import { failureTitle } from '../sync/failureTitle';
import { SyncBadge } from '../sync/SyncBadge';
import { useDiscardItem } from '../sync/useDiscardItem';
import { Text } from '../Text';

interface StuckDecisionProps {
  item: QueueItem;
  /** Makes an overtaken decision again, on the record as it is now. Absent where it cannot be. */
  again?: Pick<ButtonProps, 'label' | 'onPress'>;
  children?: ReactNode;
}

/** A decision that the server did not apply: what happened, and what can be done about it. */
export function StuckDecision({ item, again, children }: StuckDecisionProps) {
  const { queue } = useWorkspace();
  const discard = useDiscardItem();
  const { title, detail } = queue.describe(item);
  return (
    <Card tone="danger" label={failureTitle(item, 'Decision not applied')}>
      <SyncBadge state={item.state} />
      <Text role="alert" variant="strong">
        {item.lastError}
      </Text>
      {children}
      <Column gap="none">
        <Text variant="caption">{failureTitle(item, 'Your decision was not applied')}:</Text>
        <Text>{title}</Text>
        <Text variant="caption">{detail}</Text>
      </Column>
      <ButtonRow compact>
        <Button variant="secondary" label="Discard" onPress={() => discard(item)} />
        {item.state === 'failed' && <Button label="Retry" onPress={() => queue.retry(item.id)} />}
        {item.state === 'conflict' && again && <Button {...again} />}
      </ButtonRow>
    </Card>
  );
}
