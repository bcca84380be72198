import type { BoqRow } from '@quoin/contract/boq';
import type { Package } from '@quoin/contract/packages';
import type { Quotation } from '@quoin/contract/quotations';
import { fileForm } from '../apiClient';
import { SCHOOL_BILL, WHARF_BILL } from './bills';
import type { SampleFirm } from './firm';

/** A rate, no price, or the fields of a line. */
type OwnLine = string | null | object;

/** A supplier, its level against the bill's rates, the lines that it prices in its own way, and its terms. */
type Bidder = [name: string, level: number, ownLines?: Record<string, OwnLine>, terms?: object];

const inDays = (days: number) =>
  new Date(Date.now() + days * 86_400_000).toISOString().slice(0, 10);

const GROUNDWORKS: Bidder[] = [
  ['Calder Ground Engineering', 0.96],
  ['Thorne & Sons Civils', 1.04],
  ['Eastway Piling', 1.09],
];

const FRAME: Bidder[] = [
  ['Ardent Structures', 0.97],
  ['Brannock Formwork', 0.99, { '3.04': null }],
  ['Corrigan Concrete Frames', 0.95],
  ['Dunmore Construction (Northern) Limited', 1.06],
  ['Ellery RC', 1.01, { '3.07': { status: 'included', rate: null } }],
  ['Foyle & Kearney', 1.03],
  ['Greystoke Frames', 1.02, { '3.07': null, '3.08': null }],
  ['Hallam Reinforced', 1.08],
  ['Ironbridge Civils', 1.12, { '3.08': null }],
  ['Jessop Building', 1.05],
];

const MASONRY: Bidder[] = [
  [
    'Lockwood Brickwork',
    0.97,
    { '4.04': { status: 'excluded', rate: null } },
    {
      adjustments: [{ label: 'Preliminaries', amount: '6500' }],
      validUntil: inDays(45),
      leadTime: '6 weeks',
      qualifications: 'Scaffolding and hoisting by the main contractor.',
    },
  ],
  [
    'Marlowe Masonry',
    1.01,
    { '4.06': { alternate: 'Stone sills' } },
    {
      adjustments: [
        { label: 'Preliminaries', amount: '9800' },
        { label: 'Discount', amount: '-5000' },
      ],
      validUntil: inDays(60),
      leadTime: '4 weeks',
    },
  ],
  ['Pennine Facades', 1.06, { '4.03': { rate: '2.95', amount: '70210' } }],
];

const STEELWORK: Bidder[] = [
  ['Redcar Fabrications', 1.02, {}, { validUntil: inDays(5) }],
  ['Wyre Steel', 0.98, { S3: null }],
];

/** The rate that bidders work from where the bill has none. */
const GUIDE_RATE = 138;

async function importBill({ admin, approver }: SampleFirm, projectId: string, content: string) {
  const project = `/projects/${projectId}`;
  await admin.post(`${project}/boq-imports`, fileForm('bill.csv', content, { name: 'Main works' }));
  const rows: BoqRow[] = (await admin.get(`${project}/boq-rows`)).items;
  const inSection = (name: string) => rows.filter(({ section }) => section === name);

  return {
    accept: (section: string) =>
      approver.post(`${project}/boq-acceptances`, {
        rows: inSection(section).map(({ id, version }) => ({ id, baseVersion: version })),
      }),

    reject(ref: string, reason: string) {
      const { id, version } = rows.find((row) => row.ref === ref)!;
      const decision = { decision: 'reject', reason, baseVersion: version };
      return approver.post(`/boq-rows/${id}/decision`, decision);
    },

    async tender(packageName: string, bidders: Bidder[], costCode?: string) {
      const quotations: Quotation[] = [];
      for (const [column, [supplierName, level, ownLines = {}, terms]] of bidders.entries()) {
        const lines = inSection(packageName).map(({ ref, rate }, index) => {
          const scatter = 1 + 0.06 * Math.sin((index + 1) * (column + 2) * 1.7);
          const usual = Math.round(Number(rate ?? GUIDE_RATE) * level * scatter * 20) / 20;
          const own = ref in ownLines ? ownLines[ref] : {};
          return {
            boqRef: ref,
            rate: usual.toFixed(2),
            ...(own instanceof Object ? own : { rate: own }),
          };
        });
        const quotation = { packageName, supplierName, lines, ...terms };
        quotations.push(await admin.post(`${project}/quotations`, quotation));
      }
      await admin.patch(`/packages/${quotations[0]!.packageId}`, { costCode });
      return quotations;
    },
  };
}

/** Gives the quotation that was accepted. */
export async function addProcurement(firm: SampleFirm) {
  const { approver, db, projects } = firm;
  const wharf = await importBill(firm, projects.wharf.id, WHARF_BILL);
  await wharf.accept('Groundworks');
  await wharf.reject('1.02', 'The programme shows 28 weeks of crane, not 34.');
  const winner = (await wharf.tender('Groundworks', GROUNDWORKS, '200'))[0]!;
  await wharf.tender('Concrete frame', FRAME, '300');
  await wharf.tender('Masonry', MASONRY, '400');

  const { version }: Package = await approver.get(`/packages/${winner.packageId}`);
  await approver.post(`/quotations/${winner.id}/decision`, {
    decision: 'accept',
    baseVersion: version,
  });

  const school = await importBill(firm, projects.school.id, SCHOOL_BILL);
  await school.tender('Structural steelwork', STEELWORK);

  await db.query(`
    UPDATE bills SET imported_at = imported_at - interval '61 days 5 hours';
    UPDATE boq_rows SET reviewed_at = reviewed_at - interval '54 days 3 hours';
    UPDATE quotations SET reviewed_at = reviewed_at - interval '40 days 2 hours',
      received_at = received_at - interval '1 day' * CASE status WHEN 'received' THEN 3 ELSE 46 END;
    UPDATE awards SET decided_at = reviewed_at FROM quotations WHERE quotations.id = quotation_id`);
  return winner;
}
