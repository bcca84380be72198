import { createTurnsByKey, type Line } from '../turns';

/** A write that takes longer is probably waiting for a lock, as the rest of its kind will. */
const STUCK_AFTER_MS = 500;

/**
 * Starts a project's writes in the order they came, `size` at a time. Otherwise the rarer kinds
 * would keep passing the commonest, until its phones timed out. A kind that is stuck is passed.
 */
export function createArrivalOrder(size: number) {
  const lineOf = createTurnsByKey(size);
  const stuck = new Set<string>();

  return (projectId: string, kind: string): Line => ({
    async take(wait, work) {
      const key = projectId + kind;
      const { result } = await lineOf(projectId).take(wait, async () => {
        const started = { result: work().finally(() => stuck.delete(key)) };
        if (!stuck.has(key) && (await outlasts(started.result, STUCK_AFTER_MS))) stuck.add(key);
        return started;
      });
      return result;
    },
  });
}

function outlasts(work: Promise<unknown>, ms: number) {
  return new Promise<boolean>((resolve) => {
    const timer = setTimeout(resolve, ms, true);
    const end = () => {
      clearTimeout(timer);
      resolve(false);
    };
    work.then(end, end);
  });
}
