import { isAscii } from 'node:buffer';
import { createReadStream } from 'node:fs';
import { readFile } from 'node:fs/promises';

import iconv from 'iconv-lite';
import { chardet } from 'jschardet';

/** What spreadsheet programs save. Plain utf-16 is the detector's name for one with a mark. */
const ENCODINGS = `ascii utf-8 utf-16 utf-16-le utf-16-be cp1250 cp1251 cp1252 cp1253 cp1254 cp1255
  cp1256 cp1257 cp874 cp932 cp949 gb18030 big5hkscs`.split(/\s+/);
const BLOCK = 1024;

/** The detector reads only so far, and a large file's first accent may come much later. */
function withoutPlainStretch(bytes: Buffer): Buffer {
  let end = 0;
  while (end < bytes.length && isAscii(bytes.subarray(end, end + BLOCK))) end += BLOCK;
  return Buffer.concat([
    bytes.subarray(0, Math.min(end, BLOCK)),
    // The extra byte tells it that the last character may have been cut.
    bytes.subarray(end, end + chardet.DEFAULT_MAX_BYTES + 1),
  ]);
}

/** Null for a file that is not text. */
export async function encodingOf(path: string): Promise<string | null> {
  const bytes = withoutPlainStretch(await readFile(path));
  return chardet.detect(bytes, { includeEncodings: ENCODINGS }).encoding;
}

export async function* textChunks(path: string, encoding: string): AsyncGenerator<string> {
  const decoder = iconv.getDecoder(encoding);
  let afterReturn = false;
  for await (const bytes of createReadStream(path) as AsyncIterable<Buffer>) {
    const text = decoder.write(bytes);
    // Lines of one file can end in different ways, and the parser takes only one.
    yield (afterReturn ? text.replace(/^\n/, '') : text).replace(/\r\r\n|\r\n?/g, '\n');
    afterReturn = text.endsWith('\r');
  }
  yield `${decoder.end() ?? ''}\n`;
}
