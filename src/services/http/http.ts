import { errorSchema } from '@quoin/contract/common';
import type { Endpoint, JsonReply } from '@quoin/contract/endpoint';
import axios, { type AxiosProgressEvent, type AxiosRequestConfig, type AxiosResponse } from 'axios';
import { z } from 'zod';
import type { Clock } from '@/lib/clock';
import type { Network } from '../device/device';
import { ApiError, kindOfStatus } from './apiError';
import { addressOf, type AnyCall, type Call } from './call';
import { createConnection } from './connection';

export const TIMEOUT_MS = 20_000;

const healthSchema = z.object({ status: z.literal('ok') });

/** Gives what a successful reply holds, or undefined if it is not the reply that was asked for. */
export type Reader<Data> = (response: AxiosResponse<unknown>) => Data | undefined;

/** Reads the JSON that an endpoint promises, or its lack of any. */
export function replyOf<Declared extends Endpoint>({ reply, brief, status }: Declared) {
  const read: Reader<unknown> = (response) => {
    if (typeof reply === 'object') return (brief ?? reply).safeParse(response.data).data;
    return response.status === status ? null : undefined;
  };
  return read as Reader<JsonReply<Declared>>;
}

export function requestOf(endpoint: Endpoint, call: AnyCall): AxiosRequestConfig {
  const { params, query, body, signal } = call;
  const url = addressOf(endpoint, { params });
  return { method: endpoint.method, url, params: query, data: body, signal };
}

function errorBody({ data, config }: AxiosResponse) {
  try {
    const isBytes = config.responseType === 'arraybuffer';
    return errorSchema.parse(isBytes ? JSON.parse(new TextDecoder().decode(data)) : data);
  } catch {
    return undefined;
  }
}

export type Http = ReturnType<typeof createHttp>;

/** The app's one axios instance. It believes no reply that it cannot read as our server's. */
export function createHttp(serverUrl: string, network: Network, clock: Clock) {
  const client = axios.create({
    baseURL: serverUrl,
    allowAbsoluteUrls: false,
    adapter: network.adapter,
    timeout: TIMEOUT_MS,
    validateStatus: null,
  });

  const connection = createConnection(
    () =>
      client.get('/health').then(
        ({ data }) => healthSchema.safeParse(data).success,
        () => false,
      ),
    clock,
  );

  async function send<Data>(request: AxiosRequestConfig, read: Reader<Data>): Promise<Data> {
    const wasServerThere = connection.watch();
    const response = await client.request(request).catch(() => {
      if (!request.signal?.aborted) void connection.check();
      throw new ApiError('unreachable');
    });
    const { status } = response;

    const data = status >= 200 && status < 300 ? read(response) : undefined;
    if (data !== undefined) {
      connection.noteAnswer();
      return data;
    }

    const body = status >= 400 ? errorBody(response) : undefined;
    if (body) connection.noteAnswer();
    // A login page or a proxy can answer with any status. It counts only if our server is there.
    else if (!(await wasServerThere())) throw new ApiError('unreachable');
    throw new ApiError(kindOfStatus(status), { ...body, status });
  }

  return {
    connection,
    send,
    urlOf: (request: AxiosRequestConfig) => client.getUri(request),
    /** axios caps its own count at the total, so this starts from the platform's. */
    bytesSent: ({ loaded, event }: AxiosProgressEvent): number =>
      (event?.loaded ?? loaded) / network.uploadCounts,
    /** For the calls that need no token. */
    call: <Declared extends Endpoint>(endpoint: Declared, call: Call<Declared>) =>
      send(requestOf(endpoint, call), replyOf(endpoint)),
  };
}
