import type { Readable } from 'node:stream';
import { isMainThread } from 'node:worker_threads';
import type { Endpoint, Parsed } from '@quoin/contract/endpoint';
import type { z } from 'zod';
import type { Identity } from '../accessTokens';
import type { Services } from '../services';
import { answerOnThread } from '../threadCall';
import type { Access, Applicant, Caller } from './access';
import { malformed, notFound, parse } from './errors';
import type { FileReply } from './fileReply';
import { hereOrOnThread } from './moveToThread';
import { admitOrRepeat } from './repeats';
import type { LongReply } from './longReply';
import { storeFor, type Store } from './store';
import type { Upload, UploadedFile } from './upload';

/** A call to a route, from the HTTP interface or from a page's form. */
export interface RouteRequest {
  user?: Identity;
  params?: unknown;
  query?: unknown;
  body?: unknown;
  idempotencyKey?: string;
  signal?: AbortSignal;
  /** Reads a multipart body. It is called only once the caller has been admitted. */
  receive?: () => Promise<Upload>;
  /** Told how far the project's log had got: on admission, and again after a write. */
  onPosition?(position: number): void;
  moveToThread?(): void;
}

interface Call<Declared extends Endpoint> extends Pick<Applicant, 'moveToThread'> {
  services: Services;
  params: Parsed<Declared, 'params'>;
  query: Parsed<Declared, 'query'>;
  body: Parsed<Declared, 'body'>;
  file: Declared extends { upload: object } ? UploadedFile : undefined;
  /** Aborts when the caller leaves. */
  signal: AbortSignal | undefined;
  store: Store;
}

type Answer<Declared extends Endpoint> = Declared extends { writesOwnJson: true }
  ? Uint8Array | Readable
  : Declared extends { brief: z.ZodType<infer Brief> }
    ? LongReply<Brief>
    : Declared extends { reply: z.ZodType<infer Json> }
      ? Json
      : Declared extends { reply: string }
        ? FileReply
        : void;

interface Handling<Declared extends Endpoint, Admitted extends Caller> {
  access: Access<Admitted>;
  handle(call: Admitted & Call<Declared>): Answer<Declared> | Promise<Answer<Declared>>;
}

export interface Route<Reply = unknown> extends Endpoint {
  access: Access;
  perform(services: Services, request: RouteRequest): Promise<Reply>;
}

/** Serves an endpoint. Roles, validation, idempotency and its description all follow from this. */
export function route<Declared extends Endpoint, Admitted extends Caller>(
  declared: Declared,
  { access, handle }: Handling<Declared, Admitted>,
): Route<Answer<Declared>> {
  return {
    ...declared,
    access,

    async perform(services, { user, idempotencyKey, receive, signal, onPosition, ...sent }) {
      const { moveToThread = () => {} } = sent;
      const params = declared.params && parse(declared.params, sent.params, notFound);
      const applicant = {
        user,
        params,
        query: sent.query ?? {},
        body: sent.body ?? {},
        moveToThread,
      };
      const admit = () => admitOrRepeat(services, access, applicant, idempotencyKey);
      const { caller, requireRepeat } = await admit();
      if (caller.project) onPosition?.(caller.project.logEnd.position);

      const query = declared.query && parse(declared.query, applicant.query, malformed);
      const { file, fields = applicant.body } = (await receive?.()) ?? {};
      // An upload can take an hour, and its sender may have been removed in that time.
      if (receive) await admit();
      const body = declared.body && parse(declared.body, fields);

      const { method, path } = declared;
      const content = { method, path, params, query, body, file: file?.digest };
      await requireRepeat?.(content);
      const write = { access, caller, key: idempotencyKey, content, signal, onPosition };
      const call = { ...caller, services, params, query, body, file, signal };
      const here = async (move: () => void) =>
        handle({ ...call, ...storeFor(services, write, move) } as Parameters<typeof handle>[0]);
      if (!file || !isMainThread) return here(moveToThread);

      // An upload cannot be received twice, so its file goes with it.
      return hereOrOnThread(here, async () => {
        const moved = {
          user,
          idempotencyKey,
          params: sent.params,
          query: sent.query,
          upload: { file, fields },
        };
        const { position, json } = await answerOnThread(services, declared, moved, signal);
        if (position !== undefined) onPosition?.(position);
        return json && JSON.parse(new TextDecoder().decode(json));
      });
    },
  };
}
