import { EventEmitter, once } from 'node:events';
import type { Page } from '@playwright/test';
import { DISCLAIMER } from '@quoin/contract/calculations';
import { completion } from '../../dev/scriptedModel';
import { addCalculation, chatAbout } from '../support/assistant';
import { addBeam, noteField } from './support/beam';
import { expect, expectAccessible, test } from './support/fixtures';
import { button, group, shown } from './support/locators';

const composer = (page: Page) => page.getByRole('textbox', { name: 'Your question' });
const chatRoute = ({ id, projectId }: { id: string; projectId: string }) =>
  `/projects/${projectId}/assistant?calculationId=${id}`;

async function ask(page: Page, text: string) {
  await composer(page).fill(text);
  await button(page, 'Send').click();
}

test('Acceptance 10: Assistant proposal', async ({ page, team, open }) => {
  const beam = await addBeam(team);
  await open(team.editor, beam.route);
  await button(page, 'Ask assistant').click();
  await ask(page, 'Change the span to 6.5');

  const card = group(page, 'Proposal');
  await expect(card).toContainText(/Effective span\s*6 → 6.5\sm/);
  await expect(group(page, 'Reply')).toContainText(DISCLAIMER);
  await expectAccessible(page);

  await button(page, 'Apply').click();
  await expect(page.getByRole('dialog')).toContainText('Computed on revision 1');
  await expect(noteField(page)).toHaveValue(/^Changed effective span from 6 m to 6.5 m/);
  await expectAccessible(page);
  await expect.poll(beam.history).toEqual([6]);

  await button(page, 'Confirm and save').click();
  await expect(card).toContainText('Applied');
  await expect.poll(beam.history).toEqual([6, 6.5]);
  await button(page, 'Open calculation').click();
  await expect(shown(page, 'Revision 2')).toBeVisible();
});

test('a proposal confirmed offline, behind a colleague’s change, shows what was really saved', async ({
  page,
  context,
  team,
  open,
}) => {
  const calculation = await addCalculation(team);
  const chat = chatAbout(team.editor, calculation);
  for (let times = 0; times < 3; times++) await chat.quick('make-it-pass');
  await open(team.editor, chatRoute(calculation));
  const cards = group(page, 'Proposal');
  await expect(cards.last()).toBeInViewport();
  await button(page, 'Discard').first().click();
  await expect(cards.first()).toContainText('Discarded');

  const revisions = `/calculations/${calculation.id}/revisions`;
  await context.setOffline(true);
  await team.approver.post(revisions, { inputs: { span: 7 }, note: 'Moved', baseVersion: 1 });
  await button(page, 'Apply').last().click();
  await button(page, 'Confirm and save').click();
  await expect(cards).toContainText(['Discarded', 'Out of date', 'Pending']);
  await expect(shown(page, 'Pass')).toHaveCount(0);
  await expect(button(page, 'Apply')).toHaveCount(0);

  await context.setOffline(false);
  await expect(cards.last()).toContainText(/Out of date.*Conflict/);
  await button(page, 'Make it pass').click();
  await expect(group(page, 'Reply').nth(3)).toContainText('Your waiting edit is not included');

  await button(page, 'Open calculation').click();
  await button(page, 'Resolve').click();
  await expect(group(page, 'Merged result')).toContainText('Fail');
  const resubmitted = page.waitForRequest(/revisions$/);
  await button(page, 'Resubmit').click();
  expect((await resubmitted).postDataJSON()).not.toHaveProperty('proposalId');
  await expect(shown(page, 'Revision 3')).toBeVisible();

  await button(page, 'Ask assistant').click();
  await expect(cards.nth(2)).toContainText(/As saved in revision 3.*Fail.*Applied/);
});

test.describe('on a German phone', () => {
  test.use({ locale: 'de-DE' });

  test('a reply writes its figures as the card does', async ({ page, team, open }) => {
    await open(team.viewer, chatRoute(await addCalculation(team)));
    await button(page, 'Make it pass').click();
    await expect(group(page, 'Reply')).toContainText(/at 1,\d\d\./);
    await expect(group(page, 'Proposal')).toContainText(/1,\d\d → [01],\d\d/);
  });
});

test('a failed question keeps its text through a restart, and is asked once', async ({
  page,
  server,
  team,
  open,
}) => {
  const calculation = await addCalculation(team);
  const model = new EventEmitter();
  const mayFail = once(model, 'fail');
  server.model.script(async (_request, response) => {
    await mayFail;
    response.sendStatus(500);
  }, completion('Because it buckles.'));
  await open(team.viewer, chatRoute(calculation));
  await button(page, 'Make it pass').click();
  await expect(group(page, 'Proposal')).toContainText('Read-only suggestion');
  await expect(button(page, 'Apply')).toHaveCount(0);

  await ask(page, 'Why does it fail?');
  await expect(shown(page, 'Thinking…')).toBeInViewport();
  model.emit('fail');
  await expect(page.getByRole('alert')).toContainText('error 500');
  await expectAccessible(page);

  server.faults.set({ kind: 'offline' });
  await page.reload();
  await expect(shown(page, 'The assistant needs a connection')).toBeVisible();
  await expect(group(page, 'Proposal')).toContainText('IPE360 → IPE400');
  await expect(group(page, 'Your question')).toHaveText(['Make it pass', 'Why does it fail?']);

  server.faults.set();
  await page.reload();
  // The chat scrolls to its end as it opens, which would cancel a tap.
  await expect(button(page, 'Retry')).toBeEnabled();
  await button(page, 'Retry').press('Enter');
  await expect(shown(page, 'Because it buckles.')).toBeInViewport();
  await expect(group(page, 'Your question')).toHaveCount(2);
  await expect.poll(() => chatAbout(team.viewer, calculation).messages()).toHaveLength(4);
});

test('a project’s answer leads to the record that needs attention', async ({
  page,
  team,
  open,
}) => {
  await addCalculation(team);
  await open(team.viewer, `/projects/${team.project.id}`);
  await button(page, 'Ask assistant').click();
  await button(page, 'What needs attention?').click();
  await group(page, 'Reply').getByRole('button', { name: 'Plant beam' }).click();
  await expect(page.getByRole('heading', { name: 'Plant beam' })).toBeVisible();
});
