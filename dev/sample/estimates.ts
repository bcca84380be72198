import { randomUUID } from 'node:crypto';
import type { Estimate } from '@quoin/contract/estimates';
import type { Project } from '@quoin/contract/projects';
import { fileForm } from '../apiClient';
import type { SampleFirm } from './firm';
import { inventItems, toCsv } from './rates/items';

type Take = [search: string, quantity: string, note?: string];

const BASEMENT: Take[] = [
  ['excavation trenches', '77.76', '2 nr × 36 long × 1.2 wide × 0.9 deep'],
  ['disposal inert', '77.76'],
  ['concrete c30 foundations', '51.84', '2 nr × 36 long × 1.2 wide × 0.6 deep · Grids A and F'],
  ['rebar 16mm', '6.22', '120 kg/m³'],
  ['formwork walls', '446.4', '4 nr × 36 long × 3.1 deep'],
  ['mesh a393', '612'],
  ['type 1 150', '612'],
];

const PARTITIONS: Take[] = [
  ['blockwork 140', '64.8', '4 nr × 6 long × 2.7 deep · Flats 3.01 to 3.04'],
  ['drywall 12.5', '129.6', 'Both faces'],
  ['paint emulsion two coats', '129.6'],
];

const DRAINAGE: Take[] = [
  ['excavation trenches', '45.36', '84 long × 0.6 wide × 0.9 deep'],
  ['drain pipe 150', '84'],
  ['manhole 1200', '3'],
];

const MARKUPS = [
  { label: 'Preliminaries', kind: 'markup', percent: '12' },
  { label: 'Overheads', kind: 'markup', percent: '6.5' },
  { label: 'Profit', kind: 'markup', percent: '5' },
];

export async function addEstimates({ db, admin, editor, projects }: SampleFirm) {
  async function save(project: Project, name: string, takes: Take[], daysAgo: number) {
    const lines = takes.map(async ([search, quantity, note]) => {
      const found = await editor.get(`/projects/${project.id}/cost-items?limit=1&q=${search}`);
      return { id: randomUUID(), costItemId: found.items[0].id, quantity, note };
    });
    const estimate: Estimate = await editor.post('/estimates', {
      id: randomUUID(),
      projectId: project.id,
      name,
      baseVersion: 0,
      lines: await Promise.all(lines),
      markups: MARKUPS,
    });
    await db.query(
      `UPDATE estimate_versions SET saved_at = now() - make_interval(days => $1)
       WHERE estimate_id = $2`,
      { bind: [daysAgo, estimate.id] },
    );
    return estimate;
  }

  const basement = await save(projects.wharf, 'Basement retaining walls', BASEMENT, 41);

  // The price of concrete and steel has risen since, which gives that estimate rates to reprice.
  const risen = basement.lines.slice(2, 4).map(({ code }) => code);
  const rateDate = `${new Date().toISOString().slice(0, 7)}-01`;
  const items = inventItems()
    .filter(({ code }) => risen.includes(code))
    .map((item) => ({ ...item, rate: item.rate * 1.06, rateDate }));
  const file = fileForm('invented-price-rises.csv', toCsv(items));
  await admin.post(`/cost-books/${projects.wharf.costBookId}/imports`, file);

  await save(projects.wharf, 'Variation 7: extra party walls, level 3', PARTITIONS, 6);
  await save(projects.wharf, 'Courtyard drainage diversion', DRAINAGE, 1);
  await save(projects.pumping, 'Overflow drain to the mill race', DRAINAGE, 12);
}
