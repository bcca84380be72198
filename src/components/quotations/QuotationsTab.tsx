import type { Project } from '@quoin/contract/projects';
import type { PackageSummary } from '@quoin/contract/packages';
import { packageKind } from '@quoin/contract/records';
import { tenderOf } from '@/procurement/award';
import { quoteDecisionWrite } from '@/procurement/quoteDecisionWrite';
import { useQueueItems } from '@/sync/useQueue';
import { useRecords } from '@/sync/useRecords';
import { EmptyState } from '../EmptyState';
import { ListBody } from '../ListBody';
import { QueryContent } from '../sync/QueryContent';
import { PackageCard } from './PackageCard';

const openFirst = (a: PackageSummary, b: PackageSummary) =>
  Number(b.status === 'open') - Number(a.status === 'open') || a.name.localeCompare(b.name);

export function QuotationsTab({ project }: { project: Project }) {
  const query = useRecords(packageKind, project.id);
  const queue = useQueueItems(quoteDecisionWrite, { projectId: project.id });
  return (
    <QueryContent query={query} what="the quotations">
      {(packages) => (
        <ListBody
          spaced
          data={[...packages].sort(openFirst)}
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
