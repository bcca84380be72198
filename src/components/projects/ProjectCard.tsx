import type { InboxItem } from '@quoin/contract/inbox';
import type { Project } from '@quoin/contract/projects';
import { router } from 'expo-router';
import { formatAgo } from '@/lib/dates';
import { useNow } from '@/lib/useNow';
import { projectLink } from '@/projects/links';
import { Card } from '../Card';
import { CardHead } from '../CardHead';
import { InboxCounts } from '../inbox/InboxCounts';
import { Row } from '../Layout';
import { Text } from '../Text';
import { OfflineBadge } from './OfflineBadge';
import { PendingBadge, StuckBadge } from './queueBadges';
import { RoleBadge } from './RoleBadge';

export function ProjectCard({ project, awaiting }: { project: Project; awaiting: InboxItem[] }) {
  const now = useNow();
  return (
    <Card onPress={() => router.navigate(projectLink(project.id))}>
      <Row spread wrap>
        <Text variant="code" tone="accent">
          {project.code}
        </Text>
        <Text variant="caption">Updated {formatAgo(project.updatedAt, now)}</Text>
      </Row>
      <CardHead>
        <Text variant="heading">{project.name}</Text>
      </CardHead>
      <InboxCounts items={awaiting} />
      <Row wrap>
        <RoleBadge project={project} />
        <OfflineBadge projectId={project.id} onlyWhenReady />
        <PendingBadge projectId={project.id} />
        <StuckBadge projectId={project.id} />
      </Row>
    </Card>
  );
}
