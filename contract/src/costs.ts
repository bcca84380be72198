import { z } from 'zod';
import { decimalSchema, pageQuerySchema, pageSchema, textField, timeSchema } from './common';
import { importReportSchema } from './imports';
import { currencyField } from './projects';

export const newCostBookSchema = z.object({
  name: textField('Cost book name', { max: 200 }),
  currency: currencyField,
});
export type NewCostBook = z.infer<typeof newCostBookSchema>;

export const costBookSchema = z.object({
  id: z.string(),
  name: z.string(),
  currency: z.string(),
  itemCount: z.int(),
  /** Null until the first import. */
  importedAt: timeSchema.nullable(),
});
export type CostBook = z.infer<typeof costBookSchema>;

/** What a project searches in, and the choices for its filters. */
export const projectCostBookSchema = z.object({
  /** Null where the project has not chosen one. */
  book: costBookSchema.nullable(),
  /** Commonest first. */
  units: z.array(z.string()),
  /** In the book's order. */
  categories: z.array(z.string()),
});
export type ProjectCostBook = z.infer<typeof projectCostBookSchema>;

export const costItemSchema = z.object({
  id: z.string(),
  code: z.string(),
  description: z.string(),
  /** Empty where the book gives none, as is `category`. */
  unit: z.string(),
  category: z.string(),
  rate: decimalSchema,
  rateDate: z.iso.date(),
});
export type CostItem = z.infer<typeof costItemSchema>;

export const costSearchSchema = pageQuerySchema.extend({
  q: z.string('q must be given once.').optional(),
  unit: z.string('unit must be given once.').optional(),
  category: z.string('category must be given once.').optional(),
});
export type CostSearch = z.infer<typeof costSearchSchema>;

export const costItemPageSchema = pageSchema(costItemSchema).extend({
  /** Null where the project has no cost book, which is why the list is empty. */
  costBookId: z.string().nullable(),
  /** What was searched for instead, where a spelling was mended. */
  correctedQuery: z.string().optional(),
});
export type CostItemPage = z.infer<typeof costItemPageSchema>;

/** Items that the file holds just as the book does are in neither count. */
const changeCounts = { added: z.int(), updated: z.int() };

export const costImportReportSchema = importReportSchema.extend({
  ...changeCounts,
  /** As the file has them, to check how it was read. */
  firstRows: z.array(
    costItemSchema
      .omit({ id: true })
      .extend({ category: z.string().nullable(), rateDate: z.iso.date().nullable() }),
  ),
});
export type CostImportReport = z.infer<typeof costImportReportSchema>;

export const costImportSchema = z.object({
  id: z.string(),
  fileName: z.string(),
  imported: z.int(),
  ...changeCounts,
  skipped: z.int(),
  importedBy: z.string(),
  importedByName: z.string(),
  importedAt: timeSchema,
});
export type CostImport = z.infer<typeof costImportSchema>;
