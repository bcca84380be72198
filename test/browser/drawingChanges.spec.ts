import { addDocument, planPdf, ROOM_CORNERS } from '../support/documents';
import { tapPoints } from './support/canvas';
import { expect, test } from './support/fixtures';
import { button, field, shown } from './support/locators';
import { storedText } from './support/session';

test('a colleague’s scale is put to the user, a trace outlasts a restart, and a revision is recognised', async ({
  page,
  open,
  team: { editor, approver, project },
}) => {
  const list = `/projects/${project.id}?tab=documents`;
  const buffer = await planPdf(['Cover', 'Kitchen']);
  const { id } = await addDocument(editor, project.id, buffer, { number: 'A-101', revision: 'A' });
  await open(editor, `/projects/${project.id}/documents/${id}?page=2`);

  await button(page, 'Measure').click();
  await button(page, 'Ratio').click();
  await field(page, 'One to').fill('100');
  await approver.put(`/documents/${id}/pages/2/scale`, { ratio: 50 });
  await button(page, 'Set scale').click();
  await expect(shown(page, /^Theirs is 1:50, and yours 1:100/)).toBeVisible();
  await button(page, 'Use mine').click();
  await expect(shown(page, 'Rev. A · Scale 1:100')).toBeVisible();

  await tapPoints(page, ROOM_CORNERS.slice(0, 2));
  await expect.poll(() => storedText(page)).toMatch(/\[\[[\d.,]+\],\[[\d.,]+\]\]/);
  const figure = await shown(page, /^[\d.]+\sm$/).innerText();
  await page.goto(list);
  await button(page, /^A-101/).click();
  await expect(shown(page, figure)).toBeVisible();
  await button(page, 'Save').click();
  await expect.poll(() => storedText(page)).not.toContain('/traces/');

  await page.goBack();
  const chooser = page.waitForEvent('filechooser');
  await button(page, 'Add document').click();
  await (await chooser).setFiles({ name: 'A-101 rev B.pdf', mimeType: 'application/pdf', buffer });
  await button(page, 'Add').click();
  await expect
    .poll(async () => (await editor.get(`/projects/${project.id}/documents`)).items[0])
    .toMatchObject({ title: 'Plan', revision: 'B', supersedes: id });
});
