import { groupBySection, type Estimate } from '@quoin/contract/estimates';
import { markupSchema } from '@quoin/contract/markups';
import { quoteDetailsSchema } from '@quoin/contract/quotes';
import { z } from 'zod';
import { isAlike, lineOf, lineSchema, sameLine, toLineRequest } from './line';

const sectionSchema = z.object({
  id: z.string(),
  name: z.string(),
  costCode: z.string().nullable(),
});
export type Section = z.infer<typeof sectionSchema>;

const outlineSchema = z.object({
  name: z.string(),
  sections: z.array(sectionSchema).default([]),
  markups: z.array(markupSchema.omit({ amount: true })),
  quote: quoteDetailsSchema.default({}),
});

/** What a person decides about an estimate. The server works out the rest. */
export const contentSchema = outlineSchema.extend({
  lines: z.array(lineSchema),
  /** Only in work that release 1.1.0 stored, which named no rates to take. */
  reprice: z.boolean().optional(),
});
export type Content = z.infer<typeof contentSchema>;

export const NO_CONTENT: Content = { name: '', sections: [], lines: [], markups: [], quote: {} };

const contents = new WeakMap<Estimate, Content>();

/** Always the same objects for one estimate, so that unchanged lines compare at a glance. */
export function contentOf(estimate: Estimate): Content {
  const content = contents.get(estimate) ?? {
    ...outlineSchema.parse(estimate),
    lines: estimate.lines.map(lineOf),
  };
  contents.set(estimate, content);
  return content;
}

export function toRequest(projectId: string, id: string, content: Content) {
  return { id, projectId, ...content, lines: content.lines.map(toLineRequest) };
}

export function inShownOrder(content: Pick<Content, 'sections' | 'lines'>) {
  return groupBySection(content).flatMap(({ lines }) => lines);
}

export function sameContent(a: Content, b: Content) {
  if (a.lines.length !== b.lines.length) return false;
  const others = inShownOrder(b);
  return (
    isAlike({ ...a, lines: null }, { ...b, lines: null }) &&
    inShownOrder(a).every((line, index) => sameLine(line, others[index]!))
  );
}
