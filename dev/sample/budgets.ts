import type { PurchaseOrder } from '@quoin/contract/budget';
import type { Quotation } from '@quoin/contract/quotations';
import type { SampleFirm } from './firm';

async function openBudget({ admin, db }: SampleFirm, projectId: string, lines: string[][]) {
  const project = `/projects/${projectId}`;
  await admin.put(`${project}/budget`, {
    lines: lines.map(([costCode, name, budget]) => ({ costCode, name, budget })),
  });
  const spend = (costCode: string, description: string, amount: string, purchaseOrderId?: string) =>
    admin.post(`${project}/expenses`, { costCode, description, amount, purchaseOrderId });
  return {
    spend,
    /** Moves all that has been forecast so far one week into the past. */
    endWeek: () =>
      db.query(
        `WITH taken AS (DELETE FROM forecast_weeks WHERE project_id = $1 RETURNING *)
         INSERT INTO forecast_weeks SELECT project_id, week - 7, budget, used, forecast FROM taken ORDER BY week`,
        { bind: [projectId] },
      ),
    order: (costCode: string, supplierName: string, amount: string): Promise<PurchaseOrder> =>
      admin.post(`${project}/purchase-orders`, { costCode, supplierName, amount }),
    vary: ({ id }: PurchaseOrder, description: string, amount: string) =>
      admin.post(`/purchase-orders/${id}/variations`, { description, amount }),
    invoice: ({ id, costCode }: PurchaseOrder, description: string, amount: string) =>
      spend(costCode, description, amount, id),
  };
}

export async function addBudgets(firm: SampleFirm, groundworks: Quotation) {
  const { admin, approver, projects } = firm;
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
  await wharf.endWeek();

  const piling = await admin.post(`/quotations/${groundworks.id}/purchase-order`, {
    costCode: '200',
  });
  await wharf.invoice(piling, 'Valuation 1', '148300');
  await wharf.invoice(piling, 'Valuation 2, with obstructions to piling', '157950');
  await wharf.endWeek();
  await wharf.spend('200', 'Contaminated soil: testing and haulage', '19870.40');
  await wharf.spend('200', 'Credit note: two loads not collected', '-1240');

  const rebar = await wharf.order('300', 'Humber Reinforcement', '296400');
  await wharf.invoice(rebar, 'First call-off, pile caps', '61215.75');
  await wharf.order('400', 'Vale Brickworks', '132800');
  const services = await wharf.order('600', 'Northlight Building Services', '786500');
  await wharf.invoice(services, 'Design stage payment', '94380');
  await wharf.endWeek();

  const chargers = await wharf.vary(services, 'Six more car chargers', '14760');
  await approver.post(`/variations/${chargers.id}/decision`, {
    decision: 'accept',
    baseVersion: 1,
  });
  await wharf.vary(services, 'Sprinklers to the basement cycle store', '52300');
  await wharf.vary(crane, 'Crane off hire two weeks early', '-6300');

  const school = await openBudget(firm, projects.school.id, [
    ['S', 'Structural steelwork', '240000'],
    ['X', 'External works', '135000'],
  ]);
  await school.order('X', 'Fenwick Drainage', '36900');
  await school.spend('SURVEY', 'Topographical and drainage survey', '3450');
}
