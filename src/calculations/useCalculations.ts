import type { Calculation } from '@quoin/contract/calculations';
import { calculationKind, currentRevisionKind } from '@quoin/contract/records';
import { useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import { useProject } from '@/projects/useProjects';
import { useQueueItems } from '@/sync/useQueue';
import { useRecord, useRecords } from '@/sync/useRecords';
import { useStored } from '@/sync/useStored';
import { useWorkspace } from '@/sync/useWorkspace';
import { changeWrite } from './changeWrite';
import { listCalculations } from './listing';
import { nationalChoicesWrite } from './nationalChoicesWrite';
import { calculationTypesQuery, membersQuery, revisionQuery } from './records';
import { revisionWrite } from './revisionWrite';
import { signOffWrite } from './signOffWrite';

/** They change only when the server is upgraded. */
const TYPES_FRESH_MS = 60 * 60_000;

/** The types as the server last described them. */
export function useServerTypes() {
  const { cache } = useWorkspace();
  const lasting = { staleTime: TYPES_FRESH_MS, gcTime: Infinity };
  return useQuery({ ...cache.options(calculationTypesQuery), ...lasting }, cache.client);
}

/** The project's people, among whom a checker is chosen. */
export const useMembers = (projectId: string) => useStored(membersQuery(projectId));

/** Null where the project has made none, and undefined until the phone has the project. */
export function useNationalChoices(projectId: string) {
  const saved = useProject(projectId)?.nationalChoices;
  const queued = useQueueItems(nationalChoicesWrite, { projectId }).at(-1);
  return queued?.state === 'pending' ? queued.payload.nationalChoices : saved;
}

/** A project's calculations, archived ones too, as its records and the queue leave them. */
export function useCalculations(projectId: string) {
  const { data: saved, ...held } = useRecords(calculationKind, projectId);
  const edits = useQueueItems(revisionWrite, { projectId });
  const changes = useQueueItems(changeWrite, { projectId });
  const signOffs = useQueueItems(signOffWrite, { projectId });
  const listed = useMemo(
    () => listCalculations(saved ?? [], edits, changes, signOffs),
    [saved, edits, changes, signOffs],
  );
  return { ...held, data: saved || listed.length > 0 ? listed : undefined };
}

/** One calculation, and the project's list that it is read from. */
export function useCalculation(projectId: string, calculationId: string | undefined) {
  const list = useCalculations(projectId);
  return { list, calculation: list.data?.find(({ id }) => id === calculationId) };
}

/** The newest revision that the phone holds. Given its `number`, it is fetched if there is none yet. */
export function useCurrentRevision(
  { projectId, id }: Pick<Calculation, 'projectId' | 'id'>,
  number?: number,
) {
  return useRecord(
    currentRevisionKind,
    projectId,
    id,
    number ? revisionQuery(projectId, id, number).fetch : undefined,
  );
}

/** Any revision. Only the newest is sure to be on the phone. */
export function useRevision(calculation: Calculation, number: number) {
  const current = useCurrentRevision(calculation);
  const isCurrent = number === (current.data?.number ?? calculation.currentRevision);
  const query = revisionQuery(calculation.projectId, calculation.id, number);
  const earlier = useStored(query, { enabled: !isCurrent });
  return isCurrent ? current : earlier;
}
