import type { Project } from '@quoin/contract/projects';
import { useVariations } from '@/budget/variations';
import { projectLink } from '@/projects/links';
import { useProject } from '@/projects/useProjects';
import { RoleNotice } from '../decisions/RoleNotice';
import { EmptyState } from '../EmptyState';
import { ListBody } from '../ListBody';
import { MissingProject } from '../projects/MissingProject';
import { Screen } from '../Screen';
import { OfflineBanner } from '../sync/OfflineBanner';
import { QueryContent } from '../sync/QueryContent';
import { useVariationDecisions } from './useVariationDecisions';
import { VariationCard } from './VariationCard';

export function VariationsScreen({ projectId }: { projectId: string }) {
  const project = useProject(projectId);
  return project ? <Variations project={project} /> : <MissingProject />;
}

function Variations({ project }: { project: Project }) {
  const query = useVariations(project.id);
  const decisions = useVariationDecisions(project);
  return (
    <Screen
      title="Variations"
      back={{ label: 'Budget', href: projectLink(project.id, 'budget') }}
      banner={<OfflineBanner projectId={project.id} />}
    >
      <QueryContent query={query} what="the variations">
        {(variations) => (
          <ListBody
            spaced
            data={variations}
            keyExtractor={({ id }) => id}
            renderItem={({ item }) => (
              <VariationCard project={project} variation={item} decisions={decisions} />
            )}
            header={variations.length > 0 && <RoleNotice role={project.myRole} />}
            empty={
              <EmptyState
                icon="swap-vertical"
                title="No variations"
                message="Raise an addition or an omission on an order on the web, and an approver decides it here."
              />
            }
            onRefresh={query.refetch}
          />
        )}
      </QueryContent>
      {decisions.reasonSheet}
    </Screen>
  );
}
