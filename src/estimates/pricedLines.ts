import type { FieldMessages } from '@quoin/contract/common';
import {
  bookPricedItems,
  type BookChange,
  type EstimateLine,
  type PricedItem,
} from '@quoin/contract/estimateLines';
import type { Estimate } from '@quoin/contract/estimates';
import { contentOf, type Content } from './content';
import { sameLine, type Item, type Line } from './line';

/** Some lines as the phone held them, and the server's figures for each in the same order. */
export interface Priced {
  asked: Line[];
  lines: EstimateLine[];
}

export type PricedOf = (line: Line) => EstimateLine | undefined;

/** Finds the server's figures for a line, provided that they were given for that very line. */
export function pricedFrom({ asked, lines }: Priced): PricedOf {
  const places = new Map(asked.map(({ id }, place) => [id, place]));
  return (line) => {
    const place = places.get(line.id);
    return place !== undefined && sameLine(line, asked[place]!) ? lines[place] : undefined;
  };
}

export function pricedAsSaved(saved: Estimate | undefined) {
  return pricedFrom({ asked: saved ? contentOf(saved).lines : [], lines: saved?.lines ?? [] });
}

/** All that the server needs to price `content`, given that it holds `saved`. */
export function changedLines(saved: Content, content: Content) {
  const before = new Map(saved.lines.map((line) => [line.id, line]));
  const changed = content.lines.filter((line) => {
    const old = before.get(line.id);
    before.delete(line.id);
    return !old || !sameLine(line, old);
  });
  return { changed, removed: [...before.keys()] };
}

/** Where the book has moved from a line, or from the parts of its build-up. */
export function bookChanges(priced: EstimateLine | undefined): BookChange[] {
  return priced ? bookPricedItems(priced).flatMap(({ bookChange }) => bookChange ?? []) : [];
}

function atShownRate<Whole extends Item>(item: Whole, priced: PricedItem | undefined): Whole {
  if (priced?.bookChange?.kind !== 'rate') return item;
  const { costItemId, edition, rate, rateDate } = priced.bookChange;
  return { ...item, costItemId, edition, rate, rateDate };
}

/** Takes the new rates that `priced` shows, and no others, however the book moves afterwards. */
export function repriced(line: Line, priced: EstimateLine | undefined): Line {
  if (!bookChanges(priced).some(({ kind }) => kind === 'rate')) return line;
  const buildUp = line.buildUp.map((part, place) => atShownRate(part, priced?.buildUp[place]));
  return { ...atShownRate(line, priced), buildUp };
}

/** A refusal's messages by line id, so that each stays with its line when others are removed. */
export function lineProblems(sent: Line[], fields: FieldMessages = {}) {
  return Object.entries(fields).flatMap(([field, message]) => {
    const line = sent[Number(/^lines\.(\d+)/.exec(field)?.[1])];
    return line ? [[line.id, message] as const] : [];
  });
}
