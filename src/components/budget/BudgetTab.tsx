import type { BudgetFigures } from '@quoin/contract/budget';
import type { Project } from '@quoin/contract/projects';
import { useState } from 'react';
import { useBudget } from '@/budget/useBudget';
import { EmptyState } from '../EmptyState';
import { ListBody } from '../ListBody';
import { Notice } from '../Notice';
import { SectionLabel } from '../SectionLabel';
import { QueryContent } from '../sync/QueryContent';
import { Text } from '../Text';
import { BudgetHeadline } from './BudgetHeadline';
import { CostCodeCard } from './CostCodeCard';
import { VarianceSheet } from './VarianceSheet';

export function BudgetTab({ project: { id, currency } }: { project: Project }) {
  const query = useBudget(id);
  const [explained, explain] = useState<{ title: string; figures: BudgetFigures }>();
  return (
    <>
      <QueryContent query={query} what="the budget">
        {(budget) => (
          <ListBody
            spaced
            data={budget.lines}
            keyExtractor={({ costCode }) => costCode}
            renderItem={({ item: line }) => (
              <CostCodeCard
                line={line}
                currency={currency}
                onPress={() =>
                  explain({ title: `${line.costCode} ${line.name}`.trim(), figures: line })
                }
              />
            )}
            header={
              <>
                {budget.lines.length > 0 && (
                  <BudgetHeadline
                    budget={budget}
                    currency={currency}
                    onPress={() => explain({ title: 'Whole project', figures: budget.totals })}
                  />
                )}
                <Notice icon="desktop-outline" message="Purchase orders and expenses: web only" />
                {budget.lines.length > 0 && (
                  <SectionLabel trailing={<Text variant="caption">Each to its own scale</Text>}>
                    Cost codes
                  </SectionLabel>
                )}
              </>
            }
            empty={
              <EmptyState
                icon="bar-chart-outline"
                title="No budget yet"
                message="Set the budget on the web, and follow commitments and actuals against it here."
              />
            }
            onRefresh={query.refetch}
          />
        )}
      </QueryContent>
      {explained && (
        <VarianceSheet {...explained} currency={currency} onClose={() => explain(undefined)} />
      )}
    </>
  );
}
