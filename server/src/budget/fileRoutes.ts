import * as endpoints from '@quoin/contract/endpoints/budget';
import { requireAsPreviewed } from '../http/confirmation';
import { route } from '../http/route';
import { readInPool } from '../imports/readInPool';
import * as readers from '../imports/tasks';
import { importOnThread } from '../imports/turns';
import { today } from '../procurement/comparisons';
import { currencyOf } from '../procurement/currency';
import { scopeOf, storeAlone } from '../procurement/scope';
import { member } from '../projects/access';
import { readProject } from '../projects/projects';
import { readBudget, setBudget } from './budget';
import { planBudget } from './budgetImport';
import { readOrders } from './orders';
import { inOneSnapshot } from './snapshot';
import { costReport } from './tasks';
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
        await setBudget(scope, request);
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
