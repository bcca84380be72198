import { matchesSearch } from '@quoin/contract/matchesSearch';
import { hasRole, type Project } from '@quoin/contract/projects';
import { useState } from 'react';
import { Chip } from '@/components/Chip';
import { EmptyState, NoMatch } from '@/components/EmptyState';
import { Row } from '@/components/Layout';
import { ListBody } from '@/components/ListBody';
import { usePane } from '@/components/pane';
import { LEAST_TO_SEARCH, SearchField } from '@/components/SearchField';
import { QueryContent } from '@/components/sync/QueryContent';
import { costSearchLink } from '@/estimates/links';
import { useEstimateList } from '@/estimates/useEstimates';
import { EstimateCard } from './EstimateCard';
import { NewEstimateSheet } from './NewEstimateSheet';

export function EstimatesTab({ project }: { project: Project }) {
  const list = useEstimateList(project.id);
  const { open } = usePane();
  const [isNaming, setNaming] = useState(false);
  const [typed, setTyped] = useState('');
  const [wantsArchived, setWantsArchived] = useState(false);
  const archivedCount = list.data?.filter(({ archived }) => archived).length ?? 0;
  const showsArchived = wantsArchived && archivedCount > 0;
  const search = {
    label: 'Search costs',
    icon: 'search',
    onPress: () => open(costSearchLink(project.id)),
  } as const;

  return (
    <>
      <QueryContent query={list} what="the estimates">
        {(entries) => (
          <ListBody
            spaced
            data={entries.filter(
              ({ archived, name, status }) =>
                archived === showsArchived && matchesSearch(`${name} ${status}`, typed),
            )}
            keyExtractor={({ id }) => id}
            renderItem={({ item }) => <EstimateCard entry={item} project={project} />}
            filters={
              entries.length > 0 && (
                <>
                  {(entries.length >= LEAST_TO_SEARCH || typed !== '') && (
                    <SearchField
                      label="Search estimates"
                      placeholder="Name, or draft, sent, won, lost"
                      value={typed}
                      onChangeText={setTyped}
                    />
                  )}
                  <Row wrap>
                    <Chip {...search} icon="book-outline" />
                    {archivedCount > 0 && (
                      <Chip
                        label={`Archived ${archivedCount}`}
                        selected={showsArchived}
                        onPress={() => setWantsArchived(!showsArchived)}
                      />
                    )}
                  </Row>
                </>
              )
            }
            filteredBy={`${showsArchived} ${typed}`}
            empty={
              typed ? (
                <NoMatch title="No estimate matches" />
              ) : (
                <EmptyState
                  icon="receipt-outline"
                  title="No estimates – search the cost database to start."
                  action={search}
                />
              )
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
