import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, test } from 'node:test';
import { errorSchema } from '@quoin/contract/common';
import { features } from '@quoin/server/features';
import { send } from '../../dev/apiClient';
import { CALLERS, sampleRequest } from '../support/calls/call';
import { furnishProject } from '../support/calls/furnish';
import { CALLS } from '../support/calls/table';
import { finishJobs } from '../support/jobs';
import { startTestServer } from '../support/testServer';

const server = await startTestServer();
after(() => server.close());

const { db } = server.services;
const site = await furnishProject(server);
const clients = {
  ...site,
  stranger: (await server.newProject()).approver,
  nobody: { send: (method, path, ...rest) => send(method, server.url + path, ...rest) },
};
const routes = new Map(
  features
    .flatMap((feature) => feature.routes ?? [])
    .map((route) => [`${route.method.toUpperCase()} ${route.path}`, route]),
);

/** Counters, and tables that may fill or empty at any moment. */
const NO_RECORDS = ['rate_limits', 'job_attempts'];

// A row's xmin is the transaction that last wrote it, so any insert, update or delete shows.
const census = (await db.getQueryInterface().showAllTables())
  .filter((table) => !NO_RECORDS.includes(table))
  .map((table) => `(SELECT count(*) || ' ' || sum(xmin::text::int8) FROM ${table}) AS ${table}`);

async function assertStoresNothing<Result>(work: () => Promise<Result>) {
  const stored = () => db.query(`SELECT ${census.join()}`, { plain: true });
  await finishJobs(server);
  const before = await stored();
  const result = await work();
  assert.deepEqual(await stored(), before);
  return result;
}

function assertSucceeded(name: string, caller: string, { status, headers, body }) {
  const { reply, ...declared } = routes.get(name);
  assert.equal(status, declared.status, `${caller} got ${status} ${body.message}`);
  if (typeof reply === 'string') assert.equal(headers.get('Content-Type'), reply);
  // Parsing drops what the schema does not name, so this also finds a field that leaks.
  else if (reply) assert.deepEqual(body, reply.parse(body));
}

test('the table of who may call what names every route, and no others', () => {
  assert.deepEqual(Object.keys(CALLS).sort(), [...routes.keys()].sort());
});

test('callers who share one look-up of roles each get their own', async () => {
  const { perform } = routes.get('GET /projects/:id');
  const roleOf = (caller: string) =>
    perform(server.services, { user: clients[caller].user, params: site.project }).then(
      ({ myRole }) => myRole,
      ({ status }) => status,
    );
  const callers = ['stranger', 'approver', 'admin', 'viewer', 'editor', 'viewer'];
  assert.deepEqual(await Promise.all(callers.map(roleOf)), [
    404,
    'approver',
    404,
    'viewer',
    'editor',
    'viewer',
  ]);
});

for (const [name, call] of Object.entries(CALLS)) {
  const allowed = CALLERS.filter((caller) => !call.refusals[caller]);
  const owner = clients[allowed.at(-1)];
  const sample = (client = owner) => sampleRequest(name, call, site, client);

  test(`${name} answers only ${allowed.join(', ')}`, async () => {
    const request = await sample();
    const refusals = {
      ...call.refusals,
      ...(call.forColleagues && { editor: call.forColleagues }),
    };
    await assertStoresNothing(async () => {
      for (const [caller, expected] of Object.entries(refusals)) {
        const { status, body } = await clients[caller].send(...request);
        assert.equal(status, expected, `${caller} got ${status}, not ${expected}`);
        assert.deepEqual(body, errorSchema.pick({ code: true, message: true }).parse(body));
      }
    });

    for (const caller of allowed) {
      const client = clients[caller];
      const own = client === owner ? request : await sample(client);
      const ask = () => client.send(...own);
      assertSucceeded(
        name,
        caller,
        await (call.effect === 'read' ? assertStoresNothing(ask) : ask()),
      );
    }
  });

  if (call.effect !== 'write') continue;

  test(`${name} happens once for one key, sent twice at once and again later`, async () => {
    const [request, key] = [await sample(), randomUUID()];
    const ask = () => owner.send(...request, { key });
    const [first, twin] = await Promise.all([ask(), ask()]);
    assertSucceeded(name, 'the first', first);
    for (const { status, body } of [twin, await assertStoresNothing(ask)]) {
      assert.deepEqual({ status, body }, { status: first.status, body: first.body });
    }
  });
}
