import { refusedField } from '@quoin/server/http/errors';
import { serveTasks, task } from '@quoin/server/workers/task';

/** Counts in memory that the test shares, until the test puts a mark in the second place. */
function spin(shared: Int32Array) {
  while (!Atomics.load(shared, 1)) Atomics.add(shared, 0, 1);
}

function hoard() {
  const kept = [];
  for (;;) kept.push(Array.from({ length: 10_000 }, Math.random));
}

function refuse() {
  throw refusedField('file', 'That is not a workbook.');
}

export const tasks = {
  double: task({ name: 'Doubling', seconds: 10, load: async () => (n: number) => 2 * n }),
  spin: task({ name: 'Spinning', seconds: 60, load: async () => spin }),
  spinBriefly: task({ name: 'Spinning briefly', seconds: 0.5, load: async () => spin }),
  hoard: task({ name: 'Hoarding', seconds: 60, load: async () => hoard }),
  refuse: task({ name: 'Refusing', seconds: 10, load: async () => refuse }),
};

export default serveTasks(tasks);
