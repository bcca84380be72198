import { matchesSearch } from '@quoin/contract/matchesSearch';
import type { Project } from '@quoin/contract/projects';
import { useState } from 'react';
import { useBudget } from '@/budget/useBudget';
import { formatDecimal } from '@/lib/numbers';
import { EmptyState } from '../EmptyState';
import { Column, Row } from '../Layout';
import { ListBody, ON_FIRST_ROW } from '../ListBody';
import { LoadingState } from '../LoadingState';
import { QueryContent } from '../sync/QueryContent';
import { Text } from '../Text';
import { BudgetTools } from './BudgetTools';
import { CostCodeRow } from './CostCodeRow';
import { ProjectTotals } from './ProjectTotals';

const MOST_LINES_WITHOUT_SEARCH = 8;
const WEB_ONLY = 'Purchase orders and expenses: web only';

export function BudgetTab({ project }: { project: Project }) {
  const { id, currency } = project;
  const [search, setSearch] = useState<string>();
  const [hasReachedEnd, setReachedEnd] = useState(false);
  const query = useBudget(id, hasReachedEnd || search !== undefined);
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
          filters={
            lineCount > 0 && (
              <BudgetTools
                project={project}
                search={search}
                onSearch={setSearch}
                canSearch={lineCount > MOST_LINES_WITHOUT_SEARCH}
              />
            )
          }
          filteredBy={search}
          header={
            // A search's matches would otherwise be under the keyboard.
            lineCount > 0 &&
            !search && (
              <Column gap="xs" style={ON_FIRST_ROW}>
                <ProjectTotals figures={totals} currency={currency} />
                <Row spread wrap gap="none">
                  <Text variant="caption">{WEB_ONLY}</Text>
                  {'overCount' in totals && totals.overCount > 0 && (
                    <Text
                      variant="label"
                      tone="danger"
                    >{`${formatDecimal(totals.overCount)} over`}</Text>
                  )}
                </Row>
              </Column>
            )
          }
          empty={lines.length < lineCount ? undefined : <NoLines isSearching={Boolean(search)} />}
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
      message={`Set it on the web, and follow the forecast against it here. ${WEB_ONLY}.`}
    />
  );
}
