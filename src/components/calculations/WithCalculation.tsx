import type { CalcRevision, Calculation } from '@quoin/contract/calculations';
import type { Role } from '@quoin/contract/projects';
import type { ReactNode } from 'react';
import { calculationsLink } from '@/calculations/links';
import { revisionWrite, type QueuedEdit } from '@/calculations/revisionWrite';
import { EmptyState } from '@/components/EmptyState';
import { LoadingState } from '@/components/LoadingState';
import { Screen } from '@/components/Screen';
import { ScrollBody } from '@/components/ScrollBody';
import { QueryContent } from '@/components/sync/QueryContent';
import { calculationsQuery } from '@/services/calculations';
import { useProject } from '@/services/projects';
import { useCurrentRevision } from '@/services/useCalculations';
import { useStored } from '@/services/useStored';
import { useQueueItems } from '@/sync/useQueue';

export type CalculationParams = { projectId: string; calculationId: string };

export interface OpenCalculation {
  calculation: Calculation;
  /** The newest revision that the phone has. */
  revision: CalcRevision;
  /** The user's edits that have not synced, oldest first. */
  edits: QueuedEdit[];
  role: Role;
}

interface WithCalculationProps extends CalculationParams {
  children: (open: OpenCalculation) => ReactNode;
}

/** Finds what every calculation screen needs, and stands in for that screen until it is there. */
export function WithCalculation({ projectId, calculationId, children }: WithCalculationProps) {
  const list = useStored(calculationsQuery(projectId));
  const calculation = list.data?.find(({ id }) => id === calculationId);
  if (calculation) {
    return (
      <WithRevision key={calculationId} calculation={calculation}>
        {children}
      </WithRevision>
    );
  }
  return (
    <Waiting projectId={projectId} title="Calculation">
      <QueryContent query={list} what="this calculation">
        {() =>
          list.isFetching ? (
            <LoadingState />
          ) : (
            <EmptyState
              icon="help-circle-outline"
              title="No such calculation"
              message="It is not among this project’s calculations. Check the link."
            />
          )
        }
      </QueryContent>
    </Waiting>
  );
}

function WithRevision({
  calculation,
  children,
}: Pick<OpenCalculation, 'calculation'> & Pick<WithCalculationProps, 'children'>) {
  const { id, projectId, title } = calculation;
  const query = useCurrentRevision(calculation);
  const edits = useQueueItems(revisionWrite, { record: id });
  const role = useProject(projectId)?.myRole;

  if (query.data && role) return children({ calculation, revision: query.data, edits, role });
  return (
    <Waiting projectId={projectId} title={title}>
      <QueryContent query={query} what="this calculation">
        {() => <LoadingState />}
      </QueryContent>
    </Waiting>
  );
}

function Waiting({
  projectId,
  title,
  children,
}: {
  projectId: string;
  title: string;
  children: ReactNode;
}) {
  return (
    <Screen title={title} back={{ label: 'Calculations', href: calculationsLink(projectId) }}>
      <ScrollBody>{children}</ScrollBody>
    </Screen>
  );
}
