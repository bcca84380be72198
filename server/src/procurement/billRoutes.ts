import * as endpoints from '@quoin/contract/endpoints/boq';
import { billImportSchema } from '@quoin/contract/boq';
import { requireAsPreviewed, toPreview } from '../http/confirmation';
import { parse } from '../http/errors';
import { route } from '../http/route';
import { readInPool } from '../imports/readInPool';
import * as readers from '../imports/tasks';
import { importOnThread } from '../imports/turns';
import { member } from '../projects/access';
import { renameBill, restoreBill, withdrawBill } from './billChanges';
import { storeBill } from './billImport';
import { effectOfBill, planBill, reportBill, type BillPlan } from './billPlan';
import { listBills, summariseBills } from './bills';
import { listCorrections } from './corrections';
import { currencyOf } from './currency';
import { Bill, BoqRow } from './models';
import { acceptRows, decideRow, reopenRow } from './rowDecisions';
import { listRows, moveIfManyRows } from './rows';
import { scopeOf, storeAlone, storeAlongside, type Scope } from './scope';

export const getBoqRows = route(endpoints.getBoqRows, {
  access: member('viewer'),
  handle: (call) => listRows(scopeOf(call), call.query),
});

export const getBoqSummary = route(endpoints.getBoqSummary, {
  access: member('viewer'),
  handle: (call) => summariseBills(scopeOf(call)),
});

export const postRowDecision = route(endpoints.postRowDecision, {
  access: member('approver', BoqRow),
  handle: (call) => storeAlongside(call, (scope) => decideRow(scope, call.params.id, call.body)),
});

export const postBoqAcceptance = route(endpoints.postBoqAcceptance, {
  access: member('approver'),
  handle: (call) => storeAlongside(call, (scope) => acceptRows(scope, call.body)),
});

export const postRowReopen = route(endpoints.postRowReopen, {
  access: member('approver', BoqRow),
  handle: (call) => storeAlone(call, (scope) => reopenRow(scope, call.params.id)),
});

export const postBoqImport = route(endpoints.postBoqImport, {
  access: member('approver'),
  handle: (call) =>
    importOnThread(call, async () => {
      await moveIfManyRows(scopeOf(call));
      const { body, file } = call;
      const name = body.name || parse(billImportSchema, { name: file.name }).name || 'Bill';
      const bill = await readInPool(call, readers.bill, file.path, {
        ...body,
        currency: await currencyOf(scopeOf(call)),
      });
      const plan = (scope: Scope) => planBill(scope, name, bill.rows, body.keepRates);
      const reportOf = (planned: BillPlan) => ({ ...bill.report, ...reportBill(planned) });
      const previewOf = (planned: BillPlan) => toPreview(reportOf(planned), effectOfBill(planned));
      if (body.dryRun) return previewOf(await plan(scopeOf(call)));
      return storeAlone(call, async (scope) => {
        const planned = await plan(scope);
        requireAsPreviewed(body.confirm, () => previewOf(planned));
        return { ...reportOf(planned), ...(await storeBill(scope, planned)) };
      });
    }),
});

export const getBills = route(endpoints.getBills, {
  access: member('viewer'),
  handle: (call) => listBills(scopeOf(call), call.query),
});

export const postBillWithdraw = route(endpoints.postBillWithdraw, {
  access: member('approver', Bill),
  async handle(call) {
    await moveIfManyRows(scopeOf(call));
    return storeAlone(call, (scope) => withdrawBill(scope, call.params.id));
  },
});

export const postBillRestore = route(endpoints.postBillRestore, {
  access: member('approver', Bill),
  async handle(call) {
    await moveIfManyRows(scopeOf(call));
    return storeAlone(call, (scope) => restoreBill(scope, call.params.id));
  },
});

export const patchBill = route(endpoints.patchBill, {
  access: member('approver', Bill),
  handle: (call) => storeAlone(call, (scope) => renameBill(scope, call.params.id, call.body.name)),
});

export const getCorrections = route(endpoints.getCorrections, {
  access: member('viewer'),
  handle: (call) => listCorrections(scopeOf(call), call.query),
});
