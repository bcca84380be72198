import * as endpoints from '@quoin/contract/endpoints/quotations';
import { route } from '../http/route';
import { importInTurn } from '../imports/turns';
import { member } from '../projects/access';
import { decideQuotation, reopenPackage, withdrawPackage, withdrawQuotation } from './awards';
import { Package, Quotation } from './models';
import { listPackages, readPackage } from './packages';
import { importQuotations, planImport, readUpload } from './quotationImport';
import { receiveQuotation } from './quotations';
import { scopeOf, storeAlone, storeAlongside } from './scope';

export const getPackages = route(endpoints.getPackages, {
  access: member('viewer'),
  handle: (call) => listPackages(scopeOf(call), call.query),
});

export const getPackage = route(endpoints.getPackage, {
  access: member('viewer', Package),
  handle: (call) => readPackage(scopeOf(call), call.params.id),
});

export const postQuotation = route(endpoints.postQuotation, {
  access: member('approver'),
  handle: (call) => storeAlone(call, (scope) => receiveQuotation(scope, call.body)),
});

export const postQuotationImport = route(endpoints.postQuotationImport, {
  access: member('approver'),
  handle: (call) =>
    importInTurn(call.file, async () => {
      const upload = await readUpload(scopeOf(call), call.file.path, call.body);
      if (call.body.dryRun) return (await planImport(scopeOf(call), upload)).report;
      return storeAlone(call, (scope) => importQuotations(scope, upload));
    }),
});

export const postQuotationDecision = route(endpoints.postQuotationDecision, {
  access: member('approver', Quotation),
  handle: (call) =>
    storeAlongside(call, (scope) => decideQuotation(scope, call.params.id, call.body)),
});

export const postQuotationWithdraw = route(endpoints.postQuotationWithdraw, {
  access: member('approver', Quotation),
  handle: (call) => storeAlone(call, (scope) => withdrawQuotation(scope, call.params.id)),
});

export const postPackageReopen = route(endpoints.postPackageReopen, {
  access: member('approver', Package),
  handle: (call) => storeAlone(call, (scope) => reopenPackage(scope, call.params.id)),
});

export const postPackageWithdraw = route(endpoints.postPackageWithdraw, {
  access: member('approver', Package),
  handle: (call) => storeAlone(call, (scope) => withdrawPackage(scope, call.params.id)),
});
