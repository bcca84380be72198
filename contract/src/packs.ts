import { z } from 'zod';
import { checkSummarySchema, titleField } from './calculations';
import { blankable, distinct, idField, textField, timeSchema } from './common';

export const MOST_IN_A_PACK = 100;

const WARNINGS = ['failing', 'outOfDate', 'superseded', 'unchecked', 'returned'] as const;
const warningSchema = z.enum(WARNINGS, `A warning must be one of ${WARNINGS.join(', ')}.`);
export type PackWarning = z.infer<typeof warningSchema>;

/** What the issuer types. */
export const packWordsSchema = z.object({
  title: titleField,
  issuedTo: textField('The recipient', { max: 200 }),
  purpose: textField('The purpose', { max: 200 }),
});

const NUMBER_MESSAGE = 'A revision’s number must be a whole number from 1.';
const COUNT_MESSAGE = `Choose 1–${MOST_IN_A_PACK} calculations for the pack.`;

const chosenRevisionSchema = z.object(
  {
    calculationId: idField('calculationId'),
    number: z.int32(NUMBER_MESSAGE).min(1, NUMBER_MESSAGE),
    /** Those that the issuer saw. With them, nothing is issued if another has arisen since. */
    warnings: z.array(warningSchema, 'warnings must be a list.').max(WARNINGS.length).optional(),
  },
  'Each of revisions must have a calculationId and a number.',
);

export const newPackSchema = packWordsSchema.extend({
  id: blankable(idField()),
  revisions: z
    .array(chosenRevisionSchema, COUNT_MESSAGE)
    .min(1, COUNT_MESSAGE)
    .max(MOST_IN_A_PACK, COUNT_MESSAGE)
    .superRefine(distinct('calculationId', () => 'A pack can hold a calculation only once.')),
  /** Each report ends with the photos that are linked to its calculation. */
  withPhotos: z.boolean('withPhotos must be true or false.').default(true),
  /** The pack that this reissues, or null for none. Left out, `earlierIssue` decides. */
  supersedes: idField('supersedes').nullish(),
});
export type NewPack = z.infer<typeof newPackSchema>;

/** A revision as it stood when it was issued. */
const issuedRevisionSchema = z.object({
  calculationId: z.string(),
  number: z.number(),
  title: z.string(),
  typeName: z.string(),
  member: z.string(),
  governing: checkSummarySchema.nullable(),
  checkedByName: z.string().nullable(),
  checkedAt: timeSchema.nullable(),
  warnings: z.array(warningSchema),
});
export type IssuedRevision = z.infer<typeof issuedRevisionSchema>;

/** The revision that the earlier issue held, and the one that this holds. Null is none. */
const reissueChangeSchema = z.object({
  calculationId: z.string(),
  title: z.string(),
  from: z.number().nullable(),
  to: z.number().nullable(),
  summary: z.string(),
});
export type ReissueChange = z.infer<typeof reissueChangeSchema>;

const packStateSchema = z.enum(['preparing', 'ready', 'failed']);

export const packSchema = z.object({
  id: z.string(),
  projectId: z.string(),
  /** A reissue keeps the number, and counts up the issue. */
  number: z.number(),
  issue: z.number(),
  title: z.string(),
  issuedTo: z.string(),
  purpose: z.string(),
  /** A user id. */
  issuedBy: z.string(),
  issuedByName: z.string(),
  issuedAt: timeSchema,
  /** In the pack's order. `currentRevision` alone is as of now. */
  revisions: z.array(issuedRevisionSchema.extend({ currentRevision: z.number() })),
  withPhotos: z.boolean(),
  supersedes: z.string().nullable(),
  changes: z.array(reissueChangeSchema),
  supersededBy: z.string().nullable(),
  withdrawnAt: timeSchema.nullable(),
  withdrawnByName: z.string().nullable(),
  /** Of its file. `problem` says why it failed. */
  state: packStateSchema,
  problem: z.string().nullable(),
});
export type Pack = z.infer<typeof packSchema>;

/** `progress` runs from 0 to 1. */
export const packProgressSchema = z.object({ state: packStateSchema, progress: z.number() });

export const packChangeSchema = z.object({
  withdrawn: z.boolean('withdrawn must be true or false.'),
});
