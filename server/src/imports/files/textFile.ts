import { createReadStream } from 'node:fs';
import { join } from 'node:path';

import iconv from 'iconv-lite';
import { Piscina } from 'piscina';

import { serverFolder } from '../../paths';

/** A large file takes the detector seconds, so it has a thread of its own while files come in. */
const detector = new Piscina<string, string | null>({
  filename: join(serverFolder('workers'), 'detectEncoding.js'),
  minThreads: 0,
  maxThreads: 1,
  idleTimeout: 10_000,
});

/** Null for a file that is not text. */
export function encodingOf(path: string) {
  return detector.run(path);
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
