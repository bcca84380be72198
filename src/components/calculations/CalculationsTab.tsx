import { hasRole, type Project } from '@quoin/contract/projects';
import { calculationKind } from '@quoin/contract/records';
import { router } from 'expo-router';
import { useState } from 'react';
import { calculationTypesLink } from '@/calculations/links';
import { EmptyState } from '@/components/EmptyState';
import { ListBody } from '@/components/ListBody';
import { SearchField } from '@/components/SearchField';
import { QueryContent } from '@/components/sync/QueryContent';
import { matchesSearch } from '@/lib/matchesSearch';
import { useRecords } from '@/sync/useRecords';
import { CalculationCard } from './CalculationCard';

/** A shorter list is quicker to scan than to search. */
const LEAST_TO_SEARCH = 10;

export function CalculationsTab({ project }: { project: Project }) {
  const query = useRecords(calculationKind, project.id);
  const [search, setSearch] = useState('');
  const canEdit = hasRole(project.myRole, 'editor');
  const create = () => router.navigate(calculationTypesLink(project.id));

  const empty = search ? (
    <EmptyState
      icon="search-outline"
      title="No calculation matches"
      message="Try part of its title or its type."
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

  return (
    <QueryContent query={query} what="the calculations">
      {(calculations) => (
        <ListBody
          spaced
          data={calculations
            .filter(({ title, typeName }) => matchesSearch(`${title} ${typeName}`, search))
            .sort((a, b) => Date.parse(b.updatedAt) - Date.parse(a.updatedAt))}
          keyExtractor={({ id }) => id}
          renderItem={({ item }) => <CalculationCard calculation={item} />}
          header={
            calculations.length >= LEAST_TO_SEARCH && (
              <SearchField label="Search calculations" value={search} onChangeText={setSearch} />
            )
          }
          empty={empty}
          onRefresh={query.refetch}
          floatingAction={
            canEdit ? { icon: 'add', label: 'New calculation', onPress: create } : undefined
          }
        />
      )}
    </QueryContent>
  );
}
