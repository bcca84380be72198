import type { Calculation } from '@quoin/contract/calculations';
import { readAllPages, type ApiClient } from '../apiClient';
import type { SampleFirm } from './firm';

const latestOf = ({ id, currentRevision }: Calculation) =>
  `/calculations/${id}/revisions/${currentRevision}`;

const sendBack = (checker: ApiClient, calculation: Calculation, reason: string) =>
  checker.post(`${latestOf(calculation)}/decision`, { decision: 'reject', reason });

/** Leaves everyone who can edit with a check to make, a revision returned and a member out of date. */
export async function addChecksUnderWay({ projects, editor, approver, admin }: SampleFirm) {
  const wharf: Calculation[] = await readAllPages(
    editor,
    `/projects/${projects.wharf.id}/calculations`,
  );
  const named = (start: string) => wharf.find(({ title }) => title.startsWith(start))!;
  await approver.post(`${latestOf(named('Striking'))}/check-request`, {
    reason: 'The cube results are in.',
  });
  await sendBack(approver, named('Core wall'), 'Show how the short laps are to be made good.');
  await sendBack(editor, named('Podium slab'), 'The riser opening beside C3 is not allowed for.');

  const school = `/projects/${projects.school.id}/calculations`;
  const roofOf = (label: string, gk: number) => ({
    rows: [{ id: 'roof', label, gk, qk: 0.6, width: 1.5 }],
  });
  const roof = await admin.post(school, {
    title: 'Outdoor classroom roof',
    type: 'load-takedown',
    inputs: roofOf('Felt on plywood', 0.5),
  });
  const beam = await admin.post(school, {
    title: 'Outdoor classroom eaves beam',
    type: 'timber-beam',
    inputs: { span: 3.4, depth: 200 },
    links: [
      { input: 'gk', calculationId: roof.id, resultKey: 'baseGk' },
      { input: 'qk', calculationId: roof.id, resultKey: 'baseQk' },
    ],
  });
  await sendBack(editor, beam, 'The school now wants a sedum roof.');
  await admin.post(`/calculations/${roof.id}/revisions`, {
    inputs: roofOf('Sedum on plywood', 1.2),
    note: 'Sedum in place of felt.',
    baseVersion: 1,
  });
}
