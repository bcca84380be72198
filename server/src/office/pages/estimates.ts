import { groupBySection } from '@quoin/contract/estimates';
import { KIND_NOTES, percentNote, rateSource } from '../../estimates/export/wording';
import * as routes from '../../estimates/routes';
import { notFound } from '../../http/errors';
import { approvers, members, PROJECT, type ProjectVisit } from '../audiences';
import { download } from '../download';
import { page } from '../page';

export const quotePdf = download(routes.getQuotePdf);
export const quoteWorkbook = download(routes.getQuoteWorkbook);
export const internalPdf = download(routes.getEstimatePdf);
export const internalWorkbook = download(routes.getEstimateWorkbook);

function requireOwn({ project }: ProjectVisit, estimate: { projectId: string }) {
  if (estimate.projectId !== project.id) throw notFound();
}

export const estimates = page({
  path: `${PROJECT}/estimates`,
  audience: members,
  view: 'estimates',
  load: async ({ call, project, query }) => ({
    list: await call(routes.getEstimates, project.id, { query }),
  }),
});

export const estimate = page({
  path: `${PROJECT}/estimates/:id`,
  audience: members,
  view: 'estimate',
  async load(visit) {
    const {
      call,
      params: { id },
      query,
    } = visit;
    const shown = await (query.version
      ? call(routes.getEstimateVersion, id, { params: { id, number: query.version } })
      : call(routes.getEstimate, id));
    requireOwn(visit, shown);
    const rows = groupBySection(shown).flatMap(({ section, lines }) => {
      const heading = section && [
        section.costCode,
        section.name,
        visit.write.money(section.subtotal),
      ];
      return lines.map((line) => ({
        ...line,
        section: heading?.filter(Boolean).join(' · ') ?? null,
        remarks: [line.code, KIND_NOTES[line.kind], line.note].filter(Boolean).join(' · '),
        source: rateSource(line),
      }));
    });
    const versions = await call(routes.getEstimateVersions, id, { query });
    return { estimate: shown, rows, versions, percentNote };
  },
});

export const budgetFromEstimate = page({
  path: `${PROJECT}/estimates/:id/budget`,
  audience: approvers,
  view: 'estimateBudget',
  async load(visit) {
    const preview = await visit.call(routes.getBudgetPreview, visit.params.id, {
      query: visit.query,
    });
    requireOwn(visit, preview.estimate);
    return { preview, values: { confirm: preview.confirm } };
  },
  async submit({ call, project, params, query, home }, { confirm }) {
    const body = { estimateId: params.id, version: query.version, confirm };
    await call(routes.postBudgetFromEstimate, project.id, { body });
    return { to: `${home}/budget`, notice: 'The budget is set from the estimate.' };
  },
});

function whichEstimate(from: 'Bills' | 'Budget', leadsTo: string) {
  return page({
    path: `${PROJECT}/${from.toLowerCase()}/from-estimate`,
    audience: approvers,
    view: 'whichEstimate',
    load: async ({ call, project, query }) => ({
      ...{ from, leadsTo },
      list: await call(routes.getEstimates, project.id, { query }),
    }),
  });
}

export const estimateForBudget = whichEstimate('Budget', '/budget');
export const estimateForBill = whichEstimate('Bills', '/tender');
