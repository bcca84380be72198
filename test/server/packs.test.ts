import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { DISCLAIMER } from '@quoin/contract/calculations';
import { asChosen, revisedSince } from '@quoin/contract/packRules';
import { makePackFile } from '@quoin/server/packs/file';
import { Pack } from '@quoin/server/packs/models';
import { extractText, getDocumentProxy } from 'unpdf';
import { downloadAfresh } from '../support/follower';
import { finishJobs } from '../support/jobs';
import { addLoadPath, floorOf } from '../support/loadPath';
import { photoForm, plain } from '../support/photos';
import { startTestServer } from '../support/testServer';

const server = await startTestServer();
after(() => server.close());

const WORDS = { title: 'Frame', issuedTo: 'Building Control', purpose: 'For approval' };

async function setUp() {
  const team = await server.newProject();
  const { editor, approver } = team;
  const path = `/projects/${team.project.id}`;
  const chosen = async () => (await editor.get(`${path}/calculations`)).items.map(asChosen);
  return {
    ...team,
    ...(await addLoadPath(team)),
    path,
    chosen,
    issue: async (more = {}) =>
      editor.send('POST', `${path}/packs`, { ...WORDS, revisions: await chosen(), ...more }),
    fileOf: ({ id }) => team.viewer.get(`/packs/${id}/report.pdf`),
    async checkAll() {
      for (const { calculationId: id, number, warnings } of await chosen()) {
        const decision = `/calculations/${id}/revisions/${number}/decision`;
        if (warnings.includes('unchecked')) await approver.post(decision, { decision: 'accept' });
      }
    },
  };
}

const pagesOf = async (bytes) => (await extractText(new Uint8Array(bytes))).text;

test('a chain is checked, issued, revised on site and reissued, and the register tells it', async () => {
  const { admin, viewer, project, path, beam, revise, update, checkAll, issue, fileOf } =
    await setUp();
  await checkAll();
  const { body: first } = await issue();
  const bytes = await fileOf(first);
  const follower = await downloadAfresh(viewer, project.id);

  await revise(beam, { inputs: { span: 5.8 } });
  await update();
  await follower.catchUp();
  assert.deepEqual(
    revisedSince(follower.records('pack')[0]).map(({ title }) => title),
    ['Beam', 'Column'],
  );
  await checkAll();
  const { body: second } = await issue();
  const pages = await pagesOf(await fileOf(second));
  assert.match(pages[0], /Pack 1, issue 2.*Building Control.*Checked by Amara Okafor/s);
  assert.match(pages[2], /Changes since issue 1.*Measured on site.*6 m → 5.8 m.*Column/s);

  const { items: register } = await viewer.get(`${path}/packs`);
  const told = register.map(({ issue, issuedTo, supersededBy, revisions, changes }) => [
    `${issue} to ${issuedTo}`,
    supersededBy,
    revisions.map((one) => `${one.title} ${one.number} of ${one.currentRevision}`).join(),
    changes.map(({ title, from, to }) => `${title} ${from}-${to}`).join(),
  ]);
  assert.deepEqual(told, [
    [
      '2 to Building Control',
      null,
      'Floor 1 of 1,Beam 2 of 2,Column 2 of 2',
      'Beam 1-2,Column 1-2',
    ],
    ['1 to Building Control', second.id, 'Floor 1 of 1,Beam 1 of 2,Column 1 of 2', ''],
  ]);

  await admin.put('/firm', { name: 'A new name' });
  await admin.patch(`/calculations/${beam.id}`, { title: 'Beam B7' });
  await makePackFile.run(server.services, first, new AbortController().signal);
  assert.ok(bytes.equals(await fileOf(first)), 'the first issue is the same bytes');
});

test('the contents, bookmarks and page numbers agree, and each report carries its own warnings', async () => {
  const { approver, floor, beam, revise, issue, fileOf } = await setUp();
  await approver.post(`/calculations/${floor.id}/revisions/1/decision`, { decision: 'accept' });
  await revise(beam, { inputs: { span: 12 } });
  const bytes = await fileOf((await issue()).body);
  const [pages, pdf] = [await pagesOf(bytes), await getDocumentProxy(new Uint8Array(bytes))];

  assert.match(pages[0], /Failing: 2. Beam\nOut of date: 3. Column\nUnchecked: 2. Beam; 3. Column/);
  pages.forEach((page, index) => {
    assert.ok(page.includes(`Page ${index + 1} of ${pages.length}`) && page.includes(DISCLAIMER));
  });

  const outline = await pdf.getOutline();
  assert.deepEqual(
    outline.map(({ title }) => title),
    ['Contents', 'Summary of members', 'Load path', '1. Floor', '2. Beam', '3. Column'],
  );
  const reports = outline.slice(3);
  const starts = await Promise.all(reports.map(({ dest }) => pdf.getPageIndex(dest[0])));
  const links = (await (await pdf.getPage(2)).getAnnotations()).slice(2);
  const notices = [undefined, 'Failing · Unchecked', 'Out of date · Unchecked'];
  for (const [index, start] of starts.entries()) {
    assert.ok(reports[index].items.some(({ title }) => title === 'Inputs'));
    assert.equal(await pdf.getPageIndex((await pdf.getDestination(links[index].dest))[0]), start);
    assert.match(pages[1], new RegExp(`^${start + 1}$`, 'm'));
    for (const page of pages.slice(start, starts[index + 1])) {
      assert.equal(/When issued: (.*)/.exec(page)?.[1], notices[index]);
    }
  }
  assert.doesNotMatch(pages.slice(starts[2]).join(), /PASS/);
});

test('a reissue gives the note of every revision since the last issue', async () => {
  const { floor, revise, chosen, issue, fileOf } = await setUp();
  const issueFloor = async () => (await issue({ revisions: (await chosen()).slice(0, 1) })).body;
  await issueFloor();
  await revise(floor, { inputs: floorOf(5), note: 'Wall moved' });
  await revise(floor, { inputs: floorOf(6), note: 'Moved again' });
  const pages = await pagesOf(await fileOf(await issueFloor()));
  assert.match(pages[2], /Revision 1 → 3\nWall moved\nMoved again\nFloor: /);
});

test('linked photos end their calculation’s report, unless the issuer leaves them out', async () => {
  const { editor, path, floor, chosen, issue, fileOf } = await setUp();
  const jpeg = await plain(64, 48).jpeg().toBuffer();
  const add = (caption) => editor.post(`${path}/attachments`, photoForm(jpeg, { caption }));
  const [{ id }] = [await add('Joists as found'), await add('The skip')];
  await editor.patch(`/attachments/${id}`, { link: [{ type: 'calculation', id: floor.id }] });
  const revisions = (await chosen()).slice(0, 1);

  const { body: pack } = await issue({ revisions });
  const bytes = await fileOf(pack);
  const pages = await pagesOf(bytes);
  assert.match(pages.at(-1), /Photos\nJoists as found\n14 March 2026/);
  assert.doesNotMatch(pages.join(), /The skip/);
  assert.equal(bytes.toString('latin1').match(/\/DCTDecode/g).length, 1);

  const without = await fileOf((await issue({ revisions, withPhotos: false })).body);
  assert.ok(!without.includes('/DCTDecode'));
  await editor.delete(`/attachments/${id}`);
  assert.ok(bytes.equals(await fileOf(pack)), 'it keeps a photo that has since been deleted');
});

test('nothing is issued with a warning that its issuer did not see', async () => {
  const { viewer, path, chosen, checkAll, widenFloor, issue } = await setUp();
  await checkAll();
  const seen = await chosen();
  await widenFloor();

  const { status, body } = await issue({ revisions: seen });
  assert.equal(status, 409);
  assert.match(body.message, /Floor \(superseded\), Beam \(out of date\)/);
  assert.deepEqual((await viewer.get(`${path}/packs`)).items, []);

  const bare = seen.map(({ calculationId, number }) => ({ calculationId, number }));
  const { revisions } = (await issue({ revisions: bare })).body;
  assert.deepEqual(
    revisions.map(({ warnings }) => warnings.join()),
    ['superseded', 'outOfDate', 'outOfDate'],
  );
});

test('of two reissues of one pack one is made, and withdrawing it brings the first back', async () => {
  const { editor, issue, chosen } = await setUp();
  const revisions = (await chosen()).slice(0, 1);
  const { body: first } = await issue({ revisions });
  const again = () => issue({ revisions, supersedes: first.id });
  const replies = (await Promise.all([again(), again()])).sort((a, b) => a.status - b.status);
  assert.deepEqual(
    replies.map(({ status }) => status),
    [201, 409],
  );

  const { id } = replies[0].body;
  for (const withdrawn of [true, false]) {
    await editor.patch(`/packs/${id}`, { withdrawn });
    assert.equal((await editor.get(`/packs/${first.id}`)).supersededBy, withdrawn ? null : id);
  }
  const { body: other } = await issue({ revisions, issuedTo: 'The builder' });
  assert.deepEqual([other.number, other.issue], [2, 1]);
});

test('a pack holds only revisions of its own project, each once', async () => {
  const [{ issue, chosen }, other] = [await setUp(), await setUp()];
  const [own] = await chosen();
  for (const revisions of [[], [own, own], [{ ...own, number: 2 }], await other.chosen()]) {
    assert.equal((await issue({ revisions })).status, 422);
  }
});

test('a file that could not be made says why, and is made as issued when tried again', async () => {
  const { editor, issue, chosen, checkAll, fileOf } = await setUp();
  const { body: pack } = await issue({ revisions: (await chosen()).slice(0, 1) });
  await finishJobs(server);
  await Pack.update({ blobKey: null }, { where: { id: pack.id } });
  await makePackFile.giveUp(server.services, pack, 'The disk is full.');
  await assert.rejects(fileOf(pack), /422.*The disk is full/);

  await checkAll();
  assert.equal((await editor.post(`/packs/${pack.id}/retry`)).state, 'preparing');
  assert.doesNotMatch((await pagesOf(await fileOf(pack))).join(), /Amara Okafor/);
  assert.deepEqual(await editor.get(`/packs/${pack.id}/progress`), { state: 'ready', progress: 1 });
});
