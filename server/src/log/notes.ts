import type { RecordRef } from '@quoin/contract/recordRef';
import { projectKind } from '@quoin/contract/records';
import type { Transaction } from 'sequelize';
import type { Topic } from './sources';

/** What a write has said so far of one project. */
export interface Note {
  deed?: string;
  remark?: string;
  subject?: RecordRef | null;
  /** Ids by topic, in the order in which they were logged. */
  changed: Map<string, Set<string>>;
}

/** By project. */
export type Notes = Map<string, Note>;

export interface Write {
  projectId: string;
  transaction: Transaction;
}

const open = new WeakMap<Transaction, Notes>();

/** Runs `work`, and gives its result with all that it logged. */
export async function takeNotes<Result>(transaction: Transaction, work: () => Promise<Result>) {
  const notes: Notes = new Map();
  open.set(transaction, notes);
  try {
    return { result: await work(), notes };
  } finally {
    open.delete(transaction);
  }
}

function noteOf({ projectId, transaction }: Write) {
  const notes = open.get(transaction);
  if (!notes) throw new Error('Only work inside store() or withLog() can be logged.');
  const note: Note = notes.get(projectId) ?? { changed: new Map() };
  notes.set(projectId, note);
  return note;
}

export function addChanged({ changed }: Note, { type }: Topic, ids: string[]) {
  for (const id of ids) changed.set(type, (changed.get(type) ?? new Set<string>()).add(id));
}

/**
 * Says that records were made, changed or removed. The deed leads to the first that is logged. A
 * computed kind needs no ids, and nor does one that has a single record.
 */
export function logChange(write: Write, topic: Topic, ids = [write.projectId]) {
  addChanged(noteOf(write), topic, ids);
}

/**
 * Says what was done, in words that follow the person's name: "accepted bill row 2.14". Every member
 * can read them, for good. A write has one deed, which is the last that it logs. Give `subject`
 * where that is not the first record logged, or null where nothing is left to open.
 */
export function logDeed(write: Write, deed: string, subject?: Note['subject']) {
  Object.assign(noteOf(write), { deed, subject });
  logChange(write, projectKind);
}

/** Sets the person's own note or reason under the write's deed. */
export function logRemark(write: Write, remark: string | null | undefined) {
  noteOf(write).remark = remark || undefined;
}
