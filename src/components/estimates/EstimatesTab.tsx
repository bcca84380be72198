import { hasRole, type Project } from '@quoin/contract/projects';
import { useState } from 'react';
import { Button, type ButtonProps } from '@/components/Button';
import { Chip } from '@/components/Chip';
import { EmptyState } from '@/components/EmptyState';
import { Row } from '@/components/Layout';
import { ListBody } from '@/components/ListBody';
import { usePane } from '@/components/pane';
import { QueryContent } from '@/components/sync/QueryContent';
import { costSearchLink } from '@/estimates/links';
import { useEstimateList } from '@/estimates/useEstimates';
import { EstimateCard } from './EstimateCard';
import { NewEstimateSheet } from './NewEstimateSheet';

export function EstimatesTab({ project }: { project: Project }) {
  const list = useEstimateList(project.id);
  const { open } = usePane();
  const [isNaming, setNaming] = useState(false);
  const [wantsArchived, setWantsArchived] = useState(false);
  const archivedCount = list.data?.filter(({ archived }) => archived).length ?? 0;
  const showsArchived = wantsArchived && archivedCount > 0;
  const search: ButtonProps = {
    label: 'Search costs',
    icon: 'search',
    onPress: () => open(costSearchLink(project.id)),
  };

  return (
    <>
      <QueryContent query={list} what="the estimates">
        {(entries) => (
          <ListBody
            spaced
            data={entries.filter(({ archived }) => archived === showsArchived)}
            keyExtractor={({ id }) => id}
            renderItem={({ item }) => <EstimateCard entry={item} project={project} />}
            header={
              entries.length > 0 && (
                <>
                  {entries.length > archivedCount && <Button variant="secondary" {...search} />}
                  {archivedCount > 0 && (
                    <Row>
                      <Chip
                        label={`Archived ${archivedCount}`}
                        selected={showsArchived}
                        onPress={() => setWantsArchived(!showsArchived)}
                      />
                    </Row>
                  )}
                </>
              )
            }
            empty={
              <EmptyState
                icon="receipt-outline"
                title="No estimates – search the cost database to start."
                action={search}
              />
            }
            onRefresh={list.refetch}
            floatingAction={
              hasRole(project.myRole, 'editor')
                ? { icon: 'add', label: 'New estimate', onPress: () => setNaming(true) }
                : undefined
            }
          />
        )}
      </QueryContent>
      {isNaming && <NewEstimateSheet projectId={project.id} onClose={() => setNaming(false)} />}
    </>
  );
}
