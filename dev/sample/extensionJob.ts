import type { Estimate } from '@quoin/contract/estimates';
import type { Package } from '@quoin/contract/packages';
import { extensionEstimate } from './extensionEstimate';
import type { SampleFirm } from './firm';

/** The client turned down an orangery, and took the extension once its door was cheaper. */
async function winQuote({ editor, projects: { house } }: SampleFirm, floorId: string) {
  const orangery = extensionEstimate(house.id);
  Object.assign(orangery.lines[4]!, {
    description: 'Glazed roof, with a lantern',
    buildUp: [],
    ownRate: '640',
  });
  await editor.post('/estimates', { ...orangery, name: 'Orangery option' });
  await editor.patch(`/estimates/${orangery.id}`, { status: 'lost', archived: true });

  const request = extensionEstimate(house.id);
  const path = `/estimates/${request.id}`;
  const [slab, door] = [request.lines[2]!, request.lines[6]!];
  await editor.post('/estimates', request);
  await editor.patch(path, { status: 'sent' });
  Object.assign(slab, {
    quantity: undefined,
    dimensions: [{ label: 'Kitchen floor', measurementId: floorId }],
  });
  Object.assign(door, { ownRate: '3650' });
  const revised: Estimate = await editor.post('/estimates', { ...request, baseVersion: 1 });
  await editor.patch(path, { status: 'won', sentVersion: 2 });
  return revised;
}

/** Takes the house extension from its estimate to an order, a variation and a forecast. */
export async function addExtensionJob(firm: SampleFirm, floorId: string) {
  const { admin, approver } = firm;
  const project = `/projects/${firm.projects.house.id}`;
  const { id: estimateId, sections } = await winQuote(firm, floorId);
  await admin.post(`${project}/budget-from-estimate`, { estimateId });
  for (const { id } of sections.slice(0, 2)) {
    await admin.post(`${project}/bill-from-estimate`, { estimateId, sectionIds: [id] });
  }

  const quote = (supplierName: string, rates: (string | null)[], terms?: object) =>
    admin.post(`${project}/quotations`, {
      ...{ packageName: 'Groundworks', supplierName, ...terms },
      lines: rates.map((rate, index) => ({ boqRef: `1.0${index + 1}`, rate })),
    });
  const cheapest = await quote('Aire Valley Diggers', ['61', '168', null], { leadTime: '9 weeks' });
  const winner = await quote('Kirkby Groundworks', ['66', '171.50', '92'], {
    adjustments: [{ label: 'Delivery of plant', amount: '140' }],
    leadTime: '2 weeks',
    qualifications: 'Access down the side of the house for a 1.5 t digger.',
  });
  const gone = await quote('Moortown Civils', ['74', '190', '99']);
  const { lines, version }: Package = await admin.post(`/quotations/${gone.id}/withdraw`);
  await approver.post(`/quotations/${cheapest.id}/settlements`, {
    ...{ lineId: lines[2]!.id, isSettled: true, baseVersion: version },
    allowance: '2100',
    note: 'They do not lay slabs. Our own gang would.',
  });
  await approver.post(`/quotations/${winner.id}/decision`, {
    decision: 'accept',
    reason: 'Aire Valley cannot start for nine weeks.',
    baseVersion: version + 1,
  });

  const costCode = sections[0]!.costCode;
  const { id: purchaseOrderId } = await admin.post(`/quotations/${winner.id}/purchase-order`, {
    costCode,
    description:
      'Groundworks to drawing A-101, revision B. Payment within 30 days of each valuation.',
  });
  const deeper = await admin.post(`/purchase-orders/${purchaseOrderId}/variations`, {
    description: 'Footings 400 mm deeper beside the oak',
    amount: '585',
  });
  await approver.post(`/variations/${deeper.id}/decision`, { decision: 'accept', baseVersion: 1 });
  const invoice = { description: 'Valuation 1, footings poured', amount: '2360', costCode };
  await admin.post(`${project}/expenses`, { ...invoice, purchaseOrderId });

  const budget = await admin.get(`${project}/budget`);
  budget.lines[2].toComplete = '4400';
  await admin.put(`${project}/budget`, budget);
}
