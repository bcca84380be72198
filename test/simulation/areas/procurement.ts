import { boqRowKind, packageKind } from '@quoin/contract/records';
import assert from 'node:assert/strict';
import { boqDecisionWrite } from '@/procurement/boqDecisionWrite';
import { quoteDecisionWrite } from '@/procurement/quoteDecisionWrite';
import { BILL, buyingOffice, rejecting } from '../../support/procurement';
import type { SetUp, UserTurn } from '../play';

const VERDICTS = [
  { decision: 'accept', reason: undefined },
  { decision: 'reject', reason: 'Too dear' },
];

const ALTERNATE = 'Membrane';

export const procurement: SetUp = async (team) => {
  const { project, admin } = team;
  const office = buyingOffice(team);
  await office.importBill();
  const { packageId, packageName } = await office.quote('Birch', { A: '10', C: '5' });
  await admin.post(`${office.path}/quotations`, {
    packageName,
    supplierName: 'Ash',
    lines: [
      { boqRef: 'A', rate: '9' },
      { boqRef: 'C', rate: '4', alternate: ALTERNATE },
    ],
  });
  /** By award, the total that its approver was shown. */
  const shown = new Map<string, string>();

  async function decideQuotation({ workspace, choose, submit, onceStored }: UserTurn) {
    const [seen] = await workspace.records.list(packageKind, project.id);
    if (!seen) return;
    const { id: quotationId, supplierName, total } = choose(seen.quotations);
    onceStored(({ award }) => {
      if (!award) return;
      assert.deepEqual([award.quotationId, award.total], [quotationId, total]);
      shown.set(award.id, total);
    });
    const isTaken = !seen.alternates[0].isTaken;
    const said = choose([...VERDICTS, { decision: 'alternate', name: ALTERNATE, isTaken }]);
    const bid = { packageId, packageName, quotationId, supplierName, total };
    await submit(quoteDecisionWrite, seen.version, { ...bid, ...said });
  }

  return {
    writes: {
      async boqDecision({ workspace, choose, submit, onceStored }) {
        const row = choose(await workspace.records.list(boqRowKind, project.id));
        if (!row) return;
        onceStored(({ amount }) => assert.equal(amount, row.amount));
        const rows = [{ ...row, baseVersion: row.version }];
        await submit(boqDecisionWrite, 0, { ...choose(VERDICTS), rows });
      },

      quoteDecision: decideQuotation,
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
      reopenPackage: () => admin.post(`/packages/${packageId}/reopen`),
      spend: ({ choose }) =>
        admin.post(`${office.path}/expenses`, {
          costCode: choose(['100', 'G/2']),
          description: 'Skip hire',
          amount: '30.00',
        }),
    },

    async checkAtEnd() {
      const [{ award, quotations }] = await office.packages();
      const accepted = quotations.find(({ status }) => status === 'accepted');
      assert.equal(accepted?.total, shown.get(award?.id));
    },
  };
};
