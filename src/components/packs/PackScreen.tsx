import { getPackPdf, postPackRetry } from '@quoin/contract/endpoints/packs';
import { describeWarnings, packName } from '@quoin/contract/packRules';
import type { Pack } from '@quoin/contract/packs';
import { hasRole } from '@quoin/contract/projects';
import { packKind } from '@quoin/contract/records';
import { router } from 'expo-router';
import { revisionLink } from '@/calculations/links';
import { Badge } from '@/components/Badge';
import { Button, ButtonRow } from '@/components/Button';
import { Card } from '@/components/Card';
import { confirm } from '@/components/dialogs/dialogs';
import { ListRow } from '@/components/ListRow';
import { Notice } from '@/components/Notice';
import { ProgressBar } from '@/components/ProgressBar';
import { Screen } from '@/components/Screen';
import { ScrollBody } from '@/components/ScrollBody';
import { SectionLabel } from '@/components/SectionLabel';
import { announceSave } from '@/components/sync/announceSave';
import { FailedWrite } from '@/components/sync/FailedWrite';
import { MissingRecord } from '@/components/sync/MissingRecord';
import { OfflineBanner } from '@/components/sync/OfflineBanner';
import { useShareWithRetry } from '@/components/sync/useShareWithRetry';
import { Text } from '@/components/Text';
import { toast } from '@/components/Toast';
import { formatDateTime } from '@/lib/dates';
import { issueLink, packsLink } from '@/packs/links';
import { useProgress } from '@/packs/useProgress';
import { withdrawalWrite } from '@/packs/writes';
import { useProject } from '@/projects/useProjects';
import { useOnline } from '@/services/useServices';
import { useQueueItems, useSubmit } from '@/sync/useQueue';
import { useRecords } from '@/sync/useRecords';
import { useWorkspace } from '@/sync/useWorkspace';
import { PackBadge } from './badges';
import { ReissueChanges } from './ReissueChanges';

export function PackScreen({ projectId, packId }: { projectId: string; packId: string }) {
  const query = useRecords(packKind, projectId);
  const canIssue = hasRole(useProject(projectId)?.myRole ?? 'viewer', 'editor');
  const back = { label: 'Packs', href: packsLink(projectId) };
  const pack = query.data?.find(({ id }) => id === packId);
  if (!pack) {
    const absent = { icon: 'help-circle-outline', title: 'No such pack' } as const;
    return (
      <MissingRecord title="Pack" what="this pack" back={back} query={query} absent={absent} />
    );
  }

  const earlier = query.data?.find(({ id }) => id === pack.supersedes);
  return (
    <Screen
      title={pack.title}
      subtitle={packName(pack)}
      summary={<PackBadge pack={pack} />}
      banner={<OfflineBanner projectId={projectId} />}
      back={back}
    >
      <ScrollBody footer={<Actions pack={pack} canIssue={canIssue} />} onRefresh={query.refetch}>
        {pack.state === 'preparing' && <Progress pack={pack} />}
        {pack.state === 'failed' && <Failure pack={pack} canIssue={canIssue} />}
        <Card>
          <Text variant="strong">{`To ${pack.issuedTo}`}</Text>
          <Text>{pack.purpose}</Text>
          <Text variant="caption">{`${pack.issuedByName} · ${formatDateTime(pack.issuedAt)}`}</Text>
          {pack.withdrawnAt !== null && (
            <Text variant="caption" tone="danger">
              {`Withdrawn by ${pack.withdrawnByName} · ${formatDateTime(pack.withdrawnAt)}`}
            </Text>
          )}
        </Card>
        <Issued pack={pack} />
        {earlier && <ReissueChanges since={earlier.issue} changes={pack.changes} />}
        {canIssue && <Withdrawal pack={pack} />}
      </ScrollBody>
    </Screen>
  );
}

function Actions({ pack, canIssue }: { pack: Pack; canIssue: boolean }) {
  const { id, projectId } = pack;
  const { share, isSharing } = useShareWithRetry(
    useOnline() ? 'The pack could not be shared' : 'A PDF needs a connection',
  );
  const title = `${packName(pack)} ${pack.title}`;
  return (
    <ButtonRow>
      {canIssue && !pack.supersededBy && (
        <Button
          variant="secondary"
          label="Reissue"
          onPress={() => router.navigate(issueLink(projectId, { reissues: id }))}
        />
      )}
      <Button
        icon="share-outline"
        label="Share PDF"
        busy={isSharing}
        disabled={pack.state !== 'ready'}
        onPress={() =>
          share({ endpoint: getPackPdf, call: { params: { id } }, type: 'pdf', title })
        }
      />
    </ButtonRow>
  );
}

function Progress({ pack }: { pack: Pack }) {
  return (
    <Card>
      <Text variant="label">Making the PDF</Text>
      <ProgressBar label="Making the PDF" value={useProgress(pack)} />
      <Text variant="caption">The server carries on if you leave.</Text>
    </Card>
  );
}

function Failure({
  pack: { id, projectId, problem },
  canIssue,
}: {
  pack: Pack;
  canIssue: boolean;
}) {
  const { api, refresh } = useWorkspace();
  const retry = () =>
    api.call(postPackRetry, { params: { id } }).then(
      () => refresh(projectId),
      ({ message }: Error) => toast(message, 'danger'),
    );
  return (
    <Notice
      tone="danger"
      title="The PDF could not be made"
      message={problem ?? undefined}
      action={canIssue ? { label: 'Try again', onPress: retry } : undefined}
    />
  );
}

function Issued({ pack: { projectId, revisions } }: { pack: Pack }) {
  return (
    <>
      <SectionLabel>As issued</SectionLabel>
      <Card rows>
        {revisions.map(({ calculationId, number, currentRevision, ...issued }, index) => (
          <ListRow
            key={calculationId}
            title={`${index + 1}. ${issued.title}`}
            subtitle={`Revision ${number}${issued.checkedAt ? `, checked by ${issued.checkedByName}` : ''}`}
            onPress={() => router.navigate(revisionLink(projectId, calculationId, number))}
          >
            {issued.warnings.length > 0 && (
              <Text variant="caption" tone="warning">
                {describeWarnings(issued.warnings)}
              </Text>
            )}
            {currentRevision > number && (
              <Badge tone="warning" label={`Now at revision ${currentRevision}`} />
            )}
          </ListRow>
        ))}
      </Card>
    </>
  );
}

function Withdrawal({ pack: { id, projectId, title, withdrawnAt } }: { pack: Pack }) {
  const submit = useSubmit(withdrawalWrite);
  const [queued] = useQueueItems(withdrawalWrite, { record: id });
  const withdrawn = !withdrawnAt;

  async function change() {
    const message = 'The register will say so, and keeps its file. Tell the recipient yourself.';
    const question = { title: 'Withdraw this pack?', message, confirmLabel: 'Withdraw' };
    if (withdrawn && !(await confirm(question))) return;
    const result = await submit({ projectId, baseVersion: 0, payload: { id, title, withdrawn } });
    announceSave(result, () => (withdrawn ? 'Withdrawn' : 'Restored'));
  }

  if (queued && queued.state !== 'pending') return <FailedWrite items={[queued]} />;
  return (
    <Button
      variant="quiet"
      label={withdrawn ? 'Withdraw this pack' : 'Restore this pack'}
      disabledReason={queued && 'Saved on this phone, and waiting to sync.'}
      onPress={change}
    />
  );
}
