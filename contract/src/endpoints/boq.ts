import {
  acceptanceSchema,
  billChangeSchema,
  billImportReportSchema,
  billImportSchema,
  billSchema,
  boqQuerySchema,
  boqRowSchema,
  boqSummarySchema,
  enquirySchema,
} from '../boq';
import { pageQuerySchema, pageSchema } from '../common';
import { correctionSchema, decisionSchema } from '../decisions';
import { endpoint } from '../endpoint';
import { EXPORT_TYPES, type ExportFormat } from '../estimates';
import { MAX_IMPORT_BYTES } from '../imports';

export const getBoqRows = endpoint({
  method: 'get',
  path: '/projects/:id/boq-rows',
  summary: 'List the rows of a project’s bills, in the bills’ order',
  query: boqQuerySchema,
  reply: pageSchema(boqRowSchema),
});

export const getBoqSummary = endpoint({
  method: 'get',
  path: '/projects/:id/boq-summary',
  summary: 'Count and sum a project’s bill rows by status',
  reply: boqSummarySchema,
});

export const postRowDecision = endpoint({
  method: 'post',
  path: '/boq-rows/:id/decision',
  summary: 'Accept or reject a bill row',
  body: decisionSchema,
  reply: boqRowSchema,
});

export const postBoqAcceptance = endpoint({
  method: 'post',
  path: '/projects/:id/boq-acceptances',
  summary: 'Accept several bill rows: all of them or none',
  body: acceptanceSchema,
  reply: pageSchema(boqRowSchema),
});

export const postRowReopen = endpoint({
  method: 'post',
  path: '/boq-rows/:id/reopen',
  summary: 'Make a bill row undecided again',
  reply: boqRowSchema,
});

export const postBoqImport = endpoint({
  method: 'post',
  path: '/projects/:id/boq-imports',
  summary: 'Import a bill from a file, replacing the bill of the same name',
  upload: { maxBytes: MAX_IMPORT_BYTES },
  body: billImportSchema,
  reply: billImportReportSchema,
});

export const getBills = endpoint({
  method: 'get',
  path: '/projects/:id/bills',
  summary: 'List a project’s bills, withdrawn ones too',
  query: pageQuerySchema,
  reply: pageSchema(billSchema),
});

export const postBillWithdraw = endpoint({
  method: 'post',
  path: '/bills/:id/withdraw',
  summary: 'Withdraw a bill that has no decided or quoted row',
  reply: billSchema,
});

export const postBillRestore = endpoint({
  method: 'post',
  path: '/bills/:id/restore',
  summary: 'Bring back a withdrawn bill',
  reply: billSchema,
});

export const patchBill = endpoint({
  method: 'patch',
  path: '/bills/:id',
  summary: 'Rename a bill',
  body: billChangeSchema,
  reply: billSchema,
});

const enquiryFile = (format: ExportFormat) =>
  endpoint({
    method: 'get',
    path: `/bills/:id/enquiry.${format}`,
    summary: 'Download an enquiry for suppliers: a bill’s rows, with none of its rates',
    query: enquirySchema,
    reply: EXPORT_TYPES[format],
  });

export const getEnquiry = { pdf: enquiryFile('pdf'), xlsx: enquiryFile('xlsx') };

export const getCorrections = endpoint({
  method: 'get',
  path: '/projects/:id/corrections',
  summary: 'List what was reopened, withdrawn, restored, closed or voided, newest first',
  query: pageQuerySchema,
  reply: pageSchema(correctionSchema),
});
