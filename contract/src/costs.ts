import { z } from 'zod';
import { decimalSchema, pageQuerySchema, pageSchema, textField, timeSchema } from './common';
import { rateField } from './decimals';
import { importReportSchema } from './imports';
import { currencyField } from './projects';

export const newCostBookSchema = z.object({
  name: textField('Cost book name', { max: 200 }),
  currency: currencyField,
});
export type NewCostBook = z.infer<typeof newCostBookSchema>;

export const costBookChangeSchema = z.object({
  name: newCostBookSchema.shape.name.optional(),
  archived: z.boolean('archived must be true or false.').optional(),
});
export type CostBookChange = z.infer<typeof costBookChangeSchema>;

export const costBookSchema = z.object({
  id: z.string(),
  name: z.string(),
  currency: z.string(),
  itemCount: z.int(),
  /** Null until the first import. */
  importedAt: timeSchema.nullable(),
  /** It takes no changes and is offered to no project, but those that use it still can. */
  archived: z.boolean().default(false),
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

/**
 * Only a `priced` item's rate can be used; the others keep the last rate that they had. `poa` is
 * listed with no rate, `dropped` is missing from a whole edition, `retired` was taken out in the
 * office, and `undone` came with an import that has been undone.
 */
export const costItemStatusSchema = z.enum(['priced', 'poa', 'dropped', 'retired', 'undone']);
export type CostItemStatus = z.infer<typeof costItemStatusSchema>;

export const COST_ITEM_MARKS = {
  poa: 'Price on application',
  dropped: 'Not in this edition',
  retired: 'Retired',
  undone: 'Import undone',
} as const;

/** Whether a search finds the item. */
export function isListed({ status }: { status: CostItemStatus }) {
  return status === 'priced' || status === 'poa';
}

export const costItemSchema = z.object({
  id: z.string(),
  code: z.string(),
  description: z.string(),
  /** Empty where the book gives none, as is `category`. */
  unit: z.string(),
  category: z.string(),
  rate: decimalSchema,
  rateDate: z.iso.date(),
  status: costItemStatusSchema,
  /** The edition of its book that made it as it is here. The server keeps every one. */
  edition: z.int(),
});
export type CostItem = z.infer<typeof costItemSchema>;

export const costItemHistorySchema = costItemSchema.extend({
  bookId: z.string(),
  /** What it has been, newest first. */
  history: z.array(costItemSchema.extend({ madeByName: z.string(), madeAt: timeSchema })),
});
export type CostItemHistory = z.infer<typeof costItemHistorySchema>;

/** What is left out stays as it is. */
export const costItemChangeSchema = z.object({
  baseEdition: z.int32('baseEdition must be the edition that the item was read with.'),
  description: textField('Description', { max: 10_000 }).exactOptional(),
  unit: textField('Unit', { min: 0, max: 100 }).exactOptional(),
  category: textField('Category', { min: 0, max: 300 }).exactOptional(),
  rate: rateField('Rate', 'any').optional(),
  rateDate: z.iso.date('Rate date must be a date such as 2026-05-11.').optional(),
  status: costItemStatusSchema
    .extract(['priced', 'poa', 'retired'], 'status must be priced, poa or retired.')
    .exactOptional(),
});
export type CostItemChange = z.infer<typeof costItemChangeSchema>;

export const markedItemsQuerySchema = pageQuerySchema.extend({
  q: textField('The search', { min: 0, max: 400 }).optional(),
});
export type MarkedItemsQuery = z.infer<typeof markedItemsQuerySchema>;

export const costSearchSchema = pageQuerySchema.extend({
  q: z.string('q must be given once.').optional(),
  unit: z.string('unit must be given once.').optional(),
  category: z.string('category must be given once.').optional(),
});
export type CostSearch = z.infer<typeof costSearchSchema>;

export const costItemPageSchema = pageSchema(costItemSchema).extend({
  /** Null where the project has no cost book, which is why the list is empty. */
  costBookId: z.string().nullable(),
  /** What was searched for instead, where a word was mended, changed or left out. */
  correctedQuery: z.string().optional(),
});
export type CostItemPage = z.infer<typeof costItemPageSchema>;

/** Items that the file holds just as the book does are in no count. `marked` have lost their rate. */
const changeCounts = { added: z.int(), updated: z.int(), marked: z.int() };

export const costImportReportSchema = importReportSchema.extend({
  ...changeCounts,
  /** The first of the items that it changes or marks, those with a new unit or no rate leading. */
  firstChanges: z.array(z.object({ was: costItemSchema, now: costItemSchema })),
  /** As the file has them, to check how it was read. */
  firstRows: z.array(
    costItemSchema
      .omit({ id: true, status: true, edition: true })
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
  undoneAt: timeSchema.nullable(),
  canUndo: z.boolean(),
});
export type CostImport = z.infer<typeof costImportSchema>;
