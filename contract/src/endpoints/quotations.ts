import { pageQuerySchema, pageSchema } from '../common';
import { decisionSchema } from '../decisions';
import { endpoint } from '../endpoint';
import { EXPORT_TYPES, type ExportFormat } from '../estimates';
import { MAX_IMPORT_BYTES } from '../imports';
import {
  alternateChoiceSchema,
  lineSettlementSchema,
  packageChangeSchema,
  packageSchema,
  packageSummarySchema,
} from '../packages';
import { quotationImportReportSchema, quotationImportSchema } from '../quotationImports';
import {
  MAX_QUOTATION_DOCUMENT_BYTES,
  newQuotationSchema,
  quotationChangeSchema,
  quotationSchema,
  quotationSummarySchema,
} from '../quotations';

const GIVES_PACKAGE = { reply: packageSchema, brief: packageSummarySchema };

export const getPackages = endpoint({
  method: 'get',
  path: '/projects/:id/packages',
  summary: 'List a project’s packages by name, with their quotations levelled and ranked',
  query: pageQuerySchema,
  reply: pageSchema(packageSchema),
  brief: pageSchema(packageSummarySchema),
});

export const getPackage = endpoint({
  method: 'get',
  path: '/packages/:id',
  summary: 'Read a package',
  ...GIVES_PACKAGE,
});

export const patchPackage = endpoint({
  method: 'patch',
  path: '/packages/:id',
  summary: 'Rename a package, or give it a cost code',
  body: packageChangeSchema,
  ...GIVES_PACKAGE,
});

export const postQuotation = endpoint({
  method: 'post',
  path: '/projects/:id/quotations',
  summary: 'Add a quotation, or revise the same supplier’s undecided one',
  body: newQuotationSchema,
  status: 201,
  reply: quotationSchema,
  brief: quotationSummarySchema,
});

export const postQuotationImport = endpoint({
  method: 'post',
  path: '/projects/:id/quotation-imports',
  summary: 'Import one supplier’s priced bill, or a tabulation of bids',
  upload: { maxBytes: MAX_IMPORT_BYTES },
  body: quotationImportSchema,
  reply: quotationImportReportSchema,
});

export const putQuotationDocument = endpoint({
  method: 'put',
  path: '/quotations/:id/document',
  summary: 'Attach the supplier’s own document: a PDF, a workbook or a JPEG',
  upload: { maxBytes: MAX_QUOTATION_DOCUMENT_BYTES },
  ...GIVES_PACKAGE,
});

export const getQuotationDocument = endpoint({
  method: 'get',
  path: '/quotations/:id/document',
  summary: 'Download the supplier’s own document, as it was sent',
  reply: 'application/octet-stream',
});

export const postQuotationDecision = endpoint({
  method: 'post',
  path: '/quotations/:id/decision',
  summary: 'Reject a quotation, or accept it and reject the others in its package',
  body: decisionSchema,
  ...GIVES_PACKAGE,
});

export const postLineSettlement = endpoint({
  method: 'post',
  path: '/quotations/:id/settlements',
  summary: 'Confirm a line of a quotation, set an allowance for it, or take either back',
  body: lineSettlementSchema,
  ...GIVES_PACKAGE,
});

export const postAlternateChoice = endpoint({
  method: 'post',
  path: '/packages/:id/alternate-choices',
  summary: 'Take an alternate in, or leave it out, for every supplier',
  body: alternateChoiceSchema,
  ...GIVES_PACKAGE,
});

export const postQuotationWithdraw = endpoint({
  method: 'post',
  path: '/quotations/:id/withdraw',
  summary: 'Withdraw an undecided quotation',
  ...GIVES_PACKAGE,
});

export const postQuotationRestore = endpoint({
  method: 'post',
  path: '/quotations/:id/restore',
  summary: 'Bring back a withdrawn quotation, and its package if that is withdrawn',
  ...GIVES_PACKAGE,
});

export const patchQuotation = endpoint({
  method: 'patch',
  path: '/quotations/:id',
  summary: 'Correct the supplier’s name, until the package is awarded',
  body: quotationChangeSchema,
  ...GIVES_PACKAGE,
});

export const postPackageReopen = endpoint({
  method: 'post',
  path: '/packages/:id/reopen',
  summary: 'Make every quotation in a package undecided again',
  ...GIVES_PACKAGE,
});

export const postPackageWithdraw = endpoint({
  method: 'post',
  path: '/packages/:id/withdraw',
  summary: 'Withdraw a package that has no decided quotation',
  ...GIVES_PACKAGE,
});

export const postPackageRestore = endpoint({
  method: 'post',
  path: '/packages/:id/restore',
  summary: 'Bring back a withdrawn package, with the quotations that left with it',
  ...GIVES_PACKAGE,
});

const awardReport = (format: ExportFormat) =>
  endpoint({
    method: 'get',
    path: `/awards/:id/report.${format}`,
    summary: 'Download an award’s record: its comparison, allowances, reason and approver',
    reply: EXPORT_TYPES[format],
  });

export const getAwardReport = { pdf: awardReport('pdf'), xlsx: awardReport('xlsx') };
