import { groupBySection } from '@quoin/contract/estimates';
import type { Arrangement } from './arranging';
import type { Section } from './content';
import type { Line } from './line';

export type ListedRow =
  | { id: string; type: 'section'; section: Section; lineCount: number; isFolded: boolean }
  | { id: string; type: 'line'; line: Line };

/** All the words that a line can be found by. */
export function wordsOf({ code, description, note, dimensions, buildUp }: Line, section?: Section) {
  const labels = dimensions.map(({ label }) => label);
  const parts = buildUp.map((part) => part.description);
  return [code, description, note, section?.name, ...labels, ...parts].join(' ');
}

/** Headings and lines as one list. A filter looks inside folded sections, and hides empty ones. */
export function listRows(
  arrangement: Arrangement,
  folded: string[] = [],
  filter?: (line: Line, section?: Section) => boolean,
) {
  return groupBySection(arrangement).flatMap(({ section, lines }): ListedRow[] => {
    const found = filter ? lines.filter((line) => filter(line, section)) : lines;
    const rows = found.map((line) => ({ id: line.id, type: 'line', line }) as const);
    if (!section || (filter && found.length === 0)) return rows;
    const { id } = section;
    const isFolded = !filter && folded.includes(id);
    return [
      { id, type: 'section', section, lineCount: lines.length, isFolded },
      ...(isFolded ? [] : rows),
    ];
  });
}
