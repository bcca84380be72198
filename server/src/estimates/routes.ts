import * as endpoints from '@quoin/contract/endpoints/estimates';
import { estimatePreviewSchema, type ExportFormat } from '@quoin/contract/estimates';
import type { Role } from '@quoin/contract/projects';
import { parse } from '../http/errors';
import { route } from '../http/route';
import { member, memberBy } from '../projects/access';
import { Project } from '../projects/models';
import { readProject } from '../projects/projects';
import { listEstimates, readEstimate } from './estimates';
import { estimatePdf, estimateWorkbook } from './export/tasks';
import { Estimate } from './models';
import { previewEstimate, saveEstimate } from './save';

const namesProject = estimatePreviewSchema.pick({ projectId: true });

function memberOfNamedProject(needed: Role) {
  return memberBy(needed, ({ body }) => ({
    model: Project,
    id: parse(namesProject, body).projectId,
  }));
}

export const getEstimates = route(endpoints.getEstimates, {
  access: member('viewer'),
  handle: ({ project, query }) => listEstimates(project.id, query),
});

export const getEstimate = route(endpoints.getEstimate, {
  access: member('viewer', Estimate),
  handle: ({ services, params }) => readEstimate(services.db, params.id),
});

export const postEstimate = route(endpoints.postEstimate, {
  access: memberOfNamedProject('editor'),
  handle: ({ services, user, body, store }) =>
    store((transaction) => saveEstimate(services.db, user.id, body, transaction)),
});

export const postEstimatePreview = route(endpoints.postEstimatePreview, {
  access: memberOfNamedProject('viewer'),
  handle: ({ user, body }) => previewEstimate(user.id, body),
});

function exportRoute(format: ExportFormat, task: typeof estimatePdf) {
  return route(endpoints.getEstimateExport[format], {
    access: member('viewer', Estimate),
    async handle({ services, params, signal, project: membership }) {
      const project = await readProject(membership);
      let name = '';
      const read = async () => {
        const estimate = await readEstimate(services.db, params.id);
        name = `${project.code} v${estimate.serverVersion} ${estimate.name}.${format}`;
        return { estimate, project };
      };
      const bytes = await services.workers.run(task, read, signal);
      return { bytes, name };
    },
  });
}

export const getEstimatePdf = exportRoute('pdf', estimatePdf);
export const getEstimateWorkbook = exportRoute('xlsx', estimateWorkbook);
