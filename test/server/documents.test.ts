import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { setTimeout } from 'node:timers/promises';
import { readBundle, tileCount } from '@quoin/contract/tiles';
import { DocumentPage } from '@quoin/server/documents/models';
import { preparePage } from '@quoin/server/documents/prepare';
import sharp from 'sharp';
import { fileForm } from '../../dev/apiClient';
import { startScriptedModel } from '../../dev/scriptedModel';
import { addDocument, pdfWithHugePictures, planPdf } from '../support/documents';
import { finishJobs } from '../support/jobs';
import { officeBrowser } from '../support/officeBrowser';
import { plain } from '../support/photos';
import { spawnServer } from '../support/serverProcess';
import { startTestServer } from '../support/testServer';

const model = await startScriptedModel();
const server = await startTestServer({ env: { ...model.env, LOG_LEVEL: 'error' } });
after(() => Promise.all([server.close(), model.close()]));

const PLAN = await planPdf();

async function setUp() {
  const team = await server.newProject();
  const path = `/projects/${team.project.id}/documents`;
  return {
    ...team,
    path,
    add: (content: string | Uint8Array, fields = {}) =>
      addDocument(team.editor, team.project.id, content, fields),
    read: ({ id }) => team.viewer.get(`/documents/${id}`),
    search: async (q: string) =>
      (await team.viewer.get(`${path}?${new URLSearchParams({ q })}`)).items,
  };
}

test('a PDF is kept as sent, and its tiles come in bundles that add up to the stated size', async () => {
  const { add, viewer } = await setUp();
  const { id, title, pages } = await add(PLAN, { name: 'Ground floor.pdf' });
  const [{ width, height, tiles }] = pages;
  assert.deepEqual([title, width, height], ['Ground floor', 500, 400]);
  assert.deepEqual(await viewer.get(`/documents/${id}/file`), PLAN);

  const held = [];
  let bundles = 0;
  for (; held.length < tileCount(tiles); bundles++) {
    const query = `numbers=${held.length}-9999&maxBytes=2000`;
    held.push(...readBundle(await viewer.get(`/documents/${id}/pages/1/tiles?${query}`)));
  }
  assert.ok(bundles > 1 && bundles < held.length);
  assert.equal(Buffer.concat(held.map(({ bytes }) => bytes)).length, tiles.bytes);
  const corner = await sharp(held.at(-1).bytes).metadata();
  assert.deepEqual([corner.width, corner.height], [tiles.width % 512, tiles.height % 512]);
  assert.equal((await viewer.send('GET', `/documents/${id}/pages/2/image`)).status, 404);
});

test('an image is one upright page, on white', async () => {
  const { add, viewer } = await setUp();
  const turned = await plain(60, 40).withMetadata({ orientation: 6 }).jpeg().toBuffer();
  const [page] = (await add(turned, { name: 'Scan' })).pages;
  assert.deepEqual([page.width, page.height], [40, 60]);

  const clear = await sharp(Buffer.alloc(2 * 64), { raw: { width: 8, height: 8, channels: 2 } })
    .toColourspace('grey16')
    .png()
    .toBuffer();
  const { id } = await add(clear, { name: 'Sketch.png' });
  const { channels } = await sharp(await viewer.get(`/documents/${id}/pages/1/image`)).stats();
  assert.deepEqual(
    channels.map(({ min }) => min),
    [255, 255, 255],
  );
});

test('a file that is damaged, locked or too long fails with its reason, and supersedes nothing', async () => {
  const { add, read } = await setUp();
  const good = await add(PLAN);
  for (const [name, content, reason] of [
    ['Cut.pdf', PLAN.subarray(0, 200), /damaged or cut short/],
    ['Page.pdf', '<html>Sign in</html>', /damaged or cut short/],
    ['Locked.pdf', await planPdf(['Secret'], {}, { userPassword: 'x' }), /locked with a password/],
    ['Long.pdf', await planPdf(Array(1001).fill('')), /1001 pages, over the limit of 1000/],
    ['Logo.png', '<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>', /damaged/],
  ] as const) {
    const { state, failure } = await add(content, { name, supersedes: good.id });
    assert.equal(state, 'failed', name);
    assert.match(failure, reason);
  }
  assert.equal((await read(good)).supersededBy, null);
  assert.equal((await add(await planPdf(['Open'], {}, { ownerPassword: 'x' }))).state, 'ready');
});

test('a page that needs too much memory fails alone, and after five the rest are not tried', async () => {
  const { add, viewer } = await setUp();
  const { id, state, pages } = await add(await pdfWithHugePictures([false, true, false]));
  assert.deepEqual(
    [state, ...pages.map(({ tiles }) => tiles !== null)],
    ['ready', true, false, true],
  );
  assert.match(pages[1].failure, /more than the 512 MB of memory/);
  const { body } = await viewer.send('GET', `/documents/${id}/pages/2/image`);
  assert.equal(body.message, pages[1].failure);

  const hopeless = await add(await pdfWithHugePictures(Array(6).fill(true)));
  assert.deepEqual([hopeless.state, hopeless.failure], ['failed', pages[1].failure]);
  assert.match(hopeless.pages[5].failure, /not tried, since 5 before it/);
});

test('a page is usable before the last is drawn, and a copy killed in mid-page leaves it to another', async (t) => {
  const { editor, path, read } = await setUp();
  const { db, workers } = server.services;
  const { runWhenFree } = workers;
  // This process is kept busy with another document's page, so every page of the set goes to the copy.
  let carryOn: (value?: unknown) => void;
  t.mock.method(workers, 'runWhenFree', async (task, input, signal) => {
    if (input.page && !carryOn) await new Promise((resolve) => (carryOn = resolve));
    return runWhenFree(task, input, signal);
  });
  await editor.post(path, fileForm('Other.pdf', PLAN));
  while (!carryOn) await setTimeout(20);
  const sent = await editor.post(path, fileForm('Set.pdf', await planPdf(['One', 'Two', 'Three'])));
  while ((await read(sent)).pages.length === 0) await setTimeout(20);
  const imageOf = (page: number) => editor.send('GET', `/documents/${sent.id}/pages/${page}/image`);

  // The lock on its row stops the copy between writing page 2's files and recording them.
  await db.transaction(async (transaction) => {
    await DocumentPage.findOne({
      where: { documentId: sent.id, page: 2 },
      lock: true,
      transaction,
    });
    const starting = spawnServer(server.env);
    const blocked =
      'SELECT 1 FROM pg_locks WHERE NOT granted AND pg_backend_pid() = ANY(pg_blocking_pids(pid))';
    while (!(await db.query(blocked, { plain: true, transaction }))) await setTimeout(50);
    await (await starting).stop('SIGKILL');
    assert.equal((await read(sent)).state, 'preparing');
    assert.equal((await imageOf(1)).status, 200);
    assert.match((await imageOf(2)).body.message, /still being prepared/);
  });

  carryOn();
  await db.query(
    `UPDATE job_attempts SET heard_at = heard_at - interval '20 seconds'
     WHERE job_id IN (SELECT id FROM pgboss.job WHERE data->>'documentId' = $1)`,
    { bind: [sent.id] },
  );
  await finishJobs(server);
  const ready = await read(sent);
  assert.equal(ready.state, 'ready');
  await preparePage.run(server.services, { documentId: sent.id, page: 1 }, t.signal);
  assert.deepEqual(await read(sent), ready, 'A repeated attempt changes nothing.');
  for (const page of [1, 2, 3]) assert.equal((await imageOf(page)).status, 200);
});

test('a revision supersedes the current one only, until it is archived or set apart', async () => {
  const { add, read, editor, path } = await setUp();
  const a = await add('A', { name: 'a.txt', title: 'Plan', number: 'A-101', revision: 'A' });
  const b = await add('B', { name: 'b.txt', revision: 'B', supersedes: a.id });
  assert.deepEqual([b.title, b.number, b.supersedes], ['Plan', 'A-101', a.id]);
  await assert.rejects(add('B2', { supersedes: a.id }), /422.*superseded, by A-101 Plan, rev. B/);
  await assert.rejects((await setUp()).add('X', { supersedes: b.id }), /422.*no such document/);

  const c = await add('C', { name: 'c.txt', supersedes: b.id });
  for (const [document, change, successor] of [
    [b, { archived: true }, c.id],
    [c, { supersedes: null }, null],
    [b, { archived: false }, b.id],
  ]) {
    await editor.patch(`/documents/${document.id}`, change);
    assert.equal((await read(a)).supersededBy, successor);
  }
  assert.deepEqual((await editor.get(`${path}?archived=true`)).items, []);
});

test('a search and the assistant both find words on a page, and name it', async () => {
  const { add, search, viewer, project } = await setUp();
  const pages = ['Room A and door 101', 'The façade has 50% glazing, see A-101', 'Glazing bars'];
  const { id } = await add(await planPdf(pages), { title: 'Specification', number: 'SP-7' });
  const pagesWith = async (q: string) =>
    (await search(q)).map(({ matches }) => matches.map(({ page }) => page));
  assert.deepEqual(await pagesWith('GLAZ'), [[2, 3]]);
  for (const q of ['glazing facade', 'a-101', '%']) assert.deepEqual(await pagesWith(q), [[2]], q);
  assert.deepEqual(await pagesWith('sp7 spec'), [[]]);
  for (const q of ['lazing', 'door bars', '_']) assert.deepEqual(await search(q), [], q);
  assert.equal((await search('bars'))[0].matches[0].excerpt, 'Glazing bars');

  const question = {
    contextType: 'project',
    contextId: project.id,
    text: 'Which drawing shows the facade?',
  };
  const { text, blocks } = await viewer.post('/assistant/messages', question);
  assert.match(text, /SP-7 Specification, page 2/);
  assert.deepEqual(blocks.at(-1).source, { documentId: id, page: 2 });
});

test('the office adds, renames, archives and restores, and gives a web page only as a download', async () => {
  const { editor, project, search } = await setUp();
  const browser = officeBrowser(server);
  await browser.signIn(editor.user.email);
  const form = await browser.open(`/office/projects/${project.id}/new-documents`);
  const added = await form.press('Upload', {
    file: new File(['<h1>Minutes</h1>'], 'Minutes.html'),
  });
  assert.match(added.text, /no preview/);

  const [{ id }] = await search('minutes');
  const editing = await browser.open(`${added.url.pathname}/edit`);
  await editor.patch(`/documents/${id}`, { number: 'M-1' });
  const renamed = await editing.press('Save details', { title: 'Site meeting' });
  assert.match(renamed.text, /M-1 Site meeting/);
  const archived = await renamed.press('Archive');
  assert.deepEqual(await search('site'), []);
  await archived.press('Restore');
  assert.equal((await search('site')).length, 1);

  const headers = { Cookie: browser.jar.setCookie.split(';')[0] };
  const file = await fetch(`${server.url}/office/documents/${id}/file`, { headers });
  assert.equal(await file.text(), '<h1>Minutes</h1>');
  assert.deepEqual(
    ['Content-Type', 'Content-Disposition', 'X-Content-Type-Options'].map((name) =>
      file.headers.get(name),
    ),
    ['application/octet-stream', 'attachment; filename=Minutes.html', 'nosniff'],
  );
});
