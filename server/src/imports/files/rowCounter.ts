import { IMPORT_LIMITS } from '../limits';
import { pastLimit } from '../refusals';

/** Gives a function to call with each row of a file, which stops the reading at a limit. */
export function rowCounter(): (width: number) => void {
  let rows = 0;
  let cells = 0;
  return (width) => {
    if (width > IMPORT_LIMITS.columns) throw pastLimit('columns');
    if (++rows > IMPORT_LIMITS.rows) throw pastLimit('rows');
    if ((cells += width) > IMPORT_LIMITS.cells) throw pastLimit('cells');
  };
}
