import { z } from 'zod';
import {
  calculationChangeSchema,
  calculationSchema,
  calculationTypeSchema,
  nationalChoicesRequestSchema,
  newCalculationSchema,
  newRevisionSchema,
  previewSchema,
  previewRequestSchema,
  revisionSchema,
  sectionChoiceSchema,
  solutionSchema,
  solveRequestSchema,
  updateRequestSchema,
  updateSchema,
} from '../calculations';
import { pageQuerySchema, pageSchema } from '../common';
import { endpoint, idParams } from '../endpoint';
import { projectSchema } from '../projects';
import { checkDecisionSchema, checkRequestSchema } from '../signOffs';

const NUMBER_MESSAGE = 'The revision must be a whole number from 1.';

const revisionParams = idParams.extend({
  number: z
    .string()
    .regex(/^[1-9]\d{0,8}$/, NUMBER_MESSAGE)
    .transform(Number),
});

const typeParams = z.object({ type: z.string() });

export const getCalculationTypes = endpoint({
  method: 'get',
  path: '/calculation-types',
  summary: 'List the calculation types, with their inputs at their defaults',
  query: pageQuerySchema,
  reply: pageSchema(calculationTypeSchema),
});

export const postTypePreview = endpoint({
  method: 'post',
  path: '/calculation-types/:type/preview',
  summary: 'Work out a calculation that has not been created yet',
  params: typeParams,
  body: previewRequestSchema,
  reply: previewSchema,
});

export const postTypeSolve = endpoint({
  method: 'post',
  path: '/calculation-types/:type/solve',
  summary: 'Find a passing value for a calculation that has not been created yet',
  params: typeParams,
  body: solveRequestSchema,
  reply: solutionSchema,
});

export const postTypeSections = endpoint({
  method: 'post',
  path: '/calculation-types/:type/sections',
  summary: 'Try every steel section, and list them with the lightest that passes first',
  params: typeParams,
  body: previewRequestSchema,
  reply: z.object({ sections: z.array(sectionChoiceSchema) }),
});

export const putNationalChoices = endpoint({
  method: 'put',
  path: '/projects/:id/national-choices',
  summary: 'Choose the national values from which a project’s new calculations start',
  body: nationalChoicesRequestSchema,
  reply: projectSchema,
});

export const getCalculations = endpoint({
  method: 'get',
  path: '/projects/:id/calculations',
  summary: 'List a project’s calculations, oldest first',
  query: pageQuerySchema,
  reply: pageSchema(calculationSchema),
});

export const postCalculation = endpoint({
  method: 'post',
  path: '/projects/:id/calculations',
  summary: 'Create a calculation at revision 1',
  body: newCalculationSchema,
  status: 201,
  reply: calculationSchema,
});

export const getCalculation = endpoint({
  method: 'get',
  path: '/calculations/:id',
  summary: 'Read a calculation',
  reply: calculationSchema,
});

export const patchCalculation = endpoint({
  method: 'patch',
  path: '/calculations/:id',
  summary: 'Rename, archive or restore a calculation',
  body: calculationChangeSchema,
  reply: calculationSchema,
});

export const postUpdate = endpoint({
  method: 'post',
  path: '/projects/:id/calculation-updates',
  summary: 'Preview or save a new revision of every calculation that is out of date',
  body: updateRequestSchema,
  reply: updateSchema,
});

export const getRevisions = endpoint({
  method: 'get',
  path: '/calculations/:id/revisions',
  summary: 'List a calculation’s revisions, newest first',
  query: pageQuerySchema,
  reply: pageSchema(revisionSchema),
});

export const getRevision = endpoint({
  method: 'get',
  path: '/calculations/:id/revisions/:number',
  summary: 'Read a revision',
  params: revisionParams,
  reply: revisionSchema,
});

export const postRevision = endpoint({
  method: 'post',
  path: '/calculations/:id/revisions',
  summary: 'Save changed inputs as the next revision',
  body: newRevisionSchema,
  status: 201,
  reply: revisionSchema,
});

export const postCheckRequest = endpoint({
  method: 'post',
  path: '/calculations/:id/revisions/:number/check-request',
  summary: 'Ask a colleague to check a revision',
  params: revisionParams,
  body: checkRequestSchema,
  reply: revisionSchema,
});

export const postCheckDecision = endpoint({
  method: 'post',
  path: '/calculations/:id/revisions/:number/decision',
  summary: 'Sign a colleague’s revision as checked, or return it',
  params: revisionParams,
  body: checkDecisionSchema,
  reply: revisionSchema,
});

export const deleteSignOff = endpoint({
  method: 'delete',
  path: '/calculations/:id/revisions/:number/sign-off',
  summary: 'Withdraw your own request, sign-off or return',
  params: revisionParams,
  reply: revisionSchema,
});

export const postPreview = endpoint({
  method: 'post',
  path: '/calculations/:id/preview',
  summary: 'Work out changed inputs without saving them',
  body: previewRequestSchema,
  reply: previewSchema,
});

export const postSolve = endpoint({
  method: 'post',
  path: '/calculations/:id/solve',
  summary: 'Find the nearest buildable value of one input at which every check passes',
  body: solveRequestSchema,
  reply: solutionSchema,
});

export const getReport = endpoint({
  method: 'get',
  path: '/calculations/:id/revisions/:number/report.pdf',
  summary: 'Download a revision’s report',
  params: revisionParams,
  reply: 'application/pdf',
});
