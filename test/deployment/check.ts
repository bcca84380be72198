import assert from 'node:assert/strict';
import { execFile } from 'node:child_process';
import { mkdtempSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import { Agent } from 'node:https';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { after, test } from 'node:test';
import { setTimeout } from 'node:timers/promises';
import { promisify } from 'node:util';
import { features } from '@quoin/server/features';
import { createMailer } from '@quoin/server/mail/mailer';
import axios from 'axios';
import { parse } from 'node-html-parser';
import { fileForm } from '../../dev/apiClient';
import { databaseUrl, dropDatabase, ensureDatabase } from '../../dev/database';
import { freePort } from '../../dev/freePort';
import { startMailCatcher } from '../../dev/mailCatcher';
import { valuesOf } from '../support/officeBrowser';
import { grain, photoForm } from '../support/photos';
import { spawnServer } from '../support/serverProcess';
import { startTestServer, unique } from '../support/testServer';
import { fromManual, makeCertificate, startDatabaseTls, startProxy } from './parts';

// Runs the server as the manual says to: behind nginx, with TLS to its database and mail server.
const folder = mkdtempSync(join(tmpdir(), 'quoin-deployment-'));
const certificate = makeCertificate(folder);
const server = await startTestServer();
const { project, approver } = await server.newProject();

const databaseHost = await startDatabaseTls(server.env.DATABASE_URL, certificate);
function overTls(address: string, search = `sslmode=verify-full&sslrootcert=${certificate.file}`) {
  return Object.assign(new URL(address), { host: databaseHost, search }).href;
}

const PASSWORD = 'p@ss/word';
const withPassword = (url: string) => url.replace('//', `//quoin:${encodeURIComponent(PASSWORD)}@`);
const logins = [];
function onAuth({ username, password }, { secure }, done) {
  logins.push({ username, password, secure });
  done(null, { user: username });
}
const mail = await startMailCatcher(undefined, { ...certificate, disabledCommands: [], onAuth });

const proxyPort = await freePort(10_443);
const publicUrl = `https://127.0.0.1:${proxyPort}`;
const env = {
  ...server.env,
  DATABASE_URL: overTls(server.env.DATABASE_URL),
  SMTP_URL: withPassword(mail.url),
  NODE_EXTRA_CA_CERTS: certificate.file,
  TRUSTED_PROXIES: /TRUSTED_PROXIES=(\d+)/.exec(fromManual('Install and start'))[1],
};
const copy = await spawnServer(env, { publicUrl });
const proxy = startProxy(folder, proxyPort, copy.port);
process.once('exit', () => proxy.kill());

after(async () => {
  proxy.kill();
  await Promise.all([copy.stop(), mail.close()]);
  await server.close();
  rmSync(folder, { recursive: true });
});

const callerAt = (localAddress: string) =>
  axios.create({
    baseURL: publicUrl,
    httpsAgent: new Agent({ ca: certificate.cert, localAddress }),
    proxy: false,
    maxRedirects: 0,
    validateStatus: null,
  });
const caller = callerAt('127.0.0.1');
while (!(await caller.get('/health').catch(() => false))) {
  assert.equal(proxy.exitCode, null, 'nginx stopped as it started.');
  await setTimeout(50);
}

function submit({ data }, typed: object, headers = {}, sender = caller) {
  const form = parse(data).querySelector('form');
  const body = new URLSearchParams({ ...valuesOf(form), ...typed });
  return sender.post(form.attributes.action, body, { headers: { Origin: publicUrl, ...headers } });
}
const signInPage = await caller.get('/office/sign-in');

test('a code goes out over STARTTLS with the password, and earns a Secure cookie', async () => {
  const { email } = approver.user;
  const asked = await submit(signInPage, { email });
  assert.deepEqual(logins, [{ username: 'quoin', password: PASSWORD, secure: true }]);

  const [cookie] = (await submit(asked, { code: mail.latestCode(email) })).headers['set-cookie'];
  assert.match(cookie, /^__Host-quoin-office=.*; HttpOnly; Secure; SameSite=Lax$/);
  const office = await caller.get('/office', { headers: { Cookie: cookie.split(';')[0] } });
  assert.match(office.data, /Canal Street Offices/);
});

test('a mail server that offers no STARTTLS is not given the password', async (t) => {
  const options = { disabledCommands: ['STARTTLS'], allowInsecureAuth: true, onAuth };
  const plain = await startMailCatcher(undefined, options);
  t.after(plain.close);
  const smtpUrl = withPassword(plain.url);
  await assert.rejects(createMailer({ smtpUrl }).check(), /STARTTLS/);
  assert.ok(logins.every(({ secure }) => secure));

  await createMailer({ smtpUrl: `${smtpUrl}?requireTLS=false` }).check();
  assert.equal(logins.at(-1).secure, false);
});

test('a form from another origin is refused, even from this host without TLS', async () => {
  for (const Origin of ['https://elsewhere.test', publicUrl.replace('https', 'http')]) {
    assert.equal((await submit(signInPage, { email: 'a@firm.test' }, { Origin })).status, 403);
  }
});

test('codes are counted against the caller’s address, whatever the caller claims', async () => {
  const claim = { 'X-Forwarded-For': '127.0.0.9' };
  await submit(signInPage, { email: 'b@firm.test' }, claim, callerAt('127.0.0.2'));
  const [counted] = await server.services.db.query(
    `SELECT key FROM rate_limits WHERE key ~ '^codes-by-network:.*[^1]$'`,
  );
  assert.deepEqual(counted, [{ key: 'codes-by-network:127.0.0.2' }]);
});

test('a file as large as any route takes gets through the proxy to the server', async () => {
  const routes = features.flatMap((feature) => feature.routes ?? []);
  const largest = Math.max(...routes.map(({ upload }) => upload?.maxBytes ?? 0));
  const { status, data } = await caller.post(
    `/projects/${project.id}/attachments`,
    fileForm('large.jpg', Buffer.alloc(largest)),
    { headers: { Authorization: `Bearer ${approver.tokens.accessToken}` } },
  );
  // The refusal is the server's own, in JSON, and not a page of the proxy's.
  assert.deepEqual([status, data.code], [413, 'too_large']);
});

test('a photo of several megabytes is stored', async () => {
  const jpeg = await grain(2048, 1536, 60).jpeg({ quality: 100 }).toBuffer();
  assert.ok(jpeg.length > 2 * 2 ** 20);
  const { status } = await caller.post(`/projects/${project.id}/attachments`, photoForm(jpeg), {
    headers: { Authorization: `Bearer ${approver.tokens.accessToken}` },
  });
  assert.equal(status, 201);
});

test('the manual’s backup restores, and one that fails leaves the last good dump', async (t) => {
  const shell = (script: string, more = {}) =>
    promisify(execFile)('sh', ['-c', script], {
      cwd: folder,
      env: { PATH: process.env.PATH, ...env, ...more },
    });
  const dump = () => readFileSync(join(folder, 'backup/quoin.dump'));
  await shell(fromManual('Back up'));

  // With a public authority, the address names no file and the system's list is used.
  const trustingOurs = fromManual('Back up').replace(/\/etc\/ssl\S+/, certificate.file);
  const bare = { DATABASE_URL: overTls(server.env.DATABASE_URL, 'sslmode=verify-full') };
  await shell(trustingOurs, bare);
  const good = dump();
  await assert.rejects(shell(fromManual('Back up'), bare), /certificate verify failed/);
  assert.deepEqual(dump(), good);

  const name = `quoin_test_${unique()}`;
  await ensureDatabase(name);
  const restored = { DATABASE_URL: overTls(databaseUrl(name)), MEDIA_DIR: join(folder, 'media') };
  t.after(() => dropDatabase(name));
  await shell(`set -e\n${fromManual('Restore').replace('npm run start:server', '')}`, restored);
  const successor = await spawnServer({ ...env, ...restored });
  const path = `/projects/${project.id}`;
  assert.deepEqual(await successor.as(approver).get(path), await approver.get(path));
  await successor.as(approver).put(`${path}/members`, { email: 'new@firm.test', role: 'viewer' });
  await successor.stop();
  const filesIn = (media: string) => readdirSync(media, { recursive: true }).sort();
  assert.deepEqual(filesIn(restored.MEDIA_DIR), filesIn(env.MEDIA_DIR));
});
