import assert from 'node:assert/strict';
import { test } from 'node:test';

import { csvFile, refusalOf, xlsxFile } from '../../../test/support/tableFiles';
import { readBill } from './readBill';

const HEADER = 'Ref,Description,Qty,Unit,Rate,Amount';

async function read(path: string, options = {}) {
  const { rows, report } = await readBill(path, { currency: 'GBP', ...options });
  const show = (...fields: string[]) =>
    rows.map((row) => fields.map((field) => row[field]).join('|'));
  return { show, ...report, skippedRows: report.skipped.map(({ row }) => row) };
}

const BRITISH_HEADER = [
  ['Item', 'Description', 'Qty', 'Unit', 'Rate', 'Amount'],
  ['No.', '', '', '', '£', '£'],
];
const BRITISH_BILL = [
  ['Mill Lane School'],
  ['', 'BILL NO. 1 PRELIMINARIES'],
  ...BRITISH_HEADER,
  ['', 'PREAMBLES'],
  [1, 'The Contractor shall visit the site before tendering.'],
  [2, 'Drawings take precedence over this bill.'],
  ['', 'Site set-up'],
  ['A', 'Site offices', '', 'Item', '', 4000],
  [],
  ['B', 'Insurances', 'Sum', '', 'Incl', { error: '#VALUE!' }],
  ['C', 'Demolish the shed', '', '', '', 750],
  ['', 'Total carried to summary', '', '', '£', 4750],
  ['BILL NO. 2 GROUNDWORKS'],
  ...BRITISH_HEADER,
  ['A', 'Excavate trenches', 100, 'm3', 12.5, 1250],
  ['', 'not exceeding 1 m deep'],
  ['B', 'Extra over for rock', 'Rate only', 'm3', 80],
  ['', 'Drainage'],
  [2.9, 'Clay pipe', 10, 'm', 20, 210],
  [2.1, 'Credit for old pipe', 1, 'LS', -60, -60],
  ['', 'Total carried to summary', '', '', '', 1400],
  ['', 'GENERAL SUMMARY'],
  [1, 'Preliminaries', '', '', '', 4750],
  [2, 'Groundworks', 1, '', '', 1400],
  ['', 'GRAND TOTAL', '', '', '', 6510],
];

test('a clean bill keeps its refs, figures and own amounts', async () => {
  const bill = await read(
    csvFile(HEADER, '1.1,Concrete,2.25,m3,64.22,144.50', '1.10,Steel,2,t,900,1750'),
  );
  assert.deepEqual(bill.show('ref', 'description', 'quantity', 'unit', 'rate', 'amount'), [
    '1.1|Concrete|2.25|m3|64.22|144.5',
    '1.10|Steel|2|t|900|1750',
  ]);
  assert.deepEqual([bill.total, bill.skipped], ['1894.50', []]);
});

test('a bill in the British style gives its items once, under their headings', async () => {
  const hidden = { name: 'Draft', hidden: true, rows: BRITISH_BILL };
  const bill = await read(xlsxFile(hidden, { name: 'Bills', rows: BRITISH_BILL }), {
    dryRun: true,
  });
  assert.deepEqual(bill.show('ref', 'section', 'kind', 'quantity', 'unit', 'rate', 'amount'), [
    'A|BILL NO. 1 PRELIMINARIES › Site set-up|lumpSum||Item||4000',
    'B|BILL NO. 1 PRELIMINARIES › Site set-up|included||Sum||',
    'C|BILL NO. 1 PRELIMINARIES › Site set-up|lumpSum||||750',
    'A (2)|BILL NO. 2 GROUNDWORKS|measured|100|m3|12.5|1250',
    'B (2)|BILL NO. 2 GROUNDWORKS|rateOnly||m3|80|',
    '2.9|BILL NO. 2 GROUNDWORKS › Drainage|measured|10|m|20|210',
    '2.10|BILL NO. 2 GROUNDWORKS › Drainage|lumpSum|1|LS|-60|-60',
  ]);
  assert.equal(bill.show('description')[3], 'Excavate trenches not exceeding 1 m deep');
  assert.equal(bill.total, '6150.00');
  assert.deepEqual(bill.skippedRows, [5, 6, 7, 13, 23, 24, 25, 26, 27]);
  assert.deepEqual([bill.statedTotal, bill.difference], ['6510.00', '360.00']);
  assert.match(bill.reading.notes.at(-1), /not the sum.*row 27/);
});

test('a tender issue with no rates has the same items, unpriced', async () => {
  const rows = BRITISH_BILL.map((row) => (BRITISH_HEADER.includes(row) ? row : row.slice(0, 4)));
  const bill = await read(xlsxFile({ rows }));
  assert.deepEqual(bill.show('ref', 'rate', 'amount'), [
    'A||',
    'B||',
    'C||',
    'A (2)||',
    'B (2)||',
    '2.9||',
    '2.10||',
  ]);
});

test('a summary is not counted again, with no heading, before the bills or after them', async () => {
  const summary = ['1,Walls,,,,200', '2,Roof,,,,90'];
  const bills = [
    ',WALLS',
    'A,Bricks,10,m2,20,200',
    ',To summary,,,,200',
    ',ROOF',
    'A,Slates,3,m2,30,90',
    ',To summary,,,,90',
  ];
  for (const lines of [
    [...summary, ...bills],
    [...bills, ...summary],
    [...bills, '1,Bill 1,,,,200', '2,Bill 2,,,,90'],
  ]) {
    const { imported, total } = await read(csvFile(HEADER, ...lines));
    assert.deepEqual([imported, total], [2, '290.00']);
  }
});

test('a summary with a header of its own, above the bill, is reported and not read', async () => {
  const bill = await read(
    csvFile('Item,Description,Amount', '1,Walls,50', HEADER, 'A,Bricks,10,m2,5,50'),
  );
  assert.deepEqual([bill.show('ref', 'amount'), bill.skippedRows], [['A|50'], [2]]);
});

test('numbered preambles are not headings, even with no full stop', async () => {
  const bill = await read(
    csvFile(
      HEADER,
      '1,Allow for visiting the site',
      '2,Include for everything necessary',
      ',Walls',
      'A,Bricks,1,m2',
    ),
  );
  assert.deepEqual(bill.show('section', 'description'), ['Walls|Bricks']);
});

test('a lump sum is an item even where its amount matches its neighbours', async () => {
  const bill = await read(
    csvFile(
      HEADER,
      '1,Fence,10,m,50,500',
      '2,Testing,,,,500',
      '3,Cleaning,,,,500',
      '4,Total station,5,day,100,500',
      '5,Total demolition,,,,70',
      ',Total,,,,2070',
      ',VAT,20%,,,400',
    ),
  );
  assert.deepEqual(
    [bill.show('ref'), bill.skippedRows, bill.reading.notes],
    [['1', '2', '3', '4', '5'], [7, 8], []],
  );
});

test('nested headings may carry their subtotals, with their titles in another column', async () => {
  const bill = await read(
    csvFile(
      'ITEM,CÓDIGO,DESCRIÇÃO,UND,QUANT.,PREÇO UNITÁRIO R$,PREÇO TOTAL R$',
      '1,ESTRUTURA,,,,,"R$ 1.230,00"',
      '1.1,VIGAS,,,,,"R$ 1.200,00"',
      '1.1.1,501,CONCRETO,M3,"1,50","R$ 800,00","R$ 1.200,00"',
      '1.2,502,LIMPEZA,M2,"10,00","R$ 3,00","R$ 30,00"',
      ',,,,VALOR DA OBRA:,,"R$ 1.230,00"',
      ',,,,BDI:,,"R$ 307,50"',
    ),
    { currency: 'BRL' },
  );
  assert.deepEqual(bill.show('ref', 'section', 'amount'), [
    '1.1.1|ESTRUTURA › VIGAS|1200',
    '1.2|ESTRUTURA|30',
    '1.2 (2)||307.5',
  ]);
  assert.deepEqual(bill.skippedRows, [2, 3, 6]);
});

test('units may stand in an unheaded column, and sub-items under a parent', async () => {
  const bill = await read(
    xlsxFile({
      rows: [
        ['S.No.', 'Particulars', 'Quantity', '', 'Rate', 'Unit', 'Amount'],
        [8, 'Shuttering to'],
        ['', '(A) slabs', 1.0050000000000001, 'Sqm', 1, 'P Sqm', 1.0050000000000001],
        ['', '(B) columns', 1.005, 'Sqm', 1, 'P Sqm', 1.005],
        ['', '', '', '', 'Total', 'Rs.', 2.01],
        ['', '', '', 'SITE ENGINEER'],
      ],
    }),
  );
  assert.deepEqual(bill.show('ref', 'description', 'unit', 'amount'), [
    '8(A)|Shuttering to (A) slabs|Sqm|1.005',
    '8(B)|Shuttering to (B) columns|Sqm|1.005',
  ]);
  assert.equal(bill.total, '2.01');
});

test('an empty quantity or rate stays empty, and a missing amount is worked out', async () => {
  const bill = await read(
    csvFile(
      HEADER,
      '1,Sand,2.25,t,64.22,',
      '2,Lime,,t,5,',
      '3,Clay,4,t,-,',
      '4,Slate,,,,',
      '5,Skip,,Item,90,',
    ),
  );
  assert.deepEqual(bill.show('quantity', 'rate', 'amount'), [
    '2.25|64.22|144.5',
    '|5|',
    '4||',
    '||',
    '|90|90',
  ]);
});

test('a header merged over two rows is read as one', async () => {
  const rows = [
    ['Ref', 'Description', 'Unit', 'Qty', 'Price'],
    ['', '', '', '', 'Unit', 'Total'],
    [1, 'Sand', 't', 2, 5, 10],
  ];
  assert.deepEqual(
    (await read(xlsxFile({ rows, merges: ['A1:A2', 'E1:F1'] }))).show('unit', 'rate', 'amount'),
    ['t|5|10'],
  );
});

test('arithmetic tells the rate from the amount where their headings do not', async () => {
  for (const headings of ['Price,Cost', 'Hinta,Yhteensä']) {
    const bill = await read(csvFile(`Ref,Description,Qty,Unit,${headings}`, '1,Sand,2,t,5,10'));
    assert.deepEqual(bill.show('rate', 'amount'), ['5|10']);
  }
});

test('a column of figures under an unknown heading is asked about, not dropped', async () => {
  const fieldAsked = async (header: string) =>
    (await refusalOf(read(csvFile(header, '1,Sand,2,t,5')))).question.field;
  assert.equal(await fieldAsked('Ref,Description,Qty,Unit,Hinta'), 'rate');
  assert.equal(await fieldAsked('Ref,Description,Määrä,Unit,Rate'), 'quantity');
});

test('a figure that cannot be read is refused by sheet, row and column', async () => {
  for (const [cell, cause] of [
    ['twelve', /"twelve" is not a number/],
    [{ error: '#REF!' }, /error #REF!/],
    [{ formula: '2*3' }, /saved without its result/],
    [{ value: 46143, format: 'd-mmm' }, /holds a date/],
  ]) {
    const { sheet, row, column, message } = await refusalOf(
      read(xlsxFile({ name: 'Bill', rows: [HEADER.split(','), [1, 'Sand', cell, 't', 5]] })),
    );
    assert.deepEqual([sheet, row, column], ['Bill', 2, 'Qty']);
    assert.match(message, cause);
  }
});

test('summaries, measurements and a blank form are passed over for the priced sheet', async () => {
  const sheet = (name: string, ...row) => ({ name, rows: [HEADER.split(','), [1, ...row]] });
  const sheets = [
    {
      name: 'Summary',
      rows: [
        ['Ref', 'Description', 'Amount'],
        [1, 'Ground floor', 10],
      ],
    },
    {
      name: 'Take-off',
      rows: [
        ['Ref', 'Description', 'Length', 'Qty'],
        [1, 'Trench', 2, 2],
      ],
    },
    sheet('Form', 'Sand', 2, 't'),
    sheet('Ground', 'Sand', 2, 't', 5, 10),
  ];
  assert.deepEqual((await read(xlsxFile(...sheets))).show('sheet'), ['Ground']);
  const path = xlsxFile(...sheets, sheet('Roof', 'Slate', 3, 'm2'));
  assert.deepEqual((await refusalOf(read(path))).choices, ['Ground', 'Roof', '*']);
  assert.deepEqual((await read(path, { sheet: '*' })).show('ref', 'section'), [
    '1|Ground',
    '1 (2)|Roof',
  ]);
});

test('any words in place of a number stay empty, and a mistyped number is refused', async () => {
  const { show, reading } = await read(
    csvFile(
      HEADER,
      'A,Doors,5,nr,Free issue,',
      'B,Locks,To be measured,nr,4,',
      'C,Fixings,5,nr,Deemed included,',
      'D,Samples,5,nr,FOC,',
      'E,Break out rock (rate only),1,m3,50,',
    ),
  );
  assert.deepEqual(show('kind', 'quantity', 'rate', 'amount'), [
    'measured|5||',
    'measured||4|',
    'included|5||',
    'included|5||',
    'rateOnly|1|50|',
  ]);
  assert.match(reading.notes[0], /Words in place of the rate .*row 2/);
  for (const rate of ['12O.5', 'about 12', 'nr', '#NAME?']) {
    const { status, row } = await refusalOf(
      read(csvFile(HEADER, 'A,Dig,2,m,3,6', `B,Fill,2,m,${rate},`)),
    );
    assert.deepEqual([status, row], [422, 3], rate);
  }
});

test('an item with its ref on the first row and its figures on the last is one item', async () => {
  const { show } = await read(
    csvFile(
      HEADER,
      ',Groundworks',
      'A,Trenches; maximum depth',
      ',1.00 m; from',
      ',reduced level,10,m3,2,20',
      'B,Hardcore bed',
      ',150 mm thick,1,m2,2,2',
      'C,Blinding,1,m2,2,2',
    ),
  );
  assert.deepEqual(show('ref', 'section', 'description'), [
    'A|Groundworks|Trenches; maximum depth 1.00 m; from reduced level',
    'B|Groundworks|Hardcore bed 150 mm thick',
    'C|Groundworks|Blinding',
  ]);
});

test('a numbered section with one item stays a section where items have no refs', async () => {
  const { show } = await read(
    csvFile(
      HEADER,
      '1,Ground works',
      ',Dig,2,m,1,2',
      ',Fill,3,m,1,3',
      '2,Roof works',
      ',Tile,4,m,1,4',
    ),
  );
  assert.deepEqual(show('section', 'description'), [
    'Ground works|Dig',
    'Ground works|Fill',
    'Roof works|Tile',
  ]);
});

test('c/f, b/f and an untitled summary are skipped, even where they add up wrongly, and what it adds counts', async () => {
  const { show, total } = await read(
    csvFile(
      HEADER,
      ',Ground',
      'A,Dig,10,m3,2,20',
      ',c/f,,,,25',
      ',b/f,,,,25',
      'B,Fill,5,m3,5,25',
      ',Total carried to summary,,,,45',
      '1,Ground,,,,45',
      ',Contingency 10%,,,,4.5',
    ),
  );
  assert.deepEqual([show('ref', 'section'), total], [['A|Ground', 'B|Ground', 'B (2)|'], '49.50']);
});
