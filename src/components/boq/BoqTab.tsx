import type { Project } from '@quoin/contract/projects';
import { boqOverviewQuery } from '@/procurement/boqRecords';
import { useStored } from '@/sync/useStored';
import { QueryContent } from '../sync/QueryContent';
import { BillReview } from './BillReview';

export function BoqTab({ project }: { project: Project }) {
  const query = useStored(boqOverviewQuery(project.id));
  return (
    <QueryContent query={query} what="the bill of quantities">
      {(overview) => <BillReview project={project} overview={overview} onRefresh={query.refetch} />}
    </QueryContent>
  );
}
