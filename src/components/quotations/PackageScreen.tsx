import { packageKind } from '@quoin/contract/records';
import { tenderOf } from '@/procurement/award';
import { quoteDecisionWrite } from '@/procurement/quoteDecisionWrite';
import { projectLink } from '@/projects/links';
import { useProject } from '@/projects/useProjects';
import { useQueueItems } from '@/sync/useQueue';
import { useRecords } from '@/sync/useRecords';
import { StuckDecision } from '../decisions/StuckDecision';
import { MissingProject } from '../projects/MissingProject';
import { MissingRecord } from '../sync/MissingRecord';
import type { Parent } from '../TopBar';
import { Comparison } from './Comparison';

export function PackageScreen({ projectId, packageId }: { projectId: string; packageId: string }) {
  const project = useProject(projectId);
  const query = useRecords(packageKind, projectId);
  const queue = useQueueItems(quoteDecisionWrite, { record: packageId });

  const held = query.data?.find(({ id }) => id === packageId);
  const tender = held && tenderOf(held, queue);
  const back: Parent = { label: 'Quotations', href: projectLink(projectId, 'quotations') };

  if (!project) return <MissingProject />;
  if (tender && tender.status !== 'withdrawn') {
    return <Comparison project={project} tender={tender} back={back} onRefresh={query.refetch} />;
  }

  const stuck = queue.find(({ state }) => state !== 'pending');
  return (
    <MissingRecord
      compact
      title={stuck?.payload.packageName ?? 'Package'}
      back={back}
      query={query}
      what="this package"
      absent={{
        icon: 'pricetags-outline',
        title: 'This package is not here',
        message: 'It may have been withdrawn on the web. Go back to see the others.',
      }}
    >
      {stuck && <StuckDecision item={stuck} />}
    </MissingRecord>
  );
}
