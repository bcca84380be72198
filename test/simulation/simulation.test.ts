import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { AREAS } from '@/areas';
import { startTestServer } from '../support/testServer';
import { simulate } from './simulation';

const server = await startTestServer();
after(() => server.close());

test('through random histories of every kind of write, two phones end equal to the server', async () => {
  const tally = await simulate(server, 12, 2027);
  const kinds = AREAS.flatMap(({ writes = [] }) => writes.map(({ name }) => name));
  for (const event of [...kinds, 'kills', 'conflicts', 'rivals’ turns', 'turns on a full phone']) {
    assert.ok(tally[event] > 0, `No ${event} occurred. Is it among test/simulation/areas?`);
  }
});
