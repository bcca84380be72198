import { expect, expectAccessible, test } from './support/fixtures';

test('projects load after a failure, can be searched, and open offline', async ({
  page,
  open,
  server,
  team,
}) => {
  const { code, name } = team.project;
  server.faults.set({ kind: 'serverError', path: '^/projects$' });
  await open(team.approver);
  await expect(page.getByRole('alert')).toContainText('Could not load your projects');
  server.faults.set();
  await page.getByRole('button', { name: 'Retry' }).click();

  const card = page.getByRole('button', { name });
  await expect(card).toContainText(new RegExp(`${code}.*Updated.*Approver`));
  await page.getByRole('searchbox').fill('depot');
  await expect(page.getByText('No project matches')).toBeVisible();
  await page.getByRole('searchbox').fill(code.toLowerCase());
  await expectAccessible(page);
  await card.click();
  await expect(
    page.getByText('Ready offline', { exact: true }).filter({ visible: true }),
  ).toBeVisible();
  await expectAccessible(page);

  server.faults.set({ kind: 'offline' });
  await page.goto('/');
  await expect(page.getByText(/^Offline · data from/)).toBeVisible();
  await expect(card).toContainText('Ready offline');
});
