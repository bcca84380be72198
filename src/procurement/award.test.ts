import assert from 'node:assert/strict';
import { test } from 'node:test';
import { choicesFor, tenderOf, weighAward } from './award';

const held = {
  id: 'frame',
  version: 3,
  quotations: ['ash', 'birch', 'cedar'].map((id, index) => ({
    id,
    rank: index + 1,
    levelledTotal: `${index + 1}.00`,
    status: 'received',
    reason: null,
  })),
};
const queued = (decision, quotationId, more = {}) => ({
  state: 'pending',
  baseVersion: 3,
  payload: {
    packageId: 'frame',
    quotationId,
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

test('an award names those it rejects, and the cheapest rival still in the running', () => {
  const tender = tenderOf(held, [queued('reject', 'ash')]);
  const [ash, birch, cedar] = tender.quotations;
  assert.deepEqual(weighAward(tender, cedar), { toReject: [birch], cheaper: birch });
  assert.equal(weighAward(tender, ash).cheaper, undefined);
});
