import { matchesSearch } from '@quoin/contract/matchesSearch';
import type { Project } from '@quoin/contract/projects';
import type { PackageSummary } from '@quoin/contract/packages';
import { packageKind } from '@quoin/contract/records';
import { useState } from 'react';
import { tenderOf } from '@/procurement/award';
import { quoteDecisionWrite } from '@/procurement/quoteDecisionWrite';
import { useQueueItems } from '@/sync/useQueue';
import { useRecords } from '@/sync/useRecords';
import { EmptyState, NoMatch } from '../EmptyState';
import { ListBody } from '../ListBody';
import { LEAST_TO_SEARCH, SearchField } from '../SearchField';
import { QueryContent } from '../sync/QueryContent';
import { PackageCard } from './PackageCard';

const openFirst = (a: PackageSummary, b: PackageSummary) =>
  Number(b.status === 'open') - Number(a.status === 'open') || a.name.localeCompare(b.name);

export function QuotationsTab({ project }: { project: Project }) {
  const query = useRecords(packageKind, project.id);
  const queue = useQueueItems(quoteDecisionWrite, { projectId: project.id });
  const [search, setSearch] = useState('');
  const isSought = ({ name, costCode, quotations }: PackageSummary) =>
    matchesSearch(
      [name, costCode, ...quotations.map(({ supplierName }) => supplierName)].join(' '),
      search,
    );
  return (
    <QueryContent query={query} what="the quotations">
      {(packages) => (
        <ListBody
          spaced
          data={packages.filter(isSought).sort(openFirst)}
          keyExtractor={({ id }) => id}
          renderItem={({ item }) => (
            <PackageCard tender={tenderOf(item, queue)} currency={project.currency} />
          )}
          filters={
            (packages.length >= LEAST_TO_SEARCH || search !== '') && (
              <SearchField
                label="Search packages"
                placeholder="Package, supplier or cost code"
                value={search}
                onChangeText={setSearch}
              />
            )
          }
          filteredBy={search}
          empty={
            search ? (
              <NoMatch title="No package matches" />
            ) : (
              <EmptyState
                icon="pricetags-outline"
                title="No quotations yet"
                message="Enquiries go out, and suppliers’ quotations are entered, on the web. Compare and award them here."
              />
            )
          }
          onRefresh={query.refetch}
        />
      )}
    </QueryContent>
  );
}
