import assert from 'node:assert/strict';
import { readdirSync, readFileSync } from 'node:fs';
import { test } from 'node:test';
import { AREAS } from '@/areas';
import { fromRoot } from '../../dev/paths';
import { draftsOf } from './drafts';
import { filesOf, frozenVersions, readJson } from './release';

const version = frozenVersions().at(-1);
const { shown, types, marks } = readJson(filesOf(version).expected);

function assertFrozen(all: string[], frozen: string[], source: string) {
  const missing = all.filter((name) => !frozen.includes(name));
  const advice = `See that ${source} makes it, then run npm run freeze.`;
  assert.deepEqual(missing, [], `${version} was frozen without ${missing.join(', ')}. ${advice}`);
}

test('the newest frozen phone has every kind of write in its queue', () => {
  const all = AREAS.flatMap(({ writes = [] }) => writes.map(({ name }) => name));
  assertFrozen(
    all,
    shown.items.map(({ kind }) => kind),
    'test/simulation/areas',
  );
});

test('it holds every kind of record', () => {
  const all = AREAS.flatMap(({ records = [] }) => records.map(({ kind }) => kind.type));
  assertFrozen(all, types, 'test/support/calls/furnish.ts');
});

test('it holds every kind of draft', () => {
  const keepers = readdirSync(fromRoot('src'), { recursive: true, encoding: 'utf8' }).filter(
    (file) =>
      /^(?!sync\/|services\/)[^.]*\.tsx?$/.test(file) &&
      /\b(useDraft|(drafts|disk)\.write)\(/.test(readFileSync(fromRoot('src', file), 'utf8')),
  );
  const frozen = Object.entries(draftsOf(marks))
    .filter(([, kinds]) => kinds.every(([name]) => shown.forms[name]))
    .map(([file]) => file);
  assertFrozen(keepers, frozen, 'test/releases/drafts.ts');
  assert.deepEqual(frozen.sort(), keepers.sort());
  assert.notDeepEqual(shown.drafts, {});
});
