import type { CalcRevision } from '@quoin/contract/calculations';
import type { Role } from '@quoin/contract/projects';
import { Fragment, type ReactNode } from 'react';
import { calculationsLink } from '@/calculations/links';
import type { Listed } from '@/calculations/listing';
import { useCalculation, useCurrentRevision } from '@/calculations/useCalculations';
import { MissingProject } from '@/components/projects/MissingProject';
import { MissingRecord } from '@/components/sync/MissingRecord';
import { useProject } from '@/projects/useProjects';

export type CalculationParams = { projectId: string; calculationId: string };

export interface OpenCalculation {
  calculation: Listed;
  /** The newest revision that the phone has. One that is waiting to be created has none. */
  revision: CalcRevision | undefined;
  role: Role;
}

interface WithCalculationProps extends CalculationParams {
  children: (open: OpenCalculation) => ReactNode;
}

/** Finds what every calculation screen needs, and stands in for that screen until it is there. */
export function WithCalculation({ projectId, calculationId: id, children }: WithCalculationProps) {
  const role = useProject(projectId)?.myRole;
  const { list, calculation } = useCalculation(projectId, id);
  const query = useCurrentRevision({ projectId, id }, calculation?.currentRevision);
  const missing = {
    back: { label: 'Calculations', href: calculationsLink(projectId) },
    what: 'this calculation',
  };

  if (!role) return <MissingProject />;
  if (!calculation) {
    const absent = {
      icon: 'help-circle-outline',
      title: 'No such calculation',
      message: 'It is not among this project’s calculations.',
    } as const;
    return <MissingRecord {...missing} title="Calculation" query={list} absent={absent} />;
  }
  if (!query.data && !calculation.edits[0]?.payload.creates) {
    return <MissingRecord {...missing} title={calculation.title} query={query} />;
  }
  return <Fragment key={id}>{children({ calculation, revision: query.data, role })}</Fragment>;
}
