import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { inputValues } from '@quoin/contract/calcInputs';
import { CALC_TYPES } from '@quoin/engine/library';
import { addLoadPath } from '../support/loadPath';
import { officeBrowser } from '../support/officeBrowser';
import { photoForm, plain } from '../support/photos';
import { startTestServer } from '../support/testServer';

const server = await startTestServer();
after(() => server.close());

async function setUp(language?: string) {
  const team = await server.newProject();
  async function deskOf({ user }) {
    const browser = officeBrowser(server, language);
    await browser.signIn(user.email);
    return (path: string) => browser.open(`/office/projects/${team.project.id}/${path}`);
  }
  return { ...team, ...(await addLoadPath(team)), deskOf, open: await deskOf(team.editor) };
}

test('every type’s form saves just the values that it shows, with decimal commas too', async () => {
  const { open, current } = await setUp('de-DE');
  for (const { type, inputs } of CALC_TYPES) {
    const form = await open(`new-calculation/${type}`);
    const saved = await form.press('Save revision', { Title: type });
    assert.match(saved.text, /Revision 1 is saved/);
    const revision = await current({ id: saved.url.pathname.split('/').at(-1) });
    assert.deepEqual(inputValues(revision.inputs), inputValues(inputs));
  }
});

test('a row is added and a load linked, previewed and then saved', async () => {
  const { open, current, floor } = await setUp();
  let form = await open('new-calculation/steel-beam');
  form = await form.press('Add load', { Title: 'B2' });
  form = await form.press('Preview', { 'link:gk': `${floor.id} 1 baseGk`, span: '99' });
  assert.match(form.text, /From Floor.*must be at most/);
  form = await form.press('Preview', { span: '4' });
  assert.ok(form.root.querySelector('.preview .sketch'));

  const saved = await form.press('Save revision');
  const { inputs, links } = await current({ id: saved.url.pathname.split('/').at(-1) });
  const { gk, qk, span, loads } = inputValues(inputs);
  assert.deepEqual([gk, qk, span, loads.length, links.length], [8, 6, 4, 1, 2]);
});

test('the solver types a passing value into the form, or says that there is none', async () => {
  const { open, current, editor, beam } = await setUp();
  const form = await open(`calculations/${beam.id}/revise`);
  const failing = await form.press('Preview', { span: '11', note: 'Wider opening' });
  const find = (vary) => failing.press('Find a value that passes', { vary });
  assert.match((await find('linkSpacing')).text, /cannot make every check pass/);

  const { value } = await editor.post(`/calculations/${beam.id}/solve`, {
    inputs: { span: 11 },
    vary: 'h',
  });
  const found = await find('h');
  assert.match(found.text, new RegExp(`Now in the form: Overall depth 550 mm → ${value} mm`));
  await found.press('Save revision');
  const { inputs, checks } = await current(beam);
  assert.deepEqual([inputValues(inputs).h, checks.every(({ pass }) => pass)], [value, true]);
});

test('a calculation is renamed, archived and restored, but not from under another', async () => {
  const { open, beam, column } = await setUp();
  const change = async ({ id }, button, typed = {}) =>
    (await (await open(`calculations/${id}/change`)).press(button, typed)).text;
  assert.match(await change(beam, 'Archive'), /Column draws on this calculation/);
  await change(column, 'Rename', { Title: '<b>Post</b>' });
  await change(column, 'Archive');
  assert.doesNotMatch((await open('calculations')).text, /Post/);
  await change(column, 'Restore');
  assert.match((await open('calculations')).text, /<b>Post<\/b>/);
});

test('the working is set in fractions and roots, and ends with the checks', async () => {
  const { open, beam } = await setUp('de-DE');
  const { root } = await open(`calculations/${beam.id}`);
  const fractions = root
    .querySelectorAll('.fraction')
    .map(({ childNodes }) => childNodes.map(({ text }) => text).join(' over '));
  for (const wanted of ['wEd·L² over 8', 'fyk over 1,15', 'MEd over MRd']) {
    assert.ok(fractions.includes(wanted), `${wanted} among ${fractions.join('; ')}`);
  }
  assert.ok(root.querySelector('.root .fraction'));
});

test('a revision that a colleague overtakes keeps both changes, once they have been shown', async () => {
  const { open, beam, revise, current } = await setUp();
  const form = await open(`calculations/${beam.id}/revise`);
  await revise(beam, { inputs: { barCount: 5 } });
  const stopped = await form.press('Save revision', { span: '5.5', note: 'Surveyed' });
  assert.match(stopped.text, /Not saved: Erik Lindqvist has saved revision 2 .* → 5\)/);

  assert.match((await stopped.press('Save revision')).text, /Revision 3 is saved/);
  const { span, barCount, gk } = inputValues((await current(beam)).inputs);
  assert.deepEqual([span, barCount, gk], [5.5, 5, 8]);
});

test('a calculation is checked, and a pack issued with only the warnings that were reviewed', async () => {
  const { open, deskOf, approver, beam, widenFloor } = await setUp();
  await (await open(`calculations/${beam.id}`)).press('Ask for a check');
  const toCheck = await (await deskOf(approver))('calculations?show=To+check');
  assert.doesNotMatch(toCheck.text, /Column/);
  const signed = await (await toCheck.follow('Beam')).press('Sign as checked');
  assert.match(signed.text, /Checked by Amara Okafor/);

  const words = { Recipient: 'Building Control', Purpose: 'For approval' };
  const review = await (await open('new-pack')).press('Review', words);
  assert.match(review.text, /Unchecked: Floor · Column/);
  await widenFloor();
  const again = await review.press('Issue 3 calculations');
  assert.match(again.text, /Nothing was issued.*Out of date: Beam · Column/);
  assert.match((await again.press('Issue 3 calculations')).text, /Pack 1, issue 1/);

  await (await open('calculation-update')).press('Save 2 revisions');
  assert.match((await open('packs')).text, /Building Control.*2 revised since/);
});

test('one request covers a chain, and leads its checker down it', async () => {
  const { open, deskOf, approver, floor, beam } = await setUp();
  const also = { Remark: 'By Friday', coversAll: 'on' };
  await (await open(`calculations/${beam.id}`)).press('Ask for a check', also);

  let page = await (await deskOf(approver))(`calculations/${floor.id}`);
  for (const title of ['Beam', 'Column']) {
    page = await (await page.press('Sign as checked')).follow(`Next: ${title}`);
    assert.match(page.text, /asked a colleague to check it By Friday/);
  }
  assert.doesNotMatch((await page.press('Sign as checked')).text, /Next:/);
});

test('a viewer sees the photos, and is shown no form', async () => {
  const { deskOf, editor, viewer, project, beam } = await setUp();
  const { id } = await editor.post(
    `/projects/${project.id}/attachments`,
    photoForm(await plain(64, 48).jpeg().toBuffer()),
  );
  const open = await deskOf(viewer);
  const { src } = (await open('photos')).root.querySelector('.photos img').attributes;
  assert.equal((await open(`../../..${src}`)).status, 200);
  await editor.patch(`/attachments/${id}`, { link: [{ type: 'calculation', id: beam.id }] });
  assert.match((await open(`calculations/${beam.id}`)).text, /Photos Pad F3 before the pour/);
  assert.equal((await open('new-pack')).status, 403);
});
