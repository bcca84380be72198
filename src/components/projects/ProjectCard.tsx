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
import { RoleBadge } from './RoleBadge';
import { WaitingBadge } from './WaitingBadge';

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
        <RoleBadge role={project.myRole} />
        <OfflineBadge projectId={project.id} onlyWhenReady />
        <WaitingBadge projectId={project.id} />
      </Row>
    </Card>
  );
}
