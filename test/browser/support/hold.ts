import { expect, type Page, type Route } from '@playwright/test';

/** Holds back each request to `path`. Calling the result waits for the next, to let it go later. */
export async function hold(page: Page, path: RegExp, options?: { times: number }) {
  const held: Route[] = [];
  await page.route(
    ({ pathname }) => path.test(pathname),
    (route) => void held.push(route),
    options,
  );
  return async () => {
    await expect.poll(() => held.length).toBeGreaterThan(0);
    return held.shift()!;
  };
}
