import { planPdf, ROOM_CORNERS, ROOM_SCALE } from '../support/documents';
import { dragThrough, onScreen, tapPoints } from './support/canvas';
import { expect, expectAccessible, test } from './support/fixtures';
import { button, field, shown } from './support/locators';

const [topLeft, topRight, bottomRight, bottomLeft] = ROOM_CORNERS;

test('with no signal a kept drawing opens, is marked, measured and priced, and all arrives once', async ({
  page,
  server,
  open,
  team: { editor, approver, project },
}) => {
  const choose = (name: string | RegExp) => page.getByRole('radio', { name }).click();
  await open(editor, `/projects/${project.id}?tab=documents`);

  await test.step('add it from the phone, and keep it', async () => {
    const chooser = page.waitForEvent('filechooser');
    await button(page, 'Add document').click();
    await (
      await chooser
    ).setFiles({ name: 'Ground floor.pdf', mimeType: 'application/pdf', buffer: await planPdf() });
    await field(page, 'Number').fill('A-101');
    await button(page, 'Add').click();
    await page.getByRole('switch', { name: 'Keep all current offline' }).click();
    await expect(button(page, /^A-101/)).toContainText('Kept offline');
    await expectAccessible(page);
  });

  server.faults.set({ kind: 'offline' });
  await page.reload();
  await button(page, /^A-101/).click();
  await expect(page.getByTestId('surface').locator('img').last()).not.toHaveJSProperty(
    'naturalWidth',
    0,
  );

  await test.step('mark it', async () => {
    await button(page, 'Mark up').click();
    await dragThrough(page, [[40, 40], topLeft]);
    await choose('Box');
    await dragThrough(page, [topLeft, bottomRight]);
    await expect(shown(page, '2 pending')).toBeVisible();
    await button(page, 'Undo').click();
    await button(page, 'Done').click();
  });

  await test.step('set its scale and measure it', async () => {
    await button(page, 'Measure').click();
    await tapPoints(page, [topLeft]);
    await page.mouse.move(...(await onScreen(page, topRight)));
    await page.mouse.down();
    await expect(page.getByTestId('magnifier')).toBeVisible();
    await page.mouse.up();
    await expect(shown(page, /\d\sm$/)).toHaveCount(0);
    await button(page, 'Next').click();
    await field(page, 'Known length').fill('10');
    await button(page, 'Set scale').click();

    await choose('Area');
    await tapPoints(page, [topLeft, topRight, bottomLeft, bottomRight]);
    await expect(shown(page, /crosses itself/)).toBeVisible();
    await expect(button(page, 'Save')).toHaveCount(0);
    await button(page, 'Take back the last point').click();
    await dragThrough(page, [bottomLeft, [300, 300]]);
    await button(page, 'Take back the last point').click();
    await tapPoints(page, [bottomRight]);
    await choose('Length');
    await expectAccessible(page);
    await button(page, 'Save').click();
  });

  await test.step('price it', async () => {
    await button(page, 'Use it').click();
    await button(page, 'Add to estimate').click();
    await choose(/own rate/);
    await field(page, 'Description').fill('Skirting');
    await field(page, 'Rate').fill('8');
    await button(page, 'Add to estimate').click();
    await button(page, 'Save').click();
    await expect(shown(page, 'Pending')).toBeVisible();
  });

  server.faults.set(
    ...['marks', 'scale', 'measurements'].map(
      (path) => ({ kind: 'lostReply', path, times: 1 }) as const,
    ),
  );
  await page.reload();
  await expect(shown(page, /^Version 1/)).toBeVisible({ timeout: 60_000 });
  const { changes } = await editor.get(`/projects/${project.id}/changes`);
  const recordsOf = (wanted: string) =>
    changes.filter(({ type }) => type === wanted).map(({ record }) => record);
  expect(recordsOf('mark')).toMatchObject([{ kind: 'arrow' }]);
  expect(recordsOf('scale')).toMatchObject([{ metres: 10, version: 1 }]);
  expect(recordsOf('measurement')).toMatchObject([{ kind: 'length', version: 1 }]);
  const [{ id, quantity, documentId }] = recordsOf('measurement');
  expect(Math.abs(quantity / 15 - 1)).toBeLessThan(0.005);
  expect(recordsOf('estimate')).toMatchObject([
    { lines: [{ quantity, dimensions: [{ measurementId: id }] }] },
  ]);

  await test.step('a new scale flags the line, whose row opens the drawing', async () => {
    await approver.put(`/documents/${documentId}/pages/1/scale`, { ...ROOM_SCALE, metres: 20 });
    const doubled = (await editor.get(`/measurements/${id}`)).quantity;
    await page.reload();
    const line = button(page, /^Skirting/);
    await expect(line).toContainText(`Drawing now gives ${doubled}`);
    await expect(line).toContainText(`${quantity} m ×`);
    await button(page, 'Take 1 new figure').click();
    await expect(line).toContainText(`${doubled} m ×`);
    await line.click();
    await button(page, 'Show Row 1 on the drawing').click();
    await expect(page.getByTestId('surface')).toContainText(doubled);
  });

  await test.step('a line takes a saved measurement as another row', async () => {
    const measured = Number((await editor.get(`/measurements/${id}`)).quantity);
    await page.goBack();
    await button(page, /^Skirting/).click();
    await button(page, 'Add row').click();
    await button(page, 'From a drawing').click();
    await choose(/A-101/);
    await button(page, 'Done').click();
    await button(page, 'Update line').click();
    await expect(button(page, /^Skirting/)).toContainText(`${2 * measured} m ×`);
  });
});
