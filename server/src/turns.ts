/** Lets `size` pieces of work run at once, and the others wait in the order they came. */
export function createTurns(size: number) {
  const waiting = new Set<() => void>();
  let running = 0;

  function wait(signal: AbortSignal) {
    return new Promise<void>((resolve, reject) => {
      const leave = () => {
        waiting.delete(start);
        reject(signal.reason);
      };
      const start = () => {
        waiting.delete(start);
        signal.removeEventListener('abort', leave);
        resolve();
      };
      waiting.add(start);
      signal.addEventListener('abort', leave, { once: true });
    });
  }

  return {
    /** The pieces that are running or waiting. */
    get load() {
      return running + waiting.size;
    },

    /** `signal` ends the wait, with its reason. Work that has started is left to finish. */
    async take<Result>(signal: AbortSignal, work: () => Promise<Result>) {
      signal.throwIfAborted();
      if (running < size) running++;
      else await wait(signal);
      try {
        return await work();
      } finally {
        const [next] = waiting;
        if (next) next();
        else running--;
      }
    },
  };
}

export type Line = Pick<ReturnType<typeof createTurns>, 'take'>;

/** As `createTurns`, with a line for each key. */
export function createTurnsByKey(size: number) {
  const lines = new Map<string, ReturnType<typeof createTurns>>();

  return (key: string): Line => ({
    async take(signal, work) {
      const line = lines.get(key) ?? createTurns(size);
      lines.set(key, line);
      try {
        return await line.take(signal, work);
      } finally {
        if (lines.get(key)?.load === 0) lines.delete(key);
      }
    },
  });
}

/** Takes a turn in each line, in order, and keeps them all until the work ends. */
export function takeEach<Result>(lines: Line[], signal: AbortSignal, work: () => Promise<Result>) {
  return lines.reduceRight((next, line) => () => line.take(signal, next), work)();
}
