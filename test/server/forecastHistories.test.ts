import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import fc from 'fast-check';
import { accepting, buyingOffice, rejecting } from '../support/procurement';
import { startTestServer } from '../support/testServer';

// Random histories are played on the server and on a plain model in whole pence.

const server = await startTestServer();
after(() => server.close());

const BUDGETS = { A: 900_000, B: 250_000 };
const CODES = ['A', 'B', 'X'];

const pounds = (pence: number) => (pence / 100).toFixed(2);
const total = (items, of) => items.reduce((sum, item) => sum + of(item), 0);
const amountOf = ({ amount }) => amount;

function createModel() {
  const model = { packages: [], orders: [], variations: [], expenses: [], typed: {} };
  const { packages, orders, variations, expenses, typed } = model;
  const invoicesOf = (order) => expenses.filter((one) => one.order === order && !one.isVoid);
  const invoiced = (order) => total(invoicesOf(order), amountOf);
  const varied = (order, status) =>
    total(
      variations.filter((one) => one.order === order && one.status === status),
      amountOf,
    );
  const revised = (order) => order.amount + varied(order, 'accepted');

  function line(code: string) {
    const own = (items) => items.filter((one) => one.code === code);
    const used =
      total(own(invoicesOf(undefined)), amountOf) +
      total(own(orders), (one) =>
        one.status === 'open' ? Math.max(revised(one), invoiced(one)) : invoiced(one),
      );
    const pendingVariations = total(own(orders), (one) =>
      one.status === 'open' ? varied(one, 'pending') : 0,
    );
    const isOrdered = (award) => orders.some((one) => one.award === award && one.status !== 'void');
    const awardedNotOrdered = total(own(packages), ({ award }) =>
      award && !isOrdered(award) ? award.amount : 0,
    );
    const tendered = total(own(packages), ({ award, bids }) => {
      const running = bids.filter(({ isRejected }) => !isRejected).map(amountOf);
      return award || running.length === 0 ? 0 : Math.min(...running);
    });
    const budget = BUDGETS[code] ?? 0;
    const expected = used + pendingVariations + awardedNotOrdered + tendered;
    const left = typed[code]
      ? typed[code].amount - Math.max(0, expected - typed[code].expected)
      : budget - expected;
    const toComplete = Math.max(0, left);
    const ahead = { pendingVariations, awardedNotOrdered, tendered };
    return {
      variance: budget - used,
      ...ahead,
      expected,
      toComplete,
      forecast: expected + toComplete,
    };
  }

  function forecast() {
    const unspent = total(CODES, (code) => (typed[code] ? 0 : line(code).toComplete));
    return total(CODES, (code) => line(code).forecast) + Math.max(0, line('').forecast - unspent);
  }

  const mayVary = (order, change: number) =>
    order.status === 'open' &&
    (change >= 0 || revised(order) + change >= Math.max(0, invoiced(order)));

  return { ...model, invoicesOf, line, forecast, mayVary };
}

function movesOn(team, model) {
  const { approver } = team;
  const office = buyingOffice(team);
  const { path } = office;
  const { packages, orders, variations, expenses, typed, mayVary } = model;

  /** The server must allow just what the model does. Gives the reply if it did. */
  async function attempt(isAllowed: boolean, address: string, body?: object) {
    const reply = await approver.send('POST', address, body);
    assert.equal(
      reply.status === 422 ? 'refused' : reply.status < 300,
      isAllowed || 'refused',
      address,
    );
    return isAllowed && reply.body;
  }
  const versionOf = async ({ id }) => (await approver.get(`/packages/${id}`)).version;
  const isLive = (award) =>
    orders.some((one) => award && one.award === award && one.status === 'open');

  async function spend(code: string, amount: number, order?) {
    const body = {
      costCode: code,
      description: 'Cost',
      amount: pounds(amount),
      purchaseOrderId: order?.id,
    };
    const made = await attempt(order?.status !== 'void', `${path}/expenses`, body);
    return made && expenses.push({ id: made.id, code, amount, order });
  }

  async function vary(order, amount: number) {
    const body = { description: 'Change', amount: pounds(amount) };
    const made =
      order &&
      (await attempt(mayVary(order, amount), `/purchase-orders/${order.id}/variations`, body));
    return made && variations.push({ ...made, order, amount });
  }

  async function change(
    variation,
    action: string,
    isAllowed: boolean,
    status: string,
    body?: object,
  ) {
    const made = await attempt(isAllowed, `/variations/${variation.id}/${action}`, body);
    return made && Object.assign(variation, { status, version: made.version });
  }

  async function end(order, action: string, isAllowed: boolean, status: string) {
    if (!(await attempt(isAllowed, `/purchase-orders/${order.id}/${action}`))) return false;
    for (const one of variations.filter(
      (each) => each.order === order && each.status === 'pending',
    )) {
      Object.assign(one, { status: 'withdrawn', version: one.version + 1 });
    }
    return Object.assign(order, { status });
  }

  /** A move on one of the items that `fits`, if there is any. */
  const on = (items, fits, move) => (turn) => {
    const item = turn.pick(items.filter(fits));
    return item && move(item, turn);
  };
  const any = () => true;
  const isRunning = ({ isRejected }) => !isRejected;
  const isUndecided = ({ award, bids }) => !award && bids.some(isRunning);
  const being =
    (...statuses: string[]) =>
    (one) =>
      one.order.status === 'open' && statuses.includes(one.status);

  // Each gives something truthy if it changed anything.
  return {
    async bid({ pick, amount: above }) {
      // None is far below the others, so the lowest is the recommended one.
      const amount = 100_000 + above;
      const name = pick(['Piling', 'Roof']);
      const held = packages.find((one) => one.name === name) ?? { name, code: '', bids: [] };
      if (held.award) return false;
      const { id, packageId } = await office.quote(
        `Firm ${held.bids.length}`,
        { A: pounds(amount) },
        name,
      );
      if (!held.id) packages.push(Object.assign(held, { id: packageId }));
      return held.bids.push({ id, amount });
    },
    code: on(packages, any, (held, { pick }) => {
      held.code = pick([...CODES, '']);
      return approver.patch(`/packages/${held.id}`, { costCode: held.code || null });
    }),
    rejectBid: on(packages, isUndecided, async (held, { pick }) => {
      const bid = Object.assign(pick(held.bids.filter(isRunning)), { isRejected: true });
      return approver.post(`/quotations/${bid.id}/decision`, rejecting(await versionOf(held)));
    }),
    award: on(packages, isUndecided, async (held, { pick }) => {
      held.award = { ...pick(held.bids.filter(isRunning)) };
      return approver.post(
        `/quotations/${held.award.id}/decision`,
        accepting(await versionOf(held)),
      );
    }),
    reopenPackage: on(packages, any, async (held) => {
      const made = await attempt(!isLive(held.award), `/packages/${held.id}/reopen`);
      const bids = held.bids.map((bid) => ({ ...bid, isRejected: false }));
      return made && Object.assign(held, { award: undefined, bids });
    }),
    orderAward: on(
      packages,
      ({ award }) => award,
      async ({ award }, { pick }) => {
        const code = pick(CODES);
        const made = await attempt(!isLive(award), `/quotations/${award.id}/purchase-order`, {
          costCode: code,
        });
        return (
          made && orders.push({ id: made.id, code, amount: award.amount, award, status: 'open' })
        );
      },
    ),
    async order({ pick, amount }) {
      const code = pick(CODES);
      const body = { costCode: code, supplierName: 'Ash', amount: pounds(amount) };
      const { id } = await approver.post(`${path}/purchase-orders`, body);
      return orders.push({ id, code, amount, status: 'open' });
    },
    add: on(orders, any, (order, { amount }) => vary(order, amount)),
    omit: on(orders, any, (order, { amount }) => vary(order, -Math.ceil(amount / 2))),
    accept: on(variations, being('pending', 'rejected'), (one) =>
      change(one, 'decision', mayVary(one.order, one.amount), 'accepted', accepting(one.version)),
    ),
    reject: on(variations, being('pending'), (one) =>
      change(one, 'decision', true, 'rejected', rejecting(one.version)),
    ),
    withdraw: on(variations, being('pending', 'accepted'), (one) =>
      change(one, 'withdraw', one.status === 'pending', 'withdrawn'),
    ),
    reopen: on(variations, being('accepted', 'rejected', 'withdrawn'), (one) =>
      change(
        one,
        'reopen',
        mayVary(one.order, one.status === 'accepted' ? -one.amount : 0),
        'pending',
      ),
    ),
    spend: ({ pick, amount }) => spend(pick(CODES), amount),
    invoice: on(orders, any, (order, { amount }) => spend(order.code, amount, order)),
    credit: on(orders, any, (order, { amount }) =>
      spend(order.code, -Math.ceil(amount / 3), order),
    ),
    voidExpense: on(expenses, any, (one) =>
      approver.post(`/expenses/${Object.assign(one, { isVoid: true }).id}/void`),
    ),
    restoreExpense: on(
      expenses,
      ({ isVoid }) => isVoid,
      async (one) =>
        (await attempt(one.order?.status !== 'void', `/expenses/${one.id}/restore`)) &&
        Object.assign(one, { isVoid: false }),
    ),
    reopenOrder: on(
      orders,
      ({ status }) => status !== 'open',
      (order) => {
        const { award } = order;
        const isFree = !award || (packages.some((one) => one.award === award) && !isLive(award));
        return end(order, 'reopen', isFree, 'open');
      },
    ),
    recodeOrder: on(orders, any, (order, { pick }) => {
      const code = pick(CODES);
      for (const one of [order, ...expenses.filter((each) => each.order === order)])
        one.code = code;
      return approver.patch(`/purchase-orders/${order.id}`, { costCode: code });
    }),
    close: on(orders, any, (order) => end(order, 'close', order.status !== 'void', 'closed')),
    void: on(orders, any, (order) =>
      end(order, 'void', model.invoicesOf(order).length === 0, 'void'),
    ),
    save({ pick, amount }) {
      const code = pick(Object.keys(BUDGETS));
      const figure = pick([undefined, amount, null]);
      if (figure !== undefined && figure !== typed[code]?.amount) {
        typed[code] = figure && { amount, expected: model.line(code).expected };
      }
      const lines = Object.entries(BUDGETS).map(([costCode, budget]) => ({
        costCode,
        budget: pounds(budget),
        toComplete: costCode === code ? figure && pounds(figure) : undefined,
      }));
      return approver.put(`${path}/budget`, { lines });
    },
  };
}

function assertAgrees({ lines, totals }, model, story: string) {
  const wanted = [...CODES, ''].map((code) => ({ code, figures: model.line(code) }));
  for (const { code, figures } of wanted) {
    const line = lines.find(({ costCode }) => costCode === code);
    for (const [name, pence] of Object.entries<number>(figures)) {
      assert.equal(line?.[name] ?? '0.00', pounds(pence), `${name} of "${code}" after ${story}`);
    }
  }
  const sum = (name: string) => total(wanted, ({ figures }) => figures[name]);
  assert.deepEqual(
    [totals.variance, totals.expected, totals.toComplete, totals.forecast],
    [sum('variance'), sum('expected'), model.forecast() - sum('expected'), model.forecast()].map(
      pounds,
    ),
    story,
  );
}

test('after every step of a random history, the forecast is the plain model’s to the penny', async () => {
  const anyTurn = fc.record({
    amount: fc.integer({ min: 1, max: 300_000 }),
    dice: fc.array(fc.nat(9999), { minLength: 3, maxLength: 3 }),
  });
  const anyHistory = fc.noBias(fc.array(anyTurn, { minLength: 70, maxLength: 70 }));
  const played = new Set<string>();
  let names: string[] = [];

  for (const history of fc.sample(anyHistory, { seed: 22, numRuns: 6 })) {
    const team = await server.newProject();
    const { importBill, path } = buyingOffice(team);
    await importBill(['A,Works,1,nr,1000.00,']);
    const model = createModel();
    const moves = movesOn(team, model);
    await moves.save({ pick: ([first]) => first, amount: 0 });
    names = Object.keys(moves);

    const story: string[] = [];
    for (const { amount, dice } of history) {
      const pick = (options) => options[dice.pop() % options.length];
      const name = pick(names);
      if (!(await moves[name]({ pick, amount }))) continue;
      story.push(name);
      played.add(name);
      assertAgrees(await team.viewer.get(`${path}/budget`), model, story.join(', '));
    }
  }
  assert.deepEqual(
    names.filter((name) => !played.has(name)),
    [],
  );
});
