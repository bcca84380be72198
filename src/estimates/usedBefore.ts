import { groupBySection, type Estimate } from '@quoin/contract/estimates';
import { contentOf } from './content';
import { itemKey, newLine, withAspect, type Line, type Part } from './line';
import { bookChanges, repriced } from './pricedLines';

/** An estimate that this phone holds, in whichever project. */
export interface HeldEstimate {
  projectCode: string;
  estimate: Estimate;
}

export interface UsedItem {
  /** With its price and waste, and no quantity. */
  line: Line;
  source: string;
}

const sourceOf = ({ projectCode, estimate }: HeldEstimate) => `${projectCode} · ${estimate.name}`;

const latestFirst = (held: HeldEstimate[]) =>
  [...held].sort((a, b) => b.estimate.updatedAt.localeCompare(a.estimate.updatedAt));

/**
 * Each item once, as it was last used, at the newest rate that the phone knows of. One that its
 * book has dropped, or now measures in another unit, is left out.
 */
export function usedItems(held: HeldEstimate[]): UsedItem[] {
  const items = new Map<string, UsedItem>();
  for (const from of latestFirst(held)) {
    contentOf(from.estimate).lines.forEach((used, place) => {
      const priced = from.estimate.lines[place];
      const key = itemKey(used);
      if (items.has(key) || bookChanges(priced).some(({ kind }) => kind !== 'rate')) return;
      const blank = newLine(key, { wastePercent: used.wastePercent });
      items.set(key, {
        line: withAspect(blank, 'price', repriced(used, priced)),
        source: sourceOf(from),
      });
    });
  }
  return [...items.values()];
}

/** The parts of those items' build-ups, each once, with no quantity. */
export function usedParts(held: HeldEstimate[]) {
  const parts = new Map<string, Omit<Part, 'quantity'>>();
  for (const { quantity: _, ...part } of usedItems(held).flatMap(({ line }) => line.buildUp)) {
    if (!parts.has(itemKey(part))) parts.set(itemKey(part), part);
  }
  return [...parts.values()];
}

/** The sections that can be copied. Lines that are in none go under their estimate's name. */
export function usedSections(held: HeldEstimate[]) {
  return latestFirst(held).flatMap((from) => {
    const { id, name } = from.estimate;
    return groupBySection(contentOf(from.estimate))
      .filter(({ lines }) => lines.length > 0)
      .map(({ section = { id, name, costCode: null }, lines }) => ({
        key: `${id} ${section.id}`,
        section,
        lines,
        source: sourceOf(from),
      }));
  });
}
