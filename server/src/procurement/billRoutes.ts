import {
  acceptanceSchema,
  billImportReportSchema,
  billImportSchema,
  billSchema,
  boqQuerySchema,
  boqRowSchema,
  boqSummarySchema,
} from '@quoin/contract/boq';
import { pageQuerySchema, pageSchema } from '@quoin/contract/common';
import { correctionSchema, decisionSchema } from '@quoin/contract/decisions';
import { parse } from '../http/errors';
import { route } from '../http/route';
import { IMPORT_LIMITS } from '../imports/limits';
import { readBill } from '../imports/readBill';
import { importInTurn } from '../imports/turns';
import { member } from '../projects/access';
import { planBill, reportBill, storeBill } from './billImport';
import { listBills, summariseBills, withdrawBill } from './bills';
import { listCorrections } from './corrections';
import { Bill, BoqRow } from './models';
import { acceptRows, decideRow, reopenRow } from './rowDecisions';
import { listRows } from './rows';
import { scopeOf, storeAlone, storeAlongside } from './scope';

export const getBoqRows = route({
  method: 'get',
  path: '/projects/:id/boq-rows',
  summary: 'List the rows of a project’s bills, in the bills’ order',
  access: member('viewer'),
  query: boqQuerySchema,
  reply: pageSchema(boqRowSchema),
  handle: (call) => listRows(scopeOf(call), call.query),
});

export const getBoqSummary = route({
  method: 'get',
  path: '/projects/:id/boq-summary',
  summary: 'Count and sum a project’s bill rows by status',
  access: member('viewer'),
  reply: boqSummarySchema,
  handle: (call) => summariseBills(scopeOf(call)),
});

export const postRowDecision = route({
  method: 'post',
  path: '/boq-rows/:id/decision',
  summary: 'Accept or reject a bill row',
  access: member('approver', BoqRow),
  body: decisionSchema,
  reply: boqRowSchema,
  handle: (call) => storeAlongside(call, (scope) => decideRow(scope, call.params.id, call.body)),
});

export const postBoqAcceptance = route({
  method: 'post',
  path: '/projects/:id/boq-acceptances',
  summary: 'Accept several bill rows: all of them or none',
  access: member('approver'),
  body: acceptanceSchema,
  reply: pageSchema(boqRowSchema),
  handle: (call) => storeAlongside(call, (scope) => acceptRows(scope, call.body)),
});

export const postRowReopen = route({
  method: 'post',
  path: '/boq-rows/:id/reopen',
  summary: 'Make a bill row undecided again',
  access: member('approver', BoqRow),
  reply: boqRowSchema,
  handle: (call) => storeAlone(call, (scope) => reopenRow(scope, call.params.id)),
});

export const postBoqImport = route({
  method: 'post',
  path: '/projects/:id/boq-imports',
  summary: 'Import a bill from a file, replacing the bill of the same name',
  access: member('approver'),
  upload: { maxBytes: IMPORT_LIMITS.bytes },
  body: billImportSchema,
  reply: billImportReportSchema,
  handle: (call) =>
    importInTurn(call.file, async () => {
      const { body, file } = call;
      const name = body.name || parse(billImportSchema, { name: file.name }).name || 'Bill';
      const bill = await readBill(file.path, body);
      if (body.dryRun) return reportBill(await planBill(scopeOf(call), name, bill));
      return storeAlone(call, async (scope) => storeBill(scope, await planBill(scope, name, bill)));
    }),
});

export const getBills = route({
  method: 'get',
  path: '/projects/:id/bills',
  summary: 'List a project’s bills, withdrawn ones too',
  access: member('viewer'),
  query: pageQuerySchema,
  reply: pageSchema(billSchema),
  handle: (call) => listBills(scopeOf(call), call.query),
});

export const postBillWithdraw = route({
  method: 'post',
  path: '/bills/:id/withdraw',
  summary: 'Withdraw a bill that has no decided or quoted row',
  access: member('approver', Bill),
  reply: billSchema,
  handle: (call) => storeAlone(call, (scope) => withdrawBill(scope, call.params.id)),
});

export const getCorrections = route({
  method: 'get',
  path: '/projects/:id/corrections',
  summary: 'List what was reopened, withdrawn, closed or voided, newest first',
  access: member('viewer'),
  query: pageQuerySchema,
  reply: pageSchema(correctionSchema),
  handle: (call) => listCorrections(scopeOf(call), call.query),
});
