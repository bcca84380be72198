/** A computation that stops now and then, so that whoever runs it can let other things happen. */
export type Work<Result> = Generator<void, Result, void>;

/** Half a frame, so that typing and drawing keep up. */
const SLICE_MS = 8;

/** Runs it to its end without a break. */
export function finish<Result>(work: Work<Result>): Result {
  for (;;) {
    const turn = work.next();
    if (turn.done) return turn.value;
  }
}

/** Runs it a few milliseconds at a time, awaiting `pause` in between. A `pause` that throws ends it. */
export async function inSlices<Result>(work: Work<Result>, pause: () => Promise<unknown>) {
  for (let until = Date.now() + SLICE_MS; ;) {
    const turn = work.next();
    if (turn.done) return turn.value;
    if (Date.now() >= until) {
      await pause();
      until = Date.now() + SLICE_MS;
    }
  }
}
