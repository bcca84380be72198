import { ApiError } from '../apiError';

/** Work that needs a processor for long, and so runs on a worker thread. */
export interface Task<Input, Output> {
  /** Unique, and the subject of a refusal: "Making this PDF" + "takes longer than…". */
  name: string;
  /** It is stopped after this long. */
  seconds: number;
  /** Lets it use the thread that is kept free of long work, as one of 10 seconds or less may. */
  isQuick?: boolean;
  /** How many of it run at a time, where that is fewer than the threads would allow. */
  atOnce?: number;
  /** Stopping a task ends its thread. This one costs less to finish than to load on a new one. */
  isLeftToFinish?: boolean;
  /** Imports the function, so that only a thread that runs it loads its libraries. */
  load(): Promise<(input: Input) => Output | Promise<Output>>;
}

/**
 * Input and output are copied between threads: they hold plain data, and a Buffer arrives as a
 * Uint8Array. The function has no database. An ApiError that it throws reaches the caller as one.
 */
export const task = <Input, Output>(declared: Task<Input, Output>) => declared;

export interface Order {
  name: string;
  input: unknown;
}

export type Outcome = { output: unknown } | { refusal: ConstructorParameters<typeof ApiError> };

/** The function that a thread runs for each order. */
export function serveTasks(...lists: Record<string, Task<never, unknown>>[]) {
  const tasks = lists.flatMap((list) => Object.values(list));
  const byName = new Map(tasks.map((each) => [each.name, each]));
  if (byName.size < tasks.length) throw new Error('Two tasks have the same name.');

  return async ({ name, input }: Order): Promise<Outcome> => {
    const perform = await byName.get(name)?.load();
    if (!perform) throw new Error(`The task "${name}" is not listed in worker.ts.`);
    try {
      return { output: await perform(input as never) };
    } catch (error) {
      // A copied error would lose its class and its fields.
      if (!(error instanceof ApiError)) throw error;
      return { refusal: [error.status, error.code, error.message, error.details] };
    }
  };
}
