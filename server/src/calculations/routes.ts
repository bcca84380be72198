import {
  calculationSchema,
  calculationTypeSchema,
  newCalculationSchema,
  newRevisionSchema,
  outcomeSchema,
  previewRequestSchema,
  revisionSchema,
  solutionSchema,
  solveRequestSchema,
} from '@quoin/contract/calculations';
import { pageQuerySchema, pageSchema } from '@quoin/contract/common';
import { z } from 'zod';
import { outcomeOf } from '@quoin/engine/calculate';
import { CALC_TYPES, describeType } from '@quoin/engine/library';
import { solve } from '@quoin/engine/solve';
import { signedIn } from '../http/access';
import { readCursor, toPage } from '../http/paging';
import { idParams, route } from '../http/route';
import { member } from '../projects/access';
import { findCalculation, listCalculations, presentCalculation } from './calculations';
import { withInputs } from './engine';
import { Calculation } from './models';
import { revisionReport } from './report/revisionReport';
import { listRevisions, readRevision } from './revisions';
import { createCalculation, saveRevision } from './save';

const NUMBER_MESSAGE = 'The revision must be a whole number from 1.';

const revisionParams = idParams.extend({
  number: z
    .string()
    .regex(/^[1-9]\d{0,8}$/, NUMBER_MESSAGE)
    .transform(Number),
});

const typeParams = z.object({
  type: z.enum(
    CALC_TYPES.map(({ type }) => type),
    'There is no such calculation type.',
  ),
});

export const getCalculationTypes = route({
  method: 'get',
  path: '/calculation-types',
  summary: 'List the calculation types, with their inputs at their defaults',
  access: signedIn,
  query: pageQuerySchema,
  reply: pageSchema(calculationTypeSchema),
  handle({ query }) {
    const remaining = CALC_TYPES.slice(readCursor(query.cursor, z.int32().min(0)));
    return toPage(remaining, query.limit, (type) => CALC_TYPES.indexOf(type) + 1, describeType);
  },
});

export const postTypePreview = route({
  method: 'post',
  path: '/calculation-types/:type/preview',
  summary: 'Work out a calculation that has not been created yet',
  access: signedIn,
  params: typeParams,
  body: previewRequestSchema,
  reply: outcomeSchema,
  handle: ({ params, body }) => withInputs(params, body.inputs, outcomeOf),
});

export const postTypeSolve = route({
  method: 'post',
  path: '/calculation-types/:type/solve',
  summary: 'Find a passing value for a calculation that has not been created yet',
  access: signedIn,
  params: typeParams,
  body: solveRequestSchema,
  reply: solutionSchema,
  handle: ({ params, body }) =>
    withInputs(params, body.inputs, (type, inputs) => solve(type, inputs, body.vary)),
});

export const getCalculations = route({
  method: 'get',
  path: '/projects/:id/calculations',
  summary: 'List a project’s calculations, oldest first',
  access: member('viewer'),
  query: pageQuerySchema,
  reply: pageSchema(calculationSchema),
  handle: ({ project, query }) => listCalculations(project.id, query),
});

export const postCalculation = route({
  method: 'post',
  path: '/projects/:id/calculations',
  summary: 'Create a calculation at revision 1',
  access: member('editor'),
  body: newCalculationSchema,
  status: 201,
  reply: calculationSchema,
  handle: ({ user, project, body, store }) =>
    store((transaction) =>
      createCalculation({ projectId: project.id, authorId: user.id }, body, transaction),
    ),
});

export const getCalculation = route({
  method: 'get',
  path: '/calculations/:id',
  summary: 'Read a calculation',
  access: member('viewer', Calculation),
  reply: calculationSchema,
  handle: async ({ params }) => presentCalculation(await findCalculation(params.id)),
});

export const getRevisions = route({
  method: 'get',
  path: '/calculations/:id/revisions',
  summary: 'List a calculation’s revisions, newest first',
  access: member('viewer', Calculation),
  query: pageQuerySchema,
  reply: pageSchema(revisionSchema),
  handle: ({ params, query }) => listRevisions(params.id, query),
});

export const getRevision = route({
  method: 'get',
  path: '/calculations/:id/revisions/:number',
  summary: 'Read a revision',
  access: member('viewer', Calculation),
  params: revisionParams,
  reply: revisionSchema,
  handle: ({ params }) => readRevision(params.id, params.number),
});

export const postRevision = route({
  method: 'post',
  path: '/calculations/:id/revisions',
  summary: 'Save changed inputs as the next revision',
  access: member('editor', Calculation),
  body: newRevisionSchema,
  status: 201,
  reply: revisionSchema,
  handle: ({ user, params, body, store }) =>
    store((transaction) =>
      saveRevision({ calculationId: params.id, authorId: user.id }, body, transaction),
    ),
});

export const postPreview = route({
  method: 'post',
  path: '/calculations/:id/preview',
  summary: 'Work out changed inputs without saving them',
  access: member('viewer', Calculation),
  body: previewRequestSchema,
  reply: outcomeSchema,
  handle: async ({ params, body }) =>
    withInputs(await findCalculation(params.id), body.inputs, outcomeOf),
});

export const postSolve = route({
  method: 'post',
  path: '/calculations/:id/solve',
  summary: 'Find the nearest buildable value of one input at which every check passes',
  access: member('viewer', Calculation),
  body: solveRequestSchema,
  reply: solutionSchema,
  async handle({ params, body }) {
    const calculation = await findCalculation(params.id);
    return withInputs(calculation, body.inputs, (type, inputs) => solve(type, inputs, body.vary));
  },
});

export const getReport = route({
  method: 'get',
  path: '/calculations/:id/revisions/:number/report.pdf',
  summary: 'Download a revision’s report',
  access: member('viewer', Calculation),
  params: revisionParams,
  reply: 'application/pdf',
  handle: ({ project, params }) => revisionReport(project, params.id, params.number),
});
