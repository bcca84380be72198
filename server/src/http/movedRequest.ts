import { Readable } from 'node:stream';
import { buffer } from 'node:stream/consumers';
import { parseJson } from '@quoin/contract/parseJson';
import type { Services } from '../services';
import type { MovedAnswer, MovedRequest } from '../threadCall';
import { explain, replyOf } from './errorHandler';
import { malformed } from './errors';
import type { FileReply } from './fileReply';
import { LongReply } from './longReply';
import type { Route } from './route';

// Checking, pricing and writing out thousands of lines would hold up every other request. So a
// request with a long body, or whose handler asks for it, is answered whole on a worker thread.

export const LONGEST_BODY_IN_PLACE = 256 * 1024;

function readLongBody(bytes: Uint8Array) {
  const body = parseJson(new TextDecoder().decode(bytes));
  if (body instanceof Object && !Array.isArray(body)) return body;
  throw malformed('The body is not a valid JSON object.');
}

function toJson(reply: unknown, prefersBrief: boolean) {
  if (reply instanceof Uint8Array) return reply;
  if (reply instanceof Readable) return buffer(reply);
  if (reply instanceof LongReply && !prefersBrief) return buffer(reply.pieces());
  return new TextEncoder().encode(JSON.stringify(reply instanceof LongReply ? reply.brief : reply));
}

/** Leaves the main thread only bytes to send. */
export async function answerMoved(
  services: Services,
  route: Route,
  { body, upload, prefersBrief = false, ...sent }: MovedRequest,
): Promise<MovedAnswer> {
  let position: number | undefined;
  try {
    const reply = await route.perform(services, {
      ...sent,
      body: body instanceof Uint8Array ? readLongBody(body) : body,
      receive: upload && (async () => upload),
      onPosition: (reached) => (position = reached),
    });
    const answer = { status: route.status, position };
    if (typeof route.reply === 'string') return { ...answer, file: reply as FileReply };
    return route.reply ? { ...answer, json: await toJson(reply, prefersBrief) } : answer;
  } catch (error) {
    const refusal = explain(error, services.logger);
    // A conflict carries the current record, which can be as long as any reply.
    if (refusal.status !== 409 || upload || typeof route.reply === 'string') throw refusal;
    return { status: 409, position, json: await toJson(replyOf(refusal), prefersBrief) };
  }
}
