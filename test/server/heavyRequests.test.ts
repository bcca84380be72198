import assert from 'node:assert/strict';
import { after, mock, test } from 'node:test';
import { POSITION_HEADER } from '@quoin/contract/changes';
import { readAllPages, send } from '../../dev/apiClient';
import { startEstimating } from '../support/estimates';
import { followerOf } from '../support/follower';
import { finishJobs } from '../support/jobs';
import { officeBrowser } from '../support/officeBrowser';
import { BILL_HEADER, buyingOffice, longBill } from '../support/procurement';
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

  const changes = { ...request([line('F10', '2')]), id: saved.id, baseVersion: 1, removed: [] };
  const priced = await onThread(() => viewer.post('/estimates/preview-changes', changes));
  assert.equal(priced.total, '513888.44');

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

test('a page that has begun to leave ends before a long record, which the next one brings', async () => {
  const job = await startEstimating(await server.newProject());
  for (const length of [2600, 1000]) {
    await job.editor.post(
      '/estimates',
      job.request(Array.from({ length }, () => job.line('F10', '2'))),
    );
  }
  const follower = followerOf(job.viewer, job.project.id);
  const lineCounts = async () =>
    (await follower.readPage()).changes.flatMap(({ record }) => record.lines?.length ?? []);
  assert.deepEqual(
    [await lineCounts(), await lineCounts(), await onThread(lineCounts)],
    [[], [1000], [2600]],
  );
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

async function openOffice() {
  const { project, approver } = await server.newProject();
  const browser = officeBrowser(server);
  await browser.signIn(approver.user.email);
  const path = `/projects/${project.id}`;
  const lines = Array.from({ length: 510 }, (_, n) => ({
    costCode: `C${n}`,
    name: 'Groundworks and drainage, '.repeat(3),
    budget: '100',
  }));
  await onThread(() => approver.put(`${path}/budget`, { lines }));
  return { approver, path, open: (page: string) => browser.open(`/office${path}/${page}`) };
}

test('a write that moves a long budget starts again on a thread, and is stored once', async () => {
  const { approver, path } = await openOffice();
  const expense = { costCode: 'C7', description: 'Skip hire', amount: '130' };
  await onThread(() => approver.post(`${path}/expenses`, expense));
  const { totals } = await onThread(() => approver.get(`${path}/budget`));
  assert.deepEqual([totals.actuals, totals.forecast], ['130.00', '51030.00']);
});

test('the office shows a long form from a thread, keeps it through a refusal, and saves it', async () => {
  const { approver, path, open } = await openOffice();
  const form = await onThread(() => open('budget/edit'));
  const refused = await form.press('Save budget', { 'budget.0': 'lots', 'budget.1': '150' });
  assert.deepEqual([refused.status, refused.field('Budget of line 1').value], [422, 'lots']);
  await refused.press('Save budget', { 'budget.0': '110' });
  assert.equal((await approver.get(`${path}/budget`)).totals.budget, '51060.00');
});

test('the office previews a long bill, and shows and exports a long estimate, from a thread', async () => {
  const browser = officeBrowser(server);
  await browser.signIn(admin.user.email);
  const home = `/office/projects/${project.id}`;
  const file = new File([[BILL_HEADER, ...longBill(2000)].join('\n')], 'Frame.csv');
  const form = await browser.open(`${home}/bills/import`);
  assert.match((await onThread(() => form.press('Preview', { file }))).text, /2,000 rows/);

  const { id } = await editor.post('/estimates', longEstimate());
  assert.match(
    (await onThread(() => browser.open(`${home}/estimates/${id}`))).text,
    /£513,760\.00/,
  );
  const headers = { Cookie: browser.jar.setCookie.split(';')[0] };
  const sheet = await onThread(() =>
    send('GET', `${server.url}/office/estimates/${id}/export.xlsx`, undefined, { headers }),
  );
  assert.equal(sheet.body.toString('latin1', 0, 2), 'PK');
});
