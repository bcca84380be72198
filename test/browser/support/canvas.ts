import type { Page } from '@playwright/test';

/** Where a point of the open page or photo is on the screen, once that has stopped moving. */
export async function onScreen(page: Page, point: number[]): Promise<[number, number]> {
  return page
    .getByTestId('surface')
    .filter({ visible: true })
    .evaluate(async (surface: HTMLElement, [x, y]) => {
      for (let before = ''; before !== surface.style.transform;) {
        before = surface.style.transform;
        await new Promise((resolve) => setTimeout(() => requestAnimationFrame(resolve), 150));
      }
      const { left, top } = surface.getBoundingClientRect();
      const scale = new DOMMatrix(surface.style.transform).a;
      return [left + x * scale, top + y * scale];
    }, point);
}

export async function tapPoints(page: Page, points: number[][]) {
  // A sheet that is sliding away would take the tap.
  await page.locator('[role=dialog]').first().waitFor({ state: 'detached' });
  for (const point of points) await page.mouse.click(...(await onScreen(page, point)));
}

export async function dragThrough(page: Page, [first, ...rest]: number[][]) {
  await page.mouse.move(...(await onScreen(page, first)));
  await page.mouse.down();
  for (const point of rest) await page.mouse.move(...(await onScreen(page, point)), { steps: 6 });
  await page.mouse.up();
}
