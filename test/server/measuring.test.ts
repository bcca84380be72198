import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, test } from 'node:test';
import { addDocument, boundsOf, planPdf, ROOM_CORNERS, ROOM_SCALE } from '../support/documents';
import { edited } from '../support/estimates';
import { downloadAfresh } from '../support/follower';
import { startTestServer } from '../support/testServer';
import { read as readWorkbook } from '@e965/xlsx';
import { extractText } from 'unpdf';

const server = await startTestServer();
after(() => server.close());

const { project, editor, approver, viewer } = await server.newProject();

async function addPlan(content?: Uint8Array, fields = {}) {
  const document = await addDocument(editor, project.id, content ?? (await planPdf()), fields);
  const page = `/documents/${document.id}/pages/1`;
  return {
    ...document,
    page,
    measure: (kind: string, points: number[][], more = {}) =>
      editor.post(`${page}/measurements`, { id: randomUUID(), kind, points, ...more }),
    /** Where a colour lies on the page, as a person would find it in the picture. */
    find: async (colour: number[]) =>
      boundsOf(await viewer.get(`${page}/image`), colour, document.pages[0]),
  };
}

test('only a count can be taken until the page has a scale', async () => {
  const { page, measure } = await addPlan();
  await assert.rejects(measure('length', ROOM_CORNERS), /422.*no scale/);
  assert.equal((await measure('count', ROOM_CORNERS)).quantity, '4');

  await editor.put(`${page}/scale`, ROOM_SCALE);
  const taken = [await measure('length', ROOM_CORNERS), await measure('area', ROOM_CORNERS)];
  assert.deepEqual(
    taken.map(({ quantity, unit }) => `${quantity} ${unit}`),
    ['25 m', '50 m2'],
  );
  await assert.rejects(
    measure(
      'area',
      [0, 2, 1, 3].map((n) => ROOM_CORNERS[n]),
    ),
    /422.*crosses/,
  );
  await assert.rejects(
    measure('length', [
      [0, 0],
      [900, 0],
    ]),
    /422.*off the page/,
  );
  await assert.rejects(editor.put(`${page}/scale`, { from: [9, 9], to: [9, 9], metres: 1 }), /422/);
});

test('a scale or an outline that a colleague has changed is not overwritten unseen', async () => {
  const { page, measure } = await addPlan();
  await approver.put(`${page}/scale`, { ratio: 100, baseVersion: 0 });
  assert.equal((await editor.put(`${page}/scale`, { ratio: 100, baseVersion: 0 })).version, 1);
  await assert.rejects(editor.put(`${page}/scale`, { ratio: 50, baseVersion: 0 }), /409.*Amara/);

  const { id } = await measure('length', ROOM_CORNERS);
  await measure('length', ROOM_CORNERS.slice(1), { id, baseVersion: 1 });
  await assert.rejects(measure('length', ROOM_CORNERS.slice(2), { id, baseVersion: 1 }), /409/);
});

for (const [name, entries, size, ratio = 100] of [
  ['turned', { Rotate: 90 }, [400, 500]],
  ['cropped', { CropBox: [50, 100, 450, 350] }, [400, 250]],
  ['turned and cropped', { Rotate: 270, CropBox: [50, 100, 450, 350] }, [250, 400]],
  ['in units of its own', { UserUnit: 2 }, [1000, 800], 50],
] as const) {
  test(`a page that is ${name} measures the same, and is shared with its marks in place`, async () => {
    const plan = await addPlan(await planPdf([''], entries));
    assert.deepEqual([plan.pages[0].width, plan.pages[0].height], size);
    await editor.put(`${plan.page}/scale`, { ratio });
    const room = await plan.find([0, 0, 0]);
    const { quantity } = await plan.measure('length', room);
    assert.ok(Math.abs(quantity / Math.hypot(10, 5) - 1) < 0.005, `${quantity} m`);

    const on = { documentId: plan.id, page: 1 };
    await editor.post(`/projects/${project.id}/marks`, {
      id: randomUUID(),
      on,
      kind: 'box',
      points: [
        [20, 30],
        [60, 90],
      ],
      ink: 'green',
    });
    const shared = await addPlan(await viewer.get(`${plan.page}/marked.pdf`));
    const found = [...(await shared.find([11, 128, 67])), ...(await shared.find([0, 0, 0]))].flat();
    [18.5, 28.5, 61.5, 91.5, ...room.flat()].forEach((expected, n) =>
      assert.ok(Math.abs(found[n] - expected) < 1.5, found.join()),
    );
  });
}

test('a line keeps what it took, and is flagged, until the estimator takes the new figure', async () => {
  const plan = await addPlan();
  await editor.put(`${plan.page}/scale`, ROOM_SCALE);
  const wall = await plan.measure('length', ROOM_CORNERS.slice(0, 2));
  const row = { measurementId: wall.id, depth: '2.5' };
  const line = { id: randomUUID(), description: 'Wall', unit: 'm2', ownRate: '80' };
  let estimate = {
    id: randomUUID(),
    projectId: project.id,
    name: 'Walls',
    serverVersion: 0,
  } as any;
  const save = async (...dimensions: object[]) =>
    (estimate = await editor.post(
      '/estimates',
      edited(estimate, { lines: [{ ...line, dimensions }] }),
    ));

  await assert.rejects(save({ measurementId: randomUUID() }), /422.*no such measurement/);
  await assert.rejects(save(row, { length: '25', deduct: true }), /422.*greater than 0/);
  assert.equal((await save(row, { length: '2', deduct: true })).total, '1840.00');

  const follower = await downloadAfresh(viewer, project.id);
  async function shown() {
    await follower.catchUp();
    const [{ quantity, drawingChanges: [change] = [] }] = follower.records('estimate')[0].lines;
    return [quantity, change?.cause, change?.quantity].filter(Boolean).join(' ');
  }
  await editor.put(`${plan.page}/scale`, { ...ROOM_SCALE, metres: 12 });
  assert.equal(await shown(), '23 changed 12');
  await save(row);
  assert.equal(await shown(), '25 changed 12');

  const exported = (format: string) => viewer.get(`/estimates/${estimate.id}/export.${format}`);
  const { text } = await extractText(new Uint8Array(await exported('pdf')), { mergePages: true });
  assert.match(text.replace(/\s+/g, ' '), /10 m \(from a drawing, which now gives 12\) × 2.5/);
  const cells = Object.entries(readWorkbook(await exported('xlsx')).Sheets.Dimensions);
  const [measuredAt] = cells.find(([, { v }]) => v === 10);
  assert.match(
    cells.find(([, { f }]) => f?.includes('PRODUCT'))[1].f,
    new RegExp(`,${measuredAt}\\)`),
  );

  await save({ ...row, measured: '12' });
  assert.equal(await shown(), '30');
  await editor.delete(`/measurements/${wall.id}`);
  assert.equal(await shown(), '30 removed');
  await plan.measure('length', ROOM_CORNERS.slice(0, 3), { id: wall.id });
  assert.equal(await shown(), '30 changed 18');
  await addPlan(undefined, { supersedes: plan.id });
  assert.equal(await shown(), '30 superseded 18');
});
