import { z } from 'zod';
import { sameValue } from './calcChanges';
import { inputValues } from './calcInputs';
import {
  calcInputSchema,
  checkSummarySchema,
  inputValuesSchema,
  outcomeSchema,
  summariseCheck,
  type CalcRevision,
  type InputValues,
} from './calculations';
import { idField, pageQuerySchema, textField, timeSchema } from './common';
import { pageRefSchema } from './documents';

export const MAX_QUESTION_LENGTH = 1000;

export const NO_MODEL_MESSAGE =
  'Typed questions need a language model, and your firm has not set one up.';

const contextTypeField = z.enum(
  ['project', 'calculation'],
  'contextType must be "project" or "calculation".',
);

/** What a chat is about. */
export const contextSchema = z.object({
  contextType: contextTypeField,
  contextId: idField('contextId'),
});
export type ChatContext = z.infer<typeof contextSchema>;

export const capabilitiesSchema = z.object({
  hasModel: z.boolean(),
  questions: z.array(
    z.object({ contextType: contextTypeField, key: z.string(), label: z.string() }),
  ),
});
export type Capabilities = z.infer<typeof capabilitiesSchema>;

/** A record or a list in the chat's own project. */
const linkSchema = z.discriminatedUnion('to', [
  z.object({ to: z.literal('calculation'), id: z.string(), revision: z.int().optional() }),
  z.object({ to: z.enum(['package', 'photo']), id: z.string() }),
  z.object({ to: z.enum(['calculations', 'boq', 'quotations', 'budget', 'variations', 'photos']) }),
]);
export type RecordLink = z.infer<typeof linkSchema>;

const blockSchema = z.discriminatedUnion('kind', [
  z.object({ kind: z.enum(['paragraph', 'formula']), text: z.string() }),
  z.object({
    kind: z.literal('point'),
    title: z.string(),
    text: z.string(),
    tone: z.enum(['success', 'warning', 'danger']).optional(),
    link: linkSchema.optional(),
    /** The page that it quotes. */
    source: pageRefSchema.optional(),
  }),
]);
export type Block = z.infer<typeof blockSchema>;
export type Point = Extract<Block, { kind: 'point' }>;

/** A plain value, or all of a table's rows. */
const proposedSchema = inputValuesSchema.valueType;

/** Its results and checks are the engine's, for `revision` with the changes made. */
const proposalSchema = outcomeSchema.extend({
  calculationId: z.string(),
  calculationTitle: z.string(),
  revision: z.int(),
  changes: z.array(z.object({ key: z.string(), from: proposedSchema, to: proposedSchema })),
  /** Every input as it stood. Proposals of release 1.1.0 have none. */
  base: inputValuesSchema.optional(),
  /** The inputs that change, at their old values, for their labels and units. */
  inputs: z.array(calcInputSchema),
  checksBefore: z.array(checkSummarySchema),
  /** A revision note to start from. */
  note: z.string(),
  /** Once applied: the revision that holds its values, which may hold other changes too. */
  saved: z.object({ revision: z.int(), checks: z.array(checkSummarySchema) }).optional(),
});
export type Proposal = z.infer<typeof proposalSchema>;

export const messageSchema = z.object({
  id: z.string(),
  ...contextSchema.shape,
  role: z.enum(['user', 'assistant']),
  text: z.string(),
  /** The same words as `text`, laid out and with their links. */
  blocks: z.array(blockSchema),
  /** A quick question's key, on it and on its reply. Any other reply is the model's. */
  question: z.string().nullable(),
  /** On a reply, the id of its question. */
  replyTo: z.string().nullable(),
  disclaimer: z.string().nullable(),
  proposal: proposalSchema.nullable(),
  proposalState: z.enum(['none', 'open', 'applied', 'discarded']),
  createdAt: timeSchema,
});
export type AssistantMessage = z.infer<typeof messageSchema>;

export const messagesQuerySchema = pageQuerySchema.extend(contextSchema.shape);

export const questionTextField = textField('A question', { max: MAX_QUESTION_LENGTH });

const MARKS_MESSAGE = 'numbers must have a decimalMark, a groupMark and a groupSize of 2 to 4.';

const numberMarksSchema = z.object(
  {
    decimalMark: z.string(MARKS_MESSAGE).regex(/^\p{P}$/u, MARKS_MESSAGE),
    groupMark: z.string(MARKS_MESSAGE).regex(/^[\p{P}\p{Zs}]?$/u, MARKS_MESSAGE),
    groupSize: z.int(MARKS_MESSAGE).min(2, MARKS_MESSAGE).max(4, MARKS_MESSAGE),
  },
  MARKS_MESSAGE,
);
export type NumberMarks = z.infer<typeof numberMarksSchema>;

export const newQuestionSchema = contextSchema
  .extend({
    /** Lets a caller know its own question when it meets it in the list. */
    id: idField().optional(),
    text: questionTextField.nullish(),
    question: textField('A quick question’s key', { max: 60 }).nullish(),
    /** How the reply is to write its figures. Left out, it writes 1,234.5. */
    numbers: numberMarksSchema.optional(),
    /** How many of the asker's edits of the chat's subject have not reached the server. */
    waitingEdits: z.int32('waitingEdits must be a count.').min(0).optional(),
  })
  .refine(({ text, question }) => Boolean(text) !== Boolean(question), {
    path: ['text'],
    error: 'Send either text or a quick question’s key.',
  });
export type NewQuestion = z.infer<typeof newQuestionSchema>;

/** Its outcome holds only while no input at all has moved. The card and the server both ask here. */
export function isOutOfDate(
  { revision, base }: Pick<Proposal, 'revision' | 'base'>,
  current: { number: number; values: InputValues },
) {
  if (!base) return current.number !== revision;
  return Object.entries(current.values).some(([key, value]) => !sameValue(base[key], value));
}

export function holdsProposal(values: InputValues, { changes }: Pick<Proposal, 'changes'>) {
  return changes.every(({ key, to }) => sameValue(values[key], to));
}

/**
 * The proposal as a revision has applied it, if that brought in its values. An edit that has been
 * through a conflict no longer names its proposal, and may well have another outcome.
 */
export function appliedBy(proposal: Proposal, before: InputValues, revision: CalcRevision) {
  const { calculationId, number, inputs, checks } = revision;
  const isBroughtIn =
    holdsProposal(inputValues(inputs), proposal) && !holdsProposal(before, proposal);
  if (calculationId !== proposal.calculationId || !isBroughtIn) return undefined;
  const saved = { revision: number, checks: checks.map(summariseCheck) };
  return { proposalState: 'applied', proposal: { ...proposal, saved } } as const;
}

export function proposedValues({ changes }: Pick<Proposal, 'changes'>): InputValues {
  return Object.fromEntries(changes.map(({ key, to }) => [key, to]));
}
