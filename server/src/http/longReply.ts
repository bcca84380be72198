import { Readable } from 'node:stream';
import { pipeline } from 'node:stream/promises';
import type { Request, Response } from 'express';
import { createTurns } from '../turns';
import { whenCallerLeaves } from './callerLeft';

/** A JSON reply that can be too long to hold in memory, and so is written a piece at a time. */
export class LongReply<Brief = unknown> {
  constructor(
    /** The same without its long parts, for a caller who sends `Prefer: return=minimal`. */
    readonly brief: Brief,
    readonly pieces: () => AsyncIterable<string>,
  ) {}

  /** An object that has these fields, and this reply as one more. */
  within(fields: object, name: string) {
    const { brief, pieces } = this;
    return new LongReply({ ...fields, [name]: brief }, async function* () {
      yield `${openObject({ ...fields, [name]: undefined })}"${name}":`;
      yield* pieces();
      yield '}';
    });
  }
}

/** The JSON of an object that has fields, left open for more. */
export const openObject = (fields: object) => `${JSON.stringify(fields).slice(0, -1)},`;

export const prefersBrief = (request: Request) =>
  /\breturn=minimal\b/.test(request.get('Prefer') ?? '');

const making = createTurns(1);

/** Many long replies at once would take every connection, and most of the main thread's time. */
async function* inTurn(pieces: AsyncIterable<string>, signal: AbortSignal) {
  const iterator = pieces[Symbol.asyncIterator]();
  for (;;) {
    const next = await making.take(signal, () => iterator.next());
    if (next.done) return;
    yield next.value;
  }
}

/** The compressor would otherwise hold back megabytes. */
async function* flushed(parts: Readable, response: Response) {
  for await (const part of parts) {
    yield part;
    response.flush();
  }
}

function sendPieces(response: Response, pieces: AsyncIterable<unknown>) {
  return pipeline(pieces, response.type('json')).catch((error: NodeJS.ErrnoException) => {
    // A caller who hangs up is no fault.
    if (error.code !== 'ERR_STREAM_PREMATURE_CLOSE') throw error;
  });
}

/** Bytes, or a stream of them, are JSON that has been written already. */
export async function sendJson(response: Response, reply: unknown) {
  if (reply instanceof Uint8Array) response.type('json').send(reply);
  else if (reply instanceof Readable) await sendPieces(response, flushed(reply, response));
  else if (!(reply instanceof LongReply)) response.json(reply);
  else if (prefersBrief(response.req)) response.json(reply.brief);
  else await sendPieces(response, inTurn(reply.pieces(), whenCallerLeaves(response)));
}
