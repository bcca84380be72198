import { posix } from 'node:path';

import { decodeXML } from 'entities';
import { isDateFormat } from 'numfmt';

import type { ReadPart } from './archive';
import { type FormattedNumber, textCell } from './sheet';
import { IMPORT_LIMITS } from '../limits';
import { tooLarge } from '../../http/errors';

/** The built-in formats that show a date, in every language's Excel. */
const DATE_FORMAT_IDS = [14, 15, 16, 17, 22, 27, 28, 29, 30, 31, 36, 50, 51, 54, 57, 58];
/** A format that may hold a code's zeros: 0000, 0.00, 00-000 or "A"000. */
const CODE_FORMAT = /^(?:"[^"\p{Sc}]*"|\\\p{L})*0[0 .\\/-]*0$/u;

export type NumberFormats = (FormattedNumber['format'] | undefined)[];

/** The parts that `part` points to; '' stands for the archive itself. */
export async function readRelations(readPart: ReadPart, part: string) {
  const { dir, base } = posix.parse(part);
  const relations: { id?: string; type: string; part: string }[] = [];
  await readPart(posix.join(dir, '_rels', `${base}.rels`), {
    open(name, attributes) {
      if (name !== 'Relationship') return;
      const { Id, Type = '', Target = '' } = attributes();
      const target = posix.resolve('/', dir, decodeXML(Target)).slice(1);
      relations.push({ id: Id, type: posix.basename(Type), part: target });
    },
  });
  return relations;
}

export async function readSheetList(readPart: ReadPart, part: string) {
  const sheets: { name: string; id?: string; hidden: boolean }[] = [];
  let startsIn1904 = false;
  await readPart(part, {
    open(name, attributes) {
      if (name === 'workbookPr') startsIn1904 ||= /^(1|true)$/.test(attributes().date1904 ?? '');
      if (name !== 'sheet') return;
      const all = attributes();
      sheets.push({
        name: textCell(decodeXML(all.name ?? '')) ?? `Sheet ${sheets.length + 1}`,
        id: Object.entries(all).find(([key]) => key.endsWith(':id'))?.[1],
        hidden: /hidden/i.test(all.state ?? ''),
      });
    },
  });
  return { sheets, startsIn1904 };
}

/** The number format of each cell style, where it bears on what a cell means. */
export async function readNumberFormats(readPart: ReadPart, part: string): Promise<NumberFormats> {
  const patterns = new Map(DATE_FORMAT_IDS.map((id) => [String(id), 'yyyy-mm-dd'])).set(
    '2',
    '0.00',
  );
  const formats: NumberFormats = [];
  let list = '';
  await readPart(part, {
    open(name, attributes) {
      if (name === 'numFmts' || name === 'cellXfs') list = name;
      if (list === 'numFmts' && name === 'numFmt') {
        const { numFmtId = '', formatCode = '' } = attributes();
        patterns.set(numFmtId, decodeXML(formatCode));
      }
      if (list === 'cellXfs' && name === 'xf') {
        const [positive = ''] = (patterns.get(attributes().numFmtId ?? '') ?? '').split(';');
        const pattern = positive.replace(/_./g, '');
        const isDate = /[dy]/i.test(pattern) && isDateFormat(pattern);
        formats.push(isDate || CODE_FORMAT.test(pattern) ? { pattern, isDate } : undefined);
      }
    },
    close(name) {
      if (name === list) list = '';
    },
  });
  return formats;
}

/** Workbooks write a control character as _x000D_. */
export function workbookText(raw: string): string | undefined {
  const text = textCell(
    raw.replace(/_x([0-9A-F]{4})_/g, (_, code: string) => String.fromCharCode(parseInt(code, 16))),
  );
  // A slice of a string keeps the whole alive, which here would be all the workbook's XML.
  return text && Buffer.from(text).toString();
}

export async function readSharedStrings(readPart: ReadPart, part: string) {
  const strings: (string | undefined)[] = [];
  let raw = '';
  let inText = false;
  let inPhonetics = false;
  await readPart(part, {
    open(name) {
      if (name === 'si') raw = '';
      if (name === 'rPh') inPhonetics = true;
      inText = name === 't' && !inPhonetics;
    },
    text(text) {
      if (inText) raw += text;
    },
    close(name) {
      inText = false;
      if (name === 'rPh') inPhonetics = false;
      if (name === 'si' && strings.push(workbookText(raw)) > IMPORT_LIMITS.cells) {
        throw tooLarge('The workbook holds too much text. Remove the sheets that are not needed.');
      }
    },
  });
  return strings;
}
