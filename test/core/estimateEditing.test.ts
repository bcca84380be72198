import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, test, type TestContext } from 'node:test';
import type { Estimate } from '@quoin/contract/estimates';
import axios from 'axios';
import { estimateKind } from '@quoin/contract/records';
import { contentOf } from '@/estimates/content';
import { openEditing } from '@/estimates/editing';
import type { QueuedSave } from '@/estimates/estimateWrite';
import { compareEstimates, mergeEstimates } from '@/estimates/mergeEstimate';
import { latestEdit } from '@/estimates/unsynced';
import { edited, startEstimating } from '../support/estimates';
import { startTestServer } from '../support/testServer';
import { settle } from './support/fakeClock';
import { createPhone, until } from './support/phone';
import { clear, createNetwork, noSignal, only, type Link } from './support/site';

const server = await startTestServer();
after(() => server.close());
const job = await startEstimating(await server.newProject());

const quantities = ({ lines }: Estimate) => lines.map(({ quantity }) => quantity).join(' ');

/** The app's core on a phone in memory, showing a saved estimate of three lines of 1. */
async function openEstimate(context: TestContext) {
  const { tokens } = await server.addMember(job.project.id, 'editor', 'Ines Duarte');
  const network = createNetwork(axios.getAdapter('http'));
  const phone = createPhone({ serverUrl: server.url, adapter: network.adapter });
  await phone.holdSession(tokens);
  await phone.start();
  context.after(phone.kill);

  const first = await job.create(['F10', 'E10', 'E30'].map((code) => job.line(code)));
  const { projectId, id: estimateId } = first;
  await phone.workspace.feed.catchUp(projectId);
  const onServer = (): Promise<Estimate> => job.viewer.get(`/estimates/${estimateId}`);
  const withQuantity = (lines, index: number, quantity: string) =>
    lines.with(index, { ...lines[index], quantity });

  return {
    phone,
    network,
    first,
    onServer,
    draft: () => phone.workspace.part(openEditing).store.getState().drafts[estimateId],
    save: () => phone.workspace.part(openEditing).save(estimateId),
    refetch: () => phone.workspace.feed.catchUp(projectId),
    states: (...states: string[]) =>
      until(
        phone.workspace.queue.store,
        () => `${phone.items.map((it) => it.state)}` === `${states}`,
      ),

    async set(index: number, quantity: string) {
      const target = {
        projectId,
        estimateId,
        saved: await phone.workspace.records.get(estimateKind, projectId, estimateId),
      };
      await phone.workspace.part(openEditing).change(target, ({ lines }) => ({
        lines: withQuantity(lines, index, quantity),
      }));
    },
    async colleagueSets(index: number, quantity: string): Promise<Estimate> {
      const now = await onServer();
      const lines = withQuantity(now.lines, index, quantity);
      return job.approver.post('/estimates', edited(now, { lines }));
    },
    async connect(link: Link) {
      network.link = link;
      await phone.core.connection.probe();
    },
    async restart() {
      await settle();
      await phone.start();
    },
  };
}

test('offline saves, and a draft on top of them, never conflict with each other', async (t) => {
  const app = await openEstimate(t);
  await app.connect(noSignal);
  for (const quantity of ['2', '3']) {
    await app.set(0, quantity);
    await app.save();
  }
  await app.set(1, '4');
  await app.restart();
  await app.connect(clear);
  await app.states();
  await app.restart();

  assert.notEqual((await app.save())?.status, 'conflict');
  await app.states();
  assert.equal(quantities(await app.onServer()), '3 4 1');
  assert.equal(app.draft(), undefined);
});

test('a new estimate that is saved twice offline is created once', async (t) => {
  const { phone, first, connect, states } = await openEstimate(t);
  const editing = phone.workspace.part(openEditing);
  const target = { projectId: first.projectId, estimateId: randomUUID() };
  await connect(noSignal);
  for (const name of ['Copy', 'Renamed copy']) {
    await editing.change(target, () => ({ name, lines: first.lines }));
    await Promise.all([editing.save(target.estimateId), editing.save(target.estimateId)]);
  }
  await connect(clear);
  await states();
  const { name, serverVersion } = await job.viewer.get(`/estimates/${target.estimateId}`);
  assert.deepEqual([name, serverVersion], ['Renamed copy', 2]);
});

test('a draft cannot undo a colleague’s save, even one that the phone has fetched', async (t) => {
  const app = await openEstimate(t);
  await app.set(0, '2');
  await app.colleagueSets(2, '9');
  await app.refetch();
  await app.set(1, '3');
  await app.save();
  await app.states('conflict');
  assert.equal(quantities(await app.onServer()), '1 1 9');
});

test('one resubmission settles a conflict and all the work behind it', async (t) => {
  const app = await openEstimate(t);
  await app.connect(noSignal);
  for (const index of [0, 1]) {
    await app.set(index, '2');
    await app.save();
  }
  await app.set(1, '3');
  const saved = await app.colleagueSets(2, '9');
  await app.connect(clear);
  await app.states('conflict', 'pending');

  const saves = app.phone.items as QueuedSave[];
  const { base, content, estimateId } = latestEdit({ saves, draft: app.draft() })!.payload;
  const merged = mergeEstimates(compareEstimates(base, content, contentOf(saved)), {})!;
  await app.phone.workspace.part(openEditing).resubmit({ ...saved, estimateId, saved }, merged);
  await app.states();
  const now = await app.onServer();
  assert.deepEqual([quantities(now), now.serverVersion, app.draft()], ['2 3 9', 3, undefined]);
});

test('discarding a refused save sends nothing that was waiting behind it', async (t) => {
  const app = await openEstimate(t);
  await app.connect(noSignal);
  for (const index of [0, 1]) {
    await app.set(index, '2');
    await app.save();
  }
  const refusal = { status: 422, data: { code: 'invalid', message: 'No.' } };
  await app.connect(only(/^POST \/estimates$/, () => refusal));
  await app.states('failed', 'pending');
  await app.phone.workspace.part(openEditing).discard(app.first.id);
  await settle();
  assert.deepEqual([app.phone.items, app.network.count(/^POST \/estimates$/)], [[], 1]);
});

test('an app killed at any step of a save has the work in exactly one place', async (t) => {
  const app = await openEstimate(t);
  await app.connect(noSignal);
  for (let steps = 1; steps <= 4; steps++) {
    const quantity = String(10 + steps);
    await app.set(0, quantity);
    let left = steps;
    app.phone.onStep = () => --left === 0 && app.phone.kill();
    void app.save();
    await settle();
    app.phone.onStep = () => {};
    await app.restart();

    const holders = [...(app.phone.items as QueuedSave[]), app.draft()].filter(
      (work) => work?.payload.content.lines[0].quantity === quantity,
    );
    assert.equal(holders.length, 1, `killed at step ${steps}`);
  }
});

test('undoing every change leaves no draft', async (t) => {
  const app = await openEstimate(t);
  await app.set(0, '2');
  await app.set(0, '1');
  await app.restart();
  assert.equal(app.draft(), undefined);
});
