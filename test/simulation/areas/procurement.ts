import { boqRowKind, packageKind } from '@quoin/contract/records';
import assert from 'node:assert/strict';
import { boqDecisionWrite } from '@/procurement/boqDecisionWrite';
import { quoteDecisionWrite } from '@/procurement/quoteDecisionWrite';
import { BILL, buyingOffice, rejecting } from '../../support/procurement';
import type { SetUp } from '../play';

const VERDICTS = [
  { decision: 'accept', reason: undefined },
  { decision: 'reject', reason: 'Too dear' },
];

export const procurement: SetUp = async (team) => {
  const { project, admin } = team;
  const office = buyingOffice(team);
  await office.importBill();
  await office.quote('Ash', { A: '9' });
  await office.quote('Birch', { A: '10' });

  return {
    writes: {
      async boqDecision({ workspace, choose, submit, onceStored }) {
        const row = choose(await workspace.records.list(boqRowKind, project.id));
        if (!row) return;
        onceStored(({ amount }) => assert.equal(amount, row.amount));
        const rows = [{ ...row, baseVersion: row.version }];
        await submit(boqDecisionWrite, 0, { ...choose(VERDICTS), rows });
      },

      async quoteDecision({ workspace, choose, submit }) {
        const seen = choose(await workspace.records.list(packageKind, project.id));
        if (!seen) return;
        const { id: quotationId, supplierName, total } = choose(seen.quotations);
        const bid = {
          packageId: seen.id,
          packageName: seen.name,
          quotationId,
          supplierName,
          total,
        };
        await submit(quoteDecisionWrite, seen.version, { ...bid, ...choose(VERDICTS) });
      },
    },

    rivals: {
      async rejectRow({ choose }) {
        const { id, version } = choose(await office.rows());
        await admin.post(`/boq-rows/${id}/decision`, rejecting(version));
      },
      // Remeasures one row, adds one at the top, and drops the one that the last issue added.
      reissueBill: ({ serial }) =>
        office.sendBill([
          `N${serial},Site hoarding ${serial},10,m,5.00,`,
          `A,Excavate trenches,${100 + serial},m3,10.00,`,
          ...BILL.slice(1),
        ]),
      requote: ({ serial }) => office.sendQuotation('Birch', { A: String(11 + serial) }),
      spend: ({ choose }) =>
        admin.post(`${office.path}/expenses`, {
          costCode: choose(['100', 'G/2']),
          description: 'Skip hire',
          amount: '30.00',
        }),
    },
  };
};
