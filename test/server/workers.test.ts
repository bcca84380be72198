import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { setTimeout } from 'node:timers/promises';
import { createLogger } from '@quoin/server/logger';
import { createWorkers } from '@quoin/server/workers/pool';
import { compile } from '../../dev/compile';
import { tasks } from '../support/trialTasks';

const [file] = await compile(['test/support/trialTasks.ts']);
const workers = createWorkers({ threads: 2, memoryMb: 64 }, createLogger('error'), () => file);
after(() => workers.close());

const counter = () => new Int32Array(new SharedArrayBuffer(8));
const stillWorks = async () => assert.equal(await workers.run(tasks.double, 21), 42);

test('a task’s refusal reaches its caller whole', async () => {
  await assert.rejects(workers.run(tasks.refuse), {
    status: 422,
    details: { fields: { file: 'That is not a workbook.' } },
  });
});

test('work past its time or its memory is refused, and the pool goes on', async () => {
  await assert.rejects(workers.run(tasks.spinBriefly, counter()), {
    code: 'too_heavy',
    message: /^Spinning briefly takes longer than the 0.5 seconds allowed/,
  });
  await assert.rejects(workers.run(tasks.hoard), {
    code: 'too_heavy',
    message: /^Hoarding needs more than the 64 MB/,
  });
  await stillWorks();
});

test('work stops when its caller leaves', async () => {
  const [caller, count] = [new AbortController(), counter()];
  const running = workers.run(tasks.spin, count, caller.signal);
  while (!Atomics.load(count, 0)) await setTimeout(10);
  caller.abort(new Error('Gone'));
  await assert.rejects(running, /Gone/);

  await stillWorks();
  const reached = Atomics.load(count, 0);
  await setTimeout(100);
  assert.equal(Atomics.load(count, 0), reached);
});

test('work that is left to finish outlives its caller, and the next of its kind waits for it', async () => {
  const alone = { ...tasks.spin, isQuick: true, isLeftToFinish: true, atOnce: 1 };
  const [caller, count] = [new AbortController(), counter()];
  const both = [workers.run(alone, count, caller.signal), workers.run(alone, count)];
  while (!Atomics.load(count, 0)) await setTimeout(10);
  caller.abort(new Error('Gone'));

  await stillWorks();
  Atomics.store(count, 1, 1);
  await Promise.all(both);
});

test('a full line is refused at once, reads no input as it waits, and holds up no quick task', async () => {
  const count = counter();
  let inputsRead = 0;
  const read = async () => (inputsRead++, count);
  const line = Array.from({ length: 34 }, () => workers.run(tasks.spin, read));

  await assert.rejects(workers.run(tasks.spin, read), { status: 503, code: 'busy' });
  await stillWorks();
  assert.equal(inputsRead, 1);

  Atomics.store(count, 1, 1);
  await Promise.all(line);
  assert.equal(inputsRead, 34);
});
