import { task } from '../workers/task';
import { pack } from './parcels';

type Reader<Options, Result> = (path: string, options: Options) => Promise<Result>;

function reading<Options, Result>(name: string, load: () => Promise<Reader<Options, Result>>) {
  return task({
    name,
    seconds: 180,
    async load() {
      const read = await load();
      return async ([path, options]: [string, Options]) => pack(await read(path, options));
    },
  });
}

export const bill = reading('Reading this bill', async () => (await import('./readBill')).readBill);

export const quotations = reading(
  'Reading these quotations',
  async () => (await import('./readQuotations')).readQuotations,
);

export const costBook = reading(
  'Reading this cost book',
  async () => (await import('./readCostBook')).readCostBook,
);

export const budget = reading(
  'Reading this budget',
  async () => (await import('./readBudget')).readBudget,
);

export const excerpt = reading(
  'Showing this part of the file',
  async () => (await import('./readExcerpt')).readExcerpt,
);
