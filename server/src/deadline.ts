interface Deadline {
  ms: number;
  /** The error to stop with when the time is up. */
  reason(): Error;
  /** Stops it sooner. */
  signal?: AbortSignal;
}

/** Hands `work` a signal that aborts at a deadline. */
export async function withDeadline<Result>(
  { ms, reason, signal }: Deadline,
  work: (signal: AbortSignal) => Promise<Result>,
) {
  signal?.throwIfAborted();
  const controller = new AbortController();
  const follow = () => controller.abort(signal?.reason);
  const timer = setTimeout(() => controller.abort(reason()), ms);
  signal?.addEventListener('abort', follow);
  try {
    return await work(controller.signal);
  } finally {
    clearTimeout(timer);
    signal?.removeEventListener('abort', follow);
  }
}
