import {
  acceptanceSchema,
  billImportReportSchema,
  billImportSchema,
  billSchema,
  boqQuerySchema,
  boqRowSchema,
  boqSummarySchema,
} from '../boq';
import { pageQuerySchema, pageSchema } from '../common';
import { correctionSchema, decisionSchema } from '../decisions';
import { endpoint } from '../endpoint';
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

export const getCorrections = endpoint({
  method: 'get',
  path: '/projects/:id/corrections',
  summary: 'List what was reopened, withdrawn, closed or voided, newest first',
  query: pageQuerySchema,
  reply: pageSchema(correctionSchema),
});
