import type { Page } from '@playwright/test';
import { extractText } from 'unpdf';
import { buffer } from 'node:stream/consumers';
import type { Team } from '../../support/testServer';
import { button } from './locators';

export const spanField = (page: Page) => page.getByRole('textbox', { name: 'Effective span (m)' });
export const noteField = (page: Page) => page.getByRole('textbox', { name: 'Revision note' });

/** A concrete beam at its defaults, with a span of 6 m. */
export async function addBeam({ project, editor }: Team, values = {}) {
  const { id } = await editor.post(`/projects/${project.id}/calculations`, {
    title: 'Beam B1',
    type: 'rc-beam',
    ...values,
  });
  const revisions = `/calculations/${id}/revisions`;
  return {
    route: `/projects/${project.id}/calculations/${id}`,
    revisions,
    /** One input's value in each stored revision, oldest first. */
    async history(key = 'span') {
      const { items } = await editor.get(revisions);
      return items.reverse().map(({ inputs }) => inputs.find((input) => input.key === key).value);
    },
  };
}

export async function saveSpan(page: Page, span: string, note = 'Measured on site') {
  await button(page, 'Edit inputs').click();
  await spanField(page).fill(span);
  await noteField(page).fill(note);
  await button(page, 'Save').click();
}

/** The text of the PDF that tapping this button hands to the share sheet. */
export async function sharedPdf(page: Page, buttonName: string) {
  const [file] = await Promise.all([
    page.waitForEvent('download'),
    button(page, buttonName).click(),
  ]);
  const bytes = new Uint8Array(await buffer(await file.createReadStream()));
  return (await extractText(bytes, { mergePages: true })).text;
}
