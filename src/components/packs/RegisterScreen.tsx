import { packName } from '@quoin/contract/packRules';
import type { Pack } from '@quoin/contract/packs';
import { hasRole } from '@quoin/contract/projects';
import { packKind } from '@quoin/contract/records';
import { router } from 'expo-router';
import { calculationsLink } from '@/calculations/links';
import { Button, ButtonRow } from '@/components/Button';
import { Card } from '@/components/Card';
import { CardHead } from '@/components/CardHead';
import { EmptyState } from '@/components/EmptyState';
import { Column } from '@/components/Layout';
import { ListBody } from '@/components/ListBody';
import { usePane } from '@/components/pane';
import { Screen } from '@/components/Screen';
import { failureTitle } from '@/components/sync/failureTitle';
import { OfflineBanner } from '@/components/sync/OfflineBanner';
import { QueryContent } from '@/components/sync/QueryContent';
import { SyncBadge } from '@/components/sync/SyncBadge';
import { useDiscardItem } from '@/components/sync/useDiscardItem';
import { Text } from '@/components/Text';
import { formatDate } from '@/lib/dates';
import { plural } from '@/lib/plural';
import { issueLink, packLink } from '@/packs/links';
import { issueWrite, type QueuedPack } from '@/packs/writes';
import { useProject } from '@/projects/useProjects';
import type { QueueItem } from '@/sync/queueItem';
import { useQueueItems } from '@/sync/useQueue';
import { useRecords } from '@/sync/useRecords';
import { useWorkspace } from '@/sync/useWorkspace';
import { PackBadge } from './badges';

export function RegisterScreen({ projectId }: { projectId: string }) {
  const query = useRecords(packKind, projectId);
  const queued = useQueueItems(issueWrite, { projectId });
  const canIssue = hasRole(useProject(projectId)?.myRole ?? 'viewer', 'editor');
  const { open } = usePane();
  const issue = () => open(issueLink(projectId));

  const waiting = queued.length > 0 && (
    <Column>
      {queued.map((item) => (
        <QueuedCard key={item.id} item={item} />
      ))}
    </Column>
  );
  const empty = (
    <EmptyState
      icon="paper-plane-outline"
      title="Nothing issued yet"
      message={`${canIssue ? 'Issue' : 'An editor can issue'} calculations as one PDF, for a client or building control.`}
    />
  );
  return (
    <Screen
      title="Packs"
      subtitle="Who was sent which revisions"
      banner={<OfflineBanner projectId={projectId} />}
      back={{ label: 'Calculations', href: calculationsLink(projectId) }}
    >
      <QueryContent query={query} what="the packs">
        {(packs) => (
          <ListBody
            spaced
            data={[...packs].sort((a, b) => b.issuedAt.localeCompare(a.issuedAt))}
            keyExtractor={({ id }) => id}
            renderItem={({ item }) => <PackCard pack={item} />}
            header={waiting}
            empty={waiting ? undefined : empty}
            onRefresh={query.refetch}
            floatingAction={
              canIssue ? { icon: 'add', label: 'New pack', onPress: issue } : undefined
            }
          />
        )}
      </QueryContent>
    </Screen>
  );
}

function PackCard({ pack }: { pack: Pack }) {
  const { id, projectId, title, issuedTo, purpose, issuedAt, revisions } = pack;
  const facts = [
    packName(pack),
    purpose,
    formatDate(issuedAt),
    plural(revisions.length, 'calculation'),
  ];
  return (
    <Card link={packLink(projectId, id)}>
      <CardHead>
        <Text variant="strong">{title}</Text>
        <Text variant="caption" tone="text">{`To ${issuedTo}`}</Text>
        <Text variant="caption">{facts.join(' · ')}</Text>
      </CardHead>
      <PackBadge pack={pack} />
    </Card>
  );
}

function QueuedCard({ item }: { item: QueueItem<QueuedPack> }) {
  const { queue } = useWorkspace();
  const discard = useDiscardItem();
  const { id, projectId, state, payload } = item;
  const next = item.isOutcomeUnknown
    ? { label: 'Retry', onPress: () => queue.retry(id) }
    : { label: 'Review', onPress: () => router.navigate(issueLink(projectId, { item: id })) };
  return (
    <Card tone={state === 'pending' ? 'warning' : 'danger'}>
      <Column gap="none">
        <Text variant="strong">{payload.title}</Text>
        <Text variant="caption" tone="text">{`To ${payload.issuedTo}`}</Text>
      </Column>
      <SyncBadge
        state={state}
        label={state === 'pending' ? undefined : failureTitle(item, 'Not issued')}
      />
      <Text variant="caption">
        {state === 'pending'
          ? 'It is issued as soon as the server can be reached.'
          : item.lastError}
      </Text>
      <ButtonRow compact>
        <Button variant="secondary" label="Discard" onPress={() => discard(item)} />
        {state !== 'pending' && <Button {...next} />}
      </ButtonRow>
    </Card>
  );
}
