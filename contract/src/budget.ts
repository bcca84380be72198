import { z } from 'zod';
import {
  blankable,
  decimalSchema,
  distinct,
  idField,
  pageQuerySchema,
  textField,
  timeSchema,
} from './common';
import { amountField } from './decimals';
import { correctionSchema } from './decisions';
import { supplierNameField } from './quotations';

export const MAX_BUDGET_LINES = 5000;
export const MAX_LINE_NAME = 200;

/** The line that holds the packages which have no cost code. */
export const NO_COST_CODE = { costCode: '', name: 'No cost code' };

export const isUncoded = ({ costCode }: { costCode: string }) => costCode === NO_COST_CODE.costCode;

export const budgetFiguresSchema = z.object({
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

const forecastFiguresSchema = budgetFiguresSchema.extend({
  pendingVariations: decimalSchema,
  awardedNotOrdered: decimalSchema,
  /** Each open package's recommended levelled total, or else its lowest that is not rejected. */
  tendered: decimalSchema,
  /** What is used, plus the three above. */
  expected: decimalSchema,
  /** The manager's figure less what `expected` has grown by since, or else the unspent budget. */
  toComplete: decimalSchema,
  /** Expected plus to complete. */
  forecast: decimalSchema,
  /** How much of the packages with no cost code the other codes' unspent budget meets. */
  metByOtherCodes: decimalSchema,
  /** What the forecast leaves of the budget. Below 0 is an overrun. */
  forecastVariance: decimalSchema,
});
export type ForecastFigures = z.infer<typeof forecastFiguresSchema>;

export const lineToDateSchema = z.object({
  projectId: z.string(),
  costCode: z.string(),
  name: z.string(),
  /** False for a code that only packages, orders or expenses name. */
  isBudgeted: z.boolean(),
  ...budgetFiguresSchema.shape,
});

export const budgetLineSchema = lineToDateSchema.extend({
  ...forecastFiguresSchema.shape,
  /** The manager's figure, as it was typed. */
  typedToComplete: decimalSchema.nullable(),
});
export type BudgetLine = z.infer<typeof budgetLineSchema>;

export const budgetSchema = z.object({
  lines: z.array(budgetLineSchema),
  totals: forecastFiguresSchema,
});
export type Budget = z.infer<typeof budgetSchema>;

/** The totals, with all else that a phone's first screen shows, however long the budget is. */
export const budgetSummarySchema = forecastFiguresSchema.extend({
  lineCount: z.int(),
  /** How many lines are forecast to be over. */
  overCount: z.int(),
  worstLines: z.array(budgetLineSchema),
});
export type BudgetSummary = z.infer<typeof budgetSummarySchema>;

/** The project's figures at the end of a week in which they moved. */
export const forecastWeekSchema = forecastFiguresSchema
  .pick({ budget: true, used: true, forecast: true })
  .extend({
    /** Its Monday, in UTC. */
    week: z.iso.date(),
  });
export type ForecastWeek = z.infer<typeof forecastWeekSchema>;

export const costCodeField = textField('Cost code', { max: 100 });

const LINES_MESSAGE = `lines must list at most ${MAX_BUDGET_LINES} lines, each as {costCode, name, budget}.`;

export const budgetLineRequestSchema = z.object(
  {
    costCode: costCodeField,
    name: textField('Name', { min: 0, max: MAX_LINE_NAME }).default(''),
    budget: amountField('Budget', 'notNegative'),
    /** Left out, the manager's figure stays. Null removes it. */
    toComplete: amountField('Cost to complete', 'notNegative').nullish(),
    /** As it was read. Growth is counted from it, and otherwise from now. */
    expected: amountField('expected').optional(),
    /** As it was read. It shows that a `toComplete` which still adds up to it was not typed. */
    forecast: amountField('forecast').optional(),
  },
  LINES_MESSAGE,
);

/** So that a budget can be sent back as it was read. */
const withoutUncoded = (lines: unknown) =>
  Array.isArray(lines)
    ? lines.filter((line) => !(line?.isBudgeted === false && isUncoded(line)))
    : lines;

export const budgetRequestSchema = z.object({
  lines: z.preprocess(
    withoutUncoded,
    z
      .array(budgetLineRequestSchema, LINES_MESSAGE)
      .max(MAX_BUDGET_LINES, LINES_MESSAGE)
      .superRefine(distinct('costCode', (code) => `Cost code ${code} is listed twice.`)),
  ),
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
  description: z.string().optional(),
  quotationId: z.string().nullable(),
  status: z.enum(['open', 'closed', 'void']),
  /** `amount`, which is the original sum, plus its accepted variations. */
  revisedAmount: decimalSchema,
  /** The sum of its expenses. */
  invoiced: decimalSchema,
});
export type PurchaseOrder = z.infer<typeof purchaseOrderSchema>;

/** Printed on the order: what is ordered, where it goes and on what terms. */
const orderDescriptionField = textField('Description', { min: 0, max: 2000 });

export const newPurchaseOrderSchema = z.object({
  costCode: costCodeField,
  supplierName: supplierNameField,
  amount: amountField('Amount', 'positive'),
  quotationId: idField('The quotation id').nullish(),
  description: blankable(orderDescriptionField),
});
export type NewPurchaseOrder = z.infer<typeof newPurchaseOrderSchema>;

export const quotationOrderSchema = newPurchaseOrderSchema.pick({
  costCode: true,
  description: true,
});

/** Its sum changes only by a variation. */
export const orderChangeSchema = z
  .object({
    costCode: costCodeField,
    supplierName: supplierNameField,
    description: orderDescriptionField,
  })
  .partial();
export type OrderChange = z.infer<typeof orderChangeSchema>;

export const expenseSchema = entrySchema.extend({
  description: z.string(),
  purchaseOrderId: z.string().nullable(),
  purchaseOrderNumber: z.int().nullable(),
  status: z.enum(['entered', 'void']),
});
export type Expense = z.infer<typeof expenseSchema>;

export const expenseQuerySchema = pageQuerySchema.extend({ costCode: costCodeField.optional() });
export type ExpenseQuery = z.infer<typeof expenseQuerySchema>;

export const newExpenseSchema = z.object({
  costCode: costCodeField,
  description: textField('Description', { max: 500 }),
  /** Below 0 for a credit note. */
  amount: amountField(),
  purchaseOrderId: idField('The purchase order id').nullish(),
});
export type NewExpense = z.infer<typeof newExpenseSchema>;
