import type { Page } from '@playwright/test';
import { edited, startEstimating } from '../support/estimates';
import { sharedPdf } from './support/beam';
import { addItem, line, routeOf, setQuantity, total } from './support/estimateScreens';
import { expect, expectAccessible, expectItems, test } from './support/fixtures';
import { button, field, group, shown } from './support/locators';

const radio = (page: Page, name: string | RegExp) => page.getByRole('radio', { name, exact: true });
const tab = (page: Page, name: string) => page.getByRole('tab', { name });

async function fill(page: Page, values: Record<string, string>, then: string) {
  for (const [label, text] of Object.entries(values)) await field(page, label).fill(text);
  await button(page, then).click();
}

async function press(page: Page, ...labels: string[]) {
  for (const label of labels) await button(page, label).click();
}

test('an extension is priced, quoted, revised and won', async ({ page, team, open }) => {
  test.slow();
  const { editor, project } = await startEstimating(team);
  await open(editor, `/projects/${project.id}?tab=estimates`);
  await press(page, 'New estimate');
  await fill(page, { 'Estimate name': 'Rear extension' }, 'Start estimate');
  await press(page, 'Section');
  await fill(page, { 'Section name': 'Shell', 'Cost code': '300' }, 'Add section');

  await press(page, 'Own item');
  await field(page, 'Description').fill('Cavity wall');
  await field(page, 'Unit').fill('m2');
  await radio(page, 'Dimensions').click();
  await fill(page, { 'Length (m)': '14', Height: '2.7' }, 'Done');
  await press(page, 'Deduct');
  await fill(page, { Label: 'Windows', Number: '2', Length: '1.2', Height: '1.05' }, 'Done');
  await expect(group(page, 'Dimensions')).toContainText('Net quantity35.28 m2');
  await radio(page, 'Build-up').click();
  await press(page, 'Find an item');
  await line(page, '0010').click();
  await fill(page, { Quantity: '4' }, 'Done');
  await press(page, 'Add part');
  await radio(page, 'Labour').click();
  await fill(page, { describe: 'Bricklayer', Quantity: '2', Unit: 'h', Rate: '48' }, 'Done');
  await expect(group(page, 'Build-up')).toContainText('£100.00 /m2');
  await expectAccessible(page);
  await press(page, 'Waste');
  await fill(page, { Waste: '5' }, 'Add to estimate');
  await expect(line(page, 'Cavity wall')).toContainText('37.044 m2 × £100.00£3,704.40');

  await press(page, 'Add items');
  await page.getByRole('searchbox').fill('kitchen');
  await press(page, 'Add it as an own item');
  await radio(page, 'Provisional').click();
  await fill(page, { Amount: '1000' }, 'Add to estimate');
  await press(page, 'View estimate');
  await expect(line(page, 'Shell')).toContainText('300 · 2 lines£4,704.40');
  await expectAccessible(page);

  await tab(page, 'Mark-ups').click();
  for (const [name, percent] of Object.entries({ Discount: '5', Margin: '20' })) {
    await press(page, name);
    await fill(page, { Percentage: percent }, 'Add mark-up');
  }
  await expect(total(page)).toHaveText('Total£5,586.47');
  await press(page, 'Save');
  await tab(page, 'Breakdown').click();
  await expect(group(page, 'Net cost by kind')).toContainText('Labour£3,556.22');
  await expect(shown(page, '74.088 h')).toBeVisible();

  await press(page, 'Share', 'Client’s quote', 'Add details');
  await fill(page, { Client: 'Ms Rowe', Exclusions: 'Decorating' }, 'Save details');
  await expect(shown(page, 'Rear extension · version 2')).toBeVisible();
  await expect(page.getByText(/£0\.14 above the estimate’s £5,586\.47/)).toBeVisible();
  await expectAccessible(page);
  expect(await sharedPdf(page, 'Share PDF')).toMatch(/Ms Rowe.*5,586\.61.*Decorating/s);
  await press(page, 'Mark version 2 as sent', 'Back to Estimate');

  await tab(page, 'Lines').click();
  await line(page, 'Kitchen').click();
  await fill(page, { Amount: '1400' }, 'Update line');
  await press(page, 'Save');
  await tab(page, 'Versions').click();
  await line(page, 'Version 3').click();
  await expect(group(page, 'Change in total')).toContainText('Rates+£400.00Mark-ups+£75.00');
  await expectAccessible(page);
  await press(page, 'Back to Estimate');
  await line(page, 'Version 2').click();
  await press(page, 'Restore this version', 'Restore');
  await expect(line(page, 'Version 4')).toContainText('£5,586.47');

  await press(page, 'More', 'Mark as sent, won or lost');
  await radio(page, /^Won.*version 2$/).click();
  await expectItems(editor, `/projects/${project.id}/estimates`).toMatchObject([
    { status: 'won', sentVersion: 2 },
  ]);
});

test('with no signal, an estimate takes own and used items, and is copied, renamed and archived', async ({
  page,
  context,
  team,
  open,
}) => {
  const job = await startEstimating(team);
  await job.create([job.line('E10', '2')], { name: 'Footings' });
  await job.create([job.line('F10')]);
  await open(job.editor, `/projects/${job.project.id}?tab=estimates`);
  await expect(page.getByText('Ready offline')).toBeVisible();
  await context.setOffline(true);

  await line(page, 'Boundary wall').click();
  await press(page, 'More', 'Archive', 'More', 'Copy to a new estimate', 'Copy estimate');
  await expect(shown(page, 'Pending')).toBeVisible();
  await press(page, 'More', 'Rename');
  await fill(page, { 'Estimate name': 'Garden wall' }, 'Rename');
  await press(page, 'Own item');
  const gate = { Description: 'Gate', Quantity: '2', Unit: 'nr', Rate: '250' };
  for (const [label, text] of Object.entries(gate)) {
    await expect(field(page, label)).toBeFocused();
    // A starting value is selected a moment after its field takes the focus.
    await expect(field(page, label)).toHaveJSProperty('selectionStart', 0);
    await page.keyboard.insertText(text);
    await page.keyboard.press('Enter');
  }
  await expect(line(page, 'Gate')).toContainText('2 nr × £250.00');
  await press(page, 'Add items', 'Show items used before');
  await addItem(page, 'E10', '1');
  await press(page, 'View estimate', 'Section', 'Copy one from an estimate');
  await radio(page, /^Footings/).click();
  await press(page, 'Save');

  await job.moveRates([['E10', 'Concrete C30/37 in foundations', 'm3', '999']]);
  await context.setOffline(false);
  await expect(total(page)).toHaveText('Total£1,009.72');
  await expect(page.getByText('2 rates have moved in the cost book')).toBeVisible();
  await press(page, 'Back to Estimates');
  await expect(line(page, 'Garden wall')).toBeVisible();
  await expect(line(page, 'Boundary wall')).toHaveCount(0);
  await page.getByRole('checkbox', { name: 'Archived 1' }).click();
  await line(page, 'Boundary wall').click();
  await press(page, 'Restore');
  await expectItems(job.viewer, `/projects/${job.project.id}/estimates`).toHaveLength(3);
});

test('Share gives the version that was seen, and a first quote asks what old mark-ups are', async ({
  page,
  team,
  open,
}) => {
  const job = await startEstimating(team);
  const first = await job.create([job.line('0010', '100')], {
    markups: [{ label: 'Profit', percent: '10' }],
  });
  await open(job.editor, routeOf(first));
  await press(page, 'Share');
  const lines = [{ ...first.lines[0], quantity: '200' }];
  await job.approver.post('/estimates', edited(first, { lines }));
  await expect(page.getByText('£220.00')).toBeVisible();
  expect(await sharedPdf(page, 'Internal PDF')).toContain('110.00');

  await press(page, 'Share', 'Client’s quote');
  await expect(button(page, 'Save and continue')).toBeDisabled();
  await radio(page, 'Mark-up').click();
  await press(page, 'Save and continue');
  await expect(shown(page, '200 nr × £1.10')).toBeVisible();
  await expect
    .poll(() => job.viewer.get(`/estimates/${first.id}`))
    .toMatchObject({ total: '220.00', markups: [{ kind: 'markup' }] });
});

test('a failed preview and failed search filters try again by themselves', async ({
  page,
  server,
  team,
  open,
}) => {
  const job = await startEstimating(team);
  await open(job.editor, routeOf(await job.create([job.line('0010')])));
  server.faults.set({ kind: 'serverError', path: 'preview|cost-book$' });
  await setQuantity(page, '0010', '7');
  await expect(page.getByText('The totals could not be worked out')).toBeVisible();
  await Promise.all([page.waitForResponse(/cost-book$/), press(page, 'Add items')]);
  await expect(button(page, 'Unit')).toBeDisabled();

  server.faults.set();
  await expect(button(page, 'Unit')).toBeEnabled();
  await expect(shown(page, '£7.00')).toBeVisible();
});
