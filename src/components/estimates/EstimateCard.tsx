import type { Project } from '@quoin/contract/projects';
import { Badge } from '@/components/Badge';
import { Row } from '@/components/Layout';
import { LinkRow } from '@/components/LinkRow';
import { Text } from '@/components/Text';
import { estimateLink } from '@/estimates/links';
import type { ListEntry } from '@/estimates/listEntries';
import { formatAgo } from '@/lib/dates';
import { joined } from '@/lib/joined';
import { plural } from '@/lib/plural';
import { useNow } from '@/lib/useNow';
import { SaveStateBadge } from './SaveStateBadge';
import { StatusBadge } from './StatusBadge';
import { totalText } from './wording';

export function EstimateCard({ entry, project }: { entry: ListEntry; project: Project }) {
  const { id, name, lineCount, updatedAt, saveState, saved } = entry;
  const facts = [plural(lineCount, 'line'), saved?.updatedByName, formatAgo(updatedAt, useNow())];
  return (
    <LinkRow title={name} subtitle={joined(facts)} link={estimateLink(project.id, id)}>
      <Row wrap>
        {!saved && <SaveStateBadge saveState={saveState} />}
        {(saved || saveState === 'pending') && (
          <Text variant="figure" tone={saved ? 'accent' : 'neutral'}>
            {totalText(saved?.total, project.currency)}
          </Text>
        )}
        <StatusBadge {...entry} version={saved?.serverVersion} />
        {entry.archived && <Badge icon="archive" label="Archived" />}
      </Row>
    </LinkRow>
  );
}
