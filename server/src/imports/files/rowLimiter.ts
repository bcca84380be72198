import { IMPORT_LIMITS } from '../limits';
import { pastLimit } from '../refusals';
import type { Cell, Row } from './sheet';

export type RowMaker = (number: number, cells: Cell[]) => Row | undefined;

/** Gives the function that makes each row of one file, if it holds anything, and stops at a limit. */
export function rowLimiter(): RowMaker {
  const used = { rows: 0, cells: 0, characters: 0 };
  const use = (things: keyof typeof used, count: number) => {
    if ((used[things] += count) > IMPORT_LIMITS[things]) throw pastLimit(things);
  };
  const widthOf = (cells: Cell[]) => cells.findLastIndex((cell) => cell !== undefined) + 1;

  return (number, all) => {
    const isCut = all.length > IMPORT_LIMITS.columns && widthOf(all) > IMPORT_LIMITS.columns;
    // The copy has none of the spare room that a growing array keeps.
    const cells = all.slice(0, widthOf(isCut ? all.slice(0, IMPORT_LIMITS.columns) : all));
    if (cells.length === 0) return undefined;
    use('rows', 1);
    use('cells', cells.length);
    // A workbook keeps a text once, however many cells show it.
    use(
      'characters',
      cells.reduce((sum: number, cell) => sum + (typeof cell === 'string' ? cell.length : 0), 0),
    );
    return isCut ? { number, cells, isCut } : { number, cells };
  };
}
