import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import AxeBuilder from '@axe-core/playwright';
import { test as base, expect, type Page } from '@playwright/test';
import type { ApiClient } from '../../../dev/apiClient';
import { startTestServer, type Team, type TestServer } from '../../support/testServer';
import { serveWebApp } from '../../support/webApp';
import { seedSession } from './session';

interface Fixtures {
  /** A new project, with a client for each role. */
  team: Team;
  /** Opens the app at a route, already signed in as that client's user. */
  open(
    client: ApiClient,
    route?: string,
    session?: Parameters<typeof seedSession>[3],
  ): Promise<void>;
}

export const test = base.extend<Fixtures, { appUrl: string; server: TestServer }>({
  appUrl: [
    // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from this pattern
    async ({}, provide) => {
      const app = await serveWebApp();
      await provide(app.url);
      await app.close();
    },
    { scope: 'worker' },
  ],

  server: [
    async ({ appUrl }, provide) => {
      const server = await startTestServer({ appUrl });
      await provide(server);
      await server.close();
    },
    { scope: 'worker' },
  ],

  baseURL: ({ appUrl }, provide) => provide(appUrl),

  async page({ page, server }, provide) {
    const uncaught: Error[] = [];
    page.on('pageerror', (error) => uncaught.push(error));
    await provide(page);
    server.faults.set();
    expect(uncaught).toEqual([]);
  },

  team: async ({ server }, provide) => provide(await server.newProject()),

  open: ({ page, server }, provide) =>
    provide(async (client, route = '/', session = {}) => {
      await seedSession(page.context(), server.url, client.tokens, session);
      await page.goto(route);
    }),
});

/** A list on the server, read until it matches: a screen shows a write before the queue sends it. */
export const expectItems = (client: ApiClient, path: string) =>
  expect.poll(async () => (await client.get(path)).items);

const axeSource = readFileSync(
  createRequire(import.meta.url).resolve('axe-core/axe.min.js'),
  'utf8',
);

const TOP_LAYER = '[aria-modal="true"]';

export async function expectAccessible(page: Page) {
  const findFaults = async () => {
    const axe = new AxeBuilder({ page, axeSource })
      .setLegacyMode()
      .options({ resultTypes: ['violations'] });
    // The page behind a sheet or a dialog is dimmed on purpose.
    if (await page.locator(TOP_LAYER).count()) axe.include(TOP_LAYER);
    const { violations } = await axe.analyze();
    return violations
      .filter(({ impact }) => impact === 'serious' || impact === 'critical')
      .map(({ id, nodes }) => `${id}: ${nodes.map(({ html }) => html.slice(0, 200)).join(' ')}`);
  };
  // Text that is still fading in reads as low contrast, so it has until the timeout to settle.
  await expect.poll(findFaults).toEqual([]);
}

export { expect };
