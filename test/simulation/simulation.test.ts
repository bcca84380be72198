import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { AREAS } from '@/areas';
import { startTestServer } from '../support/testServer';
import { simulate } from './simulation';

const server = await startTestServer();
after(() => server.close());

test('through random histories of every kind of write, two phones end equal to the server', async () => {
  const kinds = AREAS.flatMap(({ writes = [] }) => writes.map(({ name }) => name));
  let unseen = [...kinds, 'kills', 'conflicts', 'rivals’ turns', 'turns on a full phone'];
  // A rare kind can miss the first histories, so a few more are played until each has occurred.
  for (let round = 0; round < 20 && unseen.length > 0; round++) {
    const tally = await simulate(server, round === 0 ? 12 : 3, 2027 + round);
    unseen = unseen.filter((event) => !tally[event]);
  }
  assert.deepEqual(unseen, [], `Are these among test/simulation/areas? ${unseen.join(', ')}`);
});
