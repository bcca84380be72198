import type { Project } from '@quoin/contract/projects';
import { router } from 'expo-router';
import { formatAgo } from '@/lib/dates';
import { useNow } from '@/lib/useNow';
import { projectLink } from '@/projects/links';
import { Card } from '../Card';
import { CardHead } from '../CardHead';
import { Row } from '../Layout';
import { Text } from '../Text';
import { OfflineBadge } from './OfflineBadge';
import { PendingBadge, StuckBadge } from './queueBadges';
import { RoleBadge } from './RoleBadge';

export function ProjectCard({ project }: { project: Project }) {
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
      <Row wrap>
        <RoleBadge project={project} />
        <OfflineBadge projectId={project.id} onlyWhenReady />
        <PendingBadge projectId={project.id} />
        <StuckBadge projectId={project.id} />
      </Row>
    </Card>
  );
}
