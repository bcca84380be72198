import { createTurnsByKey } from '../turns';

/** A write that takes longer is probably waiting for a lock, as the rest of its kind will. */
const STUCK_AFTER_MS = 500;

/**
 * Starts a project's writes in the order they came, `size` at a time. Otherwise the rarer kinds
 * would keep passing the commonest, until its phones timed out. A kind that is stuck is passed.
 */
export function createArrivalOrder(size: number) {
  const inTurn = createTurnsByKey(size);
  const stuck = new Set<string>();

  return async <Result>(
    { projectId, kind }: { projectId: string; kind: string },
    wait: AbortSignal,
    work: () => Promise<Result>,
  ) => {
    const key = projectId + kind;
    const { result } = await inTurn(projectId, wait, async () => {
      const started = { result: work().finally(() => stuck.delete(key)) };
      if (!stuck.has(key) && (await outlasts(started.result, STUCK_AFTER_MS))) stuck.add(key);
      return started;
    });
    return result;
  };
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
