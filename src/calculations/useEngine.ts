import type { CalcInput, CalcRevision, InputValues } from '@quoin/contract/calculations';
import {
  postTypePreview,
  postTypeSections,
  postTypeSolve,
  postUpdate,
} from '@quoin/contract/endpoints/calculations';
import { currentRevisionKind } from '@quoin/contract/records';
import { previewOf } from '@quoin/engine/calculate';
import type { CalcType } from '@quoin/engine/defineType';
import { CALC_TYPES, describeType } from '@quoin/engine/library';
import { sectionChoices } from '@quoin/engine/sectionChoices';
import { solve } from '@quoin/engine/solve';
import type { Api } from '@/services/http/api';
import { NO_PROJECT } from '@/sync/storedProjects';
import { useLive } from '@/sync/useStored';
import { useWorkspace } from '@/sync/useWorkspace';
import type { Listed } from './listing';
import { calculationTypesQuery } from './records';
import {
  asItStands,
  concernedByUpdate,
  engineFor,
  tryInputs,
  tryUpdate,
  type Holdings,
  type TypeWork,
} from './trials';
import { useServerTypes } from './useCalculations';
import { useWorked } from './useWorked';

const TYPING_PAUSE_MS = 250;

const OWN_TYPES = CALC_TYPES.map(describeType);

/** The server's types, or else the app's own. It waits for the disk, and never for the network. */
export function useTypes() {
  const { cache } = useWorkspace();
  const { data } = useServerTypes();
  const disk = useLive([NO_PROJECT, 'types read'], () =>
    cache.peek(calculationTypesQuery).then(() => null),
  );
  return data ?? (disk.isFetched ? OWN_TYPES : undefined);
}

/** What inputs are tried against. */
export interface Subject {
  projectId: string;
  type: string;
  /** The type's inputs as they are today. Missing until the phone has read its list of types. */
  inputs: CalcInput[] | undefined;
  /** Missing where the phone cannot work this type itself. */
  engine: CalcType | undefined;
}

export function useSubject(
  { projectId, type }: Pick<Subject, 'projectId' | 'type'>,
  revision?: CalcRevision,
): Subject {
  const types = useTypes();
  const named = useServerTypes().data;
  const listed = types?.find((one) => one.type === type);
  const knowsBetter = revision && (!named || revision.typeVersion > (listed?.version ?? 0));
  const inputs = types && (knowsBetter ? revision : listed)?.inputs;
  return { projectId, type, inputs, engine: engineFor(type, named, revision) };
}

type Call = { params: { type: string }; body: { inputs: InputValues }; signal: AbortSignal };

function useWorkedOn<Answer>(
  { projectId, type, engine }: Subject,
  inputs: InputValues | undefined,
  how: {
    name: string;
    ask(api: Api, call: Call): Promise<Answer>;
    work: TypeWork<Answer>;
    pauseMs?: number;
  },
) {
  return useWorked({
    key: [projectId, how.name, type, inputs],
    ask: inputs && ((api, signal) => how.ask(api, { params: { type }, body: { inputs }, signal })),
    tryHere: inputs && engine && (() => tryInputs(engine, inputs, how.work)),
    pauseMs: how.pauseMs,
  });
}

export function usePreview(subject: Subject, inputs: InputValues | undefined) {
  return useWorkedOn(subject, inputs, {
    name: 'preview',
    ask: (api, call) => api.call(postTypePreview, call),
    work: previewOf,
    pauseMs: TYPING_PAUSE_MS,
  });
}

export function useSolution(subject: Subject, inputs: InputValues, vary: string) {
  return useWorkedOn(subject, inputs, {
    name: `solve for ${vary}`,
    ask: (api, call) => api.call(postTypeSolve, { ...call, body: { inputs, vary } }),
    work: (type, values) => solve(type, values, vary),
  });
}

export function useSections(subject: Subject, inputs: InputValues | undefined) {
  return useWorkedOn(subject, inputs, {
    name: 'sections',
    ask: async (api, call) => (await api.call(postTypeSections, call)).sections,
    work: sectionChoices,
  });
}

function useHoldings() {
  const { records, cache } = useWorkspace();
  return async function read(calculations: Listed[]): Promise<Holdings> {
    const entries = calculations.map(
      async ({ id, projectId }) =>
        [id, await records.get(currentRevisionKind, projectId, id)] as const,
    );
    const types = await cache.peek(calculationTypesQuery);
    return { types, revisions: new Map(await Promise.all(entries)) };
  };
}

/** Changes whenever a calculation's results may have. */
const stampOf = ({ id, currentRevision, edits }: Listed) => [
  id,
  currentRevision,
  edits.map(({ idempotencyKey }) => idempotencyKey),
];

/** What a calculation has to offer a link. */
export function useResults(source: Listed) {
  const readHoldings = useHoldings();
  return useWorked({
    key: [source.projectId, 'results', stampOf(source)],
    tryHere: async () => asItStands(source, await readHoldings([source])),
  });
}

/** What Update all would do. Only the phone can say while edits wait, which it cannot then save. */
export function useUpdatePreview(projectId: string, calculations: Listed[]) {
  const readHoldings = useHoldings();
  const { read } = concernedByUpdate(calculations);
  const hasWaitingEdits = read.some(({ edits }) => edits.length > 0);
  const call = { params: { id: projectId }, body: { dryRun: true } };
  const worked = useWorked({
    key: [projectId, 'update', read.map(stampOf)],
    ask: hasWaitingEdits ? undefined : (api, signal) => api.call(postUpdate, { ...call, signal }),
    tryHere: async () => tryUpdate(calculations, await readHoldings(read)),
  });
  return { ...worked, hasWaitingEdits };
}
