import { readFile } from 'node:fs/promises';
import type { Estimate } from '@quoin/contract/estimates';
import { edited, startEstimating } from '../support/estimates';
import { addItem, line, routeOf, setQuantity, total } from './support/estimateScreens';
import { expect, expectAccessible, test } from './support/fixtures';
import { hold } from './support/hold';
import { crampScreen, expectWholeSums } from './support/largeText';
import { button, field, nextToastBox, shown } from './support/locators';
import { storedText } from './support/session';

test('Acceptance 6: Estimate totals', async ({ page, team, open }) => {
  const { editor, project } = await startEstimating(team);
  await open(editor, `/projects/${project.id}?tab=estimates`);
  await expect(page.getByText('No estimates – search the cost database to start.')).toBeVisible();
  await button(page, 'New estimate').click();
  await field(page, 'Estimate name').fill('Boundary wall');
  await button(page, 'Start estimate').click();
  await expect(total(page)).toHaveText('Total£0.00');

  await hold(page, /preview-changes$/);
  const nextSave = await hold(page, /^\/estimates$/);
  await button(page, 'Add items').click();
  await addItem(page, 'F10', '2.5');
  await button(page, 'View estimate').click();
  await button(page, 'Save').click();
  const save = await nextSave();
  await expect(line(page, 'F10')).toContainText('2.5 m2 × £64.22recalculating');
  await expect(total(page)).toHaveText('Totalrecalculating');

  // No arithmetic on the phone could arrive at these figures. The feed would put them right.
  await hold(page, /\/changes$/);
  const response = await save.fetch();
  const reply: Estimate = await response.json();
  expect([reply.lines[0].lineTotal, reply.total]).toEqual(['160.55', '160.55']);
  const lines = [{ ...reply.lines[0], lineTotal: '111.11' }];
  await save.fulfill({ response, json: { ...reply, lines, total: '222.22' } });
  await expect(line(page, 'F10')).toContainText('£111.11');
  await expect(total(page)).toHaveText('Total£222.22');
  await expectAccessible(page);
});

test('a late reply never shows against newer lines', async ({ page, team, open }) => {
  const job = await startEstimating(team);
  await open(job.editor, routeOf(await job.create([job.line('F10'), job.line('E30')])));
  await setQuantity(page, 'F10', '2');
  await expect(total(page)).toHaveText('Total£1,378.44');

  const nextPreview = await hold(page, /preview-changes$/);
  await setQuantity(page, 'F10', '3');
  const late = await nextPreview();
  await setQuantity(page, 'F10', '10');
  const own = await nextPreview();
  await late.continue();
  await expect(total(page)).toHaveText('Totalrecalculating');
  await expect(line(page, 'F10')).toContainText('recalculating');

  await own.continue();
  await expect(line(page, 'F10')).toContainText('£642.20');
  await expect(total(page)).toHaveText('Total£1,892.20');
});

test('a draft survives a restart, and is repriced, saved and shared', async ({
  page,
  team,
  open,
}) => {
  const job = await startEstimating(team);
  const estimate = await job.create([job.line('E10'), job.line('E30')]);
  await job.moveRates([['E10', 'Concrete C30/37 in foundations', 'm3', '150']]);
  await open(job.editor, routeOf(estimate));

  await line(page, 'E10').click();
  await page.getByRole('radio', { name: 'Dimensions' }).click();
  await field(page, 'Number').fill('2');
  await field(page, 'Length').fill('4,5');
  await field(page, 'Width').fill('1');
  await field(page, 'Depth').fill('0.6');
  await expect(page.getByText('This row: 5.4 m3')).toBeVisible();
  await button(page, 'Done').click();
  await expectAccessible(page);
  await button(page, 'Update line').click();
  await line(page, 'E30').click();
  await button(page, 'Remove').click();
  await button(page.getByRole('dialog', { name: 'Remove this line?' }), 'Remove').click();
  await page.getByRole('tab', { name: 'Mark-ups (0)' }).click();
  await button(page, 'Profit').click();
  await field(page, 'Percentage').fill('10');
  await button(page, 'Add mark-up').click();
  await expect(total(page)).toHaveText('Total£882.09');
  await expectAccessible(page);

  await expect.poll(() => storedText(page)).toContain('Profit');
  await page.goto(`/projects/${job.project.id}?tab=estimates`);
  const card = page.getByRole('button', { name: /Boundary wall/ });
  await expect(card).toContainText(/1 line.*Unsaved draft/);
  await expectAccessible(page);
  await card.click();
  await expect(line(page, 'E10')).toContainText(/Measured in 1 row.*now £150\.00 per m3/);
  await button(page, 'Reprice at today’s rates').click();
  await button(page, 'Save').click();
  await expect(page.getByText(/^Version 2 ·/)).toBeVisible();
  await expect(total(page)).toHaveText('Total£891.00');

  for (const [format, start] of Object.entries({
    'Internal PDF': '%P',
    'Internal spreadsheet': 'PK',
  })) {
    await button(page, 'Share').click();
    const [file] = await Promise.all([page.waitForEvent('download'), button(page, format).click()]);
    expect((await readFile(await file.path(), 'latin1')).slice(0, 2)).toBe(start);
  }
});

test('an offline save that meets a colleague’s is merged by line', async ({
  page,
  context,
  team,
  open,
}) => {
  const job = await startEstimating(team);
  const estimate = await job.create([job.line('F10'), job.line('E10')]);
  await open(job.editor, `/projects/${job.project.id}?tab=estimates`);
  await expect(page.getByText('Ready offline')).toBeVisible();
  await context.setOffline(true);
  await page.getByRole('button', { name: /Boundary wall/ }).click();
  await setQuantity(page, 'F10', '20');
  await setQuantity(page, 'E10', '2');
  await button(page, 'Save').click();
  await expect(shown(page, 'Pending')).toBeVisible();

  const [brick, concrete] = estimate.lines;
  const lines = [{ ...brick, quantity: '30' }, concrete, job.line('0010', '5')];
  await job.approver.post('/estimates', edited(estimate, { lines }));
  await context.setOffline(false);
  await button(page, 'Resolve').click();
  await expect(page.getByRole('radio', { name: 'Your changes: 20 m2' })).toBeVisible();
  await expect(button(page, 'Resubmit')).toBeDisabled();
  await page.getByRole('radio', { name: 'Version 2: 30 m2' }).click();
  await expect(total(page)).toHaveText('Total£2,228.60');
  await expectAccessible(page);
  await button(page, 'Resubmit').click();

  await expect(page.getByText(/^Version 3 ·/)).toBeVisible();
  await expect
    .poll(() => job.viewer.get(`/estimates/${estimate.id}`))
    .toMatchObject({ lines: [{ quantity: '30' }, { quantity: '2' }, { quantity: '5' }] });
});

test('a refused save reopens in the editor', async ({ page, server, team, open }) => {
  const job = await startEstimating(team);
  await open(job.editor, routeOf(await job.create([job.line('F10')])));
  server.faults.set({ kind: 'forbidden', path: '^/estimates$', times: 1 });
  await setQuantity(page, 'F10', '2');
  await button(page, 'Save').click();
  await expect(page.getByText('The server did not take it')).toBeVisible();

  await page.goto('/settings');
  await button(page, 'Open').click();
  await expect(line(page, 'F10')).toContainText('2 m2');
  await setQuantity(page, 'F10', '100');
  await button(page, 'Save').click();
  await expect(page.getByText(/^Version 2 ·/)).toBeVisible();
  await expect(total(page)).toHaveText('Total£6,422.00');
});

test('a viewer can read an estimate and not change it', async ({ page, team, open }) => {
  const job = await startEstimating(team);
  await open(job.viewer, routeOf(await job.create([job.line('F10', '100')])));
  await expect(page.getByText('Read-only for viewers')).toBeVisible();
  await expect(total(page)).toHaveText('Total£6,422.00');
  await expect(page.getByRole('button', { name: /F10|Save|Add items|More/ })).toHaveCount(0);
});

test('with large text, sums stay whole and neither title nor toast covers a bar', async ({
  page,
  team,
  open,
}) => {
  const job = await startEstimating(team, [['T1', 'Boring machine', 'nr', '1234567890.12']]);
  const name =
    'Variation 17: twin-bore tunnel under the estuary, with cross-passages, two shafts and a pumping station';
  await crampScreen(page);
  await open(job.editor, routeOf(await job.create([job.line('T1', '2')], { name })));
  await expect(total(page)).toHaveText('Total£2,469,135,780.24');
  await expectWholeSums(page);

  // The header is so tall here that its tabs start behind the bar.
  const isOnTop = await page.getByRole('tablist').evaluate((tabs) => {
    const { y, height } = tabs.getBoundingClientRect();
    return document.elementFromPoint(100, y + height / 2)!.closest('[role=tablist]') === tabs;
  });
  expect(isOnTop).toBe(false);

  await button(page, 'Add items').click();
  const [toast] = await Promise.all([nextToastBox(page), addItem(page, 'T1', '1')]);
  const back = await button(page, 'Back to Estimate').boundingBox();
  const bar = await page.getByText('Total of 2 lines').boundingBox();
  expect(toast.y).toBeGreaterThan(back.y + back.height);
  expect(toast.bottom).toBeLessThan(bar.y);
  await expectWholeSums(page);
});
