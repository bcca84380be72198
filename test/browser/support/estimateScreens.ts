import type { Page } from '@playwright/test';
import type { Estimate } from '@quoin/contract/estimates';
import { button, field } from './locators';

export const routeOf = ({ projectId, id }: Estimate) => `/projects/${projectId}/estimates/${id}`;

/** A line of the editor, or a row of the search. */
export const line = (page: Page, code: string) =>
  page.getByRole('button', { name: new RegExp(`^${code} `) });

export const total = (page: Page) => page.getByRole('group', { name: /^Total/ });

export async function addItem(page: Page, code: string, quantity: string) {
  await line(page, code).click();
  await field(page, 'Quantity').fill(quantity);
  await button(page, 'Add to estimate').click();
}

export async function setQuantity(page: Page, code: string, quantity: string) {
  await line(page, code).click();
  await field(page, 'Quantity').fill(quantity);
  await button(page, 'Update line').click();
}
