import type { Calculation, InputValues, NewCalculation } from '@quoin/contract/calculations';
import {
  postCalculation,
  postPreview,
  postSolve,
  postTypePreview,
  postTypeSolve,
} from '@quoin/contract/endpoints/calculations';
import { calculationKind, currentRevisionKind } from '@quoin/contract/records';
import { useRef } from 'react';
import { useDebounce } from 'use-debounce';
import { useDevice, useOnline } from '@/services/useServices';
import { put } from '@/sync/keptKind';
import { useRecord, useRecords } from '@/sync/useRecords';
import { useLive, useStored } from '@/sync/useStored';
import { useWorkspace } from '@/sync/useWorkspace';
import { revisionQuery } from './records';

const TYPING_PAUSE_MS = 250;

/** What inputs are tried against: a saved calculation, or a type that has none yet. */
export type Trial = { projectId: string } & ({ id: string } | { type: string });

/** A stored name: drafts made by every release are found by it. */
export const draftNameOf = (trial: Trial) =>
  trial.projectId +
  ('id' in trial ? `/calculations/${trial.id}` : `/calculation-types/${trial.type}`);

/** One calculation, and the project's list that it is read from. */
export function useCalculation(projectId: string, calculationId: string | undefined) {
  const list = useRecords(calculationKind, projectId);
  return { list, calculation: list.data?.find(({ id }) => id === calculationId) };
}

/** The newest revision that the phone holds. */
export function useCurrentRevision({ projectId, id }: Pick<Calculation, 'projectId' | 'id'>) {
  return useRecord(currentRevisionKind, projectId, id);
}

/** Any revision. Only the newest is sure to be on the phone. */
export function useRevision(calculation: Calculation, number: number) {
  const current = useCurrentRevision(calculation);
  const isCurrent = number === (current.data?.number ?? calculation.currentRevision);
  const query = revisionQuery(calculation.projectId, calculation.id, number);
  const earlier = useStored(query, { enabled: !isCurrent });
  return isCurrent ? current : earlier;
}

/** The server's outcome for exactly these inputs. A reply to earlier ones is never given. */
export function usePreview(trial: Trial, inputs: InputValues | undefined) {
  const online = useOnline();
  const typed = JSON.stringify(inputs);
  const [paused] = useDebounce(typed, TYPING_PAUSE_MS);
  const { data, error } = useLive(
    [trial.projectId, trial, 'preview', typed],
    (api, signal) => {
      const call = { body: { inputs: inputs! }, signal };
      return 'id' in trial
        ? api.call(postPreview, { ...call, params: trial })
        : api.call(postTypePreview, { ...call, params: trial });
    },
    { enabled: online && inputs !== undefined && paused === typed, staleTime: Infinity },
  );
  return { outcome: data, error };
}

export function useSolution(trial: Trial, inputs: InputValues, vary: string) {
  return useLive([trial.projectId, trial, 'solve', inputs, vary], (api, signal) => {
    const call = { body: { inputs, vary }, signal };
    return 'id' in trial
      ? api.call(postSolve, { ...call, params: trial })
      : api.call(postTypeSolve, { ...call, params: trial });
  });
}

/** Trying again with the same values uses the same key, so a lost reply makes one calculation. */
export function useCreateCalculation(projectId: string) {
  const { api, feed } = useWorkspace();
  const { ids } = useDevice();
  const keys = useRef(new Map<string, string>());

  return async function create(values: NewCalculation) {
    const content = JSON.stringify(values);
    const idempotencyKey = keys.current.get(content) ?? ids.uuid();
    keys.current.set(content, idempotencyKey);
    const call = { params: { id: projectId }, body: values, idempotencyKey };
    const { reply, position } = await api.write(postCalculation, call);
    await feed.enterReply(projectId, [put(calculationKind, reply.id, reply)], position);
    void feed.catchUp(projectId);
    return reply;
  };
}
