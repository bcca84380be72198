import { MAX_PAGE_SIZE, pageSchema, type Page } from '@quoin/contract/common';
import type { AxiosProgressEvent, AxiosRequestConfig } from 'axios';
import type { z } from 'zod';
import type { Clock } from '@/lib/clock';
import { isFileOfType, type FileType } from '@/lib/fileTypes';
import { ignore } from '@/lib/tasks';
import { ApiError, isApiError } from './apiError';
import { json, noContent, TIMEOUT_MS, type Http, type Reader } from './http';

const DOWNLOAD_TIMEOUT_MS = 30_000;
const SOCKET_BUFFER_BYTES = 500_000;
const SLOWEST_BYTES_PER_MS = 5;

/** Progress counts what the socket has taken, which a weak signal then drains with no event. */
const stallMs = (bytesTaken: number) =>
  TIMEOUT_MS + Math.min(bytesTaken, SOCKET_BUFFER_BYTES) / SLOWEST_BYTES_PER_MS;

interface CallOptions {
  params?: Record<string, string | number | undefined>;
  signal?: AbortSignal;
  idempotencyKey?: string;
}

interface UploadOptions extends CallOptions {
  onProgress(fraction: number): void;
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
    { idempotencyKey, params, signal }: CallOptions,
    send: (request: AxiosRequestConfig) => Promise<Data>,
  ) {
    for (let tries = 0; tries < 2; tries++) {
      const access = await credentials.access();
      const headers = {
        Authorization: `Bearer ${access.token}`,
        'Idempotency-Key': idempotencyKey,
      };
      try {
        return await send({ headers, params, signal });
      } catch (error) {
        if (!isApiError(error, 'unauthorised')) throw error;
        credentials.noteRefused(access);
      }
    }
    // The server turned down a token that it has just issued, which is no reason to sign out.
    throw new ApiError('fault');
  }

  function call<Data>(request: AxiosRequestConfig, read: Reader<Data>, options: CallOptions = {}) {
    return authorised(options, (common) => http.send({ ...common, ...request }, read));
  }

  function get<Data>(url: string, schema: z.ZodType<Data>, options?: CallOptions) {
    return call({ url }, json(schema), options);
  }

  return {
    get,

    /** Reads every page of a list. */
    async list<Item>(url: string, item: z.ZodType<Item>, options?: CallOptions) {
      const schema = pageSchema(item);
      const items: Item[] = [];
      let cursor: string | undefined;
      do {
        const params = { ...options?.params, limit: MAX_PAGE_SIZE, cursor };
        const page: Page<Item> = await get(url, schema, { ...options, params });
        items.push(...page.items);
        cursor = page.nextCursor ?? undefined;
      } while (cursor);
      return items;
    },

    post<Data>(url: string, schema: z.ZodType<Data>, data: unknown, options?: CallOptions) {
      return call({ method: 'POST', url, data }, json(schema), options);
    },

    async delete(url: string, options?: CallOptions) {
      await call({ method: 'DELETE', url }, noContent, options);
    },

    /** Takes as long as it needs, and gives up only once it has stopped moving. */
    upload<Data>(url: string, schema: z.ZodType<Data>, data: FormData, options: UploadOptions) {
      return authorised(options, async (common) => {
        const stall = new AbortController();
        const abort = () => stall.abort();
        let cancelTimer = clock.after(TIMEOUT_MS, abort);
        let noteProgress = ({ loaded, progress = 0 }: AxiosProgressEvent) => {
          cancelTimer();
          cancelTimer = clock.after(stallMs(loaded), abort);
          options.onProgress(progress);
        };
        if (options.signal?.aborted) abort();
        options.signal?.addEventListener('abort', abort);
        const request: AxiosRequestConfig = {
          ...common,
          method: 'POST',
          url,
          data,
          timeout: 0,
          signal: stall.signal,
          onUploadProgress: (event) => noteProgress(event),
        };
        try {
          return await http.send(request, json(schema));
        } finally {
          noteProgress = ignore;
          cancelTimer();
        }
      });
    },

    download(url: string, type: FileType, options?: CallOptions) {
      return call(
        { url, responseType: 'arraybuffer', timeout: DOWNLOAD_TIMEOUT_MS },
        ({ data }) => {
          const bytes = new Uint8Array(data as ArrayBuffer);
          return isFileOfType(bytes, type) ? bytes : undefined;
        },
        options,
      );
    },
  };
}
