import { addLoadPath } from '../support/loadPath';
import { expect, expectAccessible, test } from './support/fixtures';
import { button, field, shown } from './support/locators';
import { storedText } from './support/session';

test('a revision is signed with no signal, and then issued under its warnings', async ({
  page,
  team,
  open,
}) => {
  const { beam } = await addLoadPath(team);
  const project = `/projects/${team.project.id}`;
  await open(team.approver, `${project}/calculations/${beam.id}`);
  await button(page, /^Sign-off/).click();
  await button(page, 'Accept').click();
  await page.context().setOffline(true);
  await button(page, 'Sign as checked').click();
  await expect(shown(page, 'Sign-off pending')).toBeVisible();
  await page.context().setOffline(false);
  await expect(shown(page, 'Checked by Amara Okafor')).toBeVisible();

  await page.goto(`${project}/packs`);
  await button(page, 'New pack').click();
  await field(page, 'Recipient').fill('Building Control');
  await button(page, 'For approval').click();
  await button(page, 'Remove Column').click();
  await button(page, 'Move Beam up').click();
  await field(page, 'Title').fill('Rear extension');
  await expect.poll(() => storedText(page)).toContain('Rear extension');
  await page.reload();
  await button(page, 'Review and issue').click();
  await expect(shown(page, 'Unchecked')).toBeVisible();
  await button(page, 'Issue').click();
  // After a slow reply the register shows first, and this opens the pack from it.
  await shown(page, 'To Building Control').click();
  await expect(button(page, 'Share PDF')).toBeEnabled();
  await expectAccessible(page);

  const [{ revisions }] = (await team.viewer.get(`${project}/packs`)).items;
  expect(revisions.map(({ title, warnings }) => [title, ...warnings])).toEqual([
    ['Beam'],
    ['Floor', 'unchecked'],
  ]);
});
