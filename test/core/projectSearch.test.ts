import axios from 'axios';
import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { newMarkSchema } from '@quoin/contract/marks';
import { AREAS } from '@/areas';
import { markWrite } from '@/marks/writes';
import { findRecords, gatherRecords } from '@/search/findRecords';
import { furnishProject } from '../support/calls/furnish';
import { startTestServer } from '../support/testServer';
import { createFakeClock } from './support/fakeClock';
import { createPhone } from './support/phone';

const server = await startTestServer();
after(() => server.close());

test('with no signal, a search finds every kind of record, and a mark that is not yet sent', async (t) => {
  const { approver, project, bodies } = await furnishProject(server);
  const phone = createPhone({
    serverUrl: server.url,
    clock: createFakeClock(),
    adapter: axios.getAdapter('http'),
  });
  t.after(phone.kill);
  await phone.holdSession(approver.tokens);
  await phone.start();
  const { workspace } = phone;
  await workspace.refresh(project.id);
  server.faults.set({ kind: 'offline' });
  await phone.core.connection.probe();
  const payload = newMarkSchema.parse({
    ...bodies.mark(),
    kind: 'text',
    points: [[10, 10]],
    text: 'Damp behind the pier',
  });
  await workspace.queue.add(markWrite, { projectId: project.id, baseVersion: 0, payload });

  const kinds = await gatherRecords(AREAS, workspace, project.id);
  const headingsFor = (search: string) => findRecords(kinds, search).map(({ heading }) => heading);
  for (const { heading, records } of kinds) {
    assert.ok(headingsFor(records[0]?.title ?? '').includes(heading), heading);
  }
  assert.deepEqual(headingsFor('building control'), ['Packs']);
  assert.deepEqual(headingsFor('pier damp'), ['Marks']);
  assert.deepEqual(headingsFor('length'), ['Measurements']);
  assert.deepEqual(headingsFor('chestnut'), ['Quotations']);
});
