import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, test } from 'node:test';
import { costItemPageSchema } from '@quoin/contract/costs';
import { refused } from '@quoin/server/http/errors';
import { costBookForm, giveCostBook, type BookRow } from '../support/costBooks';
import { startTestServer, unique } from '../support/testServer';

process.env.TZ = 'Asia/Shanghai';
const server = await startTestServer();
after(() => server.close());

const ROWS: BookRow[] = [
  ['0010', 'Kerb, granite', 'm', '4.50', 'Roads', '2026-05-11'],
  ['a1', 'Paving', 'm²', '41.1234', 'Paths', '2026-01-01'],
  ['A1', '=Turf', 'm²', '0', 'Paths', '2026-12-31'],
];

async function openBook(rows = ROWS) {
  const team = await server.newProject();
  const book = await giveCostBook(team, rows);
  const search = (q = '') => team.viewer.get(`/projects/${team.project.id}/cost-items?q=${q}`);
  return { ...team, book, search, imports: `/cost-books/${book.id}/imports` };
}

const numbered = (count: number, rate: string) =>
  Array.from({ length: count }, (_, at): BookRow => [`N${at}`, `Bolt ${at}`, 'nr', rate]);

test('items come back as the file had them, and 11 May stays 11 May in Shanghai', async () => {
  assert.equal(new Date().getTimezoneOffset(), -480);
  const { search } = await openBook();
  const page = await search();
  assert.deepEqual(costItemPageSchema.parse(page), page);
  assert.deepEqual(
    page.items.map(({ code, description, rate, rateDate }) => [code, description, rate, rateDate]),
    [
      ['0010', 'Kerb, granite', '4.5', '2026-05-11'],
      ['a1', 'Paving', '41.1234', '2026-01-01'],
      ['A1', '=Turf', '0', '2026-12-31'],
    ],
  );
  for (const q of ['kerb', '0010']) assert.deepEqual((await search(q)).items, [page.items[0]]);
});

test('importing again updates known codes, keeps their ids and leaves the rest', async () => {
  const { admin, imports, search } = await openBook();
  const [kerb, ...rest] = (await search()).items;
  const report = await admin.post(
    imports,
    costBookForm([
      ['B1', 'Bollard'],
      ['0010', 'Edging, sandstone', 'm', '5.25', 'Roads', '2026-08-01'],
      ROWS[1],
    ]),
  );
  assert.deepEqual([report.imported, report.added, report.updated], [3, 1, 1]);

  const { items } = await search();
  const edging = {
    ...kerb,
    description: 'Edging, sandstone',
    rate: '5.25',
    rateDate: '2026-08-01',
    edition: 2,
  };
  assert.deepEqual(items.slice(0, 3), [edging, ...rest]);
  assert.deepEqual((await search('sandstoen')).items, [edging]);
  assert.deepEqual((await search('granite')).items, []);
  assert.deepEqual((await search('bollard')).items, [items[3]]);
});

test('a dry run gives the real report and stores nothing', async () => {
  const { admin, imports, search } = await openBook();
  const before = [await search(), await admin.get(imports)];
  const rows: BookRow[] = [
    ['0010', 'Kerb, granite', 'm', '9'],
    ['B1', 'Bollard'],
  ];

  const preview = await admin.post(imports, costBookForm(rows, { dryRun: 'true' }));
  assert.deepEqual(
    preview.firstRows.map(({ rate }) => rate),
    ['9', '10'],
  );
  assert.deepEqual([await search(), await admin.get(imports)], before);
  assert.deepEqual(await admin.post(imports, costBookForm(rows)), preview);
});

test('an import that fails at its last step changes nothing', async (t) => {
  const { admin, imports, search } = await openBook();
  const before = await search();
  t.mock.method(server.services.db.models.CostImport, 'create', () =>
    Promise.reject(refused('No.')),
  );

  const form = costBookForm([['0010', 'Kerb', 'm', '9'], ...numbered(1500, '1')]);
  assert.equal((await admin.send('POST', imports, form)).status, 422);
  assert.deepEqual(await search(), before);
  assert.deepEqual((await search('bolt')).items, []);
});

test('two imports of one book take turns', async () => {
  const { admin, book, imports, search } = await openBook([]);
  const rates = ['1', '2'];
  const reports = await Promise.all(
    rates.map((rate) => admin.post(imports, costBookForm(numbered(1200, rate)))),
  );
  const last = reports.findIndex(({ updated }) => updated === 1200);
  assert.equal(reports[1 - last].added, 1200);
  assert.equal((await admin.get(`/cost-books/${book.id}`)).itemCount, 1200);
  for (const q of ['N0', 'bolt 1199']) assert.equal((await search(q)).items[0].rate, rates[last]);
});

test('each import is recorded once, newest first, with who made it', async () => {
  const { admin, book, imports } = await openBook();
  const key = randomUUID();
  const first = await admin.post(imports, costBookForm(numbered(2, '1')), { key });
  assert.deepEqual(await admin.post(imports, costBookForm(numbered(2, '1')), { key }), first);

  const newer = await admin.get(`${imports}?limit=1`);
  const older = await admin.get(`${imports}?cursor=${newer.nextCursor}`);
  assert.deepEqual(
    [...newer.items, ...older.items].map((each) => [each.fileName, each.added, each.importedBy]),
    [
      ['rates.csv', 2, admin.user.id],
      ['rates.csv', 3, admin.user.id],
    ],
  );
  assert.equal((await admin.get(`/cost-books/${book.id}`)).importedAt, newer.items[0].importedAt);
});

test('a project’s book gives its filters, and a project with none says so', async () => {
  const { admin, approver, viewer, project, book, search } = await openBook([
    ...ROWS,
    ['Z', 'Sett', 'm².'],
  ]);
  const path = `/projects/${project.id}/cost-book`;
  const chosen = await viewer.get(path);
  assert.deepEqual(
    [chosen.book.id, chosen.units, chosen.categories],
    [book.id, ['m²', 'm'], ['Roads', 'Paths']],
  );

  await approver.patch(`/projects/${project.id}`, { costBookId: null });
  assert.deepEqual(await viewer.get(path), { book: null, units: [], categories: [] });
  assert.deepEqual(await search('kerb'), { items: [], nextCursor: null, costBookId: null });
  assert.equal((await admin.get(`/cost-books/${book.id}/items?q=kerb`)).items[0].code, '0010');
});

test('a project takes only a book that exists and shares its currency', async () => {
  const { admin, project } = await server.newProject();
  const euros = await admin.post('/cost-books', { name: 'Dublin', currency: 'eur' });
  const values = { code: unique(), name: 'Depot', currency: 'GBP' };

  for (const [costBookId, reason] of [
    [euros.id, /priced in EUR/],
    [randomUUID(), /does not exist/],
  ]) {
    for (const { status, body } of [
      await admin.send('POST', '/projects', { ...values, costBookId }),
      await admin.send('PATCH', `/projects/${project.id}`, { costBookId }),
    ]) {
      assert.equal(status, 422);
      assert.match(body.fields.costBookId, reason);
    }
  }
  const depot = await admin.post('/projects', { ...values, currency: 'EUR', costBookId: euros.id });
  assert.equal(depot.costBookId, euros.id);
});

test('an approver lists the books in the project’s currency, by name', async () => {
  const { admin, approver, project } = await server.newProject({ currency: 'JPY' });
  for (const name of ['Tokyo', 'Osaka', 'Sendai'])
    await admin.post('/cost-books', { name, currency: 'JPY' });

  const path = `/projects/${project.id}/cost-books?limit=2`;
  const first = await approver.get(path);
  const books = [
    ...first.items,
    ...(await approver.get(`${path}&cursor=${first.nextCursor}`)).items,
  ];
  assert.deepEqual(
    books.map(({ name }) => name),
    ['Osaka', 'Sendai', 'Tokyo'],
  );
});

test('books are for administrators, and their items for a project’s members', async () => {
  const { admin, approver, editor, outsider, project, book, imports } = await openBook();
  const statuses = await Promise.all([
    approver.send('POST', '/cost-books', { name: 'Mine', currency: 'GBP' }),
    approver.send('GET', '/cost-books'),
    approver.send('GET', `/cost-books/${book.id}`),
    approver.send('GET', `/cost-books/${book.id}/items`),
    approver.send('GET', imports),
    approver.send('POST', imports, costBookForm(ROWS)),
    editor.send('GET', `/projects/${project.id}/cost-books`),
    outsider.send('GET', `/projects/${project.id}/cost-items`),
    outsider.send('GET', `/projects/${project.id}/cost-book`),
    admin.send('POST', `/cost-books/${randomUUID()}/imports`, costBookForm(ROWS)),
  ]);
  assert.deepEqual(
    statuses.map(({ status }) => status),
    [403, 403, 403, 403, 403, 403, 403, 404, 404, 404],
  );
});
