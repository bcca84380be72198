import type { Page } from '@playwright/test';
import { button } from './locators';

/** Opens one of a project's tabs from its bar, or from More where the bar has no room for it. */
export async function openTab(page: Page, name: string) {
  const more = button(page.getByRole('navigation'), 'More');
  const tab = page.getByRole('tab', { name, exact: true });
  await more.waitFor();
  if (!(await tab.isVisible())) await more.click();
  await tab.click();
}
