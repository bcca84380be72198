import * as endpoints from '@quoin/contract/endpoints/calculations';
import { z } from 'zod';
import { outcomeOf } from '@quoin/engine/calculate';
import { CALC_TYPES, describeType } from '@quoin/engine/library';
import { solve } from '@quoin/engine/solve';
import { finish } from '@quoin/engine/work';
import { signedIn } from '../http/access';
import { notFound } from '../http/errors';
import { readCursor, toPage } from '../http/paging';
import { route } from '../http/route';
import { member } from '../projects/access';
import { findCalculation, listCalculations, presentCalculation } from './calculations';
import { withInputs } from './engine';
import { Calculation } from './models';
import { revisionReport } from './report/revisionReport';
import { listRevisions, readRevision } from './revisions';
import { createCalculation, saveRevision } from './save';

function knownType({ type }: { type: string }) {
  if (CALC_TYPES.some((known) => known.type === type)) return { type };
  throw notFound('There is no such calculation type.');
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
  handle: ({ params, body }) => withInputs(knownType(params), body.inputs, outcomeOf),
});

export const postTypeSolve = route(endpoints.postTypeSolve, {
  access: signedIn,
  handle: ({ params, body }) =>
    withInputs(knownType(params), body.inputs, (type, inputs) =>
      finish(solve(type, inputs, body.vary)),
    ),
});

export const getCalculations = route(endpoints.getCalculations, {
  access: member('viewer'),
  handle: ({ project, query }) => listCalculations(project.id, query),
});

export const postCalculation = route(endpoints.postCalculation, {
  access: member('editor'),
  handle: ({ user, project, body, store }) =>
    store((transaction) =>
      createCalculation({ projectId: project.id, authorId: user.id }, body, transaction),
    ),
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
  handle: ({ user, params, body, store }) =>
    store((transaction) =>
      saveRevision({ calculationId: params.id, authorId: user.id }, body, transaction),
    ),
});

export const postPreview = route(endpoints.postPreview, {
  access: member('viewer', Calculation),
  handle: async ({ params, body }) =>
    withInputs(await findCalculation(params.id), body.inputs, outcomeOf),
});

export const postSolve = route(endpoints.postSolve, {
  access: member('viewer', Calculation),
  async handle({ params, body }) {
    const calculation = await findCalculation(params.id);
    return withInputs(calculation, body.inputs, (type, inputs) =>
      finish(solve(type, inputs, body.vary)),
    );
  },
});

export const getReport = route(endpoints.getReport, {
  access: member('viewer', Calculation),
  handle: ({ services, project, params, signal }) =>
    revisionReport(services, project, params.id, params.number, signal),
});
