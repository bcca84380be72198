import type { Clock } from '@/lib/clock';
import { TIMEOUT_MS } from './http';

/**
 * Lets a transfer take as long as it needs, and aborts it once it has stopped moving. Each call of
 * `moved` allows it that long again, and says whether it is still going.
 */
export async function untilStalled<Result>(
  clock: Clock,
  outer: AbortSignal | undefined,
  transfer: (signal: AbortSignal, moved: (allowMs?: number) => boolean) => Promise<Result>,
) {
  const stall = new AbortController();
  const abort = () => stall.abort();
  let cancelTimer = clock.after(TIMEOUT_MS, abort);
  let isOver = false;

  if (outer?.aborted) abort();
  outer?.addEventListener('abort', abort);
  try {
    return await transfer(stall.signal, (allowMs = TIMEOUT_MS) => {
      cancelTimer();
      if (!isOver) cancelTimer = clock.after(allowMs, abort);
      return !isOver;
    });
  } finally {
    isOver = true;
    cancelTimer();
    outer?.removeEventListener('abort', abort);
  }
}
