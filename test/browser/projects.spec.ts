import { startEstimating } from '../support/estimates';
import { photoForm, plain } from '../support/photos';
import { addBeam } from './support/beam';
import { total } from './support/estimateScreens';
import { expect, expectAccessible, test } from './support/fixtures';
import { button, shown } from './support/locators';

test('projects load after a failure, can be searched, and open offline', async ({
  page,
  open,
  server,
  team,
}) => {
  const { code, name } = team.project;
  server.faults.set({ kind: 'serverError', path: '^/projects$' });
  await open(team.approver);
  await expect(page.getByRole('alert')).toContainText('Could not load your projects');
  server.faults.set();
  await page.getByRole('button', { name: 'Retry' }).click();

  const card = page.getByRole('button', { name });
  await expect(card).toContainText(new RegExp(`${code}.*Updated.*Approver`));
  await page.getByRole('searchbox').fill('depot');
  await expect(page.getByText('No project matches')).toBeVisible();
  await page.getByRole('searchbox').fill(code.toLowerCase());
  await expectAccessible(page);
  await card.click();
  await expect(
    page.getByText('Ready offline', { exact: true }).filter({ visible: true }),
  ).toBeVisible();
  await expectAccessible(page);

  server.faults.set({ kind: 'offline' });
  await page.goto('/');
  await expect(page.getByText(/^Offline · data from/)).toBeVisible();
  await expect(card).toContainText('Ready offline');
});

test('an open project shows a colleague’s work with no pull, and its archiving', async ({
  page,
  open,
  team,
}) => {
  const path = `/projects/${team.project.id}`;
  await page.clock.install();
  await open(team.editor, path);
  await expect(page.getByText('No calculations yet')).toBeVisible();
  await expect(button(page, 'New calculation')).toBeVisible();

  await team.approver.post(`${path}/calculations`, { title: 'Lintel L4', type: 'rc-beam' });
  await team.approver.post(`${path}/archive`);
  await page.clock.fastForward(8000);
  await expect(button(page, /Lintel L4/)).toBeVisible();
  await expect(page.getByText('Archived · view only')).toBeVisible();
  await expect(button(page, 'New calculation')).toBeHidden();

  await page.goto('/');
  await button(page, 'Show 1 archived project').click();
  await expect(page.getByRole('button', { name: team.project.name })).toBeVisible();
});

test('what could not sync leads to Settings, where a project can be taken off the phone', async ({
  page,
  open,
  server,
  team,
}) => {
  const { id, name } = team.project;
  const photo = await team.editor.post(
    `/projects/${id}/attachments`,
    photoForm(await plain(64, 48).jpeg().toBuffer()),
  );
  server.faults.set({ kind: 'forbidden', method: 'POST', path: 'deletions' });
  await open(team.editor, `/projects/${id}/photos/${photo.id}`);
  await button(page, 'Delete photo').click();
  await button(page, 'Delete').click();
  await page.getByRole('dialog').getByRole('button').filter({ hasText: 'OK' }).click();

  await page.goto(`/projects/${id}`);
  await button(page, /1 could not sync/).click();
  await expect(page.getByText(/^Records \d+\sKB · images \d+\sKB/)).toBeVisible();
  await expectAccessible(page);
  await button(page, `Remove ${name} from this phone`).click();
  await button(page, 'Remove').click();
  await button(page, /1 waiting to sync/).click();
  await expect(page.getByText('Open a project to store it')).toBeVisible();
});

test('a calculation and an estimate open before a first download has reached them', async ({
  page,
  open,
  team,
}) => {
  const job = await startEstimating(team);
  await job.create([job.line('F10', '100')]);
  const beam = await addBeam(team);
  await page.route(/\/changes\b/, async (route) => {
    const url = new URL(route.request().url());
    url.searchParams.set('maxBytes', '1');
    const response = await route.fetch({ url: url.href });
    const isLong = /"type":"(currentRevision|estimate)"/.test(await response.text());
    if (!isLong) await route.fulfill({ response });
  });

  await open(team.editor, beam.route);
  await expect(shown(page, 'Revision 1')).toBeVisible();
  await button(page, /^Back/).click();
  await page.getByRole('tab', { name: 'Estimates' }).click();
  await expect(shown(page, /^Storing/)).toBeVisible();
  await button(page, /^Boundary wall/).click();
  await expect(total(page)).toHaveText('Total£6,422.00');
  await page.unrouteAll({ behavior: 'ignoreErrors' });
});
