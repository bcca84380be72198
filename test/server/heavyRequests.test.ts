import assert from 'node:assert/strict';
import { after, mock, test } from 'node:test';
import { POSITION_HEADER } from '@quoin/contract/changes';
import { readAllPages } from '../../dev/apiClient';
import { startEstimating } from '../support/estimates';
import { finishJobs } from '../support/jobs';
import { buyingOffice, longBill } from '../support/procurement';
import { startTestServer } from '../support/testServer';

const server = await startTestServer();
after(() => server.close());
const { project, admin, editor, viewer, line, request } = await startEstimating(
  await server.newProject(),
);
const longEstimate = () => request(Array.from({ length: 4000 }, () => line('F10', '2')));

const run = mock.method(server.services.workers, 'run');

async function onThread<Reply>(call: () => Promise<Reply>) {
  run.mock.resetCalls();
  const reply = await call();
  assert.deepEqual(
    run.mock.calls.map(({ arguments: [, order] }) => 'request' in order),
    [true],
  );
  return reply;
}

test('a long write is stored once from a thread, and its conflict carries the record', async () => {
  const body = longEstimate();
  const save = (key: string) => onThread(() => editor.send('POST', '/estimates', body, { key }));
  const [first, repeat, rival] = [await save('one'), await save('one'), await save('two')];

  assert.deepEqual([first.status, first.body.total], [200, '513760.00']);
  assert.deepEqual(repeat.body, first.body);
  assert.deepEqual([rival.status, rival.body.current], [409, first.body]);
  const { headers } = await editor.send('GET', `/projects/${project.id}`);
  assert.equal(first.headers.get(POSITION_HEADER), headers.get(POSITION_HEADER));
});

test('a long estimate is read on a thread, and is not kept again with its key', async () => {
  const saved = await editor.post('/estimates', longEstimate(), { key: 'kept' });
  assert.deepEqual(await onThread(() => viewer.get(`/estimates/${saved.id}`)), saved);
  const file = await onThread(() => viewer.send('GET', `/estimates/${saved.id}/export.xlsx`));
  assert.match(file.headers.get('Content-Disposition'), /v1 Boundary wall.xlsx/);
  assert.equal(file.body.toString('latin1', 0, 2), 'PK');

  const kept = `SELECT reply FROM idempotency_keys WHERE key = 'kept'`;
  assert.deepEqual(await server.services.db.query(kept, { plain: true }), { reply: 'null' });
});

test('the feed brings a long estimate from a thread', async () => {
  run.mock.resetCalls();
  const lineCounts = [];
  for (let page; page?.more !== false;) {
    page = await viewer.get(
      `/projects/${project.id}/changes${page ? `?after=${page.cursor}` : ''}`,
    );
    lineCounts.push(...page.changes.flatMap(({ record }) => record.lines?.length ?? []));
  }
  assert.deepEqual(lineCounts, [4000, 4000]);
  assert.ok(run.mock.callCount() > 0);
});

test('a long request is refused as a short one is', async () => {
  assert.equal(
    (await onThread(() => viewer.send('POST', '/estimates', longEstimate()))).status,
    403,
  );

  const unnamed = await editor.send('POST', '/estimates', { ...longEstimate(), name: '' });
  assert.deepEqual([unnamed.status, Object.keys(unnamed.body.fields)], [422, ['name']]);
  assert.equal((await editor.send('POST', '/estimates', [longEstimate()])).status, 400);
});

test('a long bill is planned and stored on a thread, and refused there in the same words', async () => {
  const office = buyingOffice({ admin, project });
  const { status, body } = await onThread(() => office.sendBill(longBill(2000)));
  assert.equal(status, 200, body.message);
  assert.equal((await readAllPages(admin, `${office.path}/boq-rows`)).length, 2000);

  const faulty = ['X,Excavate,ten,m3,1.00,'];
  const short = await office.sendBill([...faulty, ...longBill(20)]);
  const long = await onThread(() => office.sendBill([...faulty, ...longBill(2000)]));
  assert.deepEqual([long.status, long.body], [422, short.body]);
});

test('a write on a thread can leave a job', async () => {
  const body = { email: 'new@firm.test', role: 'viewer', padding: ' '.repeat(400_000) };
  await onThread(() => admin.put(`/projects/${project.id}/members`, body));
  await finishJobs(server);
  assert.equal(server.mail.mails.at(-1).to, body.email);
});
