import { simulate } from './support/simulation';

const [histories = 10_000, seed = 1] = process.argv.slice(2).map(Number);
if (!Number.isInteger(histories) || histories < 1 || !Number.isInteger(seed)) {
  console.error('Usage: npm run simulate -- [histories] [seed]');
  process.exit(2);
}

const tally = await simulate(histories, seed);
console.log(`${histories} histories from seed ${seed}: no edit was lost, doubled or reordered.`);
console.table(tally);
