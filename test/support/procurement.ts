import type { BoqRow } from '@quoin/contract/boq';
import type { Package } from '@quoin/contract/packages';
import type { Quotation } from '@quoin/contract/quotations';
import { fileForm } from '../../dev/apiClient';
import type { Team, TestServer } from './testServer';

export const BILL_HEADER = 'Ref,Description,Quantity,Unit,Rate,Amount';

export const BILL = [
  'A,Excavate trenches,100,m3,10.00,1000.00',
  'B,Concrete in foundations,40,m3,150.00,6000.00',
  'C,Damp-proof course,50,m,4.00,200.00',
];

export function longBill(rows: number) {
  return Array.from({ length: rows }, (_, index) => [
    ...(index % 25 === 0 ? [`,Block ${index / 25 + 1},,,,`] : []),
    `R${index + 1},Concrete in wall panel ${index + 1} with fair-faced finish,${(index % 90) + 2},m3,12.50,`,
  ]).flat();
}

/** The office's side of one project's procurement. */
export function buyingOffice({ admin, project }: Pick<Team, 'admin' | 'project'>) {
  const path = `/projects/${project.id}`;
  const sendBill = (lines: string[], fields = {}) =>
    admin.send(
      'POST',
      `${path}/boq-imports`,
      fileForm('bill.csv', [BILL_HEADER, ...lines].join('\n'), fields),
    );
  const sendQuotation = (
    supplierName: string,
    rates: Record<string, string | null>,
    packageName = 'Substructure',
  ) =>
    admin.send('POST', `${path}/quotations`, {
      packageName,
      supplierName,
      lines: Object.entries(rates).map(([boqRef, rate]) => ({ boqRef, rate })),
    });
  const rows = async (query = ''): Promise<BoqRow[]> =>
    (await admin.get(`${path}/boq-rows?limit=1000&${query}`)).items;

  function bodyOf({ status, body }: Awaited<ReturnType<typeof sendBill>>) {
    if (status >= 300) throw new Error(`${status} ${JSON.stringify(body)}`);
    return body;
  }

  return {
    path,
    sendBill,
    sendQuotation,
    rows,
    packages: async (): Promise<Package[]> => (await admin.get(`${path}/packages`)).items,
    async importBill(lines = BILL, fields = {}) {
      bodyOf(await sendBill(lines, fields));
      return rows();
    },
    quote: async (...quotation: Parameters<typeof sendQuotation>): Promise<Quotation> =>
      bodyOf(await sendQuotation(...quotation)),
  };
}

export const accepting = (baseVersion: number) => ({ decision: 'accept', baseVersion });

export const rejecting = (baseVersion: number, reason = 'Too dear') => ({
  decision: 'reject',
  reason,
  baseVersion,
});

export const acceptanceOf = (rows: BoqRow[]) => ({
  rows: rows.map(({ id, version }) => ({ id, baseVersion: version })),
});

/** Budget lines of 10 each, put straight in the database: twins can no longer be made otherwise. */
export function storeBudgetLines({ services }: TestServer, projectId: string, codes: string[]) {
  return services.db.query(
    `INSERT INTO budget_lines (project_id, cost_code, position, name, budget)
     SELECT $1, code, 100 + place, '', 10 FROM unnest($2::text[]) WITH ORDINALITY AS t (code, place)`,
    { bind: [projectId, codes] },
  );
}
