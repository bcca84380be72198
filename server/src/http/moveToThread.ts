export class MoveToThread extends Error {}

/** Runs `here`, unless that calls the function that it is given: then it runs `onThread` instead. */
export function hereOrOnThread<Result>(
  here: (moveToThread: () => void) => Promise<Result>,
  onThread: () => Promise<Result>,
) {
  return here(() => {
    throw new MoveToThread();
  }).catch((error: unknown) => {
    if (error instanceof MoveToThread) return onThread();
    throw error;
  });
}
