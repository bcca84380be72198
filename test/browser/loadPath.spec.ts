import { inputValues } from '@quoin/contract/calcInputs';
import { addHouseExtension } from '../../dev/sample/houseExtension';
import { deskOf } from '../support/loadPath';
import { addBeam, noteField } from './support/beam';
import { expect, expectAccessible, test } from './support/fixtures';
import { button, field, group, heading, shown } from './support/locators';

const PENDING = 'Pending – results not computed';
const TRIAL = 'Trial on this phone';

async function openOffline({ page, team, open }) {
  const types = page.waitForResponse(/calculation-types/);
  await open(team.editor, `/projects/${team.project.id}`);
  await (await types).finished();
  await expect(shown(page, 'Ready offline')).toBeVisible();
  await page.context().setOffline(true);
}

test('an opening is widened with no signal, and one update carries it to the footing', async ({
  page,
  team,
  open,
}) => {
  const { footing } = await addHouseExtension(team.editor, team.project.id);
  await openOffline({ page, team, open });
  await button(page, 'Load path').click();
  await button(page, /^Beam B1/).click();
  await button(page, 'Edit inputs').click();
  await field(page, 'Span (m)').fill('4.4');
  await expect(shown(page, TRIAL)).toBeVisible();
  await expect(page.getByRole('img', { name: /4\.4/ })).toBeVisible();
  await noteField(page).fill('Wider doors');
  await button(page, 'Save').click();
  await expect(shown(page, PENDING)).toBeVisible();

  await button(page, 'Back').click();
  await expect(shown(page, 'May change')).toHaveCount(3);
  await button(page, 'See its effect').click();
  await expect(group(page, 'Padstone P1')).toContainText(/0\.76 → 1\.0\d.*Fail/);
  await expect(button(page, 'Save 3 revisions')).toBeDisabled();

  await page.context().setOffline(false);
  await expect(button(page, 'Save 3 revisions')).toBeEnabled();
  await expectAccessible(page);
  await button(page, 'Save 3 revisions').click();
  await expect(button(page, /^Padstone P1/)).toContainText('Fail');
  await expect(shown(page, 'Out of date')).toHaveCount(0);
  await expectAccessible(page);
  await expect
    .poll(() => deskOf(team).read(footing))
    .toMatchObject({ currentRevision: 2, outOfDate: false });
});

test('a take-down, and a beam linked to it, are made with no signal', async ({
  page,
  team,
  open,
}) => {
  async function begin(type: RegExp, title: string) {
    await button(page, 'New calculation').click();
    await button(page, type).click();
    await field(page, 'Title').fill(title);
  }
  async function save() {
    await button(page, 'Save').click();
    await expect(shown(page, PENDING)).toBeVisible();
    await button(page, /Calculations$/).click();
  }

  await openOffline({ page, team, open });
  await begin(/^Load take-down/, 'Upper floors');
  await button(page, 'Add load').click();
  await page.getByRole('radio', { name: /^Beam and block floor.*Table NA\.3/ }).click();
  await field(page, 'Loaded width').fill('2');
  await expectAccessible(page);
  await save();

  await begin(/^Steel beam/, 'Lintel');
  await button(page, 'Add a link').first().click();
  await button(page, /^Upper floors/).click();
  await button(page, /^9\.1\skN\/m and 6\skN\/m/).click();
  await expect(button(page, /^Preview: /)).toBeVisible();
  await save();

  await page.context().setOffline(false);
  await expect(button(page, /^Lintel/)).toContainText(/IPE360, 6\sm.*Rev\s1/);
  const { items } = await team.editor.get(`/projects/${team.project.id}/calculations`);
  const { gk, qk } = inputValues((await deskOf(team).current(items[1])).inputs);
  expect([items.length, gk, qk, items[1].links.length]).toEqual([2, 9.1, 6, 2]);
});

test('a calculation is renamed, copied, archived and restored', async ({ page, team, open }) => {
  async function choose(action: string) {
    await button(page, 'More').click();
    await button(page, action).click();
  }

  await open(team.editor, (await addBeam(team, { inputs: { span: 5 } })).route);
  await choose('Rename');
  await field(page, 'Title').fill('Lintel');
  await field(page, 'Title').press('Enter');
  await expect(heading(page, 'Lintel')).toBeVisible();
  await choose('Archive');
  await choose('Copy to a new calculation');
  await button(page, 'Save').click();
  await expect(heading(page, 'Copy of Lintel')).toBeVisible();

  await page.goto(`/projects/${team.project.id}`);
  await expect(button(page, /Lintel/)).toHaveText([/^Copy of Lintel.*5\sm/]);
  await page.getByText('Archived 1').click();
  await button(page, /^Lintel/).click();
  await button(page, 'Restore').click();
  await button(page, /Calculations$/).click();
  await expect(button(page, /Lintel/)).toHaveCount(2);
});
