import { z } from 'zod';
import { decimalSchema, distinct, idField, textField, timeSchema } from './common';
import { amountField } from './decimals';
import { correctionSchema } from './decisions';
import { supplierNameField } from './quotations';

export const MAX_BUDGET_LINES = 5000;

const budgetFiguresSchema = z.object({
  budget: decimalSchema,
  /** Open orders in full, and closed orders as far as they were invoiced. */
  commitments: decimalSchema,
  actuals: decimalSchema,
  /** The actuals that an order covers, which the commitments already count. */
  committedActuals: decimalSchema,
  /** Expenses with no order. */
  directActuals: decimalSchema,
  /** What expenses exceed their orders by, less any credit left on a closed order. */
  excessActuals: decimalSchema,
  /** Direct plus excess. */
  uncommittedActuals: decimalSchema,
  /** Commitments plus uncommitted actuals. */
  used: decimalSchema,
  /** Budget less what is used. Below 0 is an overrun. */
  variance: decimalSchema,
});
export type BudgetFigures = z.infer<typeof budgetFiguresSchema>;

const budgetLineSchema = z.object({
  projectId: z.string(),
  costCode: z.string(),
  name: z.string(),
  /** False for a code that only orders or expenses name. */
  isBudgeted: z.boolean(),
  ...budgetFiguresSchema.shape,
});
export type BudgetLine = z.infer<typeof budgetLineSchema>;

export const budgetSchema = z.object({
  lines: z.array(budgetLineSchema),
  totals: budgetFiguresSchema,
});
export type Budget = z.infer<typeof budgetSchema>;

export const costCodeField = textField('Cost code', { max: 100 });

const LINES_MESSAGE = `lines must list at most ${MAX_BUDGET_LINES} lines, each as {costCode, name, budget}.`;

export const budgetRequestSchema = z.object({
  lines: z
    .array(
      z.object(
        {
          costCode: costCodeField,
          name: textField('Name', { min: 0, max: 200 }).default(''),
          budget: amountField('Budget', 'notNegative'),
        },
        LINES_MESSAGE,
      ),
      LINES_MESSAGE,
    )
    .max(MAX_BUDGET_LINES, LINES_MESSAGE)
    .superRefine(distinct('costCode', (code) => `Cost code ${code} is listed twice.`)),
});
export type BudgetRequest = z.infer<typeof budgetRequestSchema>;

export const costCodeMergeSchema = z.object({ from: costCodeField, into: costCodeField });
export type CostCodeMerge = z.infer<typeof costCodeMergeSchema>;

const entrySchema = z.object({
  id: z.string(),
  projectId: z.string(),
  costCode: z.string(),
  amount: decimalSchema,
  createdByName: z.string(),
  createdAt: timeSchema,
  /** Who closed or voided it, and when. */
  ending: correctionSchema.nullable(),
});

export const purchaseOrderSchema = entrySchema.extend({
  /** Counts from 1 in each project. */
  number: z.int(),
  supplierName: z.string(),
  quotationId: z.string().nullable(),
  status: z.enum(['open', 'closed', 'void']),
  /** The sum of its expenses. */
  invoiced: decimalSchema,
});
export type PurchaseOrder = z.infer<typeof purchaseOrderSchema>;

export const newPurchaseOrderSchema = z.object({
  costCode: costCodeField,
  supplierName: supplierNameField,
  amount: amountField('Amount', 'positive'),
  quotationId: idField('The quotation id').nullish(),
});
export type NewPurchaseOrder = z.infer<typeof newPurchaseOrderSchema>;

export const quotationOrderSchema = newPurchaseOrderSchema.pick({ costCode: true });

export const expenseSchema = entrySchema.extend({
  description: z.string(),
  purchaseOrderId: z.string().nullable(),
  purchaseOrderNumber: z.int().nullable(),
  status: z.enum(['entered', 'void']),
});
export type Expense = z.infer<typeof expenseSchema>;

export const newExpenseSchema = z.object({
  costCode: costCodeField,
  description: textField('Description', { max: 500 }),
  /** Below 0 for a credit note. */
  amount: amountField(),
  purchaseOrderId: idField('The purchase order id').nullish(),
});
export type NewExpense = z.infer<typeof newExpenseSchema>;
