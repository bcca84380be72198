import type { Pages } from './pages';
import { COLOURS, SMALL } from './style';
import { heightOf, type Align, type Box, type Line, type Text } from './typesetter';

interface Column {
  title?: string;
  /** In points. Columns without one share what is left. */
  width?: number;
  align?: Align;
}

interface CellRow {
  cells: Text[];
  /** A background colour. */
  band?: string;
  /** Draws over the row, given the top left of each cell's text. */
  decorate?: (doc: PDFKit.PDFDocument, cells: Box[]) => void;
}

/** A heading spans the table, and stays on the same page as the row after it. */
export type Row = CellRow | { heading: string };

interface ColumnBox extends Omit<Box, 'y'> {
  align?: Align;
}

interface SetRow extends Omit<CellRow, 'cells'> {
  cells: (ColumnBox & { lines: Line[] })[];
  keepWithNext?: boolean;
}

const PADDING = { x: 4, y: 3 };

function columnBoxes({ left, width }: Pages, columns: Column[]): ColumnBox[] {
  const fixed = columns.reduce((sum, column) => sum + (column.width ?? 0), 0);
  const share = (width - fixed) / columns.filter((column) => !column.width).length;
  let right = left;
  return columns.map(({ width: outer = share, align }) => {
    right += outer;
    return { x: right - outer + PADDING.x, width: outer - 2 * PADDING.x, align };
  });
}

function setCells({ typesetter }: Pages, boxes: ColumnBox[], cells: Text[]) {
  return boxes.map((box, index) => ({
    ...box,
    lines: typesetter.lines(cells[index] ?? '', box.width),
  }));
}

function setRow(pages: Pages, boxes: ColumnBox[], row: Row): SetRow {
  if ('cells' in row) return { ...row, cells: setCells(pages, boxes, row.cells) };
  const cells = setCells(pages, columnBoxes(pages, [{}]), [
    { text: row.heading, font: 'semibold' },
  ]);
  return { cells, band: COLOURS.band, keepWithNext: true };
}

function rowHeight(row: SetRow | undefined) {
  return row ? Math.max(...row.cells.map(({ lines }) => heightOf(lines))) + 2 * PADDING.y : 0;
}

/** Removes from `row` the lines that fit in `room`, and gives them as a row of their own. */
function takeWhatFits(row: SetRow, room: number): SetRow {
  const cells = row.cells.map((cell) => {
    let used = 2 * PADDING.y;
    const count = cell.lines.filter(({ height }) => (used += height) <= room).length;
    return { ...cell, lines: cell.lines.splice(0, count) };
  });
  return { cells, band: row.band };
}

function drawRow(pages: Pages, row: SetRow, ruleColour?: string) {
  const height = rowHeight(row);
  const cells = row.cells.map((cell) => ({ ...cell, y: pages.y + PADDING.y }));
  if (row.band) pages.band(height, row.band);
  for (const cell of cells) pages.place(cell.lines, cell, cell.align);
  const { decorate } = row;
  if (decorate) pages.paint((doc) => decorate(doc, cells));
  pages.space(height);
  pages.rule(ruleColour);
}

/**
 * Draws a table over as many pages as it needs, with its titles at the top of each. A row is
 * split between pages only if it is taller than a third of one.
 */
export function drawTable(pages: Pages, columns: Column[], rows: Row[]) {
  const boxes = columnBoxes(pages, columns);
  const titleStyle = { font: 'semibold', ...SMALL } as const;
  const titles = columns.some(({ title }) => title)
    ? setRow(pages, boxes, {
        cells: columns.map(({ title = '' }) => ({ text: title, ...titleStyle })),
      })
    : undefined;
  const tallestUnsplit = (pages.bottom - pages.top) / 3;
  let isFirst = true;

  function drawTitles() {
    if (titles) drawRow(pages, titles, COLOURS.ink);
  }

  const setAt = (index: number) => rows[index] && setRow(pages, boxes, rows[index]);

  for (let index = 0, next = setAt(0); next;) {
    const row = next;
    next = setAt(++index);
    const together = rowHeight(row) + (row.keepWithNext ? rowHeight(next) : 0);
    const needed = Math.min(together, tallestUnsplit) + (isFirst ? rowHeight(titles) : 0);
    const isFull = pages.y + needed > pages.bottom;
    if (isFull) pages.turn();
    if (isFull || isFirst) drawTitles();
    isFirst = false;

    while (pages.y + rowHeight(row) > pages.bottom) {
      drawRow(pages, takeWhatFits(row, pages.bottom - pages.y));
      pages.turn();
      drawTitles();
    }
    drawRow(pages, row);
  }
}
