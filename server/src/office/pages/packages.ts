import { NEW_BILL } from '@quoin/contract/quotationImports';
import { WORK_FIELDS } from '../../imports/layout/billColumns';
import { Package, Quotation } from '../../procurement/models';
import {
  getPackages,
  postPackageReopen,
  postPackageWithdraw,
  postQuotationImport,
  postQuotationWithdraw,
} from '../../procurement/packageRoutes';
import { approvers, members, PROJECT } from '../audiences';
import { billChoices, openPackageChoices } from '../choices';
import { correction } from '../correction';
import { importPages } from '../imports/importPages';
import { page } from '../page';

export const packages = page({
  path: `${PROJECT}/quotations`,
  audience: members,
  view: 'packages',
  load: async ({ call, project, query }) => ({
    list: (await call(getPackages, project.id, { query })).brief,
  }),
});

export const importQuotations = importPages({
  path: `${PROJECT}/quotations/import`,
  audience: approvers,
  view: 'quotations',
  route: postQuotationImport,
  fields: WORK_FIELDS,
  target: ({ project }) => project.id,
  load: async (visit) => ({
    bills: await billChoices(visit),
    packages: await openPackageChoices(visit),
    newBill: NEW_BILL,
  }),
  outcome: ({ home, write }, { packageId, suppliers }) => ({
    to: `${home}/quotations/packages/${packageId}`,
    notice: `${write.count(suppliers.length, 'quotation')} imported.`,
  }),
});

export const reopenPackage = correction({
  path: 'quotations/packages/:id/reopen',
  model: Package,
  route: postPackageReopen,
  words: ({ id, name }) => ({
    question: `Reopen ${name}?`,
    consequence:
      'Every decision in this package is undone, and its quotations wait to be decided again in the app.',
    button: 'Reopen package',
    notice: `${name} is reopened.`,
    from: `quotations/packages/${id}`,
  }),
});

export const withdrawPackage = correction({
  path: 'quotations/packages/:id/withdraw',
  model: Package,
  route: postPackageWithdraw,
  words: ({ id, name }) => ({
    question: `Withdraw ${name}?`,
    consequence:
      'The package and all its quotations leave the project and every phone. The bill stays.',
    button: 'Withdraw package',
    notice: `${name} is withdrawn.`,
    from: `quotations/packages/${id}`,
    next: 'quotations',
  }),
});

export const withdrawQuotation = correction({
  path: 'quotations/:id/withdraw',
  model: Quotation,
  route: postQuotationWithdraw,
  words: ({ packageId, supplierName }) => ({
    question: `Withdraw the quotation from ${supplierName}?`,
    consequence:
      'Its prices leave the comparison, and the others are ranked again. A package goes with its last quotation.',
    button: 'Withdraw quotation',
    notice: `The quotation from ${supplierName} is withdrawn.`,
    from: `quotations/packages/${packageId}`,
  }),
});
