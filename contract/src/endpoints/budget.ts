import {
  budgetRequestSchema,
  budgetSchema,
  costCodeMergeSchema,
  expenseQuerySchema,
  expenseSchema,
  newExpenseSchema,
  newPurchaseOrderSchema,
  orderChangeSchema,
  purchaseOrderSchema,
  quotationOrderSchema,
} from '../budget';
import { budgetImportReportSchema } from '../budgetImports';
import { pageQuerySchema, pageSchema } from '../common';
import { decisionSchema } from '../decisions';
import { endpoint } from '../endpoint';
import { EXPORT_TYPES } from '../estimates';
import { importOptionsSchema, MAX_IMPORT_BYTES } from '../imports';
import { newVariationSchema, variationSchema } from '../variations';

export const getBudget = endpoint({
  method: 'get',
  path: '/projects/:id/budget',
  summary: 'Read the budget, commitments, actuals, variance and forecast of each cost code',
  reply: budgetSchema,
});

export const putBudget = endpoint({
  method: 'put',
  path: '/projects/:id/budget',
  summary: 'Replace a project’s budget lines',
  body: budgetRequestSchema,
  reply: budgetSchema,
});

export const postBudgetImport = endpoint({
  method: 'post',
  path: '/projects/:id/budget-imports',
  summary: 'Add or change budget lines from a file',
  upload: { maxBytes: MAX_IMPORT_BYTES },
  body: importOptionsSchema,
  reply: budgetImportReportSchema,
});

export const getCostReport = endpoint({
  method: 'get',
  path: '/projects/:id/cost-report.xlsx',
  summary: 'Download the cost report: each code’s forecast, the orders and the variations',
  reply: EXPORT_TYPES.xlsx,
});

export const postCostCodeMerge = endpoint({
  method: 'post',
  path: '/projects/:id/cost-code-merges',
  summary: 'Make two spellings of a cost code one, adding their budgets together',
  body: costCodeMergeSchema,
});

export const getOrders = endpoint({
  method: 'get',
  path: '/projects/:id/purchase-orders',
  summary: 'List a project’s purchase orders, newest first',
  query: pageQuerySchema,
  reply: pageSchema(purchaseOrderSchema),
});

export const postOrder = endpoint({
  method: 'post',
  path: '/projects/:id/purchase-orders',
  summary: 'Issue a purchase order',
  body: newPurchaseOrderSchema,
  status: 201,
  reply: purchaseOrderSchema,
});

export const postQuotationOrder = endpoint({
  method: 'post',
  path: '/quotations/:id/purchase-order',
  summary: 'Issue a purchase order for an accepted quotation’s total',
  body: quotationOrderSchema,
  status: 201,
  reply: purchaseOrderSchema,
});

export const patchOrder = endpoint({
  method: 'patch',
  path: '/purchase-orders/:id',
  summary: 'Correct an order’s supplier, description or cost code. Its expenses follow the code',
  body: orderChangeSchema,
  reply: purchaseOrderSchema,
});

export const postOrderClose = endpoint({
  method: 'post',
  path: '/purchase-orders/:id/close',
  summary: 'Close a purchase order, releasing what is not invoiced',
  reply: purchaseOrderSchema,
});

export const postOrderVoid = endpoint({
  method: 'post',
  path: '/purchase-orders/:id/void',
  summary: 'Void a purchase order that has no expenses',
  reply: purchaseOrderSchema,
});

export const postOrderReopen = endpoint({
  method: 'post',
  path: '/purchase-orders/:id/reopen',
  summary: 'Make a closed or void purchase order open again',
  reply: purchaseOrderSchema,
});

export const getOrderPdf = endpoint({
  method: 'get',
  path: '/purchase-orders/:id/order.pdf',
  summary: 'Download a purchase order for its supplier, with its accepted variations',
  reply: EXPORT_TYPES.pdf,
});

export const getVariations = endpoint({
  method: 'get',
  path: '/projects/:id/variations',
  summary: 'List a project’s variations, newest first',
  query: pageQuerySchema,
  reply: pageSchema(variationSchema),
});

export const postVariation = endpoint({
  method: 'post',
  path: '/purchase-orders/:id/variations',
  summary: 'Raise an addition or an omission on an open purchase order',
  body: newVariationSchema,
  status: 201,
  reply: variationSchema,
});

export const postVariationDecision = endpoint({
  method: 'post',
  path: '/variations/:id/decision',
  summary: 'Accept or reject a variation',
  body: decisionSchema,
  reply: variationSchema,
});

export const postVariationWithdrawal = endpoint({
  method: 'post',
  path: '/variations/:id/withdraw',
  summary: 'Withdraw a variation that is not decided',
  reply: variationSchema,
});

export const postVariationReopening = endpoint({
  method: 'post',
  path: '/variations/:id/reopen',
  summary: 'Make a decided or withdrawn variation pending again',
  reply: variationSchema,
});

export const getExpenses = endpoint({
  method: 'get',
  path: '/projects/:id/expenses',
  summary: 'List a project’s expenses, newest first',
  query: expenseQuerySchema,
  reply: pageSchema(expenseSchema),
});

export const postExpense = endpoint({
  method: 'post',
  path: '/projects/:id/expenses',
  summary: 'Enter an expense or a credit note',
  body: newExpenseSchema,
  status: 201,
  reply: expenseSchema,
});

export const postExpenseVoid = endpoint({
  method: 'post',
  path: '/expenses/:id/void',
  summary: 'Void an expense',
  reply: expenseSchema,
});

export const postExpenseRestore = endpoint({
  method: 'post',
  path: '/expenses/:id/restore',
  summary: 'Make a void expense count again',
  reply: expenseSchema,
});
