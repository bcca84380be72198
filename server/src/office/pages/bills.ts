import { WORK_FIELDS } from '../../imports/layout/billColumns';
import {
  getBills,
  getBoqRows,
  postBillWithdraw,
  postBoqImport,
  postRowReopen,
} from '../../procurement/billRoutes';
import { Bill, BoqRow } from '../../procurement/models';
import { approvers, members, PROJECT } from '../audiences';
import { billChoices, sectionChoices } from '../choices';
import { correction } from '../correction';
import { importPages } from '../imports/importPages';
import { page } from '../page';
import { filtersOf } from '../paging';

export const bills = page({
  path: `${PROJECT}/bills`,
  audience: members,
  view: 'bills',
  async load(visit) {
    const { call, listAll, project, query } = visit;
    const [all, list, sections] = await Promise.all([
      listAll(getBills, project.id),
      call(getBoqRows, project.id, { query: filtersOf(query) }),
      sectionChoices(visit),
    ]);
    return { bills: all, list, sections };
  },
});

export const importBill = importPages({
  path: `${PROJECT}/bills/import`,
  audience: approvers,
  view: 'bill',
  route: postBoqImport,
  fields: [...WORK_FIELDS, 'rate', 'amount'],
  target: ({ project }) => project.id,
  load: async (visit) => ({ bills: await billChoices(visit) }),
  outcome({ home, write: { count, money } }, { name, imported, total }) {
    const notice = `${name} is imported: ${count(imported, 'row')}, ${money(total)}.`;
    return { to: `${home}/bills`, notice };
  },
});

export const withdrawBill = correction({
  path: 'bills/:id/withdraw',
  model: Bill,
  route: postBillWithdraw,
  words: ({ name }) => ({
    question: `Withdraw ${name}?`,
    consequence:
      'Its rows leave the project and every phone. To have them back, you would import the file again.',
    button: 'Withdraw bill',
    notice: `${name} is withdrawn.`,
    from: 'bills',
  }),
});

export const reopenRow = correction({
  path: 'rows/:id/reopen',
  model: BoqRow,
  route: postRowReopen,
  words: ({ ref }) => ({
    question: `Reopen row ${ref}?`,
    consequence:
      'Its decision is undone, and it waits to be accepted or rejected again in the app.',
    button: 'Reopen row',
    notice: `Row ${ref} is reopened.`,
    from: 'bills',
  }),
});
