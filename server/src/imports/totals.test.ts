import assert from 'node:assert/strict';
import { test } from 'node:test';

import { inventedFiles, type Slip } from '../../../test/support/inventedBills';
import { csvFile, fileOf, refusalOf, xlsxFile } from '../../../test/support/tableFiles';
import { readBill } from './readBill';
import { readQuotations } from './readQuotations';

const HEADER = 'Ref,Description,Qty,Unit,Rate,Amount';
const WORK = 'A,Dig,100,m3,20,2000|B,Concrete,10,m3,150,1500';
const ROOF = ',ROOF|A,Slates,10,m2,60,600|B,Lead,5,m,80,400';
const TWO_BILLS = `,GROUND|${WORK}|,To summary,,,,3500|${ROOF}|,To summary,,,,1000`;

const billFile = (rows: string) => csvFile(HEADER, ...rows.split('|'));
const read = (path: string, options = {}) => readBill(path, { currency: 'GBP', ...options });
const cells = (rows: string) =>
  rows.split('|').map((row) => row.split(',').map((cell) => Number(cell) || cell));

const ADDS_UP: [kind: string, rows: string, total: number, stated?: null][] = [
  [
    'sums after a subtotal',
    `${WORK}|,Subtotal,,,,3500|,Crane,,,,500|,Dayworks,,,,3500|,Total,,,,7500`,
    7500,
  ],
  ['a sum equal to the work above', `${WORK}|,Provisional sum,,,,3500`, 7000, null],
  ['a numbered sum equal to the work above', `${WORK}|C,Piling,,,,3500|,Total,,,,7000`, 7000],
  ['an unnumbered sum equal to the work above', `${WORK}|,Piling,,,,3500|,Total,,,,7000`, 7000],
  ['a sum equal to the work below', `,Piling,,,,3500|${WORK}|,Total,,,,7000`, 7000],
  ['a sum that is called a total', `${WORK}|,Total station hire,,,,300|,Total,,,,3800`, 3800],
  ['a sum that is called a tax', `${WORK}|,Landfill tax,,,,300|,Total,,,,3800`, 3800],
  [
    'round totals in its headings',
    `,Ground,,,,3500|${WORK}|,Roof,,,,600|A,Slates,10,m2,60,600`,
    4100,
    null,
  ],
  ['a sum with no description', `${WORK}|C,Testing|,,,,,300|,Total,,,,3800`, 3800],
  ['a total in an unknown language', `${WORK}|C,Lime,3,t,4.15,12.45|,Kokku,,,,3512.45`, 3512.45],
  [
    'a sum amid the work that equals the work above',
    `${WORK}|,Piling,,,,3500|C,Lime,2,t,5,10`,
    7010,
    null,
  ],
  [
    'a sum that has a remark’s words',
    `${WORK}|,Subtotal,,,,3500|,Scaffold for 4 weeks,,,,400`,
    3900,
    null,
  ],
  [
    'a last figure that is the subtotal and what follows it',
    `${WORK}|,Subtotal,,,,3500|,Contingency,,,,350|,Estimated cost,,,,3850`,
    3850,
  ],
  ['a total over its items', `,Total,,,,3500|${WORK}`, 3500],
  [
    'totals carried forward',
    `${WORK}|,Carried forward,,,,3500|,Brought forward,,,,3500|C,Fence,,,,100|,Total,,,,3600`,
    3600,
  ],
  ['a sum brought from elsewhere', `,Brought forward,,,,900|${WORK}|,Total,,,,4400`, 4400],
  [
    'a summary that adds a sum equal to a bill',
    `${TWO_BILLS}|,SUMMARY|1,Ground,,,,3500|2,Roof,,,,1000|3,Preliminaries,,,,1000`,
    5500,
    null,
  ],
  [
    'a summary that adds a "total"',
    `${TWO_BILLS}|,SUMMARY|,Total Ground,,,,3500|,Total Roof,,,,1000|,Total preliminaries,,,,700|,Tender total,,,,5200`,
    5200,
  ],
  [
    'a summary in lump sums',
    `${TWO_BILLS}|,SUMMARY|1,Ground,1,Item,3500,3500|2,Roof,1,Item,1000,1000|3,Bond,1,Item,80,80|,Total,,,,4580`,
    4580,
  ],
  [
    'a summary that comes first',
    `,SUMMARY|1,Ground,,,,3500|2,Roof,,,,1000|3,Insurances,,,,250|,Total,,,,4750|${TWO_BILLS}`,
    4750,
  ],
  [
    'a summary with columns of its own',
    `${TWO_BILLS}|,SUMMARY|Bill,Description,Amount|1,Ground,3500|2,Roof,1000|3,Insurances,250|,Total,4750`,
    4750,
  ],
  [
    'a section at a rate',
    `${TWO_BILLS}|,SUMMARY|1,Ground,1,nr,3500,3500|2,Roof,4,nr,1000,4000|,Total,,,,7500`,
    7500,
  ],
  [
    'a section for several houses',
    `${WORK}|,Total for one house,,,,3500|,Total for 3 houses,,,,10500`,
    10_500,
  ],
  [
    'a count between two totals',
    `${WORK}|,Total per house,,,,3500|,Number of houses,,,,12|,Grand total,,,,42000`,
    42_000,
  ],
  [
    'a count in words between two totals',
    `${WORK}|,Subtotal,,,,3500|,x 3 buildings|,Total,,,,10500`,
    10_500,
  ],
  [
    'a discount without its minus',
    `${WORK}|,Subtotal,,,,3500|,Main contractor's discount,,,2%,70|,Net total,,,,3430`,
    3430,
  ],
  ['a bare percentage', `${WORK}|,Subtotal,,,,3500|,Contingency,,,,10%|,Total,,,,3850`, 3850],
  ['a percentage as a unit', `${WORK}|C,Contingency,10,%,3500,350|,Total,,,,3850`, 3850],
  ['tax with no total before it', `${WORK}|,V.A.T. @ 20%,,,,700|,Total,,,,4200`, 3500],
  ['tax as a numbered item', `${WORK}|C,Add VAT,1,Sum,700,700|,Total due,,,,4200`, 3500],
  [
    'two taxes',
    `${WORK}|,Total,,,,3500|,CGST 9%,,,,315|,SGST 9%,,,,315|,Grand total,,,,4130`,
    3500,
  ],
  ['tax that no row shows', `${WORK}|,Total,,,,3500|,Total incl. VAT,,,,4200`, 3500],
  ['a sum after the tax', `${WORK}|,VAT 20%,,,,700|,Contingency,,,,100|,Total,,,,4300`, 3600],
  [
    'tax, and then an amount due',
    `${WORK}|,Subtotal,,,,3500|,VAT,,,,700|,Amount payable,,,,4200`,
    3500,
  ],
  [
    'German totals',
    `${WORK}|,Summe netto,,,,3500|,zzgl. 19% MwSt.,,,,665|,Summe brutto,,,,4165`,
    3500,
  ],
  ['figures about the total', `${WORK}|,Total,,,,3500|,Cost per m2,,,,35|,Say,,,,4000`, 3500],
  ['an option', `${WORK}|C,Option: canopy,1,nr,900,900`, 3500, null],
  [
    'an option after the total',
    `${WORK}|,Total,,,,3500|,Optional extras|C,Canopy,1,nr,900,900|,Total with options,,,,4400`,
    3500,
  ],
  [
    'an option that the total holds',
    `${WORK}|C,Canopy (optional),1,nr,912,912|,Total,,,,4412`,
    4412,
  ],
  ['work that only has the word', `${WORK}|C,Slab in alternate bays,9,m2,100,900`, 4400, null],
  ['an omitted row', `${WORK}|C,Canopy,9,m2,100,Omitted`, 3500, null],
  ['a row that is not extended', `${WORK}|C,Canopy,9,m2,100,|,Total,,,,3500`, 3500],
  ['a row whose amount is only missing', `${WORK}|C,Canopy,9,m2,100,|,Total,,,,4400`, 4400],
];

for (const [kind, rows, total, stated = total.toFixed(2)] of ADDS_UP) {
  test(`a bill adds up with ${kind}`, async () => {
    const { report } = await read(billFile(rows));
    assert.deepEqual([report.total, report.statedTotal], [total.toFixed(2), stated]);
    assert.doesNotMatch(report.reading.notes.join(), /not the sum/);
  });
}

test('a file that does not add up is refused until that very difference is accepted', async () => {
  for (const [rows, difference] of [
    [`${WORK}|,Total,,,,3600`, '100.00'],
    [`${WORK}|C,Canopy (optional),1,nr,900,900|,Total,,,,4400`, '900.00'],
    [`${WORK}|C,Slab in alternate bays,9,m2,100,900|,Total,,,,3500`, '-900.00'],
    [`${WORK}|C,Landfill tax,,,,500|,Total,,,,3500`, '-500.00'],
    [
      `${TWO_BILLS}|,SUMMARY|1,Ground,,,,3500|2,Roof,,,,1000|,Subtotal,,,,4500|3,Crane,,,,1000|,Total,,,,4500`,
      '-1000.00',
    ],
    [`${WORK}|,Total,,,,3500|${ROOF}|,Total,,,,1000|,Crane,,,,500|,Total,,,,1500`, '-3500.00'],
    [
      `${TWO_BILLS}|,Option 1|C,Canopy,1,nr,900,900|1,Ground,,,,4000|2,Roof,,,,1000|,Tender sum,,,,5000`,
      '-3500.00',
    ],
    [
      `,GROUND|${WORK}|,Subtotal,,,,3500|,Option 1|X,Canopy,1,nr,900,900|1,Ground,,,,3500|2,Preliminaries,,,,500|,Grand total,,,,3500`,
      '-500.00',
    ],
    [`${WORK}|,,,,,3499`, '-1.00'],
    [`${WORK}|,Kokku,,,,3500`, '-3500.00'],
    [`${WORK}|,Tender total,,,,3500|C,Canopy,1,nr,900,900`, '-900.00'],
    [`${WORK}|C,Crane,,,,500|,Total,,,,3500`, '-500.00'],
    [`,GROUND|${WORK}|${ROOF}|,Total,,,,1000`, '-3500.00'],
    [`${WORK}|,Subtotal,,,,3500|,Total,,,,7000`, '3500.00'],
    [`${WORK}|,Total,,,,3500|,Crane,,,,500`, '-500.00'],
    [`,GROUND|${WORK}|,To summary,,,,3400|${ROOF}|,To summary,,,,1000`, '-100.00'],
    [`${TWO_BILLS}|,SUMMARY|1,Ground,,,,3050|2,Roof,,,,1000|,Total,,,,4050`, '-450.00'],
    [`${TWO_BILLS}|,SUMMARY|1,Ground,,,,3050|2,Roof,,,,1000`, '-450.00'],
    [`${TWO_BILLS}|,SUMMARY|2,Roof,,,,1000|,Carried to tender,,,,1000`, '-3500.00'],
    [`${WORK}|,Total,,,,3600|,VAT 20%,,,,720|,Total with VAT,,,,4320`, '100.00'],
  ]) {
    const path = billFile(rows);
    const { status, choices } = await refusalOf(read(path, { acceptDifference: '7' })).catch(() =>
      assert.fail(rows),
    );
    assert.deepEqual([status, choices], [422, [difference]], rows);
    assert.equal(
      (await read(path, { acceptDifference: difference })).report.difference,
      difference,
    );
  }
});

test('rounding is no difference, however many rows it gathers over', async () => {
  const rows = Array.from({ length: 200 }, (_, n) => `${n + 1},Tie,1.5,kg,0.67,1.01`);
  const { report } = await read(csvFile(HEADER, ...rows, ',Total,,,,201.00'));
  assert.deepEqual([report.total, report.difference, report.mismatch], ['202.00', '-1.00', null]);
});

test('each row left out has its words and amount, and the user has the last word', async () => {
  const struck = ['D', { inline: 'Porch', isStruck: true }, 2, 'nr', 50];
  const path = xlsxFile({
    rows: [...cells(`${HEADER}|${WORK}|C,Option 1: canopy,3,m2,300`), struck],
  });
  const { skipped } = (await read(path)).report;
  assert.deepEqual(
    skipped.map(({ row, description, amount }) => [row, description, amount]),
    [
      [4, 'Option 1: canopy', '900.00'],
      [5, 'Porch', '100.00'],
    ],
  );
  const { rows } = await read(path, { rows: { keep: [4, 'Sheet1!5'], skip: [2] } });
  assert.deepEqual(
    rows.map(({ amount }) => amount),
    ['1500', '900', '100'],
  );
});

test('a summary on a sheet of its own adds its sums, and one of other things is passed over', async () => {
  const bill = { name: 'Ground', rows: cells(`${HEADER}|${WORK}|,To summary,,,,3500`) };
  const summary = (rows: string) => ({ name: 'Summary', rows: cells(rows) });
  const own = summary('Mill Lane|Ground works × 2,7000|Preliminaries,400|Total,7400|VAT,1480');
  const { rows, report } = await read(xlsxFile(own, bill));
  assert.deepEqual(
    [rows.map(({ amount }) => amount), report.statedTotal],
    [['2000', '1500', '3500', '400'], '7400.00'],
  );
  const other = summary('Description,Amount|Cement,40|Sand,90|Total,130');
  assert.equal((await read(xlsxFile(other, bill))).report.total, '3500.00');
});

const BIDS = 'Ref,Description,Qty,Unit,Ash,Birch|1,Dig,100,m3,20,25|2,Concrete,10,m3,150,140';
const readBids = (rows: string, options = {}) =>
  readQuotations(csvFile(...rows.split('|')), { currency: 'GBP', ...options });

test('what stands beside the work is a supplier’s adjustment, however it is written', async () => {
  for (const [rows, ash, birch] of [
    [',Delivery,,,120,Incl', '120.00', ''],
    [',Preliminaries,1,item,300,200|,Total,,,3800,4100', '300.00', '200.00'],
    [',Subtotal,,,3500,3900|3,Night working,,,,90|,Total,,,3500,3990', '', '90.00'],
    [',Discount,,,5%,(100)', '-175.00', '-100.00'],
    [',Discount,,,50,|,VAT 20%,,,690,780|,Total,,,4140,4680|,Rank,,,1,2', '-50.00', ''],
  ]) {
    const file = await readBids(`${BIDS}|${rows}`);
    const amounts = file.suppliers.map(({ adjustments }) =>
      adjustments.map(({ amount }) => amount).join(),
    );
    assert.deepEqual([file.rows.length, ...amounts], [2, ash, birch], rows);
  }
});

test('a column under a bare name holds amounts where only those add up to its total', async () => {
  const rows =
    'Ref,Description,Qty,Unit,Ash,Birch|1,Dig,100,m3,2000,2500|2,Fill,3,m3,100,90|,Total,,,2100,2590';
  for (const each of [
    rows,
    rows.replace('Ash,Birch', 'Ash amount,Birch amount').replace(/\|,Total.*/, ''),
  ]) {
    const { suppliers } = await readBids(each);
    assert.deepEqual(
      suppliers.map(({ name, total }) => `${name} ${total}`),
      ['Ash 2100.00', 'Birch 2590.00'],
    );
  }
});

test('one supplier’s wrong total is named, and the others’ are not blamed', async () => {
  const { message, choices } = await refusalOf(readBids(`${BIDS}|,Total,,,3500,3800`));
  assert.match(
    message,
    /^The file's own total for Birch is 3,800\.00, .* 3,900\.00, which is 100\.00 more\. Count/,
  );
  assert.deepEqual(choices, ['-100.00']);
});

test('alternates stay apart, also from the bill that a tabulation makes', async () => {
  const rows = `${BIDS}|,Base bid,,,3500,3900|,Add Alternate No. 1|3,Path,10,m2,40,30|,Total bid,,,3900,4200`;
  const { suppliers, alternates, asBill } = await readBids(rows, { withBill: true });
  assert.deepEqual(
    suppliers.map(({ total, statedTotal }) => [total, statedTotal]),
    [
      ['3500.00', '3500.00'],
      ['3900.00', '3900.00'],
    ],
  );
  assert.deepEqual(
    [alternates.map(({ section }) => section), asBill.rows.length],
    [['Add Alternate No. 1'], 2],
  );
});

test('bids on rows of their own each add up by themselves', async () => {
  const bid = (name: string, rate: number) =>
    `${name},1,Sand,2,t,${rate},${2 * rate}|${name},,Delivery,,,,5|${name},,Total,,,,${2 * rate + 5}`;
  const { suppliers } = await readBids(`Bidder,${HEADER}|${bid('Ash', 3)}|${bid('Birch', 4)}`);
  assert.deepEqual(
    suppliers.map(({ total, statedTotal }) => [total, statedTotal]),
    [
      ['11.00', '11.00'],
      ['13.00', '13.00'],
    ],
  );
});

for (const [kind, parties] of [
  ['bills', 1],
  ['tabulations', 3],
] as const) {
  async function totalsOf(csv: string) {
    const options = { currency: 'GBP', dryRun: true };
    const file = await (parties > 1 ? readQuotations : readBill)(fileOf(csv), options).catch(
      (error) => assert.ok(error.details.question),
    );
    if (!file) return 'asked';
    const totals = (file.suppliers ?? [file.report]).map(({ total }) => total);
    return file.report.mismatch ? 'asked' : totals;
  }

  test(`invented ${kind} are read to their own totals, 95% of them unasked, and none to another`, async () => {
    const files = inventedFiles(parties, 200);
    let asked = 0;
    for (const { csv, totals } of files) {
      const found = await totalsOf(csv);
      if (found === 'asked') asked++;
      else assert.deepEqual(found, totals, csv);
    }
    assert.ok(asked <= 0.05 * files.length, `${asked} were asked about`);
  });

  test(`invented ${kind} with a wrong total are asked about, though some row would close the gap`, async () => {
    const slips = [-500, 1000, -1000, 500, -2500, 137].flatMap((by): Slip[] => [
      { by, at: 'end' },
      { by, at: 'end' },
      { by: Math.abs(by), at: 'section' },
    ]);
    for (const { csv } of inventedFiles(parties, 300 / parties, slips))
      assert.equal(await totalsOf(csv), 'asked', csv);
  });
}
