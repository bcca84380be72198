import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, test } from 'node:test';
import { extractText } from 'unpdf';
import { addDocument, boundsOf, planPdf } from '../support/documents';
import { downloadAfresh } from '../support/follower';
import { photoForm, plain } from '../support/photos';
import { startTestServer } from '../support/testServer';

const server = await startTestServer();
after(() => server.close());

const { project, editor, approver, viewer } = await server.newProject();
const path = `/projects/${project.id}`;
const JPEG = await plain(400, 300, 'white').jpeg().toBuffer();
const addPhoto = () => editor.post(`${path}/attachments`, photoForm(JPEG, { caption: 'Crack' }));
const addLap = async (title: string, by = editor, at = path) => ({
  type: 'calculation',
  id: (await by.post(`${at}/calculations`, { title, type: 'rebar-lap' })).id,
});

async function textAt(address: string) {
  const { text } = await extractText(new Uint8Array(await viewer.get(address)), {
    mergePages: true,
  });
  return text.replace(/\s+/g, ' ');
}

test('two people’s changes to a photo both stand, but a caption is not overwritten unseen', async () => {
  const photo = `/attachments/${(await addPhoto()).id}`;
  const [first, second] = [await addLap('Lap L1'), await addLap('Lap L2')];
  await Promise.all([
    editor.patch(photo, { link: [first], defect: 'open' }),
    approver.patch(photo, { link: [second, first], caption: 'Wide crack', captionWas: 'Crack' }),
  ]);
  await assert.rejects(editor.patch(photo, { caption: 'Hairline', captionWas: 'Crack' }), /409/);
  const { caption, defect, links } = await editor.patch(photo, { unlink: [first] });
  assert.deepEqual([caption, defect, links], ['Wide crack', 'open', [second]]);
});

test('nothing of another project can be linked, pinned on, marked or reported', async () => {
  const other = await server.newProject();
  const theirs = `/projects/${other.project.id}`;
  const { id } = await addPhoto();
  const link = [await addLap('Theirs', other.editor, theirs)];
  await assert.rejects(editor.patch(`/attachments/${id}`, { link }), /422.*no such calculation/);
  const plan = await addDocument(other.editor, other.project.id, await planPdf());
  const pin = { documentId: plan.id, page: 1, point: [5, 5] };
  await assert.rejects(editor.patch(`/attachments/${id}`, { pin }), /422.*no such document/);
  const mark = {
    id: randomUUID(),
    on: { attachmentId: id },
    kind: 'text',
    text: 'Here',
    points: [[5, 5]],
  };
  await assert.rejects(other.editor.post(`${theirs}/marks`, mark), /404/);
  await assert.rejects(other.editor.get(`${theirs}/photo-report.pdf?ids=${id}`), /422/);
});

test('marks show on the shared photo, leave the original alone, and go with it', async () => {
  const { id } = await addPhoto();
  const original = await viewer.get(`/attachments/${id}/image`);
  const box = {
    id: randomUUID(),
    on: { attachmentId: id },
    kind: 'box',
    weight: 20,
    points: [
      [110, 210],
      [590, 490],
    ],
  };
  await editor.post(`${path}/marks`, box);
  await approver.delete(`/marks/${box.id}`);
  assert.equal((await approver.post(`${path}/marks`, box)).authorId, editor.user.id);

  const marked = await viewer.get(`/attachments/${id}/marked.jpg`);
  const bounds = await boundsOf(marked, [216, 30, 44], { width: 1000 });
  assert.deepEqual(
    bounds.flat().map((at) => Math.round(at / 20) * 20),
    [100, 200, 600, 500],
  );
  assert.deepEqual(await viewer.get(`/attachments/${id}/image`), original);

  const follower = await downloadAfresh(viewer, project.id);
  assert.equal(follower.records('mark').length, 1);
  await editor.delete(`/attachments/${id}`);
  await follower.catchUp();
  assert.deepEqual(follower.records('mark'), []);
});

test('a report gives each photo’s defect, pin and links, and a calculation’s shows its own', async () => {
  const plan = await addDocument(editor, project.id, await planPdf(), { number: 'A-101' });
  const [lap, { id }, other] = [await addLap('Lap L3'), await addPhoto(), await addPhoto()];
  const pin = { documentId: plan.id, page: 1, point: [120, 90] };
  await editor.patch(`/attachments/${id}`, {
    caption: 'Short lap',
    defect: 'open',
    pin,
    link: [lap],
  });

  const report = await textAt(`${path}/photo-report.pdf?ids=${id},${other.id}`);
  assert.match(report, /Photos 2 Defects 1 open, 0 closed/);
  assert.match(report, /Short lap Open defect .* Calculation: Lap L3 Pinned on A-101 Plan/);
  assert.match(await textAt(`/documents/${plan.id}/pages/1/marked.pdf`), /Open defect: Short lap/);
  const calculation = await textAt(`/calculations/${lap.id}/revisions/1/report.pdf`);
  assert.match(calculation, /Photos Short lap/);
  assert.doesNotMatch(calculation, /Crack\b/);
});
