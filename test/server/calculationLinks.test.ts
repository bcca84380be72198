import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { inputValues } from '@quoin/contract/calcInputs';
import { extractText } from 'unpdf';
import { addHouseExtension } from '../../dev/sample/houseExtension';
import { completion } from '../../dev/scriptedModel';
import { chatAbout } from '../support/assistant';
import { addLoadPath, deskOf, floorOf, link, loadsOf } from '../support/loadPath';
import { startTestServer } from '../support/testServer';

const server = await startTestServer();
after(() => server.close());

async function setUp() {
  const team = await server.newProject();
  return { ...team, ...(await addLoadPath(team)) };
}

async function setUpHouse() {
  const team = await server.newProject();
  return { ...deskOf(team), ...(await addHouseExtension(team.editor, team.project.id)) };
}

const valuesOf = ({ inputs }) => inputValues(inputs);
const resultOf = ({ results }, wanted) => results.find(({ key }) => key === wanted).value;

async function assertRefused(sending, reason) {
  const { status, body } = await sending;
  assert.equal(status, 422);
  assert.match(body.message, reason);
}

test('links to one input add up, and the revision records what it drew on', async () => {
  const { add, current, floor } = await setUp();
  const roof = await add('Roof', 'load-takedown', { inputs: floorOf(1) });
  const links = [...loadsOf(floor), link('gk', roof, 'baseGk')];
  const revision = await current(await add('B2', 'rc-beam', { links }));

  assert.deepEqual([valuesOf(revision).gk, valuesOf(revision).qk], [10, 6]);
  assert.deepEqual(
    revision.links.map(({ title, revision: number, value }) => [title, number, value]),
    [
      ['Floor', 1, 8],
      ['Floor', 1, 6],
      ['Roof', 1, 2],
    ],
  );
});

test('all that stand under a value are out of date for just as long as it has moved', async () => {
  const { widenFloor, outOfDate } = await setUp();
  await widenFloor(4);
  assert.deepEqual(await outOfDate(), []);
  await widenFloor(5);
  assert.deepEqual(await outOfDate(), ['Beam', 'Column']);
  await widenFloor(4);
  assert.deepEqual(await outOfDate(), []);
});

test('an edit keeps the linked figures that its author saw, and so stays out of date', async () => {
  const { widenFloor, revise, outOfDate, floor, beam } = await setUp();
  await widenFloor();
  const pinned = loadsOf(floor).map((each) => ({ ...each, revision: 1 }));
  for (const links of [undefined, pinned]) {
    const { body } = await revise(beam, { inputs: { barCount: 5 }, links });
    assert.equal(valuesOf(body).gk, 8);
    assert.deepEqual(await outOfDate(), ['Beam', 'Column']);
  }
  const seen = [{ ...link('gk', floor, 'baseGk'), value: 8 }];
  await assertRefused(revise(beam, { links: seen }), /is 10 kN\/m, and not the 8 kN\/m/);
  await assertRefused(revise(beam, { inputs: { gk: 3 } }), /is linked/);

  const { body } = await revise(beam, { inputs: { gk: 3 }, links: [] });
  assert.deepEqual([valuesOf(body).gk, valuesOf(body).qk], [3, 6]);
  assert.deepEqual(await outOfDate(), ['Column']);
});

test('an update previews the whole path, and saves just that', async () => {
  const { widenFloor, update, current, outOfDate, beam, column } = await setUp();
  await widenFloor();
  const { body: preview } = await update({ dryRun: true });
  assert.deepEqual(await outOfDate(), ['Beam', 'Column']);
  assert.deepEqual(
    preview.items[0].changes.map(({ from, to }) => [from, to]),
    [
      [8, 10],
      [6, 7.5],
    ],
  );

  assert.deepEqual((await update({ basis: preview.basis })).body, preview);
  const [newBeam, newColumn] = [await current(beam), await current(column)];
  assert.equal(valuesOf(newColumn).nEd, resultOf(newBeam, 'vEd'));
  assert.deepEqual([newColumn.note, newColumn.links[0].revision], ['Follows', 2]);
  assert.equal(newColumn.checks[0].utilisation, preview.items[1].checks[0].utilisation);
  assert.deepEqual([await outOfDate(), (await update()).body.items], [[], []]);
});

test('an update saves nothing if a colleague has come between it and its preview', async () => {
  const { widenFloor, update, read, beam } = await setUp();
  await widenFloor(5);
  const { basis } = (await update({ dryRun: true })).body;
  await widenFloor(9);
  const { status, body } = await update({ basis });
  assert.deepEqual([status, body.current.items[0].changes[0].to], [409, 18]);
  assert.equal((await read(beam)).currentRevision, 1);
});

test('an update saves none if one cannot be worked, and names it', async () => {
  const { add, revise, update, read, floor, beam } = await setUp();
  const heavy = await add('Plant', 'load-takedown', {
    inputs: { rows: [{ gk: 49, qk: 0, width: 10 }] },
  });
  const links = [floor, heavy].map((source) => link('gk', source, 'baseGk'));
  const last = await add('B2', 'steel-beam', { links });
  await revise(floor, { inputs: floorOf(6) });

  const { body } = await update();
  assert.match(body.fields[last.id], /^B2 cannot be updated.* at most 500.* give 502 kN\/m/);
  assert.equal((await read(beam)).currentRevision, 1);
});

test('refuses a circle, another unit or project, and an unfactored load as a factored one', async () => {
  const { revise, floor, beam, column } = await setUp();
  const elsewhere = await setUp();
  for (const [target, links, reason] of [
    [beam, [link('gk', beam, 'wEd')], /circle/],
    [beam, [link('gk', column, 'nEd')], /circle/],
    [beam, [link('span', floor, 'baseGk')], /is in m, but .* is in kN\/m/],
    [beam, [link('gk', floor, 'baseQk')], /unfactored variable load/],
    [beam, [link('gk', floor, 'weight')], /no result "weight"/],
    [beam, [link('colour', floor, 'baseGk')], /no input called "colour"/],
    [beam, [link('brittlePartitions', floor, 'baseGk')], /not a number/],
    [beam, [...loadsOf(floor), ...loadsOf(floor)], /twice/],
    [beam, loadsOf(elsewhere.floor), /of this project/],
  ]) {
    await assertRefused(revise(target, { links }), reason);
  }
});

test('of two links that would close a circle between them, one is refused', async () => {
  const { add, revise } = await setUp();
  const [a, b] = [await add('A', 'rc-beam'), await add('B', 'rc-beam')];
  const replies = await Promise.all([
    revise(a, { links: [link('gk', b, 'wEd')] }),
    revise(b, { links: [link('gk', a, 'wEd')] }),
  ]);
  assert.deepEqual(replies.map(({ status }) => status).sort(), [201, 422]);
});

test('widening an opening leads in one update to the new padstone, wall and footing', async () => {
  const { revise, update, current, beam, padstone, wall, footing } = await setUpHouse();
  assert.deepEqual(
    new Set([beam, padstone, wall, footing].map((it) => it.status)),
    new Set(['ok']),
  );
  const { body: wider } = await revise(beam, { inputs: { span: 4.4 } });
  const { items } = (await update()).body;
  assert.deepEqual(
    items.map(({ title }) => title),
    [padstone.title, wall.title, footing.title],
  );

  const [bearing, pier, strip] = await Promise.all([padstone, wall, footing].map(current));
  assert.equal(valuesOf(bearing).gk, resultOf(wider, 'reaction1G'));
  assert.equal(valuesOf(pier).pointGk, resultOf(wider, 'reaction1G'));
  assert.equal(valuesOf(strip).gk, resultOf(pier, 'baseGk'));
  assert.ok(bearing.checks.some(({ pass }) => !pass));
});

test('a link holds to its row wherever that moves, and the row cannot be dropped', async () => {
  const { revise, current, beam } = await setUpHouse();
  const [linked] = valuesOf(await current(beam)).loads;
  const post = { kind: 'point', from: 2, gk: 7, qk: 0 };
  const { body } = await revise(beam, { inputs: { loads: [post, { ...linked, gk: 0 }] } });
  assert.deepEqual(
    valuesOf(body).loads.map(({ gk }) => gk),
    [7, linked.gk],
  );
  for (const [loads, reason] of [
    [[post], /linked to a row or cell that is not there/],
    [[{ ...linked, gk: 40 }], /is linked/],
    [[{ ...linked, kind: 'line', to: 2 }], /is in kN\/m, but/],
  ]) {
    await assertRefused(revise(beam, { inputs: { loads } }), reason);
  }
});

test('an uplift is refused, in a new link and in an update, and so is a support that has gone', async () => {
  const { revise, update, beam, padstone } = await setUpHouse();
  await revise(beam, { inputs: { moreSpans: [{ length: 9 }] } });
  await assertRefused(update(), /^Padstone P1 cannot be updated.* is an uplift of/);
  const both = [link('gk', beam, 'reaction1G'), link('gk', beam, 'reaction2G')];
  await assertRefused(revise(padstone, { links: both }), /is an uplift of/);

  await revise(padstone, { links: [link('gk', beam, 'reaction3G')] });
  await revise(beam, { inputs: { moreSpans: [] } });
  await assertRefused(update(), /no longer gives/);
});

test('nothing in use draws on an archived calculation, and an update passes those by', async () => {
  const { editor, read, widenFloor, update, floor, beam, column } = await setUp();
  const archive = ({ id }, archived = true) =>
    editor.send('PATCH', `/calculations/${id}`, { archived });
  await assertRefused(archive(floor), /^Beam draws on/);
  await widenFloor();
  for (const each of [column, beam, floor]) await archive(each);
  assert.deepEqual((await update()).body.items, []);

  assert.equal((await archive(column, false)).body.outOfDate, true);
  assert.equal((await read(floor)).archived, false);
});

test('neither a report nor the assistant gives a bare pass for what is out of date', async () => {
  const { editor, project, widenFloor, column } = await setUp();
  await widenFloor();
  const pdf = await editor.get(`/calculations/${column.id}/revisions/1/report.pdf`);
  const { text: pages } = await extractText(new Uint8Array(pdf));
  assert.ok(pages.every((page) => page.includes('Out of date.')));
  assert.match(pages[0], /OUT OF DATE/);
  assert.match(pages.join(), /Beam, revision 1/);

  for (const question of ['what-governs', 'make-it-pass', 'what-changed']) {
    assert.match((await chatAbout(editor, column).quick(question)).text, /^- Out of date/);
  }
  const { text } = await chatAbout(editor, project).quick('needs-attention');
  assert.match(text, /^2 calculations are out of date/);
});

test('the model can change a table’s cell and add a row, but not a linked input', async () => {
  const { editor, revise, floor, beam } = await setUp();
  const suggest = (calculation, values) => {
    const calls = Object.entries(values).map(([key, value]) => ({ key, value }));
    server.model.script(completion('Try this.', calls));
    return chatAbout(editor, calculation).type('Change it');
  };
  const linked = await suggest(beam, { gk: 1 });
  assert.match(linked.text, /comes from Floor/);
  assert.match(server.model.requests[0].messages[0].content, /8 kN\/m \[fixed by "Floor"\]/);

  const cells = { 'rows.1.width': '5 m', 'rows.2.gk': '3', 'rows.2.width': 2 };
  const { id, proposal, text } = await suggest(floor, cells);
  assert.match(text, /from 4 m to 5 m/);
  const inputs = { rows: proposal.changes[0].to };
  assert.equal(resultOf((await revise(floor, { inputs, proposalId: id })).body, 'baseGk'), 16);
});
