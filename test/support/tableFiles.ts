import assert from 'node:assert/strict';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import type { ImportQuestion } from '@quoin/contract/imports';
import { ApiError } from '@quoin/server/http/errors';
import { columnLetter } from '@quoin/server/imports/layout/grid';
import { zipSync } from 'fflate';

const folder = mkdtempSync(join(tmpdir(), 'quoin-tables-'));
process.on('exit', () => rmSync(folder, { recursive: true }));
let files = 0;

/** The path of a new file with this content. */
export function fileOf(content: string | Uint8Array): string {
  const path = join(folder, String(++files));
  writeFileSync(path, content);
  return path;
}

export const csvFile = (...lines: string[]) => fileOf(lines.join('\n'));

export type TestCell =
  | string
  | number
  | null
  | { value?: number; format?: string; formula?: string; error?: string }
  | { inline: string; isStruck?: boolean };

export interface TestSheet {
  name?: string;
  hidden?: boolean;
  merges?: string[];
  rows: TestCell[][];
}

const escaped = (text: string) => text.replace(/[&<>"]/g, (sign) => `&#${sign.charCodeAt(0)};`);

function relationsXml(targets: [type: string, target: string][]) {
  const types = 'http://schemas.openxmlformats.org/officeDocument/2006/relationships';
  const lines = targets.map(
    ([type, target], id) =>
      `<Relationship Id="r${id}" Type="${types}/${type}" Target="${target}"/>`,
  );
  return `<Relationships>${lines.join('')}</Relationships>`;
}

/** Written by hand, since workbook writers offer no error cells, hidden sheets or stale formulas. */
export function workbookBytes(sheets: TestSheet[], { date1904 = false } = {}): Uint8Array {
  const strings = new Map<string, number>();
  const formats = new Map([
    ['General', 0],
    ['@', 1],
  ]);
  const indexIn = (list: Map<string, number>, key: string) =>
    list.get(key) ?? list.set(key, list.size).size - 1;

  function cellXml(cell: TestCell, address: string) {
    if (cell === null || cell === '') return '';
    if (typeof cell === 'number') return `<c r="${address}"><v>${cell}</v></c>`;
    if (typeof cell === 'string')
      return `<c r="${address}" t="s"><v>${indexIn(strings, cell)}</v></c>`;
    if ('inline' in cell)
      return `<c r="${address}" t="inlineStr" s="${cell.isStruck ? 1 : 0}"><is><t>${escaped(cell.inline)}</t></is></c>`;
    const kind = cell.error ? 't="e"' : `s="${indexIn(formats, cell.format ?? 'General')}"`;
    const formula = cell.formula ? `<f>${cell.formula}</f>` : '';
    return `<c r="${address}" ${kind}>${formula}<v>${cell.error ?? cell.value ?? ''}</v></c>`;
  }

  const parts: Record<string, string> = {};
  const entries = sheets.map(({ name, hidden, merges = [], rows }, id) => {
    const data = rows.map((cells, index) => {
      const xml = cells.map((cell, column) => cellXml(cell, columnLetter(column) + (index + 1)));
      return `<row r="${index + 1}">${xml.join('')}</row>`;
    });
    const merged = merges.map((range) => `<mergeCell ref="${range}"/>`).join('');
    parts[`xl/worksheets/${id}.xml`] =
      `<worksheet><sheetData>${data.join('')}</sheetData><mergeCells>${merged}</mergeCells></worksheet>`;
    return `<sheet name="${escaped(name ?? `Sheet${id + 1}`)}" r:id="r${id}" state="${hidden ? 'hidden' : 'visible'}"/>`;
  });
  const numberFormats = [...formats].map(
    ([code, id]) => `<numFmt numFmtId="${164 + id}" formatCode="${escaped(code)}"/>`,
  );
  const styles = [...formats.values()].map(
    (id) => `<xf numFmtId="${164 + id}" fontId="${id === 1 ? 1 : 0}"/>`,
  );
  const texts = [...strings.keys()].map((text) => `<si><t>${escaped(text)}</t></si>`);
  Object.assign(parts, {
    '_rels/.rels': relationsXml([['officeDocument', 'xl/workbook.xml']]),
    'xl/_rels/workbook.xml.rels': relationsXml([
      ...sheets.map((_, id): [string, string] => ['worksheet', `worksheets/${id}.xml`]),
      ['styles', 'styles.xml'],
      ['sharedStrings', '/xl/sharedStrings.xml'],
    ]),
    'xl/workbook.xml': `<workbook><workbookPr date1904="${date1904}"/><sheets>${entries.join('')}</sheets></workbook>`,
    'xl/styles.xml': `<styleSheet><numFmts>${numberFormats.join('')}</numFmts><fonts><font/><font><strike/></font></fonts><cellXfs>${styles.join('')}</cellXfs></styleSheet>`,
    'xl/sharedStrings.xml': `<sst>${texts.join('')}</sst>`,
  });
  const bytes = Object.entries(parts).map(([name, xml]) => [name, Buffer.from(xml)]);
  return zipSync(Object.fromEntries(bytes), { level: 1 });
}

export const xlsxFile = (...sheets: TestSheet[]) => fileOf(workbookBytes(sheets));

/** The refusal that a reading ends in. */
export async function refusalOf(reading: Promise<unknown>) {
  const error: unknown = await reading.then(
    (result) => assert.fail(`The file was read: ${JSON.stringify(result).slice(0, 600)}`),
    (thrown: unknown) => thrown,
  );
  if (!(error instanceof ApiError)) throw error;
  const details = error.details as {
    sheet?: string;
    row?: number;
    column?: string;
    question?: ImportQuestion;
  };
  const choices = details.question?.choices.map(({ value }) => value);
  return { status: error.status, message: error.message, ...details, choices };
}
