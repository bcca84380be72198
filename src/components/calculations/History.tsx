import { governingCheck } from '@quoin/contract/calcChecks';
import type { CalcRevision } from '@quoin/contract/calculations';
import { describeSignOff, latestSignOff } from '@quoin/contract/signOffs';
import { router } from 'expo-router';
import { useState } from 'react';
import { revisionLink } from '@/calculations/links';
import type { Doubt } from '@/calculations/listing';
import { historyQuery, holdRevision } from '@/calculations/records';
import { Button } from '@/components/Button';
import { Row } from '@/components/Layout';
import { LinkRow } from '@/components/LinkRow';
import { QueryContent } from '@/components/sync/QueryContent';
import { Text } from '@/components/Text';
import { formatDateTime } from '@/lib/dates';
import { useStored } from '@/sync/useStored';
import { useWorkspace } from '@/sync/useWorkspace';
import { VerdictBadge } from './badges';
import { utilisationText } from './wording';

interface HistoryProps {
  projectId: string;
  newest: CalcRevision;
  /** Concerns the newest revision alone. */
  doubt?: Doubt;
  cursor?: string;
}

/** One page of revisions, followed by the next once the user asks for it. */
export function History({ projectId, newest, doubt, cursor }: HistoryProps) {
  const { cache } = useWorkspace();
  const query = useStored(historyQuery(projectId, newest.calculationId, cursor));
  const [showsOlder, setShowsOlder] = useState(false);

  const listed = query.data?.items ?? [];
  const lacksNewest = !cursor && newest.number > (listed[0]?.number ?? 0);
  const revisions = lacksNewest ? [newest, ...listed] : listed;

  /** Its screen also needs the one before it. Both are at hand, so neither needs a signal. */
  async function open({ number, calculationId }: CalcRevision) {
    const needed = revisions.filter((other) => [number, number - 1].includes(other.number));
    await Promise.all(needed.map((revision) => holdRevision(cache, projectId, revision)));
    router.navigate(revisionLink(projectId, calculationId, number));
  }

  return (
    <>
      {revisions.map((revision) => (
        <HistoryRow
          key={revision.id}
          revision={revision}
          doubt={revision.id === newest.id ? doubt : undefined}
          onPress={() => open(revision)}
        />
      ))}
      {revisions.at(-1)?.number !== 1 && (
        <QueryContent query={query} what="the earlier revisions">
          {({ nextCursor }) =>
            nextCursor &&
            (showsOlder ? (
              <History projectId={projectId} newest={newest} cursor={nextCursor} />
            ) : (
              <Button
                variant="secondary"
                label="Show earlier revisions"
                onPress={() => setShowsOlder(true)}
              />
            ))
          }
        </QueryContent>
      )}
    </>
  );
}

interface HistoryRowProps {
  revision: CalcRevision;
  doubt: Doubt | undefined;
  onPress: () => void;
}

function HistoryRow({ revision, doubt, onPress }: HistoryRowProps) {
  const governing = governingCheck(revision.checks);
  const signOff = latestSignOff(revision.signOffs);
  return (
    <LinkRow
      title={`Revision ${revision.number}`}
      subtitle={`${revision.authorName} · ${formatDateTime(revision.createdAt)}`}
      onPress={onPress}
    >
      <Text>{revision.note}</Text>
      {signOff && <Text variant="caption">{describeSignOff(signOff)}</Text>}
      {governing && (
        <Row wrap>
          <VerdictBadge pass={governing.pass} doubt={doubt} />
          <Text variant="caption">{`${governing.label} ${utilisationText(governing)}`}</Text>
        </Row>
      )}
    </LinkRow>
  );
}
