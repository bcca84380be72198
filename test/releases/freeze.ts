import { execFileSync } from 'node:child_process';
import { cpSync, existsSync, mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import { fromRoot } from '../../dev/paths';
import { heldBy } from '../core/support/heldRecords';
import { MEMBERS, sampleRequest } from '../support/calls/call';
import { furnishProject, type Furnished } from '../support/calls/furnish';
import { CALLS } from '../support/calls/table';
import { finishJobs } from '../support/jobs';
import { startTestServer } from '../support/testServer';
import { workOffline } from './offlineWork';
import { filesOf, migrationDigests, shownOn } from './release';

// `npm run freeze` keeps what this release stores, for the tests of every later one to open.
const { version } = JSON.parse(readFileSync(fromRoot('package.json'), 'utf8'));
const files = filesOf(version);
if (existsSync(files.folder)) {
  console.error(`${version} is frozen already. If it was never released, delete ${files.folder}`);
  process.exit(1);
}

const server = await startTestServer();

/** Some reads need a record of their own, which this makes. */
async function prepareReads(site: Furnished) {
  const paths: string[] = [];
  for (const [name, call] of Object.entries(CALLS)) {
    if (!name.startsWith('GET') || call.refusals !== MEMBERS) continue;
    const [, path] = await sampleRequest(name, call, site, site.approver);
    paths.push(path);
  }
  await finishJobs(server);
  return paths;
}

async function readAllReplies(site: Furnished, paths: string[]) {
  const replies = {};
  for (const path of paths) {
    const body = await site.approver.get(path);
    // `asOf` is the time of the reading, and is not stored.
    if (!Buffer.isBuffer(body)) replies[path] = { ...body, asOf: undefined };
  }
  return replies;
}

async function dumpDatabase() {
  // The phone's session has to be alive whenever the tests run.
  await server.services.db.query(`UPDATE sessions SET expires_at = '2200-01-01';
    UPDATE refresh_tokens SET created_at = '2200-01-01'`);
  const flags = ['--inserts', '--no-owner', '--no-privileges', '--no-comments'];
  const dump = execFileSync('pg_dump', [...flags, server.env.DATABASE_URL], { encoding: 'utf8' });
  // Leaves out comments, psql's own commands, and a setting that older servers do not know.
  return dump.replace(/^(--.*|\\.*|SET transaction_timeout.*)?\n/gm, '');
}

const textsOf = ({ values }: { values: Map<string, Buffer> }) =>
  Object.fromEntries([...values].map(([key, value]) => [key, value.toString()]));

function writeJson(path: string, value: object) {
  writeFileSync(path, `${JSON.stringify(value, null, 1)}\n`);
}

try {
  const site = await furnishProject(server);
  await site.approver.post(`/expenses/${(await site.add.expense()).id}/void`);
  const paths = await prepareReads(site);
  const { phone, marks } = await workOffline(site);
  const held = Object.keys(await heldBy(phone, marks.projectId));
  const types = [...new Set(held.map((key) => key.split('/')[0]))];
  const expected = { marks, types, shown: await shownOn(phone, marks) };
  await phone.core.stop();
  const replies = await readAllReplies(site, paths);
  const database = await dumpDatabase();

  const { disk } = phone;
  const base64Of = (path: string) => Buffer.from(disk.bytesAt(path)).toString('base64');
  mkdirSync(files.folder, { recursive: true });
  writeFileSync(files.database, database);
  cpSync(server.services.settings.mediaDir, files.media, { recursive: true });
  writeJson(files.expected, { migrations: migrationDigests(), ...expected, replies });
  writeJson(files.phone, {
    storage: textsOf(phone.storage),
    secrets: textsOf(phone.secrets),
    files: Object.fromEntries(disk.paths().map((path) => [path, base64Of(path)])),
  });
  console.log(`Wrote ${files.folder}`);
} finally {
  await server.close();
}
