import type { CostItem } from '@quoin/contract/costs';
import type { Estimate } from '@quoin/contract/estimates';
import { z } from 'zod';

const choiceSchema = z.object({
  id: z.string(),
  costItemId: z.string().nullable(),
  quantity: z.string(),
  note: z.string().nullable(),
});
type LineChoice = z.infer<typeof choiceSchema>;

/** What a person decides about an estimate. The server works out the rest. */
export const choicesSchema = z.object({
  name: z.string(),
  lines: z.array(choiceSchema),
  markups: z.array(z.object({ label: z.string(), percent: z.string() })),
});
export type Choices = z.infer<typeof choicesSchema>;

/** Each line also holds its item as the server last gave it, to show with no signal. */
export const contentSchema = choicesSchema.extend({
  lines: z.array(
    choiceSchema.extend({
      code: z.string(),
      description: z.string(),
      unit: z.string(),
      rate: z.string(),
      rateDate: z.string().nullable(),
    }),
  ),
  reprice: z.boolean(),
});
export type Content = z.infer<typeof contentSchema>;
export type Line = Content['lines'][number];

export const NO_CONTENT: Content = { name: '', lines: [], markups: [], reprice: false };

export function contentOf({ name, lines, markups }: Estimate): Content {
  return { name, lines, markups, reprice: false };
}

export function choicesOf({ name, lines, markups }: Choices): Choices {
  return {
    name,
    lines: lines.map(({ id, costItemId, quantity, note }) => ({ id, costItemId, quantity, note })),
    markups: markups.map(({ label, percent }) => ({ label, percent })),
  };
}

export function toRequest(projectId: string, id: string, content: Content) {
  return { id, projectId, ...choicesOf(content), reprice: content.reprice };
}

/** A line that has yet to be given its quantity. */
export function newLine(id: string, item: CostItem): Line {
  const { id: costItemId, code, description, unit, rate, rateDate } = item;
  return { id, costItemId, code, description, unit, rate, rateDate, quantity: '', note: null };
}

/** Replaces the line that has the same id, or adds it at the end, so a double tap adds one. */
export function withLine(lines: Line[], line: Line) {
  return lines.some(({ id }) => id === line.id)
    ? lines.map((other) => (other.id === line.id ? line : other))
    : [...lines, line];
}

function sameLists<Item>(a: Item[], b: Item[], isSame: (a: Item, b: Item) => boolean) {
  return a.length === b.length && a.every((item, index) => isSame(item, b[index]!));
}

export function sameLine(a: LineChoice, b: LineChoice) {
  return (
    a.id === b.id && a.costItemId === b.costItemId && a.quantity === b.quantity && a.note === b.note
  );
}

export function sameMarkups(a: Choices['markups'], b: Choices['markups']) {
  return sameLists(a, b, (x, y) => x.label === y.label && x.percent === y.percent);
}

export function sameChoices(a: Choices, b: Choices) {
  return (
    a.name === b.name && sameMarkups(a.markups, b.markups) && sameLists(a.lines, b.lines, sameLine)
  );
}
