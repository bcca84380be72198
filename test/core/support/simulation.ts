import fc from 'fast-check';
import assert from 'node:assert/strict';
import { calculationKind } from '@quoin/contract/records';
import { revisionWrite } from '@/calculations/revisionWrite';
import { sendable } from '@/sync/queueRules';
import { recordsKey } from '@/sync/recordStore';
import { settle } from './fakeClock';
import { linkOf } from './fates';
import { histories } from './histories';
import { CALCULATIONS, PROJECT, valuesOf } from './modelServer';
import { clear, createSite, SAVES } from './site';

interface Edit {
  calculation: string;
  changes: object;
  /** `unsure` once discarded, or if the app died before it could say whether it had stored it. */
  promise: 'kept' | 'refused' | 'unsure';
  wasHeldBack?: boolean;
  wasDiscarded?: boolean;
}

const newTally = () => ({ edits: 0, sends: 0, kills: 0, conflicts: 0, failures: 0, notStored: 0 });

/** Plays one history on the real core, then mends the network and lets the user settle the rest. */
async function play(history: any[], tally: ReturnType<typeof newTally>) {
  const site = await createSite();
  const { phone, server, clock } = site;
  const edits = new Map<string, Edit>();
  const openForms = new Map<string, object>();
  const list = recordsKey({ projectId: PROJECT, type: calculationKind.type });

  function watchQueue() {
    const look = ({ items }) => {
      const free = new Set(sendable(items));
      for (const item of items) edits.get(item.payload.note)!.wasHeldBack ||= !free.has(item);
    };
    look({ items: phone.items });
    phone.workspace.queue.store.subscribe(look);
    void phone.workspace.records.list(calculationKind, PROJECT);
    void phone.workspace.feed.catchUp(PROJECT);
  }

  /** The user opens the app again, and signs in if it asks. */
  async function revive() {
    await settle();
    while (!phone.isRunning || phone.session.status !== 'signedIn') {
      const { link } = site.network;
      if (phone.isRunning) {
        await site.connect(clear);
        void site.signIn();
      } else void phone.start();
      const unsubscribe = phone.core.session.store.subscribe(({ status }) => {
        if (status === 'signedIn') watchQueue();
      });
      await settle();
      unsubscribe();
      site.network.link = link;
    }
  }

  /** What a form shows: the revision that the phone knows, under the edits that are queued. */
  function formOf(calculation: string) {
    const { cache } = phone.workspace;
    const known = cache.client.getQueryData(list);
    const baseVersion = known?.get(calculation)?.record.currentRevision;
    if (!baseVersion) return undefined;
    const queued = phone.items.filter(({ records }) => records.includes(calculation));
    const shown = valuesOf(server.revisions[calculation][baseVersion - 1]);
    const base = Object.assign(shown, ...queued.map(({ payload }) => payload.changes));
    return { baseVersion, base, workspace: phone.workspace };
  }

  const steps = {
    openForm: ({ calculation }) => openForms.set(calculation, formOf(calculation)),
    edit({ calculation, input }) {
      const earlier = openForms.get(calculation);
      const form = earlier?.workspace === phone.workspace ? earlier : formOf(calculation);
      openForms.delete(calculation);
      if (!form) return;
      const note = `Edit ${edits.size}`;
      const changes = { [input]: 1000 + edits.size };
      const edit: Edit = { calculation, changes, promise: 'unsure' };
      edits.set(note, edit);
      const payload = { calculationId: calculation, title: '', base: form.base, changes, note };
      const write = { projectId: PROJECT, baseVersion: form.baseVersion, payload };
      const { queue } = phone.workspace;
      const unsubscribe = queue.store.subscribe(({ items }) => {
        if (!items.some((item) => item.payload.note === note)) return;
        edit.promise = 'kept';
        unsubscribe();
      });
      void queue.submit(revisionWrite, write).then(({ status }) => {
        if (status === 'notStored') edit.promise = 'refused';
      });
    },
    mend({ byForm }) {
      const { queue } = phone.workspace;
      const item = phone.items.find(({ state }) => state !== 'pending');
      if (!item) return;
      tally[item.state === 'conflict' ? 'conflicts' : 'failures']++;
      const baseVersion = item.current?.number ?? item.baseVersion;
      if (item.state === 'failed' && !byForm) void queue.retryAll();
      else void queue.submit(revisionWrite, { ...item, baseVersion }, item.id);
    },
    discard({ index }) {
      const item = phone.items[index];
      if (!item) return;
      Object.assign(edits.get(item.payload.note)!, { promise: 'unsure', wasDiscarded: true });
      void phone.workspace.queue.discard(item.id);
    },
    network({ fates: names }) {
      void site.connect(linkOf(names, clock));
    },
    killSoon({ steps: left }) {
      phone.onStep = () => void (--left === 0 && steps.restart());
    },
    restart() {
      tally.kills++;
      phone.kill();
    },
    fillStore({ room }) {
      phone.storage.capacityBytes = phone.storage.usedBytes + room;
    },
    rival: ({ calculation, input }) => server.save(calculation, 'rival', { [input]: 1 }, 'Rival'),
    wait: ({ ms }) => clock.advance(ms),
    foreground: phone.comeToForeground,
    expireToken: server.expireAccessTokens,
    endSession: server.endSessions,
  };

  async function take(step) {
    await steps[step.type](step);
    await revive();
  }

  watchQueue();
  await settle();
  for (const step of history) await take(step);

  phone.onStep = () => {};
  await take({ type: 'fillStore', room: Infinity });
  await take({ type: 'network', fates: ['clear'] });
  await take({ type: 'wait', ms: 700_000 });
  for (let round = 0; phone.items.length > 0 && round < 2 * edits.size; round++) {
    await take({ type: 'mend' });
  }
  await take({ type: 'restart' });
  assert.deepEqual(phone.items, [], 'the queue empties');
  phone.kill();

  tally.edits += edits.size;
  tally.sends += site.network.count(SAVES);
  tally.notStored += [...edits.values()].filter(({ promise }) => promise === 'refused').length;
  return { edits, server };
}

function judge({ edits, server }: Awaited<ReturnType<typeof play>>) {
  const saved = CALCULATIONS.flatMap((id) => server.revisions[id])
    .filter(({ authorId }) => authorId === 'ann')
    .sort((a, b) => a.id.slice(1) - b.id.slice(1));

  for (const [note, { promise }] of edits) {
    const copies = saved.filter((revision) => revision.note === note).length;
    const allowed = { kept: [1], refused: [0], unsure: [0, 1] }[promise];
    assert.ok(allowed.includes(copies), `${note} was ${promise} and arrived ${copies} times`);
  }

  for (const revision of saved) {
    const before = valuesOf(server.revisions[revision.calculationId][revision.number - 2]);
    const expected = { ...before, ...edits.get(revision.note)!.changes };
    assert.deepEqual(valuesOf(revision), expected, 'an edit changes what was typed, and no more');
  }

  const assertInOrder = (isCounted: (edit: Edit) => boolean) => {
    const arrived = saved
      .map(({ note }) => note)
      .filter((note) => !edits.get(note)!.wasDiscarded && isCounted(edits.get(note)!));
    const made = [...edits.keys()].filter((note) => arrived.includes(note));
    assert.deepEqual(arrived, made, 'edits arrive in the order that they were made');
  };
  for (const id of CALCULATIONS) assertInOrder(({ calculation }) => calculation === id);
  assertInOrder(({ wasHeldBack }) => !wasHeldBack);

  assert.equal(server.misusedKeys, 0, 'a key always carries the same content');
}

/** Throws, with the shortest history that it can find, if any edit is lost, doubled or reordered. */
export async function simulate(numRuns: number, seed: number) {
  const tally = newTally();
  const property = fc.asyncProperty(histories, async (history) => {
    const conflictsBefore = tally.conflicts;
    judge(await play(history, tally));
    if (!history.some(({ type }) => ['rival', 'discard', 'fillStore'].includes(type))) {
      assert.equal(tally.conflicts, conflictsBefore, 'a user’s own edits never conflict');
    }
  });
  await fc.assert(property, { numRuns, seed, unbiased: true });
  return tally;
}
