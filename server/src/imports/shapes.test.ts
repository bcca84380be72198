import assert from 'node:assert/strict';
import { test } from 'node:test';

import { utils, write } from '@e965/xlsx';
import iconv from 'iconv-lite';

import { csvFile, fileOf, refusalOf, xlsxFile } from '../../../test/support/tableFiles';
import { readBill } from './readBill';
import { readCostBook } from './readCostBook';
import { readQuotations } from './readQuotations';

const HEADER = ['Ref', 'Description', 'Qty', 'Unit', 'Rate', 'Amount'];
const WORK = 'Ref,Description,Qty,Unit';
const BOOK = ['Code', 'Description', 'Unit', 'Rate'];
const IN_EUROS = { currency: 'EUR' };

async function bill(path: string, options = {}) {
  const { rows } = await readBill(path, { ...IN_EUROS, ...options });
  return rows.map(({ ref, quantity, unit, rate, amount }) =>
    [ref, quantity, unit, rate, amount].join(' '),
  );
}
async function book(path: string, options = {}) {
  const { items } = await readCostBook(path, { ...IN_EUROS, ...options });
  return items.map(({ description, rate, unit }) => `${description} ${rate} ${unit}`);
}
async function bids(path: string, options = {}) {
  const { suppliers } = await readQuotations(path, { ...IN_EUROS, ...options });
  return suppliers.map(({ name, total }) => `${name} ${total}`);
}

test('.xls and .ods read as .xlsx does', async () => {
  const workbook = utils.book_new();
  const rows = [
    HEADER,
    [{ t: 'n', v: 10, z: '0000' }, 'Ściany', 2.5, 'm³', 4, 10],
    ['', 'Total', '', '', '', 10],
  ];
  utils.book_append_sheet(workbook, utils.aoa_to_sheet(rows), 'Bill');
  for (const bookType of ['xls', 'ods'] as const) {
    const bytes = write(workbook, { type: 'buffer', bookType });
    assert.deepEqual(await bill(fileOf(bytes)), ['0010 2.5 m³ 4 10'], bookType);
    assert.match((await refusalOf(bill(fileOf(bytes.subarray(0, 700))))).message, /damaged/);
  }
});

test('a table with no header, or half a one, is asked about and read by its letters', async () => {
  for (const top of [[], ['Mill Lane', ''], ['Ref,Description,,,'], [',,,Qty,']]) {
    const path = csvFile(...top, 'A,Excavate trench,m3,100,20', 'B,Concrete,m3,80,100');
    assert.equal((await refusalOf(bill(path))).question.option, 'columns');
    const columns = { quantity: 'D', rate: 'E' };
    assert.deepEqual(await bill(path, { columns }), ['A 100 m3 20 2000', 'B 80 m3 100 8000']);
    assert.deepEqual(await bids(path, { columns, supplierName: 'Ash' }), ['Ash 10000.00']);
    assert.equal((await book(path, { columns: { code: 'A', rate: 'E' } })).length, 2);
  }
  const { question } = await refusalOf(
    bill(csvFile('A,Excavate trench,m3,100,20'), { columns: { rate: 'E' } }),
  );
  assert.equal(question.field, 'quantity');
});

test('the parts of a rate are added up, unless the file has done so', async () => {
  for (const [headings, figures] of [
    ['Supply rate,Install rate', '4,6'],
    ['Labour,Material,Plant,Amount', '4,6,-,30'],
    ['Material rate,Labour rate,Total rate,Amount', '4,5,10,30'],
    ['Rate,,Amount,\n,,,,Supply,Fix,Supply,Fix', '4,6,12,18'],
    ['Supply,,Installation,,Total\n,,,,Rate,Amount,Rate,Amount,', '4,12,6,18,30'],
    ['Material unit cost,Material cost,Labour unit cost,Labour cost', '4,12,6,18'],
  ]) {
    const path = csvFile(`${WORK},${headings}`, `A,Cable,3,m,${figures}`);
    assert.deepEqual(await bill(path), ['A 3 m 10 30'], headings);
    assert.deepEqual(await bids(path, { supplierName: 'Ash' }), ['Ash 30.00'], headings);
  }
  const both = csvFile(
    `${WORK},Ash supply rate,Ash fix rate,Birch supply rate,Birch fix rate`,
    'A,Cable,3,m,4,6,5,7',
  );
  assert.deepEqual(await bids(both), ['Ash 30.00', 'Birch 36.00']);
  assert.deepEqual(await bill(both, { columns: { rate: 'E + H' } }), ['A 3 m 11 33']);
});

test('a rate per 100 or 1000 becomes a rate for one, unless the quantity is in those too', async () => {
  for (const [headings, figures, expected = 'A 12000 nr 0.65 7800'] of [
    ['Per,Rate', '12000,nr,1000,650'],
    ['Rate', '12000,nr,65.00/100'],
    ['Rate', '12000,per thousand,650'],
    ['Rate per 1000', '12000,nr,650'],
    ['Rate,Amount', '12000,1000 nr,650,7800'],
    ['Rate,Amount', '12,1000 nr,650,7800', 'A 12 1000 nr 650 7800'],
  ]) {
    assert.deepEqual(
      await bill(csvFile(`${WORK},${headings}`, `A,Bricks,${figures}`)),
      [expected],
      figures,
    );
  }
  const path = csvFile(
    `${BOOK},Per`,
    'A,Brick,nr,650,1000',
    'B,Tie,nr,€12 per 100,',
    'C,Nail,nr,4.55,1000',
    'D,Sand,t,9,1',
  );
  assert.deepEqual(await book(path), [
    'Brick 0.65 nr',
    'Tie 0.12 nr',
    'Nail 4.55 1000 nr',
    'Sand 9 t',
  ]);
});

test('another currency is refused by name, wherever it is shown', async () => {
  const sheet = (heading: string, rate: unknown, ...titles: string[][]) =>
    xlsxFile({
      rows: [...titles, ['Code', 'Description', 'Qty', heading], ['A', 'Pump', 2, rate]],
    });
  for (const [path, cause] of [
    [sheet('Rate (GBP)', 5), /column "Rate \(GBP\)".* in GBP, and must be in EUR/],
    [sheet('Rate', '$5.00'), /row 2, column "Rate".* in \$/],
    [sheet('Rate', '5 zł'), / in zł/],
    [sheet('Rate', { value: 5, format: '[$£-809]#,##0.00' }), /row 2.* in £/],
    [sheet('Rate', 5, ['All prices are in CHF']), /row 1.* in CHF/],
    [csvFile('Code,Description,Qty,Rate,Currency', 'A,Pump,2,5,USD'), /"Currency".* in USD/],
  ]) {
    for (const read of [bill, book, bids]) {
      assert.match((await refusalOf(read(path, { supplierName: 'Ash' }))).message, cause);
    }
  }
  for (const currency of ['USD', 'CAD', 'AUD', 'SGD']) {
    assert.deepEqual(await bill(sheet('Rate $', '$5'), { currency }), ['A 2  5 10']);
  }
  await refusalOf(bill(sheet('Rate', 'US$5'), { currency: 'CAD' }));
  assert.deepEqual(await bids(csvFile(`${WORK},CAD Services,TOP Ltd`, 'A,Pump,1,nr,5,6')), [
    'CAD Services 5.00',
    'TOP Ltd 6.00',
  ]);
});

test('a cell means what it shows', async () => {
  const rows = [
    HEADER,
    [{ value: 46054, format: 'd.m' }, 'Labourer', { value: 1.5, format: '[h]:mm' }, 'h', 20],
    ['B', 'Driver', '7:30', 'h', { value: 10.125, format: '0.00' }],
  ];
  assert.deepEqual(await bill(xlsxFile({ rows })), ['1.2 36 h 20 720', 'B 7.5 h 10.125 75.94']);

  const rates = [
    BOOK,
    ['A', 'Sand', 't', 9],
    ['B', 'Extra for curves', 'm', { value: 0.15, format: '0%' }],
  ];
  const { items, report } = await readCostBook(xlsxFile({ rows: rates }), IN_EUROS);
  assert.deepEqual(
    [items.length, report.skipped[0].reason],
    [1, 'It has no rate: the cell holds "15%".'],
  );
});

test('a far-off cell and a wide sheet of other things are passed over', async () => {
  const far = (column: number) => [
    ...['A', 'Sand', 2, 't', 5, 10],
    ...Array(column).fill(null),
    99,
  ];
  const wide = { name: 'Programme', rows: [Array.from({ length: 700 }, (_, day) => day)] };
  for (const column of [40, 16_000]) {
    const path = xlsxFile({ rows: [HEADER, far(column)] }, wide);
    assert.deepEqual(
      [await bill(path), await bids(path, { supplierName: 'Ash' })],
      [['A 2 t 5 10'], ['Ash 10.00']],
    );
    assert.deepEqual(await bill(csvFile(HEADER.join(), far(column).join())), ['A 2 t 5 10']);
  }
  assert.match(
    (await refusalOf(bill(csvFile(`${HEADER}${',x'.repeat(500)}`)))).message,
    /500 columns/,
  );
});

test('a formula with no saved result is worked out from the other two figures', async () => {
  const unsaved = { formula: 'X1' };
  const rows = [
    HEADER,
    ['A', 'Sand', 2, 't', 5, unsaved],
    ['B', 'Lime', 2, 't', unsaved, 12],
    ['C', 'Clay', unsaved, 't', 7, 14],
    ['', 'Total', '', '', '', unsaved],
  ];
  assert.deepEqual(await bill(xlsxFile({ rows })), ['A 2 t 5 10', 'B 2 t 6 12', 'C 2 t 7 14']);
  const { row } = await refusalOf(
    bill(xlsxFile({ rows: [...rows, ['', 'Contingency', '', '', '', unsaved]] })),
  );
  assert.equal(row, 6);
});

test('a refusal for error cells offers to leave all their rows out', async () => {
  const path = csvFile(
    HEADER.join(),
    'A,Sand,#REF!,t,5,',
    'B,Lime,2,t,6,12',
    'C,Clay,2,t,#N/A,',
    'D,Skip,1,nr,3,3',
  );
  const { row, choices } = await refusalOf(bill(path, { rows: { skip: [5] } }));
  assert.deepEqual([row, choices], [2, ['{"skip":[5,2,4]}']]);
  assert.deepEqual(await bill(path, { rows: JSON.parse(choices[0]) }), ['B 2 t 6 12']);
});

test('a code page that is too like Western is asked about, with a word both ways', async () => {
  for (const [word, encoding, western] of [
    ['Ściany', 'Windows-1250', 'Œciany'],
    ['Płyta', 'Windows-1250', 'P³yta'],
    ['yapılması', 'Windows-1254', 'yapýlmasý'],
    ['Gelžbetoninės', 'Windows-1257', 'Gelþbetoninës'],
    ['БЕТОН', 'Windows-1251', 'ÁÅÒÎÍ'],
  ]) {
    const path = fileOf(iconv.encode(`${BOOK}\nA,${word},t,5`, encoding));
    const { choices } = (await refusalOf(book(path))).question;
    const spelt = (value: string) =>
      choices.find((choice) => choice.value === value).label.split(' ')[0];
    assert.deepEqual([spelt('Windows-1252'), spelt(encoding)], [western, word]);
    assert.deepEqual(await book(path, { encoding }), [`${word} 5 t`]);
  }
});

test('a small file whose rows all repeat one long text is refused', async () => {
  const long = 'Supply and fix '.repeat(660);
  const items = (description: string) =>
    Array.from({ length: 5000 }, () => ['', description, 1, 'm', 2, 2]);
  for (const rows of [items(long), [['1', long], ...items('a) in walls')]]) {
    const { status, message } = await refusalOf(bill(xlsxFile({ rows: [HEADER, ...rows] })));
    assert.deepEqual([status, /characters/.test(message)], [413, true]);
  }
});

test('each supplier keeps its own amounts, wherever they stand', async () => {
  for (const [headings, figures] of [
    ['Ash amount,Ash rate,Birch amount,Birch rate', '6,3,8,4'],
    ['Ash rate,Birch rate,Birch amount,Ash amount', '3,4,8,6'],
  ]) {
    assert.deepEqual(await bids(csvFile(`${WORK},${headings}`, `A,Sand,2,t,${figures}`)), [
      'Ash 6.00',
      'Birch 8.00',
    ]);
  }
});

test('a cost book’s sum of rates is checked against the rates as printed', async () => {
  const path = csvFile(BOOK.join(), 'A,Brick,per 100,65', 'B,Sand,t,9', ',,,74');
  const { report } = await readCostBook(path, IN_EUROS);
  assert.deepEqual([report.total, report.statedTotal], ['74.00', '74.00']);
});
