import { z } from 'zod';

export const inputValueSchema = z.union([z.number(), z.string()], 'Give a number or an option.');
export type InputValue = z.infer<typeof inputValueSchema>;

/** Inputs as a request carries them. A key left out keeps the value that it had. */
export type InputValues = Record<string, InputValue>;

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

export const outcomeSchema = z.object({
  results: z.array(calcResultSchema),
  checks: z.array(calcCheckSchema),
});
export type Outcome = z.infer<typeof outcomeSchema>;

/** Where `value` is null, the results and checks are empty. */
export const solutionSchema = outcomeSchema.extend({ value: inputValueSchema.nullable() });
export type Solution = z.infer<typeof solutionSchema>;
