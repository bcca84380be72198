import * as endpoints from '@quoin/contract/endpoints/estimates';
import {
  estimatePreviewSchema,
  type Estimate as EstimateReply,
  type ExportFormat,
} from '@quoin/contract/estimates';
import type { Role } from '@quoin/contract/projects';
import { readLetterhead } from '../firm/firm';
import { parse } from '../http/errors';
import { route } from '../http/route';
import { moveIfManyRows } from '../procurement/rows';
import { scopeOf, storeAlone, type Scope } from '../procurement/scope';
import { member, memberBy } from '../projects/access';
import { Project } from '../projects/models';
import { readProject } from '../projects/projects';
import { compareVersions } from './comparison';
import {
  findVersion,
  listEstimates,
  listVersions,
  readEstimate,
  summarise,
  withLines,
} from './estimates';
import { estimatePdf, estimateWorkbook, quotePdf, quoteWorkbook } from './export/tasks';
import { readLines } from './lines';
import { moveIfLong } from './longEstimates';
import { Estimate } from './models';
import { previewChanges, previewEstimate } from './preview';
import { toQuote } from './quote';
import { changeEstimate, saveEstimate } from './save';
import { makeBill, planBillFromEstimate } from './toBill';
import { makeBudget, previewBudget } from './toBudget';

/** A repeat of a longer save is answered from the version that it made, which never changes. */
const MOST_LINES_KEPT_FOR_A_REPEAT = 50;

const namesProject = estimatePreviewSchema.pick({ projectId: true });

function memberOfNamedProject(needed: Role) {
  return memberBy(needed, ({ body }) => ({
    model: Project,
    id: parse(namesProject, body).projectId,
  }));
}

const reader = member('viewer', Estimate);

export const getEstimates = route(endpoints.getEstimates, {
  access: member('viewer'),
  handle: ({ services: { db }, project, query }) => listEstimates({ db }, project.id, query),
});

export const getEstimate = route(endpoints.getEstimate, {
  access: reader,
  handle: (call) => readEstimate(scopeOf(call), call.params.id),
});

export const postEstimate = route(endpoints.postEstimate, {
  access: memberOfNamedProject('editor'),
  async handle(call) {
    const { user, body, store } = call;
    let saved: EstimateReply | undefined;
    const kept = await store(async (transaction) => {
      saved = await saveEstimate({ ...scopeOf(call), transaction }, user.id, body);
      return saved.lineCount <= MOST_LINES_KEPT_FOR_A_REPEAT ? saved : null;
    });
    return saved ?? kept ?? readEstimate(scopeOf(call), body.id, body.baseVersion + 1);
  },
});

export const patchEstimate = route(endpoints.patchEstimate, {
  access: member('editor', Estimate),
  handle: (call) =>
    call.store((transaction) =>
      changeEstimate({ ...scopeOf(call), transaction }, call.params.id, call.body),
    ),
});

export const postEstimatePreview = route(endpoints.postEstimatePreview, {
  access: memberOfNamedProject('viewer'),
  handle: (call) => previewEstimate(scopeOf(call), call.user.id, call.body),
});

export const postChangesPreview = route(endpoints.postChangesPreview, {
  access: memberOfNamedProject('viewer'),
  handle: (call) => previewChanges(scopeOf(call), call.user.id, call.body),
});

export const getEstimateVersions = route(endpoints.getEstimateVersions, {
  access: reader,
  handle: ({ params, query }) => listVersions(params.id, query),
});

export const getEstimateVersion = route(endpoints.getEstimateVersion, {
  access: reader,
  handle: (call) => readEstimate(scopeOf(call), call.params.id, call.params.number),
});

export const getVersionComparison = route(endpoints.getVersionComparison, {
  access: reader,
  async handle(call) {
    const { params, query } = call;
    async function read(number: number) {
      const version = await findVersion(scopeOf(call), params.id, number);
      return {
        summary: summarise(version),
        lines: [...(await readLines(scopeOf(call), version)).values()],
      };
    }
    return compareVersions(await read(query.from), await read(query.to));
  },
});

/** A long one moves the request now, before its task has waited for a thread. */
async function findVersionToPrint(scope: Scope, id: string, number?: number) {
  const version = await findVersion(scope, id, number);
  moveIfLong(scope, version);
  return version;
}

function exportRoute(format: ExportFormat, task: typeof estimatePdf) {
  return route(endpoints.getEstimateExport[format], {
    access: reader,
    async handle(call) {
      const { services, params, query, signal } = call;
      const project = await readProject(call.project);
      const version = await findVersionToPrint(scopeOf(call), params.id, query.version);
      const read = async () => ({ estimate: await withLines(scopeOf(call), version), project });
      const name = `${project.code} v${version.number} ${version.name}.${format}`;
      return { bytes: await services.workers.run(task, read, signal), name };
    },
  });
}

export const getEstimatePdf = exportRoute('pdf', estimatePdf);
export const getEstimateWorkbook = exportRoute('xlsx', estimateWorkbook);

export const getQuote = route(endpoints.getQuote, {
  access: reader,
  handle: async (call) =>
    toQuote(await readEstimate(scopeOf(call), call.params.id, call.query.version)),
});

/** The task is given the quote alone, so nothing of the estimate's own can reach the file. */
function quoteFileRoute(format: ExportFormat, task: typeof quotePdf) {
  return route(endpoints.getQuoteFile[format], {
    access: reader,
    async handle(call) {
      const { services, params, query, signal } = call;
      const project = await readProject(call.project);
      const version = await findVersionToPrint(scopeOf(call), params.id, query.version);
      const read = async () => {
        const quote = toQuote(await withLines(scopeOf(call), version));
        const detail = query.detail ?? quote.detail;
        return { quote: { ...quote, detail }, project, firm: await readLetterhead() };
      };
      const name = `Quote ${project.code} v${version.number} ${version.name}.${format}`;
      return { bytes: await services.workers.run(task, read, signal), name };
    },
  });
}

export const getQuotePdf = quoteFileRoute('pdf', quotePdf);
export const getQuoteWorkbook = quoteFileRoute('xlsx', quoteWorkbook);

export const getBudgetPreview = route(endpoints.getBudgetPreview, {
  access: reader,
  handle: (call) => previewBudget(scopeOf(call), { ...call.query, estimateId: call.params.id }),
});

export const postBudgetFromEstimate = route(endpoints.postBudgetFromEstimate, {
  access: member('approver'),
  handle: (call) => storeAlone(call, (scope) => makeBudget(scope, call.body)),
});

export const postBillFromEstimate = route(endpoints.postBillFromEstimate, {
  access: member('approver'),
  async handle(call) {
    await moveIfManyRows(scopeOf(call));
    if (call.body.dryRun) return (await planBillFromEstimate(scopeOf(call), call.body)).preview;
    return storeAlone(call, (scope) => makeBill(scope, call.body));
  },
});
