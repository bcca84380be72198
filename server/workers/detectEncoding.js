import { readFile } from 'node:fs/promises';
import { chardet } from 'jschardet';

/**
 * What spreadsheet programs save. Plain utf-16 is the detector's name for one with a mark.
 * Windows-1250 and 1257 are left out: with them, an English file's m³ and £ often become mł and Ł.
 */
const includeEncodings = `ascii utf-8 utf-16 utf-16-le utf-16-be cp1251 cp1252 cp1253 cp1254 cp1255
  cp1256 cp874 cp932 cp949 gb18030 big5hkscs`.split(/\s+/);

/** @param {string} path */
export default async function detectEncoding(path) {
  // A file's first accent may be in its last row.
  const maxBytes = Number.MAX_SAFE_INTEGER;
  return chardet.detect(await readFile(path), { includeEncodings, maxBytes }).encoding;
}
