import { AREAS } from '@/areas';
import { createSession } from '@/auth/session';
import { systemClock, type Clock } from '@/lib/clock';
import type { Device } from '@/services/device/device';
import { createHttp } from '@/services/http/http';

export type Core = ReturnType<typeof startCore>;

/** The whole app but its screens. It keeps no global state, so one process can run many. */
export function startCore(device: Device, serverUrl: string, clock: Clock = systemClock) {
  const http = createHttp(serverUrl, device.network, clock);
  const { connection } = http;
  const services = { serverUrl, device, http, clock };
  const session = createSession(services, AREAS);
  const subscriptions = [
    device.network.onChange(connection.probe),
    device.network.onForeground(connection.probe),
    device.signInBrowser.onLink(session.followLink),
  ];

  return {
    ...services,
    connection,
    session,
    async stop() {
      for (const unsubscribe of subscriptions) unsubscribe();
      connection.stop();
      await session.store.getState().workspace?.close();
    },
  };
}
