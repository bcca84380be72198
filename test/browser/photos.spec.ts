import { readFile } from 'node:fs/promises';
import type { Page } from '@playwright/test';
import sharp from 'sharp';
import { CAMERA_DENIED_KEY } from '../../dev/web/settings';
import { photoForm, plain } from '../support/photos';
import type { Team } from '../support/testServer';
import { expect, expectAccessible, expectItems, test } from './support/fixtures';
import { button } from './support/locators';

const tabOf = ({ project }: Team) => `/projects/${project.id}?tab=photos`;
const photosOf = ({ project }: Team) => `/projects/${project.id}/attachments`;
const smallJpeg = () => plain(640, 480).jpeg().toBuffer();

async function addPhotos(page: Page, source: string, ...files: Buffer[]) {
  const chooser = page.waitForEvent('filechooser');
  await button(page, 'Add photo').click();
  await button(page, source).click();
  await (
    await chooser
  ).setFiles(files.map((buffer, at) => ({ name: `${at}.jpg`, mimeType: 'image/jpeg', buffer })));
}

test('Acceptance 9: Offline photo', async ({ page, context, open, team }) => {
  await open(team.editor, tabOf(team));
  await expect(page.getByText('No photos yet')).toBeVisible();
  await context.setOffline(true);

  const onItsSide = plain(2400, 1200).withMetadata({ orientation: 6 }).jpeg();
  await addPhotos(page, 'Take photo', await onItsSide.toBuffer());
  await page.getByRole('radio', { name: 'Progress' }).click();
  await page.getByLabel('Caption').fill('Pad F3');
  await expectAccessible(page);
  await button(page, 'Save photo').click();

  const tile = button(page, /^Pad F3, Progress/);
  await expect(tile).toContainText('Queued');
  await expectAccessible(page);
  await context.setOffline(false);
  await expect(tile).toContainText('Done');
  await expectItems(team.viewer, photosOf(team)).toMatchObject([
    { category: 'progress', caption: 'Pad F3', width: 1024, height: 2048 },
  ]);
});

test('photos outlast restarts with no signal: seen, uncaptioned and queued', async ({
  page,
  server,
  open,
  team,
}) => {
  await team.approver.post(photosOf(team), photoForm(await smallJpeg(), { caption: 'Seen' }));
  await open(team.editor, tabOf(team));
  const seen = button(page, /^Seen/).locator('img');
  await expect(seen).toHaveJSProperty('naturalWidth', 480);
  server.faults.set({ kind: 'offline' });
  await addPhotos(page, 'Take photo', await smallJpeg());
  await expect(page.getByLabel('Caption')).toBeVisible();

  await page.goto('/');
  await expect(page.getByRole('dialog')).toContainText(team.project.name);
  await button(page, 'Finish adding').click();
  await page.getByLabel('Caption').fill('Drain run');
  const form = page.url();
  await button(page, 'Save photo').click();
  const tile = button(page, /^Drain run/);
  await expect(tile).toContainText('Queued');

  // The browser's history follows the app a moment later, by way of the page before.
  await expect(page).not.toHaveURL(form);
  await page.goto(tabOf(team));
  await expect(tile).toContainText('Queued');
  await expect(tile.locator('img')).toHaveJSProperty('naturalWidth', 640);
  await expect(seen).toHaveJSProperty('naturalWidth', 480);
  server.faults.set();
  await expect(tile).toContainText('Done');
  await expectItems(team.viewer, photosOf(team)).toHaveLength(2);
});

test('a refused permission, a bad file and a failed upload each have a way on', async ({
  page,
  server,
  open,
  team,
}) => {
  await open(team.editor, tabOf(team));
  await page.evaluate((key) => localStorage.setItem(key, 'yes'), CAMERA_DENIED_KEY);
  await button(page, 'Add photo').click();
  await button(page, 'Take photo').click();
  await expect(page.getByText('Quoin needs the camera to photograph')).toBeVisible();
  await button(page, 'Open settings').click();

  server.faults.set({ kind: 'forbidden', method: 'POST', path: 'attachments', times: 2 });
  const jpeg = await smallJpeg();
  await addPhotos(page, 'Choose from library', jpeg, jpeg, Buffer.from('%PDF-1.7'));
  await expect(page.getByText('This file is not an image')).toBeVisible();
  await button(page, 'Discard photo 3 of 3').click();
  await button(page, 'Discard').click();
  await page.getByLabel('Caption 1 of 2').fill('Ticket');
  await button(page, 'Copy to empty captions').click();
  await button(page, 'Save 2 photos').click();

  await expect(button(page, /^Ticket.*Failed$/)).toHaveCount(2);
  await button(page, /^Ticket/)
    .first()
    .click();
  await expect(page.getByText('Your role in this project does not allow this.')).toBeVisible();
  await expectAccessible(page);
  const download = page.waitForEvent('download');
  await button(page, 'Share').click();
  const shared = sharp(await readFile(await (await download).path()));
  expect(await shared.metadata()).toMatchObject({ format: 'jpeg', width: 640 });

  await button(page, 'Discard').click();
  await page.getByRole('dialog').getByRole('button', { name: 'Discard' }).click();
  await expect(page.getByRole('heading', { name: '1 of 1' })).toBeVisible();
  await button(page, 'Retry').click();
  await expect(page.getByText('Done').filter({ visible: true })).toBeVisible();
  await expectItems(team.viewer, photosOf(team)).toHaveLength(1);
});

test('a photo zooms, swipes within the filter, and is deleted only by its author', async ({
  page,
  context,
  open,
  team,
}) => {
  const jpeg = await plain(1200, 1600).jpeg().toBuffer();
  for (const [author, caption, category, day] of [
    [team.approver, 'Steel price', 'quotation', 13],
    [team.editor, 'Slab', 'progress', 12],
    [team.editor, 'Scaffold price', 'quotation', 11],
  ] as const) {
    const takenAt = `2026-03-${day}T12:00:00Z`;
    await author.post(photosOf(team), photoForm(jpeg, { caption, category, takenAt }));
  }
  await open(team.editor, tabOf(team));
  await page.getByRole('radio', { name: 'Quotation' }).click();
  await expect(button(page, /^Slab/)).toBeHidden();
  await button(page, /^Steel price/).click();

  const image = page.getByRole('img', { name: 'Steel price' }).last();
  const shownWidth = async () => Math.round((await image.boundingBox())!.width);
  await expect(image).toHaveJSProperty('naturalWidth', 1200);
  await expect(page.getByText(/^Amara Okafor · 1\d Mar 2026/)).toBeVisible();
  await expect(button(page, 'Delete photo')).toBeHidden();

  const screen = await context.newCDPSession(page);
  async function slide(...fingers: [from: number, to: number][]) {
    for (let step = 0; step <= 8; step++) {
      await screen.send('Input.dispatchTouchEvent', {
        type: step === 0 ? 'touchStart' : 'touchMove',
        touchPoints: fingers.map(([from, to], id) => ({
          id,
          x: from + ((to - from) * step) / 8,
          y: 400,
        })),
      });
    }
    await screen.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
  }
  await slide([170, 30], [220, 360]);
  await expect.poll(shownWidth).toBeGreaterThan(700);
  await slide([350, 40]);
  await slide([10, 190], [380, 200]);
  await expect.poll(shownWidth).toBe(390);
  await expect(page.getByRole('heading', { name: '1 of 2' })).toBeVisible();

  await slide([350, 40]);
  await expect(page.getByRole('heading', { name: '2 of 2' })).toBeVisible();
  await button(page, 'Delete photo').click();
  await button(page, 'Delete').click();
  await expect(page.getByRole('heading', { name: '1 of 1' })).toBeVisible();
  await expectItems(team.viewer, photosOf(team)).toMatchObject([
    { caption: 'Steel price' },
    { caption: 'Slab' },
  ]);
});

test('a grid under an open photo keeps to the tiles that it had', async ({ page, open, team }) => {
  const jpeg = await plain(16, 16).jpeg().toBuffer();
  const add = () => team.editor.post(photosOf(team), photoForm(jpeg, { caption: 'Slab' }));
  await Promise.all(Array.from({ length: 40 }, add));
  await open(team.editor, tabOf(team));
  await button(page, /^Slab/).first().click();
  await button(page, 'Next photo').click();
  await expect(page.getByText('2 of 40').first()).toBeVisible();

  const tiles = await page.getByRole('button', { name: /^Slab/, includeHidden: true }).count();
  expect(tiles).toBeGreaterThan(0);
  expect(tiles).toBeLessThan(30);
});

test('a transparent PNG has white behind it', async ({ page, open, team }) => {
  const layer = (width: number, background: string) =>
    sharp({ create: { width, height: 300, channels: 4, background } }).png();
  const sketch = layer(600, '#00000000').composite([
    { input: await layer(200, '#000000').toBuffer(), left: 200, top: 0 },
    { input: await layer(200, '#00000080').toBuffer(), left: 400, top: 0 },
  ]);
  await open(team.editor, tabOf(team));
  await addPhotos(page, 'Choose from library', await sketch.toBuffer());
  await page.getByRole('radio', { name: 'Document' }).click();
  await button(page, 'Save photo').click();
  await expect(button(page, /^Document photo/)).toContainText('Done');

  const [{ id }] = (await team.viewer.get(photosOf(team))).items;
  const greys = await sharp(await team.viewer.get(`/attachments/${id}/image`))
    .greyscale()
    .raw()
    .toBuffer();
  expect([100, 300, 500].map((x) => Math.round(greys[x] / 16))).toEqual([16, 0, 8]);
});
