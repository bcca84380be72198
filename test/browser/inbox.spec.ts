import { leaveAwaiting } from '../support/awaiting';
import { expect, expectAccessible, test } from './support/fixtures';
import { button, heading, shown } from './support/locators';

test('what awaits me and what changed are read, and acted on, with no signal', async ({
  page,
  open,
  server,
  team,
}) => {
  await leaveAwaiting(team);
  await open(team.approver);
  const card = page.getByRole('button', { name: team.project.name });
  await expect(card).toContainText('1 variation');
  await card.click();
  await expect(shown(page, 'Ready offline')).toBeVisible();

  server.faults.set({ kind: 'offline' });
  const openChanges = async () => {
    await button(page.getByRole('navigation'), 'More').click();
    await button(page, 'What changed').click();
  };
  await openChanges();
  await expect(shown(page, /^\d+ new since you last looked$/)).toBeVisible();
  await expect(button(page, /^Erik Lindqvist flagged a defect/)).toContainText('New');
  await button(page, /^You raised variation 1/).click();
  await button(page, 'Accept variation 1').click();
  await button(page.getByRole('dialog'), /^Accept/).click();
  await expect(page.getByRole('dialog')).toBeHidden();
  await button(page, 'Back').click();
  await button(page, 'Back to Project').click();
  await openChanges();
  await expect(shown(page, 'Nothing new since you last looked')).toBeVisible();

  await button(page, 'Back to Project').click();
  await button(page, 'Back to Projects').click();
  await expect(button(page, 'See all 9')).toBeVisible();
  await expect(card).not.toContainText('variation');
  await expectAccessible(page);
  await button(page, 'See all 9').click();
  await button(page, /^Lintel/).click();
  await expect(heading(page, 'Lintel')).toBeVisible();
});
