import pLimit from 'p-limit';
import { MEGABYTE } from './limits';

/** A workbook of this size can hold a few thousand rows. */
const MOST_BYTES_IN_PLACE = MEGABYTE / 10;

const inTurn = pLimit(2);

/**
 * An import holds its whole file in memory until it is stored. So a large one runs on a worker
 * thread, and small ones take turns. Call it outside a transaction, which waiting would hold open.
 */
export function importOnThread<Report>(
  { file, moveToThread }: { file: { size: number }; moveToThread(): void },
  work: () => Promise<Report>,
) {
  if (file.size > MOST_BYTES_IN_PLACE) moveToThread();
  return inTurn(work);
}
