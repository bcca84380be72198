import type { CostItem } from '@quoin/contract/costs';
import { dimensionRowSchema } from '@quoin/contract/dimensions';
import {
  LINE_KINDS,
  PART_KINDS,
  type EstimateLine,
  type LineRequest,
} from '@quoin/contract/estimateLines';
import Big from 'big.js';
import { z } from 'zod';

const words = z.string().default('');
const orNone = z.string().nullable().default(null);

/** What a line, or a part of its build-up, is. A book's item is held as it was shown. */
const itemSchema = z.object({
  costItemId: orNone,
  edition: z.number().nullable().default(null),
  code: words,
  description: words,
  unit: words,
  /** The book's, whichever rate is charged. */
  rate: orNone,
  rateDate: orNone,
  ownRate: orNone,
});
export type Item = z.infer<typeof itemSchema>;

const partSchema = itemSchema.extend({ kind: z.enum(PART_KINDS), quantity: z.string() });
export type Part = z.infer<typeof partSchema>;

/** Every field of a line. What is stored, sent, compared and merged all follows from this. */
const ASPECTS = {
  price: {
    ...itemSchema.shape,
    kind: z.enum(LINE_KINDS).default('measured'),
    buildUp: z.array(partSchema).default([]),
  },
  measure: {
    quantity: words,
    dimensions: z.array(dimensionRowSchema).default([]),
    wastePercent: orNone,
  },
  note: { note: orNone },
  section: { sectionId: orNone },
};

/** Fields that only make sense together, so that a merge takes them all from one side. */
export type Aspect = keyof typeof ASPECTS;
export const LINE_ASPECTS = Object.keys(ASPECTS) as Aspect[];

export const lineSchema = z.object({
  id: z.string(),
  ...ASPECTS.price,
  ...ASPECTS.measure,
  ...ASPECTS.note,
  ...ASPECTS.section,
} satisfies Record<keyof LineRequest, z.ZodType>);
export type Line = z.infer<typeof lineSchema>;

export function lineOf(saved: EstimateLine): Line {
  const buildUp = saved.buildUp.map((part) => ({ ...part, rate: part.bookRate }));
  return lineSchema.parse({ ...saved, rate: saved.bookRate, buildUp });
}

/** With nothing given, it is an own item that has yet to be described. */
export function newLine(id: string, values: Partial<Line> = {}): Line {
  return lineSchema.parse({ ...values, id });
}

export const NO_ITEM = itemSchema.parse({});

export function itemOf({ id, status, ...item }: CostItem): Item {
  const unpriced = status !== 'priced' && { rate: null, rateDate: null };
  return itemSchema.parse({ ...item, costItemId: id, ...unpriced });
}

/** A book's item is known by its id, and an own item by its words. */
export function itemKey({ costItemId, description, unit }: Item) {
  return costItemId ?? `${description}\n${unit}`.toLowerCase();
}

export const isOfItem = (line: Line, item: Item) => itemKey(line) === itemKey(item);

export function withAspect(line: Line, aspect: Aspect, from: Line): Line {
  const fields = Object.keys(ASPECTS[aspect]) as (keyof Line)[];
  return { ...line, ...Object.fromEntries(fields.map((field) => [field, from[field]])) };
}

function toItemRequest<Whole extends Item>({
  code: _code,
  rate: _rate,
  rateDate: _rateDate,
  description,
  ...chosen
}: Whole) {
  return chosen.costItemId ? chosen : { ...chosen, description };
}

export function toLineRequest(line: Line) {
  return { ...toItemRequest(line), buildUp: line.buildUp.map(toItemRequest) };
}

const isBlank = (value: unknown) => !value;

/** Compares plain data, in which every way of leaving a field empty is the same. */
export function isAlike(a: unknown, b: unknown): boolean {
  if (a === b || (isBlank(a) && isBlank(b))) return true;
  if (!a || !b || typeof a !== 'object' || typeof b !== 'object') return false;
  const [first, second] = [a, b] as [Record<string, unknown>, Record<string, unknown>];
  return Object.keys({ ...first, ...second }).every((key) => isAlike(first[key], second[key]));
}

/** Two editions at one rate are the same to an estimator, and release 1.1.0 stored none. */
function sameItem(a: Item, b: Item) {
  const decided = (item: Item) => ({
    ...toItemRequest(item),
    ...(item.costItemId && { edition: null, unit: null }),
    buildUp: null,
  });
  const sameRate = !a.rate || !b.rate || a.rate === b.rate || Big(a.rate).eq(b.rate);
  return sameRate && isAlike(decided(a), decided(b));
}

export function sameLine(a: Line, b: Line) {
  if (a === b) return true;
  return (
    sameItem(a, b) &&
    a.buildUp.length === b.buildUp.length &&
    a.buildUp.every((part, index) => sameItem(part, b.buildUp[index]!))
  );
}
