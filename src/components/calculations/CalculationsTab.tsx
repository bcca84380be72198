import { filtersOf, isFoundBy } from '@quoin/contract/calcFilters';
import { hasRole, type Project } from '@quoin/contract/projects';
import { router } from 'expo-router';
import { useState } from 'react';
import { calculationTypesLink, loadPathLink } from '@/calculations/links';
import type { Listed } from '@/calculations/listing';
import { useCalculations, useServerTypes } from '@/calculations/useCalculations';
import { Chip } from '@/components/Chip';
import { EmptyState } from '@/components/EmptyState';
import { Row } from '@/components/Layout';
import { ListBody } from '@/components/ListBody';
import { usePane } from '@/components/pane';
import { LEAST_TO_SEARCH, SearchField, SearchRow } from '@/components/SearchField';
import { QueryContent } from '@/components/sync/QueryContent';
import { useWorkspace } from '@/sync/useWorkspace';
import { CalculationCard } from './CalculationCard';
import { UpdateNotice } from './UpdateNotice';

const inUse = ({ archived }: Listed) => !archived;

export function CalculationsTab({ project }: { project: Project }) {
  const query = useCalculations(project.id);
  // Fetched while there is a signal, for the forms and trials that will have none.
  useServerTypes();
  return (
    <QueryContent query={query} what="the calculations">
      {(all) => <List project={project} all={all} onRefresh={query.refetch} />}
    </QueryContent>
  );
}

interface ListProps {
  project: Project;
  all: Listed[];
  onRefresh: () => Promise<unknown>;
}

function List({ project, all, onRefresh }: ListProps) {
  const [search, setSearch] = useState('');
  const [chosen, setChosen] = useState<string>();
  const canEdit = hasRole(project.myRole, 'editor');
  const { open } = usePane();
  const create = () => open(calculationTypesLink(project.id));

  const filters = filtersOf(all, { id: useWorkspace().user.id, role: project.myRole });
  const filter = filters.find(({ label }) => label === chosen);
  const current = all.filter(inUse);
  const hasLinks = current.some(({ links }) => links.length > 0);

  const chips = filters.length > 0 && (
    <Row wrap>
      {filters.map(({ label, found }) => (
        <Chip
          key={label}
          label={`${label} ${found.length}`}
          selected={label === filter?.label}
          onPress={() => setChosen(label === filter?.label ? undefined : label)}
        />
      ))}
    </Row>
  );
  const canSearch = all.length >= LEAST_TO_SEARCH;
  const tools = (canSearch || hasLinks) && (
    <SearchRow
      search={
        canSearch && (
          <SearchField
            label="Search calculations"
            value={search}
            onChangeText={setSearch}
            placeholder={hasLinks ? 'Search' : undefined}
          />
        )
      }
    >
      {hasLinks && (
        <Chip
          icon="git-merge-outline"
          label="Load path"
          onPress={() => router.navigate(loadPathLink(project.id))}
        />
      )}
    </SearchRow>
  );

  return (
    <ListBody
      spaced
      data={(filter?.found ?? current)
        .filter(isFoundBy(search))
        .sort((a, b) => Date.parse(b.updatedAt) - Date.parse(a.updatedAt))}
      keyExtractor={({ id }) => id}
      renderItem={({ item }) => <CalculationCard calculation={item} />}
      filters={
        (chips || tools) && (
          <>
            {tools}
            {chips}
          </>
        )
      }
      filteredBy={`${chosen} ${search}`}
      header={
        hasLinks && <UpdateNotice projectId={project.id} calculations={current} canEdit={canEdit} />
      }
      empty={<Empty isSearching={search !== ''} canEdit={canEdit} />}
      onRefresh={onRefresh}
      floatingAction={
        canEdit ? { icon: 'add', label: 'New calculation', onPress: create } : undefined
      }
    />
  );
}

function Empty({ isSearching, canEdit }: { isSearching: boolean; canEdit: boolean }) {
  return isSearching ? (
    <EmptyState
      icon="search-outline"
      title="No calculation matches"
      message="Try part of its title, its type or its section."
    />
  ) : (
    <EmptyState
      icon="calculator-outline"
      title="No calculations yet"
      message={
        canEdit
          ? 'Start one for a beam, column, footing, wall, pipe or cable.'
          : 'They appear here once an editor of this project saves one.'
      }
    />
  );
}
