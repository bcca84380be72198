import pLimit from 'p-limit';
import { MEGABYTE } from './limits';

/** A workbook of this size can already hold tens of thousands of rows. */
const LARGE_BYTES = MEGABYTE / 2;

const smallInTurn = pLimit(2);
const largeInTurn = pLimit(1);

/**
 * An import holds its whole file in memory until it is stored, so large ones run one at a time.
 * Small ones have a line of their own. Call it outside a transaction, which waiting would hold open.
 */
export function importInTurn<Report>({ size }: { size: number }, work: () => Promise<Report>) {
  return (size < LARGE_BYTES ? smallInTurn : largeInTurn)(work);
}

/** A workbook of this size can hold a few thousand rows. */
const MOST_BYTES_IN_PLACE = MEGABYTE / 10;

/** As `importInTurn`, for an import that has much to work out once its file has been read. */
export function importOnThread<Report>(
  { file, moveToThread }: { file: { size: number }; moveToThread(): void },
  work: () => Promise<Report>,
) {
  if (file.size > MOST_BYTES_IN_PLACE) moveToThread();
  return importInTurn(file, work);
}
