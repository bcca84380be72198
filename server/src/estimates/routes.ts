import { pageQuerySchema, pageSchema } from '@quoin/contract/common';
import {
  estimatePreviewSchema,
  estimateRequestSchema,
  estimateSchema,
  estimateSummarySchema,
  EXPORT_TYPES,
  type ExportFormat,
} from '@quoin/contract/estimates';
import type { Role } from '@quoin/contract/projects';
import { parse } from '../http/errors';
import { route } from '../http/route';
import { member, memberBy } from '../projects/access';
import { Project } from '../projects/models';
import { readProject } from '../projects/projects';
import { listEstimates, readEstimate } from './estimates';
import { writePdf } from './export/pdf';
import { writeWorkbook } from './export/workbook';
import { Estimate } from './models';
import { previewEstimate, saveEstimate } from './save';

const namesProject = estimatePreviewSchema.pick({ projectId: true });

function memberOfNamedProject(needed: Role) {
  return memberBy(needed, ({ body }) => ({
    model: Project,
    id: parse(namesProject, body).projectId,
  }));
}

export const getEstimates = route({
  method: 'get',
  path: '/projects/:id/estimates',
  summary: 'List a project’s estimates without their lines, newest first',
  access: member('viewer'),
  query: pageQuerySchema,
  reply: pageSchema(estimateSummarySchema),
  handle: ({ project, query }) => listEstimates(project.id, query),
});

export const getEstimate = route({
  method: 'get',
  path: '/estimates/:id',
  summary: 'Read an estimate, and where the cost book has moved since its lines were priced',
  access: member('viewer', Estimate),
  reply: estimateSchema,
  handle: ({ services, params }) => readEstimate(services.db, params.id),
});

export const postEstimate = route({
  method: 'post',
  path: '/estimates',
  summary: 'Price and save a whole estimate; baseVersion 0 creates it',
  access: memberOfNamedProject('editor'),
  body: estimateRequestSchema,
  reply: estimateSchema,
  handle: ({ services, user, body, store }) =>
    store((transaction) => saveEstimate(services.db, user.id, body, transaction)),
});

export const postEstimatePreview = route({
  method: 'post',
  path: '/estimates/preview',
  summary: 'Price an estimate as a save would, and store nothing',
  access: memberOfNamedProject('viewer'),
  body: estimatePreviewSchema,
  reply: estimateSchema,
  handle: ({ user, body }) => previewEstimate(user.id, body),
});

function exportRoute(format: ExportFormat, write: typeof writePdf) {
  return route({
    method: 'get',
    path: `/estimates/:id/export.${format}`,
    summary: `Download an estimate as ${format.toUpperCase()}`,
    access: member('viewer', Estimate),
    reply: EXPORT_TYPES[format],
    async handle({ services, params, project: membership }) {
      const project = await readProject(membership);
      const estimate = await readEstimate(services.db, params.id);
      const name = `${project.code} v${estimate.serverVersion} ${estimate.name}.${format}`;
      return { bytes: await write(estimate, project), name };
    },
  });
}

export const getEstimatePdf = exportRoute('pdf', writePdf);
export const getEstimateWorkbook = exportRoute('xlsx', writeWorkbook);
