import { readPackages } from './packages';
import type { Scope } from './scope';

/** Each package's bids for the assistant, from the lowest levelled total up. */
export async function readStandings(scope: Scope) {
  return (await readPackages(scope)).map(({ id, name, quotations }) => ({
    id,
    name,
    bids: quotations.map((quotation) => ({ ...quotation, missingLines: quotation.missingCount })),
  }));
}

export type Standing = Awaited<ReturnType<typeof readStandings>>[number];
export type BidStanding = Standing['bids'][number];

export function awaitsDecision({ bids }: Standing) {
  return bids.some(({ status }) => status === 'received');
}
