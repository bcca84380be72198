import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { test } from 'node:test';
import { sql } from '@quoin/server/migrations/017-calculation-links';
import pg from 'pg';
import { databaseUrl, dropDatabase, ensureDatabase } from '../../dev/database';
import { unique } from '../support/testServer';
import { filesOf } from './release';

test('an upgrade heads a calculation with the check that matters, unless its detailing fails', async (t) => {
  const database = `quoin_test_${unique()}`;
  await ensureDatabase(database);
  const client = new pg.Client(databaseUrl(database));
  await client.connect();
  t.after(() => client.end().then(() => dropDatabase(database)));
  await client.query(`${readFileSync(filesOf('1.1.0').database, 'utf8')}; RESET search_path`);

  const read = async () => (await client.query('SELECT * FROM calculations ORDER BY id')).rows;
  const [passing, failing] = await read();
  const barFit = (utilisation: number) => ({ key: 'barFit', utilisation, pass: utilisation <= 1 });
  const head = 'UPDATE calculations SET governing = $2 WHERE id = $1';
  await client.query(head, [passing.id, barFit(0.99)]);
  await client.query(head, [failing.id, barFit(9)]);
  await client.query(sql);

  const [first, second] = await read();
  assert.deepEqual([first.governing, second.governing], [passing.governing, barFit(9)]);
});
