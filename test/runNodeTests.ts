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

// Each file's server has its own pool, and PostgreSQL allows 100 connections unless told otherwise.
const concurrency = Math.min(availableParallelism(), 4);

const flags = ['--test', '--test-reporter=spec', `--test-concurrency=${concurrency}`];
const run = spawnSync(
  process.execPath,
  ['--enable-source-maps', ...flags, ...(await compile(files))],
  { stdio: 'inherit' },
);
process.exit(run.status ?? 1);
