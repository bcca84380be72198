import { spawnSync } from 'node:child_process';
import { readdirSync } from 'node:fs';
import { availableParallelism } from 'node:os';
import { join } from 'node:path';
import { compile } from '../dev/compile';

// Node 20's runner takes no patterns, so this finds every *.test.ts under the given folders.
const files = process.argv.slice(2).flatMap((folder) =>
  readdirSync(folder, { recursive: true, encoding: 'utf8' })
    .filter((file) => file.endsWith('.test.ts') && !/node_modules|\.native\.test\./.test(file))
    .map((file) => join(folder, file)),
);

const flags = ['--test', '--test-reporter=spec', `--test-concurrency=${availableParallelism()}`];
const run = spawnSync(
  process.execPath,
  ['--enable-source-maps', ...flags, ...(await compile(files))],
  { stdio: 'inherit' },
);
process.exit(run.status ?? 1);
