import type { PurchaseOrder } from '@quoin/contract/budget';
import type { Quotation } from '@quoin/contract/quotations';
import type { SampleFirm } from './firm';

async function openBudget({ admin }: SampleFirm, projectId: string, lines: string[][]) {
  const project = `/projects/${projectId}`;
  await admin.put(`${project}/budget`, {
    lines: lines.map(([costCode, name, budget]) => ({ costCode, name, budget })),
  });
  const spend = (costCode: string, description: string, amount: string, purchaseOrderId?: string) =>
    admin.post(`${project}/expenses`, { costCode, description, amount, purchaseOrderId });
  return {
    spend,
    order: (costCode: string, supplierName: string, amount: string): Promise<PurchaseOrder> =>
      admin.post(`${project}/purchase-orders`, { costCode, supplierName, amount }),
    invoice: ({ id, costCode }: PurchaseOrder, description: string, amount: string) =>
      spend(costCode, description, amount, id),
  };
}

export async function addBudgets(firm: SampleFirm, groundworks: Quotation) {
  const { admin, projects } = firm;
  const wharf = await openBudget(firm, projects.wharf.id, [
    ['100', 'Preliminaries', '162000'],
    ['200', 'Groundworks', '300000'],
    ['300', 'Concrete frame', '1185000'],
    ['400', 'Masonry', '575000'],
    ['500', 'Roofing', '196000'],
    ['600', 'Mechanical and electrical', '840000'],
  ]);

  const crane = await wharf.order('100', 'Skyline Crane Hire', '88200');
  await wharf.invoice(crane, 'Crane hire, weeks 1 to 8', '25200');
  const hoarding = await wharf.order('100', 'Boundary Site Services', '21000');
  await wharf.invoice(hoarding, 'Hoarding and gates', '18640');
  await admin.post(`/purchase-orders/${hoarding.id}/close`);
  await wharf.spend('100', 'Welfare cabins and temporary power', '14385.60');

  const piling = await admin.post(`/quotations/${groundworks.id}/purchase-order`, {
    costCode: '200',
  });
  await wharf.invoice(piling, 'Valuation 1', '148300');
  await wharf.invoice(piling, 'Valuation 2, with obstructions to piling', '157950');
  await wharf.spend('200', 'Contaminated soil: testing and haulage', '19870.40');
  await wharf.spend('200', 'Credit note: two loads not collected', '-1240');

  const rebar = await wharf.order('300', 'Humber Reinforcement', '296400');
  await wharf.invoice(rebar, 'First call-off, pile caps', '61215.75');
  await wharf.order('400', 'Vale Brickworks', '132800');
  const services = await wharf.order('600', 'Northlight Building Services', '786500');
  await wharf.invoice(services, 'Design stage payment', '94380');

  const school = await openBudget(firm, projects.school.id, [
    ['S', 'Structural steelwork', '240000'],
    ['X', 'External works', '135000'],
  ]);
  await school.order('X', 'Fenwick Drainage', '36900');
  await school.spend('SURVEY', 'Topographical and drainage survey', '3450');
}
