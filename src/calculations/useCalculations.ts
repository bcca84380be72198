import {
  calculationSchema,
  outcomeSchema,
  solutionSchema,
  type Calculation,
  type InputValues,
  type NewCalculation,
} from '@quoin/contract/calculations';
import { useRef, useState } from 'react';
import { useDebounce } from 'use-debounce';
import { useDevice, useOnline } from '@/services/useServices';
import { useLive, useStored } from '@/sync/useStored';
import { useWorkspace } from '@/sync/useWorkspace';
import {
  cacheNewCalculation,
  calculationsQuery,
  newestHeldRevision,
  revisionQuery,
} from './records';

const TYPING_PAUSE_MS = 250;

/** What inputs are tried against: a saved calculation, or a type that has none yet. */
export interface Trial {
  projectId: string;
  path: `/calculations/${string}` | `/calculation-types/${string}`;
}

/** One calculation, and the project's list that it is read from. */
export function useCalculation(projectId: string, calculationId: string | undefined) {
  const list = useStored(calculationsQuery(projectId));
  return { list, calculation: list.data?.find(({ id }) => id === calculationId) };
}

export function useCurrentRevision(calculation: Calculation) {
  const { cache } = useWorkspace();
  const { projectId, id, currentRevision } = calculation;
  const { data, error, refetch } = useStored(revisionQuery(projectId, id, currentRevision));
  const held = useLive(
    [projectId, 'newest held revision', id, currentRevision],
    () => newestHeldRevision(cache, calculation),
    { enabled: !data, gcTime: 0 },
  );
  const newest = data ?? held.data ?? undefined;

  // The last one stays while a colleague's newer one loads, or an open form would be thrown away.
  const [last, setLast] = useState(newest);
  if (newest && newest !== last) setLast(newest);
  return { data: newest ?? last, error, refetch };
}

/** The server's outcome for exactly these inputs. A reply to earlier ones is never given. */
export function usePreview({ projectId, path }: Trial, inputs: InputValues | undefined) {
  const online = useOnline();
  const typed = JSON.stringify(inputs);
  const [paused] = useDebounce(typed, TYPING_PAUSE_MS);
  const { data, error } = useLive(
    [projectId, path, 'preview', typed],
    (api, signal) => api.post(`${path}/preview`, outcomeSchema, { inputs }, { signal }),
    { enabled: online && inputs !== undefined && paused === typed, staleTime: Infinity },
  );
  return { outcome: data, error };
}

export function useSolution({ projectId, path }: Trial, inputs: InputValues, vary: string) {
  return useLive([projectId, path, 'solve', inputs, vary], (api, signal) =>
    api.post(`${path}/solve`, solutionSchema, { inputs, vary }, { signal }),
  );
}

/** Trying again with the same values uses the same key, so a lost reply makes one calculation. */
export function useCreateCalculation(projectId: string) {
  const { api, cache } = useWorkspace();
  const { ids } = useDevice();
  const keys = useRef(new Map<string, string>());

  return async function create(values: NewCalculation) {
    const content = JSON.stringify(values);
    const idempotencyKey = keys.current.get(content) ?? ids.uuid();
    keys.current.set(content, idempotencyKey);
    const path = `/projects/${projectId}/calculations`;
    const created = await api.post(path, calculationSchema, values, { idempotencyKey });
    await cacheNewCalculation(cache, created);
    return created;
  };
}
