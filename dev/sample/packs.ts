import type { Calculation } from '@quoin/contract/calculations';
import { asChosen, inReadingOrder } from '@quoin/contract/packRules';
import { readAllPages, type ApiClient } from '../apiClient';
import type { addHouseExtension } from './houseExtension';

const ADDRESSED = {
  title: 'Structural calculations',
  issuedTo: 'Northfield Building Control',
  purpose: 'For approval',
};

/** The extension is checked and issued, found wider on site, and then checked and issued again. */
export async function issueHouseExtension(
  { editor, approver }: Record<'editor' | 'approver', ApiClient>,
  { beam, footing }: Awaited<ReturnType<typeof addHouseExtension>>,
) {
  const project = `/projects/${beam.projectId}`;
  const readAll = async () =>
    inReadingOrder<Calculation>(await readAllPages(editor, `${project}/calculations`));

  async function checkAndIssue() {
    for (const { id, currentRevision, signOff } of await readAll()) {
      const decision = `/calculations/${id}/revisions/${currentRevision}/decision`;
      if (!signOff) await approver.post(decision, { decision: 'accept' });
    }
    const revisions = (await readAll()).map(asChosen);
    await editor.post(`${project}/packs`, { ...ADDRESSED, revisions });
  }

  await checkAndIssue();
  await editor.post(`/calculations/${beam.id}/revisions`, {
    inputs: { span: 3.35 },
    note: 'The opening measures 150 mm wider on site.',
    baseVersion: 1,
  });
  await editor.post(`${project}/calculation-updates`, { note: 'Follows the longer beam B1.' });
  await checkAndIssue();

  const revisions = `/calculations/${footing.id}/revisions`;
  const note = 'The trench was dug 1 m wide.';
  await editor.post(revisions, { inputs: { width: 1 }, note, baseVersion: 2 });
  await editor.post(`${revisions}/3/check-request`, {
    checkerId: approver.user.id,
    reason: 'The pour is booked for Thursday.',
  });
}
