import type { Page } from '@playwright/test';
import { BIOMETRICS_KEY } from '../../dev/web/settings';
import type { TestServer } from '../support/testServer';
import { expect, expectAccessible, test } from './support/fixtures';
import { button, heading } from './support/locators';

const store = ([key, value]: string[]) => localStorage.setItem(key, value);

async function signInByMail(page: Page, server: TestServer, email: string) {
  const [hosted] = await Promise.all([
    page.context().waitForEvent('page'),
    button(page, 'Sign in').click(),
  ]);
  await hosted.getByLabel('Email').fill(email);
  await button(hosted, 'Send code').click();
  await expect(hosted.getByLabel('Six-digit code')).toBeVisible();
  await hosted.getByLabel('Six-digit code').fill(await server.mail.latestCode(email));
  await Promise.all([
    hosted.waitForEvent('close'),
    button(hosted, 'Sign in').click({ noWaitAfter: true }),
  ]);
}

test('Acceptance 1: Biometric unlock', async ({ page, server, team }) => {
  await page.goto(`/?server=${server.url}`);
  await expect(button(page, 'Sign in')).toBeVisible();
  await expectAccessible(page);
  await signInByMail(page, server, team.editor.tokens.user.email);
  await button(page, 'Enable biometric unlock').click();
  await button(page, 'Settings').click();
  await expect(page.getByRole('switch', { name: 'Biometric unlock' })).toBeChecked();
  await expectAccessible(page);

  // The first prompt is interrupted, to show that the restarted app really is locked.
  await page.evaluate(store, [BIOMETRICS_KEY, 'interrupted']);
  await page.goto('/');
  await expect(heading(page, 'Unlock Quoin')).toBeVisible();
  await expectAccessible(page);
  await page.evaluate(store, [BIOMETRICS_KEY, 'success']);
  await button(page, 'Unlock').click();
  await expect(page.getByRole('button', { name: team.project.name })).toBeVisible();
});

test('Acceptance 2: Biometric fallback', async ({ page, open, team }) => {
  await page.addInitScript(store, [BIOMETRICS_KEY, 'failed']);
  await open(team.editor, '/', { biometricsEnabled: true });
  for (const left of ['2 tries left', '1 try left']) {
    await expect(page.getByRole('alert')).toContainText(left);
    await button(page, 'Unlock').click();
  }
  await expect(button(page, 'Sign in')).toBeVisible();
  await expect(page.getByRole('alert')).toContainText('failed 3 times');

  await page.evaluate(store, [BIOMETRICS_KEY, 'success']);
  await button(page, 'Try biometric unlock').click();
  await expect(heading(page, 'Projects')).toBeVisible();
});

test('a link shows and fetches nothing while locked, and opens after unlocking', async ({
  page,
  open,
  server,
  team,
}) => {
  const asked: string[] = [];
  page.on('request', (request) => asked.push(request.url()));
  await page.addInitScript(store, [BIOMETRICS_KEY, 'failed']);
  await open(team.viewer, `/projects/${team.project.id}`, { biometricsEnabled: true });
  await expect(page.getByRole('alert')).toContainText('Not unlocked');
  await expect(page.getByText(team.project.name)).toHaveCount(0);
  expect(asked.filter((url) => url.startsWith(server.url) && !url.includes('/health'))).toEqual([]);

  await page.evaluate(store, [BIOMETRICS_KEY, 'success']);
  await button(page, 'Unlock').click();
  await expect(heading(page, team.project.name)).toBeVisible();
  await button(page, 'Back to Projects').click();
  await expect(heading(page, 'Projects')).toBeVisible();
});

test('an ended session says so, and the next user starts at their own projects', async ({
  page,
  open,
  server,
  team,
}) => {
  await open(team.editor);
  await expect(page.getByRole('button', { name: team.project.name })).toBeVisible();
  server.faults.set({ kind: 'unauthorised', path: '^/(projects|auth/refresh)' });
  await page.getByRole('button', { name: team.project.name }).click();
  await expect(page.getByRole('alert')).toContainText('Session expired, sign in again');
  await expect(page.getByText(team.project.name)).toHaveCount(0);

  server.faults.set();
  await signInByMail(page, server, team.outsider.tokens.user.email);
  await button(page, 'Not now').click();
  await expect(page.getByText('No projects yet – create one on the web.')).toBeVisible();
});
