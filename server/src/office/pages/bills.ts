import { WORK_FIELDS } from '../../imports/layout/billColumns';
import {
  getBills,
  getBoqRows,
  patchBill,
  postBillRestore,
  postBillWithdraw,
  postBoqImport,
  postRowReopen,
} from '../../procurement/billRoutes';
import { getEnquiryPdf, getEnquiryWorkbook } from '../../procurement/enquiryRoutes';
import { Bill, BoqRow } from '../../procurement/models';
import { workOfBill } from '../../procurement/names';
import { findPackageNamed } from '../../procurement/packages';
import { scopeOf } from '../../procurement/scope';
import { approvers, members, PROJECT } from '../audiences';
import { billChoices, sectionChoices } from '../choices';
import { correction } from '../correction';
import { download } from '../download';
import { importPages } from '../imports/importPages';
import { page } from '../page';
import { filtersOf } from '../paging';
import { findProjectRecord } from '../projectRecord';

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

export const enquiry = page({
  path: `${PROJECT}/bills/:id/enquiry`,
  audience: members,
  view: 'enquiry',
  async load(visit) {
    const bill = await findProjectRecord(visit, Bill);
    const packageName = workOfBill(bill);
    const pack = await findPackageNamed(scopeOf(visit), packageName);
    return { bill, packageName, pack, sections: await sectionChoices(visit, bill.id) };
  },
});

export const enquiryPdf = download(getEnquiryPdf);
export const enquiryWorkbook = download(getEnquiryWorkbook);

export const renameBill = page({
  path: `${PROJECT}/bills/:id/rename`,
  audience: approvers,
  view: 'rename',
  async load(visit, typed) {
    const { name } = await findProjectRecord(visit, Bill);
    const field = { name: 'name', label: 'Bill name' };
    const parent = ['Bills', `${visit.home}/bills`];
    return { renaming: { name, field, section: 'bills', parent }, values: typed ?? { name } };
  },
  async submit(visit, body) {
    const { name } = await visit.call(patchBill, (await findProjectRecord(visit, Bill)).id, {
      body,
    });
    return { to: `${visit.home}/bills`, notice: `The bill is now named ${name}.` };
  },
});

export const withdrawBill = correction({
  path: 'bills/:id/withdraw',
  model: Bill,
  route: postBillWithdraw,
  words: ({ name }) => ({
    question: `Withdraw ${name}?`,
    consequence: 'Its rows leave the project and every phone. You can restore it under Bills.',
    button: 'Withdraw bill',
    notice: `${name} is withdrawn.`,
    from: 'bills',
  }),
});

export const restoreBill = correction({
  path: 'bills/:id/restore',
  model: Bill,
  route: postBillRestore,
  words: ({ name }) => ({
    question: `Restore ${name}?`,
    consequence: 'Its rows come back to the project and every phone, as they were when it left.',
    button: 'Restore bill',
    notice: `${name} is restored.`,
    from: 'bills',
    isUndo: true,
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
