import { randomUUID } from 'node:crypto';
import type { CostItem } from '@quoin/contract/costs';
import type { Estimate } from '@quoin/contract/estimates';
import { readAllPages } from '../../dev/apiClient';
import { costBookForm, giveCostBook, type BookRow } from './costBooks';
import type { Team } from './testServer';

export const BOOK: BookRow[] = [
  ['F10', 'Facing brick wall, half brick thick', 'm2', '64.22', 'Masonry', '2026-05-11'],
  ['E10', 'Concrete C30/37 in foundations', 'm3', '148.50', 'Concrete', '2026-05-11'],
  ['E30', 'Reinforcement bar, 16 mm', 't', '1250.00', 'Concrete', '2026-05-11'],
  ['0010', 'Wall tie, stainless steel', 'nr', '1.00', 'Masonry', '2026-05-11'],
];

/** Gives a team's project a cost book, and ways to write estimates from it. */
export async function startEstimating(team: Team, rows = BOOK) {
  const book = await giveCostBook(team, rows);
  const items: CostItem[] = await readAllPages(
    team.editor,
    `/projects/${team.project.id}/cost-items`,
  );
  const ids = new Map(items.map(({ code, id }) => [code, id]));

  const line = (code: string, quantity = '1', note?: string) => ({
    id: randomUUID(),
    costItemId: ids.get(code)!,
    quantity,
    note,
  });
  const request = (lines: object[], values = {}) => ({
    id: randomUUID(),
    projectId: team.project.id,
    name: 'Boundary wall',
    baseVersion: 0,
    lines,
    ...values,
  });

  return {
    ...team,
    line,
    request,
    create: (lines: object[], values = {}): Promise<Estimate> =>
      team.editor.post('/estimates', request(lines, values)),
    moveRates: (moved: BookRow[]) =>
      team.admin.post(`/cost-books/${book.id}/imports`, costBookForm(moved)),
  };
}

/** The request that saves `estimate` again, with `values` changed. */
export const edited = (estimate: Estimate, values = {}) => ({
  ...estimate,
  baseVersion: estimate.serverVersion,
  ...values,
});
