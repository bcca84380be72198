import { z } from 'zod';
import { inputProblem, inputValues, withUnit } from './calcInputs';
import { fieldsOf, withValueAt } from './calcTables';
import { loadKindSchema, type CalcInput, type CalcResult, type LoadKind } from './calcTypes';
import { idField, textField, type FieldMessages } from './common';

export const MOST_LINKS = 100;

const REVISION_MESSAGE = 'A link’s revision must be a whole number from 1.';

const sentLinkSchema = z.object(
  {
    /** An input's key, or a cell's address: `loads.<row id>.gk`. */
    input: textField('A link’s input', { max: 200 }),
    calculationId: idField('A link’s calculationId'),
    resultKey: textField('A link’s resultKey', { max: 60 }),
    /** The source's revision to draw on. Left out, it is the current one. */
    revision: z.int32(REVISION_MESSAGE).min(1, REVISION_MESSAGE).optional(),
    /** The figure that the sender saw. The save is refused if the source gives another. */
    value: z.number('A link’s value must be a number.').optional(),
  },
  'A link must have an input, a calculationId and a resultKey.',
);
export type SentLink = z.infer<typeof sentLinkSchema>;

/** The same for two links that join the same result to the same input. */
export const linkKey = ({ input, calculationId, resultKey }: SentLink) =>
  `${input} ${calculationId} ${resultKey}`;

export const sentLinksSchema = z
  .array(sentLinkSchema, 'links must be a list.')
  .max(MOST_LINKS, `A calculation can have at most ${MOST_LINKS} links.`)
  .refine(
    (links) => new Set(links.map(linkKey)).size === links.length,
    'An input cannot take the same result twice.',
  );

/** A link as a revision keeps it: the figure that it drew, and where from. */
export const calcLinkSchema = z.object({
  input: z.string(),
  calculationId: z.string(),
  title: z.string(),
  revision: z.number(),
  resultKey: z.string(),
  label: z.string(),
  value: z.number(),
  unit: z.string(),
  load: loadKindSchema.optional(),
});
export type CalcLink = z.infer<typeof calcLinkSchema>;

/** A link of a current revision, with what its source gives now: null if that result has gone. */
export const liveLinkSchema = calcLinkSchema.extend({ latest: z.number().nullable() });
export type LiveLink = z.infer<typeof liveLinkSchema>;

/** A revision that can be drawn on. */
export type LinkSource = Pick<CalcLink, 'calculationId' | 'title' | 'revision'>;

export function linkTo(
  input: string,
  { calculationId, title, revision }: LinkSource,
  { key: resultKey, label, value, unit, load }: CalcResult,
): CalcLink {
  const link = { input, calculationId, title, revision, resultKey, label, value, unit };
  return load ? { ...link, load } : link;
}

/** Summing in another order, or on another processor, moves only the last digits of a float. */
export function sameFigure(a: number, b: number) {
  return Math.abs(a - b) <= 1e-9 * Math.max(1, Math.abs(a));
}

export const hasMoved = ({ value, latest }: LiveLink) =>
  latest === null || !sameFigure(value, latest);

/** What stands before a load's figure to say its kind: `G 12 kN`. */
export function loadLetter(load: LoadKind = 'design') {
  return { permanent: 'G\u00a0', variable: 'Q\u00a0', design: '' }[load];
}

/** The inputs that would give a load less than its due factor. */
const UNDERFACTORED_BY: Record<LoadKind, LoadKind[]> = {
  permanent: ['design'],
  variable: ['permanent', 'design'],
  design: [],
};

type Drawn = Omit<CalcLink, 'revision'>;

/** Why `field` cannot take what the link brings. */
export function linkProblem(field: CalcInput | undefined, link: Drawn) {
  const { title, label, value, unit, load } = link;
  if (!field) {
    return link.input.includes('.')
      ? `${title} is linked to a row or cell that is not there. Remove the link with its row.`
      : `This calculation has no input called "${link.input}".`;
  }
  const result = `“${label}” of ${title}`;
  if (typeof field.value !== 'number') return `${field.label} is not a number, so takes no link.`;
  if (field.unit !== unit) {
    return `${field.label} is in ${field.unit || 'no unit'}, but ${result} is in ${unit || 'none'}.`;
  }
  if (load && field.load && UNDERFACTORED_BY[load].includes(field.load)) {
    return `${result} is an unfactored ${load} load, but ${field.label} takes a ${field.load} one.`;
  }
  if ((load ?? field.load) && (field.min ?? -1) >= 0 && value < 0 && !sameFigure(value, 0)) {
    return `${result} is an uplift of ${withUnit(-value, unit)}, and this type takes none.`;
  }
  return undefined;
}

/** The inputs' values, each linked one the sum of its links. The form and the server both ask here. */
export function applyLinks(inputs: readonly CalcInput[], links: readonly Drawn[]) {
  const fields = links.length > 0 ? fieldsOf(inputs) : [];
  const problems: FieldMessages = {};
  let values = inputValues(inputs);

  for (const address of new Set(links.map(({ input }) => input))) {
    const field = fields.find(({ key }) => key === address);
    const own = links.filter(({ input }) => input === address);
    const sum = own.reduce((total, { value }) => total + value, 0);
    const total = sameFigure(sum, 0) ? 0 : sum;
    const beyondRange = field && inputProblem(field, total);
    const problem =
      own.map((link) => linkProblem(field, link)).find(Boolean) ??
      (beyondRange && `${beyondRange} Its links give ${withUnit(total, field.unit)}.`);
    if (problem) problems[field ? address : 'links'] = problem;
    else values = withValueAt(values, address, total);
  }
  return { values, problems };
}
