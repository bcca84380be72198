import fc from 'fast-check';
import assert from 'node:assert/strict';
import { ignore } from '@/lib/tasks';
import { removeFromPhone } from '@/projects/projectList';
import { holdsEverything } from '@/sync/feedState';
import { createFakeClock } from '../core/support/fakeClock';
import { linkOf } from '../core/support/fates';
import { heldBy, recordsOn } from '../core/support/heldRecords';
import { refusal } from '../core/support/modelServer';
import { createPhone } from '../core/support/phone';
import { createNetwork } from '../core/support/site';
import { finishJobs } from '../support/jobs';
import type { TestServer } from '../support/testServer';
import { SET_UPS } from './areas';
import { histories } from './history';
import { judge, type Watched } from './judge';
import type { Turn } from './play';
import { createWire } from './wire';

type Tally = Record<string, number>;

/** Plays one history on two phones and the real server, then lets everything settle and judges it. */
async function play(server: TestServer, history, tally: Tally) {
  const team = await server.newProject();
  const projectId = team.project.id;
  const plays = [];
  for (const setUp of SET_UPS) plays.push(await setUp(team));
  const wire = Object.assign(createWire(), { pageBytes: history.pageBytes });
  const clock = createFakeClock(wire.untilQuiet);
  const count = (event: string) => (tally[event] = (tally[event] ?? 0) + 1);
  const errors: unknown[] = [];
  let serial = 0;

  async function newUser(name: string) {
    const client = await server.addMember(projectId, 'approver', name);
    const network = createNetwork((request) => {
      const interrupt = request.params?.after && user.atNextCursor.shift();
      return (interrupt && interrupt()) || wire.deliver(request);
    });
    const phone = createPhone({ serverUrl: server.url, adapter: network.adapter, clock });
    await phone.holdSession((await server.signIn(client.user.email)).tokens);
    const watched = new Map<string, Watched>();
    const user = { client, network, phone, watched, check: undefined, atNextCursor: [] };
    return user;
  }
  type User = Awaited<ReturnType<typeof newUser>>;

  function watchQueue(user: User) {
    const { queue } = user.phone.workspace;
    const giveUp = (id: string) => {
      for (const one of user.watched.values()) one.isGivenUp ||= one.item.id === id;
    };
    function note({ items }) {
      for (const item of items) {
        if (user.watched.has(item.idempotencyKey)) continue;
        giveUp(item.id);
        user.watched.set(item.idempotencyKey, { item, check: user.check });
      }
    }
    note(queue.store.getState());
    queue.store.subscribe(note);
    const { discard } = queue;
    queue.discard = (id) => (giveUp(id), discard(id));
  }

  /** The user opens the app again, and the project in it. */
  async function revive(user: User) {
    const { phone } = user;
    await wire.untilQuiet();
    while (!phone.isRunning) {
      void phone.start().then(() => {
        watchQueue(user);
        void phone.workspace.feed.catchUp(projectId);
      });
      await wire.untilQuiet();
    }
  }

  function kill({ phone }: User) {
    count('kills');
    phone.kill();
  }

  const storedOn = ({ phone }: User) => phone.workspace.stored.getState()[projectId];
  const isReady = (user: User) =>
    storedOn(user) && holdsEverything(storedOn(user).feed) && !storedOn(user).isShortOfRoom;

  async function assertEqualToServer({ phone, client }: User) {
    const { onStep } = phone;
    phone.onStep = ignore;
    assert.deepEqual(await heldBy(phone, projectId), await recordsOn(client, projectId));
    phone.onStep = onStep;
    count('comparisons with the server');
  }

  // Whatever a phone does is left to run: a killed app never answers.
  const steps: Record<string, (user: User, turn: Turn & Record<string, any>) => unknown> = {
    write(user, turn) {
      const { phone } = user;
      const write = turn.choose(plays.flatMap(({ writes }) => Object.values(writes)));
      write({
        ...turn,
        phone,
        workspace: phone.workspace,
        submit: (kind, baseVersion, payload) =>
          phone.workspace.queue.submit(kind, { projectId, baseVersion, payload }),
        onceStored: (check) => (user.check = check),
      }).catch((error) => errors.push(error));
    },
    rival: (_user, turn) =>
      turn
        .choose(plays.flatMap(({ rivals }) => Object.values(rivals)))(turn)
        .then(() => count('rivals’ turns'), ignore),
    async look(user) {
      const { feed } = user.phone.workspace;
      await finishJobs(server);
      const storedBefore = wire.stored.size;
      let isCaughtUp = false;
      void feed
        .catchUp(projectId)
        .then(() => (isCaughtUp = !feed.store.getState()[projectId].error));
      await wire.untilQuiet();
      const isStill = user.phone.isRunning && wire.stored.size === storedBefore;
      if (isCaughtUp && isStill && isReady(user)) await assertEqualToServer(user);
    },
    network({ network, phone }, { fates }) {
      network.link = linkOf(fates, clock);
      phone.changeNetwork();
    },
    wait: (_user, { ms }) => clock.advance(ms),
    restart: kill,
    killSoon(user, { luck }) {
      let left = 1 + (luck % 16);
      user.phone.onStep = () => void (--left === 0 && kill(user));
    },
    killBetweenPages: (user) => user.atNextCursor.push(ignore, () => kill(user)),
    loseCursor: (user) => user.atNextCursor.push(() => refusal(410)),
    removeProject: ({ phone }) => void removeFromPhone(phone.workspace, projectId),
    fillStore({ phone: { storage } }, { room }) {
      storage.capacityBytes = storage.usedBytes + room;
    },
    mend({ phone }) {
      const stuck = phone.items.find(({ state }) => state !== 'pending');
      if (!stuck) return;
      count(stuck.state === 'conflict' ? 'conflicts' : 'failures');
      const isRefused = stuck.state === 'conflict' || stuck.fields;
      void phone.workspace.queue[isRefused ? 'discard' : 'retry'](stuck.id);
    },
  };

  const users = [await newUser('Ann'), await newUser('Bo')];

  async function take(user: User, { type, luck = 0, ...values }) {
    let digits = luck;
    function choose(options) {
      const chosen = options[digits % options.length];
      digits = Math.floor(digits / (options.length || 1));
      return chosen;
    }
    await steps[type](user, { ...values, luck, choose, serial: ++serial });
    for (const one of users) await revive(one);
    user.check = undefined;
    if (storedOn(user)?.isShortOfRoom) count('turns on a full phone');
  }

  for (const user of users) await revive(user);
  for (const { user, ...step } of history.steps) await take(users[user], step);

  for (const user of users) {
    user.phone.onStep = ignore;
    user.atNextCursor = [];
    await take(user, { type: 'fillStore', room: Infinity });
    await take(user, { type: 'network', fates: ['clear'] });
  }
  await clock.advance(700_000);
  for (const user of users) {
    for (let round = 0; user.phone.items[0] && round < 2 * user.watched.size; round++) {
      await take(user, { type: 'mend' });
    }
  }
  for (const user of users) {
    await take(user, { type: 'look' });
    await take(user, { type: 'network', fates: ['dropped'] });
    await take(user, { type: 'restart' });
    assert.deepEqual(user.phone.items, [], 'the queue empties');
    assert.ok(isReady(user), 'the project is whole on disk');
    await assertEqualToServer(user);
    await judge(user.watched, wire.stored);
    for (const [key, { item }] of user.watched) if (wire.stored.has(key)) count(item.kind);
  }
  for (const { phone } of users) phone.kill();
  for (const { checkAtEnd } of plays) await checkAtEnd?.();
  assert.deepEqual([...errors, ...wire.faults], []);
}

/**
 * Throws if a write is lost or overtaken, an area's own check fails, or a phone ends unlike the
 * server. With `shrink`, it first looks for the shortest history that shows the fault.
 */
export async function simulate(server: TestServer, numRuns: number, seed: number, shrink = false) {
  const tally: Tally = {};
  const property = fc.asyncProperty(histories, (history) => play(server, history, tally));
  await fc.assert(property, { numRuns, seed, unbiased: true, endOnFailure: !shrink });
  return tally;
}
