import * as endpoints from '@quoin/contract/endpoints/budget';
import { patchPackage as packageChange } from '@quoin/contract/endpoints/quotations';
import { route } from '../http/route';
import { Package, Quotation } from '../procurement/models';
import { changePackage } from '../procurement/packageChanges';
import { scopeOf, storeAlone, storeAlongside } from '../procurement/scope';
import { wholePackage } from '../procurement/sheets';
import { member } from '../projects/access';
import { readBudget, setBudget } from './budget';
import { mergeCostCodes, spellCostCode } from './costCodes';
import { enterExpense, listExpenses, setExpenseStatus } from './expenses';
import { Expense, PurchaseOrder, Variation } from './models';
import { changeOrder } from './orderChange';
import {
  closeOrder,
  issueOrder,
  listOrders,
  orderQuotation,
  reopenOrder,
  voidOrder,
} from './orders';
import {
  decideVariation,
  listVariations,
  raiseVariation,
  reopenVariation,
  withdrawVariation,
} from './variations';

export const getBudget = route(endpoints.getBudget, {
  access: member('viewer'),
  handle: (call) => readBudget(scopeOf(call)),
});

export const putBudget = route(endpoints.putBudget, {
  access: member('approver'),
  handle: (call) => storeAlone(call, (scope) => setBudget(scope, call.body)),
});

export const postCostCodeMerge = route(endpoints.postCostCodeMerge, {
  access: member('approver'),
  handle: (call) => storeAlone(call, (scope) => mergeCostCodes(scope, call.body)),
});

export const patchPackage = route(packageChange, {
  access: member('approver', Package),
  handle: (call) =>
    storeAlone(call, async (scope) => {
      const costCode = call.body.costCode && (await spellCostCode(scope, call.body.costCode));
      return changePackage(scope, call.params.id, { ...call.body, costCode });
    }).then(wholePackage(call.services)),
});

export const getOrders = route(endpoints.getOrders, {
  access: member('viewer'),
  handle: (call) => listOrders(scopeOf(call), call.query),
});

export const postOrder = route(endpoints.postOrder, {
  access: member('approver'),
  handle: (call) => storeAlone(call, (scope) => issueOrder(scope, call.body)),
});

export const postQuotationOrder = route(endpoints.postQuotationOrder, {
  access: member('approver', Quotation),
  handle: (call) => storeAlone(call, (scope) => orderQuotation(scope, call.params.id, call.body)),
});

export const patchOrder = route(endpoints.patchOrder, {
  access: member('approver', PurchaseOrder),
  handle: (call) => storeAlone(call, (scope) => changeOrder(scope, call.params.id, call.body)),
});

export const postOrderClose = route(endpoints.postOrderClose, {
  access: member('approver', PurchaseOrder),
  handle: (call) => storeAlone(call, (scope) => closeOrder(scope, call.params.id)),
});

export const postOrderVoid = route(endpoints.postOrderVoid, {
  access: member('approver', PurchaseOrder),
  handle: (call) => storeAlone(call, (scope) => voidOrder(scope, call.params.id)),
});

export const postOrderReopen = route(endpoints.postOrderReopen, {
  access: member('approver', PurchaseOrder),
  handle: (call) => storeAlone(call, (scope) => reopenOrder(scope, call.params.id)),
});

export const getVariations = route(endpoints.getVariations, {
  access: member('viewer'),
  handle: (call) => listVariations(scopeOf(call), call.query),
});

export const postVariation = route(endpoints.postVariation, {
  access: member('approver', PurchaseOrder),
  handle: (call) => storeAlone(call, (scope) => raiseVariation(scope, call.params.id, call.body)),
});

// Alone, so that no invoice comes between the check of an omission and its acceptance.
export const postVariationDecision = route(endpoints.postVariationDecision, {
  access: member('approver', Variation),
  handle: (call) => storeAlone(call, (scope) => decideVariation(scope, call.params.id, call.body)),
});

export const postVariationWithdrawal = route(endpoints.postVariationWithdrawal, {
  access: member('approver', Variation),
  handle: (call) => storeAlone(call, (scope) => withdrawVariation(scope, call.params.id)),
});

export const postVariationReopening = route(endpoints.postVariationReopening, {
  access: member('approver', Variation),
  handle: (call) => storeAlone(call, (scope) => reopenVariation(scope, call.params.id)),
});

export const getExpenses = route(endpoints.getExpenses, {
  access: member('viewer'),
  handle: (call) => listExpenses(scopeOf(call), call.query),
});

export const postExpense = route(endpoints.postExpense, {
  access: member('approver'),
  handle: (call) => storeAlongside(call, (scope) => enterExpense(scope, call.body)),
});

export const postExpenseVoid = route(endpoints.postExpenseVoid, {
  access: member('approver', Expense),
  handle: (call) => storeAlone(call, (scope) => setExpenseStatus(scope, call.params.id, 'void')),
});

export const postExpenseRestore = route(endpoints.postExpenseRestore, {
  access: member('approver', Expense),
  handle: (call) => storeAlone(call, (scope) => setExpenseStatus(scope, call.params.id, 'entered')),
});
