import { setImmediate } from 'node:timers/promises';

const TURN_MS = 8;
const ITEMS_BETWEEN_CLOCK_READS = 32;

/** A loop that lets the server answer other requests as it goes. */
export async function eachPaced<Item>(
  items: readonly Item[],
  visit: (item: Item, index: number) => void,
): Promise<void> {
  let index = 0;
  let turnEnds = performance.now() + TURN_MS;
  for (const item of items) {
    visit(item, index);
    if (++index % ITEMS_BETWEEN_CLOCK_READS === 0 && performance.now() > turnEnds) {
      await setImmediate();
      turnEnds = performance.now() + TURN_MS;
    }
  }
}
