import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import {
  acceptanceOf,
  accepting,
  BILL,
  buyingOffice,
  longBill,
  rejecting,
} from '../support/procurement';
import { startTestServer, unique } from '../support/testServer';

const server = await startTestServer();
after(() => server.close());

async function setUp(lines = BILL) {
  const team = await server.newProject();
  const office = buyingOffice(team);
  const decide = ({ id }: { id: string }, body: object, client = team.approver) =>
    client.send('POST', `/boq-rows/${id}/decision`, body);
  return { ...team, office, decide, rows: await office.importBill(lines) };
}

test('rows keep the file’s order, sections and amounts, and those that deserve a look are flagged', async () => {
  const { rows, viewer, office } = await setUp([
    ',Groundworks,,,,',
    '1.10,Excavation,135.9675,m3,178.00,24202.215',
    '1.1,Hardcore,10,m3,30.00,3000.00',
    ',Drainage,,,,',
    '0010,Manholes,4,nr,,',
    '0011,Rock,,m3,80.00,Rate only',
  ]);
  assert.deepEqual(
    rows.map((row) => [row.ref, row.section, row.amount, row.flag, row.expectedAmount]),
    [
      ['1.10', 'Groundworks', '24202.215', null, null],
      ['1.1', 'Groundworks', '3000.00', 'amountDiffers', '300.00'],
      ['0010', 'Drainage', null, 'unpriced', null],
      ['0011', 'Drainage', null, null, null],
    ],
  );
  const { tallies } = await viewer.get(`${office.path}/boq-summary`);
  assert.deepEqual(tallies.all, { count: 4, amount: '27202.22' });
  assert.equal(tallies.flagged.count, 2);
  assert.deepEqual(await office.rows('q=DRAIN'), rows.slice(2));
  assert.deepEqual(await office.rows('q=%25'), []);
});

test('only an approver decides a row, and a rejection needs a reason of 3–300 characters', async () => {
  const { rows, decide, viewer, editor, outsider, approver, office } = await setUp();
  const [row] = rows;
  for (const [client, status] of [
    [viewer, 403],
    [editor, 403],
    [outsider, 404],
  ] as const) {
    assert.equal((await decide(row, accepting(1), client)).status, status);
  }
  for (const reason of [undefined, ' no ', 'x'.repeat(301)]) {
    const { status, body } = await decide(row, { ...rejecting(1), reason });
    assert.deepEqual(
      [status, body.fields],
      [422, { reason: 'The reason must have 3–300 characters.' }],
    );
  }

  const { asOf } = await viewer.get(`${office.path}/boq-summary`);
  const { body } = await decide(row, rejecting(1, 'Costs $1 too much'));
  assert.deepEqual(
    [body.status, body.reason, body.reviewedBy, body.reviewedByName, body.version],
    ['rejected', 'Costs $1 too much', approver.user.id, 'Amara Okafor', 2],
  );
  assert.deepEqual(await office.rows('status=rejected'), [body]);
  assert.deepEqual(await office.rows(`changedSince=${asOf}`), [body]);
});

test('an accepted row takes no decision until reopened, and a stale one is a conflict first', async () => {
  const { rows, decide, admin, office } = await setUp();
  const [row] = rows;
  const accepted = (await decide(row, accepting(1))).body;

  const stale = await decide(row, rejecting(1));
  assert.deepEqual([stale.status, stale.body.current], [409, accepted]);
  assert.equal(stale.body.message, 'Amara Okafor has already accepted row A.');
  assert.equal((await decide(row, rejecting(2))).status, 422);

  const reopened = await admin.post(`/boq-rows/${row.id}/reopen`);
  assert.deepEqual(reopened, { ...row, version: 3 });
  assert.equal((await decide(row, rejecting(3))).status, 200);
  const [correction] = (await admin.get(`${office.path}/corrections`)).items;
  assert.deepEqual(
    [correction.action, correction.subject, correction.byName],
    ['reopened', 'Row A, accepted by Amara Okafor', admin.user.displayName],
  );
});

test('a selection is accepted whole or not at all, and once for each key', async () => {
  const { rows, decide, approver, office } = await setUp();
  const foreign = (await setUp()).rows[0];
  const accept = (chosen: typeof rows, key?: string) =>
    approver.send('POST', `${office.path}/boq-acceptances`, acceptanceOf(chosen), { key });
  const rejected = (await decide(rows[1], rejecting(1))).body;

  const stale = await accept(rows);
  assert.deepEqual([stale.status, stale.body.current], [409, [rejected]]);
  assert.equal((await accept([rows[0], foreign])).status, 404);
  assert.equal((await accept([rows[0], rows[0]])).status, 422);
  assert.deepEqual(await office.rows('status=accepted'), []);

  const key = unique();
  const first = await accept([rows[2], rejected], key);
  assert.deepEqual(first.body.items, await office.rows('status=accepted'));
  assert.deepEqual(
    first.body.items.map(({ reason }: typeof rejected) => reason),
    [null, null],
  );
  assert.deepEqual((await accept([rows[2], rejected], key)).body, first.body);
});

test('importing under the same name keeps the decisions of unchanged rows only', async () => {
  const { rows, approver, decide, office } = await setUp();
  await approver.post(`${office.path}/boq-acceptances`, acceptanceOf(rows));
  const revision = [
    'A,Clear the site,1,Item,500.00,500.00',
    'B,Excavate trenches,100.0,m3,10,1000',
    'C,Concrete in foundations,45,m3,150.00,6750.00',
  ];

  const preview = (await office.sendBill(revision, { dryRun: 'true' })).body;
  assert.deepEqual(preview.changes, {
    added: 1,
    changed: 1,
    unchanged: 1,
    removed: 1,
    decisionsUndone: 2,
  });
  assert.equal((await office.rows('status=accepted')).length, 3);

  const revised = await office.importBill(revision, { name: 'BILL.csv' });
  assert.deepEqual(
    revised.map(({ ref, status, version }) => [ref, status, version]),
    [
      ['A', 'imported', 1],
      ['B', 'accepted', 2],
      ['C', 'imported', 3],
    ],
  );
  assert.deepEqual([revised[1].id, revised[2].id], [rows[0].id, rows[1].id]);

  const late = await decide(rows[2], rejecting(2));
  assert.deepEqual([late.status, late.body.message], [409, 'Row C is no longer in the bill.']);
});

test('refs are unique across a project’s bills, and pages follow the bills’ order', async () => {
  const { viewer, office } = await setUp();
  await office.importBill(BILL.slice(0, 2), { name: 'Annexe' });
  const rows = await office.importBill(BILL);
  assert.deepEqual(
    rows.map(({ ref }) => ref),
    ['A', 'B', 'C', 'A (2)', 'B (2)'],
  );

  const first = await viewer.get(`${office.path}/boq-rows?limit=4`);
  const rest = await viewer.get(`${office.path}/boq-rows?limit=4&cursor=${first.nextCursor}`);
  assert.deepEqual([[...first.items, ...rest.items], rest.nextCursor], [rows, null]);
});

test('a bill is withdrawn only while nothing in it is decided or quoted', async () => {
  const { rows, decide, approver, office } = await setUp();
  const withdraw = () => approver.send('POST', `/bills/${rows[0].billId}/withdraw`);
  await decide(rows[0], accepting(1));
  const { packageId } = await office.quote('Ash', { B: '140' });

  assert.match((await withdraw()).body.message, /row A is accepted/);
  await approver.post(`/boq-rows/${rows[0].id}/reopen`);
  assert.match((await withdraw()).body.message, /package Substructure/);
  await approver.post(`/packages/${packageId}/withdraw`);

  const { body } = await withdraw();
  assert.equal(body.withdrawal.byName, 'Amara Okafor');
  assert.deepEqual((await approver.get(`${office.path}/bills`)).items, [body]);
  assert.deepEqual(await office.rows(), []);
  assert.equal((await office.importBill())[0].ref, 'A');
});

test('selections, single decisions and imports at one moment neither deadlock nor decide twice', async () => {
  const bill = longBill(120);
  const { rows, decide, approver, admin, office } = await setUp(bill);
  const acceptances = `${office.path}/boq-acceptances`;
  const replies = await Promise.all([
    approver.send('POST', acceptances, acceptanceOf(rows.slice(0, 80))),
    admin.send('POST', acceptances, acceptanceOf(rows.slice(40).reverse())),
    office.sendBill(['Z,Clear the site,1,Item,5.00,5.00', ...bill]),
    office.sendBill(bill),
    ...rows.slice(55, 65).map((row) => decide(row, rejecting(1))),
  ]);
  assert.deepEqual(new Set(replies.map(({ status }) => status)), new Set([200, 409]));

  const decided = replies.flatMap(({ body }) => body.items ?? (body.reviewedBy ? body : []));
  const stored = (await office.rows()).filter(({ status }) => status !== 'imported');
  assert.deepEqual(new Set(stored), new Set(decided));
});

test('a blank status filter lists every row', async () => {
  const { office, rows } = await setUp();
  assert.deepEqual(await office.rows('status='), rows);
});
