import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { accepting, BILL, buyingOffice, longBill, rejecting } from '../support/procurement';
import { startTestServer, unique } from '../support/testServer';

const server = await startTestServer();
after(() => server.close());

const LINTELS = 'K,Lintels,12,nr,30.00,360.00';
const TENFOLD = BILL.with(1, 'B,Concrete in foundations,400,m3,150.00,60000.00');

async function setUp(bill = BILL) {
  const team = await server.newProject();
  const office = buyingOffice(team);
  const pack = async () => (await office.packages())[0];
  return {
    ...team,
    office,
    pack,
    rows: await office.importBill(bill),
    accept: async ({ id }: { id: string }) =>
      team.approver.send('POST', `/quotations/${id}/decision`, accepting((await pack()).version)),
    order: ({ id }: { id: string }) =>
      team.admin.post(`/quotations/${id}/purchase-order`, { costCode: '100' }),
  };
}

test('an award keeps its lines, total and comparison, and the remeasured figure stands beside it', async () => {
  const { office, pack, accept, order, admin } = await setUp();
  await office.quote('Ash', { A: '90', B: '400' });
  const birch = await office.quote('Birch', { A: '54', B: '410' });
  const awarded = (await accept(birch)).body;

  await office.importBill(TENFOLD);
  const { quotations, lines, award } = await pack();
  assert.deepEqual([quotations, lines], [awarded.quotations, awarded.lines]);
  assert.deepEqual([award.total, award.remeasuredTotal], ['21800.00', '169400.00']);
  const { id, amount } = await order(birch);
  assert.equal(amount, '21800.00');

  await admin.post(`/purchase-orders/${id}/void`);
  const reopened = await admin.post(`/packages/${birch.packageId}/reopen`);
  assert.deepEqual([reopened.award, reopened.quotations[0].total], [null, '169000.00']);
});

test('a rate never survives a change of unit, and comes back with its row', async () => {
  const { office, pack } = await setUp([...BILL, LINTELS]);
  await office.quote('Ash', { A: '9', K: '28' });

  await office.importBill([...BILL, 'K,Steel beams,40,t,2000.00,80000.00'], { keepRates: '["K"]' });
  const { quotations, recommendedQuotationId } = await pack();
  assert.deepEqual([quotations[0].total, quotations[0].missingRefs], ['900.00', ['K']]);
  assert.deepEqual([quotations[0].levelledTotal, recommendedQuotationId], ['80900.00', null]);

  await office.importBill([...BILL, 'K,Steel beams,50,t,2000.00,100000.00']);
  assert.equal((await pack()).quotations[0].levelledTotal, '100900.00');
  await office.importBill([...BILL, LINTELS]);
  assert.equal((await pack()).quotations[0].levelledTotal, '1236.00');
});

test('a new description is asked about, and is not priced unless its rates are kept', async () => {
  const { office, pack } = await setUp([...BILL, LINTELS]);
  await office.quote('Ash', { A: '9', K: '28' });
  const totalAfter = async (description: string, fields = {}) => {
    await office.importBill([...BILL, LINTELS.replace('Lintels', description)], fields);
    return (await pack()).quotations[0].total;
  };
  assert.equal(await totalAfter('Lintles'), '1236.00');
  assert.equal(await totalAfter('Padstones'), '900.00');
  assert.equal(await totalAfter('Lintels'), '1236.00');

  const reworded = [...BILL, 'K,Precast lintels,12,nr,30.00,360.00'];
  const [asked] = (await office.sendBill(reworded, { dryRun: 'true' })).body.reworked;
  assert.deepEqual([asked.before.ref, asked.canKeepRates, asked.keepsRates], ['K', true, false]);
  assert.equal(await totalAfter('Precast lintels', { keepRates: '["K"]' }), '1236.00');
});

test('under a live order a row can be remeasured, but cannot go or become other work', async () => {
  const { office, accept, order, admin, rows } = await setUp();
  const ash = await office.quote('Ash', { A: '9', B: '140' });
  await accept(ash);
  const { id } = await order(ash);

  const wrongFile = ['1,Paint the doors,6,nr,20.00,120.00'];
  const wrong = [
    wrongFile,
    BILL.with(1, 'B,Concrete in foundations,40,t,150.00,6000.00'),
    BILL.with(1, 'B,Hardcore,40,m3,150.00,6000.00'),
  ];
  for (const bill of wrong) {
    const { status, body } = await office.sendBill(bill);
    assert.equal(status, 422);
    assert.match(body.message, /purchase order 1, to Ash/);
  }
  assert.deepEqual(await office.rows(), rows);
  assert.equal((await office.sendBill(TENFOLD.slice(0, 2))).status, 200);

  await admin.post(`/purchase-orders/${id}/close`);
  assert.equal((await office.sendBill(wrongFile)).status, 200);
});

test('an import stops if a colleague has decided since its preview, and lists what it clears', async () => {
  const { office, approver, rows } = await setUp();
  const seen = (await office.sendBill(TENFOLD, { dryRun: 'true' })).body;
  await approver.post(`/boq-rows/${rows[1].id}/decision`, accepting(1));

  const { status, body } = await office.sendBill(TENFOLD, { confirm: seen.confirm });
  assert.equal(status, 409);
  assert.deepEqual([seen.changes.decisionsUndone, body.current.changes.decisionsUndone], [0, 1]);

  await approver.post(`/boq-rows/${rows[0].id}/decision`, accepting(1));
  await office.importBill(TENFOLD, { confirm: body.current.confirm });
  const { items } = await approver.get(`${office.path}/corrections`);
  assert.deepEqual(
    items.map(({ action, subject }) => [action, subject]),
    [['cleared', 'Row B, accepted by Amara Okafor, on a new issue of bill.csv']],
  );
});

test('a mended heading keeps the decisions under it, and a row that moves section does not', async () => {
  const [dig, pour, course] = BILL;
  const { office, approver, rows, pack } = await setUp([
    ',Grondwroks,,,,',
    dig,
    pour,
    ',Walls,,,,',
    course,
  ]);
  for (const { id } of rows) await approver.post(`/boq-rows/${id}/decision`, accepting(1));
  await office.quote('Ash', { A: '9' });
  const outcome = async (bill: string[]) =>
    (await office.importBill(bill)).map(({ section, status }) => `${section} ${status}`).join();

  assert.equal(
    await outcome([',Groundworks,,,,', dig, pour, ',Walls,,,,', course]),
    'Groundworks accepted,Groundworks accepted,Walls accepted',
  );
  const { version, lines } = await pack();
  assert.deepEqual([version, lines[0].section], [1, 'Groundworks']);
  assert.equal(
    await outcome([',Groundworks,,,,', dig, ',Walls,,,,', pour, course]),
    'Groundworks accepted,Walls imported,Walls accepted',
  );
});

test('a quotation whose only row has left the bill cannot be awarded', async () => {
  const { office, accept, pack } = await setUp();
  const ash = await office.quote('Ash', { C: '4' });
  await office.importBill(BILL.slice(0, 2));
  assert.equal((await accept(ash)).status, 422);
  assert.equal((await pack()).status, 'open');
});

test('a revised bill under a new name is reported as an overlap, and is not refused', async () => {
  const { office } = await setUp();
  const { status, body } = await office.sendBill(TENFOLD, { name: 'Rev B' });
  assert.deepEqual(
    [status, body.overlaps?.map(({ name, rows }) => [name, rows])],
    [200, [['bill.csv', 3]]],
  );
  assert.deepEqual((await office.sendBill([LINTELS], { name: 'Lintels' })).body.overlaps, []);
});

test('a bill’s search puts refs and phrases first, over pages, whatever the accents and hyphens', async () => {
  const { office, viewer } = await setUp([...longBill(300), ',Façade,,,,', ...BILL]);
  const refs = async (query: string) => (await office.rows(query)).map(({ ref }) => ref);
  const inBlock = await refs('section=Block 2');
  const found = await refs('q=block 2');
  assert.deepEqual([inBlock.length, found.slice(0, 25)], [25, inBlock]);
  assert.equal((await refs('q=c'))[0], 'C');
  assert.deepEqual(await refs('q=facade dampproof'), ['C']);

  const page = (cursor = '') =>
    viewer.get(`${office.path}/boq-rows?q=block 2&limit=20&cursor=${cursor}`);
  const { items } = await page((await page()).nextCursor);
  assert.deepEqual(
    items.map(({ ref }) => ref),
    found.slice(20, 40),
  );
});

test('a conflict names every change that others have made since, and only those', async () => {
  const { office, approver } = await setUp();
  const ash = await office.quote('Ash', { A: '9' });
  await office.quote('Birch', { A: '10' });
  const cedar = await office.quote('Cedar', { A: '11' });
  await office.quote('Birch', { A: '8' });
  await office.quote('Damson', { A: '12' });
  await approver.post(`/quotations/${cedar.id}/decision`, rejecting(5));

  const { status, body } = await approver.send(
    'POST',
    `/quotations/${ash.id}/decision`,
    accepting(3),
  );
  assert.deepEqual(
    [status, body.message],
    [409, 'Birch revised its quotation. Damson sent a new quotation.'],
  );
});

test('a long package keeps little for its key, is repeated exactly, and ends a page by its size', async () => {
  const { office, approver, rows } = await setUp(longBill(1000));
  const ratesAt = (rate: string) => Object.fromEntries(rows.map(({ ref }) => [ref, rate]));
  for (const name of 'ABCDEF') await office.quote('Ash', ratesAt('9'), name);
  for (const supplier of ['Birch', 'Cedar']) await office.quote(supplier, ratesAt('10'), 'A');
  const { id } = await office.quote('Damson', ratesAt('11'), 'A');

  const key = unique();
  const reject = () => approver.send('POST', `/quotations/${id}/decision`, rejecting(4), { key });
  const first = await reject();
  const { bytes } = await server.services.db.query(
    'SELECT length(kept::text) AS bytes FROM idempotency_keys kept WHERE key = $1',
    { bind: [key], plain: true },
  );
  assert.ok(bytes < 10_000, `${bytes} bytes are kept`);
  await office.quote('Ash', ratesAt('8'), 'A');
  assert.deepEqual((await reject()).body, first.body);
  assert.equal(first.body.quotations[0].lines.length, 1000);

  const { items, nextCursor } = await approver.get(`${office.path}/packages`);
  const rest = await approver.get(`${office.path}/packages?cursor=${nextCursor}`);
  assert.equal([...items, ...rest.items].map(({ name }) => name).join(''), 'ABCDEF');
});
