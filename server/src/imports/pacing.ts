import { setImmediate } from 'node:timers/promises';

const ROWS_PER_TURN = 1000;

/** A loop that lets the server answer other requests as it goes. */
export async function eachPaced<Item>(
  items: readonly Item[],
  visit: (item: Item, index: number) => void,
): Promise<void> {
  let index = 0;
  for (const item of items) {
    visit(item, index);
    if (++index % ROWS_PER_TURN === 0) await setImmediate();
  }
}
