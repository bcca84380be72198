import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { officeBrowser } from '../support/officeBrowser';
import { accepting, buyingOffice, longBill } from '../support/procurement';
import { startTestServer } from '../support/testServer';

const server = await startTestServer();
after(() => server.close());

async function newOffice(language?: string) {
  const team = await server.newProject();
  const api = buyingOffice(team);
  const browser = officeBrowser(server, language);
  await browser.signIn(team.approver.tokens.user.email);
  return {
    ...team,
    ...api,
    open: (page: string) => browser.open(`/office${api.path}/${page}`),
    read: (list: string) => team.admin.get(`${api.path}/${list}`),
  };
}

const skips = (amount: string) => ({ Description: 'Skips', 'Cost code': '100', amount });

test('a form sent twice stores once, and sent again with other values it asks first', async () => {
  const { open, read } = await newOffice();
  const form = await open('expenses/new');
  const send = (amount: string) => form.press('Enter expense', skips(amount));
  const pages = [...(await Promise.all([send('35'), send('35')])), await send('35')];
  assert.deepEqual(new Set(pages.map(({ status }) => status)), new Set([200]));

  const asked = await send('40');
  assert.match(asked.text, /already saved once/);
  assert.equal((await read('budget')).totals.actuals, '35.00');
  await asked.press('Enter expense');
  assert.equal((await read('budget')).totals.actuals, '75.00');
});

test('a refused form keeps what was typed, with the cause beside its field', async () => {
  const { open, read } = await newOffice();
  const unclear = await (await open('expenses/new')).press('Enter expense', skips('1,250'));
  assert.equal(unclear.status, 422);
  assert.deepEqual(unclear.field('Description'), { value: 'Skips' });
  assert.deepEqual(unclear.field('Amount (GBP)'), {
    value: '1,250',
    problem: 'This reads two ways. Type 1250 or 1.25.',
  });
  const tooFine = await unclear.press('Enter expense', { amount: '1.255' });
  assert.equal(tooFine.field('Amount (GBP)').problem, 'Amount can have at most 2 decimals.');
  await tooFine.press('Enter expense', { amount: '12,5' });
  assert.equal((await read('budget')).totals.actuals, '12.50');
});

test('numbers are read and written as the browser’s language has them', async () => {
  const form = await (await newOffice('*, de-DE;q=0.9')).open('expenses/new');
  assert.match((await form.press('Enter expense', skips('1.250'))).text, /Type 1250 or 1,25\./);
  assert.match((await form.press('Enter expense', skips('1250,5'))).text, /1\.250,50 £/);
});

test('two approvers who edit the budget at once keep each other’s lines', async () => {
  const { open, read, admin, path } = await newOffice();
  const lines = ['A', 'B'].map((costCode) => ({ costCode, budget: '100' }));
  await admin.put(`${path}/budget`, { lines });
  const amounts = async () =>
    (await read('budget')).lines.map(({ costCode, budget }) => `${costCode} ${budget}`).join();
  const [one, two, three] = await Promise.all([1, 2, 3].map(() => open('budget/edit')));

  await one.press('Save budget', { 'budget.0': '110', 'costCode.2': 'C', 'budget.2': '5' });
  await two.press('Save budget', { 'budget.1': '120', 'costCode.4': 'D', 'budget.4': '6' });
  assert.equal(await amounts(), 'A 110.00,B 120.00,C 5.00,D 6.00');

  const clash = await three.press('Save budget', { 'budget.0': '130' });
  const problem = 'Now saved as £110.00.';
  assert.deepEqual(clash.field('Budget of line 1'), { value: '130', problem });
  assert.equal(await amounts(), 'A 110.00,B 120.00,C 5.00,D 6.00');
  const saved = await clash.press('Save budget');
  await (await saved.follow('Remove line C')).press('Remove line');
  assert.equal(await amounts(), 'A 130.00,B 120.00,D 6.00');
});

test('a form that edits a record keeps a colleague’s change to another of its fields', async () => {
  const { open, read, admin, path } = await newOffice();
  const order = { costCode: 'A', supplierName: 'Ash', description: 'Oak\nBy May', amount: '60' };
  const { id } = await admin.post(`${path}/purchase-orders`, order);
  const [correction, settings] = await Promise.all([`orders/${id}/edit`, 'settings'].map(open));
  await admin.patch(`/purchase-orders/${id}`, { costCode: 'B', description: 'Elm' });
  await admin.patch(path, { name: 'Elm Court' });

  await correction.press('Save order', { Supplier: 'Ash & Co' });
  const [{ supplierName, costCode, description }] = (await read('purchase-orders')).items;
  assert.deepEqual([supplierName, costCode, description], ['Ash & Co', 'B', 'Elm']);
  assert.match((await settings.press('Save settings')).text, /The settings are saved/);
  assert.equal((await admin.get(path)).name, 'Elm Court');
});

test('a variation is raised and withdrawn, and a cost to complete outlasts a colleague’s save', async () => {
  const { open, read, admin, path } = await newOffice();
  await admin.put(`${path}/budget`, { lines: [{ costCode: 'A', budget: '100' }] });
  await admin.post(`${path}/purchase-orders`, { costCode: 'A', supplierName: 'Ash', amount: '60' });
  const outlook = async () => {
    const { toComplete, forecast } = (await read('budget')).totals;
    return [toComplete, forecast];
  };
  const forecastPage = 'budget/forecast?costCode=A';
  const [mine, theirs, sheet] = await Promise.all(
    [forecastPage, forecastPage, 'budget/edit'].map(open),
  );

  const form = await (await open('orders')).follow('Vary order 1');
  const raised = await form.press('Raise variation', { Description: 'Rock', amount: '£4' });
  await mine.press('Save forecast', { toComplete: '10' });
  assert.equal((await theirs.press('Save forecast', { toComplete: '' })).status, 409);
  await sheet.press('Save budget', { 'budget.0': '120' });
  assert.deepEqual(await outlook(), ['6.00', '70.00']);

  await (await raised.follow('Withdraw variation 1')).press('Withdraw variation');
  await (await open(forecastPage)).press('Save forecast', { toComplete: '' });
  assert.deepEqual(await outlook(), ['60.00', '120.00']);
});

test('a budget’s fault shows at its own row, past any blank ones', async () => {
  const { open } = await newOffice();
  const first = { 'costCode.1': 'A', 'budget.1': '1' };
  const longer = await (await open('budget/edit')).press('Add more lines', first);
  const refused = await longer.press('Save budget', { 'costCode.8': 'A', 'budget.8': '2' });
  assert.equal(refused.field('Cost code of line 9').problem, 'Cost code A is listed twice.');
});

test('a quotation is typed across a long bill, and is never replaced unseen', async () => {
  const { open, importBill, packages } = await newOffice();
  await importBill(longBill(150));
  const rates = async () =>
    (await packages())[0].quotations[0].lines.map(({ boqRef, rate }) => `${boqRef} ${rate}`).join();

  const form = await open('quotations/type');
  const names = { Package: 'Walls', Supplier: 'Ash' };
  const later = await form.press('Next rows', { ...names, 'Rate for R1': '11,5' });
  const found = await later.press('Find rows', { 'Rate for R150': '0', q: 'R42' });
  const saved = await found.press('Save quotation', { 'Rate for R42': '12' });
  assert.equal(await rates(), 'R1 11.5,R42 12,R150 0');

  await (await saved.follow('Revise Ash')).press('Save quotation', { 'Rate for R42': '' });
  assert.equal(await rates(), 'R1 11.5,R150 0');

  const again = await saved.follow('Type one in');
  const warned = await again.press('Save quotation', { Supplier: 'ash', 'Rate for R1': '9' });
  assert.match(warned.field('Supplier').problem, /Ash already has a quotation of £23.00/);
  await warned.press('Save quotation');
  assert.equal(await rates(), 'R1 9');
});

test('a long quotation is revised a page at a time, and a fault shows from any page', async () => {
  const { open, importBill, quote, packages } = await newOffice();
  const rows = await importBill(longBill(250));
  const { id, packageId } = await quote(
    'Ash',
    Object.fromEntries(rows.map(({ ref }) => [ref, '2'])),
  );

  const first = await open(`quotations/type?package=${packageId}&quotation=${id}`);
  assert.equal(first.root.querySelectorAll('[data-column=rate]').length, 100);
  assert.match(first.text, /also keeps 150 rates/);
  const second = await first.press('Next rows', { 'Rate for R1': '3', 'Rate for R2': 'four' });
  assert.equal((await second.press('Previous rows')).field('Rate for R1').value, '3');
  const last = await second.press('Next rows', { 'Rate for R200': '' });
  const refused = await last.press('Save quotation', { 'Rate for R250': '5' });
  assert.equal(refused.field('Rate for R2').value, 'four');
  await refused.press('Save quotation', { 'Rate for R2': '4' });

  const { lines } = (await packages())[0].quotations[0];
  const changed = lines.filter(({ rate }) => rate !== '2');
  assert.equal(lines.length, 249);
  assert.equal(changed.map(({ boqRef, rate }) => `${boqRef} ${rate}`).join(), 'R1 3,R2 4,R250 5');
});

test('a bill’s pages lead forward and back with their filters', async () => {
  const { open, importBill } = await newOffice();
  await importBill(longBill(130));
  const second = await (await open('bills?q=panel&status=')).follow('Next page');
  const third = await second.follow('Next page');
  assert.match(third.text, /R101 .* R130 /);
  assert.equal(third.url.searchParams.get('q'), 'panel');
  assert.equal((await third.follow('Previous page')).text, second.text);
});

test('a project keeps its last approver, and a member can leave it', async () => {
  const { open } = await newOffice();
  const remove = async (name: string) =>
    (await (await open('members')).follow(`Remove ${name}`)).press('Remove member');
  await remove('Admin');
  assert.match((await remove('Amara Okafor')).text, /A project needs an approver/);

  const role = await (await open('members')).follow('Change role Vera Novak');
  await role.press('Save role', { role: 'approver' });
  assert.match((await remove('Amara Okafor')).text, /You have left .* not in a project yet/);
});

test('each correction asks first, and is recorded with who made it', async () => {
  const { open, read, admin, importBill, quote } = await newOffice();
  const [row] = await importBill();
  await admin.post(`/boq-rows/${row.id}/decision`, accepting(1));
  await quote('Birch', { A: '10' });
  const { id, packageId } = await quote('Ash', { A: '9' });
  await admin.post(`/quotations/${id}/decision`, accepting(2));
  const pack = `quotations/packages/${packageId}`;
  const orders = await (await open(pack)).press('Issue order', { 'Cost code': '200' });
  const invoice = { Description: 'Dig', amount: '50', 'Cost code': '' };
  await (await orders.follow('Invoice order 1')).press('Enter expense', invoice);

  const blocked = await (
    await (await open(pack)).follow('Reopen the award')
  ).press('Reopen package');
  assert.equal(blocked.status, 422);
  assert.deepEqual((await read('corrections')).items, []);

  for (const [page, link, button] of [
    ['expenses', 'Void Dig', 'Void expense'],
    ['orders', 'Close order 1', 'Close order'],
    ['orders', 'Void order 1', 'Void order'],
    [pack, 'Reopen the award', 'Reopen package'],
    [pack, 'Withdraw Birch', 'Withdraw quotation'],
    [pack, 'Withdraw package', 'Withdraw package'],
    ['bills', 'Reopen row A', 'Reopen row'],
    ['bills', 'Withdraw bill.csv', 'Withdraw bill'],
  ]) {
    const done = await (await (await open(page)).follow(link)).press(button);
    assert.equal(done.status, 200, done.text);
  }
  assert.equal((await open('corrections')).text.match(/Amara Okafor/g).length, 8);
});
