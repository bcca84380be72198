import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { createLogger } from '@quoin/server/logger';
import { apiClient, send } from '../../dev/apiClient';
import { openSignIn } from '../support/signInForms';
import { ADMIN_EMAIL, startTestServer, unique } from '../support/testServer';

let log = '';
const logger = createLogger('info', { write: (line) => (log += line) });
const server = await startTestServer({ logger });
after(() => server.close());
const { db } = server.services;

const newUser = () => server.signIn(`${unique()}@firm.test`);
const refresh = (refreshToken) => send('POST', `${server.url}/auth/refresh`, { refreshToken });
const another = (code) => (code === '000000' ? '111111' : '000000');

async function askForCode(email) {
  const start = await openSignIn(server.url);
  const page = await start.submit({ email });
  return { page, redeem: start.redeem, code: server.mail.latestCode(email.trim().toLowerCase()) };
}

test('a mailed code signs the first administrator in, in any letter case', async () => {
  const { page, code, redeem } = await askForCode(` ${ADMIN_EMAIL.toUpperCase()} `);
  const done = await page.submit({ code: `${code.slice(0, 3)} ${code.slice(3)}` });
  assert.match(done.headers.get('Location'), /^quoin:\/\/auth\?code=[\w-]+&state=state-1$/);
  assert.match(page.headers.get('Content-Security-Policy'), /form-action 'self' quoin:/);

  const me = await apiClient(server.url, (await redeem(done)).body).get('/me');
  assert.deepEqual(me, { id: me.id, email: ADMIN_EMAIL, displayName: 'Admin' });
});

test('a code and its grant are each good once, and the grant needs its verifier', async () => {
  const { page, code, redeem } = await askForCode((await newUser()).user.email);
  const done = await page.submit({ code });
  assert.equal((await page.submit({ code })).status, 422);
  assert.equal((await redeem(done, 'x'.repeat(43))).status, 401);
  const twins = await Promise.all([redeem(done), redeem(done)]);
  assert.deepEqual(twins.map(({ status }) => status).sort(), [200, 401]);
});

test('a code survives four wrong tries, but not five at once, nor ten minutes', async () => {
  const { email } = (await newUser()).user;
  for (const [wrongTries, status] of [
    [4, 303],
    [5, 422],
  ]) {
    const { page, code } = await askForCode(email);
    await Promise.all(
      Array.from({ length: wrongTries }, () => page.submit({ code: another(code) })),
    );
    assert.equal((await page.submit({ code })).status, status);
  }
  const { page, code } = await askForCode(email);
  await db.query(`UPDATE sign_in_codes SET expires_at = expires_at - interval '10 minutes'`);
  assert.match((await page.submit({ code })).html, /has expired/);
});

test('an unknown address gets the same pages and no mail, also with the mail server down', async (t) => {
  t.after(() => server.mail.setDown(false));
  const [known, unknown] = [(await newUser()).user.email, 'nobody@firm.test'];
  const answer = async (email) => {
    const { page } = await askForCode(email);
    return `${page.status} ${page.html.replace(/[\w]+(@|%40)firm.test|value="[^"]*"|challenge=[\w-]+/g, '')}`;
  };
  assert.equal(await answer(unknown), await answer(known));
  assert.equal(server.mail.latestCode(unknown), undefined);

  server.mail.setDown(true);
  assert.match(await answer(known), /^503 .*The mail server is not answering/s);
  assert.equal(await answer(unknown), await answer(known));
});

test('one address is limited, while fifty people on one network all get in', async () => {
  const { email } = (await newUser()).user;
  const asks = await Promise.all(Array.from({ length: 9 }, () => askForCode(email)));
  const refusals = asks.filter(({ page }) => page.status === 429);
  assert.equal(refusals.length, 1);
  assert.match(refusals[0].page.html, /Try again in 15 minutes/);

  const office = Array.from({ length: 50 }, async () => {
    const { page, code } = await askForCode((await newUser()).user.email);
    return (await page.submit({ code })).status;
  });
  assert.deepEqual(new Set(await Promise.all(office)), new Set([303]));
});

test('the page returns to no other address, and shows typed markup as text', async () => {
  const elsewhere = await openSignIn(server.url, { redirect_uri: 'quoin://auth/elsewhere' });
  assert.equal(elsewhere.status, 400);
  assert.doesNotMatch(elsewhere.html, /<form/);

  const { page } = await askForCode('"><b>me');
  assert.match(page.html, /value="&quot;&gt;&lt;b&gt;me".*Email must be an address/s);
});

test('a refresh token stays good until its successor is used, and then ends the chain', async () => {
  const first = (await newUser()).tokens.refreshToken;
  await refresh(first);
  const second = (await refresh(first)).body.refreshToken;
  const third = await refresh(second);
  assert.equal(third.status, 200);

  assert.equal((await refresh(first)).status, 401);
  assert.equal((await refresh(third.body.refreshToken)).status, 401);
});

test('whichever of two refresh replies reaches the phone is good', async () => {
  for (const kept of [0, 1]) {
    const { refreshToken } = (await newUser()).tokens;
    const replies = await Promise.all([refresh(refreshToken), refresh(refreshToken)]);
    assert.equal((await refresh(replies[kept].body.refreshToken)).status, 200);
  }
});

test('a session ends on sign-out, or after 90 days unused', async () => {
  const { refreshToken } = (await newUser()).tokens;
  assert.equal((await send('POST', `${server.url}/auth/sign-out`, { refreshToken })).status, 204);
  assert.equal((await refresh(refreshToken)).status, 401);

  const idle = (await newUser()).tokens.refreshToken;
  for (const [days, status] of [
    [89, 200],
    [89, 200],
    [91, 401],
  ]) {
    await db.query(`UPDATE sessions SET expires_at = expires_at - interval '${days} days'`);
    assert.equal((await refresh(idle)).status, status);
  }
});

test('no code or token reaches the log or the database', async () => {
  const { page, code, redeem } = await askForCode((await newUser()).user.email);
  const [codes] = await db.query('SELECT * FROM sign_in_codes');
  const { body: tokens } = await redeem(await page.submit({ code }));
  await apiClient(server.url, tokens).get('/me');
  const [stored] = await db.query('SELECT * FROM refresh_tokens');

  assert.match(log, /"path":"\/auth\/token"/);
  const secrets = new RegExp(`\\b${code}\\b|${tokens.accessToken}|${tokens.refreshToken}|state-1`);
  assert.doesNotMatch(log + JSON.stringify([codes, stored]), secrets);
});
