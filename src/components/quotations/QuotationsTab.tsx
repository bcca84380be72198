import type { Project } from '@quoin/contract/projects';
import { tenderOf } from '@/procurement/award';
import { quoteDecisionWrite } from '@/procurement/quoteDecisionWrite';
import { packagesQuery } from '@/procurement/records';
import { useQueueItems } from '@/sync/useQueue';
import { useStored } from '@/sync/useStored';
import { EmptyState } from '../EmptyState';
import { ListBody } from '../ListBody';
import { QueryContent } from '../sync/QueryContent';
import { PackageCard } from './PackageCard';

export function QuotationsTab({ project }: { project: Project }) {
  const query = useStored(packagesQuery(project.id));
  const queue = useQueueItems(quoteDecisionWrite, { projectId: project.id });
  return (
    <QueryContent query={query} what="the quotations">
      {(packages) => (
        <ListBody
          spaced
          data={[
            ...packages.filter(({ status }) => status === 'open'),
            ...packages.filter(({ status }) => status !== 'open'),
          ]}
          keyExtractor={({ id }) => id}
          renderItem={({ item }) => (
            <PackageCard tender={tenderOf(item, queue)} currency={project.currency} />
          )}
          empty={
            <EmptyState
              icon="pricetags-outline"
              title="No quotations yet"
              message="Suppliers’ quotations are entered on the web. Compare and award them here."
            />
          }
          onRefresh={query.refetch}
        />
      )}
    </QueryContent>
  );
}
