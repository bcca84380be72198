import {
  budgetRequestSchema,
  budgetSchema,
  expenseSchema,
  newExpenseSchema,
  newPurchaseOrderSchema,
  purchaseOrderSchema,
  quotationOrderSchema,
} from '@quoin/contract/budget';
import { pageQuerySchema, pageSchema } from '@quoin/contract/common';
import { route } from '../http/route';
import { Quotation } from '../procurement/models';
import { scopeOf, storeAlone, storeAlongside } from '../procurement/scope';
import { member } from '../projects/access';
import { readBudget, setBudget } from './budget';
import { enterExpense, listExpenses, voidExpense } from './expenses';
import { Expense, PurchaseOrder } from './models';
import { closeOrder, issueOrder, listOrders, orderQuotation, voidOrder } from './orders';

export const getBudget = route({
  method: 'get',
  path: '/projects/:id/budget',
  summary: 'Read the budget, commitments, actuals and variance of each cost code',
  access: member('viewer'),
  reply: budgetSchema,
  handle: (call) => readBudget(scopeOf(call)),
});

export const putBudget = route({
  method: 'put',
  path: '/projects/:id/budget',
  summary: 'Replace a project’s budget lines',
  access: member('approver'),
  body: budgetRequestSchema,
  reply: budgetSchema,
  handle: (call) => storeAlone(call, (scope) => setBudget(scope, call.body)),
});

export const getOrders = route({
  method: 'get',
  path: '/projects/:id/purchase-orders',
  summary: 'List a project’s purchase orders, newest first',
  access: member('viewer'),
  query: pageQuerySchema,
  reply: pageSchema(purchaseOrderSchema),
  handle: (call) => listOrders(scopeOf(call), call.query),
});

export const postOrder = route({
  method: 'post',
  path: '/projects/:id/purchase-orders',
  summary: 'Issue a purchase order',
  access: member('approver'),
  body: newPurchaseOrderSchema,
  status: 201,
  reply: purchaseOrderSchema,
  handle: (call) => storeAlone(call, (scope) => issueOrder(scope, call.body)),
});

export const postQuotationOrder = route({
  method: 'post',
  path: '/quotations/:id/purchase-order',
  summary: 'Issue a purchase order for an accepted quotation’s total',
  access: member('approver', Quotation),
  body: quotationOrderSchema,
  status: 201,
  reply: purchaseOrderSchema,
  handle: (call) =>
    storeAlone(call, (scope) => orderQuotation(scope, call.params.id, call.body.costCode)),
});

export const postOrderClose = route({
  method: 'post',
  path: '/purchase-orders/:id/close',
  summary: 'Close a purchase order, releasing what is not invoiced',
  access: member('approver', PurchaseOrder),
  reply: purchaseOrderSchema,
  handle: (call) => storeAlone(call, (scope) => closeOrder(scope, call.params.id)),
});

export const postOrderVoid = route({
  method: 'post',
  path: '/purchase-orders/:id/void',
  summary: 'Void a purchase order that has no expenses',
  access: member('approver', PurchaseOrder),
  reply: purchaseOrderSchema,
  handle: (call) => storeAlone(call, (scope) => voidOrder(scope, call.params.id)),
});

export const getExpenses = route({
  method: 'get',
  path: '/projects/:id/expenses',
  summary: 'List a project’s expenses, newest first',
  access: member('viewer'),
  query: pageQuerySchema,
  reply: pageSchema(expenseSchema),
  handle: (call) => listExpenses(scopeOf(call), call.query),
});

export const postExpense = route({
  method: 'post',
  path: '/projects/:id/expenses',
  summary: 'Enter an expense or a credit note',
  access: member('approver'),
  body: newExpenseSchema,
  status: 201,
  reply: expenseSchema,
  handle: (call) => storeAlongside(call, (scope) => enterExpense(scope, call.body)),
});

export const postExpenseVoid = route({
  method: 'post',
  path: '/expenses/:id/void',
  summary: 'Void an expense',
  access: member('approver', Expense),
  reply: expenseSchema,
  handle: (call) => storeAlone(call, (scope) => voidExpense(scope, call.params.id)),
});
