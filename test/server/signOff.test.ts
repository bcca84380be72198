import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { filtersOf } from '@quoin/contract/calcFilters';
import { extractText } from 'unpdf';
import { addLoadPath } from '../support/loadPath';
import { startTestServer } from '../support/testServer';

const server = await startTestServer();
after(() => server.close());

const ACCEPT = { decision: 'accept' };
const RETURN = { decision: 'reject', reason: 'The span is 6.4 m on the drawing' };

async function setUp() {
  const team = await server.newProject();
  const desk = await addLoadPath(team);
  const at = (number: number) => `/calculations/${desk.beam.id}/revisions/${number}`;
  const decide = (by, number: number, body: object) =>
    by.send('POST', `${at(number)}/decision`, body);
  return { ...team, ...desk, at, decide };
}

test('a colleague is asked, signs, and is named on the report', async () => {
  const { editor, approver, viewer, beam, read, at, decide } = await setUp();
  const firstPage = async () =>
    (await extractText(new Uint8Array(await viewer.get(`${at(1)}/report.pdf`)))).text[0];
  const filtersFor = async ({ user }, role) =>
    filtersOf([await read(beam)], { id: user.id, role }).map(({ label }) => label);

  for (const { user } of [viewer, editor]) {
    const { body } = await editor.send('POST', `${at(1)}/check-request`, { checkerId: user.id });
    assert.match(body.fields.checkerId, /editor or approver/);
  }
  await editor.post(`${at(1)}/check-request`, { checkerId: approver.user.id });
  assert.deepEqual(await filtersFor(approver, 'approver'), ['To check']);
  assert.deepEqual(await filtersFor(editor, 'editor'), []);
  assert.equal((await decide(editor, 1, ACCEPT)).status, 403);
  assert.match(await firstPage(), /Unchecked/);

  const { body: signed } = await decide(approver, 1, ACCEPT);
  assert.equal(signed.checkedBy, approver.user.id);
  assert.ok(Date.parse(signed.checkedAt) >= Date.parse(signed.createdAt));
  assert.deepEqual(await filtersFor(approver, 'approver'), []);
  assert.match(await firstPage(), /Checked by\s+Amara Okafor/);
});

test('the next revision is unchecked, and shows all that changed since the checked one', async () => {
  const { approver, beam, read, revise, at, decide } = await setUp();
  await decide(approver, 1, ACCEPT);
  await revise(beam, { inputs: { span: 6.4 } });
  const { body: third } = await revise(beam, { inputs: { barCount: 5 } });

  assert.deepEqual([third.checkedBy, (await read(beam)).signOff], [null, null]);
  assert.equal(third.sinceChecked.number, 1);
  const changed = third.sinceChecked.inputs.map(({ input, to }) => [input.key, to]);
  assert.deepEqual(Object.fromEntries(changed), { span: 6.4, barCount: 5 });
  assert.equal((await approver.get(at(1))).checkedByName, 'Amara Okafor');
  assert.equal((await approver.send('DELETE', `${at(1)}/sign-off`)).status, 409);
});

test('a revision that is overtaken or out of date cannot be signed', async () => {
  const { approver, beam, revise, widenFloor, decide } = await setUp();
  await revise(beam, { inputs: { span: 6.4 } });
  const overtaken = await decide(approver, 1, ACCEPT);
  await widenFloor();
  const stale = await decide(approver, 2, ACCEPT);

  assert.deepEqual([overtaken.status, stale.status], [409, 409]);
  assert.match(overtaken.body.message, /overtaken by revision 2/);
  assert.match(stale.body.message, /out of date/);
  assert.equal((await decide(approver, 3, ACCEPT)).status, 404);
});

test('a return needs a reason, and stops a sign-off made without seeing it', async () => {
  const { admin, approver, decide } = await setUp();
  assert.equal((await decide(approver, 1, { decision: 'reject' })).status, 422);
  assert.equal((await decide(approver, 1, RETURN)).body.checkedBy, null);

  const unseen = await decide(admin, 1, { ...ACCEPT, seen: 0 });
  assert.equal(unseen.status, 409);
  assert.ok(unseen.body.message.includes(RETURN.reason));
  assert.equal((await decide(admin, 1, { ...ACCEPT, seen: 1 })).status, 200);
});

test('of two who sign at once one does, and only that one can withdraw it', async () => {
  const { editor, admin, approver, beam, read, at, decide } = await setUp();
  await editor.post(`${at(1)}/check-request`, {});
  const replies = await Promise.all([admin, approver].map((by) => decide(by, 1, ACCEPT)));
  assert.deepEqual(replies.map(({ status }) => status).sort(), [200, 409]);

  const [signer, other] = replies[0].status === 200 ? [admin, approver] : [approver, admin];
  assert.equal((await other.send('DELETE', `${at(1)}/sign-off`)).status, 409);
  const { checkedBy, signOffs } = await signer.delete(`${at(1)}/sign-off`);
  assert.equal(checkedBy, null);
  assert.ok(signOffs[1].withdrawnAt);
  assert.equal((await read(beam)).signOff.state, 'asked');
});
