import type { Pages } from '../../pdf/pages';
import { COLOURS } from '../../pdf/style';
import { heightOf, type Align, type Text } from '../../pdf/typesetter';

/** Measured but not yet placed, so that page 1 can share out its room. */
export interface Block {
  height: number;
  draw: (x: number, y: number) => void;
}

/** Makes a block once its width is known. */
export type Cell = (width: number) => Block;

export const gap = (height: number): Block => ({ height, draw: () => undefined });

export function words(pages: Pages, text: Text, align?: Align): Cell {
  return (width) => {
    const lines = pages.typesetter.lines(text, width);
    return { height: heightOf(lines), draw: (x, y) => pages.place(lines, { x, y, width }, align) };
  };
}

export function stacked(...blocks: Block[]): Block {
  return {
    height: blocks.reduce((sum, { height }) => sum + height, 0),
    draw(x, y) {
      for (const block of blocks) {
        block.draw(x, y);
        y += block.height;
      }
    },
  };
}

/** Cells from left to right, with `gutter` taken from the width of each but the last. */
export function across(widths: number[], cells: Cell[], gutter = 8): Block {
  const blocks = cells.map((cell, index) =>
    cell(widths[index]! - (index < widths.length - 1 ? gutter : 0)),
  );
  return {
    height: Math.max(0, ...blocks.map(({ height }) => height)),
    draw(x, y) {
      blocks.forEach((block, index) => {
        block.draw(x, y);
        x += widths[index]!;
      });
    },
  };
}

/** With a little room above and below, and a line under it. */
export function ruled(
  pages: Pages,
  block: Block,
  width: number,
  padding: number,
  colour = COLOURS.rule,
): Block {
  const line: Block = {
    height: 0,
    draw: (x, y) =>
      pages.paint((doc) =>
        doc
          .moveTo(x, y)
          .lineTo(x + width, y)
          .lineWidth(0.5)
          .stroke(colour),
      ),
  };
  return stacked(gap(padding), block, gap(padding), line);
}

/** A title and its rows, with the first row kept on the title's page. */
export function section(pages: Pages, title: string, [first, ...rest]: Block[]): Block[] {
  const text = words(pages, { text: title, font: 'semibold' })(pages.width);
  return [stacked(gap(7), ruled(pages, text, pages.width, 1.5, COLOURS.ink), first!), ...rest];
}

/** Puts each next, whole, on a new page if need be. */
export function put(pages: Pages, ...blocks: Block[]) {
  for (const block of blocks) {
    pages.reserve(block.height);
    block.draw(pages.left, pages.y);
    pages.space(block.height);
  }
}
