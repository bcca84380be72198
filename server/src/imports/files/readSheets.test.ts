import assert from 'node:assert/strict';
import { truncateSync } from 'node:fs';
import { test } from 'node:test';

import fc from 'fast-check';
import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';
import iconv from 'iconv-lite';
import Papa from 'papaparse';
import writeExcelFile from 'write-excel-file/node';

import { inventItems } from '../../../../dev/sample/rates/items';
import {
  csvFile,
  fileOf,
  refusalOf,
  workbookBytes,
  xlsxFile,
} from '../../../../test/support/tableFiles';
import { cellText } from '../cells/text';
import { IMPORT_LIMITS } from '../limits';
import { readSheets } from './readSheets';

async function textOf(path: string) {
  const { sheets } = await readSheets(path);
  return sheets[0].rows.map(({ cells }) => Array.from(cells, cellText));
}

const ROWS = [
  ['Code', 'Description', 'Unit', 'Rate'],
  ['A1', 'Façade render, two coats', 'm²', '£12,50'],
];

test('every separator, line ending and encoding gives the same cells', async () => {
  for (const separator of [',', ';', '\t', '|']) {
    for (const [encoding, addBOM, ending] of [
      ['utf8', false, '\n'],
      ['utf8', true, '\r'],
      ['utf16le', true, '\r\n'],
      ['utf16be', true, '\n'],
      ['windows-1252', false, '\r\n'],
    ]) {
      const lines = ROWS.map((row) =>
        row.map((cell) => (cell.includes(separator) ? `"${cell}"` : cell)).join(separator),
      );
      const path = fileOf(iconv.encode(lines.join(ending), encoding, { addBOM }));
      assert.deepEqual(await textOf(path), ROWS, `${separator} ${encoding}`);
    }
  }
});

test('a short file with one sign, or in another script, is read right', async () => {
  for (const [cell, ...encodings] of [
    ['m³', 'utf8', 'windows-1252'],
    ['Rate £12', 'utf8', 'windows-1252'],
    ['Επιστρώσεις δαπέδων', 'utf16', 'windows-1253'],
    ['Бетон для фундаментов', 'utf8', 'utf16', 'windows-1251'],
    ['现浇钢筋混凝土梁', 'utf16', 'gbk'],
  ]) {
    for (const encoding of encodings) {
      const path = fileOf(iconv.encode(`Code,Description\r\nA1,${cell}\r\n`, encoding));
      assert.deepEqual((await textOf(path))[1], ['A1', cell], encoding);
    }
  }
});

test('an accent that first appears late in a large file is read right', async () => {
  const text = `Code,Description,Unit,Rate\r\n${'A1,"Render to the walls",m,5\r\n'.repeat(8000)}B,Façade,m²,6`;
  for (const encoding of ['utf8', 'windows-1252']) {
    const { sheets } = await readSheets(fileOf(iconv.encode(text, encoding)));
    assert.deepEqual(sheets[0].rows.at(-1), {
      number: 8002,
      cells: ['B', 'Façade', 'm²', '6'],
      fields: 4,
    });
  }
});

test('the signs of an English cost book survive being saved as Windows-1252', async () => {
  const items = inventItems();
  await fc.assert(
    fc.asyncProperty(
      fc.nat(items.length - 1),
      fc.integer({ min: 1, max: 30 }),
      fc.constantFrom('', '£'),
      async (from, count, sign) => {
        const rows = items
          .slice(from, from + count)
          .map(({ code, description, unit, rate }) => [code, description, unit, sign + rate]);
        const text = Papa.unparse([['Code', 'Description', 'Unit', 'Rate'], ...rows]);
        assert.deepEqual((await textOf(fileOf(iconv.encode(text, 'windows-1252')))).slice(1), rows);
      },
    ),
    { seed: 5, numRuns: 60 },
  );
});

test('UTF-16 is read by its mark, whatever the script', async () => {
  const rows = [
    ['Κωδικός', 'Περιγραφή', 'Τιμή'],
    ...Array(20).fill(['A100', 'Χρωματισμοί τοίχων', '394.91']),
  ];
  for (const encoding of ['utf16le', 'utf16be']) {
    const path = fileOf(iconv.encode(rows.join('\r\n'), encoding, { addBOM: true }));
    assert.deepEqual(await textOf(path), rows);
  }
});

test('padding, line breaks and the wrapper of ="0010" are taken off', async () => {
  const path = csvFile('Code,Description', '"=""0010""","  Pipe 6"" \n long\u00a0 "');
  assert.deepEqual((await textOf(path))[1], ['0010', 'Pipe 6" long']);
});

test('a quotation mark left open is refused at its row', async () => {
  const refusal = await refusalOf(
    readSheets(csvFile('Code,Description,Rate', 'A,Sand,1', 'B,"Pipe,2', 'C,Lime,3')),
  );
  assert.deepEqual([refusal.status, refusal.row], [422, 3]);
});

test("another program's workbook keeps its codes' zeros and its dates", async () => {
  const row = [
    { value: 10, format: '0000' },
    { value: 2.1, format: '0.00' },
    { value: 2.125, format: '0.00' },
    { value: new Date('2026-05-11'), format: 'mm/dd/yyyy' },
    'Tom & "Jerry" <🧱>',
  ];
  const path = fileOf(await writeExcelFile([row]).toBuffer());
  assert.deepEqual(await textOf(path), [
    ['0010', '2.10', '2.125', '2026-05-11', 'Tom & "Jerry" <🧱>'],
  ]);
});

test('a workbook that counts days from 1904 gives the same dates', async () => {
  const bytes = workbookBytes(
    [{ rows: [[{ value: 44691, format: 'd mmm yy' }, { inline: 'Sand' }]] }],
    { date1904: true },
  );
  assert.deepEqual(await textOf(fileOf(bytes)), [['2026-05-11', 'Sand']]);
});

test('text in several runs is joined, without its phonetic guide', async () => {
  const parts = unzipSync(workbookBytes([{ rows: [['型', { inline: '型' }]] }]));
  const runs = '<r><t>型</t></r><r><t>枠</t></r><rPh><t>カタワク</t></rPh>';
  for (const name of Object.keys(parts)) {
    parts[name] = strToU8(strFromU8(parts[name]).replace('<t>型</t>', runs));
  }
  assert.deepEqual(await textOf(fileOf(zipSync(parts))), [['型枠', '型枠']]);
});

test('a hidden sheet is read only when it is named', async () => {
  const path = xlsxFile({ name: 'Old', hidden: true, rows: ROWS }, { name: 'New', rows: ROWS });
  const namesRead = async (name?: string) =>
    (await readSheets(path, { sheet: name })).sheets.map((sheet) => sheet.name);
  assert.deepEqual([await namesRead(), await namesRead('old ')], [['New'], ['Old']]);
  assert.deepEqual((await refusalOf(readSheets(path, { sheet: 'Other' }))).choices, ['Old', 'New']);
});

test('a file of another kind is told what to do', async () => {
  for (const [bytes, advice] of [
    [Buffer.from('d0cf11e0a1b11ae1', 'hex'), /save it as \.xlsx/],
    ['%PDF-1.7', /PDF/],
    ['<html><table>', /web page/],
    [workbookBytes([{ rows: ROWS }]).subarray(0, 400), /damaged/],
  ]) {
    const { status, message } = await refusalOf(readSheets(fileOf(bytes)));
    assert.equal(status, 422);
    assert.match(message, advice);
  }
});

test('a file past a limit is refused with that limit', async () => {
  const large = fileOf('');
  truncateSync(large, IMPORT_LIMITS.bytes + 1);
  const packed = Buffer.from(workbookBytes([{ rows: ROWS }]));
  packed.writeUInt32LE(IMPORT_LIMITS.unpackedBytes + 1, packed.indexOf('PK\x01\x02') + 24);
  for (const [path, limit] of [
    [large, /120 MB/],
    [fileOf(packed), /unpacks to more than 600 MB/],
    [fileOf('a\n'.repeat(IMPORT_LIMITS.rows + 1)), /600,000 rows/],
    [xlsxFile({ rows: Array(13_000).fill(['x'.repeat(9900)]) }), /120,000,000 characters/],
  ]) {
    const { status, message } = await refusalOf(readSheets(path));
    assert.equal(status, 413);
    assert.match(message, limit);
  }
});
