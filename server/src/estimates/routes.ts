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
import { scopeOf, storeAlone } from '../procurement/scope';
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
import { isAnyLong, onThreadIfLong } from './longEstimates';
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

const reader = onThreadIfLong(member('viewer', Estimate));

export const getEstimates = route(endpoints.getEstimates, {
  access: member('viewer'),
  handle: ({ services: { db }, project, query }) => listEstimates({ db }, project.id, query),
});

export const getEstimate = route(endpoints.getEstimate, {
  access: reader,
  handle: ({ services: { db }, params }) => readEstimate({ db }, params.id),
});

export const postEstimate = route(endpoints.postEstimate, {
  access: memberOfNamedProject('editor'),
  async handle({ services: { db }, user, body, store }) {
    let saved: EstimateReply | undefined;
    const kept = await store(async (transaction) => {
      saved = await saveEstimate({ db, transaction }, user.id, body);
      return saved.lineCount <= MOST_LINES_KEPT_FOR_A_REPEAT ? saved : null;
    });
    return saved ?? kept ?? readEstimate({ db }, body.id, body.baseVersion + 1);
  },
});

export const patchEstimate = route(endpoints.patchEstimate, {
  access: onThreadIfLong(member('editor', Estimate)),
  handle: ({ services: { db }, params, body, store }) =>
    store((transaction) => changeEstimate({ db, transaction }, params.id, body)),
});

export const postEstimatePreview = route(endpoints.postEstimatePreview, {
  access: memberOfNamedProject('viewer'),
  handle: ({ services: { db }, user, body }) => previewEstimate({ db }, user.id, body),
});

export const postChangesPreview = route(endpoints.postChangesPreview, {
  access: memberOfNamedProject('viewer'),
  handle: ({ services: { db }, user, body }) => previewChanges({ db }, user.id, body),
});

export const getEstimateVersions = route(endpoints.getEstimateVersions, {
  access: reader,
  handle: ({ params, query }) => listVersions(params.id, query),
});

export const getEstimateVersion = route(endpoints.getEstimateVersion, {
  access: reader,
  handle: ({ services: { db }, params }) => readEstimate({ db }, params.id, params.number),
});

export const getVersionComparison = route(endpoints.getVersionComparison, {
  access: reader,
  async handle({ services: { db }, params, query }) {
    async function read(number: number) {
      const version = await findVersion({ db }, params.id, number);
      return {
        summary: summarise(version),
        lines: [...(await readLines({ db }, version)).values()],
      };
    }
    return compareVersions(await read(query.from), await read(query.to));
  },
});

function exportRoute(format: ExportFormat, task: typeof estimatePdf) {
  return route(endpoints.getEstimateExport[format], {
    access: reader,
    async handle({ services: { db, workers }, params, query, signal, project: membership }) {
      const project = await readProject(membership);
      const version = await findVersion({ db }, params.id, query.version);
      const read = async () => ({ estimate: await withLines({ db }, version), project });
      const name = `${project.code} v${version.number} ${version.name}.${format}`;
      return { bytes: await workers.run(task, read, signal), name };
    },
  });
}

export const getEstimatePdf = exportRoute('pdf', estimatePdf);
export const getEstimateWorkbook = exportRoute('xlsx', estimateWorkbook);

export const getQuote = route(endpoints.getQuote, {
  access: reader,
  handle: async ({ services: { db }, params, query }) =>
    toQuote(await readEstimate({ db }, params.id, query.version)),
});

/** The task is given the quote alone, so nothing of the estimate's own can reach the file. */
function quoteFileRoute(format: ExportFormat, task: typeof quotePdf) {
  return route(endpoints.getQuoteFile[format], {
    access: reader,
    async handle({ services: { db, workers }, params, query, signal, project: membership }) {
      const project = await readProject(membership);
      const version = await findVersion({ db }, params.id, query.version);
      const read = async () => {
        const quote = toQuote(await withLines({ db }, version));
        const detail = query.detail ?? quote.detail;
        return { quote: { ...quote, detail }, project, firm: await readLetterhead() };
      };
      const name = `Quote ${project.code} v${version.number} ${version.name}.${format}`;
      return { bytes: await workers.run(task, read, signal), name };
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
    if (await isAnyLong(call.services, [call.body.estimateId])) call.moveToThread();
    if (call.body.dryRun) return (await planBillFromEstimate(scopeOf(call), call.body)).preview;
    return storeAlone(call, (scope) => makeBill(scope, call.body));
  },
});
