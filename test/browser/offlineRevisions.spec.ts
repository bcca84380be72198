import { addBeam, noteField, saveSpan, spanField } from './support/beam';
import { expect, expectAccessible, test } from './support/fixtures';
import { button, shown } from './support/locators';
import { storedText } from './support/session';

const PENDING = 'Pending – results not computed';

/** Opens the project with a signal, and the beam for the first time without one. */
async function openBeamOffline({ page, team, open }) {
  const beam = await addBeam(team);
  await open(team.editor, `/projects/${team.project.id}`);
  await expect(shown(page, 'Ready offline')).toBeVisible();
  await page.context().setOffline(true);
  await button(page, /Beam B1/).click();
  return beam;
}

test('Acceptance 3: Offline revision', async ({ page, team, open }) => {
  const beam = await openBeamOffline({ page, team, open });
  await saveSpan(page, '7');
  await expect(shown(page, PENDING)).toBeVisible();
  expect(await shown(page, 'Saved on this phone').count(), 'The badge is its one notice').toBe(0);
  await expect(shown(page, 'Pass')).toHaveCount(0);
  await expect(button(page, 'Share PDF')).toBeDisabled();
  await button(page, /Calculations$/).click();
  await expect(shown(page, '1 to sync')).toBeVisible();

  await page.context().setOffline(false);
  await expect(button(page, /Beam B1/)).toHaveText(/1\.01.*Fail.*Rev\s2/);
  await expect(shown(page, '1 to sync')).toHaveCount(0);
  await expect.poll(beam.history).toEqual([6, 7]);
});

test('Acceptance 4: Revision conflict', async ({ page, team, open }) => {
  const beam = await addBeam(team);
  const fromTheWeb = (baseVersion, inputs) =>
    team.approver.post(beam.revisions, { inputs, note: 'From the office', baseVersion });
  await fromTheWeb(1, {});
  await fromTheWeb(2, {});
  await open(team.editor, beam.route);
  await expect(shown(page, 'Revision 3')).toBeVisible();

  await page.context().setOffline(true);
  await saveSpan(page, '6.4');
  await expect(shown(page, PENDING)).toBeVisible();
  await fromTheWeb(3, { span: 6.2, h: 600 });
  await page.context().setOffline(false);

  await expect(shown(page, 'Conflict')).toBeVisible();
  await button(page, 'Resolve').click();
  await expect(page.getByRole('group', { name: 'Revision 4', exact: true })).toContainText(
    'Amara Okafor',
  );
  await expect(page.getByRole('radio', { name: 'Revision 4: 6.2 m' })).toBeVisible();
  await expect(button(page, 'Resubmit')).toBeDisabled();
  await expectAccessible(page);

  await page.getByRole('radio', { name: 'Your edit: 6.4 m' }).click();
  await button(page, 'Resubmit').click();
  await expect(shown(page, 'Revision 5')).toBeVisible();
  await expect.poll(beam.history).toEqual([6, 6, 6, 6.2, 6.4]);
  await expect.poll(async () => (await beam.history('h')).at(-1)).toBe(600);
});

test('Acceptance 12: Sign out with pending items', async ({ page, team, open }) => {
  const beam = await openBeamOffline({ page, team, open });
  await saveSpan(page, '6.1', 'First thought');
  await saveSpan(page, '6.2', 'Second thought');
  await button(page, /Calculations$/).click();
  await button(page, /Projects$/).click();
  await button(page, 'Settings').click();
  const ofTheUser = new RegExp(`${team.editor.user.id}|Beam B1|refresh`, 'gi');
  expect(new Set((await storedText(page)).match(ofTheUser)).size).toBe(3);

  await button(page, 'Sign out').click();
  await expect(page.getByRole('dialog')).toHaveText(/2 items.*First thought.*Second thought/);
  await button(page, 'Discard and sign out').click();
  await expect(button(page, 'Sign in')).toBeVisible();
  await expect.poll(async () => (await storedText(page)).match(ofTheUser)).toBeNull();
  await expect.poll(beam.history).toEqual([6]);
});

test('typing outlasts a full phone, a restart and a refusal, and is saved once', async ({
  page,
  server,
  team,
  open,
}) => {
  const beam = await addBeam(team);
  await open(team.editor, `${beam.route}/edit`);
  await spanField(page).fill('6.3');
  await noteField(page).fill('Tape says so');
  await expect.poll(() => storedText(page)).toContain('Tape says so');

  await page.evaluate(() => localStorage.setItem('quoin-dev-storage-full', 'yes'));
  await button(page, 'Save').click();
  await expect(page.getByRole('alert')).toHaveText(/Not saved/);
  await page.evaluate(() => localStorage.removeItem('quoin-dev-storage-full'));
  await page.reload();
  await expect(spanField(page)).toHaveValue('6.3');

  server.faults.set({ kind: 'forbidden', method: 'POST', path: 'revisions$', times: 1 });
  await button(page, 'Save').click();
  await expect(page.getByRole('alert')).toHaveText(/does not allow this/);
  await button(page, 'Save').dblclick();
  await expect(shown(page, 'Revision 2')).toBeVisible();
  await expect.poll(beam.history).toEqual([6, 6.3]);
});

test('a refused edit is discarded, or sent again, from the calculation itself', async ({
  page,
  context,
  server,
  team,
  open,
}) => {
  const beam = await addBeam(team);
  await open(team.editor, beam.route);
  async function saveRefused(span: string) {
    await expect(button(page, 'Share PDF')).toBeEnabled();
    await context.setOffline(true);
    await saveSpan(page, span);
    await expect(shown(page, PENDING)).toBeVisible();
    server.faults.set({ kind: 'forbidden', method: 'POST', path: 'revisions$', times: 1 });
    await context.setOffline(false);
    await expect(shown(page, 'Failed to sync')).toBeVisible();
  }

  await saveRefused('6.2');
  await button(page, 'Discard').click();
  await button(page.getByRole('dialog'), 'Discard').click();
  await saveRefused('6.3');
  await button(page, 'Retry').click();
  await expect(shown(page, 'Revision 2')).toBeVisible();
  await expect.poll(beam.history).toEqual([6, 6.3]);
});

test('a revision saved while the form is open is met as a conflict, each time', async ({
  page,
  team,
  open,
}) => {
  const beam = await addBeam(team);
  const rival = (baseVersion, inputs) =>
    team.approver.post(beam.revisions, { inputs, note: 'From the office', baseVersion });
  await open(team.editor, beam.route);
  await button(page, 'Edit inputs').click();
  await spanField(page).fill('6.4');
  await noteField(page).fill('Measured on site');
  await rival(1, { h: 600 });
  await button(page, 'Save').click();

  await expect(button(page, 'Resubmit')).toBeEnabled();
  await rival(2, { span: 5 });
  await button(page, 'Resubmit').click();
  await expect(page.getByRole('radio', { name: 'Revision 3: 5 m' })).toBeVisible();

  await button(page, 'Discard mine').click();
  await button(page, 'Discard').click();
  await expect(button(page, 'Share PDF')).toBeEnabled();
  await expect.poll(beam.history).toEqual([6, 6, 5]);
});

test('a draft that a colleague has overtaken meets a conflict, which may leave nothing to send', async ({
  page,
  team,
  open,
}) => {
  const beam = await addBeam(team);
  await open(team.editor, `${beam.route}/edit`);
  await spanField(page).fill('7');
  await noteField(page).fill('Tape says so');
  await expect.poll(() => storedText(page)).toContain('Tape says so');
  await team.approver.post(beam.revisions, { inputs: { span: 6.4 }, note: 'Grid', baseVersion: 1 });

  await page.goto(beam.route);
  await expect(shown(page, 'Revision 2')).toBeVisible();
  await button(page, 'Edit inputs').click();
  await button(page, 'Save').click();
  await page.getByRole('radio', { name: 'Revision 2: 6.4 m' }).click();
  await button(page, 'Resubmit').click();
  await expect(button(page, 'Share PDF')).toBeEnabled();
  await expect.poll(beam.history).toEqual([6, 6.4]);
});
