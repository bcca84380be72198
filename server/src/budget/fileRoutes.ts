import * as endpoints from '@quoin/contract/endpoints/budget';
import { readLetterhead } from '../firm/firm';
import { requireAsPreviewed } from '../http/confirmation';
import { route } from '../http/route';
import { readInPool } from '../imports/readInPool';
import * as readers from '../imports/tasks';
import { importOnThread } from '../imports/turns';
import { today } from '../procurement/comparisons';
import { currencyOf } from '../procurement/currency';
import { readPackageTexts } from '../procurement/linePages';
import { scopeOf, storeAlone, type Scope } from '../procurement/scope';
import { member } from '../projects/access';
import { readProject } from '../projects/projects';
import { readBudget, setBudget } from './budget';
import { planBudget } from './budgetImport';
import { PurchaseOrder, Variation } from './models';
import { findOrderedAward, readOrder, readOrders } from './orders';
import { inOneSnapshot } from './snapshot';
import { costReport, orderPdf } from './tasks';
import { readVariations } from './variations';
import { readWeeks } from './weeks';

export const postBudgetImport = route(endpoints.postBudgetImport, {
  access: member('approver'),
  handle: (call) =>
    importOnThread(call, async () => {
      const { body } = call;
      const currency = await currencyOf(scopeOf(call));
      const file = await readInPool(call, readers.budget, call.file.path, { ...body, currency });
      if (body.dryRun) return (await planBudget(scopeOf(call), file, body.wholeEdition)).preview;
      return storeAlone(call, async (scope) => {
        const { request, report, preview } = await planBudget(scope, file, body.wholeEdition);
        requireAsPreviewed(body.confirm, () => preview);
        await setBudget(scope, request, 'imported the budget from a file');
        return report;
      });
    }),
});

export const getCostReport = route(endpoints.getCostReport, {
  access: member('viewer'),
  async handle(call) {
    const project = await readProject(call.project);
    const date = today();
    const read = () =>
      inOneSnapshot(scopeOf(call), async (scope) => ({
        project,
        date,
        budget: await readBudget(scope),
        orders: await readOrders(scope),
        variations: await readVariations(scope),
        weeks: await readWeeks(scope),
      }));
    const bytes = await call.services.workers.run(costReport, read, call.signal);
    return { bytes, name: `${project.code} Cost report ${date}.xlsx` };
  },
});

/** The accepted quotation alone, so that no rival's price can reach its supplier. */
async function readOrdered(scope: Scope, orderId: string) {
  const award = await findOrderedAward(scope, orderId);
  const quotation = award?.record.quotations.find(({ id }) => id === award.quotationId);
  if (!award || !quotation) return null;
  const texts = await readPackageTexts(scope, { ...award.record, quotations: [quotation] });
  return { quotation, texts };
}

export const getOrderPdf = route(endpoints.getOrderPdf, {
  access: member('viewer', PurchaseOrder),
  async handle(call) {
    const { id } = call.params;
    const project = await readProject(call.project);
    const sums = await inOneSnapshot(scopeOf(call), async (scope) => ({
      order: await readOrder(scope, id),
      variations: await Variation.findAll({
        attributes: ['number', 'description', 'amount'],
        where: { purchaseOrderId: id, status: 'accepted' },
        order: ['number'],
        raw: true,
        transaction: scope.transaction,
      }),
    }));
    const read = async () => ({
      ...{ ...sums, project },
      firm: await readLetterhead(),
      ordered: await readOrdered(scopeOf(call), id),
    });
    const bytes = await call.services.workers.run(orderPdf, read, call.signal);
    return {
      bytes,
      name: `Order ${project.code}-${sums.order.number} ${sums.order.supplierName}.pdf`,
    };
  },
});
