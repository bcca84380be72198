import { z } from 'zod';
import { figureSchema } from './calcFigure';
import { calcLinkSchema, liveLinkSchema, sentLinksSchema } from './calcLinks';
import {
  calcCheckSchema,
  calcInputSchema,
  calcScopeSchema,
  inputValueSchema,
  nationalChoicesSchema,
  outcomeSchema,
  traceLineSchema,
} from './calcTypes';
import { blankable, idField, textField, timeSchema } from './common';
import { signOffSchema } from './signOffs';

export * from './calcTypes';

export const DISCLAIMER = 'For qualified engineers – verify before use.';

const MOST_INPUTS = 100;

/** Each value is judged against its own definition, which gives the better message. */
const sentInputsSchema = z
  .record(z.string(), z.unknown(), 'inputs must map each key to its value.')
  .refine(
    (sent) => Object.keys(sent).length <= MOST_INPUTS,
    `inputs can have at most ${MOST_INPUTS} keys.`,
  );

/** A check without its working. */
export const checkSummarySchema = calcCheckSchema.pick({
  key: true,
  label: true,
  kind: true,
  utilisation: true,
  pass: true,
});
export type CheckSummary = z.infer<typeof checkSummarySchema>;

export const summariseCheck = (check: CheckSummary) => checkSummarySchema.parse(check);

export const calculationSchema = z.object({
  id: z.string(),
  projectId: z.string(),
  title: z.string(),
  type: z.string(),
  typeName: z.string(),
  /** What is being designed: `IPE360, 6 m span`. */
  member: z.string().default(''),
  currentRevision: z.number(),
  /** The server never answers `pending`: that is a phone's view of its own queued edit. */
  status: z.enum(['ok', 'failing', 'pending']),
  /** Null for a type that checks nothing, such as a load take-down. */
  governing: checkSummarySchema.nullable(),
  links: z.array(liveLinkSchema).default([]),
  /** A value that it draws on has moved, here or higher up, so `status` is for the old loads. */
  outOfDate: z.boolean().default(false),
  archived: z.boolean().default(false),
  /** Who saved the current revision, and where its check stands. */
  authorId: z.string().default(''),
  signOff: signOffSchema.nullable().default(null),
  updatedAt: timeSchema,
});
export type Calculation = z.infer<typeof calculationSchema>;

const inputChangeSchema = z.object({
  input: calcInputSchema,
  from: inputValueSchema,
  to: inputValueSchema,
});

/** How a revision differs from the earlier one of this `number`. */
const changesSinceSchema = z.object({
  number: z.number(),
  inputs: z.array(inputChangeSchema),
  checks: z.array(z.object({ from: checkSummarySchema, to: checkSummarySchema })),
});
export type ChangesSince = z.infer<typeof changesSinceSchema>;

export const revisionSchema = outcomeSchema.extend({
  id: z.string(),
  calculationId: z.string(),
  number: z.number(),
  typeVersion: z.number(),
  scope: calcScopeSchema,
  inputs: z.array(calcInputSchema),
  links: z.array(calcLinkSchema).default([]),
  trace: z.array(traceLineSchema),
  figures: z.array(figureSchema).default([]),
  note: z.string(),
  authorId: z.string(),
  authorName: z.string(),
  createdAt: timeSchema,
  /** Each step of its check, oldest first. Nothing else of a revision ever changes. */
  signOffs: z.array(signOffSchema).default([]),
  /** A user id. These three are null until it is accepted. */
  checkedBy: z.string().nullable().default(null),
  checkedByName: z.string().nullable().default(null),
  checkedAt: timeSchema.nullable().default(null),
  /** Against the last revision before it that was checked, if any was. */
  sinceChecked: changesSinceSchema.nullable().default(null),
  syncState: z.literal('synced'),
});
export type CalcRevision = z.infer<typeof revisionSchema>;

/** Who saved a revision, and the keys of the inputs and rows that it changed. */
const revisionStepSchema = revisionSchema
  .pick({ number: true, note: true, authorId: true, authorName: true, createdAt: true })
  .extend({ changed: z.array(z.string()) });
export type RevisionStep = z.infer<typeof revisionStepSchema>;

/** The `current` of a 409: the newest revision, which also reads as the calculation's state. */
export const currentRevisionSchema = revisionSchema.extend({
  currentRevision: z.number(),
  /** The revisions after `baseVersion`, oldest first, or the last 100 of them. */
  since: z.array(revisionStepSchema),
});
export type CurrentRevision = z.infer<typeof currentRevisionSchema>;

export const MAX_NOTE_LENGTH = 500;

export const noteField = textField('The revision note', { max: MAX_NOTE_LENGTH });
export const titleField = textField('The title', { max: 200 });

export const newCalculationSchema = z.object({
  /** The caller may choose it, so that it can name the calculation before it has the reply. */
  id: blankable(idField()),
  title: titleField,
  type: textField('The type', { max: 60 }),
  inputs: sentInputsSchema.default({}),
  links: blankable(sentLinksSchema),
  note: blankable(noteField),
});
export type NewCalculation = z.infer<typeof newCalculationSchema>;

export const calculationChangeSchema = z
  .object({ title: titleField, archived: z.boolean('archived must be true or false.') })
  .partial();
export type CalculationChange = z.infer<typeof calculationChangeSchema>;

export const nationalChoicesRequestSchema = z.object({
  nationalChoices: z.enum(
    nationalChoicesSchema.options,
    'nationalChoices must be "recommended" or "UK".',
  ),
});

const BASE_VERSION_MESSAGE = 'baseVersion must be the number of the revision that was edited.';

export const newRevisionSchema = z.object({
  inputs: sentInputsSchema,
  /** All of its links. Left out, they stay as they are, at the figures that they drew. */
  links: blankable(sentLinksSchema),
  note: noteField,
  baseVersion: z.int32(BASE_VERSION_MESSAGE).min(0, BASE_VERSION_MESSAGE),
  proposalId: idField('proposalId').nullish(),
});
export type NewRevision = z.infer<typeof newRevisionSchema>;

const BASIS_MESSAGE = 'basis must be the one that the dry run gave.';

/** The revisions that an update is worked from: the number of each, by its calculation's id. */
export const basisSchema = z.record(z.string(), z.number(BASIS_MESSAGE), BASIS_MESSAGE);

export const updateRequestSchema = z
  .object({
    note: blankable(noteField),
    dryRun: z.boolean('dryRun must be true or false.').optional(),
    /** With a dry run's, nothing is saved unless it is what that showed. */
    basis: basisSchema.optional(),
  })
  .refine(({ note, dryRun }) => note !== undefined || dryRun, {
    path: ['note'],
    error: `The revision note must have 1–${MAX_NOTE_LENGTH} characters.`,
  });
export type UpdateRequest = z.infer<typeof updateRequestSchema>;

export const updateSchema = z.object({
  /** Top down. */
  items: z.array(
    z.object({
      calculationId: z.string(),
      title: z.string(),
      /** Of the new revision. */
      number: z.number(),
      changes: z.array(inputChangeSchema),
      checksBefore: z.array(checkSummarySchema),
      checks: z.array(checkSummarySchema),
    }),
  ),
  basis: basisSchema,
});
export type Update = z.infer<typeof updateSchema>;

export const previewRequestSchema = z.object({ inputs: sentInputsSchema.default({}) });

export const solveRequestSchema = previewRequestSchema.extend({
  vary: z.string('vary must name the input to change.'),
});
