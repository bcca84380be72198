import type { Locator, Page } from '@playwright/test';

type Role = Parameters<Page['getByRole']>[0];

const named = (role: Role) => (within: Page | Locator, name: string | RegExp) =>
  within.getByRole(role, { name, exact: true });

export const button = named('button');
export const group = named('group');
export const heading = named('heading');

export const field = (page: Page, name: string) => page.getByRole('textbox', { name });

/** Screens lower in the stack stay in the page, hidden. */
export const shown = (page: Page, text: string | RegExp) =>
  page.getByText(text, { exact: true }).filter({ visible: true });

/** Where the next toast is drawn, read in its first frame since it soon goes. */
export async function nextToastBox(page: Page): Promise<DOMRect> {
  const box = await page.waitForFunction(() =>
    document.querySelector('[role=status]')?.getBoundingClientRect().toJSON(),
  );
  return box.jsonValue();
}
