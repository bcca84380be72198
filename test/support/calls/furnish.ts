import { randomUUID } from 'node:crypto';
import { ROLES } from '@quoin/contract/projects';
import { Membership } from '@quoin/server/projects/models';
import type { ApiClient } from '../../../dev/apiClient';
import type { BookRow } from '../costBooks';
import { addDocument, planPdf, ROOM_CORNERS, ROOM_SCALE } from '../documents';
import { startEstimating } from '../estimates';
import { finishJobs } from '../jobs';
import { photoForm, plain } from '../photos';
import { accepting, buyingOffice, longBill } from '../procurement';
import { unique, type TestServer } from '../testServer';

/** How many of each thing a busy project has. */
const USUAL = {
  projects: 20,
  members: 20,
  calculations: 30,
  revisions: 10,
  costItems: 1000,
  estimates: 15,
  estimateLines: 40,
  billRows: 1000,
  packages: 8,
  packageLines: 40,
  budgetLines: 40,
  orders: 40,
  variations: 8,
  expenses: 150,
  photos: 10,
  questions: 8,
};

export type Counts = typeof USUAL;

const SUPPLIERS = ['Ash', 'Birch', 'Chestnut'];

/** Makes an rc-beam fail in a way that more bars mend. */
export const OVERLOADED = { gk: 24, qk: 16 };

export const SMALL_JPEG = new Uint8Array(await plain(64, 48).jpeg().toBuffer());

export function usualTimes(scale: number) {
  const scaled = Object.entries(USUAL).map(([name, count]) => [name, Math.ceil(count * scale)]);
  return Object.fromEntries(scaled) as Counts;
}

export function listOf<Item>(length: number, make: (index: number) => Item) {
  return Array.from({ length }, (_, index) => make(index));
}

async function repeat<Item>(count: number, make: (index: number) => Promise<Item>) {
  const made: Item[] = [];
  while (made.length < count) made.push(await make(made.length));
  return made;
}

export type Furnished = Awaited<ReturnType<typeof furnishProject>>;

/**
 * A project with every kind of record, and ways to add more. Its administrator is no member. The
 * project, calculation, estimate and package that it gives each come first in their lists.
 */
export async function furnishProject(server: TestServer, counts = usualTimes(0.01)) {
  const book = listOf(counts.costItems, (n): BookRow => [`C${n}`, `Concrete kerb, type ${n}`]);
  const team = await startEstimating(await server.newProject(), book);
  const { admin, approver } = team;
  const office = buyingOffice({ ...team, admin: approver });
  const { path } = office;
  await approver.delete(`${path}/members/${admin.user.id}`);
  const rows = await office.importBill(longBill(counts.billRows));
  const costCode = (n: number) => `${100 + (n % counts.budgetLines)}`;
  const document = await addDocument(approver, team.project.id, await planPdf());
  const plan = `/documents/${document.id}/pages/1`;
  await approver.put(`${plan}/scale`, ROOM_SCALE);

  const bodies = {
    project: () => ({ code: `X-${unique()}`, name: 'Mill Lane Depot', currency: 'GBP' }),
    calculation: () => ({ title: 'Transfer beam', type: 'rc-beam', inputs: OVERLOADED }),
    revision: (baseVersion: number) => ({ inputs: OVERLOADED, note: 'Checked', baseVersion }),
    pack: () => ({
      title: 'Frame',
      issuedTo: 'Building control',
      purpose: 'For approval',
      revisions: [{ calculationId: calculation.id, number: 1 }],
    }),
    estimate: (length = counts.estimateLines) =>
      team.request(listOf(length, (n) => team.line(`C${n}`, '2.5'))),
    quotation: (packageName = unique(), supplierName = 'Ash', length = counts.packageLines) => ({
      packageName,
      supplierName,
      lines: listOf(length, (n) => ({
        boqRef: rows[n].ref,
        rate: `${supplierName.length + (n % 7)}.25`,
      })),
    }),
    budget: () => ({
      lines: listOf(counts.budgetLines, (n) => ({
        costCode: costCode(n),
        name: `Trade ${n}`,
        budget: '90000.00',
      })),
    }),
    order: (n = 0) => ({ costCode: costCode(n), supplierName: 'Ash', amount: '600.00' }),
    variation: () => ({ description: 'Deeper footings', amount: '50.00' }),
    expense: (n = 0) => ({ costCode: costCode(n), description: 'Skip hire', amount: '30.00' }),
    mark: () => ({
      id: randomUUID(),
      on: { documentId: document.id, page: 1 },
      kind: 'freehand',
      points: ROOM_CORNERS,
    }),
    question: (contextId: string) => ({
      contextType: 'calculation',
      contextId,
      question: 'make-it-pass',
    }),
  };

  const add = {
    member: () => server.addMember(team.project.id, 'viewer', 'Noor Haddad'),
    calculation: () => approver.post(`${path}/calculations`, bodies.calculation()),
    order: (n = 0) => approver.post(`${path}/purchase-orders`, bodies.order(n)),
    variation: async (): Promise<{ id: string }> =>
      approver.post(`/purchase-orders/${(await add.order()).id}/variations`, bodies.variation()),
    expense: (n = 0) => approver.post(`${path}/expenses`, bodies.expense(n)),
    photo: (by: ApiClient) => by.post(`${path}/attachments`, photoForm(SMALL_JPEG)),
    mark: (by: ApiClient) => by.post(`${path}/marks`, bodies.mark()),
    measurement: () =>
      approver.post(`${plan}/measurements`, { kind: 'length', points: ROOM_CORNERS }),
    proposal: (by: ApiClient) => by.post('/assistant/messages', bodies.question(calculation.id)),

    async pack() {
      const pack = await approver.post(`${path}/packs`, bodies.pack());
      await finishJobs(server);
      return pack;
    },

    async project() {
      const { id } = await admin.post('/projects', bodies.project());
      await Membership.create({ projectId: id, userId: approver.user.id, role: 'viewer' });
    },

    /** An empty project with the same people in the same roles. */
    async sisterProject() {
      const { id } = await admin.post('/projects', bodies.project());
      await Membership.bulkCreate(
        ROLES.map((role) => ({ projectId: id, userId: team[role].user.id, role })),
      );
      await Membership.destroy({ where: { projectId: id, userId: admin.user.id } });
      return { id };
    },

    /** Gives the rows of a new bill. */
    async bill(length = 1) {
      const lines = listOf(length, () => `X${unique()},Site hoarding,10,m,5.00,50.00`);
      const { body } = await office.sendBill(lines, { name: unique() });
      return office.rows(`billId=${body.billId}`);
    },

    async package(suppliers = ['Ash', 'Birch'], length = counts.packageLines, trade = 'Kerbs') {
      const name = `${trade} ${unique()}`;
      const [{ packageId }] = await repeat(suppliers.length, (n) =>
        approver.post(`${path}/quotations`, bodies.quotation(name, suppliers[n], length)),
      );
      return approver.get(`/packages/${packageId}`);
    },

    /** Gives the winning quotation of a new package. */
    async award() {
      const { quotations, version } = await add.package();
      await approver.post(`/quotations/${quotations[0].id}/decision`, accepting(version));
      return quotations[0];
    },
  };

  // Only one of each grows longer: ten times as many, each ten times as long, is a hundredfold.
  function addEstimate(n: number) {
    const longest = n === counts.estimates - 1 ? Infinity : USUAL.estimateLines;
    return approver.post('/estimates', bodies.estimate(Math.min(counts.estimateLines, longest)));
  }
  function addPackage(n: number) {
    if (n === 0) return add.package(SUPPLIERS, counts.packageLines, 'Drainage');
    return add.package(SUPPLIERS, Math.min(counts.packageLines, USUAL.packageLines));
  }
  const [calculation] = await repeat(counts.calculations, add.calculation);
  const [estimates, [offers], [photo]] = await Promise.all([
    repeat(counts.estimates, addEstimate),
    repeat(counts.packages, addPackage),
    repeat(counts.photos, () => add.photo(approver)),
    repeat(counts.revisions, (n) =>
      approver.post(`/calculations/${calculation.id}/revisions`, bodies.revision(n + 1)),
    ),
    repeat(counts.projects, add.project),
    repeat(counts.members, add.member),
    repeat(counts.orders, add.order),
    repeat(counts.variations, add.variation),
    repeat(counts.expenses, add.expense),
    repeat(counts.questions, () => add.proposal(approver)),
    approver.put(`${path}/budget`, bodies.budget()),
    add.mark(approver),
    add.measurement(),
  ]);

  const pack = await add.pack();
  const project = await approver.get(path);
  const estimate = estimates.at(-1);
  const records = { project, calculation, pack, estimate, rows, package: offers, photo, document };
  return { ...team, ...records, server, counts, bodies, add };
}
