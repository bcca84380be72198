import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { isDeepStrictEqual } from 'node:util';
import { BOQ_STATUSES } from '@quoin/contract/boq';
import * as kinds from '@quoin/contract/records';
import { sumAmounts } from '@quoin/server/money';
import { CALLERS, changesAProject, sampleRequest } from '../support/calls/call';
import { furnishProject } from '../support/calls/furnish';
import { CALLS } from '../support/calls/table';
import { downloadAfresh } from '../support/follower';
import { finishJobs } from '../support/jobs';
import { startTestServer } from '../support/testServer';

const server = await startTestServer();
after(() => server.close());

const { db, sources } = server.services;
const site = await furnishProject(server);
const download = () => downloadAfresh(site.viewer, site.project.id);
let follower = await download();

async function countDeeds() {
  const { count } = await db.query('SELECT count(deed)::integer FROM log_entries', { plain: true });
  return count;
}

test('the feed serves every kind of record that the contract declares, in its schema', () => {
  const schemas = new Map(Object.values(kinds).map(({ type, schema }) => [type, schema]));
  assert.deepEqual(sources.map(({ kind }) => kind.type).sort(), [...schemas.keys()].sort());
  for (const { type, record } of Object.values(follower.held)) {
    // Parsing drops what the schema does not name, so this also finds a field that leaks.
    assert.deepEqual(record, schemas.get(type).parse(record));
  }
});

test('a kind of record comes after every kind that it follows', () => {
  sources.forEach(({ kind, follows = [] }, index) => {
    const later = sources.slice(index).map((source) => source.kind.type);
    for (const [{ type }] of follows) assert(!later.includes(type), `${kind.type} before ${type}`);
  });
});

for (const [name, call] of Object.entries(CALLS)) {
  if (call.effect !== 'write') continue;

  test(`after ${name}, following the feed equals fetching afresh`, async () => {
    const caller = site[CALLERS.findLast((each) => !call.refusals[each])];
    const request = await sampleRequest(name, call, site, caller);
    await follower.catchUp();
    const deedsBefore = await countDeeds();
    const { status, body } = await caller.send(...request);
    assert(status < 300, body.message);
    const deeds = (await countDeeds()) - deedsBefore;

    await finishJobs(server);
    await follower.catchUp();
    const followed = follower.held;
    follower = await download();
    const stale = Object.keys({ ...followed, ...follower.held }).filter(
      (key) => !isDeepStrictEqual(followed[key], follower.held[key]),
    );
    assert.deepEqual(stale, [], `The write must logChange ${stale.slice(0, 5).join(', ')}.`);

    if (changesAProject(call))
      assert.equal(deeds, 1, 'The write must say what it did, with logDeed.');
  });
}

test('after all those writes, the tallies that are kept equal a count of the rows', () => {
  const [{ tallies }] = follower.records('boqSummary');
  for (const status of BOQ_STATUSES) {
    const rows = follower.records('boqRow').filter((row) => row.status === status);
    const amount = sumAmounts(rows.map((row) => row.amount ?? 0));
    assert.deepEqual(tallies[status], { count: rows.length, amount });
  }
});
