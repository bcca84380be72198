import { groupBySection } from '@quoin/contract/estimates';
import { findVersionToBuild } from '../../estimates/estimates';
import { Estimate } from '../../estimates/models';
import { getEstimateVersion, postBillFromEstimate } from '../../estimates/routes';
import { sumLines } from '../../estimates/totals';
import { scopeOf } from '../../procurement/scope';
import { approvers, PROJECT, type ProjectVisit } from '../audiences';
import { sectionChoices } from '../choices';
import type { Texts } from '../forms';
import { billAnswers } from '../imports/answers';
import { page } from '../page';
import { findProjectRecord } from '../projectRecord';

const TICK = 'section.';

function makeBill({ call, project, params }: ProjectVisit, typed: Texts, dryRun: boolean) {
  const sectionIds = Object.keys(typed).flatMap((name) =>
    name.startsWith(TICK) ? [name.slice(TICK.length) || null] : [],
  );
  const body = { ...typed, ...billAnswers(typed), estimateId: params.id, sectionIds, dryRun };
  return call(postBillFromEstimate, project.id, { body });
}

export const tender = page({
  path: `${PROJECT}/estimates/:id/tender`,
  audience: approvers,
  view: 'tender',
  async load(visit, typed) {
    const { id } = await findProjectRecord(visit, Estimate);
    const version =
      typed?.version ??
      visit.query.version ??
      String((await findVersionToBuild(scopeOf(visit), id)).number);
    const estimate = await visit.call(getEstimateVersion, id, { params: { id, number: version } });
    const billed = new Set(await sectionChoices(visit));
    const sections = groupBySection(estimate).flatMap(({ section, lines }) => {
      const defined = lines.filter(({ kind }) => kind !== 'provisional');
      const provisional = lines.filter(({ kind }) => kind === 'provisional');
      if (lines.length === 0) return [];
      return {
        field: TICK + (section?.id ?? ''),
        name: section?.name ?? (estimate.sections.length > 0 ? 'General items' : 'Every line'),
        costCode: section?.costCode,
        isBilled: section && billed.has(section.name),
        lineCount: defined.length,
        total: sumLines(defined),
        provisional: provisional.length > 0 && sumLines(provisional),
      };
    });
    const report = typed?.confirm ? await makeBill(visit, typed, true) : undefined;
    const only = sections.length === 1 && { [sections[0]!.field]: 'on' };
    const values = {
      ...(typed ?? only),
      version,
      ...(report && { name: typed?.replace ?? typed?.name, confirm: report.confirm }),
    };
    return { estimate, sections, report, values };
  },
  async submit(visit, typed) {
    // A form that is refused is shown again without a preview.
    const { confirm } = typed;
    typed.confirm = undefined;
    const preview = await makeBill(visit, typed, true);
    typed.confirm = preview.confirm;
    // A new bill is all on the form. One that touches another bill is shown first.
    const touchesAnother = preview.replaces || preview.overlaps.length > 0;
    if (touchesAnother && confirm !== preview.confirm) return undefined;

    const { billId, name, rowCount, total } = await makeBill(visit, typed, false);
    const { count, money } = visit.write;
    const notice = `The bill ${name} is made: ${count(rowCount, 'row')}, ${money(total)}.`;
    return { to: `${visit.home}/bills/${billId}/enquiry`, notice };
  },
});
