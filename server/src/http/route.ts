import { idField } from '@quoin/contract/common';
import type { Transaction } from 'sequelize';
import { z } from 'zod';
import type { Identity } from '../auth/accessTokens';
import { markProjectChanged } from '../projects/activity';
import type { Services } from '../services';
import type { Access, Caller } from './access';
import { malformed, notFound, parse } from './errors';
import type { FileReply } from './fileReply';
import { runOnce } from './idempotency';
import type { Upload, UploadedFile } from './upload';

/** A call to a route, from the HTTP interface or from a page's form. */
export interface RouteRequest {
  user?: Identity;
  params?: unknown;
  query?: unknown;
  body?: unknown;
  idempotencyKey?: string;
  /** Reads a multipart body. It is called only once the caller has been admitted. */
  receive?: () => Promise<Upload>;
}

interface Call<Params, Query, Body, File> {
  services: Services;
  params: Params;
  query: Query;
  body: Body;
  file: File;
  /**
   * Runs a write in a transaction, once for each Idempotency-Key. A repeat skips `work` and gets
   * its first result, so that must be plain JSON. Call it at most once, and pass `transaction` to
   * every query inside.
   */
  store<Result>(work: (transaction: Transaction) => Promise<Result>): Promise<Result>;
}

interface UploadLimit {
  maxBytes: number;
}

/** A JSON reply's schema, a file's content type, or nothing for a 204. */
type ReplyKind = z.ZodType | string | undefined;

type ReplyOf<Kind> = Kind extends z.ZodType
  ? z.output<Kind>
  : Kind extends string
    ? FileReply
    : void;

interface Declaration<Admitted extends Caller, Params, Query, Body, Limit, Kind> {
  method: 'get' | 'post' | 'put' | 'patch' | 'delete';
  path: string;
  summary: string;
  access: Access<Admitted>;
  /** Needed only for parameters other than `:id`. */
  params?: z.ZodType<Params>;
  query?: z.ZodType<Query>;
  /** The JSON body, or the text fields of a multipart one. */
  body?: z.ZodType<Body>;
  /** Makes the body multipart, with one file in the field `file`. */
  upload?: Limit;
  /** 200 by default, or 204 where there is no reply. */
  status?: number;
  reply?: Kind;
}

export interface Route<Reply = unknown> extends Declaration<
  Caller,
  unknown,
  unknown,
  unknown,
  UploadLimit | undefined,
  ReplyKind
> {
  status: number;
  perform(services: Services, request: RouteRequest): Promise<Reply>;
}

export const idParams = z.object({ id: idField() });

function storeFor(
  { db }: Services,
  { user, project }: Caller,
  key: string | undefined,
  content: object,
) {
  return <Result>(work: (transaction: Transaction) => Promise<Result>) =>
    db.transaction((transaction) => {
      const write = async () => {
        const result = await work(transaction);
        if (project) await markProjectChanged(db, project.id, transaction);
        return result;
      };
      return user && key
        ? runOnce(db, transaction, { userId: user.id, key, content }, write)
        : write();
    });
}

/** Declares a call once. Roles, validation, idempotency and its description all follow from it. */
export function route<
  Admitted extends Caller,
  Params = z.output<typeof idParams>,
  Query = undefined,
  Body = undefined,
  Limit extends UploadLimit | undefined = undefined,
  Kind extends ReplyKind = undefined,
>({
  handle,
  ...declared
}: Declaration<Admitted, Params, Query, Body, Limit, Kind> & {
  handle(
    call: Admitted &
      Call<Params, Query, Body, Limit extends UploadLimit ? UploadedFile : undefined>,
  ): ReplyOf<Kind> | Promise<ReplyOf<Kind>>;
}): Route<ReplyOf<Kind>> {
  const paramsSchema = declared.params ?? (declared.path.includes(':id') ? idParams : undefined);

  return {
    ...declared,
    params: paramsSchema,
    status: declared.status ?? (declared.reply ? 200 : 204),

    async perform(services, { user, idempotencyKey, receive, ...sent }) {
      const params = paramsSchema && parse(paramsSchema, sent.params, notFound);
      const applicant = { user, params, query: sent.query ?? {}, body: sent.body ?? {} };
      const caller = await declared.access.admit(services, applicant);

      const query = declared.query && parse(declared.query, applicant.query, malformed);
      const { file, fields = applicant.body } = (await receive?.()) ?? {};
      const body = declared.body && parse(declared.body, fields);

      const { method, path } = declared;
      const content = { method, path, params, query, body, file: file?.digest };
      // What a viewer may store, such as a question to the assistant, is no change to the project.
      const project = declared.access.needs === 'viewer' ? undefined : caller.project;
      const store = storeFor(services, { user, project }, idempotencyKey, content);
      const call = { ...caller, services, params, query, body, file, store };
      return handle(call as Parameters<typeof handle>[0]);
    },
  };
}
