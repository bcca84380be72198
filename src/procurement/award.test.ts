import assert from 'node:assert/strict';
import { test } from 'node:test';
import { choicesFor, tenderOf, weighAward } from './award';

const held = {
  id: 'frame',
  version: 3,
  recommendedQuotationId: 'birch',
  alternates: [{ name: 'Canopy', isTaken: false }],
  quotations: ['ash', 'birch', 'cedar'].map((id, index) => ({
    id,
    rank: index + 1,
    levelledTotal: `${index + 1}.00`,
    status: 'received',
    reason: null,
    pricedCount: 1,
  })),
};
const queued = (decision, quotationId, more = {}) => ({
  state: 'pending',
  baseVersion: 3,
  payload: {
    packageId: 'frame',
    quotationId,
    total: '1.00',
    decision,
    reason: decision === 'reject' ? 'Late' : undefined,
  },
  ...more,
});

test('waiting decisions show as the server will apply them', () => {
  const { quotations } = tenderOf(held, [queued('reject', 'ash'), queued('accept', 'birch')]);
  assert.deepEqual(
    quotations.map(({ status, reason }) => [status, reason]),
    [
      ['rejected', 'Late'],
      ['accepted', null],
      ['rejected', 'Other quotation accepted'],
    ],
  );
});

test('a conflict shows the package as the server has it, and blocks new decisions', () => {
  const current = { ...held, version: 4 };
  const tender = tenderOf(held, [queued('accept', 'ash', { state: 'conflict', current })]);
  assert.deepEqual([tender.version, tender.quotations[0].status], [4, 'received']);
  assert.deepEqual(choicesFor(tender, tender.quotations[0]), { accept: false, reject: false });
});

test('an award names those it rejects, and the recommended quotation that it passes over', () => {
  const tender = tenderOf(held, [queued('reject', 'ash')]);
  const [, birch, cedar] = tender.quotations;
  assert.deepEqual(weighAward(tender, cedar), {
    toReject: [birch],
    isRecommended: false,
    passedOver: birch,
  });
  assert.equal(weighAward(tender, birch).passedOver, undefined);
  assert.equal(
    weighAward(tenderOf(held, [queued('reject', 'birch')]), cedar).passedOver,
    undefined,
  );
});

test('nothing can be accepted while a choice of alternate has yet to move the totals', () => {
  const payload = { decision: 'alternate', packageId: 'frame', name: 'Canopy', isTaken: true };
  const tender = tenderOf(held, [queued('', '', { payload })]);
  assert.equal(tender.alternates[0].isTaken, true);
  assert.deepEqual(choicesFor(tender, tender.quotations[0]), { accept: false, reject: true });
});
