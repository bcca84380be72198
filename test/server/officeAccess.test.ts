import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, test } from 'node:test';
import { OfficeSession, StagedFile } from '@quoin/server/office/models';
import { giveCostBook } from '../support/costBooks';
import { officeBrowser, valuesOf, type OfficePage } from '../support/officeBrowser';
import { accepting, BILL, BILL_HEADER, buyingOffice, rejecting } from '../support/procurement';
import { startTestServer, unique, type Team } from '../support/testServer';

const server = await startTestServer({ env: { PUBLIC_URL: 'https://quoin.firm.test' } });
after(() => server.close());

const homeOf = ({ project }: Team) => `/office/projects/${project.id}`;

async function signedIn(client: Team['admin'], address?: string) {
  const browser = officeBrowser(server);
  return { ...browser, page: await browser.signIn(client.tokens.user.email, address) };
}

/** Every page that the links lead to from here. */
async function crawl({ open }: ReturnType<typeof officeBrowser>, ...starts: string[]) {
  const addresses = new Set(starts);
  const pages: OfficePage[] = [];
  for (const address of addresses) {
    const page = await open(address);
    assert.equal(page.status, 200, address);
    // A file's compressed bytes can read as any markup.
    if (/\.(pdf|xlsx)/.test(address)) continue;
    pages.push(page);
    for (const { attributes } of page.root.querySelectorAll('a')) {
      if (starts.some((start) => attributes.href.startsWith(start))) addresses.add(attributes.href);
    }
  }
  return pages;
}

const MARKUP = `"><i>x</i>&amp;'`;

async function busyProject() {
  const team = await server.newProject({ name: MARKUP });
  const { admin } = team;
  const { path, importBill, quote } = buyingOffice(team);
  const book = await giveCostBook(team, [[MARKUP, MARKUP, MARKUP, '1', MARKUP]]);
  const rows = await importBill([...BILL, '<i>D</i>,<i>x</i>,1,m,2,2'], { name: MARKUP });
  await admin.post(`/boq-rows/${rows[3].id}/decision`, rejecting(1, MARKUP));
  await quote(MARKUP, { A: '9' }, MARKUP);
  const { id } = await quote(MARKUP, { B: '140' }, 'Concrete');
  await admin.post(`/quotations/${id}/decision`, accepting(1));
  const entry = { costCode: MARKUP, supplierName: MARKUP, description: MARKUP, amount: '5' };
  await admin.put(`${path}/budget`, { lines: [{ ...entry, name: MARKUP, budget: '1' }] });
  await admin.post(`${path}/purchase-orders`, entry);
  await admin.post(`${path}/expenses`, entry);
  await admin.post(`/expenses/${(await admin.post(`${path}/expenses`, entry)).id}/void`);
  await server.addMember(team.project.id, 'viewer', MARKUP);
  return { ...team, book };
}

const team = await busyProject();
const home = homeOf(team);

test('signing in sets a cookie that scripts and other sites cannot use', async () => {
  const { jar, page } = await signedIn(team.viewer, `${home}/budget`);
  assert.match(
    jar.setCookie,
    /^__Host-quoin-office=[\w-]{43}; Path=\/; Expires=.+; HttpOnly; Secure; SameSite=Lax$/,
  );
  assert.equal(page.url.pathname, `${home}/budget`);
});

test('sign-in leads only to the office’s own pages', async () => {
  const { page } = await signedIn(team.viewer, '/office/sign-in?next=/health');
  assert.equal(page.url.pathname, '/office');
});

test('a session ends on sign-out, on sign-out elsewhere, and when it lies unused', async () => {
  const one = await signedIn(team.editor);
  const two = await signedIn(team.editor);
  const three = await signedIn(team.editor);
  const isIn = async ({ open }: typeof one) => (await open(home)).url.pathname === home;

  const { setCookie } = one.jar;
  await one.page.press('Sign out');
  one.jar.setCookie = setCookie;
  assert.deepEqual([await isIn(one), await isIn(three)], [false, true]);

  await (await two.open('/office/account')).press('Sign out of every browser');
  assert.equal(await isIn(three), false);

  const idle = await signedIn(team.editor);
  await OfficeSession.update({ expiresAt: new Date() }, { where: {} });
  assert.equal(await isIn(idle), false);
});

test('a post from another site, or without its token, stores nothing', async () => {
  const { open } = await signedIn(team.approver);
  const members = await open(`${home}/members`);
  const upload = await open(`${home}/bills/import`);
  const invitation = { email: 'stranger@firm.test', role: 'approver' };
  const file = new File(['Ref,Description'], 'bill.csv');
  const { page: another } = await signedIn(team.admin);
  const anotherToken = another.root.querySelector('[name=token]').getAttribute('value');

  for (const [typed, headers] of [
    [{}, { Origin: 'https://elsewhere.test' }],
    [{}, { Origin: 'null' }],
    [{}, { 'Sec-Fetch-Site': 'same-site' }],
    [{ token: undefined }, {}],
    [{ token: anotherToken }, {}],
  ]) {
    const invited = await members.press('Send invitation', { ...invitation, ...typed }, headers);
    const uploaded = await upload.press('Preview', { file, ...typed }, headers);
    assert.deepEqual([invited.status, uploaded.status], [403, 403]);
  }
  assert.doesNotMatch((await open(`${home}/members`)).text, /stranger/);
  assert.equal(await StagedFile.count(), 0);

  const signIn = await officeBrowser(server).open('/');
  const asked = await signIn.press('Send code', invitation, { 'Sec-Fetch-Site': 'cross-site' });
  assert.equal(asked.status, 403);
});

// This comes before the long form, each of whose 600 cost codes adds pages to the crawl.
test('markup in a name stays text on every page', async () => {
  const admin = await signedIn(team.admin);
  const pages = await crawl(admin, '/office');
  assert.ok(pages.length > 35);
  for (const { root, url } of pages) assert.equal(root.querySelector('i'), null, url.pathname);
  assert.equal((await admin.open(`${home}/settings`)).field('Project name').value, MARKUP);
});

const endSessions = () => OfficeSession.destroy({ where: {} });
const SKIPS = { Description: 'Skips', 'Cost code': '100', amount: '35' };

test('every form sent after its session has ended comes back as it was left, unsaved', async () => {
  const { email } = team.admin.tokens.user;
  const browser = await signedIn(team.admin);
  const file = new File([[BILL_HEADER, ...BILL].join('\n')], 'bill.csv');
  const preview = await (await browser.open(`${home}/bills/import`)).press('Preview', { file });
  const formOf = ({ root }: OfficePage) => root.querySelector('main [method=post]');
  const pages = [preview, ...(await crawl(browser, '/office'))].filter(formOf);
  assert.ok(pages.length > 25);
  const countWrites = () => server.services.db.query('SELECT count(*) FROM idempotency_keys');
  const [writes] = await countWrites();

  for (const page of pages) {
    const form = formOf(page);
    const texts = form.querySelectorAll('input:not([type])');
    const typed = Object.fromEntries(
      texts.map(({ attributes }) => [attributes.name, `梁 ${MARKUP}`]),
    );
    const hasFile = form.hasAttribute('enctype');
    const button = (
      form.querySelector('.bar .primary') ?? form.querySelector('button:not([value=sign-out])')
    ).text;

    await endSessions();
    const signIn = await page.press(button, { ...typed, ...(hasFile && { file }) });
    assert.match(signIn.text, /your form is not saved yet/);
    const back = await browser.signIn(email, signIn);
    assert.equal(back.url.pathname + back.url.search, page.url.pathname + page.url.search);
    assert.match(back.text, /nothing was done yet/);
    // These two belong to the page as it is now shown, and nobody typed them.
    const ofThePage = { token: '', reviewed: '' };
    assert.deepEqual(
      { ...valuesOf(formOf(back)), ...ofThePage },
      { ...valuesOf(form), ...typed, ...ofThePage },
    );
    if (hasFile)
      assert.equal(back.root.querySelector('#field-file-problem').text, 'Choose the file again.');
  }
  assert.deepEqual((await countWrites())[0], writes);
  assert.equal(await StagedFile.count(), 1);
});

test('a long form outlasts a wrong code and a new one, and is saved once it is sent again', async () => {
  const other = await server.newProject();
  const { email } = other.approver.tokens.user;
  const budget = `/projects/${other.project.id}/budget`;
  const lines = Array.from({ length: 600 }, () => ({
    costCode: unique(),
    name: randomUUID(),
    budget: '1',
  }));
  await other.admin.put(budget, { lines });
  const { page, signIn } = await signedIn(other.approver, `${homeOf(other)}/budget/edit`);

  await endSessions();
  const ended = await page.press('Save budget', { 'budget.599': '401' });
  const wrong = await (await ended.press('Send code', { email })).press('Sign in', { code: '1' });
  const back = await signIn(email, await wrong.press('Ask for a new code'));
  assert.equal((await other.admin.get(budget)).totals.budget, '600.00');
  await back.press('Save budget');
  assert.equal((await other.admin.get(budget)).totals.budget, '1000.00');
});

test('whoever else signs in on that browser neither sees the form nor sends it', async () => {
  const other = await server.newProject();
  const { page, signIn } = await signedIn(other.approver, `${homeOf(other)}/expenses/new`);

  await endSessions();
  const ended = await page.press('Enter expense', SKIPS);
  assert.doesNotMatch(ended.root.outerHTML, /Skips/);
  for (const shown of [
    await signIn(other.admin.tokens.user.email, ended),
    await page.press('Enter expense', SKIPS),
    await page.press('Enter expense', { ...SKIPS, held: 'not sealed here' }),
  ]) {
    assert.match(shown.text, /not filled in under your account/);
    assert.doesNotMatch(shown.root.outerHTML, /Skips/);
  }
  assert.deepEqual((await other.admin.get(`/projects/${other.project.id}/expenses`)).items, []);
});

test('large forms from people who are not signed in are limited', async () => {
  const send = async (length: number) => {
    const body = new URLSearchParams({ name: 'x'.repeat(length) });
    return (await officeBrowser(server).open(`${home}/settings`, { method: 'POST', body })).status;
  };
  assert.equal(await send(20_000), 200);
  await server.services.db.query(`UPDATE rate_limits SET points = 100 WHERE key LIKE 'large-%'`);
  assert.deepEqual([await send(20_000), await send(2_000)], [429, 200]);
});

test('signing out of a session that has ended holds no form', async () => {
  const { page, signIn } = await signedIn(team.viewer);
  await endSessions();
  const back = await signIn(team.viewer.tokens.user.email, await page.press('Sign out'));
  assert.deepEqual([back.status, back.url.pathname], [200, '/office']);
});

test('viewers and editors can read a project’s pages, but are offered no form beyond their role', async () => {
  for (const client of [team.viewer, team.editor]) {
    const browser = await signedIn(client);
    const pages = await crawl(browser, home);
    const reached = pages.map(({ url }) => url.pathname);
    for (const part of ['estimates', 'bills', 'quotations', 'budget', 'documents', 'members']) {
      assert.ok(reached.includes(`${home}/${part}`), part);
    }
    const withForms = reached.filter((_, at) => pages[at].root.querySelector('main [method=post]'));
    const isOwnWork = (path: string) =>
      client === team.editor && /\/(new-)?(calculation|pack|document)s?\b/.test(path);
    assert.deepEqual(
      withForms.filter((path) => !isOwnWork(path)),
      [],
    );

    const refused = await browser.open(`${home}/expenses/new`);
    assert.equal(refused.status, 403);
    assert.match(refused.text, /Only approvers can do this/);
    assert.equal((await browser.open(`/office/cost-books/${team.book.id}/import`)).status, 403);
  }
});

test('a form that was opened as an approver is refused once that role is gone', async () => {
  const other = await server.newProject();
  const { page } = await signedIn(other.approver, `${homeOf(other)}/members`);
  const { email } = other.approver.tokens.user;
  await other.admin.put(`/projects/${other.project.id}/members`, { email, role: 'editor' });
  assert.equal((await page.press('Send invitation', { email, role: 'approver' })).status, 403);
});

test('an outsider, a wrong address and another project’s record are all not found', async () => {
  const { page } = await signedIn(team.outsider, home);
  assert.equal(page.status, 404);

  const elsewhere = homeOf(await server.newProject());
  const [{ id }] = await buyingOffice(team).packages();
  const { open } = await signedIn(team.admin);
  for (const address of [
    '/office/nothing',
    '/office/projects/1',
    `${home}/orders/1/void`,
    `${elsewhere}/quotations/packages/${id}`,
    `${elsewhere}/quotations/packages/${id}/reopen`,
  ]) {
    const { status, text } = await open(address);
    assert.deepEqual([status, text.slice(0, 9)], [404, 'Not found'], address);
  }
});
