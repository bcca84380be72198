import * as endpoints from '@quoin/contract/endpoints/calculations';
import { z } from 'zod';
import { previewOf } from '@quoin/engine/calculate';
import { CALC_TYPES, describeType } from '@quoin/engine/library';
import { signedIn, type Caller } from '../http/access';
import { notFound } from '../http/errors';
import { readCursor, toPage } from '../http/paging';
import { route } from '../http/route';
import type { Store } from '../http/store';
import { member } from '../projects/access';
import { readProject } from '../projects/projects';
import type { Services } from '../services';
import { findCalculation, listCalculations, presentCalculation } from './calculations';
import { changeCalculation } from './change';
import { withInputs } from './engine';
import { Calculation } from './models';
import { setNationalChoices } from './nationalChoices';
import type { AuthorScope } from './recordRevision';
import { revisionReport } from './report/revisionReport';
import { listRevisions, readRevision } from './revisions';
import { createCalculation, saveRevision } from './save';
import { askForCheck, decideCheck, withdrawSignOff } from './signOff';
import { sectionSearch, valueSearch } from './tasks';
import { previewUpdate, saveUpdate } from './update';

function knownType({ type }: { type: string }) {
  if (CALC_TYPES.some((known) => known.type === type)) return { type };
  throw notFound('There is no such calculation type.');
}

type Write = Required<Caller> & { services: Services; store: Store };

function storeAsAuthor<Result>(
  { services, user, project, store }: Write,
  work: (scope: AuthorScope) => Promise<Result>,
) {
  return store((transaction) =>
    work({ db: services.db, transaction, projectId: project.id, authorId: user.id }),
  );
}

export const getCalculationTypes = route(endpoints.getCalculationTypes, {
  access: signedIn,
  handle({ query }) {
    const remaining = CALC_TYPES.slice(readCursor(query.cursor, z.int32().min(0)));
    return toPage(remaining, query.limit, (type) => CALC_TYPES.indexOf(type) + 1, describeType);
  },
});

export const postTypePreview = route(endpoints.postTypePreview, {
  access: signedIn,
  handle: ({ params, body }) => withInputs(knownType(params), body.inputs, previewOf),
});

export const postTypeSolve = route(endpoints.postTypeSolve, {
  access: signedIn,
  handle: ({ services, params, body, signal }) =>
    services.workers.run(valueSearch, { start: knownType(params), ...body }, signal),
});

export const postTypeSections = route(endpoints.postTypeSections, {
  access: signedIn,
  async handle({ services, params, body, signal }) {
    const search = { start: knownType(params), ...body };
    return { sections: await services.workers.run(sectionSearch, search, signal) };
  },
});

export const putNationalChoices = route(endpoints.putNationalChoices, {
  access: member('editor'),
  handle: (call) =>
    storeAsAuthor(call, async (scope) => {
      await setNationalChoices(scope, call.body.nationalChoices);
      return readProject(call.project, scope.transaction);
    }),
});

export const getCalculations = route(endpoints.getCalculations, {
  access: member('viewer'),
  handle: ({ project, query }) => listCalculations(project, query),
});

export const postCalculation = route(endpoints.postCalculation, {
  access: member('editor'),
  handle: (call) => storeAsAuthor(call, (scope) => createCalculation(scope, call.body)),
});

export const patchCalculation = route(endpoints.patchCalculation, {
  access: member('editor', Calculation),
  handle: (call) =>
    storeAsAuthor(call, (scope) => changeCalculation(scope, call.params.id, call.body)),
});

export const postUpdate = route(endpoints.postUpdate, {
  access: member('editor'),
  handle(call) {
    const { dryRun, note, basis } = call.body;
    if (dryRun || !note) return previewUpdate(call.project.id);
    return storeAsAuthor(call, (scope) => saveUpdate(scope, note, basis));
  },
});

export const getCalculation = route(endpoints.getCalculation, {
  access: member('viewer', Calculation),
  handle: async ({ params }) => presentCalculation(await findCalculation(params.id)),
});

export const getRevisions = route(endpoints.getRevisions, {
  access: member('viewer', Calculation),
  handle: ({ params, query }) => listRevisions(params.id, query),
});

export const getRevision = route(endpoints.getRevision, {
  access: member('viewer', Calculation),
  handle: ({ params }) => readRevision(params.id, params.number),
});

export const postRevision = route(endpoints.postRevision, {
  access: member('editor', Calculation),
  async handle(call) {
    // A revision is long and never changes, so an Idempotency-Key need keep only its number.
    const { number } = await storeAsAuthor(call, async (scope) => ({
      number: (await saveRevision(scope, call.params.id, call.body)).number,
    }));
    return readRevision(call.params.id, number);
  },
});

async function signing(
  call: Write & { params: { id: string; number: number } },
  step: (scope: AuthorScope) => Promise<void>,
) {
  await storeAsAuthor(call, step);
  return readRevision(call.params.id, call.params.number);
}

export const postCheckRequest = route(endpoints.postCheckRequest, {
  access: member('editor', Calculation),
  handle: (call) => signing(call, (scope) => askForCheck(scope, call.params, call.body)),
});

export const postCheckDecision = route(endpoints.postCheckDecision, {
  access: member('editor', Calculation),
  handle: (call) => signing(call, (scope) => decideCheck(scope, call.params, call.body)),
});

export const deleteSignOff = route(endpoints.deleteSignOff, {
  access: member('editor', Calculation),
  handle: (call) => signing(call, (scope) => withdrawSignOff(scope, call.params)),
});

export const postPreview = route(endpoints.postPreview, {
  access: member('viewer', Calculation),
  handle: async ({ params, body }) =>
    withInputs(await findCalculation(params.id), body.inputs, previewOf),
});

export const postSolve = route(endpoints.postSolve, {
  access: member('viewer', Calculation),
  async handle({ services, params, body, signal }) {
    const start = await findCalculation(params.id);
    return services.workers.run(valueSearch, { start, ...body }, signal);
  },
});

export const getReport = route(endpoints.getReport, {
  access: member('viewer', Calculation),
  handle: ({ services, project, params, signal }) =>
    revisionReport(services, project, params.id, params.number, signal),
});
