import { matchesSearch } from '@quoin/contract/matchesSearch';
import type { Project } from '@quoin/contract/projects';
import { useState } from 'react';
import { useBudget, type HeldTotals } from '@/budget/useBudget';
import { Badge } from '../Badge';
import { EmptyState } from '../EmptyState';
import { ListBody } from '../ListBody';
import { LoadingState } from '../LoadingState';
import { Notice } from '../Notice';
import { SearchField } from '../SearchField';
import { SectionLabel } from '../SectionLabel';
import { QueryContent } from '../sync/QueryContent';
import { BudgetHeadline } from './BudgetHeadline';
import { BudgetLinks } from './BudgetLinks';
import { CostCodeRow } from './CostCodeRow';

const MOST_LINES_WITHOUT_SEARCH = 8;

export function BudgetTab({ project }: { project: Project }) {
  const { id, currency } = project;
  const [search, setSearch] = useState('');
  const [hasReachedEnd, setReachedEnd] = useState(false);
  const query = useBudget(id, hasReachedEnd || search !== '');
  return (
    <QueryContent query={query} what="the budget">
      {({ totals, lines, lineCount }) => (
        <ListBody
          data={
            search
              ? lines.filter((one) => matchesSearch(`${one.costCode} ${one.name}`, search))
              : lines
          }
          keyExtractor={({ costCode }) => `code ${costCode}`}
          renderItem={({ item }) => <CostCodeRow line={item} currency={currency} />}
          onEndReached={() => setReachedEnd(true)}
          header={
            <>
              {/* A search's matches would otherwise be under the keyboard. */}
              {search === '' && (
                <>
                  {lineCount > 0 && (
                    <BudgetHeadline subject="Whole project" figures={totals} currency={currency} />
                  )}
                  {lineCount > 0 && <BudgetLinks project={project} />}
                  <Notice icon="desktop-outline" message="Purchase orders and expenses: web only" />
                </>
              )}
              {lineCount > 0 && (
                <SectionLabel trailing={<Overruns totals={totals} />}>
                  Cost codes, worst first
                </SectionLabel>
              )}
              {(lineCount > MOST_LINES_WITHOUT_SEARCH || search !== '') && (
                <SearchField label="Search cost codes" value={search} onChangeText={setSearch} />
              )}
            </>
          }
          empty={lines.length < lineCount ? undefined : <NoLines isSearching={search !== ''} />}
          ListFooterComponent={
            lines.length < lineCount ? (
              <LoadingState label="Loading the other cost codes" />
            ) : undefined
          }
          onRefresh={query.refetch}
        />
      )}
    </QueryContent>
  );
}

function Overruns({ totals }: { totals: HeldTotals }) {
  if (!('overCount' in totals) || totals.overCount === 0) return null;
  return <Badge tone="danger" label={`${totals.overCount} over`} />;
}

function NoLines({ isSearching }: { isSearching: boolean }) {
  return isSearching ? (
    <EmptyState
      icon="search"
      title="No cost code matches"
      message="Try part of a code or a name."
    />
  ) : (
    <EmptyState
      icon="bar-chart-outline"
      title="No budget yet"
      message="Set the budget on the web, and follow commitments, actuals and the forecast against it here."
    />
  );
}
