/** For a failure that the caller has no use for. */
export function ignore() {}

/** Returns a function that runs the tasks given to it one at a time, in order. */
export function createTurns() {
  let last: Promise<unknown> = Promise.resolve();
  return function inTurn<Result>(task: () => Promise<Result>) {
    const result = last.then(() => task());
    last = result.catch(ignore);
    return result;
  };
}

/** Callers who arrive while `task` is running share that run. */
export function singleFlight<Args extends unknown[], Result>(
  task: (...args: Args) => Promise<Result>,
) {
  let running: Promise<Result> | undefined;
  return (...args: Args) =>
    (running ??= task(...args).finally(() => {
      running = undefined;
    }));
}
