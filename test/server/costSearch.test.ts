import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import fc from 'fast-check';
import { fileForm } from '../../dev/apiClient';
import { inventItems, toCsv } from '../../dev/sample/rates/items';
import { costBookForm, giveCostBook, type BookRow } from '../support/costBooks';
import { rankEveryMatch } from '../support/rankEveryMatch';
import { startTestServer } from '../support/testServer';

const server = await startTestServer();
after(() => server.close());

async function openBook(rows: BookRow[]) {
  const team = await server.newProject();
  const book = await giveCostBook(team, rows);
  const send = (query) =>
    team.viewer.send(
      'GET',
      `/projects/${team.project.id}/cost-items?${new URLSearchParams(query)}`,
    );
  const search = async (query) => {
    const { status, body } = await send(query);
    assert.equal(status, 200);
    return { ...body, codes: body.items.map(({ code }) => code) };
  };
  return { ...team, book, send, search };
}

const ROWS: BookRow[] = [
  ['E1.10', 'Sealing joints in concrete wall', 'm', '4', 'Concrete'],
  ['E1.2', 'Reinforced concrete wall, 200 mm thick', 'm²', '90', 'Concrete'],
  ['E1.1', 'Concrete C30/37 in foundations', 'm³', '150', 'Concrete'],
  ['E1', 'Concrete C25/30 in foundations, 300 mm', 'M3', '140', 'CONCRETE'],
  ['E2', 'Reinforcement bar, 16 mm', 't', '1250', 'Concrete'],
  ['E3', 'Reinforcement bar, 160mm centres, 16 kg', 't', '1300', 'Concrete'],
  ['E4', 'Formwork as E1', 'm2', '40', 'Concrete'],
  ['K-07321', 'Plasterboard 12,5mm', 'm2', '12', 'Men’s \\ "Linings"'],
  ['S1', 'Insulation to copper pipe'],
  ['S2', 'Pipe, copper, 15 mm, clipped'],
  ['S3', 'Pipe clip, brass, for copper'],
  ['S4', 'G.I. tube 2" bore'],
  ['H1', 'Timber joists 47mm x 150mm'],
  ['H2', 'Timber joists 150 x 47 mm'],
  ['X1', 'Béton armé'],
  ['X2', 'Бетон тяжёлый'],
  ['X3', '现浇钢筋混凝土梁'],
  ['X4', '土方混合凝结'],
  ['X5', 'خَرَسانة مسلحة'],
];
const small = await openBook(ROWS);
const sample = await openBook([]);
await sample.admin.post(
  `/cost-books/${sample.book.id}/imports`,
  fileForm('rates.csv', toCsv(inventItems())),
);

/** Each query gives exactly these codes, in this order, and is not mended. */
async function assertFinds(expected: Record<string, string>, filters = {}) {
  for (const [q, codes] of Object.entries(expected)) {
    const page = await small.search({ q, ...filters });
    assert.deepEqual([q, page.codes.join(' '), page.correctedQuery], [q, codes, undefined]);
  }
}

test('words match in any order, and the item that is the thing comes first', () =>
  assertFinds({
    'copper pipe': 'S2 S3 S1',
    'PIPE copper': 'S2 S3 S1',
    'concrete wall': 'E1.2 E1.10',
    'wall of concrete': 'E1.2 E1.10',
    concrete: 'E1.1 E1 E1.2 E1.10',
    'copper wall': '',
  }));

test('each kind of match comes before the next, whatever the order of the book', async () => {
  const bestFirst = {
    'copper pipe': [
      'Copper pipe, 15 mm',
      'Pipes, copper, 15 mm',
      'Chromed copper pipe',
      'Pipe, 15 mm, in copper',
      'Insulation to copper pipe',
      'Clip, copper, for 15 mm pipe',
      'Copper pipework',
    ],
    'reinforced concrete': [
      'Reinforced concrete in slabs',
      'Concrete, reinforced',
      'R.C.C. work in columns',
      'Reinforced in-situ concrete',
      'Repairs to reinforced concrete',
    ],
    'universal beam': ['Universal beam, grade S355, primed', 'UB'],
    'gypsum board': ['Boarding of gypsum'],
  };
  const descriptions = Object.values(bestFirst).flat().reverse();
  const { search } = await openBook(descriptions.map((text, at) => [`Z${at}`, text]));
  for (const [q, expected] of Object.entries(bestFirst)) {
    assert.deepEqual(
      (await search({ q })).items.map(({ description }) => description),
      expected,
    );
  }
});

test('the start of a word, its plural and its singular all match', () =>
  assertFinds({ 'reinf conc': 'E1.2', 'copper pipes': 'S2 S3 S1', joist: 'H1 H2' }));

test('an item stays in the results while its description is being typed', async () => {
  for (const [code, description] of [ROWS[2], ROWS[7], ROWS[12]]) {
    for (let length = 1; length <= description.length; length++) {
      const q = description.slice(0, length);
      const { codes, correctedQuery } = await small.search({ q });
      assert.deepEqual([q, codes.includes(code), correctedQuery], [q, true, undefined]);
    }
  }
});

test('an exact code comes first, then codes that start with it, then descriptions', () =>
  assertFinds({
    e1: 'E1 E1.1 E1.10 E1.2 E4',
    ' E1.10 ': 'E1.10 E1.1',
    'k-07': 'K-07321',
    '07321': 'K-07321',
  }));

test('a size matches however it is written, and no other size does', () =>
  assertFinds({
    '16mm': 'E2',
    '16 mm': 'E2',
    'bar 160 mm': 'E3',
    '12.50 mm': 'K-07321',
    'plasterboard m²': 'K-07321',
    'wall m2': 'E1.2',
    'c30 foundations': 'E1.1',
    '47x150': 'H1 H2',
    '150mm × 47mm': 'H2 H1',
    'joists 150mm': 'H2 H1',
    'gi 2 inch': 'S4',
  }));

test('trade names find each other, also when half typed', () =>
  assertFinds({
    'rebar 16mm': 'E2',
    drywall: 'K-07321',
    dryw: 'K-07321',
    'gypsum boards': 'K-07321',
    shuttering: 'E4',
    'R.C.C. wall': 'E1.2',
  }));

test('accents are ignored, and other scripts are searched as Latin is', () =>
  assertFinds({
    'ARME beton': 'X1',
    cópper: 'S2 S1 S3',
    'ТЯЖЕЛ бетон': 'X2',
    混凝土: 'X3',
    '梁 钢筋': 'X3',
    خرسانة: 'X5',
  }));

test('a typing error is mended and reported, with the rest left as typed', async () => {
  for (const [q, meant, first] of [
    ['concrte C30/37', 'concrete C30/37', 'E1.1'],
    ['renforcment 16mm', 'reinforcement 16mm', 'E2'],
    ['coper ppie', 'copper pipe', 'S2'],
    ['koncrete wlal', 'concrete wall', 'E1.2'],
    ['copperpipe', 'copper pipe', 'S2'],
    ['plsaterb', 'plasterboard', 'K-07321'],
    ['drywoll', 'drywall', 'K-07321'],
    ['битон', 'бетон', 'X2'],
  ]) {
    const { correctedQuery, codes } = await small.search({ q });
    assert.deepEqual([correctedQuery, codes[0]], [meant, first]);
  }
});

test('where no item has every word, one is changed or left out, but never a size', async () => {
  for (const [q, meant, codes] of [
    ['insulating pipe', 'insulation pipe', 'S1'],
    ['lagging insulation copper pipe', 'insulation copper pipe', 'S1'],
    ['brass reinforcement bar 16 mm', 'reinforcement bar 16 mm', 'E2'],
    ['reinforcement bar 20 mm', undefined, ''],
    ['concrete foundations C40', undefined, ''],
    ['granite 16 mm', undefined, ''],
  ]) {
    const page = await small.search({ q });
    assert.deepEqual([q, page.correctedQuery, page.codes.join()], [q, meant, codes]);
  }
});

test('a slip is mended to the word that makes sense beside the others', async () => {
  assert.equal((await sample.search({ q: 'pibe copper' })).correctedQuery, 'pipe copper');
  assert.equal((await sample.search({ q: 'pibe caps' })).correctedQuery, 'pile caps');
  assert.equal((await sample.search({ q: 'screeed' })).correctedQuery, 'screed');
});

test('the words of an import are completed and mended by the very next search', async () => {
  const { admin, book, search } = await openBook([['K1', 'Granite kerb']]);
  const found = async (q: string) => (await search({ q })).codes.join();
  assert.deepEqual([await found('granit'), await found('sandst')], ['K1', '']);

  await admin.post(`/cost-books/${book.id}/imports`, costBookForm([['K1', 'Sandstone kerb']]));
  assert.deepEqual(
    [await found('granit'), await found('sandst'), await found('sandstoen')],
    ['', 'K1', 'K1'],
  );
});

test('the very next search follows a change of book, and the removal of a member', async () => {
  const team = await openBook([['K1', 'Granite kerb']]);
  const { admin, project, viewer, search, send } = team;
  assert.deepEqual((await search({ q: 'kerb' })).codes, ['K1']);

  const other = await giveCostBook(team, [['L1', 'Concrete kerb']]);
  const { codes, costBookId } = await search({ q: 'kerb' });
  assert.deepEqual([codes, costBookId], [['L1'], other.id]);

  await admin.patch(`/projects/${project.id}`, { costBookId: null });
  assert.equal((await search({ q: 'kerb' })).costBookId, null);
  await admin.patch(`/projects/${project.id}`, { costBookId: team.book.id });
  assert.deepEqual((await search({ q: 'kerb' })).codes, ['K1']);

  await admin.delete(`/projects/${project.id}/members/${viewer.user.id}`);
  for (const q of ['kerb', 'kerb', '']) assert.equal((await send({ q })).status, 404);
});

test('numbers, abbreviations and far-off words are never mended', () =>
  assertFinds({ 'bar 17mm': '', '07322': '', bur: '', zeppelin: '', 'coper wall': '' }));

test('filters narrow a search, a code and a browse, in any spelling', async () => {
  await assertFinds({ concrete: 'E1.1 E1', e1: 'E1 E1.1', '': 'E1.1 E1' }, { unit: 'm3' });
  await assertFinds({ '': 'E1.2 E4', wall: 'E1.2' }, { unit: 'M².', category: 'concrete' });
  await assertFinds({ '': 'K-07321', mm: 'K-07321' }, { category: 'Men’s \\ "Linings"' });
  await assertFinds({ '': '', concrete: '' }, { unit: 'acre' });
});

test('an empty query browses the book in its own order', () =>
  assertFinds({ '': ROWS.map(([code]) => code).join(' ') }));

test('any text is a safe search', async () => {
  await assertFinds({ '%': '', _: '', "'); --": '', '\\': '', '!copper & (brass:*': 'S3' });
  const text = fc.oneof(fc.string(), fc.string({ unit: 'binary' }));
  await fc.assert(
    fc.asyncProperty(text, fc.constantFrom('q', 'unit', 'category'), async (value, field) => {
      await small.search({ q: 'pipe', [field]: value });
    }),
    {
      seed: 5,
      numRuns: 80,
      examples: [
        ['pipe\0', 'q'],
        ['\0', 'unit'],
        ['m\x01', 'unit'],
        ['ﷺ'.repeat(1000), 'category'],
        ['rebar c '.repeat(1000), 'q'],
        ['a'.repeat(9000), 'q'],
      ],
    },
  );
});

test('pages follow the ranking of every match, with no repeat and no gap', async () => {
  for (const query of [
    { q: 'concrete' },
    { q: 'steel galv' },
    { q: 'c2' },
    { q: 'p', unit: 'm' },
    { q: 'pipr 150' },
    { q: 'g', unit: 't' },
  ]) {
    const codes = [];
    const { correctedQuery: q = query.q } = await sample.search(query);
    for (let cursor = ''; cursor !== null;) {
      const page = await sample.search({ ...query, limit: 7, cursor });
      codes.push(...page.codes);
      cursor = page.nextCursor;
    }
    assert.ok(codes.length > 7, query.q);
    assert.deepEqual(
      codes,
      await rankEveryMatch(server.services.db, sample.book.id, { ...query, q }, 5000),
    );
  }
});

test('browsing pages through the whole book, and a cursor of another list is refused', async () => {
  const first = await small.search({ limit: 10 });
  const second = await small.search({ limit: 10, cursor: first.nextCursor });
  assert.deepEqual(
    [...first.codes, ...second.codes],
    ROWS.map(([code]) => code),
  );
  assert.equal(second.nextCursor, null);
  assert.equal((await small.send({ q: 'pipe', cursor: first.nextCursor })).status, 400);
});

test('a page of any length arrives whole, and compressed where that pays and is asked for', async () => {
  const path = `/projects/${sample.project.id}/cost-items`;
  for (const [limit, encoding] of [
    [5, null],
    [50, 'gzip'],
    [1000, 'gzip'],
  ]) {
    const [plain, packed] = await Promise.all(
      ['identity', 'gzip'].map((accepted) =>
        sample.viewer.send('GET', `${path}?limit=${limit}`, undefined, {
          headers: { 'Accept-Encoding': accepted },
        }),
      ),
    );
    assert.equal(plain.body.items.length, limit);
    assert.deepEqual(packed.body, plain.body);
    assert.deepEqual(
      [plain, packed].map(({ headers }) => headers.get('Content-Encoding')),
      [null, encoding],
    );
    assert.equal(packed.headers.get('Content-Type'), 'application/json; charset=utf-8');
  }
});
