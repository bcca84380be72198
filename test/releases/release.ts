import { createHash } from 'node:crypto';
import { readdirSync, readFileSync } from 'node:fs';
import { migrations } from '@quoin/server/migrations/index';
import { calculationKind } from '@quoin/contract/records';
import { openKeeper } from '@/documents/keeper';
import { openEditing } from '@/estimates/editing';
import { openIntake } from '@/photos/intake';
import { fromRoot } from '../../dev/paths';
import type { Phone } from '../core/support/phone';
import { draftsOf } from './drafts';

/** What a release stored is kept in a folder named after it. */
export function filesOf(version: string) {
  const at = (name: string) => fromRoot('test/releases/stored', version, name);
  return {
    folder: at(''),
    database: at('database.sql'),
    media: at('media'),
    phone: at('phone.json'),
    expected: at('expected.json'),
  };
}

export const readJson = (path: string) => JSON.parse(readFileSync(path, 'utf8'));

/** Oldest first. */
export const frozenVersions = () =>
  readdirSync(filesOf('').folder)
    .filter((name) => /^\d/.test(name))
    .sort(new Intl.Collator('en', { numeric: true }).compare);

export const migrationDigests = () =>
  migrations.map(({ name, sql }) => [name, createHash('sha256').update(sql).digest('hex')]);

export async function shownOn({ items, workspace }: Phone, marks: { projectId: string }) {
  const { part, records } = workspace;
  const forms = {};
  for (const [name, schema] of Object.values(draftsOf(marks)).flat()) {
    forms[name] = await workspace.drafts.read(name, schema);
  }
  await Promise.all([part(openIntake).recovered, part(openKeeper).resume(marks.projectId)]);
  const { wishes, heldBytes } = part(openKeeper).store.getState()[marks.projectId];
  const { waiting } = part(openIntake).store.getState();

  return {
    items,
    drafts: part(openEditing).store.getState().drafts,
    forms,
    waitingPhotos: waiting.map(({ id, projectId, takenAt }) => ({ id, projectId, takenAt })),
    keptDocuments: { wishes, heldBytes },
    calculations: await records.list(calculationKind, marks.projectId),
  };
}
