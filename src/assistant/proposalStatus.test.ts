import assert from 'node:assert/strict';
import { test } from 'node:test';
import { proposalStatus } from './proposalStatus';

function status({ state = 'open', span = 6, depth = 550, queued = [], role = 'editor' } = {}) {
  const proposal = { changes: [{ key: 'span', from: 6, to: 7 }], base: { span: 6, depth: 550 } };
  const inputs = Object.entries({ span, depth }).map(([key, value]) => ({ key, value }));
  const edits = queued.map((payload) => ({ payload: { base: proposal.base, ...payload } }));
  const message = { id: 'mine', proposal, proposalState: state };
  return proposalStatus(message, { revision: { inputs, links: [] }, edits, role }).is;
}

test('is out of date once any other input has moved, here or on the server', () => {
  assert.equal(status(), 'open');
  assert.equal(status({ depth: 600 }), 'outOfDate');
  assert.equal(status({ queued: [{ changes: { depth: 650 } }] }), 'outOfDate');
});

test('is out of date once the revision or a waiting edit has another value', () => {
  assert.equal(status({ span: 6.5 }), 'outOfDate');
  assert.equal(status({ queued: [{ changes: { span: 6.5 } }] }), 'outOfDate');
  assert.equal(status({ span: 6.5, queued: [{ changes: { span: 6 } }] }), 'outOfDate');
  assert.equal(status({ span: 6.5, role: 'viewer' }), 'outOfDate');
});

test('is not put out of date by its own edit', () => {
  assert.equal(status({ queued: [{ changes: { span: 7 }, proposalId: 'mine' }] }), 'queued');
  assert.equal(status({ depth: 600, queued: [{ changes: { span: 7 } }] }), 'queued');
  assert.equal(status({ state: 'applied', span: 7 }), 'applied');
});

test('is read-only for a viewer', () => {
  assert.equal(status({ role: 'viewer' }), 'readOnly');
});
