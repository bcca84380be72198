import * as endpoints from '@quoin/contract/endpoints/quotations';
import { route } from '../http/route';
import { importOnThread } from '../imports/turns';
import { member } from '../projects/access';
import { decideQuotation, reopenPackage } from './awards';
import { Package, Quotation } from './models';
import { renameSupplier } from './packageChanges';
import { listPackages, readPackage } from './packages';
import { importQuotations, previewImport, readUpload } from './quotationImport';
import { moveIfManyRows } from './rows';
import { scopeOf, storeAlone, storeAlongside } from './scope';
import { chooseAlternate, settleLine } from './settlements';
import { wholePackage, wholePackages, wholeQuotation } from './sheets';
import { receiveQuotation } from './typedQuotation';
import {
  restorePackage,
  restoreQuotation,
  withdrawPackage,
  withdrawQuotation,
} from './withdrawals';

// A write stores only a summary for its key. The lines and rates join it as the reply is sent.

export const getPackages = route(endpoints.getPackages, {
  access: member('viewer'),
  handle: (call) => listPackages(scopeOf(call), call.query).then(wholePackages(call.services)),
});

export const getPackage = route(endpoints.getPackage, {
  access: member('viewer', Package),
  handle: (call) => readPackage(scopeOf(call), call.params.id).then(wholePackage(call.services)),
});

export const postQuotation = route(endpoints.postQuotation, {
  access: member('approver'),
  handle: (call) =>
    storeAlone(call, (scope) => receiveQuotation(scope, call.body)).then(
      wholeQuotation(call.services),
    ),
});

export const postQuotationImport = route(endpoints.postQuotationImport, {
  access: member('approver'),
  handle: (call) =>
    importOnThread(call, async () => {
      await moveIfManyRows(scopeOf(call));
      const upload = await readUpload(call, scopeOf(call), call.file.path, call.body);
      if (call.body.dryRun) return previewImport(scopeOf(call), upload);
      return storeAlone(call, (scope) => importQuotations(scope, upload));
    }),
});

export const postQuotationDecision = route(endpoints.postQuotationDecision, {
  access: member('approver', Quotation),
  handle: (call) =>
    storeAlongside(call, (scope) => decideQuotation(scope, call.params.id, call.body)).then(
      wholePackage(call.services),
    ),
});

export const postLineSettlement = route(endpoints.postLineSettlement, {
  access: member('approver', Quotation),
  handle: (call) =>
    storeAlongside(call, (scope) => settleLine(scope, call.params.id, call.body)).then(
      wholePackage(call.services),
    ),
});

export const postAlternateChoice = route(endpoints.postAlternateChoice, {
  access: member('approver', Package),
  handle: (call) =>
    storeAlongside(call, (scope) => chooseAlternate(scope, call.params.id, call.body)).then(
      wholePackage(call.services),
    ),
});

export const postQuotationWithdraw = route(endpoints.postQuotationWithdraw, {
  access: member('approver', Quotation),
  handle: (call) =>
    storeAlone(call, (scope) => withdrawQuotation(scope, call.params.id)).then(
      wholePackage(call.services),
    ),
});

export const postPackageReopen = route(endpoints.postPackageReopen, {
  access: member('approver', Package),
  handle: (call) =>
    storeAlone(call, (scope) => reopenPackage(scope, call.params.id)).then(
      wholePackage(call.services),
    ),
});

export const postPackageWithdraw = route(endpoints.postPackageWithdraw, {
  access: member('approver', Package),
  handle: (call) =>
    storeAlone(call, (scope) => withdrawPackage(scope, call.params.id)).then(
      wholePackage(call.services),
    ),
});

export const postPackageRestore = route(endpoints.postPackageRestore, {
  access: member('approver', Package),
  handle: (call) =>
    storeAlone(call, (scope) => restorePackage(scope, call.params.id)).then(
      wholePackage(call.services),
    ),
});

export const postQuotationRestore = route(endpoints.postQuotationRestore, {
  access: member('approver', Quotation),
  handle: (call) =>
    storeAlone(call, (scope) => restoreQuotation(scope, call.params.id)).then(
      wholePackage(call.services),
    ),
});

export const patchQuotation = route(endpoints.patchQuotation, {
  access: member('approver', Quotation),
  handle: (call) =>
    storeAlone(call, (scope) => renameSupplier(scope, call.params.id, call.body.supplierName)).then(
      wholePackage(call.services),
    ),
});
