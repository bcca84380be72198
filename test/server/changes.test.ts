import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, test } from 'node:test';
import { POSITION_HEADER } from '@quoin/contract/changes';
import { readAllPages } from '../../dev/apiClient';
import { furnishProject } from '../support/calls/furnish';
import { giveCostBook } from '../support/costBooks';
import { downloadAfresh, followerOf, keyOf } from '../support/follower';
import { accepting } from '../support/procurement';
import { startTestServer } from '../support/testServer';

const server = await startTestServer();
after(() => server.close());

async function followProject() {
  const site = await furnishProject(server);
  const { viewer, project } = site;
  const path = `/projects/${project.id}`;
  const follower = await downloadAfresh(viewer, project.id);
  const fresh = async () => (await downloadAfresh(viewer, project.id)).held;
  return {
    ...site,
    path,
    follower,
    fresh,
    ask: (cursor: string) => viewer.send('GET', `${path}/changes?after=${cursor}`),

    /** Checks that the follower ends up whole, and gives what it was sent of one kind. */
    async catchUp(wanted: string) {
      const changes = await follower.catchUp();
      assert.deepEqual(follower.held, await fresh());
      return changes.filter(({ type }) => type === wanted);
    },
  };
}

const idsOf = (records: { id: string }[]) => records.map(({ id }) => id);

test('a first download holds what the other calls give, in their order', async () => {
  const { follower, viewer, path, calculation, estimate } = await followProject();
  const lists = {
    calculation: 'calculations',
    estimateSummary: 'estimates',
    boqRow: 'boq-rows',
    attachment: 'attachments',
  };
  for (const [type, list] of Object.entries(lists)) {
    assert.deepEqual(follower.records(type), await readAllPages(viewer, `${path}/${list}`));
  }
  const singles = {
    project: path,
    estimate: `/estimates/${estimate.id}`,
    currentRevision: `/calculations/${calculation.id}/revisions/2`,
  };
  for (const [type, at] of Object.entries(singles)) {
    assert.deepEqual(follower.records(type), [await viewer.get(at)]);
  }
  assert.deepEqual(follower.records('budgetLine'), (await viewer.get(`${path}/budget`)).lines);
});

test('a download comes in pages of a size, lists first, and counts down what is left', async () => {
  const { viewer, project, add, fresh } = await followProject();
  await add.bill(60);
  const follower = followerOf(viewer, project.id, 5000);
  const pages = [await follower.readPage()];
  while (pages.at(-1).more) pages.push(await follower.readPage());

  const left = pages.flatMap(({ changes }) => changes);
  const types = left.map(({ type }) => type);
  assert.deepEqual(left.map(keyOf).sort(), Object.keys(await fresh()).sort());
  assert(types.lastIndexOf('attachment') < types.indexOf('boqRow'));
  for (const { changes, remaining, toCome } of pages) {
    left.splice(0, changes.length);
    assert.deepEqual(
      [remaining, toCome],
      [left.length, [...new Set(left.map(({ type }) => type))]],
    );
    assert(changes.length === 1 || JSON.stringify(changes).length < 5100);
  }
});

test('a download is right when records are made, changed and removed between its pages', async () => {
  const { viewer, approver, project, path, add, fresh } = await followProject();
  const rows = await add.bill(12);
  let [photo, [doomed]] = [await add.photo(approver), await add.bill(3)];
  const follower = followerOf(viewer, project.id, 2000);
  while ((await follower.readPage()).more) {
    const row = rows.pop();
    if (!row) continue;
    await approver.post(`/boq-rows/${row.id}/decision`, accepting(row.version));
    await approver.post(`/bills/${doomed.billId}/withdraw`);
    await approver.delete(`/attachments/${photo.id}`);
    await approver.put(`${path}/budget`, { lines: [{ costCode: row.ref, budget: '1' }] });
    [photo, [doomed]] = [await add.photo(approver), await add.bill(3)];
  }
  assert.deepEqual([rows, follower.held], [[], await fresh()]);
});

test('with nothing new the cursor stands, and a change brings only what it moved', async () => {
  const { follower, ask, approver, path, add, catchUp } = await followProject();
  const { body } = await ask(follower.cursor);
  assert.deepEqual([body.changes, body.cursor, body.more], [[], follower.cursor, false]);

  await add.bill();
  const types = (await follower.catchUp()).map(({ type }) => type);
  assert.deepEqual(types, ['project', 'boqSummary', 'boqRow', 'deed']);

  const lines = ['100', '200', '300'].map((costCode) => ({ costCode, budget: '500' }));
  await approver.put(`${path}/budget`, { lines });
  await follower.catchUp();
  await add.expense();
  assert.deepEqual(idsOf(await catchUp('budgetLine')), ['100']);
  await approver.put(`${path}/budget`, { lines: lines.slice(0, 2) });
  const [uncoded, ...others] = await catchUp('budgetLine');
  assert.deepEqual([uncoded.record.name, uncoded.order], ['No cost code', 2]);
  assert.deepEqual(others, [{ type: 'budgetLine', id: '300', record: null }]);
});

test('an estimate comes again when its rate moves in the book, or the book is swapped', async () => {
  const { create, line, moveRates, catchUp, approver, admin, path, project } =
    await followProject();
  const kerbs = await create([line('C7')]);
  await catchUp('estimate');
  await moveRates([['C7', 'Concrete kerb, type 7', 'm', '99.00']]);
  assert.deepEqual(idsOf(await catchUp('estimate')), [kerbs.id]);

  await approver.put(`${path}/members`, { email: admin.user.email, role: 'approver' });
  await giveCostBook({ admin, project }, []);
  assert.equal((await catchUp('estimate')).length, 2);
});

test('a new role and a new name reach every record that shows them', async () => {
  const { approver, viewer, path, rows, add, catchUp, ask, follower } = await followProject();
  await approver.post(`/boq-rows/${rows[0].id}/decision`, accepting(rows[0].version));
  await add.award();
  await approver.put(`${path}/members`, { email: viewer.user.email, role: 'editor' });
  assert.equal((await catchUp('project'))[0].record.myRole, 'editor');

  const { email } = approver.user;
  await approver.put(`${path}/members`, { email, role: 'approver', displayName: 'Amara Eze' });
  assert.equal((await catchUp('boqRow'))[0].record.reviewedByName, 'Amara Eze');

  await approver.delete(`${path}/members/${viewer.user.id}`);
  assert.equal((await ask(follower.cursor)).status, 404);
});

test('a reply tells its place in the log, and tells the same when it is repeated', async () => {
  const { editor, add, bodies, follower } = await followProject();
  const [{ id }, key] = [await add.calculation(), randomUUID()];
  async function revise(options = {}) {
    const reply = await editor.send(
      'POST',
      `/calculations/${id}/revisions`,
      bodies.revision(1),
      options,
    );
    return [reply.status, Number(reply.headers.get(POSITION_HEADER))];
  }
  const { position } = await follower.readPage();
  assert.deepEqual(await revise({ key }), [201, position + 1]);
  await add.expense();
  assert.deepEqual(await revise({ key }), [201, position + 1]);
  assert.deepEqual(await revise(), [409, position + 2]);
  assert.equal((await follower.readPage()).position, position + 2);
});

test('a cursor that has seen what a restore lost is gone, however far writes then go', async () => {
  const { follower, ask, add, project } = await followProject();
  const backedUp = await follower.readPage();
  await add.expense();
  const lost = await follower.readPage();

  await server.services.db.query(
    `DELETE FROM log_entries WHERE project_id = :id AND position > :position;
     UPDATE log_ends SET position = :position, stamp = (
       SELECT stamp FROM log_entries WHERE project_id = :id AND position = :position
     ) WHERE project_id = :id`,
    { replacements: { id: project.id, position: backedUp.position } },
  );
  for (let writes = 0; writes < 3; writes++) {
    assert.equal((await ask(lost.cursor)).status, 410, `after ${writes} writes`);
    assert.equal((await ask(backedUp.cursor)).status, 200);
    await add.expense();
  }
});

test('a cursor of another project or other formats is gone, and a made-up one malformed', async (t) => {
  const { follower, ask, add, viewer } = await followProject();
  const other = await downloadAfresh(viewer, (await add.sisterProject()).id);
  assert.equal((await ask(other.cursor)).status, 410);
  assert.equal((await ask('yesterday')).status, 400);

  const [{ kind }] = server.services.sources;
  kind.format++;
  t.after(() => kind.format--);
  assert.equal((await ask(follower.cursor)).status, 410);
});

test('members who catch up alike share one reading, but not across roles or writes', async (t) => {
  const { project, admin, approver, viewer } = await server.newProject();
  const path = `/projects/${project.id}`;
  const { cursor } = await downloadAfresh(viewer, project.id);
  async function seenBy(member: typeof viewer) {
    const { changes } = await member.get(`${path}/changes?after=${cursor}`);
    const { name, myRole } = changes.find(({ type }) => type === 'project').record;
    return [name, myRole];
  }
  await admin.patch(path, { name: 'Depot' });
  const readings = t.mock.method(server.services.inTurn, 'snapshot').mock;
  assert.deepEqual(await seenBy(admin), await seenBy(approver));
  assert.equal(readings.callCount(), 1);
  assert.deepEqual(await seenBy(viewer), ['Depot', 'viewer']);
  await admin.patch(path, { name: 'Yard' });
  assert.deepEqual(await seenBy(approver), ['Yard', 'approver']);
});
