import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, test, type TestContext } from 'node:test';
import type { Estimate } from '@quoin/contract/estimates';
import axios from 'axios';
import { estimateKind } from '@quoin/contract/records';
import { withLine } from '@/estimates/arranging';
import { contentOf, type Content } from '@/estimates/content';
import { openEditing } from '@/estimates/editing';
import { estimateWrite, type QueuedSave } from '@/estimates/estimateWrite';
import { itemOf, newLine } from '@/estimates/line';
import { markWrite } from '@/estimates/markWrite';
import { compareEstimates, mergeEstimates } from '@/estimates/mergeEstimate';
import { pricedAsSaved, repriced } from '@/estimates/pricedLines';
import { latestEdit } from '@/estimates/unsynced';
import type { BookRow } from '../support/costBooks';
import { edited, startEstimating } from '../support/estimates';
import { startTestServer } from '../support/testServer';
import { settle } from './support/fakeClock';
import { createPhone, until } from './support/phone';
import { clear, createNetwork, noSignal, only, type Link } from './support/site';

const server = await startTestServer();
after(() => server.close());

const quantities = ({ lines }: Estimate) => lines.map(({ quantity }) => quantity).join(' ');

const prices = ({ lines }: Estimate) =>
  lines.map(({ rate, unit, bookChange }) => `${rate}/${unit} ${bookChange?.kind ?? ''}`.trim());

const BRICK = 'Facing brick wall, half brick thick';
const REBAR_BY_THE_KILO: BookRow = ['E30', 'Reinforcement bar, 16 mm', 'kg', '1.25'];

/** The app's core on a phone in memory, showing a saved estimate of three lines of 1. */
async function openEstimate(context: TestContext) {
  const job = await startEstimating(await server.newProject());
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
  const editing = () => phone.workspace.part(openEditing);
  const target = async () => ({
    projectId,
    estimateId,
    saved: await phone.workspace.records.get(estimateKind, projectId, estimateId),
  });
  const change = async (changes: (content: Content) => Partial<Content>) =>
    editing().change(await target(), changes);

  return {
    job,
    phone,
    network,
    first,
    onServer,
    draft: () => editing().store.getState().drafts[estimateId],
    editing,
    save: () => editing().save(estimateId),
    refetch: () => phone.workspace.feed.catchUp(projectId),
    states: (...states: string[]) =>
      until(
        phone.workspace.queue.store,
        () => `${phone.items.map((it) => it.state)}` === `${states}`,
      ),

    target,
    change,
    set: (index: number, quantity: string) =>
      change(({ lines }) => ({ lines: withQuantity(lines, index, quantity) })),

    /** Merges the work in conflict with the server's version, and resubmits it. */
    async resolve(picks = {}) {
      const saved = await onServer();
      const work = {
        saves: phone.items as QueuedSave[],
        draft: editing().store.getState().drafts[estimateId],
      };
      const { base, content } = latestEdit(work)!.payload;
      const comparison = compareEstimates(base, content, contentOf(saved));
      await editing().resubmit(
        { projectId, estimateId, saved },
        mergeEstimates(comparison, picks)!,
      );
      return comparison;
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
  const { job, phone, first, connect, states } = await openEstimate(t);
  const editing = phone.workspace.part(openEditing);
  const target = { projectId: first.projectId, estimateId: randomUUID() };
  await connect(noSignal);
  for (const name of ['Copy', 'Renamed copy']) {
    await editing.change(target, () => ({ name, lines: contentOf(first).lines }));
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
  await app.colleagueSets(2, '9');
  await app.connect(clear);
  await app.states('conflict', 'pending');

  await app.resolve();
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

test('Undo steps back through a draft’s changes', async (t) => {
  const app = await openEstimate(t);
  await app.set(0, '2');
  await app.change(() => ({ lines: [] }));
  await app.editing().undo(app.first.id);
  assert.equal(app.draft().payload.content.lines[0].quantity, '2');
  await app.editing().undo(app.first.id);
  await app.restart();
  assert.equal(app.draft(), undefined);
});

test('a form that was open while a colleague saved ends in a conflict', async (t) => {
  const app = await openEstimate(t);
  const asOpened = await app.target();
  const [line] = contentOf(asOpened.saved).lines;
  await app.colleagueSets(0, '9');
  await app.refetch();
  await app.editing().change(asOpened, (all) => withLine(all, { ...line, note: 'North' }));
  await app.save();
  await app.states('conflict');
  await app.resolve();
  await app.states();
  const [{ quantity, note }] = (await app.onServer()).lines;
  assert.deepEqual([quantity, note], ['9', 'North']);
});

test('queued lines are saved at the rate and unit that were seen, and flagged', async (t) => {
  const app = await openEstimate(t);
  const { items } = await app.job.editor.get(`/projects/${app.first.projectId}/cost-items`);
  const seen = (code: string) => itemOf(items.find((item) => item.code === code));
  await app.connect(noSignal);
  await app.change(() => ({
    lines: ['F10', 'E30'].map((code) => newLine(randomUUID(), { ...seen(code), quantity: '2' })),
  }));
  await app.save();
  await app.job.moveRates([['F10', BRICK, 'm2', '99'], REBAR_BY_THE_KILO]);
  await app.connect(clear);
  await app.states();
  assert.deepEqual(prices(await app.onServer()), ['64.22/m2 rate', '1250/t unit']);
});

test('a save that release 1.1.0 queued keeps its unit and its total', async (t) => {
  const app = await openEstimate(t);
  const { projectId, id: estimateId, name, lines } = app.first;
  const { costItemId, code, description, unit, rate, rateDate } = lines[2];
  const item = { costItemId, code, description, unit, rate, rateDate };
  const markups = [{ label: 'Discount', percent: '-10' }];
  const content = {
    name,
    lines: [{ id: randomUUID(), quantity: '2', note: null, ...item }],
    markups,
    reprice: false,
  };
  await app.job.moveRates([REBAR_BY_THE_KILO]);
  const payload = estimateWrite.payload.parse({
    estimateId,
    base: { name, lines: [], markups: [] },
    content,
  });
  await app.phone.workspace.queue.submit(estimateWrite, { projectId, baseVersion: 1, payload });
  await app.states();
  const saved = await app.onServer();
  assert.deepEqual([prices(saved), saved.total], [['1250/t unit'], '2250.00']);
});

test('a copy saves at its original’s figures, after a change of unit and of book', async (t) => {
  const app = await openEstimate(t);
  async function copy(): Promise<Estimate> {
    const estimateId = randomUUID();
    await app
      .editing()
      .change({ projectId: app.first.projectId, estimateId }, () => contentOf(app.first));
    await app.editing().save(estimateId);
    await app.states();
    return app.job.viewer.get(`/estimates/${estimateId}`);
  }
  await app.job.moveRates([REBAR_BY_THE_KILO]);
  assert.deepEqual(prices(await copy()), ['64.22/m2', '148.5/m3', '1250/t unit']);
  await startEstimating(app.job, [['F10', BRICK, 'm2', '66']]);
  assert.deepEqual(prices(await copy()), ['64.22/m2 rate', '148.5/m3 missing', '1250/t missing']);
});

test('Reprice takes the rates that it showed, and leaves an own rate alone', async (t) => {
  const app = await openEstimate(t);
  await app.job.moveRates([
    ['F10', BRICK, 'm2', '70'],
    ['E10', 'Concrete', 'm3', '160'],
  ]);
  await app.refetch();
  const pricedOf = pricedAsSaved((await app.target()).saved);
  await app.change((all) => withLine(all, { ...all.lines[1], ownRate: '140' }));
  await app.change(({ lines }) => ({ lines: lines.map((line) => repriced(line, pricedOf(line))) }));
  await app.job.moveRates([
    ['F10', BRICK, 'm2', '99'],
    ['E30', 'Reinforcement bar, 16 mm', 't', '1400'],
  ]);
  await app.save();
  await app.states();
  assert.deepEqual(prices(await app.onServer()), ['70/m2 rate', '140/m3', '1250/t rate']);
});

test('a conflict lists a repricing, and a line kept against a removal has its saved rate', async (t) => {
  const app = await openEstimate(t);
  const [brick, ...others] = app.first.lines;
  await app.set(0, '2');
  await app.job.moveRates([
    ['F10', BRICK, 'm2', '99'],
    ['E10', 'Concrete', 'm3', '160'],
  ]);
  await app.job.approver.post('/estimates', edited(app.first, { lines: others, reprice: true }));
  await app.save();
  await app.states('conflict');
  const { lines } = await app.resolve({ [brick.id]: 'mine' });
  await app.states();
  assert.deepEqual(
    lines
      .filter(({ change }) => change === 'theirs')
      .map(({ theirs, aspect }) => [theirs.code, aspect]),
    [['E10', 'price']],
  );
  assert.deepEqual(prices(await app.onServer()), ['64.22/m2 rate', '160/m3', '1250/t']);
});

test('a mark waits behind a stuck save, and names the version that was sent', async (t) => {
  const app = await openEstimate(t);
  const { projectId, id: estimateId, name } = app.first;
  await app.connect(noSignal);
  await app.set(0, '2');
  await app.save();
  const payload = { estimateId, name, change: { status: 'sent', sentVersion: 1 } } as const;
  await app.phone.workspace.queue.submit(markWrite, { projectId, baseVersion: 0, payload });
  await app.colleagueSets(2, '9');
  await app.restart();
  await app.connect(clear);
  await app.states('conflict', 'pending');
  await app.editing().discard(estimateId);
  await app.states();
  const { status, sentVersion, serverVersion } = await app.onServer();
  assert.deepEqual([status, sentVersion, serverVersion], ['sent', 1, 2]);
});
