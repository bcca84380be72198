import { createSession } from '@/auth/session';
import { systemClock, type Clock } from './clock';
import type { Device } from './device/device';
import { createHttp } from './http/http';

export type Core = ReturnType<typeof startCore>;

/** The whole app but its screens. It keeps no global state, so one process can run many. */
export function startCore(device: Device, serverUrl: string, clock: Clock = systemClock) {
  const http = createHttp(serverUrl, device.network, clock);
  const { connection } = http;
  const session = createSession(serverUrl, { device, http, clock });
  const subscriptions = [
    device.network.onChange(connection.probe),
    device.network.onForeground(connection.probe),
    device.signInBrowser.onLink(session.followLink),
  ];

  return {
    device,
    serverUrl,
    connection,
    session,
    async stop() {
      for (const unsubscribe of subscriptions) unsubscribe();
      connection.stop();
      await session.store.getState().workspace?.close();
    },
  };
}
