import { pageQuerySchema, pageSchema } from '@quoin/contract/common';
import { decisionSchema } from '@quoin/contract/decisions';
import {
  newQuotationSchema,
  packageSchema,
  quotationImportReportSchema,
  quotationImportSchema,
  quotationSchema,
} from '@quoin/contract/quotations';
import { route } from '../http/route';
import { IMPORT_LIMITS } from '../imports/limits';
import { importInTurn } from '../imports/turns';
import { member } from '../projects/access';
import { decideQuotation, reopenPackage, withdrawPackage, withdrawQuotation } from './awards';
import { Package, Quotation } from './models';
import { listPackages, readPackage } from './packages';
import { importQuotations, planImport, readUpload } from './quotationImport';
import { receiveQuotation } from './quotations';
import { scopeOf, storeAlone, storeAlongside } from './scope';

export const getPackages = route({
  method: 'get',
  path: '/projects/:id/packages',
  summary: 'List a project’s packages by name, with their quotations levelled and ranked',
  access: member('viewer'),
  query: pageQuerySchema,
  reply: pageSchema(packageSchema),
  handle: (call) => listPackages(scopeOf(call), call.query),
});

export const getPackage = route({
  method: 'get',
  path: '/packages/:id',
  summary: 'Read a package',
  access: member('viewer', Package),
  reply: packageSchema,
  handle: (call) => readPackage(scopeOf(call), call.params.id),
});

export const postQuotation = route({
  method: 'post',
  path: '/projects/:id/quotations',
  summary: 'Add a quotation, or revise the same supplier’s undecided one',
  access: member('approver'),
  body: newQuotationSchema,
  status: 201,
  reply: quotationSchema,
  handle: (call) => storeAlone(call, (scope) => receiveQuotation(scope, call.body)),
});

export const postQuotationImport = route({
  method: 'post',
  path: '/projects/:id/quotation-imports',
  summary: 'Import one supplier’s priced bill, or a tabulation of bids',
  access: member('approver'),
  upload: { maxBytes: IMPORT_LIMITS.bytes },
  body: quotationImportSchema,
  reply: quotationImportReportSchema,
  handle: (call) =>
    importInTurn(call.file, async () => {
      const upload = await readUpload(scopeOf(call), call.file.path, call.body);
      if (call.body.dryRun) return (await planImport(scopeOf(call), upload)).report;
      return storeAlone(call, (scope) => importQuotations(scope, upload));
    }),
});

export const postQuotationDecision = route({
  method: 'post',
  path: '/quotations/:id/decision',
  summary: 'Reject a quotation, or accept it and reject the others in its package',
  access: member('approver', Quotation),
  body: decisionSchema,
  reply: packageSchema,
  handle: (call) =>
    storeAlongside(call, (scope) => decideQuotation(scope, call.params.id, call.body)),
});

export const postQuotationWithdraw = route({
  method: 'post',
  path: '/quotations/:id/withdraw',
  summary: 'Withdraw an undecided quotation',
  access: member('approver', Quotation),
  reply: packageSchema,
  handle: (call) => storeAlone(call, (scope) => withdrawQuotation(scope, call.params.id)),
});

export const postPackageReopen = route({
  method: 'post',
  path: '/packages/:id/reopen',
  summary: 'Make every quotation in a package undecided again',
  access: member('approver', Package),
  reply: packageSchema,
  handle: (call) => storeAlone(call, (scope) => reopenPackage(scope, call.params.id)),
});

export const postPackageWithdraw = route({
  method: 'post',
  path: '/packages/:id/withdraw',
  summary: 'Withdraw a package that has no decided quotation',
  access: member('approver', Package),
  reply: packageSchema,
  handle: (call) => storeAlone(call, (scope) => withdrawPackage(scope, call.params.id)),
});
