import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, describe, test } from 'node:test';
import { messageSchema } from '@quoin/contract/assistant';
import { attachmentSchema } from '@quoin/contract/attachments';
import { boqRowSchema } from '@quoin/contract/boq';
import { budgetSchema } from '@quoin/contract/budget';
import {
  calculationSchema,
  currentRevisionSchema,
  DISCLAIMER,
  revisionSchema,
} from '@quoin/contract/calculations';
import { POSITION_HEADER } from '@quoin/contract/changes';
import { errorSchema, pageSchema } from '@quoin/contract/common';
import { costItemPageSchema } from '@quoin/contract/costs';
import { estimateSchema, estimateSummarySchema } from '@quoin/contract/estimates';
import { projectSchema } from '@quoin/contract/projects';
import { packageSchema } from '@quoin/contract/packages';
import { extractText } from 'unpdf';
import type { z } from 'zod';
import { send, type ApiClient } from '../../dev/apiClient';
import { SMALL_JPEG } from '../support/calls/furnish';
import { downloadAfresh } from '../support/follower';
import { photoForm } from '../support/photos';
import { accepting, rejecting } from '../support/procurement';
import { startTestServer } from '../support/testServer';
import { SEED, seedRealProject } from './seed';
import { startStandIn } from './standIn';

const [real, standIn] = await Promise.all([startTestServer(), startStandIn()]);
after(() => Promise.all([real.close(), standIn.close()]));

async function expect<Body>(
  status: number,
  schema: z.ZodType<Body>,
  call: ReturnType<typeof send>,
) {
  const reply = await call;
  assert.equal(reply.status, status, reply.body.message);
  return schema.parse(reply.body);
}

const refusal = (status: number, call: ReturnType<typeof send>) =>
  expect(status, errorSchema, call);

const SERVERS = {
  'the real server': { ...real, newTeam: () => seedRealProject(real) },
  'the stand-in': { ...standIn, newTeam: () => standIn.newProject(SEED) },
};

for (const [name, { url, faults, newTeam }] of Object.entries(SERVERS)) {
  async function openProject() {
    faults.set();
    const team = await newTeam();
    const path = `/projects/${team.project.id}`;
    const read = <Body>(at: string, schema: z.ZodType<Body>) =>
      expect(200, schema, team.viewer.send('GET', at));
    const list = async <Item>(at: string, schema: z.ZodType<Item>) =>
      (await read(at, pageSchema(schema))).items;
    const [beam] = await list(`${path}/calculations`, calculationSchema);
    const revisions = `/calculations/${beam.id}/revisions`;
    const revise = (by: ApiClient, values = {}, key?: string) => {
      const body = { inputs: { gk: 5, qk: 5 }, note: 'Lighter', baseVersion: 1, ...values };
      return by.send('POST', revisions, body, { key });
    };
    const numbers = async () => (await list(revisions, revisionSchema)).map(({ number }) => number);
    return { ...team, path, read, list, beam, revisions, revise, numbers };
  }

  describe(name, () => {
    test('a project is shown to its members, with their role, and to nobody else', async () => {
      const { path, read, list, outsider } = await openProject();
      const project = await read(path, projectSchema);
      assert.equal(project.myRole, 'viewer');
      assert.deepEqual(await list('/projects', projectSchema), [project]);
      assert.equal((await read(`${path}/budget`, budgetSchema)).totals.variance, '8000.00');
      await refusal(404, outsider.send('GET', path));
      await refusal(401, send('GET', url + path));
    });

    test('a calculation is created under its sender’s id, and archived', async () => {
      const { beam, editor } = await openProject();
      const body = { id: randomUUID(), title: 'Lintel', type: 'steel-beam' };
      const list = `/projects/${beam.projectId}/calculations`;
      const created = await expect(201, calculationSchema, editor.send('POST', list, body));
      const change = { archived: true };
      assert.deepEqual(await editor.patch(`/calculations/${body.id}`, change), {
        ...created,
        ...change,
      });
    });

    test('a revision is computed, numbered and reported, and a stale one conflicts', async () => {
      const { read, beam, revisions, revise, numbers, editor, viewer } = await openProject();
      await refusal(403, revise(viewer));
      assert.ok((await refusal(422, revise(editor, { inputs: { span: 900 } }))).fields.span);

      const saved = await expect(201, revisionSchema, revise(editor));
      assert.deepEqual(await read(`${revisions}/2`, revisionSchema), saved);
      const { status } = await read(`/calculations/${beam.id}`, calculationSchema);
      assert.deepEqual([beam.status, status], ['failing', 'ok']);

      const { current } = await refusal(409, revise(editor));
      const { since: _, ...latest } = currentRevisionSchema.parse(current);
      assert.deepEqual(latest, { ...saved, currentRevision: 2 });
      assert.deepEqual(await numbers(), [2, 1]);

      const pdf = new Uint8Array(await viewer.get(`${revisions}/2/report.pdf`));
      assert.ok((await extractText(pdf)).text[0].includes(DISCLAIMER));
    });

    test('an estimate is priced from the cost book, and a stale save conflicts', async () => {
      const { project, path, read, list, editor, viewer } = await openProject();
      const { items } = await read(`${path}/cost-items?q=wall&unit=m2`, costItemPageSchema);
      assert.deepEqual(
        items.map(({ code }) => code),
        ['F10'],
      );
      const lines = [{ id: randomUUID(), costItemId: items[0].id, quantity: '2.5' }];
      const body = { id: randomUUID(), projectId: project.id, name: 'Wall', baseVersion: 0, lines };
      await refusal(403, viewer.send('POST', '/estimates', body));

      const saved = await expect(200, estimateSchema, editor.send('POST', '/estimates', body));
      assert.deepEqual(
        [saved.lines[0].rate, saved.total, saved.serverVersion],
        ['64.22', '160.55', 1],
      );
      assert.deepEqual(await read(`/estimates/${body.id}`, estimateSchema), saved);
      const listed = await list(`${path}/estimates`, estimateSummarySchema);
      assert.deepEqual(listed, [estimateSummarySchema.parse(saved)]);
      const { current } = await refusal(409, editor.send('POST', '/estimates', body));
      assert.deepEqual(current, saved);
    });

    test('an approver decides a bill row, and an accepted one stays so', async () => {
      const { path, list, approver, editor } = await openProject();
      const [{ id, version }] = await list(`${path}/boq-rows`, boqRowSchema);
      const decide = (body: object, by = approver) =>
        by.send('POST', `/boq-rows/${id}/decision`, body);
      await refusal(403, decide(accepting(version), editor));
      await refusal(422, decide(rejecting(version, 'no')));

      const row = await expect(200, boqRowSchema, decide(accepting(version)));
      assert.deepEqual(await list(`${path}/boq-rows?status=accepted`, boqRowSchema), [row]);
      assert.deepEqual((await refusal(409, decide(rejecting(version)))).current, row);
      await refusal(422, decide(rejecting(row.version)));
    });

    test('accepting a quotation rejects the others in its package', async () => {
      const { path, list, approver, editor } = await openProject();
      const [{ quotations, version }] = await list(`${path}/packages`, packageSchema);
      const accept = (by: ApiClient) =>
        by.send('POST', `/quotations/${quotations[0].id}/decision`, accepting(version));
      await refusal(403, accept(editor));

      const awarded = await expect(200, packageSchema, accept(approver));
      assert.deepEqual(
        awarded.quotations.map((it) => [it.supplierName, it.levelledTotal, it.status, it.reason]),
        [
          ['Birch', '6950.00', 'accepted', null],
          ['Ash', '7100.00', 'rejected', 'Other quotation accepted'],
          ['Cedar', '7250.00', 'rejected', 'Other quotation accepted'],
        ],
      );
      assert.deepEqual((await refusal(409, accept(approver))).current, awarded);
    });

    test('the assistant proposes a change and applies none', async () => {
      const { beam, numbers, viewer } = await openProject();
      const body = { contextType: 'calculation', contextId: beam.id, question: 'make-it-pass' };
      const reply = await expect(
        201,
        messageSchema,
        viewer.send('POST', '/assistant/messages', body),
      );
      assert.deepEqual([reply.proposalState, reply.proposal.changes[0].key], ['open', 'barCount']);
      assert.deepEqual(await numbers(), [1]);
    });

    test('an editor attaches a JPEG, and nothing else', async () => {
      const { path, editor, viewer } = await openProject();
      const attach = (by: ApiClient, file: string | Uint8Array) =>
        by.send('POST', `${path}/attachments`, photoForm(file));
      await refusal(403, attach(viewer, SMALL_JPEG));
      await refusal(422, attach(editor, 'Not a picture'));
      const photo = await expect(201, attachmentSchema, attach(editor, SMALL_JPEG));
      assert.deepEqual([photo.category, photo.width, photo.height], ['progress', 64, 48]);
    });

    test('the feed brings the project, and then what a write has changed', async () => {
      const { project, path, read, revise, viewer, editor } = await openProject();
      const follower = await downloadAfresh(viewer, project.id);
      assert.deepEqual(follower.records('project'), [await read(path, projectSchema)]);
      assert.deepEqual(follower.records('boqSummary')[0].tallies.all, {
        count: 3,
        amount: '7200.00',
      });

      const { body, headers } = await revise(editor);
      const { changes, position } = await follower.readPage();
      assert.equal(headers.get(POSITION_HEADER), String(position));
      assert.deepEqual(follower.records('currentRevision'), [body]);
      assert.ok(changes.every(({ type }) => type !== 'boqRow'));

      const other = await openProject();
      await refusal(
        410,
        other.viewer.send('GET', `${other.path}/changes?after=${follower.cursor}`),
      );
    });

    test('a forced refusal or outage stores nothing', async () => {
      const { revise, numbers, editor } = await openProject();
      const statuses = { unauthorised: 401, forbidden: 403, conflict: 409, serverError: 503 };
      for (const [kind, status] of Object.entries(statuses)) {
        faults.set({ kind: kind as keyof typeof statuses });
        await refusal(status, revise(editor));
      }
      faults.set({ kind: 'wifiLogin' });
      const { status, headers } = await revise(editor);
      assert.deepEqual([status, headers.get('Content-Type')], [200, 'text/html; charset=utf-8']);
      faults.set({ kind: 'offline', times: 1 });
      await assert.rejects(revise(editor), /fetch failed/);
      assert.deepEqual(await numbers(), [1]);
    });

    test('a write whose reply is lost is stored, and sending it again stores no more', async () => {
      const { revise, numbers, editor } = await openProject();
      faults.set({ kind: 'lostReply', times: 1 });
      await assert.rejects(revise(editor, {}, 'the key'), /fetch failed/);
      assert.deepEqual(await numbers(), [2, 1]);
      assert.equal((await expect(201, revisionSchema, revise(editor, {}, 'the key'))).number, 2);
      assert.deepEqual(await numbers(), [2, 1]);
    });

    test('a delayed write is answered only after the delay', async () => {
      const { revise, editor } = await openProject();
      faults.set({ kind: 'delay', ms: 200 });
      // Timers of one length fire in the order that they were set, however slow the machine.
      let hasDelayPassed = false;
      setTimeout(() => (hasDelayPassed = true), 200);
      await expect(201, revisionSchema, revise(editor));
      assert.ok(hasDelayPassed);
    });
  });
}
