import { NEW_BILL } from '@quoin/contract/quotationImports';
import { WORK_FIELDS } from '../../imports/layout/billColumns';
import { Package, Quotation } from '../../procurement/models';
import {
  getPackages,
  patchQuotation,
  postPackageReopen,
  postPackageRestore,
  postPackageWithdraw,
  postQuotationImport,
  postQuotationRestore,
  postQuotationWithdraw,
} from '../../procurement/packageRoutes';
import { approvers, members, PROJECT } from '../audiences';
import { billChoices, openPackageChoices } from '../choices';
import { correction } from '../correction';
import { importPages } from '../imports/importPages';
import { page } from '../page';
import { findProjectRecord } from '../projectRecord';

export const packages = page({
  path: `${PROJECT}/quotations`,
  audience: members,
  view: 'packages',
  load: async ({ call, project, query }) => ({
    list: (await call(getPackages, project.id, { query })).brief,
    withdrawnPackages: await Package.findAll({
      attributes: ['id', 'name'],
      where: { projectId: project.id, status: 'withdrawn' },
      order: ['name'],
    }),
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
      'The package and all its quotations leave the project and every phone. The bill stays, and you can restore the package under Quotations.',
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
      'Its prices leave the comparison, and the others are ranked again. A package goes with its last quotation. Either can be restored.',
    button: 'Withdraw quotation',
    notice: `The quotation from ${supplierName} is withdrawn.`,
    from: `quotations/packages/${packageId}`,
  }),
});

export const restorePackage = correction({
  path: 'quotations/packages/:id/restore',
  model: Package,
  route: postPackageRestore,
  words: ({ id, name }) => ({
    question: `Restore ${name}?`,
    consequence:
      'It comes back with the quotations that left with it, levelled on the bill as it is now.',
    button: 'Restore package',
    notice: `${name} is restored.`,
    from: 'quotations',
    next: `quotations/packages/${id}`,
    isUndo: true,
  }),
});

export const restoreQuotation = correction({
  path: 'quotations/:id/restore',
  model: Quotation,
  route: postQuotationRestore,
  words: ({ packageId, supplierName }) => ({
    question: `Restore the quotation from ${supplierName}?`,
    consequence: 'Its prices come back to the comparison, levelled on the bill as it is now.',
    button: 'Restore quotation',
    notice: `The quotation from ${supplierName} is restored.`,
    from: `quotations/packages/${packageId}`,
    isUndo: true,
  }),
});

export const renameSupplier = page({
  path: `${PROJECT}/quotations/:id/rename`,
  audience: approvers,
  view: 'rename',
  async load(visit, typed) {
    const { supplierName, packageId } = await findProjectRecord(visit, Quotation);
    const field = { name: 'supplierName', label: 'Supplier' };
    const parent = ['The package', `${visit.home}/quotations/packages/${packageId}`];
    const renaming = { name: supplierName, field, section: 'quotations', parent };
    return { renaming, values: typed ?? { supplierName } };
  },
  async submit(visit, body) {
    const { id, packageId } = await findProjectRecord(visit, Quotation);
    await visit.call(patchQuotation, id, { body });
    return {
      to: `${visit.home}/quotations/packages/${packageId}`,
      notice: 'The supplier is renamed.',
    };
  },
});
