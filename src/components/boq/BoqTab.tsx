import type { Project } from '@quoin/contract/projects';
import { boqRowKind, boqSummaryKind } from '@quoin/contract/records';
import { useRecord, useRecords } from '@/sync/useRecords';
import { QueryContent } from '../sync/QueryContent';
import { BillReview } from './BillReview';

export function BoqTab({ project }: { project: Project }) {
  const summary = useRecord(boqSummaryKind, project.id, project.id).data;
  const held = useRecords(boqRowKind, project.id);
  const data = summary && held.data && { summary, rows: held.data };
  return (
    <QueryContent query={{ ...held, data }} what="the bill of quantities">
      {(bill) => <BillReview {...bill} project={project} held={held} />}
    </QueryContent>
  );
}
