import assert from 'node:assert/strict';
import { test } from 'node:test';

import { NO_COLUMN } from '@quoin/contract/imports';

import { csvFile, refusalOf, xlsxFile } from '../../../test/support/tableFiles';
import { readBill } from './readBill';
import { readQuotations } from './readQuotations';

async function read(path: string, options = {}) {
  const file = await readQuotations(path, options);
  const totals = file.suppliers.map(({ name, total }) => `${name} ${total}`);
  return { ...file, totals, rates: file.rows.map(({ rates }) => rates) };
}

const PAIR = ['Unit Price', 'Extension'];
const TABULATION = xlsxFile({
  rows: [
    ['Harbour Road', '', '', '', '', "Engineer's Estimate", '', 'Acme, Inc.', '', 'Northside'],
    ['Opened 3 May', '', '', '', '', '', '', '1 Quay St', '', '9 Hill Rd'],
    [],
    ['Section', 'Item No.', 'Item Description', 'UofM', 'Quantity', ...PAIR, ...PAIR, ...PAIR],
    ['Paving', '', '', '', '', '', 1300, '', 1150, '', 1400],
    ['', '0001', 'Mobilisation', 'LS', 1, 1000, 1000, 900, 900, '', 1200],
    ['', '0002', 'Kerb', 'LF', 100, 3, 300, 2.5, 250, 2, 200],
    ['Base Bid Total:', '', '', '', '', '', 1300, '', 1150, '', 1400],
  ],
});

test('a clean file has a supplier for each named column, and an incomplete one is not lowest', async () => {
  const path = csvFile(
    'Ref,Description,Unit,Qty,Acme Ltd,Brick & Co',
    'A,Sand,t,2.25,64.22,No bid',
    'B,Lime,t,3,Incl,4',
    'C,Rock,t,Rate only,9,8',
  );
  const { totals, rates, report } = await read(path);
  assert.deepEqual(totals, ['Acme Ltd 144.50', 'Brick & Co 12.00']);
  assert.deepEqual(rates, [
    ['64.22', null],
    ['0', '4'],
    ['9', '8'],
  ]);
  assert.equal(report.total, '144.50');
  assert.deepEqual(
    (await readBill(path, {})).rows.map(({ rate }) => rate),
    [null, null, null],
  );
});

test("a tabulation's bidders are named from over their columns, and the estimate is not one", async () => {
  const { totals, candidates, rows, report } = await read(TABULATION);
  assert.deepEqual(totals, ['Acme, Inc. 1150.00', 'Northside 1400.00']);
  assert.deepEqual(candidates[0], {
    column: "Engineer's Estimate: Unit Price",
    name: "Engineer's Estimate",
    isEstimate: true,
    chosen: false,
  });
  assert.deepEqual(
    rows.map(({ ref, section }) => `${ref} ${section}`),
    ['0001 Paving', '0002 Paving'],
  );
  assert.deepEqual(
    report.skipped.map(({ row }) => row),
    [5, 8],
  );
});

test('the user can choose and rename the suppliers', async () => {
  const suppliers = [{ column: 'Northside' }, { column: 'F', name: 'Own works' }];
  assert.deepEqual((await read(TABULATION, { columns: { suppliers } })).totals, [
    'Northside 1400.00',
    'Own works 1300.00',
  ]);
  const { question } = await refusalOf(
    read(TABULATION, { columns: { suppliers: [{ column: 'Nobody' }] } }),
  );
  assert.equal(question.field, 'suppliers');
});

test('a tabulation read as the bill asks whose rates it takes', async () => {
  const { choices } = await refusalOf(readBill(TABULATION, {}));
  assert.equal(choices.at(-1), NO_COLUMN);
  const bills = await Promise.all(
    choices.map((rate) => readBill(TABULATION, { columns: { rate } })),
  );
  assert.deepEqual(
    bills.map(({ report }) => report.total),
    ['1300.00', '1150.00', '1400.00', '0.00'],
  );
});

test("a bill that takes an empty estimate's rates does not take a bidder's amounts", async () => {
  const path = csvFile(
    ',,,,Estimate,,Acme,',
    `Ref,Description,Unit,Qty,${PAIR},${PAIR}`,
    '1,Sand,t,2,,,3,6',
  );
  assert.equal((await readBill(path, { columns: { rate: 'Estimate' } })).report.total, '0.00');
});

test('suppliers are told from other columns however they are headed', async () => {
  for (const [headings, figures, names] of [
    ['Acme rate,Acme total,Rate (Brick),Amount (Brick)', '3,6,4,8', ['Acme', 'Brick']],
    ['Acme,,Brick,\n,,,,Rate,Amount,Rate,Amount', '3,6,4,8', ['Acme', 'Brick']],
    ['Acme,,Brick,', '3,6,4,8', ['Acme', 'Brick']],
    ['Acme,Brick\n,,,,£,£', '3,4', ['Acme', 'Brick']],
    ['Rates,\n,,,,Acme,Brick', '3,4', ['Acme', 'Brick']],
    ['Rate,Amount,Acme,Brick,Lowest bid,Budget,Notes', '5,10,3,4,3,5,late', ['Acme', 'Brick']],
    ['Total Roofing,Best Build', '3,4', ['Total Roofing', 'Best Build']],
    ['Price & Sons,Target Group', '3,4', ['Price & Sons', 'Target Group']],
    ['Low Cost Concrete,Fair Price Timber', '3,4', ['Low Cost Concrete', 'Fair Price Timber']],
    ['A,B', '3,4', ['A', 'B']],
  ]) {
    const { totals } = await read(
      csvFile(`Ref,Description,Unit,Qty,${headings}`, `1,Sand,t,2,${figures}`),
    );
    assert.deepEqual(totals, [`${names[0]} 6.00`, `${names[1]} 8.00`], headings);
  }
});

test("one supplier's priced bill needs the supplier's name", async () => {
  const path = csvFile(
    'Ref,Description,Qty,Unit,Rate,Amount',
    'A,Sand,2,t,5,10',
    'B,Offices,,Item,,400',
  );
  assert.equal((await refusalOf(read(path))).question.option, 'supplierName');
  assert.deepEqual((await read(path, { supplierName: 'Acme' })).totals, ['Acme 410.00']);
});

test('refs and rates alone are enough', async () => {
  assert.deepEqual((await read(csvFile('Ref,Acme,Brick', '1,5,6', '1.1,5,', '2,0,0'))).rates, [
    ['5', '6'],
    ['5', null],
    ['0', '0'],
  ]);
  assert.deepEqual((await read(csvFile('Ref,Acme', 'A,5'))).rates, [['5']]);
});

test('bids on rows or sheets of their own are brought side by side', async () => {
  const byRow = csvFile(
    'Bidder,Ref,Description,Qty,Unit,Rate',
    'Acme,1,Sand,2,t,3',
    'Brick,1,Sand,2,t,4',
  );
  const sheet = (name: string, rate: number) => ({
    name,
    rows: [
      ['Ref', 'Description', 'Qty', 'Unit', name],
      [1, 'Sand', 2, 't', rate],
    ],
  });
  for (const file of [
    await read(byRow),
    await read(xlsxFile(sheet('Acme', 3), sheet('Brick', 4)), { sheet: '*' }),
  ]) {
    assert.deepEqual([file.totals, file.rates], [['Acme 6.00', 'Brick 8.00'], [['3', '4']]]);
  }
});

test('no supplier is lost because a name reads like a heading', async () => {
  for (const [headings, expected] of [
    ['Price & Sons,Total Build Ltd,Ash,Birch', ['Price & Sons', 'Total Build Ltd', 'Ash', 'Birch']],
    ['Rate,Amount,Total Roofing,Ash', ['Total Roofing', 'Ash']],
    [
      'First Rate Roofing,Ash,Fair Price Paving,Average',
      ['First Rate Roofing', 'Ash', 'Fair Price Paving'],
    ],
    ['Rate Ash Ltd,Total Ash Ltd,Rate Birch,Total Birch', ['Ash Ltd', 'Birch']],
  ]) {
    const path = csvFile(`Ref,Description,Unit,Qty,${headings}`, 'A,Sand,t,1,2,2,3,3');
    assert.deepEqual(
      (await read(path)).suppliers.map(({ name }) => name),
      expected,
    );
  }
});
