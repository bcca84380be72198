import { buyingOffice, longBill } from '../support/procurement';
import { addBeam } from './support/beam';
import { expect, expectAccessible, test } from './support/fixtures';
import { crampScreen } from './support/largeText';
import { button, field, group, shown } from './support/locators';
import { openTab } from './support/tabs';

test.use({ contextOptions: { reducedMotion: 'no-preference' } });

const TABS = ['Estimates', 'BOQ', 'Quotations', 'Budget', 'Documents', 'Photos', 'Calculations'];

test('every tab is two taps away at most, on the smallest phone with the largest text', async ({
  page,
  team,
  open,
}) => {
  await crampScreen(page);
  await open(team.editor, `/projects/${team.project.id}`);
  for (const name of TABS) {
    await openTab(page, name);
    await expect(page).toHaveURL(new RegExp(`tab=${name.toLowerCase()}`));
  }

  const bar = page.getByRole('navigation');
  for (const item of await bar.getByRole('tab').or(bar.getByRole('button')).all()) {
    await expect(item).toBeInViewport({ ratio: 0.99 });
  }
  const action = await button(page, 'New calculation').boundingBox();
  expect(action.y + action.height).toBeLessThan((await bar.boundingBox()).y);
  await expectAccessible(page);
});

test('a long bill starts in the top third, and its filters stay in reach', async ({
  page,
  team,
  open,
}) => {
  const office = buyingOffice(team);
  await office.importBill(longBill(103));
  await open(team.approver, `${office.path}?tab=boq`);
  const first = group(page, 'Row R1');
  await expect.poll(async () => (await first.boundingBox())?.y).toBeLessThan(844 / 3);

  await first.hover();
  await page.mouse.wheel(0, 3000);
  await expect(first).not.toBeInViewport();
  await expect(page.getByRole('searchbox')).toBeInViewport();
  await expect(page.getByRole('radio', { name: 'To review' })).toBeInViewport();
  await openTab(page, 'BOQ');
  await expect(first).toBeInViewport();
});

test('one search finds a calculation and a bill row, offline', async ({
  page,
  context,
  team,
  open,
}) => {
  const office = buyingOffice(team);
  await office.importBill(longBill(103));
  await addBeam(team);
  await open(team.editor, office.path);
  await expect(shown(page, 'Ready offline')).toBeVisible();
  await context.setOffline(true);

  await button(page, 'Find in project').click();
  const search = page.getByRole('searchbox', { name: 'Search this project' });
  await search.fill('b1 beam');
  await expect(button(page, /^Beam B1/)).toBeVisible();
  await search.fill('R103');
  await expect(button(page, /^Beam B1/)).toBeHidden();
  await button(page, /^R103/).click();
  await expect(group(page, 'Row R103')).toBeInViewport();
});

test('on a tablet a list stands beside its detail, and turning it loses no typing', async ({
  page,
  team,
  open,
}) => {
  await addBeam(team);
  await page.setViewportSize({ width: 768, height: 1024 });
  await open(team.editor, `/projects/${team.project.id}`);
  const card = button(page, /^Beam B1/);
  await card.click();
  await button(page, 'Edit inputs').click();
  await field(page, 'Revision note').fill('Half a thought');
  await expect(card).toHaveAttribute('aria-expanded', 'true');

  await page.setViewportSize({ width: 507, height: 768 });
  await expect(card).toBeHidden();
  await page.setViewportSize({ width: 1024, height: 768 });
  await openTab(page, 'Budget');
  await button(page, 'Keep editing').click();
  await expect(field(page, 'Revision note')).toHaveValue('Half a thought');

  await card.click();
  await button(page, 'Discard').click();
  await button(page, 'Back to Calculations').click();
  await expect(shown(page, 'A calculation opens here.')).toBeVisible();
  await card.click();
  await expect(button(page, 'Edit inputs')).toBeVisible();
  await button(page, 'Back to Projects').click();
  await expect(page.getByRole('searchbox', { name: 'Search projects' })).toBeVisible();
});
