import assert from 'node:assert/strict';
import { test, type TestContext } from 'node:test';
import { setImmediate } from 'node:timers/promises';
import { createConnectionTurns } from './connectionTurns';

/** Ten revisions arrive, and then a photo. Each lasts until the test ends it. */
async function arrive(t: TestContext) {
  t.mock.timers.enable({ apis: ['setTimeout'] });
  const inTurn = createConnectionTurns(10);
  const started: string[] = [];
  const ends: (() => void)[] = [];
  for (const kind of [...Array<string>(10).fill('revision'), 'photo']) {
    void inTurn.write({ projectId: 'P', kind, signal: undefined }, () => {
      started.push(kind);
      return new Promise<void>((resolve) => ends.push(resolve));
    });
  }
  await setImmediate();
  return { started, ends };
}

test('a project’s writes start in about the order they came, whatever their kind', async (t) => {
  const { started, ends } = await arrive(t);
  for (const end of ends) await setImmediate(end());
  assert.deepEqual([started.indexOf('photo'), started.length], [9, 11]);
});

test('a kind that is stuck is passed, however many of it are waiting', async (t) => {
  const { started } = await arrive(t);
  t.mock.timers.tick(500);
  await setImmediate();
  assert.deepEqual(started, ['revision', 'revision', 'revision', 'photo']);
});
