import * as endpoints from '@quoin/contract/endpoints/budget';
import { route } from '../http/route';
import { Quotation } from '../procurement/models';
import { scopeOf, storeAlone, storeAlongside } from '../procurement/scope';
import { member } from '../projects/access';
import { readBudget, setBudget } from './budget';
import { mergeCostCodes } from './costCodes';
import { enterExpense, listExpenses, voidExpense } from './expenses';
import { Expense, PurchaseOrder } from './models';
import { closeOrder, issueOrder, listOrders, orderQuotation, voidOrder } from './orders';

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
  handle: (call) =>
    storeAlone(call, (scope) => orderQuotation(scope, call.params.id, call.body.costCode)),
});

export const postOrderClose = route(endpoints.postOrderClose, {
  access: member('approver', PurchaseOrder),
  handle: (call) => storeAlone(call, (scope) => closeOrder(scope, call.params.id)),
});

export const postOrderVoid = route(endpoints.postOrderVoid, {
  access: member('approver', PurchaseOrder),
  handle: (call) => storeAlone(call, (scope) => voidOrder(scope, call.params.id)),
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
  handle: (call) => storeAlone(call, (scope) => voidExpense(scope, call.params.id)),
});
