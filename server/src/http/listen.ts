import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import type { Express } from 'express';
import { describeError } from '../logger';
import { SettingError } from '../settings';

const SHUTDOWN_GRACE_MS = 20_000;
/** Longer than the minute for which load balancers usually keep an idle connection. */
const KEEP_ALIVE_MS = 65_000;
/** Enough for a 10 MB photo at 3 KB a second. */
const REQUEST_TIMEOUT_MS = 60 * 60_000;

export async function listen(app: Express, port: number, host?: string) {
  const server = createServer(
    { keepAliveTimeout: KEEP_ALIVE_MS, requestTimeout: REQUEST_TIMEOUT_MS },
    app,
  );
  await once(server.listen({ port, host, backlog: 4096 }), 'listening').catch((cause: unknown) => {
    throw new SettingError(`PORT ${port} cannot be used: ${describeError(cause).message}`);
  });

  return {
    port: (server.address() as AddressInfo).port,
    /** Takes no more connections, and gives open requests time to finish. */
    async close(graceMs = SHUTDOWN_GRACE_MS) {
      const sweep = setInterval(() => server.closeIdleConnections(), 50);
      const deadline = setTimeout(() => server.closeAllConnections(), graceMs);
      await new Promise((resolve) => server.close(resolve));
      clearInterval(sweep);
      clearTimeout(deadline);
    },
  };
}
