import assert from 'node:assert/strict';
import { test } from 'node:test';

import { NO_COLUMN } from '@quoin/contract/imports';
import fc from 'fast-check';

import { csvFile, refusalOf, xlsxFile } from '../../../test/support/tableFiles';
import { readBill } from './readBill';
import { readQuotations } from './readQuotations';

async function read(path: string, options = {}) {
  const file = await readQuotations(path, { currency: 'GBP', ...options });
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
    (await readBill(path, { currency: 'GBP' })).rows.map(({ rate }) => rate),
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
  const { choices } = await refusalOf(readBill(TABULATION, { currency: 'GBP' }));
  assert.equal(choices.at(-1), NO_COLUMN);
  const bills = await Promise.all(
    choices.map((rate) => readBill(TABULATION, { currency: 'GBP', columns: { rate } })),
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
  assert.equal(
    (await readBill(path, { currency: 'GBP', columns: { rate: 'Estimate' } })).report.total,
    '0.00',
  );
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

test("a remark beside a section's total is no part of the section's name", async () => {
  const path = csvFile(
    'Section,Ref,Description,Unit,Qty,Acme,Remarks',
    'Paving,,,,,6,checked',
    ',1,Sand,t,2,3,checked',
  );
  assert.equal((await read(path)).rows[0].section, 'Paving');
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
      'First Rate Roofing,Ash,Fair Price Paving,Highest',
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

/** A tabulation of as many rows as its first column has rates. */
function tabulation(columns: Record<string, unknown[]>) {
  const all = Object.values(columns);
  return csvFile(
    `Ref,Description,Unit,Qty,${Object.keys(columns)}`,
    ...all[0].map((_, row) => `${row + 1},Sand,m3,${row + 2},${all.map((rates) => rates[row])}`),
  );
}

const TWO_BIDS = { Ash: [10, 52, 300], Birch: [12, 48, 340] };

test('a column that could be a bid is asked about, and is read once it is chosen', async () => {
  for (const name of ['Max', 'Low', 'Page', 'Code Red', 'Date Palm', 'Value', 'Art']) {
    const path = tabulation({ ...TWO_BIDS, [name]: [11, 45, 360] });
    const { message, choices } = await refusalOf(read(path));
    assert.match(message, new RegExp(`not clear whether "${name}" holds`));
    const columns = { suppliers: choices.map((column) => ({ column })) };
    const { totals } = await read(path, { columns });
    assert.deepEqual(totals, ['Ash 1376.00', 'Birch 1528.00', `${name} 1597.00`]);
  }
});

test('a bidder over a pair of columns is asked about when the name reads as a heading', async () => {
  for (const name of ['Max', 'Code']) {
    const path = csvFile(
      `,,,,Ash,,Birch,,${name},`,
      `Ref,Description,Unit,Qty,${PAIR},${PAIR},${PAIR}`,
      '1,Sand,t,2,3,6,5,10,4,8',
    );
    assert.equal((await refusalOf(read(path))).choices.length, 3, name);
  }
});

test('a bare name beside bidders with pairs of columns is read if it is a firm, or asked about', async () => {
  const paired = { 'Ash rate': [3], 'Ash total': [6], 'Birch rate': [5], 'Birch total': [10] };
  assert.equal(
    (await read(tabulation({ ...paired, 'Cedar Ltd': [4] }))).totals[2],
    'Cedar Ltd 8.00',
  );
  assert.equal((await refusalOf(read(tabulation({ ...paired, Cedar: [4] })))).choices[2], 'Cedar');
});

test('a supplier is not taken for the ref, in the quotations or in their bill', async () => {
  const path = csvFile('Description,Unit,Qty,Ash,Code Red', 'Sand,t,2,3,4');
  const suppliers = (await refusalOf(read(path))).choices.map((column) => ({ column }));
  const { totals, rows } = await read(path, { columns: { suppliers } });
  const bill = await readBill(path, { currency: 'GBP', columns: { suppliers } });
  assert.deepEqual(
    [totals, rows[0].ref, bill.rows[0].ref],
    [['Ash 6.00', 'Code Red 8.00'], '1', '1'],
  );
});

test('a supplier whose every rate is mistyped is asked about, then refused at the cell', async () => {
  const path = tabulation({ ...TWO_BIDS, Cedar: ['1O.5', '49..0', '£310/m3'] });
  const suppliers = (await refusalOf(read(path))).choices.map((column) => ({ column }));
  const { row, column } = await refusalOf(read(path, { columns: { suppliers } }));
  assert.deepEqual([row, column], [2, 'Cedar']);
});

test('what sums up the bids, or is nothing like them, is left out with a note', async () => {
  const others = {
    Low: [10, 48, 300],
    Max: [12, 52, 340],
    Média: [11, 50, 320],
    Best: [20, 144, 1200],
    'Variance to lowest': [2, 0, 40],
    'Cost code': [4100, 4100, 4200],
    'Lead time': ['6 weeks', '2 weeks', '2 weeks'],
    Cedar: ['No bid', '#REF!', ''],
  };
  const { totals, report } = await read(tabulation({ ...TWO_BIDS, ...others }));
  assert.deepEqual(totals, ['Ash 1376.00', 'Birch 1528.00']);
  assert.deepEqual(report.reading.notes, [
    `Columns not read as suppliers: "${Object.keys(others).join('", "')}".`,
  ]);
  const { message } = await refusalOf(read(tabulation({ ...TWO_BIDS, L1: others.Low })));
  assert.match(message, /not clear whether "L1" holds/);
});

test('a mean is known for one among decimal commas and grouping points', async () => {
  const path = csvFile('Ref;Description;Ash;Birch;Mean', 'A;Sand;1.138;900,50;1.019,25');
  assert.deepEqual((await read(path)).rates, [['1138', '900.5']]);
});

test('a supplier who prices one row of a long bill is found', async () => {
  const Ash = Array(1000).fill(5);
  for (const blank of ['', 'No bid']) {
    const { suppliers } = await read(tabulation({ Ash, Birch: Ash.map(() => blank).with(701, 4) }));
    assert.deepEqual([suppliers[1].name, suppliers[1].total], ['Birch', '2812.00']);
  }
});

test('whatever a supplier is called, its rates are read or offered to be chosen', async () => {
  const names = `Ash,Birch Ltd,Max,Low,Best,Mean,Page,Weeks,Code Red,Date Palm,Reference Build,
    Value,Sum,Extension Masters,Total Roofing,Price & Sons,First Rate Roofing,Group Five,Element,
    Unit Four,Art,Key,Count`.split(/,\s*/);
  const pounds = fc.noBias(fc.integer({ min: 1000, max: 2500 })).map((pence) => `${pence / 100}`);
  const bid = fc.record({
    name: fc.constantFrom(...names),
    rates: fc.tuple(pounds, pounds, pounds, pounds),
    slip: fc.constantFrom('', '', '', '', '', '/m', '..'),
  });
  const bids = fc.uniqueArray(bid, { minLength: 2, maxLength: 5, selector: ({ name }) => name });
  await fc.assert(
    fc.asyncProperty(bids, async (all) => {
      const typed = all.map(({ name, rates, slip }) => [name, rates.map((rate) => rate + slip)]);
      const path = tabulation(Object.fromEntries(typed));
      const found = await read(path).then(
        ({ suppliers }) => suppliers.map(({ column }) => column),
        async () => (await refusalOf(read(path))).choices,
      );
      assert.deepEqual(
        found,
        all.map(({ name }) => name),
      );

      const chosen = read(path, { columns: { suppliers: found.map((column) => ({ column })) } });
      const mistyped = all.find(({ slip }) => slip);
      if (mistyped) return assert.equal((await refusalOf(chosen)).column, mistyped.name);
      const rows = all[0].rates.map((_, row) => all.map(({ rates }) => rates[row]));
      assert.deepEqual((await chosen).rates, rows);
    }),
    { seed: 7, numRuns: 150 },
  );
});
