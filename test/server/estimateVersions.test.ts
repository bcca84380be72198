import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, test } from 'node:test';
import { giveCostBook, type BookRow } from '../support/costBooks';
import { edited, startEstimating } from '../support/estimates';
import { startTestServer } from '../support/testServer';

const server = await startTestServer();
after(() => server.close());

const BOOK: BookRow[] = [
  ['R1', 'Reinforcement', 'kg', '1.38'],
  ['K1', 'Kerb', 'm', '51'],
];

async function start() {
  const team = await startEstimating(await server.newProject(), BOOK);
  /** As a search shows it. */
  const seen = (code: string, quantity: string) => ({ ...team.line(code, quantity), edition: 1 });
  const save = (estimate, values?) => team.editor.post('/estimates', edited(estimate, values));
  return { ...team, seen, save };
}

const copied = ({ lines }) => lines.map((line) => ({ ...line, id: randomUUID() }));

test('a copied or queued line keeps the unit and rate that were seen, and is flagged', async () => {
  const { create, seen, moveRates } = await start();
  const queued = seen('R1', '500');
  const first = await create([seen('R1', '500')]);
  await moveRates([['R1', 'Reinforcement', 't', '1380']]);
  for (const { lines, total } of [await create(copied(first)), await create([queued])]) {
    assert.deepEqual([lines[0].unit, total, lines[0].bookChange.kind], ['kg', '690.00', 'unit']);
  }
});

test('a line that names no edition must name its unit, once the project has had another', async () => {
  const { create, editor, line, request, moveRates } = await start();
  await create([line('R1', '500')]);
  await moveRates([['R1', 'Reinforcement', 't', '1380']]);
  const { status, body } = await editor.send('POST', '/estimates', request([line('R1', '500')]));
  assert.equal(status, 422);
  assert.match(body.message, /now measured in t/);
  assert.equal((await create([{ ...line('R1', '500'), unit: 'kg' }])).total, '690.00');
  assert.equal((await create([{ ...line('R1', '0.5'), unit: 't' }])).total, '690.00');
});

test('a save is at the total that was seen, and a reprice at the rates that were shown', async () => {
  const { create, seen, save, moveRates } = await start();
  await moveRates([['K1', 'Kerb', 'm', '81']]);
  const saved = await create([seen('K1', '10')]);
  const [{ bookChange, ...line }] = saved.lines;
  assert.deepEqual([saved.total, bookChange.rate], ['510.00', '81']);

  await moveRates([['K1', 'Kerb', 'm', '99']]);
  const repriced = await save(saved, { lines: [{ ...line, edition: bookChange.edition }] });
  assert.deepEqual([repriced.total, repriced.lines[0].bookChange.rate], ['810.00', '99']);
});

test('a copy saves after the project changes book, but no item crosses currencies', async () => {
  const team = await start();
  const first = await team.create([team.seen('K1', '10')]);
  await giveCostBook(team, [['Z', 'Turf']]);
  assert.equal((await team.create(copied(first))).total, '510.00');
  assert.equal((await team.create([team.line('K1', '10')])).total, '510.00');

  const { editor, project } = await server.newProject({ currency: 'EUR' });
  const abroad = team.request(copied(first), { projectId: project.id });
  assert.equal((await editor.send('POST', '/estimates', abroad)).status, 422);
});

test('a line that a colleague removed comes back at its saved rate', async () => {
  const { create, line, save, moveRates } = await start();
  const lines = [line('K1', '10')];
  const emptied = await save(await create(lines), { lines: [] });
  await moveRates([['K1', 'Kerb', 'm', '81']]);
  assert.equal((await save(emptied, { lines })).total, '510.00');
});

test('every version is kept, compared by cause, and can be saved again', async () => {
  const { create, seen, save, viewer } = await start();
  const sections = [{ id: randomUUID(), name: 'Doors', costCode: 'L20' }];
  const door = {
    id: randomUUID(),
    sectionId: sections[0].id,
    kind: 'lump',
    description: 'Bifold door',
    ownRate: '4200',
  };
  const [kerb, bars] = [seen('K1', '10'), seen('R1', '100')];
  const first = await create([kerb, bars], { quote: { client: 'Mrs Ash' } });
  const second = await save(first, {
    sections,
    lines: [door, { ...kerb, quantity: '12', ownRate: '50' }],
    markups: [{ label: 'Profit', kind: 'markup', percent: '10' }],
    quote: undefined,
  });
  assert.deepEqual([second.sections[0].subtotal, second.quote], ['4200.00', first.quote]);
  assert.deepEqual((await save(second)).lines, second.lines);

  const path = `/estimates/${first.id}`;
  assert.deepEqual(await viewer.get(`${path}/versions/1`), first);
  assert.deepEqual((await viewer.get(`${path}/versions/3`)).sections, second.sections);
  assert.equal((await viewer.get(`${path}/quote?version=1`)).total, '648.00');
  assert.equal((await viewer.send('GET', `${path}/export.pdf?version=4`)).status, 404);
  assert.deepEqual((await viewer.get(`${path}/comparison?from=1&to=2`)).causes, {
    quantities: '102.00',
    rates: '-12.00',
    added: '4200.00',
    removed: '-138.00',
    markups: '480.00',
  });

  await save(first, { baseVersion: 3 });
  const { items } = await viewer.get(`${path}/versions`);
  assert.deepEqual(
    items.map(({ total }) => total),
    ['648.00', '5280.00', '5280.00', '648.00'],
  );
});

test('a version stores only the lines that it changes, and a preview carries only those', async () => {
  const { create, editor, seen, save } = await start();
  const dimensions = [{ label: 'Front', length: '4' }];
  const first = await create(
    Array.from({ length: 50 }, () => ({ ...seen('K1', '1'), dimensions })),
  );
  const [gone, changed, ...rest] = first.lines;
  const lines = [{ ...changed, wastePercent: '10' }];
  const changes = { ...edited(first), lines, removed: [gone.id] };
  const preview = await editor.post('/estimates/preview-changes', changes);
  const second = await save(first, { lines: [...rest, ...lines] });
  assert.deepEqual([preview.total, preview.lines], [second.total, second.lines.slice(-1)]);

  const sql = 'SELECT FROM estimate_lines WHERE estimate_id = $1';
  assert.equal((await server.services.db.query(sql, { bind: [first.id] }))[0].length, 51);
});

test('an estimate remembers the version that was sent, and can be archived and restored', async () => {
  const { create, editor, project, seen, save } = await start();
  const first = await create([seen('K1', '10')]);
  const change = (body) => editor.patch(`/estimates/${first.id}`, body);
  await change({ status: 'sent' });
  const second = await save(first);
  const { status, sentVersion, serverVersion } = await change({ status: 'won', archived: true });
  assert.deepEqual([status, sentVersion, serverVersion], ['won', 1, 2]);

  const count = async (query = '') =>
    (await editor.get(`/projects/${project.id}/estimates${query}`)).items.length;
  assert.deepEqual([await count(), await count('?archived=true')], [0, 1]);
  assert.equal((await change({ archived: false })).archived, false);
  await change({ archived: true });
  await save(second);
  assert.equal(await count(), 1);
});

test('a line that cannot be priced is refused at its field', async () => {
  const { editor, request, seen, moveRates } = await start();
  await moveRates([['R1', 'Reinforcement', 'kg', 'POA'], BOOK[1]]);
  const part = { kind: 'labour', quantity: '1', description: 'Mason', unit: 'h', ownRate: '30' };
  for (const [field, values] of [
    ['dimensions', { dimensions: [{ length: '2' }, { length: '2', deduct: true }] }],
    ['dimensions.0', { dimensions: [{ label: 'Front' }] }],
    ['dimensions.0.length', { dimensions: [{ length: 'two' }] }],
    ['ownRate', { costItemId: null, description: 'Door', unit: 'nr' }],
    ['ownRate', { ownRate: '1', buildUp: [part] }],
    ['ownRate', { ...seen('R1', '1'), edition: 2 }],
    ['buildUp.0.ownRate', { buildUp: [{ ...part, ownRate: null }] }],
    ['sectionId', { sectionId: randomUUID() }],
  ]) {
    const { body } = await editor.send(
      'POST',
      '/estimates',
      request([{ ...seen('K1', '1'), ...values }]),
    );
    assert.deepEqual(Object.keys(body.fields ?? {}), [`lines.0.${field}`], JSON.stringify(values));
  }
});
