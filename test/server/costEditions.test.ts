import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { readItemsAsSeen } from '@quoin/server/costs/pastItems';
import { costBookForm, giveCostBook, type BookRow } from '../support/costBooks';
import { officeBrowser } from '../support/officeBrowser';
import { startTestServer, unique } from '../support/testServer';

const server = await startTestServer();
after(() => server.close());

const FIRST: BookRow[] = [
  ['0010', 'Kerb, granite', 'm', '45'],
  ['lab-30', 'Bricklayer', 'h', '28'],
  ['R1', 'Reinforcement', 'kg', '1.38'],
];

async function openBook() {
  const team = await server.newProject();
  const { admin, viewer, project } = team;
  const book = await giveCostBook(team, FIRST);
  const path = `/cost-books/${book.id}`;
  const search = async (q = '') =>
    (await viewer.get(`/projects/${project.id}/cost-items?q=${q}`)).items;
  return {
    ...team,
    book,
    path,
    search,
    rates: async (q?: string) =>
      (await search(q)).map(({ code, rate, status }) => `${code} ${rate} ${status}`),
    send: (rows: BookRow[], fields?: Record<string, string>) =>
      admin.send('POST', `${path}/imports`, costBookForm(rows, fields)),
    async undo() {
      const { items } = await admin.get(`${path}/imports`);
      await admin.post(`/cost-imports/${items.find(({ canUndo }) => canUndo).id}/undo`);
    },
  };
}

test('a second edition with 10 for 0010 and LAB-30 for lab-30 doubles nothing', async () => {
  const { send, rates } = await openBook();
  const { body } = await send([
    ['10', 'Kerb, granite', 'm', '47'],
    ['LAB-30', 'BRICKLAYER', 'h', '30'],
  ]);
  assert.deepEqual([body.added, body.updated], [0, 2]);
  assert.deepEqual(await rates(), ['0010 47 priced', 'lab-30 30 priced', 'R1 1.38 priced']);
});

test('a like code with other words is asked about, and either answer is followed', async () => {
  const { send, rates, undo } = await openBook();
  const rows: BookRow[] = [['10', 'Bollard', 'nr', '90']];
  const asked = await send(rows);
  assert.deepEqual([asked.status, asked.body.question.option], [422, 'alikeCodes']);
  assert.match(asked.body.message, /"10" for "Bollard".*"0010" for "Kerb, granite"/);

  await send(rows, { alikeCodes: 'same' });
  assert.deepEqual(await rates('bollard'), ['0010 90 priced']);
  await undo();
  await send(rows, { alikeCodes: 'new' });
  assert.deepEqual([await rates('kerb'), await rates('bollard')].flat(), [
    '0010 45 priced',
    '10 90 priced',
  ]);
});

test('an item that is now POA is marked, and only a whole edition drops what it lacks', async () => {
  const { admin, path, send, rates } = await openBook();
  const rows: BookRow[] = [['0010', 'Kerb, granite', 'm', 'POA'], FIRST[1]];
  assert.equal((await send(rows)).body.marked, 1);
  assert.deepEqual(await rates(), ['0010 45 poa', 'lab-30 28 priced', 'R1 1.38 priced']);

  assert.equal((await send(rows, { wholeEdition: 'true' })).body.marked, 1);
  for (const q of ['reinforcement', 'R1']) assert.deepEqual(await rates(q), []);
  assert.equal((await admin.get(path)).itemCount, 2);
  const { items } = await admin.get(`${path}/marked-items?q=REINF`);
  assert.deepEqual(
    items.map(({ code, status }) => [code, status]),
    [['R1', 'dropped']],
  );

  await send(FIRST);
  assert.deepEqual(await rates('reinforcement'), ['R1 1.38 priced']);
  assert.deepEqual((await admin.get(`${path}/marked-items`)).items, []);
});

test('imports are undone one by one, back to the very items that were there', async () => {
  const { admin, path, send, search, undo } = await openBook();
  const first = await search();
  await send([
    ['R1', 'Rebar, cut and bent', 't', '1380'],
    ['N1', 'Bollard'],
  ]);
  const second = await search();
  await send([['Z', 'Wrong file']], { wholeEdition: 'true' });

  const [, earlier] = (await admin.get(`${path}/imports`)).items;
  assert.equal((await admin.send('POST', `/cost-imports/${earlier.id}/undo`)).status, 422);
  await undo();
  assert.deepEqual(await search(), second);
  await undo();
  assert.deepEqual(await search(), first);
  for (const q of ['bollard', 'wrong', 'bent']) assert.deepEqual(await search(q), []);
  assert.deepEqual(await search('kerb'), [first[0]]);
  assert.equal((await admin.get(path)).itemCount, 3);
  assert.equal((await send([['N1', 'Bollard']])).body.added, 1);
});

test('an edit outlives an undo, a stale one is refused, and a retired item stays retired', async () => {
  const { admin, send, search, rates, undo } = await openBook();
  const [stale] = await search();
  await send([['0010', 'Kerb, granite', 'm', '450']]);
  const edit = (body: object) => admin.send('PATCH', `/cost-items/${stale.id}`, body);
  const refusal = await edit({ baseEdition: stale.edition, rate: '46' });
  assert.deepEqual([refusal.status, refusal.body.current.rate], [409, '450']);

  const { body } = await edit({ baseEdition: refusal.body.current.edition, rate: '46.00' });
  assert.deepEqual(
    body.history.map(({ rate }) => rate),
    ['46', '450', '45'],
  );
  await undo();
  assert.deepEqual(await rates('kerb'), ['0010 46 priced']);

  await edit({ baseEdition: body.edition, status: 'retired' });
  await send(FIRST);
  assert.deepEqual(await rates('kerb'), []);
  const { edition } = await admin.get(`/cost-items/${stale.id}`);
  await edit({ baseEdition: edition, status: 'priced' });
  assert.deepEqual(await rates('kerb'), ['0010 45 priced']);
});

test('an item can be read as any edition showed it', async () => {
  const { send, search, undo } = await openBook();
  const [before] = await search('R1');
  await send([['R1', 'Reinforcement', 't', '1380']]);
  const [during] = await search('R1');
  await undo();
  const seen = await readItemsAsSeen(server.services, [
    during,
    { id: before.id, edition: 99 },
    before,
    { id: before.id },
  ]);
  assert.deepEqual(
    seen.map((item) => item && `${item.rate}/${item.unit}`),
    ['1380/t', undefined, '1.38/kg', '1.38/kg'],
  );
});

test('an import stops where the book has changed what its preview showed', async () => {
  const { send, rates } = await openBook();
  const whole = { wholeEdition: 'true' };
  const { confirm } = (await send(FIRST, { ...whole, dryRun: 'true' })).body;
  await send([['N1', 'Bollard']]);

  const stopped = await send(FIRST, { ...whole, confirm });
  assert.deepEqual([stopped.status, stopped.body.current.marked], [409, 1]);
  assert.deepEqual(await rates('bollard'), ['N1 10 priced']);
  assert.equal(
    (await send(FIRST, { ...whole, confirm: stopped.body.current.confirm })).status,
    200,
  );
});

test('a book cannot take another’s name', async () => {
  const { admin, book, path } = await openBook();
  const twin = { name: book.name.toUpperCase(), currency: 'EUR' };
  assert.match(
    (await admin.send('POST', '/cost-books', twin)).body.fields.name,
    /Another cost book/,
  );

  const name = `Rates ${unique()}`;
  const racing = [1, 2, 3].map(() => admin.send('POST', '/cost-books', { name, currency: 'EUR' }));
  assert.deepEqual((await Promise.all(racing)).map(({ status }) => status).sort(), [201, 422, 422]);
  assert.equal((await admin.send('PATCH', path, { name })).status, 422);
  assert.equal((await admin.patch(path, twin)).name, twin.name);
});

test('an archived book is offered to no other project, and still serves its own', async () => {
  const { admin, approver, project, book, path, send, search } = await openBook();
  const other = await server.newProject();
  const has = ({ items }) => items.some(({ id }) => id === book.id);
  await admin.patch(path, { archived: true });
  const lists = await Promise.all([
    admin.get('/cost-books'),
    other.approver.get(`/projects/${other.project.id}/cost-books`),
    admin.get('/cost-books?archived=true'),
    approver.get(`/projects/${project.id}/cost-books`),
  ]);
  assert.deepEqual(lists.map(has), [false, false, true, true]);
  assert.equal((await search()).length, 3);
  assert.match((await send(FIRST)).body.message, /archived/);

  await admin.patch(path, { archived: false });
  assert.equal((await send(FIRST)).status, 200);
});

test('the office imports a whole edition after a question, undoes it, and edits an item', async () => {
  const { admin, path, rates } = await openBook();
  const browser = officeBrowser(server);
  const form = await browser.signIn(admin.user.email, `/office${path}/import`);
  const file = new File(
    ['Code,Description,Unit,Rate\n10,Granite kerb laid,m,1250.50\n'],
    'new.csv',
  );
  const asked = await form.press('Preview', { File: file, 'The file holds': 'true' });
  const preview = await asked.press('Continue', { alikeCodes: 'same' });
  assert.match(preview.text, /Losing their rate ?2/);
  const book = await preview.press('Import 1 item');
  assert.deepEqual(await rates(), ['0010 1250.5 priced']);

  const question = await (await book.follow('History')).follow('Undo new.csv');
  await question.press('Undo import');
  await (await book.follow('0010')).press('Save item', { 'Rate in GBP': '£46.20' });
  assert.deepEqual(await rates(), ['0010 46.2 priced', 'lab-30 28 priced', 'R1 1.38 priced']);
});
