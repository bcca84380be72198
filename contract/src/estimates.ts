import { z } from 'zod';
import { billEffectSchema, billImportSchema, billNameField } from './boq';
import { costCodeField } from './budget';
import { blankable, decimalSchema, distinct, idField, textField, timeSchema } from './common';
import { estimateLineSchema, lineRequestSchema, PART_KINDS } from './estimateLines';
import { markupRequestSchema, markupSchema, MAX_MARKUPS } from './markups';
import { quoteDetailsSchema } from './quotes';

export const MAX_ESTIMATE_LINES = 10_000;
export const MAX_ESTIMATE_NAME = 200;
export const MAX_SECTIONS = 1000;

export const EXPORT_TYPES = {
  pdf: 'application/pdf',
  xlsx: 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet',
} as const;
export type ExportFormat = keyof typeof EXPORT_TYPES;

export const estimateNameField = textField('Estimate name', { max: MAX_ESTIMATE_NAME });

export const sectionRequestSchema = z.object(
  {
    id: idField('A section’s id'),
    name: textField('Section name', { max: 200 }),
    costCode: blankable(costCodeField),
  },
  'A section must have an id and a name.',
);
export type SectionRequest = z.infer<typeof sectionRequestSchema>;

/** Holds no book rate or total: any that a client sends is dropped here. */
export const estimatePreviewSchema = z.object({
  id: idField('The estimate id'),
  projectId: idField('The project id'),
  name: estimateNameField,
  sections: z
    .array(sectionRequestSchema, 'sections must be a list.')
    .max(MAX_SECTIONS, `An estimate can have at most ${MAX_SECTIONS} sections.`)
    .superRefine(
      distinct('id', (_id, index) => `Section ${index + 1} has the same id as an earlier one.`),
    )
    .nullish(),
  lines: z
    .array(lineRequestSchema, 'lines must be a list.')
    .max(MAX_ESTIMATE_LINES, `An estimate can have at most ${MAX_ESTIMATE_LINES} lines.`)
    .superRefine(
      distinct('id', (_id, index) => `Line ${index + 1} has the same id as an earlier line.`),
    ),
  markups: z
    .array(markupRequestSchema, 'markups must be a list.')
    .max(MAX_MARKUPS, `An estimate can have at most ${MAX_MARKUPS} mark-ups.`)
    .nullish(),
  /** Left out, the saved details stay. */
  quote: quoteDetailsSchema.nullish(),
  /** Takes whatever rates the book has at that moment. */
  reprice: z.boolean('reprice must be true or false.').nullish(),
});
export type EstimatePreviewRequest = z.infer<typeof estimatePreviewSchema>;

const BASE_VERSION_MESSAGE = 'baseVersion must be the serverVersion last read, or 0 to create.';

export const estimateRequestSchema = estimatePreviewSchema.extend({
  baseVersion: z.int(BASE_VERSION_MESSAGE).min(0, BASE_VERSION_MESSAGE),
});
export type EstimateRequest = z.infer<typeof estimateRequestSchema>;

/** `lines` holds only those that are new or changed since `baseVersion`. */
export const changesPreviewSchema = estimateRequestSchema
  .pick({
    id: true,
    projectId: true,
    baseVersion: true,
    sections: true,
    lines: true,
    markups: true,
  })
  .extend({
    removed: z.array(idField('A line’s id'), 'removed must be a list.').max(MAX_ESTIMATE_LINES),
  });
export type ChangesPreviewRequest = z.infer<typeof changesPreviewSchema>;

export const ESTIMATE_STATUSES = ['draft', 'sent', 'won', 'lost'] as const;
export type EstimateStatus = (typeof ESTIMATE_STATUSES)[number];

const VERSION_MESSAGE = 'A version must be a whole number from 1.';
export const versionField = z.coerce
  .number<number | string>(VERSION_MESSAGE)
  .pipe(z.int32(VERSION_MESSAGE).min(1, VERSION_MESSAGE));

/** None of these makes a version. */
export const estimateChangeSchema = z.object({
  status: z
    .enum(ESTIMATE_STATUSES, `status must be one of ${ESTIMATE_STATUSES.join(', ')}.`)
    .optional(),
  /** The version that the client has. Without it, `sent` takes the newest. */
  sentVersion: versionField.optional(),
  archived: z.boolean('archived must be true or false.').optional(),
});
export type EstimateChange = z.infer<typeof estimateChangeSchema>;

/** `other` is every line that has no build-up and is no provisional sum. */
export const COST_KINDS = [...PART_KINDS, 'provisional', 'other'] as const;
export type CostKind = (typeof COST_KINDS)[number];

export const COST_KIND_NAMES: Record<CostKind, string> = {
  labour: 'Labour',
  material: 'Material',
  plant: 'Plant',
  subcontract: 'Subcontract',
  provisional: 'Provisional sums',
  other: 'Not built up',
};

const sectionSchema = z.object({
  id: z.string(),
  name: z.string(),
  costCode: z.string().nullable(),
  subtotal: decimalSchema,
});
export type Section = z.infer<typeof sectionSchema>;

export const estimatePricesSchema = z.object({
  sections: z.array(sectionSchema),
  lines: z.array(estimateLineSchema),
  subtotal: decimalSchema,
  /** The subtotal by kind of cost. */
  split: z.record(z.enum(COST_KINDS), decimalSchema),
  markups: z.array(markupSchema),
  total: decimalSchema,
  /** Of the book rates that are charged. */
  oldestRateDate: z.iso.date().nullable(),
});
export type EstimatePrices = z.infer<typeof estimatePricesSchema>;

/** One thing to buy or hire, summed over the build-ups, waste included. */
const resourceSchema = z.object({
  kind: z.enum(PART_KINDS),
  code: z.string(),
  description: z.string(),
  unit: z.string(),
  quantity: decimalSchema,
  amount: decimalSchema,
});
export type Resource = z.infer<typeof resourceSchema>;

/** An estimate, or a version of it, as a list gives it. */
export const estimateSummarySchema = estimatePricesSchema
  .pick({ subtotal: true, markups: true, total: true, oldestRateDate: true })
  .extend({
    id: z.string(),
    projectId: z.string(),
    name: z.string(),
    lineCount: z.int(),
    serverVersion: z.int(),
    status: z.enum(ESTIMATE_STATUSES),
    sentVersion: z.int().nullable(),
    archived: z.boolean(),
    syncState: z.literal('synced'),
    updatedAt: timeSchema,
    updatedByName: z.string(),
  });
export type EstimateSummary = z.infer<typeof estimateSummarySchema>;

export const estimateSchema = estimateSummarySchema.extend({
  ...estimatePricesSchema.shape,
  resources: z.array(resourceSchema),
  quote: quoteDetailsSchema,
});
export type Estimate = z.infer<typeof estimateSchema>;

const comparedSideSchema = estimateLineSchema
  .pick({ description: true, unit: true, grossQuantity: true, rate: true, lineTotal: true })
  .nullable();

export const versionComparisonSchema = z.object({
  from: estimateSummarySchema,
  to: estimateSummarySchema,
  /** The change in total, which its five causes add up to. */
  difference: decimalSchema,
  causes: z.record(z.enum(['quantities', 'rates', 'added', 'removed', 'markups']), decimalSchema),
  /** Those that differ, the largest change first. */
  lines: z.array(
    z.object({
      id: z.string(),
      from: comparedSideSchema,
      to: comparedSideSchema,
      difference: decimalSchema,
    }),
  ),
});
export type VersionComparison = z.infer<typeof versionComparisonSchema>;

export const budgetFromEstimateSchema = z.object({
  estimateId: idField('The estimate id'),
  /** Left out, it is the version that won, or else the newest. */
  version: versionField.optional(),
  /** From the preview. With it, nothing is stored if the effect has changed since. */
  confirm: blankable(z.string('confirm must be the text that the preview gave.').max(100)),
});
export type BudgetFromEstimate = z.infer<typeof budgetFromEstimateSchema>;

export const budgetPreviewSchema = z.object({
  estimate: estimateSummarySchema,
  /** Null where the code has no budget before, or none after. */
  lines: z.array(
    z.object({
      costCode: z.string(),
      name: z.string(),
      was: decimalSchema.nullable(),
      budget: decimalSchema.nullable(),
    }),
  ),
  totalBefore: decimalSchema,
  confirm: z.string(),
});
export type BudgetPreview = z.infer<typeof budgetPreviewSchema>;

const SECTION_IDS_MESSAGE =
  'sectionIds must list sections’ ids, with null for the lines in no section.';

export const billFromEstimateSchema = budgetFromEstimateSchema.extend({
  /** Left out, it is all of the estimate. */
  sectionIds: z
    .array(idField('A section’s id').nullable(), SECTION_IDS_MESSAGE)
    .min(1, 'Choose at least one section.')
    .max(MAX_SECTIONS + 1, SECTION_IDS_MESSAGE)
    .optional(),
  /** Left out, it is the only section's name, or else the estimate's. A namesake is replaced. */
  name: blankable(billNameField),
  keepRates: billImportSchema.shape.keepRates,
  dryRun: z.boolean('dryRun must be true or false.').optional(),
});
export type BillFromEstimate = z.infer<typeof billFromEstimateSchema>;

export const billFromEstimateReportSchema = billEffectSchema.extend({
  rowCount: z.int(),
  total: decimalSchema,
  /** The provisional sums, which are left out since their work is not yet defined. */
  provisionalTotal: decimalSchema,
  confirm: z.string(),
});
export type BillFromEstimateReport = z.infer<typeof billFromEstimateReportSchema>;

/** The order in which lines are shown: any with no section, then each section with its own. */
export function groupBySection<
  Head extends { id: string },
  Line extends { sectionId?: string | null },
>({ sections, lines }: { sections: Head[]; lines: Line[] }) {
  const loose = { section: undefined, lines: [] as Line[] };
  const groups = new Map(sections.map((section) => [section.id, { section, lines: [] as Line[] }]));
  for (const line of lines) (groups.get(line.sectionId ?? '') ?? loose).lines.push(line);
  return [...(loose.lines.length > 0 ? [loose] : []), ...groups.values()];
}
