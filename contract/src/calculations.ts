import { z } from 'zod';
import {
  calcCheckSchema,
  calcInputSchema,
  calcScopeSchema,
  outcomeSchema,
  traceLineSchema,
} from './calcTypes';
import { blankable, idField, textField, timeSchema } from './common';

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

export const calculationSchema = z.object({
  id: z.string(),
  projectId: z.string(),
  title: z.string(),
  type: z.string(),
  typeName: z.string(),
  currentRevision: z.number(),
  /** The server never answers `pending`: that is a phone's view of its own queued edit. */
  status: z.enum(['ok', 'failing', 'pending']),
  governing: calcCheckSchema.pick({ key: true, label: true, utilisation: true, pass: true }),
  updatedAt: timeSchema,
});
export type Calculation = z.infer<typeof calculationSchema>;

export const revisionSchema = outcomeSchema.extend({
  id: z.string(),
  calculationId: z.string(),
  number: z.number(),
  typeVersion: z.number(),
  scope: calcScopeSchema,
  inputs: z.array(calcInputSchema),
  trace: z.array(traceLineSchema),
  note: z.string(),
  authorId: z.string(),
  authorName: z.string(),
  createdAt: timeSchema,
  syncState: z.literal('synced'),
});
export type CalcRevision = z.infer<typeof revisionSchema>;

/** The `current` of a 409: the newest revision, which also reads as the calculation's state. */
export const currentRevisionSchema = revisionSchema.extend({ currentRevision: z.number() });
export type CurrentRevision = z.infer<typeof currentRevisionSchema>;

export const MAX_NOTE_LENGTH = 500;

export const noteField = textField('The revision note', { max: MAX_NOTE_LENGTH });
export const titleField = textField('The title', { max: 200 });

export const newCalculationSchema = z.object({
  title: titleField,
  type: textField('The type', { max: 60 }),
  inputs: sentInputsSchema.default({}),
  note: blankable(noteField),
});
export type NewCalculation = z.infer<typeof newCalculationSchema>;

const BASE_VERSION_MESSAGE = 'baseVersion must be the number of the revision that was edited.';

export const newRevisionSchema = z.object({
  inputs: sentInputsSchema,
  note: noteField,
  baseVersion: z.int32(BASE_VERSION_MESSAGE).min(0, BASE_VERSION_MESSAGE),
  proposalId: idField('proposalId').nullish(),
});
export type NewRevision = z.infer<typeof newRevisionSchema>;

export const previewRequestSchema = z.object({ inputs: sentInputsSchema.default({}) });

export const solveRequestSchema = previewRequestSchema.extend({
  vary: z.string('vary must name the input to change.'),
});
