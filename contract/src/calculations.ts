import { z } from 'zod';
import { blankable, idField, textField, timeSchema } from './common';

export const DISCLAIMER = 'For qualified engineers – verify before use.';

export const inputValueSchema = z.union([z.number(), z.string()], 'Give a number or an option.');
export type InputValue = z.infer<typeof inputValueSchema>;

/** Inputs as a request carries them. A key left out keeps the value that it had. */
export type InputValues = Record<string, InputValue>;

const MOST_INPUTS = 100;

/** Each value is judged against its own definition, which gives the better message. */
const sentInputsSchema = z
  .record(z.string(), z.unknown(), 'inputs must map each key to its value.')
  .refine(
    (sent) => Object.keys(sent).length <= MOST_INPUTS,
    `inputs can have at most ${MOST_INPUTS} keys.`,
  );

/** An input's definition together with its value, so that a revision can draw its own form. */
export const calcInputSchema = z.object({
  key: z.string(),
  label: z.string(),
  value: inputValueSchema,
  unit: z.string(),
  min: z.number().optional(),
  max: z.number().optional(),
  whole: z.boolean().optional(),
  options: z.array(z.string()).optional(),
  /** Words to show for an option, where they differ from its value. */
  optionLabels: z.record(z.string(), z.string()).optional(),
  /** How formulas write it. See `splitSubscripts` for the notation. */
  symbol: z.string().optional(),
  group: z.string(),
  help: z.string().optional(),
  /** A choice of the designer's, as opposed to a fact or an assumption. */
  design: z.boolean().optional(),
});
export type CalcInput = z.infer<typeof calcInputSchema>;

export const calcResultSchema = z.object({
  key: z.string(),
  label: z.string(),
  symbol: z.string(),
  value: z.number(),
  /** The value rounded for reading, with a decimal point and no grouping. */
  display: z.string(),
  unit: z.string(),
});
export type CalcResult = z.infer<typeof calcResultSchema>;

/** How a number was reached. */
const derivationSchema = z.object({
  /** The right-hand side alone: `w_Ed·L²/8`. */
  formula: z.string(),
  /** The formula with this revision's numbers put in: `40.82 × 6² / 8`. */
  substitution: z.string(),
  /** Why this formula applies, where the clause has several: `f_ck ≤ 50 (30 ≤ 50)`. */
  condition: z.string().optional(),
  /** The clause, and any remark on it. */
  source: z.string(),
});
export type Derivation = z.infer<typeof derivationSchema>;

export const calcCheckSchema = derivationSchema.extend({
  key: z.string(),
  label: z.string(),
  utilisation: z.number(),
  pass: z.boolean(),
});
export type CalcCheck = z.infer<typeof calcCheckSchema>;

export const workedStepSchema = derivationSchema.extend({
  /** The heading that it stands under, such as Bending. */
  section: z.string(),
  ...calcResultSchema.pick({ label: true, symbol: true, display: true, unit: true }).shape,
});
export type WorkedStep = z.infer<typeof workedStepSchema>;

export const traceLineSchema = derivationSchema.extend({
  resultKey: z.string(),
  section: z.string(),
  /** The intermediate values worked out since the result before this one. */
  working: z.array(workedStepSchema),
});
export type TraceLine = z.infer<typeof traceLineSchema>;

/** What a type covers and leaves out. */
export const calcScopeSchema = z.object({
  name: z.string(),
  standard: z.string(),
  assumptions: z.array(z.string()),
  notChecked: z.array(z.string()),
});
export type CalcScope = z.infer<typeof calcScopeSchema>;

export const calculationTypeSchema = calcScopeSchema.extend({
  type: z.string(),
  discipline: z.string(),
  summary: z.string(),
  inputs: z.array(calcInputSchema),
});
export type CalculationType = z.infer<typeof calculationTypeSchema>;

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

export const outcomeSchema = z.object({
  results: z.array(calcResultSchema),
  checks: z.array(calcCheckSchema),
});
export type Outcome = z.infer<typeof outcomeSchema>;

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

/** Where `value` is null, the results and checks are empty. */
export const solutionSchema = outcomeSchema.extend({ value: inputValueSchema.nullable() });
export type Solution = z.infer<typeof solutionSchema>;
