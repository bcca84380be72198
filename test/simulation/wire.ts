import axios, { type InternalAxiosRequestConfig } from 'axios';
import { createTurns } from '@/lib/tasks';
import { settle } from '../core/support/fakeClock';

/**
 * Takes the phones' requests to the real server one at a time, so that a history plays the same
 * way each time, and notes each write that the server stores.
 */
export function createWire() {
  const overHttp = axios.getAdapter('http');
  const inTurn = createTurns();
  let underWay = 0;

  const wire = {
    /** The first reply under each key, in the order that the server stored them. */
    stored: new Map<string, unknown>(),
    /** The statuses of 500 and up, and any key that came back with other content. */
    faults: [] as string[],
    pageBytes: 0,

    async deliver(request: InternalAxiosRequestConfig) {
      const { url, params, headers } = request;
      if (url === '/health') return { status: 200, data: { status: 'ok' } };
      const query = url.endsWith('/changes') ? { ...params, maxBytes: wire.pageBytes } : params;
      underWay++;
      // A request that has left the phone arrives, even if the phone then gives it up.
      const reply = await inTurn(() =>
        overHttp({ ...request, params: query, signal: undefined, timeout: 0 }),
      ).finally(() => underWay--);

      const key = headers['Idempotency-Key'];
      if (key && reply.status < 300 && !wire.stored.has(key)) {
        wire.stored.set(key, reply.data && JSON.parse(reply.data));
      }
      if (reply.status >= 500 || String(reply.data).includes('"key_reused"')) {
        wire.faults.push(`${url}: ${reply.data}`);
      }
      return reply;
    },

    async untilQuiet() {
      do {
        await inTurn(async () => {});
        await settle();
      } while (underWay > 0);
    },
  };
  return wire;
}
