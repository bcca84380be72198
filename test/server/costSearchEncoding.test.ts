import assert from 'node:assert/strict';
import { test } from 'node:test';
import pg from 'pg';
import { databaseUrl } from '../../dev/database';
import { giveCostBook } from '../support/costBooks';
import { startTestServer, unique } from '../support/testServer';

test('search works in SQL_ASCII, which initdb picks on a machine with no locale', async (t) => {
  const database = `quoin_test_${unique()}`;
  const client = new pg.Client(databaseUrl('postgres'));
  await client.connect();
  await client
    .query(
      `CREATE DATABASE ${database} TEMPLATE template0 ENCODING 'SQL_ASCII' LOCALE 'C' LOCALE_PROVIDER libc`,
    )
    .finally(() => client.end());
  const server = await startTestServer({ database });
  t.after(() => server.close());

  const team = await server.newProject();
  await giveCostBook(team, [
    ['A1', 'Façade render'],
    ['B1', 'Бетон тяжелый'],
  ]);
  for (const [q, code] of [
    ['facade rendr', 'A1'],
    ['бет', 'B1'],
    ['b1', 'B1'],
  ]) {
    const path = `/projects/${team.project.id}/cost-items?${new URLSearchParams({ q })}`;
    assert.equal((await team.viewer.get(path)).items[0].code, code);
  }
});
