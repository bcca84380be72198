import { variationKind } from '@quoin/contract/records';
import assert from 'node:assert/strict';
import { variationDecisionWrite } from '@/budget/variationDecisionWrite';
import { rejecting } from '../../support/procurement';
import type { SetUp } from '../play';

export const budget: SetUp = async ({ project, admin }) => {
  const path = `/projects/${project.id}`;
  const costCode = '300';
  const order = await admin.post(`${path}/purchase-orders`, {
    costCode,
    supplierName: 'Ash',
    amount: '1000',
  });
  const raise = (amount: string) =>
    admin.post(`/purchase-orders/${order.id}/variations`, { description: 'Change', amount });
  const variations = async () => (await admin.get(`${path}/variations`)).items;
  await raise('-400');

  return {
    writes: {
      async variationDecision({ workspace, choose, submit, onceStored }) {
        const seen = choose(await workspace.records.list(variationKind, project.id));
        if (!seen) return;
        onceStored(({ amount, version }) =>
          assert.deepEqual([amount, version], [seen.amount, seen.version + 1]),
        );
        const { id, number, description } = seen;
        const verdict = choose([
          { decision: 'accept' },
          { decision: 'reject', reason: 'Too dear' },
        ]);
        await submit(variationDecisionWrite, seen.version, { id, number, description, ...verdict });
      },
    },

    rivals: {
      async vary({ choose, serial }) {
        const { id, version } = choose(await variations());
        const invoice = {
          costCode,
          description: 'Valuation',
          amount: '700',
          purchaseOrderId: order.id,
        };
        await choose([
          () => raise(String(100 + serial)),
          () => admin.post(`/variations/${id}/decision`, rejecting(version)),
          () => admin.post(`/variations/${id}/reopen`),
          () => admin.post(`${path}/expenses`, invoice),
          () => admin.post(`/purchase-orders/${order.id}/close`),
        ])();
      },
    },
  };
};
