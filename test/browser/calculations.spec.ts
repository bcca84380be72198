import { DISCLAIMER } from '@quoin/contract/calculations';
import { addBeam, noteField, saveSpan, sharedPdf, spanField } from './support/beam';
import { expect, expectAccessible, expectItems, test } from './support/fixtures';
import { hold } from './support/hold';
import { button, shown } from './support/locators';

test('an engineer signs in by mailed code, revises a beam and shares its report', async ({
  page,
  server,
  team,
}) => {
  const beam = await addBeam(team);
  const { email } = team.editor.user;
  await page.goto(`/?server=${server.url}`);
  const [signIn] = await Promise.all([page.waitForEvent('popup'), button(page, 'Sign in').click()]);
  await signIn.getByLabel('Email').fill(email);
  await button(signIn, 'Send code').click();
  await signIn.getByLabel('Six-digit code').waitFor();
  await signIn.getByLabel('Six-digit code').fill(server.mail.latestCode(email));
  await button(signIn, 'Sign in').click({ noWaitAfter: true });
  await button(page, 'Not now').click();

  await button(page, /Canal Street Offices/).click();
  await button(page, /Beam B1/).click();
  await saveSpan(page, '6,4');
  await expect(shown(page, 'Revision 2')).toBeVisible();
  await expect.poll(beam.history).toEqual([6, 6.4]);

  await page.getByRole('tab', { name: 'Results' }).click();
  await expect(shown(page, /^209(\.0)? kNm$/)).toBeVisible();
  expect(await sharedPdf(page, 'Share PDF')).toContain('Measured on site');
});

test('Acceptance 5: Out-of-range input', async ({ page, team, open }) => {
  await open(team.editor, `${(await addBeam(team)).route}/edit`);
  await expect(button(page, 'Save')).toBeDisabled();
  await noteField(page).fill('Longer bay');
  await expect(button(page, 'Save')).toBeEnabled();

  await spanField(page).fill('25');
  await expect(page.getByRole('alert')).toHaveText(/Effective span must be at most 20 m\./);
  await expect(button(page, 'Save')).toBeDisabled();
  await expectAccessible(page);

  // In range alone, but too short for this depth: the server says so at both fields.
  await spanField(page).fill('1.2');
  await expect(page.getByRole('alert')).toHaveText([/deep beam/, /deep beam/]);
  await expect(button(page, 'Save')).toBeDisabled();
});

test('Acceptance 11: Share PDF', async ({ page, server, team, open }) => {
  await open(team.viewer, (await addBeam(team)).route);
  await expect(shown(page, DISCLAIMER)).toBeInViewport();
  await expect(button(page, 'Edit inputs')).toBeDisabled();
  await expectAccessible(page);

  server.faults.set({ kind: 'serverError', path: 'report', times: 1 });
  await button(page, 'Share PDF').click();
  expect(await sharedPdf(page, 'Retry')).toContain(DISCLAIMER);
});

test('the preview follows the typing, and a late reply is never shown', async ({
  page,
  team,
  open,
}) => {
  const beam = await addBeam(team);
  await open(team.editor, `${beam.route}/edit`);
  await expect(button(page, /^Preview: .* pass$/)).toBeVisible();

  const nextPreview = await hold(page, /\/preview$/, { times: 1 });
  await spanField(page).fill('6.5');
  const late = await nextPreview();
  await expect(shown(page, 'Computing…')).toBeVisible();

  await spanField(page).fill('7');
  const failing = button(page, /^Preview: Bending.* 0\.74 → 1\.01, fail$/);
  await expect(failing).toBeVisible();
  await late.continue();
  await expect(failing).toBeVisible();
  await expect.poll(beam.history).toEqual([6]);
});

test('a preview that fails is asked for again, with a trial in the meantime', async ({
  page,
  server,
  team,
  open,
}) => {
  server.faults.set({ kind: 'serverError', path: 'preview' });
  await open(team.editor, `${(await addBeam(team)).route}/edit`);
  await expect(shown(page, 'Trial on this phone')).toBeVisible();
  server.faults.set();
  await expect(shown(page, 'Trial on this phone')).toHaveCount(0);
  await expect(button(page, /^Preview: .* pass$/)).toBeVisible();
});

test('a new steel beam is made to pass by the solver, and exists only once saved', async ({
  page,
  team,
  open,
}) => {
  const list = `/projects/${team.project.id}/calculations`;
  await open(team.editor, `/projects/${team.project.id}`);
  await button(page, 'New calculation').click();
  await button(page, /^Steel beam/).click();
  await page.getByRole('textbox', { name: 'Title' }).fill('Canopy beam');
  await button(page, 'Section: IPE360').click();
  await page.getByRole('searchbox').fill('ipe 200');
  await page.getByRole('radio', { name: 'IPE200' }).click();

  await button(page, /^Preview: .* fail$/).click();
  await button(page, 'Find a value that passes').click();
  await button(page, /^Section/).click();
  await button(page, /^Use IPE\d+$/).click();
  await expect(button(page, /^Preview: .* pass$/)).toBeVisible();
  await expectItems(team.editor, list).toEqual([]);

  await button(page, 'Save').click();
  await expect(shown(page, 'Revision 1')).toBeVisible();
  await expectItems(team.editor, list).toMatchObject([{ title: 'Canopy beam', status: 'ok' }]);
  await button(page, /Calculations$/).click();
  await expect(button(page, /Canopy beam/)).toBeVisible();
});

test('the title stays in the bar of a scrolled list that a screen has covered', async ({
  page,
  team,
  open,
}) => {
  for (let number = 1; number <= 4; number++) await addBeam(team, { title: `Beam B${number}` });
  await page.setViewportSize({ width: 320, height: 480 });
  await page.clock.install();
  await open(team.viewer, `/projects/${team.project.id}`);
  await expect(shown(page, 'Ready offline')).toBeVisible();

  // The end of a scroll is reported late, so after a quick tap it comes from a hidden list.
  await button(page, /Beam B2/).evaluate((card: HTMLElement) => {
    document.addEventListener('scroll', () => setTimeout(() => card.click()), {
      capture: true,
      once: true,
    });
    card.scrollIntoView({ block: 'center' });
  });
  await expect(shown(page, 'Revision 1')).toBeVisible();
  await page.clock.runFor(500);
  await button(page, 'Back to Calculations').click();
  await page.clock.runFor(500);
  await expect(button(page, 'Back to Projects')).not.toContainText('Projects');
});

test('an earlier revision shows what it changed, and its report says it is superseded', async ({
  page,
  team,
  open,
}) => {
  const beam = await addBeam(team);
  for (let baseVersion = 1; baseVersion <= 11; baseVersion++) {
    await team.editor.post(beam.revisions, {
      inputs: { span: 7 },
      note: 'Grid moved',
      baseVersion,
    });
  }
  await open(team.viewer, beam.route);
  await page.getByRole('tab', { name: 'History' }).click();
  await button(page, 'Show earlier revisions').click();
  await button(page, /^Revision 2\b/).click();

  await expect(shown(page, '6 → 7 m')).toBeVisible();
  await expect(shown(page, '0.74 → 1.01')).toBeVisible();
  await expectAccessible(page);
  expect(await sharedPdf(page, 'Share PDF')).toMatch(/superseded by revision 12/i);
});
