import type { Part } from '@quoin/contract/calcFormula';
import type { Pages } from '../../pdf/pages';
import { COLOURS, SIZES } from '../../pdf/style';
import type { Block } from './blocks';
import { notation } from './notation';

/** Set about an axis, which is the level of a fraction's bar. `half` is its reach above and below. */
interface Setting {
  width: number;
  half: number;
  draw: (x: number, axis: number) => void;
}

const POWER_SIZE = 6;
const SIGN_WIDTH = 6;
/** A line never ends this soon, so `= min` stays with its bracket. */
const SHORTEST_LINE = 40;
/** Lines after the first may run this far under the value that stands beside it. */
const OVERHANG = 40;

function stroke(pages: Pages, path: string) {
  pages.paint((doc) => doc.path(path).lineWidth(0.55).stroke(COLOURS.ink));
}

function text(pages: Pages, words: string, size = SIZES.working, rise = 0): Setting {
  const lines = pages.typesetter.lines(notation(words, { size }), Infinity);
  const { width = 0, height = 0 } = lines[0] ?? {};
  return {
    width,
    half: height / 2,
    draw: (x, axis) => pages.place(lines, { x, y: axis - rise - height / 2, width }),
  };
}

function beside(settings: Setting[]): Setting {
  return {
    width: settings.reduce((sum, { width }) => sum + width, 0),
    half: Math.max(...settings.map(({ half }) => half)),
    draw(x, axis) {
      for (const each of settings) {
        each.draw(x, axis);
        x += each.width;
      }
    },
  };
}

function fraction(pages: Pages, over: Setting, under: Setting): Setting {
  const width = Math.max(over.width, under.width) + 4;
  return {
    width,
    half: 2 * Math.max(over.half, under.half),
    draw(x, axis) {
      over.draw(x + (width - over.width) / 2, axis - over.half);
      under.draw(x + (width - under.width) / 2, axis + under.half + 0.8);
      stroke(pages, `M${x + 1} ${axis + 0.6}h${width - 2}`);
    },
  };
}

function root(pages: Pages, { width, half, draw }: Setting): Setting {
  return {
    width: width + SIGN_WIDTH + 2,
    half: half + 0.8,
    draw(x, axis) {
      draw(x + SIGN_WIDTH + 1, axis);
      const foot = axis + half - 1.5;
      stroke(
        pages,
        `M${x} ${foot - 3}l1.3 -0.8l1.7 3.8L${x + SIGN_WIDTH} ${axis - half + 0.6}h${width + 1.5}`,
      );
    },
  };
}

function brackets(pages: Pages, { width, half, draw }: Setting): Setting {
  return {
    width: width + 2 * SIGN_WIDTH,
    half,
    draw(x, axis) {
      draw(x + SIGN_WIDTH, axis);
      const curve = (tip: number, bulge: number) =>
        `M${tip} ${axis - half + 1}q${bulge} ${half - 1} 0 ${2 * half - 2}`;
      stroke(pages, curve(x + SIGN_WIDTH - 1, -7) + curve(x + SIGN_WIDTH + width + 1, 7));
    },
  };
}

/** A power stands at the top of what comes before it. */
function set(pages: Pages, part: Part, before?: Setting): Setting {
  if (typeof part === 'string') return text(pages, part);
  switch (part.kind) {
    case 'row':
      return beside(
        part.parts.reduce<Setting[]>((done, each) => [...done, set(pages, each, done.at(-1))], []),
      );
    case 'fraction':
      return fraction(pages, set(pages, part.over), set(pages, part.under));
    case 'root':
      return root(pages, set(pages, part.of));
    case 'brackets':
      return brackets(pages, set(pages, part.of));
    case 'power':
      return text(pages, part.text, POWER_SIZE, (before?.half ?? 0) - 3);
  }
}

/** The same, in smaller parts that a line may end between. */
function loosened(part: Part): Part[] {
  if (typeof part === 'string') return part.split(/(?=[ ·])/);
  switch (part.kind) {
    case 'row':
      return part.parts;
    case 'fraction':
      return ['', part.line];
    case 'root':
      return ['√(', part.of, ')'];
    case 'brackets':
      return ['(', part.of, ')'];
    case 'power':
      return [part];
  }
}

/** Parts one after another. A part is broken between lines only if it is wider than a whole one. */
export function formulaBlock(pages: Pages, parts: Part[], width: number): Block {
  const lines: Setting[][] = [];
  const nextWidth = () => width + (lines.length > 0 ? OVERHANG : 0);
  let [used, room] = [Infinity, -1];
  function add(part: Part, isWhole = false): void {
    const setting = set(pages, part, lines.at(-1)?.at(-1));
    const mostRoom = used < SHORTEST_LINE ? room : nextWidth();
    const smaller = setting.width > mostRoom ? loosened(part) : [];
    if (smaller.length > 1) {
      if (isWhole && used >= SHORTEST_LINE) room = -1;
      return smaller.forEach((each) => add(each));
    }
    if (setting.width > room) {
      [used, room] = [0, nextWidth()];
      lines.push([]);
    }
    lines.at(-1)!.push(setting);
    used += setting.width;
    room -= setting.width;
  }
  for (const part of parts) add(part, true);

  const rows = lines.map(beside);
  return {
    height: rows.reduce((sum, { half }) => sum + 2 * half + 1, 0),
    draw(x, y) {
      for (const { half, draw } of rows) {
        draw(x, y + half);
        y += 2 * half + 1;
      }
    },
  };
}
