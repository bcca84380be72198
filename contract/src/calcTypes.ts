import { z } from 'zod';
import { figureSchema } from './calcFigure';

export const inputValueSchema = z.union([z.number(), z.string()], 'Give a number or an option.');
export type InputValue = z.infer<typeof inputValueSchema>;

/** A table's row: its cells by column, and an id that stays with it wherever it moves. */
export const tableRowSchema = z.object({ id: z.string() }).catchall(inputValueSchema);
export type TableRow = z.infer<typeof tableRowSchema>;

/** Inputs as a request carries them. A key left out keeps the value that it had. */
export const inputValuesSchema = z.record(
  z.string(),
  z.union([inputValueSchema, z.array(tableRowSchema)]),
);
export type InputValues = z.infer<typeof inputValuesSchema>;

/** Unfactored permanent or variable load, or a factored one. A link joins like to like. */
export const loadKindSchema = z.enum(['permanent', 'variable', 'design']);
export type LoadKind = z.infer<typeof loadKindSchema>;

export const nationalChoicesSchema = z.enum(['recommended', 'UK']);
export type NationalChoices = z.infer<typeof nationalChoicesSchema>;

/** What holds one value: a plain input, or a table's column with the value of a new row. */
export const calcFieldSchema = z.object({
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
  help: z.string().optional(),
  load: loadKindSchema.optional(),
  /** It counts only while another input, or another cell of its row, is one of these options. */
  shownIf: z.object({ key: z.string(), is: z.array(z.string()) }).optional(),
});
export type CalcField = z.infer<typeof calcFieldSchema>;

/** Starting values for a row, with where they come from. */
const rowPresetSchema = z.object({
  group: z.string(),
  label: z.string(),
  source: z.string(),
  cells: z.record(z.string(), inputValueSchema),
});
export type RowPreset = z.infer<typeof rowPresetSchema>;

const calcTableSchema = z.object({
  /** What one row is called: `Load`. */
  rowName: z.string(),
  /** A column whose unit turns on the row's kind is listed once for each, with its `shownIf`. */
  columns: z.array(calcFieldSchema),
  minRows: z.number(),
  maxRows: z.number(),
  presets: z.array(rowPresetSchema).optional(),
});
export type CalcTable = z.infer<typeof calcTableSchema>;

/** An input's definition together with its value, so that a revision can draw its own form. */
export const calcInputSchema = calcFieldSchema.extend({
  group: z.string(),
  /** Where a new calculation starts, by its project's national choices. */
  national: z.record(nationalChoicesSchema, inputValueSchema).optional(),
  /** A table has both, and its `value` only sums the rows up. */
  table: calcTableSchema.optional(),
  rows: z.array(tableRowSchema).optional(),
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
  /** Marks a load that the member hands down to whatever carries it. Negative is uplift. */
  load: loadKindSchema.optional(),
  /** A reader needs it beside the verdict, as with a lap length or the force in a tie. */
  isAnswer: z.boolean().optional(),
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
  /** Found by analysis: `formula` then names the method, and `substitution` the governing case. */
  numerical: z.boolean().optional(),
});
export type Derivation = z.infer<typeof derivationSchema>;

const checkKindSchema = z.enum(['strength', 'service', 'detailing']);
export type CheckKind = z.infer<typeof checkKindSchema>;

export const calcCheckSchema = derivationSchema.extend({
  key: z.string(),
  label: z.string(),
  /** Revisions saved before checks had kinds have none. */
  kind: checkKindSchema.optional(),
  utilisation: z.number(),
  pass: z.boolean(),
});
export type CalcCheck = z.infer<typeof calcCheckSchema>;

const placedSchema = derivationSchema.extend({
  /** The heading that it stands under, such as Bending. */
  section: z.string(),
  /** It only describes the section or material, so a report gives its value alone. */
  isProperty: z.boolean().optional(),
});

export const workedStepSchema = placedSchema.extend({
  ...calcResultSchema.pick({ label: true, symbol: true, display: true, unit: true }).shape,
});
export type WorkedStep = z.infer<typeof workedStepSchema>;

export const traceLineSchema = placedSchema.extend({
  resultKey: z.string(),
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
  version: z.number(),
  /** Whether any of its loads may be negative. */
  takesUplift: z.boolean(),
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

export const previewSchema = outcomeSchema.extend({ figures: z.array(figureSchema) });
export type Preview = z.infer<typeof previewSchema>;

/** Changes that together make every check pass, and the outcome with them made. */
export const remedySchema = outcomeSchema.extend({
  changes: z.array(z.object({ key: z.string(), from: inputValueSchema, to: inputValueSchema })),
});
export type Remedy = z.infer<typeof remedySchema>;

/** Where `value` is null, the results and checks are empty, and two inputs may do it `together`. */
export const solutionSchema = outcomeSchema.extend({
  value: inputValueSchema.nullable(),
  together: remedySchema.optional(),
});
export type Solution = z.infer<typeof solutionSchema>;

export const sectionChoiceSchema = z.object({
  section: z.string(),
  /** In kg/m. */
  weight: z.number(),
  /** The label of the check that governs. */
  check: z.string(),
  utilisation: z.number(),
  pass: z.boolean(),
});
export type SectionChoice = z.infer<typeof sectionChoiceSchema>;
