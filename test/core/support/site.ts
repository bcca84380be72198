import type { InternalAxiosRequestConfig } from 'axios';
import { revisionWrite } from '@/calculations/revisionWrite';
import { createFakeClock, settle } from './fakeClock';
import { createModelServer, FIRST_VALUES, PROJECT } from './modelServer';
import { createPhone } from './phone';

type Reply = { status: number; data: unknown };

/** What the network does with a request. `deliver` takes it to the server and gives the reply. */
export type Link = (
  request: InternalAxiosRequestConfig,
  deliver: () => Reply | Promise<Reply>,
) => Reply | Promise<Reply>;

export const clear: Link = (_request, deliver) => deliver();
export const noSignal: Link = () => Promise.reject(new Error('Network Error'));
export const silence: Link = () => new Promise(() => {});
export const replyLost: Link = async (request, deliver) => {
  await deliver();
  return noSignal(request, deliver);
};
export const loginPage =
  (status = 200): Link =>
  ({ responseType }) => {
    const html = '<html><body>Welcome to Site Wi-Fi</body></html>';
    return { status, data: responseType === 'arraybuffer' ? Buffer.from(html) : html };
  };

/** Applies `link` to the requests that match, such as `POST /auth/refresh`, and lets others by. */
export const only =
  (pattern: RegExp, link: Link): Link =>
  (request, deliver) =>
    pattern.test(lineOf(request)) ? link(request, deliver) : deliver();

export const SAVES = /^POST .*\/revisions$/;
export const REFRESHES = /^POST \/auth\/refresh$/;

const lineOf = ({ method, url }: InternalAxiosRequestConfig) => `${method?.toUpperCase()} ${url}`;

/** The network between a phone and whatever `answer` stands for, with a log of what was sent. */
export function createNetwork(answer: (request: InternalAxiosRequestConfig) => any) {
  const network = {
    link: clear,
    log: [] as string[],
    count: (pattern: RegExp) => network.log.filter((line) => pattern.test(line)).length,
    async adapter(config: InternalAxiosRequestConfig) {
      network.log.push(lineOf(config));
      const reply = await network.link(config, () => answer(config));
      return { headers: {}, statusText: '', config, ...reply };
    },
  };
  return network;
}

export type Site = Awaited<ReturnType<typeof createSite>>;

/** The real core on a phone in memory, signed in as ann, with a network and a clock to command. */
export async function createSite({ signedIn = true } = {}) {
  const clock = createFakeClock();
  const server = createModelServer();
  const network = createNetwork(server.answer);
  const phone = createPhone({ serverUrl: 'https://quoin.test', adapter: network.adapter, clock });

  const site = {
    clock,
    server,
    network,
    phone,

    async signIn(userId = 'ann') {
      phone.browse = async (url) => server.signInLink(url, userId);
      await phone.core.session.signIn();
      await settle();
    },

    /** Changes the network, and lets the phone notice. */
    async connect(link: Link) {
      network.link = link;
      phone.changeNetwork();
      await settle();
    },

    async restart() {
      await phone.start();
      await settle();
    },

    async edit(note: string, { of = 'c1', changes = {}, baseVersion = 1, replaces = '' } = {}) {
      const payload = { calculationId: of, title: of, base: FIRST_VALUES, changes, note };
      const write = { projectId: PROJECT, baseVersion, payload };
      const result = await phone.workspace.queue.submit(revisionWrite, write, replaces);
      await settle();
      return result;
    },

    /** The notes of the revisions that the server has stored since the first. */
    saved: (id = 'c1') => server.revisions[id].slice(1).map(({ note }) => note),
  };

  await phone.start();
  if (signedIn) await site.signIn();
  return site;
}
