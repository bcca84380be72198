import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, test } from 'node:test';
import { estimateSchema, MAX_ESTIMATE_LINES, type Estimate } from '@quoin/contract/estimates';
import { BOOK, edited, startEstimating } from '../support/estimates';
import { startTestServer } from '../support/testServer';

const server = await startTestServer();
after(() => server.close());

const newJob = async (rows = BOOK, project = {}) =>
  startEstimating(await server.newProject(project), rows);

const rates = ({ lines }: Estimate) => lines.map((line) => line.rate);

test('a save is priced from the book, whatever rates and totals the client sends', async () => {
  const { create, line, viewer } = await newJob();
  const estimate = await create(
    [{ ...line('F10', '2.250', ' North side '), rate: '0.01', lineTotal: '0.02', unit: 'km' }],
    { markups: [{ label: 'Profit', percent: '10', amount: '9.99' }], subtotal: '1', total: '1' },
  );
  const [{ quantity, unit, rate, rateDate, lineTotal, note }] = estimate.lines;
  assert.deepEqual(
    [quantity, unit, rate, rateDate, lineTotal, note],
    ['2.25', 'm2', '64.22', '2026-05-11', '144.50', 'North side'],
  );
  assert.deepEqual(
    [estimate.subtotal, estimate.markups[0].amount, estimate.total, estimate.serverVersion],
    ['144.50', '14.45', '158.95', 1],
  );
  assert.deepEqual(estimateSchema.parse(estimate), estimate);
  assert.deepEqual(await viewer.get(`/estimates/${estimate.id}`), estimate);
});

test('a total has two decimals in yen too, and the rate keeps its own', async () => {
  const { create, line } = await newJob([['N1', 'Nail', 'nr', '4.5']], { currency: 'JPY' });
  const { lines, total } = await create([line('N1', '1000')]);
  assert.deepEqual([lines[0].rate, lines[0].lineTotal, total], ['4.5', '4500.00', '4500.00']);
  assert.equal((await create([])).total, '0.00');
});

test('a preview prices as a save would, ignores baseVersion and stores nothing', async () => {
  const { request, line, editor, viewer } = await newJob();
  const body = request([line('E10', '2.5')]);
  const preview = await viewer.post('/estimates/preview', { ...body, baseVersion: 7 });
  assert.equal((await editor.send('GET', `/estimates/${body.id}`)).status, 404);

  const saved = await editor.post('/estimates', body);
  assert.deepEqual([preview.lines, preview.total], [saved.lines, '371.25']);
  assert.equal((await editor.post('/estimates/preview', { ...body, lines: [] })).total, '0.00');
  assert.deepEqual(await editor.get(`/estimates/${body.id}`), saved);
});

test('only reprice changes a saved line’s rate', async () => {
  const { create, line, moveRates, editor } = await newJob();
  const first = await create([line('F10'), line('E10'), line('E30')]);
  await moveRates([
    ['F10', 'Brickwork, reworded', 'm2', '70', 'Masonry', '2026-09-01'],
    ['E30', 'Reinforcement bar, 16 mm', 'kg', '1.30', 'Concrete', '2026-09-01'],
  ]);

  const lines = [...first.lines.map((it) => ({ ...it, quantity: '2' })), line('F10')];
  const second: Estimate = await editor.post('/estimates', edited(first, { lines }));
  assert.deepEqual(rates(second), ['64.22', '148.5', '1250', '70']);
  assert.equal(second.lines[0].description, 'Facing brick wall, half brick thick');
  const changes = (it: Estimate) => it.lines.map(({ bookChange }) => bookChange?.kind);
  assert.deepEqual(changes(second), ['rate', undefined, 'unit', undefined]);

  await editor.post('/estimates', edited(second, { reprice: true }));
  const third: Estimate = await editor.get(`/estimates/${first.id}`);
  assert.deepEqual(rates(third), ['70', '148.5', '1250', '70']);
  assert.deepEqual(changes(third), [undefined, undefined, 'unit', undefined]);
  assert.deepEqual([third.lines[0].rateDate, third.total], ['2026-09-01', '3007.00']);
});

test('a line that names another item takes that item’s rate', async () => {
  const { create, line, editor } = await newJob();
  const first = await create([line('F10')]);
  const lines = [{ ...line('E10'), id: first.lines[0].id }];
  assert.deepEqual(rates(await editor.post('/estimates', edited(first, { lines }))), ['148.5']);
});

test('saved lines outlive a change of book, and new lines cannot use the old one', async () => {
  const old = await newJob();
  const { editor, admin, project } = old;
  const first = await old.create([old.line('F10'), old.line('E10')]);
  await startEstimating(old, [['F10', 'Facing brick wall, half brick thick', 'm2', '66']]);

  const second: Estimate = await editor.post('/estimates', edited(first));
  assert.deepEqual(rates(second), ['64.22', '148.5']);
  assert.deepEqual(
    second.lines.map((it) => it.bookChange?.kind),
    ['rate', 'missing'],
  );

  const lines = [...second.lines, old.line('E10')];
  const refusal = await editor.send('POST', '/estimates', edited(second, { lines }));
  assert.equal(refusal.status, 422);
  assert.equal(refusal.body.message, 'The item on line 3 is not in the project’s cost book.');
  assert.deepEqual(Object.keys(refusal.body.fields), ['lines.2.costItemId']);

  const third = await editor.post('/estimates', edited(second, { reprice: true }));
  await admin.patch(`/projects/${project.id}`, { costBookId: null });
  assert.deepEqual(rates(await editor.post('/estimates', edited(third))), ['66', '148.5']);
});

test('an id from another project shows nothing of it and changes nothing', async () => {
  const [theirs, ours] = [await newJob(), await newJob()];
  const secret = await theirs.create([theirs.line('E30', '77')], { name: 'Tender' });

  for (const path of ['/estimates', '/estimates/preview']) {
    for (const baseVersion of [0, 1, 2]) {
      const body = edited(secret, { projectId: ours.project.id, name: 'Mine', baseVersion });
      const reply = await ours.editor.send('POST', path, body);
      assert.deepEqual([reply.status, Object.keys(reply.body)], [404, ['code', 'message']]);
    }
    assert.equal((await ours.editor.send('POST', path, ours.request(secret.lines))).status, 422);
  }
  const own = await ours.create([{ ...ours.line('F10'), id: secret.lines[0].id }]);
  assert.equal(own.total, '64.22');
  assert.deepEqual(await theirs.viewer.get(`/estimates/${secret.id}`), secret);
});

test('a viewer cannot save, and an outsider finds nothing', async () => {
  const { create, line, project, viewer, outsider } = await newJob();
  const estimate = await create([line('F10')]);
  assert.equal((await viewer.send('POST', '/estimates', edited(estimate))).status, 403);

  const reads = ['', '/export.pdf', '/export.xlsx'].map((end) => `/estimates/${estimate.id}${end}`);
  for (const path of [...reads, `/projects/${project.id}/estimates`]) {
    assert.equal((await outsider.send('GET', path)).status, 404, path);
  }
  for (const path of ['/estimates', '/estimates/preview']) {
    assert.equal((await outsider.send('POST', path, edited(estimate))).status, 404, path);
  }
});

test('a stale save gets the estimate as it is now', async () => {
  const { create, line, editor, approver } = await newJob();
  const first = await create([line('F10')]);
  const second = await approver.post('/estimates', edited(first, { lines: [line('E10')] }));

  for (const baseVersion of [0, 1, 3]) {
    const { status, body } = await editor.send('POST', '/estimates', { ...first, baseVersion });
    assert.deepEqual([status, body.current], [409, second]);
  }
  const unknown = await editor.send('POST', '/estimates', edited(first, { id: randomUUID() }));
  assert.equal(unknown.status, 404);
});

test('of several creates or saves at once, one wins and the rest see it', async () => {
  const { request, line, editor } = await newJob();
  const id = randomUUID();
  for (const baseVersion of [0, 1]) {
    const bodies = ['1', '2', '3', '4'].map((n) => request([line('F10', n)], { id, baseVersion }));
    const replies = await Promise.all(bodies.map((it) => editor.send('POST', '/estimates', it)));
    assert.deepEqual(replies.map((it) => it.status).sort(), [200, 409, 409, 409]);
    const stored = await editor.get(`/estimates/${id}`);
    for (const { body } of replies) assert.deepEqual(body.current ?? body, stored);
  }
});

test('a repeated save gets its first reply and makes no second version', async () => {
  const { request, line, editor } = await newJob();
  const body = request([line('F10')]);
  const save = () => editor.post('/estimates', body, { key: body.id });
  const [first, twin] = await Promise.all([save(), save()]);
  assert.deepEqual([twin, await save()], [first, first]);
  assert.equal((await editor.get(`/estimates/${body.id}`)).serverVersion, 1);
});

test('bad input is refused at its field, and stores nothing', async () => {
  const { request, line, editor, project } = await newJob();
  const twin = line('F10');
  const many = Array.from({ length: MAX_ESTIMATE_LINES + 1 }, () => line('F10'));
  const markup = (percent: string) => ({ markups: [{ label: 'Tax', percent }] });
  const cases: [object, string, RegExp][] = [
    [request([line('F10', '0')]), 'lines.0.quantity', /greater than 0/],
    [request([line('F10', '-1')]), 'lines.0.quantity', /greater than 0/],
    [request([line('F10', '1.0005')]), 'lines.0.quantity', /at most 3 decimals/],
    [request([line('F10', '1e3')]), 'lines.0.quantity', /a number such as/],
    [request([twin, { ...twin, id: twin.id.toUpperCase() }]), 'lines.1.id', /same id/],
    [request([{ ...twin, costItemId: randomUUID() }]), 'lines.0.costItemId', /not in the/],
    [request(many), 'lines', /at most 10000 lines/],
    [request([], { name: ' ' }), 'name', /1–200 characters/],
    [request([], markup('-100.01')), 'markups.0.percent', /more than 100%/],
    [request([], markup('20%')), 'markups.0.percent', /a number such as/],
  ];
  for (const [body, field, message] of cases) {
    const reply = await editor.send('POST', '/estimates', body);
    assert.equal(reply.status, 422, field);
    assert.match(reply.body.fields[field], message);
  }
  assert.deepEqual((await editor.get(`/projects/${project.id}/estimates`)).items, []);
});

test('lines keep their order and any text', async () => {
  const { create, line, viewer } = await newJob();
  const notes = ['NULL', '{"a",b}', 'O’Neil\\ $1 $note :id ?', 'two\nlines 梁 🧱'];
  const markups = [{ label: notes.join(), percent: '0' }];
  const lines = notes.map((note) => line('F10', '1', note));
  const { id } = await create(lines, { name: notes.join(), markups });
  const read: Estimate = await viewer.get(`/estimates/${id}`);
  assert.deepEqual(
    [read.name, read.markups[0].label, ...read.lines.map((it) => it.note)],
    [notes.join(), notes.join(), ...notes],
  );
});

test('pages hold each estimate once, newest first, while others are saved', async () => {
  const { create, line, editor, project } = await newJob();
  const oldest = await create([line('F10'), line('E10')], { name: 'A' });
  for (const name of ['B', 'C']) await create([], { name });

  const path = `/projects/${project.id}/estimates?limit=2`;
  const first = await editor.get(path);
  await editor.post('/estimates', edited(oldest));
  const second = await editor.get(`${path}&cursor=${first.nextCursor}`);
  assert.deepEqual(
    [...first.items, ...second.items].map((it) => `${it.name} ${it.lineCount} ${it.total}`),
    ['C 0 0.00', 'B 0 0.00', 'A 2 212.72'],
  );
  assert.equal(second.nextCursor, null);
});
