import { decodeXML } from 'entities';
import { isDateFormat } from 'numfmt';

import type { FormattedNumber } from '../sheet';
import type { ReadPart } from './archive';

/** The built-in formats that show a date, in every language's Excel. */
const DATE_FORMAT_IDS = [14, 15, 16, 17, 22, 27, 28, 29, 30, 31, 36, 50, 51, 54, 57, 58];
const BUILT_IN_CODES = new Map(DATE_FORMAT_IDS.map((id) => [`${id}`, 'yyyy-mm-dd'])).set(
  '2',
  '0.00',
);
/** A format that may hold a code's zeros: 0000, 0.00, 00-000 or "A"000. */
const CODE_FORMAT = /^(?:"[^"\p{Sc}]*"|\\\p{L})*0[0 .\\/-]*0$/u;

export type NumberFormats = (FormattedNumber['format'] | undefined)[];

function formatOf(code = ''): NumberFormats[number] {
  const [positive = ''] = code.split(';');
  const pattern = positive.replace(/_./g, '');
  const isDate = /[dy]/i.test(pattern) && isDateFormat(pattern);
  return isDate || CODE_FORMAT.test(pattern) ? { pattern, isDate } : undefined;
}

/** The number format of each cell style, where it bears on what a cell means. */
export async function readNumberFormats(readPart: ReadPart, part: string): Promise<NumberFormats> {
  const codes = new Map(BUILT_IN_CODES);
  const formats: NumberFormats = [];
  let list = '';
  await readPart(part, {
    open(name, attributes) {
      if (name === 'numFmts' || name === 'cellXfs') list = name;
      if (list === 'numFmts' && name === 'numFmt') {
        const { numFmtId = '', formatCode = '' } = attributes();
        codes.set(numFmtId, decodeXML(formatCode));
      }
      if (list === 'cellXfs' && name === 'xf') {
        formats.push(formatOf(codes.get(attributes().numFmtId ?? '')));
      }
    },
    close(name) {
      if (name === list) list = '';
    },
  });
  return formats;
}
