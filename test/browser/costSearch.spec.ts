import type { BookRow } from '../support/costBooks';
import { startEstimating } from '../support/estimates';
import { addItem, line, total } from './support/estimateScreens';
import { expect, expectAccessible, test } from './support/fixtures';
import { button, field } from './support/locators';

test.use({ timezoneId: 'America/Los_Angeles' });

// The server runs in this process.
const { timeZone: ownZone } = Intl.DateTimeFormat().resolvedOptions();
test.beforeEach(() => void (process.env.TZ = 'Asia/Shanghai'));
test.afterEach(() => void (process.env.TZ = ownZone));

test('a search mends its spelling, keeps a rate’s date and starts an estimate', async ({
  page,
  team,
  open,
}) => {
  const { editor, project } = await startEstimating(team);
  await open(editor, `/projects/${project.id}?tab=estimates`);
  await button(page, 'Search costs').click();
  await page.getByRole('searchbox').fill('concreet foundations');
  await expect(page.getByText('Showing results for “concrete foundations”')).toBeVisible();
  await expect(line(page, 'E10')).toContainText('£148.50 /m311 May 2026');

  await line(page, 'E10').click();
  await field(page, 'Quantity').fill('0');
  await expect(page.getByText('Quantity must be greater than 0.')).toBeVisible();
  await field(page, 'Quantity').fill('2,5');
  await field(page, 'Quantity').press('Enter');
  await expect(line(page, 'E10')).toContainText('In estimate: 2.5 m3');
  await expectAccessible(page);

  await button(page, 'Clear').click();
  await button(page, 'Unit').click();
  await page.getByRole('radio', { name: 'nr' }).click();
  await expect(page.getByRole('button', { name: /May 2026/ })).toHaveText([/^0010/]);
  await addItem(page, '0010', '40');
  await button(page, 'View estimate').click();
  await expect(total(page)).toHaveText('Total£411.25');
});

test('a search says what it lacks, and pages as it scrolls', async ({
  page,
  context,
  server,
  open,
}) => {
  const team = await server.newProject({ currency: 'JPY' });
  await open(team.viewer, `/projects/${team.project.id}/costs`);
  await expect(page.getByText('This project has no cost book')).toBeVisible();

  const nails = Array.from({ length: 60 }, (_, n): BookRow => [`N${n}`, `Nail ${n}`, 'nr', '4.5']);
  await startEstimating(team, nails);
  await button(page, 'Check again').click();
  await page
    .getByText(/¥4\.5 \/nr/)
    .first()
    .hover();
  await expect(async () => {
    await page.mouse.wheel(0, 2000);
    await expect(page.getByText('Nail 59')).toBeVisible({ timeout: 500 });
  }).toPass();
  await expect(page.getByText('Add to estimate')).toHaveCount(0);

  await context.setOffline(true);
  await expect(page.getByText('Cost search needs a connection')).toBeInViewport();
});
