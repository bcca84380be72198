import { createHash } from 'node:crypto';
import { readdirSync } from 'node:fs';
import { migrations } from '@quoin/server/migrations/index';
import { calculationKind } from '@quoin/contract/records';
import { openEditing } from '@/estimates/editing';
import { fromRoot } from '../../dev/paths';
import type { Phone } from '../core/support/phone';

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

export const frozenVersions = () => readdirSync(filesOf('').folder).filter((it) => /^\d/.test(it));

export const migrationDigests = () =>
  migrations.map(({ name, sql }) => [name, createHash('sha256').update(sql).digest('hex')]);

export async function shownOn({ items, workspace }: Phone, projectId: string) {
  const { drafts } = workspace.part(openEditing).store.getState();
  return { items, drafts, calculations: await workspace.records.list(calculationKind, projectId) };
}
