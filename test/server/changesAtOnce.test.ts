import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { setTimeout } from 'node:timers/promises';
import { furnishProject, listOf } from '../support/calls/furnish';
import { downloadAfresh, followerOf } from '../support/follower';
import { accepting } from '../support/procurement';
import { startTestServer } from '../support/testServer';

const server = await startTestServer({ env: { DATABASE_POOL_SIZE: '16' } });
after(() => server.close());

const { db } = server.services;
const site = await furnishProject(server);
const { project, viewer, editor, approver, add, bodies } = site;
const download = () => downloadAfresh(viewer, project.id);

// Stretches the moment between a write's entry and its commit, and lets a test hold a user there.
await db.query(`
  CREATE FUNCTION dawdle() RETURNS trigger LANGUAGE plpgsql AS 'BEGIN
    PERFORM pg_advisory_xact_lock_shared(hashtext(NEW.user_id::text)), pg_sleep(random() / 100);
    RETURN NULL;
  END';
  CREATE CONSTRAINT TRIGGER dawdle AFTER INSERT ON log_entries
    DEFERRABLE INITIALLY DEFERRED FOR EACH ROW EXECUTE FUNCTION dawdle()`);

/** Takes a lock, and gives the function that lets it go. */
async function hold(sql: string, value: string) {
  const transaction = await db.transaction();
  await db.query(sql, { bind: [value], transaction });
  return () => transaction.rollback();
}

async function countWaiting() {
  const [waiting] = await db.query(
    `SELECT 1 FROM pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock'`,
  );
  return waiting.length;
}

/** Starts a write, and returns once it has been answered or is waiting for a lock. */
async function start(write: () => Promise<unknown>) {
  const others = await countWaiting();
  let isAnswered = false;
  const reply = write().finally(() => (isAnswered = true));
  while (!isAnswered && (await countWaiting()) === others) await setTimeout(5);
  return { reply };
}

const HOLDS = {
  'before its entry': ({ id }) => hold('SELECT FROM calculations WHERE id = $1 FOR UPDATE', id),
  'between its entry and its commit': () =>
    hold('SELECT pg_advisory_xact_lock(hashtext($1))', editor.user.id),
};

for (const [where, holdUp] of Object.entries(HOLDS)) {
  test(`no cursor passes a write that is held up ${where}, while a later one runs`, async () => {
    const calculation = await add.calculation();
    const follower = await download();
    const release = await holdUp(calculation);
    const slow = await start(() =>
      editor.post(`/calculations/${calculation.id}/revisions`, bodies.revision(1)),
    );
    const quick = await start(add.expense);

    await follower.catchUp();
    assert.equal(follower.held[`calculation/${calculation.id}`].record.currentRevision, 1);
    await release();
    await Promise.all([slow.reply, quick.reply]);
    await follower.catchUp();
    assert.deepEqual(follower.held, (await download()).held);
  });
}

test('followers end whole after many writers of every sort have raced them', async () => {
  const rows = await add.bill(12);
  const path = `/projects/${project.id}`;
  const { email } = approver.user;
  const writers: ((round: number) => Promise<unknown>)[] = [
    () => add.calculation(),
    () => add.bill(),
    () => add.photo(approver),
    (round) => approver.post(`/boq-rows/${rows[round].id}/decision`, accepting(1)),
    () => site.create([site.line('C1')]),
    (round) => site.moveRates([['C1', 'Concrete kerb, type 1', 'm', `${20 + round}.00`]]),
    (round) =>
      approver.put(`${path}/members`, { email, role: 'approver', displayName: `A${round}` }),
    // These two cancel out, so a budget line keeps going back to a figure that it had before.
    () => approver.post(`${path}/expenses`, { ...bodies.expense(), amount: '30' }),
    () => approver.post(`${path}/expenses`, { ...bodies.expense(), amount: '-30' }),
  ];
  const followers = [
    await download(),
    ...listOf(2, (n) => followerOf(viewer, project.id, 3000 * 5 ** n)),
  ];

  let isWriting = true;
  const following = followers.map(async (follower) => {
    while (isWriting) await follower.readPage();
    await follower.catchUp();
  });
  await Promise.all(
    writers.map(async (write) => {
      for (const round of rows.keys()) await write(round);
    }),
  ).finally(() => (isWriting = false));
  await Promise.all(following);

  const { held } = await download();
  for (const follower of followers) assert.deepEqual(follower.held, held);
});
