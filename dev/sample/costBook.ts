import type { CostBook } from '@quoin/contract/costs';
import { fileForm } from '../apiClient';
import { inventItems, toCsv } from './rates/items';
import type { SampleFirm } from './firm';

export async function addCostBook({ admin, projects }: SampleFirm) {
  const values = { name: 'Sample building rates (invented)', currency: 'GBP' };
  const book: CostBook = await admin.post('/cost-books', values);
  const file = fileForm('invented-rates.csv', toCsv(inventItems()));
  await admin.post(`/cost-books/${book.id}/imports`, file);

  for (const project of [projects.wharf, projects.school, projects.pumping, projects.house]) {
    Object.assign(project, await admin.patch(`/projects/${project.id}`, { costBookId: book.id }));
  }
}
