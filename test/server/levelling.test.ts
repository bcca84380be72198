import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import type { Package } from '@quoin/contract/packages';
import { keepUp } from '@quoin/server/procurement/upkeep';
import { followerOf } from '../support/follower';
import { accepting, BILL, buyingOffice, rejecting } from '../support/procurement';
import { startTestServer } from '../support/testServer';

const server = await startTestServer();
after(() => server.close());

async function setUp() {
  const team = await server.newProject();
  const office = buyingOffice(team);
  await office.importBill();
  const pack = async () => (await office.packages())[0];
  return {
    ...team,
    office,
    pack,
    offer: (supplierName: string, lines: object[], more = {}) =>
      team.admin.post(`${office.path}/quotations`, {
        packageName: 'Substructure',
        supplierName,
        lines,
        ...more,
      }),
    async settle({ id }: { id: string }, ref: string, body: object) {
      const { lines, version: baseVersion } = await pack();
      const lineId = lines.find(({ boqRef }) => boqRef === ref).id;
      const request = { lineId, baseVersion, isSettled: true, note: 'Agreed by phone', ...body };
      return team.approver.send('POST', `/quotations/${id}/settlements`, request);
    },
  };
}

const totals = ({ quotations }: Package) =>
  quotations.map((each) => `${each.supplierName} ${each.total} ${each.levelledTotal}`);

const recommended = ({ quotations, recommendedQuotationId }: Package) =>
  quotations.find(({ id }) => id === recommendedQuotationId)?.supplierName;

test('adjustments are in a quotation’s total, its rank and its order', async () => {
  const { offer, pack, approver } = await setUp();
  const adjusted = (label: string, amount: string) => ({ adjustments: [{ label, amount }] });
  const ash = await offer('Ash', [{ boqRef: 'B', rate: '140' }], adjusted('Preliminaries', '2500'));
  await offer('Birch', [{ boqRef: 'B', rate: '150' }], adjusted('Discount', '-300'));
  assert.deepEqual(totals(await pack()), ['Birch 5700.00 5700.00', 'Ash 8100.00 8100.00']);

  const decision = { ...accepting(2), reason: 'Can start sooner' };
  const { award, quotations } = await approver.post(`/quotations/${ash.id}/decision`, decision);
  assert.deepEqual(
    [award.reason, award.recommendedQuotationId],
    ['Can start sooner', quotations[0].id],
  );
  const order = await approver.post(`/quotations/${ash.id}/purchase-order`, { costCode: '1' });
  assert.equal(order.amount, '8100.00');
});

test('a zero is recommended once confirmed, and an allowance replaces the automatic one', async () => {
  const { office, settle, pack } = await setUp();
  const ash = await office.quote('Ash', { A: '9', B: '0', C: '4' });
  const birch = await office.quote('Birch', { A: '9', C: '4' });
  await office.quote('Cedar', { A: '11', B: '160', C: '5' });
  assert.equal(recommended(await pack()), 'Cedar');

  const allowed = (await settle(birch, 'B', { allowance: '5000' })).body;
  assert.deepEqual([totals(allowed)[1], recommended(allowed)], ['Birch 1100.00 6100.00', 'Birch']);
  assert.equal(allowed.quotations[1].settlements[0].byName, 'Amara Okafor');
  assert.equal((await settle(ash, 'B', { note: '' })).status, 422);
  assert.equal(recommended((await settle(ash, 'B', {})).body), 'Ash');
  assert.equal(recommended((await settle(ash, 'B', { isSettled: false })).body), 'Birch');

  await office.quote('Birch', { A: '8', C: '4' });
  assert.equal(recommended(await pack()), 'Birch');
  await office.importBill(BILL.with(1, 'B,Concrete in foundations,80,m3,150.00,12000.00'));
  assert.equal(totals(await pack())[1], 'Birch 1000.00 13800.00');
});

test('a quotation rejected on its own holds no lowest mark and fills no gap', async () => {
  const { office, approver } = await setUp();
  await office.quote('Ash', { A: '9' });
  const birch = await office.quote('Birch', { A: '8.5', B: '140' });
  const cedar = await office.quote('Cedar', { A: '4', B: '145' });
  const after = await approver.post(`/quotations/${cedar.id}/decision`, rejecting(3));
  assert.deepEqual(totals(after), [
    'Cedar 6200.00 6200.00',
    'Birch 6450.00 6450.00',
    'Ash 900.00 6500.00',
  ]);
  assert.deepEqual(
    after.quotations.map(({ rank }) => rank),
    [3, 1, 2],
  );
  assert.deepEqual(after.lines[0].lowestQuotationIds, [birch.id]);
  assert.deepEqual(
    totals(await approver.post(`/quotations/${birch.id}/decision`, accepting(4))),
    totals(after),
  );
});

test('an alternate is in nobody’s total until it is taken in for everybody', async () => {
  const { office, offer, pack, approver } = await setUp();
  const { packageId } = await offer('Ash', [
    { boqRef: 'A', rate: '9' },
    { boqRef: 'C', rate: '6', alternate: 'Membrane' },
  ]);
  await office.quote('Birch', { A: '10', C: '3' });
  assert.deepEqual(totals(await pack()), ['Ash 900.00 900.00', 'Birch 1000.00 1000.00']);

  const choice = { name: 'Membrane', isTaken: true, baseVersion: 2 };
  const taken = await approver.post(`/packages/${packageId}/alternate-choices`, choice);
  assert.deepEqual(totals(taken), ['Birch 1150.00 1150.00', 'Ash 1200.00 1200.00']);
});

test('a quotation stops being recommended when its last day passes, and says so', async (t) => {
  const { offer, pack } = await setUp();
  const lastDay = new Date(Date.now() + 3 * 86_400_000).toISOString().slice(0, 10);
  await offer('Ash', [{ boqRef: 'A', rate: '8' }], { validUntil: '2020-01-31' });
  await offer('Birch', [{ boqRef: 'A', rate: '9' }], { validUntil: lastDay });
  await offer('Cedar', [{ boqRef: 'A', rate: '10' }]);
  const after = async (hours: number) => {
    t.mock.timers.enable({ apis: ['Date'], now: Date.parse(lastDay) + hours * 3_600_000 });
    await keepUp(server.services).finally(() => t.mock.timers.reset());
    return pack();
  };
  assert.equal(recommended(await after(23)), 'Birch');
  const later = await after(25);
  assert.deepEqual(
    [recommended(later), later.lastChange],
    ['Cedar', 'The quotation from Birch has lapsed.'],
  );
});

test('a package takes the budget’s spelling of a cost code, without overtaking a decision', async () => {
  const { office, approver } = await setUp();
  await approver.put(`${office.path}/budget`, { lines: [{ costCode: 'G10', budget: '5' }] });
  const { packageId } = await office.quote('Ash', { A: '9' });
  const change = async (body: object) => {
    const { name, costCode, version } = (
      await approver.send('PATCH', `/packages/${packageId}`, body)
    ).body;
    return [name, costCode, version];
  };
  assert.deepEqual(await change({ costCode: 'g10' }), ['Substructure', 'G10', 1]);
  assert.deepEqual(await change({ name: 'Footings' }), ['Footings', 'G10', 1]);
  assert.deepEqual(await change({ costCode: null }), ['Footings', null, 1]);
});

test('a decision costs the feed no line or rate, and a revision only that supplier’s', async () => {
  const { office, approver, project } = await setUp();
  const ash = await office.quote('Ash', { A: '9', B: '140' });
  const birch = await office.quote('Birch', { A: '10' });
  const follower = followerOf(approver, project.id);
  await follower.catchUp();
  // The project's date, its forecast and its deeds move with any of these.
  const sent = async () =>
    (await follower.catchUp()).flatMap(({ type }) =>
      /^(project|budget|forecast|deed)/.test(type) ? [] : type,
    );

  await office.quote('Birch', { A: '11' });
  assert.deepEqual(await sent(), ['package', 'quotationPrices']);
  await approver.post(`/quotations/${ash.id}/decision`, rejecting(3));
  await approver.post(`/quotations/${birch.id}/decision`, accepting(4));
  assert.deepEqual(await sent(), ['package']);
  assert.equal(follower.records('package')[0].lines, undefined);
});
