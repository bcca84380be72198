import { z } from 'zod';
import { decimalSchema } from './common';
import { importReportSchema } from './imports';

export const budgetImportReportSchema = importReportSchema.extend({
  budgetBefore: decimalSchema,
  budgetAfter: decimalSchema,
  /** The lines that change. `was` is null for a new one, and `budget` for one that goes. */
  changes: z.array(
    z.object({
      costCode: z.string(),
      name: z.string(),
      was: decimalSchema.nullable(),
      budget: decimalSchema.nullable(),
    }),
  ),
  /** The lines that stay although the file lacks them. */
  unlisted: z.object({ count: z.int(), amount: decimalSchema }),
});
export type BudgetImportReport = z.infer<typeof budgetImportReportSchema>;
