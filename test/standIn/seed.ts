import { OVERLOADED } from '../support/calls/furnish';
import { giveCostBook } from '../support/costBooks';
import { BOOK } from '../support/estimates';
import { BILL, buyingOffice } from '../support/procurement';
import type { TestServer } from '../support/testServer';
import type { Seed } from './records';

export const SEED: Seed = {
  calculations: [{ title: 'Transfer beam', type: 'rc-beam', inputs: OVERLOADED }],
  costItems: BOOK.map(([code, description, unit, rate, category, rateDate]) => {
    return { code, description, unit, rate, category, rateDate, status: 'priced', edition: 1 };
  }),
  rows: BILL.map((line) => {
    const [ref, description, quantity, unit, rate] = line.split(',');
    return { ref, description, quantity, unit, rate };
  }),
  bids: {
    Substructure: { Ash: ['9', '150', '4'], Birch: ['11', '140', '5'], Cedar: ['12', '145'] },
  },
  budget: [{ costCode: '200', name: 'Groundworks', budget: '8000.00' }],
};

/** Puts `SEED` into a new project on the real server, as the office would. */
export async function seedRealProject(server: TestServer) {
  const team = await server.newProject();
  const office = buyingOffice(team);
  await giveCostBook(team, BOOK);
  const rows = await office.importBill(BILL);
  for (const [name, bids] of Object.entries(SEED.bids)) {
    for (const [supplier, rates] of Object.entries(bids)) {
      const byRef = Object.fromEntries(rates.map((rate, index) => [rows[index].ref, rate]));
      await office.quote(supplier, byRef, name);
    }
  }
  for (const body of SEED.calculations) await team.editor.post(`${office.path}/calculations`, body);
  await team.admin.put(`${office.path}/budget`, { lines: SEED.budget });
  return team;
}
