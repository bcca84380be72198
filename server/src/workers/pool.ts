import type { Logger } from 'pino';
import { Piscina } from 'piscina';
import { ApiError, busy } from '../apiError';
import { withDeadline } from '../deadline';
import type { Settings } from '../settings';
import { createTurns, takeEach } from '../turns';
import type { Order, Outcome, Task } from './task';

const MOST_WAITING = 32;
/** The phone waits 30 s for a document, and the work itself needs some of that. */
const LONGEST_WAIT_MS = 20_000;

/** Gives the path of worker.ts as built. */
export type FindWorker = () => string | Promise<string>;

/** A function is called only when the task's turn comes, so a large input waits in no memory. */
type Source<Input> = NoInfer<Input> | (() => Promise<NoInfer<Input>>);

const isQuick = (task: Task<never, unknown>) => task.isQuick ?? task.seconds <= 10;

const readInput = <Input>(source: Source<Input>) =>
  source instanceof Function ? source() : source;

function tooHeavy({ name }: { name: string }, fault: string) {
  return new ApiError(422, 'too_heavy', `${name} ${fault}. Split it into smaller parts.`);
}

/** The server's one pool of threads. Each runs one task at a time, within a cap on its heap. */
export function createWorkers(settings: Settings['workers'], logger: Logger, find: FindWorker) {
  const { threads, memoryMb } = settings;
  const anyTurns = createTurns(threads);
  const longTurns = createTurns(threads - 1);
  const ownTurns = new Map<string, typeof anyTurns>();
  let opened: Promise<Piscina<Order, Outcome>> | undefined;

  async function open() {
    const pool = new Piscina<Order, Outcome>({
      filename: await find(),
      minThreads: 1,
      maxThreads: threads,
      idleTimeout: 30_000,
      resourceLimits: { maxOldGenerationSizeMb: memoryMb },
      execArgv: ['--enable-source-maps'],
      // A thread that blocks between tasks never collects the garbage of its last one.
      atomics: 'disabled',
      recordTiming: false,
    });
    return pool.on('error', (err: unknown) => logger.error({ err }, 'a worker thread failed'));
  }

  async function perform<Input, Output>(
    task: Task<Input, Output>,
    source: Source<Input>,
    callerLeft?: AbortSignal,
  ) {
    const { name, seconds } = task;
    const signal = task.isLeftToFinish ? undefined : callerLeft;
    const pool = await (opened ??= open());
    const input = await readInput<Input>(source);
    const reason = () => tooHeavy(task, `takes longer than the ${seconds} seconds allowed`);
    const outcome = await withDeadline({ ms: seconds * 1000, reason, signal }, (stop) =>
      pool.run({ name, input }, { signal: stop }).catch((error: NodeJS.ErrnoException) => {
        stop.throwIfAborted();
        if (error.code !== 'ERR_WORKER_OUT_OF_MEMORY') throw error;
        throw tooHeavy(task, `needs more than the ${memoryMb} MB of memory allowed`);
      }),
    );
    if ('refusal' in outcome) throw new ApiError(...outcome.refusal);
    return outcome.output as Output;
  }

  /** The lines that a task goes through, in order. */
  function linesOf(task: Task<never, unknown>) {
    const { name, atOnce } = task;
    const lines = isQuick(task) ? [anyTurns] : [longTurns, anyTurns];
    if (!atOnce) return lines;
    if (!ownTurns.has(name)) ownTurns.set(name, createTurns(atOnce));
    return [ownTurns.get(name)!, ...lines];
  }

  return {
    /**
     * For a request, whose `signal` stops the work. It is refused with 503 rather than wait long.
     * Call it outside a transaction, which waiting would hold open.
     */
    async run<Input, Output>(
      task: Task<Input, Output>,
      source: Source<Input>,
      signal: AbortSignal | undefined,
    ) {
      if (linesOf(task)[0]!.load >= threads + MOST_WAITING) throw busy();
      return withDeadline({ ms: LONGEST_WAIT_MS, reason: busy, signal }, (wait) =>
        takeEach(linesOf(task), wait, () => perform(task, source, signal)),
      );
    },

    /** For a job, which waits for its turn however long that takes. */
    runWhenFree<Input, Output>(
      task: Task<Input, Output>,
      source: Source<Input>,
      signal: AbortSignal,
    ) {
      return takeEach(linesOf(task), signal, () => perform(task, source, signal));
    },

    async close() {
      await (await opened)?.destroy();
    },
  };
}

export type Workers = Omit<ReturnType<typeof createWorkers>, 'close'>;

async function runHere<Input, Output>(task: Task<Input, Output>, source: Source<Input>) {
  return (await task.load())(await readInput<Input>(source));
}

/** For code that is already on a worker thread. */
export const thisThread: Workers = { run: runHere, runWhenFree: runHere };
