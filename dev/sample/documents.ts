import { randomUUID } from 'node:crypto';
import type { Point } from '@quoin/contract/points';
import { addDocument } from '../addDocument';
import { fileForm } from '../apiClient';
import { DEPTH, groundFloorPlan, PLAN, WALL, wallSection, WIDTH } from './drawings/extension';
import { onPaper } from './drawings/sheet';
import type { SampleFirm } from './firm';
import { brickCorner } from './pictures/brickwork';

const onPlan = (...points: Point[]) => points.map((point) => onPaper(PLAN, point));

/** Gives the id of the floor's measurement. */
export async function addDocuments({ projects: { house }, editor, approver }: SampleFirm) {
  const project = `/projects/${house.id}`;
  const add = async (
    pdf: Promise<Buffer>,
    number: string,
    title: string,
    revision: string,
    supersedes = '',
  ) =>
    addDocument(approver, house.id, await pdf, {
      name: `${number} rev ${revision}.pdf`,
      number,
      title,
      revision,
      supersedes,
    });

  const first = await add(groundFloorPlan('A', 2400), 'A-101', 'Ground floor plan', 'A');
  const plan = await add(groundFloorPlan('B', 3000), 'A-101', 'Ground floor plan', 'B', first.id);
  await add(wallSection(), 'A-201', 'Section through rear wall', 'A');

  const on = { documentId: plan.id, page: 1 };
  const page = `/documents/${plan.id}/pages/1`;
  const [from, to] = onPlan([0, -1100], [WIDTH, -1100]);
  await editor.put(`${page}/scale`, { from, to, metres: WIDTH / 1000 });
  const floor: { id: string } = await editor.post(`${page}/measurements`, {
    kind: 'area',
    label: 'Kitchen floor',
    points: onPlan([WALL, WALL], [WIDTH - WALL, WALL], [WIDTH - WALL, DEPTH], [WALL, DEPTH]),
  });
  for (const shape of [
    { kind: 'arrow', points: onPlan([-1900, 3000], [1100, DEPTH + 100]) },
    { kind: 'text', points: onPlan([-4300, 2800]), text: 'Check the bearing here' },
  ]) {
    await approver.post(`${project}/marks`, { id: randomUUID(), on, weight: 2.5, ...shape });
  }

  const caption = 'Corner is 12 mm out of plumb';
  const fields = { category: 'progress', caption, takenAt: new Date().toISOString() };
  const photo = await editor.post(
    `${project}/attachments`,
    fileForm('photo.jpg', await brickCorner(), fields),
  );
  const { items } = await editor.get(`${project}/calculations`);
  const pier = items.find(({ title }: { title: string }) => title === 'Pier W1');
  const link = [{ type: 'calculation', id: pier.id }];
  const [point] = onPlan([WIDTH, 0]);
  await editor.patch(`/attachments/${photo.id}`, { defect: 'open', pin: { ...on, point }, link });
  await editor.patch(`/documents/${plan.id}`, { link });
  const arrow = {
    kind: 'arrow',
    weight: 8,
    points: [
      [260, 160],
      [470, 300],
    ],
  };
  await editor.post(`${project}/marks`, {
    id: randomUUID(),
    on: { attachmentId: photo.id },
    ...arrow,
  });
  return floor.id;
}
