import assert from 'node:assert/strict';
import { test } from 'node:test';
import type { User } from '@quoin/contract/accounts';
import { documentName, newDocumentSchema } from '@quoin/contract/documents';
import fc from 'fast-check';
import type { QueueItem } from '@/sync/queueItem';
import type { QueuedDocument } from './documentWrite';
import { mergeDocuments } from './listing';
import { firstNaming, isLaterRevision, namesakeOf } from './naming';

test('a file’s name gives a number, a title and a revision', () => {
  for (const [fileName = '', number, title, revision] of [
    ['A-101 Ground floor Rev C.pdf', 'A-101', 'Ground floor', 'C'],
    ['S2.01_-_Roof_REV_P02.PDF', 'S2.01', 'Roof', 'P02'],
    ['2026 Design review.docx', '', '2026 Design review', ''],
  ]) {
    assert.deepEqual(firstNaming(fileName), { number, title, revision });
  }
  assert.equal(documentName(firstNaming('A-101 rev 2.pdf')), 'A-101, rev. 2');
  assert.ok(isLaterRevision(firstNaming('A1 rev P10'), firstNaming('A1 rev P9')));
  assert.ok(!isLaterRevision(firstNaming('A1 rev b'), firstNaming('A1 rev B')));
});

test('whatever a file is called, the server takes the guess', () => {
  const part = fc.oneof(fc.string(), fc.constantFrom('A1'.repeat(40), ' rev B', '_', '.pdf'));
  const isTaken = (parts: string[]) =>
    newDocumentSchema.safeParse(firstNaming(parts.join(''))).success;
  fc.assert(fc.property(fc.array(part), isTaken), { seed: 1 });
});

test('a revision that waits in the queue is the one to supersede next, unless it has failed', () => {
  const upload = (id: string, supersedes: string | null, state: string) =>
    ({
      state,
      payload: { ...firstNaming(`A-101 rev ${id}`), id, supersedes },
    }) as QueueItem<QueuedDocument>;
  const currentWith = (state: string) => {
    const uploads = [upload('A', null, 'pending'), upload('B', 'A', state)];
    return namesakeOf(firstNaming('A-101 rev C'), mergeDocuments([], uploads, [], {} as User))?.id;
  };
  assert.deepEqual(['pending', 'failed'].map(currentWith), ['B', 'A']);
});
