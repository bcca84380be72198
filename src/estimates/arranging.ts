import { inShownOrder, type Content, type Section } from './content';
import type { Line } from './line';

export type Arrangement = Pick<Content, 'sections' | 'lines'>;

/** Up or down by one place. */
export type Step = -1 | 1;

/** Replaces the entry that has the same id, or adds it at the end, so a double tap adds one. */
function withEntry<Entry extends { id: string }>(list: Entry[], entry: Entry) {
  return list.some(({ id }) => id === entry.id)
    ? list.map((other) => (other.id === entry.id ? entry : other))
    : [...list, entry];
}

function swapped<Entry>(list: Entry[], first: Entry, second: Entry) {
  return list.map((entry) => (entry === first ? second : entry === second ? first : entry));
}

/** A line that changes section goes to the end of its new one. One whose section is gone has none. */
export function withLine({ sections, lines }: Arrangement, line: Line): Arrangement {
  const sectionId = sections.find(({ id }) => id === line.sectionId)?.id ?? null;
  const staying = lines.filter((other) => other.id !== line.id || other.sectionId === sectionId);
  return { sections, lines: withEntry(staying, { ...line, sectionId }) };
}

export function withoutLine({ sections, lines }: Arrangement, id: string): Arrangement {
  return { sections, lines: lines.filter((line) => line.id !== id) };
}

export function withSection({ sections, lines }: Arrangement, section: Section): Arrangement {
  return { sections: withEntry(sections, section), lines };
}

export function withoutSection({ sections, lines }: Arrangement, id: string): Arrangement {
  return {
    sections: sections.filter((section) => section.id !== id),
    lines: lines.filter(({ sectionId }) => sectionId !== id),
  };
}

/** Moves all the lines of one section, or of none, into another. */
export function withLinesMoved(
  { sections, lines }: Arrangement,
  from: string | null,
  to: string | null,
): Arrangement {
  const moved = lines.filter(({ sectionId }) => sectionId === from);
  const others = lines.filter(({ sectionId }) => sectionId !== from);
  return { sections, lines: [...others, ...moved.map((line) => ({ ...line, sectionId: to }))] };
}

export function withSectionStepped(arrangement: Arrangement, id: string, step: Step): Arrangement {
  const { sections, lines } = arrangement;
  const index = sections.findIndex((section) => section.id === id);
  const [section, neighbour] = [sections[index], sections[index + step]];
  return {
    sections: section && neighbour ? swapped(sections, section, neighbour) : sections,
    lines,
  };
}

/** At the edge of its section, a line steps over the heading into the next one. */
export function withLineStepped(arrangement: Arrangement, id: string, step: Step): Arrangement {
  const { sections } = arrangement;
  const lines = inShownOrder(arrangement);
  const index = lines.findIndex((line) => line.id === id);
  const [line, neighbour] = [lines[index], lines[index + step]];
  if (!line) return { sections, lines };
  if (neighbour?.sectionId === line.sectionId) {
    return { sections, lines: swapped(lines, line, neighbour) };
  }
  const places = [null, ...sections.map((section) => section.id)];
  const sectionId = places[places.indexOf(line.sectionId) + step];
  return {
    sections,
    lines: sectionId === undefined ? lines : withEntry(lines, { ...line, sectionId }),
  };
}

/** The copy has ids of its own, so that one section can be brought in twice. */
export function withSectionCopied(
  { sections, lines }: Arrangement,
  source: { section: Section; lines: Line[] },
  newId: () => string,
): Arrangement {
  const section = { ...source.section, id: newId() };
  const copies = source.lines.map((line) => ({ ...line, id: newId(), sectionId: section.id }));
  return { sections: [...sections, section], lines: [...lines, ...copies] };
}
