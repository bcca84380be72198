import { z } from 'zod';
import { textField, timeSchema } from './common';

export const REASON_LENGTH = { min: 3, max: 300 };

export const reasonField = textField('The reason', REASON_LENGTH);

const VERSION_MESSAGE = 'baseVersion must be the version that the decision was made on.';

export const baseVersionField = z.int(VERSION_MESSAGE).min(0, VERSION_MESSAGE);

/** A decision on a bill row or on a quotation. */
export const decisionSchema = z.discriminatedUnion(
  'decision',
  [
    z.object({
      decision: z.literal('accept'),
      reason: textField('The reason', { ...REASON_LENGTH, min: 0 }).nullish(),
      baseVersion: baseVersionField,
    }),
    z.object({ decision: z.literal('reject'), reason: reasonField, baseVersion: baseVersionField }),
  ],
  'decision must be "accept" or "reject".',
);
export type Decision = z.infer<typeof decisionSchema>;

export const DECIDED_STATUS = { accept: 'accepted', reject: 'rejected' } as const;

/** Who decided a record, when and why. All are null while it is undecided. */
export const reviewSchema = z.object({
  reason: z.string().nullable(),
  /** A user id. */
  reviewedBy: z.string().nullable(),
  reviewedByName: z.string().nullable(),
  reviewedAt: timeSchema.nullable(),
});
export type Review = z.infer<typeof reviewSchema>;

/** Something that the office put right or ended. These are never changed or deleted. */
export const correctionSchema = z.object({
  /** The bill, row, package, quotation, order or expense. */
  recordId: z.string(),
  action: z.enum(['reopened', 'withdrawn', 'restored', 'closed', 'voided', 'merged', 'cleared']),
  /** Names the record as it stood: "The award of Roofing to Slate & Co". */
  subject: z.string(),
  byName: z.string(),
  at: timeSchema,
});
export type Correction = z.infer<typeof correctionSchema>;
