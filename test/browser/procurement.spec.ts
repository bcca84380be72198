import { STORAGE_FULL_KEY } from '../../dev/web/settings';
import { buyingOffice, longBill, rejecting } from '../support/procurement';
import type { Team } from '../support/testServer';
import { expect, expectAccessible, test } from './support/fixtures';
import { crampScreen, expectWholeSums } from './support/largeText';
import { button, field, group, nextToastBox } from './support/locators';
import { openTab } from './support/tabs';

async function tender(team: Team) {
  const office = buyingOffice(team);
  await office.importBill();
  await office.quote('Ash', { A: '9', B: '140', C: '4' });
  await office.quote('Birch', { A: '8', C: '4' });
  const { packageId } = await office.quote('Cedar', { A: '11', B: '160', C: '0' });
  return { office, route: `${office.path}/packages/${packageId}` };
}

test('Acceptance 7: Accept quotation', async ({ page, team, open }) => {
  const { office } = await tender(team);
  await open(team.approver, `${office.path}?tab=quotations`);
  await expect(page.getByText('2 with unsettled lines')).toBeVisible();
  await expectAccessible(page);
  await page.getByRole('button', { name: 'Substructure' }).click();
  await expect(group(page, 'The recommendation')).toContainText(
    /Ash.*£6,700.00.*£700.00 below Birch/,
  );
  await expectAccessible(page);

  await button(page, 'Accept Birch').click();
  await expect(page.getByRole('dialog')).toContainText(
    /not priced \(B\), worth £6,400.00.*not the recommended/,
  );
  await button(page, 'Accept quotation').click();
  await expect(page.getByText('The reason must have 3–300 characters.')).toBeVisible();
  await button(page, 'Cancel').click();
  await button(page, 'Accept Ash').click();
  await expect(page.getByRole('dialog')).toContainText(/rejects 2 other quotations.*Birch.*Cedar/);
  await button(page, 'Accept quotation').click();
  await expect(page.getByText('Awarded to Ash', { exact: true })).toBeVisible();

  await expect(group(page, 'Ash')).toContainText('Accepted');
  for (const name of ['Birch', 'Cedar']) {
    await expect(group(page, name)).toContainText(/Rejected.*Other quotation accepted/);
  }
  await expectAccessible(page);
  const quotations = [{ status: 'accepted' }, { status: 'rejected' }, { status: 'rejected' }];
  await expect.poll(office.packages).toMatchObject([{ quotations }]);
});

test('Acceptance 8: Viewer role', async ({ page, team, open }) => {
  const office = buyingOffice(team);
  await office.importBill();
  await open(team.viewer, `${office.path}?tab=boq`);
  await expect(button(page, 'Accept row A')).toBeDisabled();
  await expect(button(page, 'Reject row A')).toBeDisabled();
  await expect(page.getByText('Only approvers decide. Your role is viewer.')).toBeVisible();
  await expect(page.getByText('BOQs are created on the web.')).toBeVisible();
  await expectAccessible(page);
});

test('an offline award that a revised price overtakes is a conflict, and can be made again', async ({
  page,
  context,
  team,
  open,
}) => {
  const { office, route } = await tender(team);
  await open(team.approver, route);
  await button(page, 'Accept Ash').click();
  await context.setOffline(true);
  await button(page, 'Accept quotation').click();
  await expect(page.getByText('To be awarded to Ash')).toBeVisible();

  await office.quote('Ash', { A: '9', B: '145', C: '4' });
  await context.setOffline(false);
  await expect(group(page, 'Decision not applied')).toContainText(
    /Ash revised its quotation.*was £6,700.00 and is now £6,900.00/,
  );
  await expect.poll(office.packages).toMatchObject([{ status: 'open' }]);

  await button(page, 'Decide again').click();
  await button(page, 'Accept quotation').click();
  await expect(page.getByText('Awarded to Ash', { exact: true })).toBeVisible();
});

test('a gap is found, settled and awarded on offline, with its reason', async ({
  page,
  context,
  team,
  open,
}) => {
  const { office, route } = await tender(team);
  await open(team.approver, route);
  await page.getByRole('tab', { name: 'Side by side' }).click();
  const lowest = group(page, 'Birch, line A, £8.00, £800.00, lowest');
  await expect(lowest).toBeVisible();
  await expectAccessible(page);
  await context.setOffline(true);

  await page.getByRole('checkbox', { name: 'Gaps' }).click();
  await expect(lowest).toBeHidden();
  await button(page, 'Birch, line B, Not priced, £6,400.00 allowed').click();
  await field(page, 'Your allowance').fill('5000');
  await field(page, 'Note').fill('By our own gang');
  await button(page, 'Settle line').click();
  await expect(button(page, /^Birch, line B.*£5,000.00 allowed, Settled/)).toBeVisible();

  await page.getByRole('tab', { name: 'Ranking' }).click();
  await button(page, 'Accept Birch').click();
  await field(page, 'Reason').fill('Cheapest with our gang');
  await button(page, 'Accept quotation').click();
  await context.setOffline(false);
  await expect(page.getByText('Awarded to Birch', { exact: true })).toBeVisible();
  await expect.poll(office.packages).toMatchObject([
    {
      award: { total: '1000.00', reason: 'Cheapest with our gang' },
      quotations: [{ levelledTotal: '6000.00' }, {}, {}],
    },
  ]);
});

test('a whole bill is reviewed offline, and a colleague’s decision is never overwritten', async ({
  page,
  context,
  team,
  open,
}) => {
  const office = buyingOffice(team);
  const rows = await office.importBill(longBill(103));
  await open(team.approver, `${office.path}?tab=boq`);
  await expect(page.getByText('Ready offline')).toBeVisible();
  await context.setOffline(true);

  await page.getByRole('searchbox').fill('R103');
  await button(page, 'Reject row R103').click();
  await button(page, 'Reject row').click();
  await expect(page.getByText('The reason must have 3–300 characters.')).toBeVisible();
  await page.getByRole('textbox', { name: 'Reason' }).fill('Measured twice');
  await button(page, 'Reject row').click();
  await expect(group(page, 'Row R103')).toContainText('Reject pending');

  await page.getByRole('searchbox').fill('Block 1');
  await button(page, 'Select rows').click();
  await button(page, 'Select all 25').click();
  for (const name of ['Quotations', 'BOQ']) await openTab(page, name);
  await button(page, 'Accept 25 rows').click();
  await expect(page.getByRole('dialog')).toContainText(/in Block 1.*£4,375.00/);
  await button(page, 'Accept rows').click();
  await expect(page.getByRole('radio', { name: 'To review 77' })).toBeVisible();
  await expect(page.getByText('2 to sync')).toBeVisible();

  await team.admin.post(`/boq-rows/${rows[1].id}/decision`, rejecting(1));
  await context.setOffline(false);
  await expect(group(page, 'Decision not applied')).toContainText('has already rejected row R2.');
  await button(page, 'Accept the other 24').click();
  await button(page, 'Accept rows').click();
  await expect(page.getByRole('radio', { name: 'Accepted 24' })).toBeVisible();
  await expect(group(page, 'Row R2')).toContainText('Too dear');
  await expect
    .poll(() => office.rows('status=rejected'))
    .toMatchObject([{ ref: 'R2' }, { ref: 'R103' }]);
});

test('an overrun stands out, and a tap shows how its variance is made up', async ({
  page,
  team,
  open,
}) => {
  const path = `/projects/${team.project.id}`;
  const costCode = '200';
  await team.admin.put(`${path}/budget`, { lines: [{ costCode, name: 'Frame', budget: '100' }] });
  await team.admin.post(`${path}/purchase-orders`, { costCode, supplierName: 'Ash', amount: '80' });
  await team.admin.post(`${path}/expenses`, { costCode, description: 'Skips', amount: '35' });
  await open(team.viewer, `${path}?tab=budget`);
  await expect(page.getByText('Purchase orders and expenses: web only')).toBeVisible();
  await expectAccessible(page);

  await button(
    page,
    '200 Frame £15.00 over £15.00 overspent · Forecast £115.00 Budget £100.00 Commitments £80.00 Actuals £35.00',
  ).click();
  await expect(page.getByText('Skips')).toBeVisible();
  await page.getByRole('button', { name: 'Forecast final cost' }).click();
  await expect(page.getByRole('dialog')).toContainText(
    /£100.00.*£80.00.*£35.00.*Variance.*-£15.00/,
  );
});

test('a variation accepted offline revises its order once the signal is back', async ({
  page,
  team,
  open,
  server,
}) => {
  const path = `/projects/${team.project.id}`;
  const costCode = 'G/2 50%';
  await team.admin.put(`${path}/budget`, { lines: [{ costCode, name: 'Frame', budget: '100' }] });
  const { id } = await team.admin.post(`${path}/purchase-orders`, {
    costCode,
    supplierName: 'Ash',
    amount: '80',
  });
  await team.admin.post(`/purchase-orders/${id}/variations`, {
    description: 'Deeper footings',
    amount: '30',
  });
  await open(team.approver, `${path}?tab=budget`);
  await expect(button(page, /^Forecast final cost £10.00 over/)).toBeVisible();
  await button(page, '1 variation to decide').click();
  await expectAccessible(page);

  server.faults.set({ kind: 'offline' });
  await button(page, 'Accept variation 1').click();
  await button(page, 'Accept variation').click();
  await expect(page.getByText('Accept pending')).toBeVisible();
  server.faults.set();

  await button(page, 'Back to Budget').click();
  await page.getByRole('button', { name: `${costCode} Frame` }).click();
  await expect(page.getByText('Originally £80.00')).toBeVisible();
});

test('ten-digit rates stay whole and in view on a small phone with large text', async ({
  page,
  team,
  open,
}) => {
  const office = buyingOffice(team);
  await office.importBill(['A,Boring machine,2,nr,1234567890.12,']);
  await office.quote('Ash', { A: '1000000000.25' });
  const { packageId } = await office.quote('Birch', { A: '2000000000' });
  await crampScreen(page);
  await open(team.approver, `${office.path}/packages/${packageId}`);

  await button(page, 'Accept Birch').click();
  await expect(page.getByRole('dialog')).toContainText('against £4,000,000,000.00');
  await expectWholeSums(page);
  await button(page, 'Cancel').click();

  await page.getByRole('tab', { name: 'Side by side' }).click();
  const head = group(page, /^Ash, rank 1/);
  await expect(head).toContainText('Lowest');
  await expect(head).toBeInViewport({ ratio: 1 });
  await expectWholeSums(page);
});

test('a rejection that cannot be stored says so over its sheet', async ({ page, team, open }) => {
  await open(team.approver, (await tender(team)).route);
  await button(page, 'Reject Ash').click();
  await field(page, 'Reason').fill('Too dear');
  await page.evaluate((key) => localStorage.setItem(key, 'full'), STORAGE_FULL_KEY);
  const [toast] = await Promise.all([nextToastBox(page), button(page, 'Reject quotation').click()]);
  expect(toast.bottom).toBeLessThan((await page.getByRole('dialog').boundingBox()).y);
  await expect(field(page, 'Reason')).toHaveValue('Too dear');
});
