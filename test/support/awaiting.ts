import { addLoadPath } from './loadPath';
import { photoForm, plain } from './photos';
import { buyingOffice } from './procurement';
import type { Team } from './testServer';

const inDays = (days: number) =>
  new Date(Date.now() + days * 86_400_000).toISOString().slice(0, 10);

/** Leaves something of every kind awaiting a project's approver. */
export async function leaveAwaiting(team: Team) {
  const { approver, editor } = team;
  const { path, importBill } = buyingOffice(team);
  const desk = await addLoadPath(team);
  await desk.widenFloor();
  const lintel = await desk.add('Lintel', 'rc-beam');
  await editor.post(`/calculations/${lintel.id}/revisions/1/check-request`, {
    checkerId: approver.user.id,
  });
  const slab = await approver.post(`${path}/calculations`, { title: 'Slab', type: 'rc-slab' });
  await editor.post(`/calculations/${slab.id}/revisions/1/decision`, {
    decision: 'reject',
    reason: 'Too thin',
  });

  const rows = await importBill();
  const quote = (supplierName: string, days: number) =>
    approver.post(`${path}/quotations`, {
      packageName: 'Digging',
      supplierName,
      validUntil: inDays(days),
      lines: [{ boqRef: 'A', rate: '9' }],
    });
  const ash = await quote('Ash', 3);
  await quote('Birch', 12);
  const tender = await approver.patch(`/packages/${ash.packageId}`, { costCode: '200' });
  await approver.put(`${path}/budget`, {
    lines: [{ costCode: '200', name: 'Ground', budget: '1000' }],
  });
  const order = await approver.post(`${path}/purchase-orders`, {
    costCode: '200',
    supplierName: 'Elm',
    amount: '100',
  });
  const variation = await approver.post(`/purchase-orders/${order.id}/variations`, {
    description: 'Deeper footings',
    amount: '40',
  });

  const photo = await editor.post(
    `${path}/attachments`,
    photoForm(await plain(64, 48).jpeg().toBuffer()),
  );
  await editor.patch(`/attachments/${photo.id}`, { defect: 'open' });
  return { path, desk, lintel, slab, rows, ash, tender, variation, photo };
}
