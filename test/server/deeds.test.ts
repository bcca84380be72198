import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { DEEDS_IN_FEED } from '@quoin/contract/deeds';
import { logDeed } from '@quoin/server/log/notes';
import { withLog } from '@quoin/server/log/withLog';
import { downloadAfresh } from '../support/follower';
import { deskOf } from '../support/loadPath';
import { photoForm, plain } from '../support/photos';
import { buyingOffice, longBill } from '../support/procurement';
import { startTestServer } from '../support/testServer';

const server = await startTestServer();
after(() => server.close());

test('each write is one sentence that names its record, newest first and in pages', async () => {
  const team = await server.newProject();
  const { viewer, project } = team;
  const { path, importBill } = buyingOffice(team);
  const desk = deskOf(team);
  const beam = await desk.add('Beam B1', 'rc-beam');
  await desk.revise(beam, { inputs: { span: 6.5 } });
  await importBill(longBill(40));

  const first = await viewer.get(`${path}/deeds?limit=2`);
  const second = await viewer.get(`${path}/deeds?limit=2&cursor=${first.nextCursor}`);
  const deeds = [...first.items, ...second.items];
  const calculation = { type: 'calculation', id: beam.id };
  assert.deepEqual(
    deeds.map(({ byName, text, remark, record }) => [`${byName} ${text}`, remark, record]),
    [
      [
        'Admin imported the bill bill.csv, with 40 rows',
        null,
        { type: 'boqSummary', id: project.id },
      ],
      ['Erik Lindqvist saved revision 2 of Beam B1', 'Measured on site', calculation],
      ['Erik Lindqvist created the calculation Beam B1', null, calculation],
      ['Admin created the project', null, null],
    ],
  );
  assert.equal(second.nextCursor, null);
  assert.deepEqual((await viewer.get(`${path}/deeds?before=3`)).items, second.items);
  assert.deepEqual((await downloadAfresh(viewer, project.id)).records('deed'), deeds);
});

test('no deed keeps a deleted photo’s caption, or tells of a chat', async () => {
  const { editor, viewer, project } = await server.newProject();
  const path = `/projects/${project.id}`;
  const jpeg = await plain(64, 48).jpeg().toBuffer();
  const { id } = await editor.post(`${path}/attachments`, photoForm(jpeg));
  await editor.patch(`/attachments/${id}`, { caption: 'My passport' });
  assert.equal((await viewer.get(`${path}/deeds`)).items[1].remark, 'My passport');
  await editor.delete(`/attachments/${id}`);
  const chat = { contextType: 'project', contextId: project.id };
  await editor.post('/assistant/messages', { ...chat, question: 'needs-attention' });

  const { items } = await viewer.get(`${path}/deeds?limit=3`);
  assert.deepEqual(
    items.map(({ text, remark, record }) => [text, remark, record?.id]),
    [
      ['deleted a progress photo', null, undefined],
      ['changed the caption of a progress photo', null, id],
      ['added a progress photo', null, id],
    ],
  );
});

test('the feed carries only the latest deeds, and they follow a change of name', async () => {
  const { editor, viewer, project } = await server.newProject();
  const { db, sources } = server.services;
  const follower = await downloadAfresh(viewer, project.id);
  await db.transaction(async (transaction) => {
    for (let count = 0; count <= DEEDS_IN_FEED; count++) {
      await withLog({ db, transaction, sources, userId: editor.user.id }, async () =>
        logDeed({ projectId: project.id, transaction }, 'swept up'),
      );
    }
  });
  await follower.catchUp();
  await editor.patch('/me', { displayName: 'Erik Berg' });
  await follower.catchUp();

  const { items } = await viewer.get(`/projects/${project.id}/deeds?limit=${DEEDS_IN_FEED}`);
  assert.deepEqual([items[0].number, items.at(-1).byName], [DEEDS_IN_FEED + 3, 'Erik Berg']);
  assert.deepEqual(follower.records('deed'), items);
});

test('how far a user has read is their own, and neither goes back nor passes the end', async () => {
  const team = await server.newProject();
  await deskOf(team).add('Beam B1', 'rc-beam');
  const look = async (reader, number) =>
    (await reader.post(`/projects/${team.project.id}/deeds-seen`, { number })).seenBefore;
  const { viewer, approver } = team;
  assert.deepEqual(
    [await look(viewer, 99), await look(viewer, 1), await look(viewer, 2), await look(approver, 2)],
    [0, 2, 2, 0],
  );
});
