import { isNumber, roughNumberWith } from '../cells/numbers';
import { cellText, folded } from '../cells/text';
import { saysNothing } from '../cells/words';
import type { Row, Sheet } from '../files/sheet';
import { pastLimit } from '../refusals';
import { IMPORT_LIMITS } from '../limits';
import { nameOwners } from './bidders';
import { type Column, columnLetter, type Grid } from './grid';
import { headerScore, type Meanings, meaningsOf, NAMED } from './headings';
import { withPartsSummed } from './rateParts';
import { likelyMark, sampleOf } from './sample';

const ROWS_SEARCHED = 300;
/** A cell with this many empty columns before it is no part of the table. */
const WIDEST_GAP = 8;

const isNamed = (meanings: Meanings) => Object.values(meanings).includes(NAMED);
const hasNumbers = (row: Row) => row.cells.some(isNumber);
const texts = (row: Row) => row.cells.filter((cell) => cell !== undefined).map(cellText);

/** Whether a row inside a table is a header, such as the one that starts each page. */
export function isHeaderRow(row: Row): boolean {
  return headerScore(row.cells, NAMED) >= (hasNumbers(row) ? 3 : 2);
}

/** An earlier header and its rows, above the one that was taken. */
export function earlierTable({ titles }: Grid): Row[] {
  const start = titles.findIndex((row) => !hasNumbers(row) && isHeaderRow(row));
  return start < 0 ? [] : titles.slice(start);
}

function headerIndex(rows: Row[], givenHeadings: string[]): number {
  const opening = rows.slice(0, ROWS_SEARCHED);
  const given = new Set(givenHeadings.map(folded));
  const score = (row: Row) => {
    const others = texts(row).filter((text) => text.length < 3 || !given.has(folded(text)));
    return texts(row).length - others.length + headerScore(others);
  };
  // Labels such as "Ref:" belong to a title block, and have their values beside them.
  const isForm = (row: Row) => {
    const labels = texts(row).filter((text) => text.endsWith(':')).length;
    return labels > 1 && labels <= texts(row).length / 2;
  };
  const tests = [
    // The fuller header comes first, since a summary with a short one may stand above it.
    ...[4, 3].map(
      (least) => (row: Row) =>
        score(row) >= least && !isForm(row) && (!hasNumbers(row) || isHeaderRow(row)),
    ),
    (row: Row) => score(row) >= 2 && !hasNumbers(row),
    // In a language we do not know: a row of words as wide as the figures under it.
    (row: Row, index: number) => {
      const figures = rows.slice(index, index + 4).find(hasNumbers);
      return (
        !!figures &&
        figures !== row &&
        texts(row).length >= Math.max(3 - score(row), texts(figures).length)
      );
    },
  ];
  for (const test of tests) {
    const index = opening.findIndex(test);
    if (index >= 0) return index;
  }
  return -1;
}

/** Whether `lower` is the header's second row, as against a section heading or the first item. */
function continuesHeader(header: Row, lower: Row | undefined): lower is Row {
  if (!lower || hasNumbers(lower)) return false;
  const strengths = Array.from(header.cells, (cell) => meaningsOf(cellText(cell)).description ?? 0);
  const description = strengths.indexOf(Math.max(...strengths));
  const own = cellText(lower.cells[description]);
  if (own && meaningsOf(own).description !== NAMED) return false;
  const rest = texts({ ...lower, cells: lower.cells.slice(description + 1) });
  return rest.length > 1 || rest.some((text) => saysNothing(text) || isNamed(meaningsOf(text)));
}

/** A heading's cells in two rows. The upper one may be merged across several lower ones. */
function stacked(upper: Row, lower: Row, index: number): string[] {
  let start = index;
  while (start > 0 && !upper.cells[start] && lower.cells[start] && lower.cells[start - 1]) start--;
  return [...new Set([upper.cells[start], lower.cells[index]].map(cellText))].filter((text) =>
    /[^-–]/.test(text),
  );
}

function meaningsOfParts([top = '', bottom]: string[]): Meanings {
  if (bottom === undefined) return meaningsOf(top);
  const [above, below, joined] = [
    meaningsOf(top),
    meaningsOf(bottom),
    meaningsOf(`${top} ${bottom}`),
  ];
  if (isNamed(joined)) return joined;
  if (isNamed(below) && !isNamed(above)) return below;
  return Object.keys(joined).length > 0 ? joined : above;
}

/** Forms number their columns under the header: 1, 2, 3, 4 or (1), (2), (3), (4). */
function numbersColumns(row: Row | undefined): boolean {
  const numbers = row ? texts(row).map((text) => /^[(-]?(\d+)\)?( ?=.*)?$/.exec(text)?.[1]) : [];
  return numbers.length > 2 && numbers.every((number, index) => Number(number) === index + 1);
}

function label(columns: Column[]) {
  const names = columns.map(({ heading, owner, addends, label }) => {
    const name = addends ? label : heading;
    return owner && !name.includes(owner) ? `${owner}: ${name}` : name;
  });
  columns.forEach((column, at) => {
    const name = names[at];
    const letter = columnLetter(column.index);
    if (!name) column.label = `Column ${letter}`;
    else
      column.label =
        names.indexOf(name) === names.lastIndexOf(name) ? name : `${name} (column ${letter})`;
  });
}

/** Finds a sheet's header. `givenHeadings` are those that the user has named. */
export function findGrid(sheet: Sheet, givenHeadings: string[]): Grid | undefined {
  return gridAt(sheet, sheet.rows, headerIndex(sheet.rows, givenHeadings));
}

/** A table with no header, or too little of one to know it by, starts at its first row of figures. */
export function headerlessGrid(sheet: Sheet): Grid | undefined {
  const { rows } = sheet;
  const widest = Math.max(0, ...rows.slice(0, ROWS_SEARCHED).map((row) => texts(row).length));
  const first = rows.findIndex(
    (row) => hasNumbers(row) && texts(row).length > Math.max(1, widest / 2),
  );
  if (first < 0) return undefined;
  const hasHalf = headerScore(rows[first - 1]?.cells ?? [], NAMED) > 0;
  return hasHalf
    ? gridAt(sheet, rows, first - 1)
    : gridAt(sheet, rows.toSpliced(first, 0, { number: 0, cells: [] }), first);
}

function gridAt(sheet: Sheet, rows: Row[], at: number): Grid | undefined {
  const [above, header, below] = [rows[at - 1], rows[at], rows[at + 1]];
  if (!header) return undefined;
  if (header.isCut && header.cells.length === IMPORT_LIMITS.columns) throw pastLimit('columns');
  const second = continuesHeader(header, below) ? below : undefined;
  const end = at + (second ? 2 : 1);
  const body = rows.slice(numbersColumns(rows[end]) ? end + 1 : end);
  const sample = sampleOf(body).filter((row) => hasNumbers(row) || !isHeaderRow(row));
  const mark = likelyMark(sample);

  function partsAt(top: Row, index: number): string[] {
    if (second) return stacked(top, second, index);
    const own = cellText(top.cells[index]);
    // The row above counts where it completes a heading, or heads a column that has no other.
    if (above && top.number > 0 && index > 0 && !hasNumbers(above)) {
      const both = stacked(above, top, index);
      const { rate, amount, quantity } = meaningsOf(both[0] ?? '');
      const headsFigures = [rate, amount, quantity].includes(NAMED) && !both[0]?.endsWith(':');
      const completes = isNamed(meaningsOf(both.join(' '))) || headsFigures;
      if (own ? completes : sample.some(({ cells }) => cells[index] !== undefined)) return both;
    }
    return own ? [own] : [];
  }

  const width = Math.max(...[header, second ?? header, ...sample].map(({ cells }) => cells.length));
  const used = Array.from({ length: width }, (_, index): Column => {
    const parts = partsAt(header, index);
    return {
      index,
      parts,
      heading: parts.join(' ').slice(0, 200),
      label: '',
      meanings: meaningsOfParts(parts),
      sample: sample.map(({ cells }) => cells[index]),
      figures: sample.map(({ cells }) => roughNumberWith(mark, cells[index])),
    };
  }).filter((column) => column.heading || column.sample.some((cell) => cell !== undefined));
  const stray = used.findIndex(
    ({ index }, at) =>
      at > 0 && index >= header.cells.length && index - (used[at - 1]?.index ?? 0) > WIDEST_GAP,
  );
  const { columns, parts } = withPartsSummed(stray < 0 ? used : used.slice(0, stray));

  const titles = rows.slice(0, at);
  nameOwners(columns, second ? [...titles, header] : titles);
  label([...columns, ...parts]);
  return { sheet, header, titles, columns, parts, body };
}
