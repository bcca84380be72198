import { projectLink } from '@/lib/projectLink';
import { tenderOf } from '@/procurement/award';
import { quoteDecisionWrite } from '@/procurement/quoteDecisionWrite';
import { packagesQuery } from '@/services/packages';
import { useProjects } from '@/services/projects';
import { useStored } from '@/services/useStored';
import { useQueueItems } from '@/sync/useQueue';
import { StuckDecision } from '../decisions/StuckDecision';
import { EmptyState } from '../EmptyState';
import { LoadingState } from '../LoadingState';
import { Screen } from '../Screen';
import { ScrollBody } from '../ScrollBody';
import { QueryContent } from '../sync/QueryContent';
import type { Parent } from '../TopBar';
import { Comparison } from './Comparison';

export function PackageScreen({ projectId, packageId }: { projectId: string; packageId: string }) {
  const projects = useProjects();
  const query = useStored(packagesQuery(projectId));
  const queue = useQueueItems(quoteDecisionWrite, { record: packageId });
  const project = projects.data?.find(({ id }) => id === projectId);
  const held = query.data?.find(({ id }) => id === packageId);
  const tender = held && tenderOf(held, queue);
  const back: Parent = { label: 'Quotations', href: projectLink(projectId, 'quotations') };

  if (project && tender && tender.status !== 'withdrawn') {
    return <Comparison project={project} tender={tender} back={back} onRefresh={query.refetch} />;
  }

  const stuck = queue.find(({ state }) => state !== 'pending');
  return (
    <Screen title={stuck?.payload.packageName ?? 'Package'} back={back} compact>
      <ScrollBody onRefresh={query.refetch}>
        {stuck && <StuckDecision item={stuck} />}
        <QueryContent query={query} what="this package">
          {() =>
            query.isFetching || projects.isPending ? (
              <LoadingState />
            ) : (
              <EmptyState
                icon="pricetags-outline"
                title="This package is not here"
                message="It may have been withdrawn on the web. Go back to see the others."
              />
            )
          }
        </QueryContent>
      </ScrollBody>
    </Screen>
  );
}
