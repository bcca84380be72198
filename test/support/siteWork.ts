import { randomUUID } from 'node:crypto';
import { revisionWrite } from '@/calculations/revisionWrite';
import { contentOf, NO_CONTENT } from '@/estimates/content';
import { estimateWrite } from '@/estimates/estimateWrite';
import { openIntake } from '@/photos/intake';
import { boqDecisionWrite } from '@/procurement/boqDecisionWrite';
import { quoteDecisionWrite } from '@/procurement/quoteDecisionWrite';
import type { ApiClient } from '../../dev/apiClient';
import type { Phone } from '../core/support/phone';
import { OVERLOADED, SMALL_JPEG, type Furnished } from './calls/furnish';

/** What `readOutcome` gives when each write has happened exactly once. */
export const EACH_ONCE: Record<string, unknown> = {
  revision: ['Measured on site', 'First issue.'],
  estimate: [1],
  boqDecision: ['accepted', 1],
  quoteDecision: ['awarded', 1],
  attachment: [{ hasImage: true }],
};

/** One write of each kind for a phone to queue, on records of their own that `marks` names. */
export async function planSiteWork(site: Furnished, phone: Phone) {
  const projectId = site.project.id;
  const [calculation, [row], offers] = await Promise.all([
    site.add.calculation(),
    site.add.bill(),
    site.add.package(),
  ]);
  const [{ id: quotationId, ...quotation }] = offers.quotations;
  const name = `Kerb line ${randomUUID()}`;
  const submit = (kind, baseVersion: number, payload: object) =>
    phone.workspace.queue.submit(kind, { projectId, baseVersion, payload });

  const writes: Record<string, () => Promise<unknown>> = {
    revision: () =>
      submit(revisionWrite, 1, {
        calculationId: calculation.id,
        title: calculation.title,
        base: OVERLOADED,
        changes: { qk: 12.5 },
        note: 'Measured on site',
      }),
    estimate: () =>
      submit(estimateWrite, 0, {
        estimateId: randomUUID(),
        base: NO_CONTENT,
        content: { ...contentOf(site.estimate), name },
      }),
    boqDecision: () =>
      submit(boqDecisionWrite, row.version, {
        decision: 'accept',
        rows: [{ ...row, baseVersion: row.version }],
      }),
    quoteDecision: () =>
      submit(quoteDecisionWrite, offers.version, {
        ...quotation,
        quotationId,
        decision: 'accept',
        reason: undefined,
      }),
    async attachment() {
      const intake = phone.workspace.part(openIntake);
      phone.camera.pick = async () => [{ uri: phone.disk.temporary(SMALL_JPEG) }];
      await intake.recovered;
      await intake.pick(projectId, 'camera');
      const [{ id }] = intake.store.getState().waiting;
      await intake.add(projectId, 'progress', { [id]: name });
    },
  };

  const marks = {
    projectId,
    name,
    calculationId: calculation.id,
    row: { billId: row.billId, version: row.version },
    offers: { id: offers.id, version: offers.version },
  };
  return { writes, marks };
}

type Marks = Awaited<ReturnType<typeof planSiteWork>>['marks'];

export async function readOutcome(client: ApiClient, marks: Marks) {
  const list = async (path: string) => (await client.get(path)).items;
  const project = `/projects/${marks.projectId}`;
  const [revisions, estimates, [row], offers, photos] = await Promise.all([
    list(`/calculations/${marks.calculationId}/revisions`),
    list(`${project}/estimates?limit=1000`),
    list(`${project}/boq-rows?billId=${marks.row.billId}`),
    client.get(`/packages/${marks.offers.id}`),
    list(`${project}/attachments?limit=1000`),
  ]);
  const images = photos
    .filter(({ caption }) => caption === marks.name)
    .map(({ id }) => client.send('GET', `/attachments/${id}/image`));

  return {
    revision: revisions.map(({ note }) => note),
    estimate: estimates.filter(({ name }) => name === marks.name).map((it) => it.serverVersion),
    boqDecision: [row.status, row.version - marks.row.version],
    quoteDecision: [offers.status, offers.version - marks.offers.version],
    attachment: (await Promise.all(images)).map(({ status }) => ({ hasImage: status === 200 })),
  };
}
