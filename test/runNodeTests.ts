import { spawnSync } from 'node:child_process';
import { readdirSync, writeFileSync } from 'node:fs';
import { dirname, join } from 'node:path';
import { compile } from '../dev/compile';

/**
 * Loading and warming up the code costs more than most files' tests do, so files share a process.
 * Each still has a server and a database of its own. The count is the same on every machine, so
 * that a file always follows the same others, and PostgreSQL's 100 connections are enough.
 */
const PROCESSES = 4;

/** Most code here runs only briefly, and V8 would spend a quarter of the time tidying and tuning it. */
const V8_FLAGS = [
  '--min-semi-space-size=32',
  '--max-semi-space-size=32',
  '--initial-old-space-size=256',
  '--wasm-tiering-budget=200000000',
  ...(process.version.startsWith('v20.') ? ['--interrupt-budget=1000000'] : []),
];

// Node 20's runner takes no patterns, so this finds every *.test.ts under a folder.
const testsIn = (folder: string) =>
  readdirSync(folder, { recursive: true, encoding: 'utf8' })
    .filter((file) => file.endsWith('.test.ts') && !/node_modules|\.native\.test\./.test(file))
    .map((file) => join(folder, file))
    .sort();
const files = process.argv
  .slice(2)
  .flatMap((path) => (path.endsWith('.ts') ? path : testsIn(path)));

const [runner, ...compiled] = await compile(['test/support/runFiles.ts', ...files]);
const shares = Array.from({ length: Math.min(PROCESSES, files.length) }, (_, share) => {
  const own = files.map((file, n) => [file, compiled[n]]).filter((_, n) => n % PROCESSES === share);
  const entry = join(dirname(runner), `share-${share}.js`);
  writeFileSync(entry, `await (await import('./runFiles.js')).runFiles(${JSON.stringify(own)});`);
  return entry;
});

const flags = ['--test', '--test-reporter=spec', `--test-concurrency=${PROCESSES}`];
const run = spawnSync(
  process.execPath,
  ['--enable-source-maps', ...V8_FLAGS, ...flags, ...shares],
  {
    stdio: 'inherit',
  },
);
process.exit(run.status ?? 1);
