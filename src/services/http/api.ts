import { POSITION_HEADER } from '@quoin/contract/changes';
import { ALREADY_SAVED, MAX_PAGE_SIZE, type Page } from '@quoin/contract/common';
import type { Endpoint, JsonReply } from '@quoin/contract/endpoint';
import type { AxiosProgressEvent, AxiosRequestConfig } from 'axios';
import type { Clock } from '@/lib/clock';
import { isFileOfType, type FileType } from '@/lib/fileTypes';
import type { Download, Downloaded } from '../device/folder';
import { ApiError, isApiError, kindOfStatus } from './apiError';
import type { AnyCall, Call, ItemOf, ListEndpoint } from './call';
import { replyOf, requestOf, TIMEOUT_MS, type Http, type Reader } from './http';
import { untilStalled } from './stall';

const REPORT_TIMEOUT_MS = 30_000;
const SOCKET_BUFFER_BYTES = 500_000;
const SLOWEST_BYTES_PER_MS = 5;

/** Progress counts what the socket has taken, which a weak signal then drains with no event. */
const stallMs = (bytesTaken: number) =>
  TIMEOUT_MS + Math.min(bytesTaken, SOCKET_BUFFER_BYTES) / SLOWEST_BYTES_PER_MS;

export interface Written<Reply> {
  reply: Reply;
  /** Of the write in its project's log, or 0 if the server does not say. */
  position: number;
}

export interface ServerFile<Declared extends Endpoint = Endpoint> {
  endpoint: Declared;
  call: Call<Declared>;
  type: FileType;
}

export interface Upload {
  /** Adds the file to the form that holds the body's fields. */
  attach(form: FormData): Promise<void>;
  onProgress(fraction: number): void;
}

function writtenOf<Declared extends Endpoint>(
  endpoint: Declared,
): Reader<Written<JsonReply<Declared>>> {
  return (response) => {
    const reply = replyOf(endpoint)(response);
    const position = response.headers[POSITION_HEADER.toLowerCase()];
    if (reply !== undefined) return { reply, position: Number(position) || 0 };
    // Only our server gives a position. It repeats a reply as the release that made it had it.
    if (position !== undefined) throw new ApiError('refused', { code: ALREADY_SAVED });
    return undefined;
  };
}

export interface Access {
  token: string;
  renewAt: number;
}

/** Where one user's access tokens come from. */
export interface AccessSource {
  access(): Promise<Access>;
  noteRefused(refused: Access): void;
  close(): Promise<void>;
}

export type Api = ReturnType<typeof createApi>;

/** The server as one user calls it. Each call gives checked data or throws an `ApiError`. */
export function createApi(http: Http, credentials: AccessSource, clock: Clock) {
  async function authorised<Data>(
    endpoint: Endpoint,
    call: AnyCall,
    send: (request: AxiosRequestConfig) => Promise<Data>,
  ) {
    for (let tries = 0; tries < 2; tries++) {
      const access = await credentials.access();
      const headers = {
        Authorization: `Bearer ${access.token}`,
        'Idempotency-Key': call.idempotencyKey,
        Prefer: endpoint.brief && 'return=minimal',
      };
      try {
        return await send({ ...requestOf(endpoint, call), headers });
      } catch (error) {
        if (!isApiError(error, 'unauthorised')) throw error;
        credentials.noteRefused(access);
      }
    }
    // The server turned down a token that it has just issued, which is no reason to sign out.
    throw new ApiError('fault');
  }

  const send = <Data>(endpoint: Endpoint, call: AnyCall, read: Reader<Data>) =>
    authorised(endpoint, call, (request) => http.send(request, read));

  return {
    call: <Declared extends Endpoint>(endpoint: Declared, call: Call<Declared>) =>
      send(endpoint, call, replyOf(endpoint)),

    write: <Declared extends Endpoint>(endpoint: Declared, call: Call<Declared>) =>
      send(endpoint, call, writtenOf(endpoint)),

    /** Reads every page of a list. */
    async list<Declared extends ListEndpoint>(endpoint: Declared, call: Call<Declared> & AnyCall) {
      const read = replyOf(endpoint) as Reader<Page<ItemOf<Declared>>>;
      const items: ItemOf<Declared>[] = [];
      let cursor: string | undefined;
      do {
        const query = { ...call.query, limit: MAX_PAGE_SIZE, cursor };
        const page: Page<ItemOf<Declared>> = await send(endpoint, { ...call, query }, read);
        items.push(...page.items);
        cursor = page.nextCursor ?? undefined;
      } while (cursor);
      return items;
    },

    async upload<Declared extends Endpoint>(
      endpoint: Declared,
      call: Call<Declared> & AnyCall,
      { attach, onProgress }: Upload,
    ) {
      const data = new FormData();
      for (const [field, value] of Object.entries(call.body ?? {}))
        data.append(field, String(value));
      await attach(data);

      return authorised(endpoint, call, (request) =>
        untilStalled(clock, call.signal, (signal, moved) => {
          function onUploadProgress(event: AxiosProgressEvent) {
            const sent = http.bytesSent(event);
            if (moved(stallMs(sent))) onProgress(Math.min(sent / (event.total ?? Infinity), 1));
          }
          const upload = { data, timeout: 0, signal, onUploadProgress };
          return http.send({ ...request, ...upload }, writtenOf(endpoint));
        }),
      );
    },

    /** Has `save` fetch a stored file to the disk, unless that has no room for it. */
    async downloadWith(
      save: (download: Download) => Promise<Downloaded>,
      { endpoint, call, type }: ServerFile,
    ) {
      const { connection } = http;
      connection.requireOnline();
      return authorised(endpoint, call, async (request) => {
        const wasServerThere = connection.watch();
        const url = http.urlOf(request);
        const headers = { Authorization: String(request.headers?.Authorization) };
        const result = await untilStalled(clock, call.signal, (signal, moved) =>
          save({ url, headers, type, signal, onProgress: () => moved() }),
        );
        if (result === 'stored' || result === 'noRoom') return;
        const isServer = !call.signal?.aborted && (await wasServerThere());
        if (!isServer || result === 'cut') throw new ApiError('unreachable');
        if (result === 'wrongType') throw new ApiError('fault');
        throw new ApiError(kindOfStatus(result), { status: result });
      });
    },

    /** For a file that the server makes when asked, which it may refuse with a reason. */
    report<Declared extends Endpoint>(endpoint: Declared, call: Call<Declared>, type: FileType) {
      const asBytes = { responseType: 'arraybuffer', timeout: REPORT_TIMEOUT_MS } as const;
      return authorised(endpoint, call, (request) =>
        http.send({ ...request, ...asBytes }, ({ data }) => {
          const bytes = new Uint8Array(data as ArrayBuffer);
          return isFileOfType(bytes, type) ? bytes : undefined;
        }),
      );
    },
  };
}
