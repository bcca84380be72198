import { gzipSync } from 'node:zlib';
import type { Response } from 'express';

/** A shorter reply crosses in one round trip as it is, and compressing it would only delay it. */
export const SHORTEST_COMPRESSED = 5 * 1024;

/** Up to this size, compressing takes less time than handing the work to another thread would. */
const LONGEST_COMPRESSED_IN_PLACE = 64 * 1024;

/** A longer reply is left to the compression middleware, so that it holds up no other request. */
export function sendJson(response: Response, reply: unknown) {
  const body = Buffer.from(JSON.stringify(reply));
  const isMiddling =
    body.length >= SHORTEST_COMPRESSED && body.length <= LONGEST_COMPRESSED_IN_PLACE;
  response.type('json');
  if (isMiddling && response.req.acceptsEncodings('gzip')) {
    response.set('Content-Encoding', 'gzip').send(gzipSync(body));
  } else {
    response.send(body);
  }
}
