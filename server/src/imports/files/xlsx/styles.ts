import { decodeXML } from 'entities';

import { formatOf } from '../numberFormat';
import type { NumberFormat } from '../sheet';
import type { ReadPart } from './archive';
import { isTrue } from './xml';

/** The built-in formats that matter, with their numbers in every language's Excel. */
const BUILT_IN_FORMATS = {
  '0.00': [2],
  '0%': [9, 10],
  'd-mmm': [16],
  'mmm-yy': [17],
  'yyyy-mm-dd': [14, 15, 22, 27, 28, 29, 30, 31, 36, 50, 51, 54, 57, 58],
  '[h]:mm': [20, 21, 46],
};

export interface CellStyle {
  format?: NumberFormat;
  isStruck: boolean;
}

/** Each cell style, as far as it bears on what a cell means. */
export async function readStyles(readPart: ReadPart, part: string): Promise<CellStyle[]> {
  const codes = new Map(
    Object.entries(BUILT_IN_FORMATS).flatMap(([code, ids]) => ids.map((id) => [`${id}`, code])),
  );
  const struckFonts = new Set<number>();
  const styles: CellStyle[] = [];
  let list = '';
  let font = -1;
  await readPart(part, {
    open(name, attributes) {
      if (name === 'numFmts' || name === 'fonts' || name === 'cellXfs') list = name;
      if (list === 'numFmts' && name === 'numFmt') {
        const { numFmtId = '', formatCode = '' } = attributes();
        codes.set(numFmtId, decodeXML(formatCode));
      }
      if (list === 'fonts' && name === 'font') font++;
      if (list === 'fonts' && name === 'strike' && isTrue(attributes().val ?? 'true')) {
        struckFonts.add(font);
      }
      if (list === 'cellXfs' && name === 'xf') {
        const { numFmtId = '', fontId } = attributes();
        const format = formatOf(codes.get(numFmtId));
        styles.push({ format, isStruck: struckFonts.has(Number(fontId)) });
      }
    },
    close(name) {
      if (name === list) list = '';
    },
  });
  return styles;
}
