import { hasRole, type Project } from '@quoin/contract/projects';
import type { ReactNode } from 'react';
import { MissingProject } from '@/components/projects/MissingProject';
import { MissingRecord } from '@/components/sync/MissingRecord';
import { estimatesLink } from '@/estimates/links';
import { isUnsaved } from '@/estimates/unsynced';
import { useEstimate, type OpenEstimate } from '@/estimates/useEstimates';
import { usePrices, type Prices } from '@/estimates/usePrices';
import { useProject } from '@/projects/useProjects';

export type EstimateParams = { projectId: string; estimateId: string };

export interface Editor {
  project: Project;
  estimate: OpenEstimate;
  prices: Prices;
  currency: string;
  isEditor: boolean;
  /** An archived estimate must be restored first, unless it holds work to finish. */
  canEdit: boolean;
}

interface WithEstimateProps extends EstimateParams {
  children: (editor: Editor) => ReactNode;
}

/** Finds what an estimate's screens need, and stands in for them until it is there. */
export function WithEstimate({ projectId, estimateId, children }: WithEstimateProps) {
  const project = useProject(projectId);
  const known = useEstimate(projectId, estimateId);
  const prices = usePrices(known);
  const { content, held } = known;

  if (!project) return <MissingProject />;
  if (content) {
    const { currency, myRole } = project;
    const estimate = { ...known, content };
    const isEditor = hasRole(myRole, 'editor');
    const canEdit = isEditor && (!known.marks.archived || isUnsaved(known.saveState));
    return children({ project, estimate, prices, currency, isEditor, canEdit });
  }
  return (
    <MissingRecord
      title="Estimate"
      back={{ label: 'Estimates', href: estimatesLink(projectId) }}
      query={{ ...held, data: held.isWhole || undefined }}
      what="this estimate"
      absent={{
        icon: 'help-circle-outline',
        title: 'No such estimate',
        message: 'It is not among this project’s estimates. Check the link.',
      }}
    />
  );
}
