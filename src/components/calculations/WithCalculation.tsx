import type { CalcRevision, Calculation } from '@quoin/contract/calculations';
import type { Role } from '@quoin/contract/projects';
import type { ReactNode } from 'react';
import { calculationsLink } from '@/calculations/links';
import { revisionWrite, type QueuedEdit } from '@/calculations/revisionWrite';
import { useCalculation, useCurrentRevision } from '@/calculations/useCalculations';
import { MissingProject } from '@/components/projects/MissingProject';
import { MissingRecord } from '@/components/sync/MissingRecord';
import { useProject } from '@/projects/useProjects';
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

const parentOf = (projectId: string) => ({
  label: 'Calculations',
  href: calculationsLink(projectId),
});

/** Finds what every calculation screen needs, and stands in for that screen until it is there. */
export function WithCalculation({ projectId, calculationId, children }: WithCalculationProps) {
  const role = useProject(projectId)?.myRole;
  const { list, calculation } = useCalculation(projectId, calculationId);
  if (!role) return <MissingProject />;
  if (calculation) {
    return (
      <WithRevision key={calculationId} calculation={calculation} role={role}>
        {children}
      </WithRevision>
    );
  }
  return (
    <MissingRecord
      title="Calculation"
      back={parentOf(projectId)}
      query={list}
      what="this calculation"
      absent={{
        icon: 'help-circle-outline',
        title: 'No such calculation',
        message: 'It is not among this project’s calculations. Check the link.',
      }}
    />
  );
}

function WithRevision({
  calculation,
  role,
  children,
}: Pick<OpenCalculation, 'calculation' | 'role'> & Pick<WithCalculationProps, 'children'>) {
  const { id, projectId, title } = calculation;
  const query = useCurrentRevision(calculation);
  const edits = useQueueItems(revisionWrite, { record: id });

  if (query.data) return children({ calculation, revision: query.data, edits, role });
  return (
    <MissingRecord title={title} back={parentOf(projectId)} query={query} what="this calculation" />
  );
}
