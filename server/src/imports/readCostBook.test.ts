import assert from 'node:assert/strict';
import { test } from 'node:test';

import iconv from 'iconv-lite';

import { csvFile, fileOf, refusalOf, xlsxFile } from '../../../test/support/tableFiles';
import { readCostBook } from './readCostBook';

const HEADER = 'code,description,unit,rate';
const read = (path: string, options = {}) => readCostBook(path, { currency: 'GBP', ...options });
const column = async (field: string, path: string, options = {}) =>
  (await read(path, options)).items.map((item) => item[field]);

test('a clean file reads with no options, and the report says how', async () => {
  const headings = ['code', 'description', 'unit', 'category', 'rate', 'rateDate'];
  const { items, report } = await read(
    csvFile(
      headings.join(),
      '0010,Concrete,m3,Frame,142.505,2026-05-11',
      '1.10,Total station,,,4.50,',
    ),
  );
  assert.deepEqual(items, [
    {
      sheet: null,
      row: 2,
      code: '0010',
      description: 'Concrete',
      unit: 'm3',
      category: 'Frame',
      rate: '142.505',
      rateDate: '2026-05-11',
    },
    {
      sheet: null,
      row: 3,
      code: '1.10',
      description: 'Total station',
      unit: '',
      category: null,
      rate: '4.5',
      rateDate: null,
    },
  ]);
  const columns = Object.fromEntries(headings.map((heading) => [heading, heading]));
  assert.deepEqual(report, {
    imported: 2,
    total: '147.01',
    statedTotal: null,
    difference: null,
    mismatch: null,
    counted: [
      { sheet: null, row: 2, description: 'Concrete', amount: '142.51' },
      { sheet: null, row: 3, description: 'Total station', amount: '4.50' },
    ],
    skipped: [],
    reading: {
      tables: [{ sheet: null, headerRow: 1, columns, headings }],
      sheets: [],
      decimal: '.',
      notes: [],
    },
  });
});

test('headings are known in other words and languages, under title rows', async () => {
  for (const [header, currency] of [
    ['ITEM NO.;Particulars;UoM;Unit Price (£)', 'GBP'],
    ['item_code;item_name;unit_of_measure;rate_inr', 'INR'],
    ['Item;Name of materials;Per;Rate (Rs.)', 'INR'],
    ['CÓDIGO ;DESCRIÇÃO DO SERVIÇO;UNIDADE;CUSTO MÉDIO R$', 'BRL'],
    ['Art.-Nr.;Bezeichnung;ME;Einheitspreis in €', 'EUR'],
    ['Référence;Désignation;Unité;Prix unitaire HT', 'EUR'],
    ['Код;Наименование работ;Ед. изм.;Цена, руб.', 'RUB'],
  ]) {
    const { items } = await read(
      csvFile('Rates, 2026', 'Date:;11.05.2026', '', header, 'A1;Sand, washed, 0/4;t;1.234,5'),
      { currency },
    );
    assert.deepEqual(
      items.map(({ row, code, description, unit, rate }) => [row, code, description, unit, rate]),
      [[5, 'A1', 'Sand, washed, 0/4', 't', '1234.5']],
      header,
    );
  }
});

test('headings in an unknown language are asked for one at a time', async () => {
  const path = csvFile('Tunnus;Selite;Yksikkö;Hinta', 'A1;Pesty hiekka;t;12,5');
  assert.equal((await refusalOf(read(path))).question.field, 'rate');
  assert.equal(
    (await refusalOf(read(path, { columns: { rate: 'Hinta' } }))).question.field,
    'code',
  );
  assert.deepEqual(await column('rate', path, { columns: { rate: 'hinta', code: 'A' } }), ['12.5']);
});

test('an average is the rate, and its bounds and total are not', async () => {
  const path = csvFile(
    'Section,Item,Description,Unit,Low price,High price,Wgt avg,Total',
    '7,7-1,Kerb,m,5,9,6.5,650',
  );
  assert.deepEqual([await column('rate', path), await column('category', path)], [['6.5'], ['7']]);
});

test('two columns that could be the rate are asked about', async () => {
  const path = csvFile('Code,Description,Unit,Rate,Net price,Rate', 'A,Sand,t,10,9,8');
  assert.deepEqual((await refusalOf(read(path))).choices, [
    'Rate (column D)',
    'Net price',
    'Rate (column F)',
  ]);
  assert.deepEqual(await column('rate', path, { columns: { rate: 'Rate (column F)' } }), ['8']);
  assert.match(
    (await refusalOf(read(path, { columns: { rate: 'Gross' } }))).message,
    /no column is headed "Gross"/,
  );
});

test('one number settles the decimal mark for the file; with none, it is asked', async () => {
  const doubtful = [HEADER, 'A,Sand,t,1.250', 'B,Lime,t,40'];
  assert.deepEqual(await column('rate', csvFile(...doubtful, 'C,Clay,t,"2,5"')), [
    '1250',
    '40',
    '2.5',
  ]);
  assert.deepEqual(await column('rate', csvFile(...doubtful, 'C,Clay,t,2.5')), [
    '1.25',
    '40',
    '2.5',
  ]);
  const { row, column: heading, choices } = await refusalOf(read(csvFile(...doubtful)));
  assert.deepEqual([row, heading, choices], [2, 'rate', ['.', ',']]);
  assert.deepEqual(await column('rate', csvFile(...doubtful), { decimal: ',' }), ['1250', '40']);
});

test('a faulty row is refused by its number and cause', async () => {
  for (const [line, cause] of [
    ['C,Clay,t,12.3.4', /"12.3.4" is not a number/],
    ['C,Clay,t,"2,5"', /decimal point/],
    ['C,Clay,t,1,250.00', /5 cells, but the header has 4/],
    ['C,Clay,t,123456789012345', /more than 14 digits/],
    [`${'C'.repeat(101)},Clay,t,1`, /more than 100 characters/],
    ['Description,Code,Rate,Unit', /second table/],
  ]) {
    const { status, row, message } = await refusalOf(
      read(csvFile(HEADER, 'A,Sand,t,1.5', 'B,Lime,t,2.5', line)),
    );
    assert.deepEqual([status, row], [422, 4]);
    assert.match(message, cause);
  }
});

test('rows that are not priced items are skipped and reported, and a rate of 0 is kept', async () => {
  const header = HEADER.split(',');
  const { items, report } = await read(
    xlsxFile({
      rows: [
        header,
        ['A', 'Sand', 't', { formula: '0.1+0.2', value: 0.1 + 0.2 }],
        ['B', 'Lime'],
        ['C', 'Clay', 't', 'on request'],
        ['D', 'Slate', 't', { error: '#DIV/0!' }],
        header,
        ['E', 'Water', 'l', 0],
        ['A', 'Sharp sand', 't', 9],
        ['', 'Chalk', 't', 2],
        ['', 'Total', '', 11.3],
        ['F', 'Extra for curved work', 'm', '10%'],
      ],
    }),
    { acceptDifference: '11.00' },
  );
  assert.deepEqual(
    items.map(({ code, rate, category }) => [code, rate, category]),
    [
      ['A', '0.3', null],
      ['E', '0', null],
    ],
  );
  assert.deepEqual(
    report.skipped.map(({ row, reason }) => `${row} ${reason}`),
    [
      '3 It has no rate.',
      '4 It has no rate: the cell holds "on request".',
      '5 It has no rate: the cell holds "#DIV/0!".',
      '8 Its code "A" repeats that of sheet "Sheet1", row 2, which was kept.',
      '9 It has no code.',
      '10 A total or subtotal, not an item.',
      '11 It has no rate: the cell holds "10%".',
    ],
  );
});

test("a chapter's headings become categories, and a parent's words start its sub-items", async () => {
  const { items } = await read(
    xlsxFile({
      rows: [
        ['Code No', 'Description', 'Unit', 'Rate'],
        [1, 2, 3, 4],
        ['', 'MASONRY:'],
        [4.1, 'Brickwork in foundations'],
        ['4.1.1', 'Mortar 1:4', 'Cum', 50],
        [4.9, 'Coping stones'],
        ['', '50 mm thick', 'm', 5],
        ['', '75 mm thick', 'm', 7],
        [4.1, 'Pointing', 'Sqm', 3],
        ['', '', '', 65],
      ],
    }),
  );
  assert.deepEqual(
    items.map(({ code, description, category }) => `${code}|${description}|${category}`),
    [
      '4.1.1|Brickwork in foundations Mortar 1:4|MASONRY',
      '4.9|Coping stones 50 mm thick|MASONRY',
      '4.9 (2)|Coping stones 75 mm thick|MASONRY',
      '4.10|Pointing|MASONRY',
    ],
  );
});

test('a category merged down belongs to each of its rows', async () => {
  const rows = [
    ['Trade', 'Code', 'Description', 'Rate'],
    ['Roofing', 'A', 'Slate', 1],
    ['', 'B', 'Lead', 2],
    ['', 'C', 'Skip', 3],
  ];
  assert.deepEqual(await column('category', xlsxFile({ rows, merges: ['A2:A3'] })), [
    'Roofing',
    'Roofing',
    null,
  ]);
});

test('a cover sheet is passed over, and several sheets of rates are asked about', async () => {
  const sheet = (name: string) => ({ name, rows: [HEADER.split(','), [name[0], 'Any', 'h', 5]] });
  const cover = { name: 'Cover', rows: [['Schedule of rates'], ['Issued', 2026]] };
  assert.deepEqual((await read(xlsxFile(cover, sheet('Plant')))).report.reading.notes, [
    'Sheets not read: "Cover".',
  ]);
  const path = xlsxFile(cover, sheet('Plant'), sheet('Labour'));
  assert.deepEqual((await refusalOf(read(path))).choices, ['Plant', 'Labour', '*']);
  assert.deepEqual(await column('code', path, { sheet: 'Labour' }), ['L']);
  assert.deepEqual(await column('category', path, { sheet: '*' }), ['Plant', 'Labour']);
});

test('one date settles the order of day and month; with none, it is asked', async () => {
  const lines = [`${HEADER},date`, 'A,Sand,t,1,05/11/2026'];
  assert.deepEqual(await column('rateDate', csvFile(...lines, 'B,Lime,t,1,05/21/2026')), [
    '2026-05-11',
    '2026-05-21',
  ]);
  assert.match(
    (await refusalOf(read(csvFile(...lines)))).message,
    /5 November 2026 or 11 May 2026/,
  );
  assert.deepEqual(await column('rateDate', csvFile(...lines), { dateOrder: 'dmy' }), [
    '2026-11-05',
  ]);
  assert.equal((await refusalOf(read(csvFile(lines[0], 'A,Sand,t,1,2026-02-30')))).row, 2);
});

test('a file with nothing to import is refused', async () => {
  assert.match((await refusalOf(read(csvFile('')))).message, /empty/);
  assert.match((await refusalOf(read(csvFile(HEADER)))).message, /no items/);
  assert.match(
    (await refusalOf(read(csvFile('A,Sand,t,1', 'B,Lime,t,2')))).message,
    /no header row/,
  );
});

test('the report notes a code page, and any character that could not be read', async () => {
  const notes = async (bytes: Buffer) => (await read(fileOf(bytes))).report.reading.notes.join();
  const text = `${HEADER}\nA,Béton armé,m³,5\n`;
  assert.match(await notes(iconv.encode(text, 'windows-1252')), /read as Windows-1252/);
  assert.equal(await notes(Buffer.from(text)), '');
  assert.match(
    await notes(Buffer.from(`${text}B,Sand,m\ufffd,5`)),
    /could not be read .* \(row 3\)/,
  );
});
