import Papa from 'papaparse';
import { fileForm } from '../../dev/apiClient';
import { unique, type Team } from './testServer';

export type BookRow = [
  code: string,
  description: string,
  unit?: string,
  rate?: string,
  category?: string,
  rateDate?: string,
];

export function costBookForm(rows: BookRow[], fields?: Record<string, string>) {
  const csv = Papa.unparse({
    fields: ['Code', 'Description', 'Unit', 'Rate', 'Category', 'Rate date'],
    data: rows.map(([code, description, unit = 'm', rate = '10.00', category = '', date = '']) => [
      code,
      description,
      unit,
      rate,
      category,
      date,
    ]),
  });
  return fileForm('rates.csv', csv, { decimal: '.', ...fields });
}

/** Gives a team's project a new cost book that holds `rows`. */
export async function giveCostBook(
  { admin, project }: Pick<Team, 'admin' | 'project'>,
  rows: BookRow[],
) {
  const book = await admin.post('/cost-books', {
    name: `Rates ${unique()}`,
    currency: project.currency,
  });
  if (rows.length > 0) await admin.post(`/cost-books/${book.id}/imports`, costBookForm(rows));
  await admin.patch(`/projects/${project.id}`, { costBookId: book.id });
  return book;
}
