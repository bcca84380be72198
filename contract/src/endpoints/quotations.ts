import { pageQuerySchema, pageSchema } from '../common';
import { decisionSchema } from '../decisions';
import { endpoint } from '../endpoint';
import { MAX_IMPORT_BYTES } from '../imports';
import {
  newQuotationSchema,
  packageSchema,
  quotationImportReportSchema,
  quotationImportSchema,
  quotationSchema,
} from '../quotations';

export const getPackages = endpoint({
  method: 'get',
  path: '/projects/:id/packages',
  summary: 'List a project’s packages by name, with their quotations levelled and ranked',
  query: pageQuerySchema,
  reply: pageSchema(packageSchema),
});

export const getPackage = endpoint({
  method: 'get',
  path: '/packages/:id',
  summary: 'Read a package',
  reply: packageSchema,
});

export const postQuotation = endpoint({
  method: 'post',
  path: '/projects/:id/quotations',
  summary: 'Add a quotation, or revise the same supplier’s undecided one',
  body: newQuotationSchema,
  status: 201,
  reply: quotationSchema,
});

export const postQuotationImport = endpoint({
  method: 'post',
  path: '/projects/:id/quotation-imports',
  summary: 'Import one supplier’s priced bill, or a tabulation of bids',
  upload: { maxBytes: MAX_IMPORT_BYTES },
  body: quotationImportSchema,
  reply: quotationImportReportSchema,
});

export const postQuotationDecision = endpoint({
  method: 'post',
  path: '/quotations/:id/decision',
  summary: 'Reject a quotation, or accept it and reject the others in its package',
  body: decisionSchema,
  reply: packageSchema,
});

export const postQuotationWithdraw = endpoint({
  method: 'post',
  path: '/quotations/:id/withdraw',
  summary: 'Withdraw an undecided quotation',
  reply: packageSchema,
});

export const postPackageReopen = endpoint({
  method: 'post',
  path: '/packages/:id/reopen',
  summary: 'Make every quotation in a package undecided again',
  reply: packageSchema,
});

export const postPackageWithdraw = endpoint({
  method: 'post',
  path: '/packages/:id/withdraw',
  summary: 'Withdraw a package that has no decided quotation',
  reply: packageSchema,
});
