import { z } from 'zod';
import { attachmentSchema } from './attachments';
import { boqRowSchema, boqSummarySchema } from './boq';
import {
  budgetFiguresSchema,
  budgetLineSchema,
  budgetSummarySchema,
  forecastWeekSchema,
  lineToDateSchema,
  purchaseOrderSchema,
} from './budget';
import { calculationSchema, revisionSchema } from './calculations';
import { deedSchema } from './deeds';
import { documentSchema } from './documents';
import { estimateSchema, estimateSummarySchema } from './estimates';
import { markSchema } from './marks';
import { measurementSchema, scaleSchema } from './measurements';
import { packageLinesSchema, packageSummarySchema } from './packages';
import { packSchema } from './packs';
import { projectSchema } from './projects';
import { quotationPricesSchema } from './quotations';
import { variationSchema } from './variations';

/** A kind of record that a project's feed carries. */
export interface RecordKind<Shape = unknown> {
  /** Its name in a change. */
  type: string;
  /** Raise it when a record written by the release before must be fetched again. */
  format: number;
  schema: z.ZodType<Shape>;
}

export type RecordOf<Kind> = Kind extends RecordKind<infer Shape> ? Shape : never;

function recordKind<Shape>(
  type: string,
  format: number,
  schema: z.ZodType<Shape>,
): RecordKind<Shape> {
  return { type, format, schema };
}

export const projectKind = recordKind('project', 1, projectSchema);

export const calculationKind = recordKind('calculation', 1, calculationSchema);

/** A calculation's newest revision, under the calculation's id. */
export const currentRevisionKind = recordKind('currentRevision', 1, revisionSchema);

export const packKind = recordKind('pack', 1, packSchema);

export const estimateSummaryKind = recordKind('estimateSummary', 2, estimateSummarySchema);

export const estimateKind = recordKind('estimate', 2, estimateSchema);

/** One for the project, under its id. */
export const boqSummaryKind = recordKind(
  'boqSummary',
  1,
  boqSummarySchema.pick({ bills: true, tallies: true }),
);

export const boqRowKind = recordKind('boqRow', 1, boqRowSchema);

export const packageKind = recordKind('package', 3, packageSummarySchema);

/** Under the package's id. `digest` tells whether it goes with the package's record. */
export const packageLinesKind = recordKind(
  'packageLines',
  1,
  packageLinesSchema.extend({ digest: z.string() }),
);

/** Under the quotation's id. A decision changes neither these nor the lines. */
export const quotationPricesKind = recordKind(
  'quotationPrices',
  1,
  quotationPricesSchema.extend({ digest: z.string() }),
);

/** Under its cost code. One that a phone stored in format 1 has no forecast, nor have its totals. */
export const budgetLineKind = recordKind(
  'budgetLine',
  2,
  z.union([budgetLineSchema, lineToDateSchema]),
);

/** One for the project, under its id. */
export const budgetTotalsKind = recordKind(
  'budgetTotals',
  2,
  z.union([budgetSummarySchema, budgetFiguresSchema]),
);

/** Under its Monday. */
export const forecastWeekKind = recordKind('forecastWeek', 1, forecastWeekSchema);

export const purchaseOrderKind = recordKind('purchaseOrder', 1, purchaseOrderSchema);

export const variationKind = recordKind('variation', 1, variationSchema);

export const attachmentKind = recordKind('attachment', 1, attachmentSchema);

export const documentKind = recordKind('document', 1, documentSchema);

export const markKind = recordKind('mark', 1, markSchema);

/** Under its page's `scaleId`. */
export const scaleKind = recordKind('scale', 1, scaleSchema);

export const measurementKind = recordKind('measurement', 1, measurementSchema);

/** The latest few, each under its number modulo `DEEDS_IN_FEED`, so that it replaces the oldest. */
export const deedKind = recordKind('deed', 1, deedSchema);
