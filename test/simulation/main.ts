import { simulate as simulateQueue } from '../core/support/simulation';
import { startTestServer } from '../support/testServer';
import { simulate } from './simulation';

/** A model of the server is this much quicker, which buys the queue's timing many more histories. */
const MODEL_SHARE = 50;

const [histories = 200, seed = 1] = process.argv.slice(2).map(Number);
if (!Number.isInteger(histories) || histories < 1 || !Number.isInteger(seed)) {
  console.error('Usage: npm run simulate -- [histories] [seed]');
  process.exit(2);
}

const server = await startTestServer();
const tally = await simulate(server, histories, seed, true).finally(server.close);
console.log(`${histories} histories on the real server: each phone ended equal to it.`);
console.table(tally);

const queueTally = await simulateQueue(MODEL_SHARE * histories, seed);
console.log(`${MODEL_SHARE * histories} on a model: no edit was lost, doubled or reordered.`);
console.table(queueTally);
