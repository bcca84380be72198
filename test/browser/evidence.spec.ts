import { addDocument, planPdf } from '../support/documents';
import { photoForm, plain } from '../support/photos';
import { expect, expectAccessible, expectItems, test } from './support/fixtures';
import { button } from './support/locators';

test('a photo taken from a calculation with no signal arrives linked and flagged, and is reported', async ({
  page,
  context,
  open,
  team: { project, editor, approver },
}) => {
  const home = `/projects/${project.id}`;
  const buffer = await plain(640, 480).jpeg().toBuffer();
  const { id } = await editor.post(`${home}/calculations`, { title: 'Lap L1', type: 'rebar-lap' });
  await approver.post(`${home}/attachments`, photoForm(buffer));
  await addDocument(editor, project.id, await planPdf());
  await open(editor, `${home}/calculations/${id}`);
  await button(page, 'Attach a photo or document').click();
  await button(page, 'Attach').click();
  await button(page, /^A document in this project/).click();
  const plan = page.getByRole('radio', { name: 'Plan' });
  await plan.waitFor();
  await context.setOffline(true);
  await plan.click();

  const chooser = page.waitForEvent('filechooser');
  await button(page, 'Attach').click();
  await button(page, 'Take photo').click();
  await (await chooser).setFiles({ name: 'lap.jpg', mimeType: 'image/jpeg', buffer });
  await page.getByRole('textbox', { name: 'Caption' }).fill('Short lap');
  await button(page, 'Save photo').click();
  await button(page, /^Short lap, Progress/).click();
  await button(page, 'More').click();
  await button(page, /^Defect/).click();
  await page.getByRole('radio', { name: /^Open/ }).click();

  await context.setOffline(false);
  const newest = async () => (await editor.get(`${home}/attachments`)).items[0];
  const links = [{ type: 'calculation', id }];
  await expect.poll(newest).toMatchObject({ caption: 'Short lap', defect: 'open', links });
  await expectItems(editor, `${home}/documents`).toMatchObject([{ links }]);

  await button(page, 'More').click();
  await button(page, 'Edit caption or category').click();
  await approver.patch(`/attachments/${(await newest()).id}`, { caption: 'Lap at grid B' });
  await page.getByRole('textbox', { name: 'Caption' }).fill('Lap is 90 short');
  await button(page, 'Save').click();
  await button(page, 'Use mine').click();
  await expect.poll(newest).toMatchObject({ caption: 'Lap is 90 short' });

  await page.goto(`${home}?tab=photos`);
  await button(page, 'Filters').click();
  await button(page, /^Defects/).click();
  await page.getByRole('radio', { name: 'Open defect' }).click();
  await button(page, 'Show 1 photo').click();
  await button(page, 'Make a report').click();
  await button(page, 'Select all 1').click();
  await expectAccessible(page);
  const download = page.waitForEvent('download');
  await button(page, 'Share PDF of 1 photo').click();
  expect((await download).suggestedFilename()).toMatch(/photo report\.pdf$/);
});
