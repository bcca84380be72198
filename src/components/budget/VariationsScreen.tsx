import type { Project } from '@quoin/contract/projects';
import { useState } from 'react';
import { searchVariations, useVariations } from '@/budget/variations';
import { projectLink } from '@/projects/links';
import { useProject } from '@/projects/useProjects';
import { useLargeText } from '@/theme';
import { RoleNotice } from '../decisions/RoleNotice';
import { EmptyState } from '../EmptyState';
import { ListBody } from '../ListBody';
import { MissingProject } from '../projects/MissingProject';
import { Screen } from '../Screen';
import { LEAST_TO_SEARCH, SearchField } from '../SearchField';
import { OfflineBanner } from '../sync/OfflineBanner';
import { QueryContent } from '../sync/QueryContent';
import { useVariationDecisions } from './useVariationDecisions';
import { VariationCard } from './VariationCard';

export function VariationsScreen({
  projectId,
  variationId,
}: {
  projectId: string;
  variationId?: string;
}) {
  const project = useProject(projectId);
  return project ? <Variations project={project} variationId={variationId} /> : <MissingProject />;
}

function Variations({ project, variationId }: { project: Project; variationId?: string }) {
  const query = useVariations(project.id);
  const linked = query.data?.find(({ id }) => id === variationId);
  const [typed, setSearch] = useState<string>();
  const search = typed ?? (linked ? `Variation ${linked.number}` : '');
  const decisions = useVariationDecisions(project);
  return (
    <Screen
      compact={!useLargeText()}
      title="Variations"
      back={{ label: 'Budget', href: projectLink(project.id, 'budget') }}
      banner={<OfflineBanner projectId={project.id} />}
    >
      <QueryContent query={query} what="the variations">
        {(variations) => (
          <ListBody
            spaced
            data={searchVariations(variations, search)}
            filters={
              (variations.length >= LEAST_TO_SEARCH || linked) && (
                <SearchField label="Search variations" value={search} onChangeText={setSearch} />
              )
            }
            filteredBy={search}
            keyExtractor={({ id }) => id}
            renderItem={({ item }) => (
              <VariationCard project={project} variation={item} decisions={decisions} />
            )}
            header={variations.length > 0 && <RoleNotice role={project.myRole} />}
            empty={
              search ? (
                <EmptyState
                  icon="search"
                  title="No variation matches"
                  message="Try part of its description, or its supplier."
                />
              ) : (
                <EmptyState
                  icon="swap-vertical"
                  title="No variations"
                  message="Raise an addition or an omission on an order on the web, and an approver decides it here."
                />
              )
            }
            onRefresh={query.refetch}
          />
        )}
      </QueryContent>
      {decisions.reasonSheet}
    </Screen>
  );
}
