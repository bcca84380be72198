import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, test } from 'node:test';
import { inputValues } from '@quoin/contract/calcInputs';
import {
  calculationSchema,
  calculationTypeSchema,
  revisionSchema,
} from '@quoin/contract/calculations';
import { CALC_TYPES } from '@quoin/engine/library';
import { User } from '@quoin/server/auth/models';
import { startTestServer } from '../support/testServer';

const server = await startTestServer();
after(() => server.close());

async function newBeam(values = {}) {
  const team = await server.newProject();
  const list = `/projects/${team.project.id}/calculations`;
  const beam = await team.editor.post(list, { title: 'Beam B1', type: 'rc-beam', ...values });
  return { ...team, list, beam, path: `/calculations/${beam.id}` };
}

const edit = (inputs, baseVersion = 1) => ({ inputs, note: 'Measured on site', baseVersion });

async function everyPage(client, path, limit) {
  const items = [];
  for (let cursor = ''; cursor !== null;) {
    const page = await client.get(`${path}?limit=${limit}&cursor=${cursor}`);
    items.push(...page.items);
    cursor = page.nextCursor;
  }
  return items;
}

test('each type can be created on its defaults, and replies fit the contract', async () => {
  const { editor, project } = await server.newProject();
  const types = await everyPage(editor, '/calculation-types', 5);
  assert.equal(new Set(types.map(({ type }) => type)).size, CALC_TYPES.length);

  for (const described of types) {
    const { type, name: title, inputs } = described;
    const created = await editor.post(`/projects/${project.id}/calculations`, { title, type });
    const revision = await editor.get(`/calculations/${created.id}/revisions/1`);
    assert.deepEqual([created.status, created.currentRevision], ['ok', 1]);
    assert.deepEqual(revision.inputs, inputs);
    assert.deepEqual(calculationTypeSchema.parse(described), described);
    assert.deepEqual(calculationSchema.parse(created), created);
    assert.deepEqual(revisionSchema.parse(revision), revision);
  }
});

test('a save computes the next revision, and keeps the inputs that it leaves out', async () => {
  const { editor, approver, path } = await newBeam({ inputs: { qk: 12 } });
  const saved = await approver.post(`${path}/revisions`, edit({ span: 8 }));

  assert.deepEqual([saved.number, saved.authorName], [2, 'Amara Okafor']);
  assert.equal(inputValues(saved.inputs).qk, 12);
  const moment = saved.trace.find(({ resultKey }) => resultKey === 'mEd');
  assert.deepEqual([moment.formula, moment.substitution], ['w_Ed·L²/8', '43.82 × 8² / 8']);
  assert.deepEqual(await editor.get(`${path}/revisions/2`), saved);

  const { status, currentRevision, governing } = await editor.get(path);
  assert.deepEqual([status, currentRevision, governing.pass], ['failing', 2, false]);
});

test('a revision never changes, even when its author is renamed', async () => {
  const { editor, path } = await newBeam();
  const first = await editor.get(`${path}/revisions/1`);
  await editor.post(`${path}/revisions`, edit({ span: 5 }));
  await User.update({ displayName: 'Another Name' }, { where: { id: editor.user.id } });
  assert.deepEqual(await editor.get(`${path}/revisions/1`), first);
});

test('of edits made on one revision at once, one wins and the rest are shown it', async () => {
  const { editor, path } = await newBeam();
  const replies = await Promise.all(
    Array.from({ length: 12 }, (_, gk) => editor.send('POST', `${path}/revisions`, edit({ gk }))),
  );
  const [winner, ...losers] = replies.sort((a, b) => a.status - b.status);
  assert.equal(winner.status, 201);
  for (const { status, body } of losers) {
    assert.equal(status, 409);
    const { since, ...current } = body.current;
    assert.deepEqual(current, { ...winner.body, currentRevision: 2 });
    assert.deepEqual(
      since.map(({ number }) => number),
      [2],
    );
  }
  assert.equal((await editor.send('POST', `${path}/revisions`, edit({}, 7))).status, 409);
});

test('a conflict says who changed what since the edit’s revision', async () => {
  const { editor, approver, path } = await newBeam();
  await approver.post(`${path}/revisions`, edit({ gk: 20 }));
  await editor.post(`${path}/revisions`, edit({ span: 7, gk: 20 }, 2));
  const { body } = await editor.send('POST', `${path}/revisions`, edit({ gk: 18 }));
  assert.deepEqual(
    body.current.since.map(({ number, authorName, changed }) => [number, authorName, changed]),
    [
      [2, 'Amara Okafor', ['gk']],
      [3, 'Erik Lindqvist', ['span']],
    ],
  );
});

test('a calculation takes its creator’s id, and is made once whatever the key', async () => {
  const id = randomUUID();
  const { editor, list, beam } = await newBeam({ id });
  const again = { id, title: 'Beam B1', type: 'rc-beam' };
  const { status, body } = await editor.send('POST', list, again);
  assert.deepEqual([beam.id, status, body.current.number], [id, 409, 1]);
  assert.equal((await editor.get(list)).items.length, 1);

  const other = await newBeam();
  const refusal = await other.editor.send('POST', other.list, again);
  assert.deepEqual(refusal.body.fields, { id: 'Another calculation has this id.' });
});

test('a calculation is renamed, archived and brought back with no new revision', async () => {
  const { editor, beam, path } = await newBeam();
  const renamed = await editor.patch(path, { title: ' Lintel L1 ' });
  assert.deepEqual(renamed, { ...beam, title: 'Lintel L1' });
  assert.deepEqual(await editor.patch(path, { archived: true }), { ...renamed, archived: true });
  assert.deepEqual(await editor.patch(path, { archived: false }), renamed);

  await editor.patch(path, { archived: true });
  await editor.post(`${path}/revisions`, edit({ span: 5 }));
  assert.equal((await editor.get(path)).archived, false);
});

test('new calculations start from the project’s national choices, and old ones keep theirs', async () => {
  const { editor, project, list } = await newBeam();
  const alphaCc = async ({ id }) =>
    inputValues((await editor.get(`/calculations/${id}/revisions/1`)).inputs).alphaCc;
  async function createUnder(nationalChoices, inputs = {}) {
    await editor.put(`/projects/${project.id}/national-choices`, { nationalChoices });
    return editor.post(list, { title: 'B2', type: 'rc-beam', inputs });
  }
  const made = [
    await createUnder('UK'),
    await createUnder('recommended'),
    await createUnder('UK', { alphaCc: 0.9 }),
  ];
  assert.deepEqual(await Promise.all(made.map(alphaCc)), [0.85, 1, 0.9]);
});

test('a save that is sent again gets its first reply, and makes one revision', async () => {
  const { editor, path } = await newBeam();
  const key = randomUUID();
  const save = () => editor.post(`${path}/revisions`, edit({ span: 5 }), { key });
  const [first, twin] = await Promise.all([save(), save()]);
  assert.deepEqual([twin, await save()], [first, first]);
  assert.equal((await editor.get(path)).currentRevision, 2);
});

test('bad input is refused at its own field, and stores nothing', async () => {
  const { editor, list, path } = await newBeam();
  async function refusal(to, body) {
    const reply = await editor.send('POST', to, body);
    assert.equal(reply.status, 422, JSON.stringify(body));
    return reply.body.fields;
  }

  for (const to of [`${path}/revisions`, `${path}/preview`, `${path}/solve`, list]) {
    const send = (inputs) =>
      refusal(to, { ...edit(inputs), vary: 'fck', title: 'B2', type: 'rc-beam' });
    assert.deepEqual(await send({ span: 21, barCount: 2.5, brittlePartitions: true, spam: 1 }), {
      span: 'Effective span must be at most 20 m.',
      barCount: 'Number of main bars must be a whole number from 2 to 20.',
      brittlePartitions: 'Carries brittle partitions must be "yes" or "no".',
      spam: 'This calculation has no input called "spam".',
    });
    assert.deepEqual(Object.keys(await send({ span: 1 })), ['span', 'h']);
    assert.deepEqual(Object.keys(await send({ span: null })), ['span']);
    assert.deepEqual(Object.keys(await send([6])), ['inputs']);
  }
  assert.match((await refusal(`${path}/revisions`, { ...edit({}), note: ' ' })).note, /1–500/);
  assert.match((await refusal(list, { title: 'Arch', type: 'arch' })).type, /rc-beam/);
  assert.match((await refusal(`${path}/solve`, { vary: 'colour' })).vary, /span/);

  const { items } = await editor.get(list);
  assert.deepEqual(
    items.map(({ currentRevision }) => currentRevision),
    [1],
  );
});

test('a mistyped id or revision number is not found', async () => {
  const { editor, path } = await newBeam();
  const wrong = [
    '2',
    '0',
    '1.5',
    '1e0',
    '0x1',
    '1.0',
    '01',
    '%201',
    'abc',
    '99999999999',
    '2/report.pdf',
  ].map((end) => `${path}/revisions/${end}`);
  for (const address of [...wrong, '/calculations/b1', `/calculations/${randomUUID()}`]) {
    assert.equal((await editor.send('GET', address)).status, 404, address);
  }
  assert.equal((await editor.send('POST', '/calculation-types/arch/preview', {})).status, 404);
});

test('a viewer reads and tries values but cannot save, and an outsider finds nothing', async () => {
  const { viewer, outsider, list, path } = await newBeam();
  const calls = [
    [200, 'GET', list],
    [200, 'GET', path],
    [200, 'GET', `${path}/revisions`],
    [200, 'GET', `${path}/revisions/1`],
    [200, 'GET', `${path}/revisions/1/report.pdf`],
    [200, 'POST', `${path}/preview`, { inputs: {} }],
    [200, 'POST', `${path}/solve`, { inputs: {}, vary: 'h' }],
    [403, 'POST', `${path}/revisions`, edit({})],
    [403, 'POST', list, { title: 'B2', type: 'rc-beam' }],
  ];
  for (const [status, ...call] of calls) {
    assert.equal((await viewer.send(...call)).status, status, call[1]);
    assert.equal((await outsider.send(...call)).status, 404, call[1]);
  }
});

test('a preview and a solve start from the current revision, and match what a save gives', async () => {
  const { editor, path } = await newBeam({ inputs: { gk: 24 } });
  const { value, ...solved } = await editor.post(`${path}/solve`, {
    inputs: { qk: 16 },
    vary: 'barCount',
  });
  const inputs = { qk: 16, barCount: value };
  const preview = await editor.post(`${path}/preview`, { inputs });
  const { results, checks, figures } = await editor.post(`${path}/revisions`, edit(inputs));

  assert.equal(value, 5);
  assert.deepEqual(preview, { results, checks, figures });
  assert.deepEqual(solved, { results, checks });
});

test('a calculation can be previewed and solved before it is created', async () => {
  const { editor } = await server.newProject();
  const inputs = { gk: 12, qk: 11 };
  const { checks } = await editor.post('/calculation-types/steel-beam/preview', { inputs });
  const { value } = await editor.post('/calculation-types/steel-beam/solve', {
    inputs,
    vary: 'section',
  });
  assert.equal(checks.find(({ key }) => key === 'ltb').pass, false);
  assert.equal(value, 'IPE400');
});

test('pages give each calculation and each revision once', async () => {
  const { editor, list, path } = await newBeam();
  for (const title of ['B2', 'B3']) await editor.post(list, { title, type: 'steel-beam' });
  for (const base of [1, 2, 3, 4]) await editor.post(`${path}/revisions`, edit({ gk: base }, base));

  const calculations = await everyPage(editor, list, 2);
  const history = await everyPage(editor, `${path}/revisions`, 2);
  assert.deepEqual(
    calculations.map(({ title }) => title),
    ['Beam B1', 'B2', 'B3'],
  );
  assert.deepEqual(
    history.map(({ number }) => number),
    [5, 4, 3, 2, 1],
  );
});

test('an optional field sent blank or null counts as left out', async () => {
  const { editor, path } = await newBeam({ note: '' });
  const saved = await editor.post(`${path}/revisions`, { ...edit({ span: 5 }), proposalId: null });
  assert.equal(saved.number, 2);
});
