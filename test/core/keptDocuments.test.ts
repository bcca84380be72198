import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { documentKind } from '@quoin/contract/records';
import { tileCount } from '@quoin/contract/tiles';
import { openDocumentFiles } from '@/documents/documentFiles';
import { openDocumentIntake } from '@/documents/intake';
import { openKeeper } from '@/documents/keeper';
import { withKeptDocuments } from '@/documents/offlineState';
import { ALL_CURRENT, progressOf, wishedDocuments } from '@/documents/wishes';
import { removeFromPhone } from '@/projects/projectList';
import { addDocument, planPdf } from '../support/documents';
import { grain } from '../support/photos';
import { startTestServer } from '../support/testServer';
import { settle } from './support/fakeClock';
import { until } from './support/phone';
import { newPhotographer } from './support/photographer';

const server = await startTestServer();
after(() => server.close());

const KEPT = 'documents/kept-documents';

async function newSite() {
  const site = await newPhotographer(server);
  const { phone, project, editor } = site;
  const keeper = () => phone.workspace.part(openKeeper);
  const files = () => phone.workspace.part(openDocumentFiles);

  async function rested() {
    await until(keeper().store, (projects) => !projects[project.id]?.isFetching);
    const keeping = keeper().store.getState()[project.id]!;
    const all = await phone.workspace.records.list(documentKind, project.id);
    const progress = progressOf(wishedDocuments(all, keeping.wishes), keeping);
    return withKeptDocuments({ is: 'ready' }, { ...keeping, ...progress }).is;
  }

  return {
    ...site,
    files,
    rested,
    keep: (wish: string) => keeper().keep(project.id, wish),

    async add(content: string | Uint8Array, fields?: Record<string, string>) {
      const document = await addDocument(editor, project.id, content, fields);
      await phone.workspace.feed.catchUp(project.id);
      return document;
    },

    async holdsWhole({ id, pages: [{ tiles }] }) {
      const numbers = [...Array(tileCount(tiles)).keys()];
      const source = files().tilesOf({ projectId: project.id, documentId: id, page: 1 });
      return (await source.read(numbers)).length === numbers.length;
    },
  };
}

test('a download that is cut goes on where it stopped, and is not called ready before', async () => {
  const { phone, ...site } = await newSite();
  const scan = await site.add(await grain(1400, 1100).jpeg().toBuffer(), { name: 'Scan.jpg' });
  phone.onStep = () => phone.disk.paths(KEPT).length > 0 && server.faults.set({ kind: 'offline' });
  await site.keep(scan.id);
  assert.equal(await site.rested(), 'notReady');
  assert.equal(await site.holdsWhole(scan), false);

  phone.onStep = () => {};
  await site.restart();
  assert.equal(await site.rested(), 'notReady');
  await site.setOffline(true);
  await site.setOffline(false);
  assert.equal(await site.rested(), 'ready');
  const { tiles } = scan.pages[0];
  const headings = 8 * tileCount(tiles) + 4 * phone.disk.paths(KEPT).length;
  assert.equal(
    phone.disk.usedBytes(),
    tiles.bytes + headings,
    'the stated size, and no tile twice',
  );

  await site.setOffline(true);
  await site.restart();
  assert.equal(await site.rested(), 'ready');
  assert.ok(await site.holdsWhole(scan));
});

test('keeping all current documents takes a new revision and lets the old one go', async () => {
  const site = await newSite();
  const first = await site.add(await planPdf());
  await site.keep(ALL_CURRENT);
  await site.rested();
  assert.ok(await site.holdsWhole(first));

  const second = await site.add(await planPdf(['Moved']), { supersedes: first.id });
  assert.equal(await site.rested(), 'ready');
  assert.deepEqual([await site.holdsWhole(first), await site.holdsWhole(second)], [false, true]);
});

test('a kept file of another type opens with no signal, and a login page is not taken for it', async () => {
  const { phone, ...site } = await newSite();
  const notes = await site.add('Pour on Tuesday', { name: 'Site notes.txt' });
  server.faults.set({ kind: 'wifiLogin', path: 'file' });
  await site.keep(notes.id);
  assert.equal(await site.rested(), 'notReady');

  server.faults.set();
  await phone.workspace.feed.catchUp(site.project.id);
  assert.equal(await site.rested(), 'ready');
  await site.setOffline(true);
  await site.files().share(notes, new AbortController().signal);
  const [{ name, bytes }] = phone.downloads;
  assert.deepEqual([name, new TextDecoder().decode(bytes)], ['Site notes.txt', 'Pour on Tuesday']);
});

test('a full phone says that it has no room', async () => {
  const { phone, ...site } = await newSite();
  const plan = await site.add(await planPdf());
  phone.disk.capacityBytes = 100;
  await site.keep(plan.id);
  assert.equal(await site.rested(), 'noRoom');
});

for (const [name, leave] of Object.entries({
  'removing the project': ({ phone, project }) => removeFromPhone(phone.workspace, project.id),
  'signing out': ({ phone }) => phone.core.session.signOut(),
})) {
  test(`${name} leaves no document on the phone`, async () => {
    const site = await newSite();
    const [kept, seen] = [await site.add(await planPdf()), await site.add(await planPdf(['B']))];
    await site.keep(kept.id);
    await site.rested();
    await site
      .files()
      .tilesOf({ projectId: site.project.id, documentId: seen.id, page: 1 })
      .fetch([0]);
    assert.equal(site.phone.disk.paths().length, 3);

    await leave(site);
    await settle();
    assert.deepEqual(site.phone.disk.paths(), []);
  });
}

test('an empty file is refused, and a copy that was never added goes at the next start', async () => {
  const { phone, ...site } = await newSite();
  phone.picked = [
    { name: 'Empty.pdf', uri: phone.disk.temporary(new Uint8Array()) },
    { name: 'Plan.pdf', uri: phone.disk.temporary(new Uint8Array(9)) },
  ];
  const { chosen, refusals } = await phone.workspace
    .part(openDocumentIntake)
    .pick({ multiple: true });
  assert.deepEqual([chosen.length, refusals], [1, ['Empty.pdf is empty.']]);
  await site.restart();
  assert.deepEqual(phone.disk.paths(), []);
});
