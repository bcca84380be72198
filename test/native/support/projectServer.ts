import axios, { type InternalAxiosRequestConfig } from 'axios';
import { fork } from 'node:child_process';
import { once } from 'node:events';
import { request } from 'node:http';
import { buffer } from 'node:stream/consumers';
import { profileText } from '@/auth/profile';
import { PROFILE_KEY, REFRESH_TOKEN_SECRET } from '@/services/storage/keys';
import { createFakeClock } from '../../core/support/fakeClock';
import { createPhone } from '../../core/support/phone';
import { createNetwork } from '../../core/support/site';

/** A phone's build of axios has no adapter for Node. */
async function overHttp(config: InternalAxiosRequestConfig) {
  const headers = config.headers.toJSON(true) as Record<string, string>;
  const sent = request(axios.getUri(config), { method: config.method, headers, agent: false });
  const [response] = await once(sent.end(config.data), 'response');
  const bytes = await buffer(response);
  const isFile = config.responseType === 'arraybuffer';
  return {
    status: response.statusCode,
    headers: response.headers,
    data: isFile ? bytes : bytes.toString(),
  };
}

/** The real server, with a project that holds one of everything, and its approver's phone. */
export async function startProjectServer() {
  const child = fork(process.env.QUOIN_PROJECT_SERVER, { execArgv: ['--enable-source-maps'] });
  const exited = once(child, 'exit');
  const [ready] = await Promise.race([once(child, 'message'), exited]);
  if (!ready?.url) throw new Error('The server stopped as it started.');

  const { url, tokens, ...ids } = ready;
  const network = createNetwork(overHttp);
  const phone = createPhone({ serverUrl: url, adapter: network.adapter, clock: createFakeClock() });
  const profile = profileText({ user: tokens.user, biometricsEnabled: false, standing: 'active' });
  await phone.storage.set(PROFILE_KEY, profile);
  await phone.secrets.set(REFRESH_TOKEN_SECRET, tokens.refreshToken);
  await phone.start();

  return {
    ids,
    network,
    phone,
    async stop() {
      await phone.core.stop();
      phone.kill();
      child.disconnect();
      await exited;
    },
  };
}
