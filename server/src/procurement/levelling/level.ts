import { compareLine, offerFinder } from '@quoin/contract/lineComparison';
import {
  UNSETTLED_LIMIT_PERCENT,
  type ComparedLines,
  type Contest,
  type PackageLine,
  type PackageLines,
} from '@quoin/contract/packages';
import { allowanceFor, doubtOn, summariseDoubts, type LineInDoubt } from './allowances';
import { fromCents, largest, magnitude, sumCents, toCents } from './cents';
import { linesOf, pricesOf, type Bid, type Tender } from './tender';

const CONTESTED_LINES = 5;
const LONGEST_DESCRIPTION = 200;

/** A bid, with the sums that build up as the lines are gone through. */
function openAccount(bid: Bid, tender: Tender) {
  const { id, isSetAside, hasLapsed } = bid;
  const prices = pricesOf(bid, tender);
  const adjustments = sumCents(bid.adjustments.map(({ amount }) => toCents(amount)));
  return {
    id,
    isSetAside,
    hasLapsed,
    prices,
    offerOn: offerFinder(prices, isSetAside),
    adjustments,
    total: adjustments,
    levelledTotal: adjustments,
    levelledLines: [] as bigint[],
    doubts: [] as LineInDoubt[],
  };
}

type Account = ReturnType<typeof openAccount>;

/** Marks a line and, if it is counted, adds it to every account. */
function levelLine(line: PackageLine, accounts: Account[], isCounted: boolean) {
  const compared = compareLine(
    line,
    accounts.map(({ offerOn }) => offerOn(line)),
    isCounted,
  );
  const lowestQuotationIds: string[] = [];
  compared.offers.forEach((offer, place) => {
    const account = accounts[place]!;
    if (offer.isLowest) lowestQuotationIds.push(account.id);
    if (!isCounted) return;
    const quoted = toCents(offer.price?.amount);
    const levelled = quoted + allowanceFor(offer, compared);
    account.total += quoted;
    account.levelledTotal += levelled;
    account.levelledLines.push(levelled);
    const doubt = doubtOn(line, offer, compared);
    if (doubt) account.doubts.push(doubt);
  });
  return { ...line, levellingRate: compared.filler.rate, lowestQuotationIds };
}

/** Between equal totals, the one that rests less on rivals' rates comes first. */
function byTotal(a: Account, b: Account) {
  return (
    Number(a.levelledTotal - b.levelledTotal) ||
    a.prices.missingRefs.length - b.prices.missingRefs.length
  );
}

const byRank = (a: Account, b: Account) =>
  Number(a.isSetAside) - Number(b.isSetAside) || byTotal(a, b);

function groupAlternates({ lines, alternateLines }: PackageLines) {
  const groups = new Map<string, PackageLine[]>();
  for (const line of lines.concat(alternateLines)) {
    if (line.alternate === null) continue;
    if (!groups.has(line.alternate)) groups.set(line.alternate, []);
    groups.get(line.alternate)?.push(line);
  }
  return [...groups].sort(([a], [b]) => a.localeCompare(b, 'en', { numeric: true }));
}

function priceAlternate({ offerOn }: Account, name: string, lines: PackageLine[]) {
  const prices = lines.flatMap((line) => offerOn(line).price ?? []);
  const total = fromCents(sumCents(prices.map(({ amount }) => toCents(amount))));
  return {
    name,
    total: prices.length > 0 ? total : null,
    missingCount: lines.length - prices.length,
  };
}

function judge({ doubts, levelledTotal, hasLapsed, prices }: Account) {
  const unsettled = summariseDoubts(doubts);
  const worth = sumCents(unsettled.map((each) => toCents(each.worth)));
  const isLittle =
    unsettled.every(({ unvalued }) => unvalued === 0) &&
    (worth === 0n || worth * 100n < magnitude(levelledTotal) * BigInt(UNSETTLED_LIMIT_PERCENT));
  return {
    unsettled,
    unsettledWorth: fromCents(worth),
    isSound: isLittle && !hasLapsed && prices.lines.length > 0,
  };
}

function contestOf(lines: PackageLine[], leader: Account, rival: Account): Contest {
  const differing = lines.flatMap((line, index) => {
    const cents = rival.levelledLines[index]! - leader.levelledLines[index]!;
    return cents === 0n ? [] : { line, cents };
  });
  const named = largest(differing, CONTESTED_LINES, ({ cents }) => cents);
  const difference = rival.levelledTotal - leader.levelledTotal;
  const adjustments = rival.adjustments - leader.adjustments;
  return {
    leaderId: leader.id,
    rivalId: rival.id,
    lines: named.map(({ line, cents }) => ({
      boqRef: line.boqRef,
      description: [...line.description].slice(0, LONGEST_DESCRIPTION).join(''),
      difference: fromCents(cents),
    })),
    adjustments: fromCents(adjustments),
    otherLines: fromCents(difference - adjustments - sumCents(named.map(({ cents }) => cents))),
    difference: fromCents(difference),
  };
}

/** Puts a package's bids on the same footing, ranks them, and finds the one to recommend. */
export function level(tender: Tender) {
  const lines = linesOf(tender);
  const accounts = Array.from(tender.bids, (bid) => openAccount(bid, tender));
  const comparedLines: ComparedLines = {
    lines: lines.lines.map((line) => levelLine(line, accounts, true)),
    alternateLines: lines.alternateLines.map((line) => levelLine(line, accounts, false)),
  };
  const alternates = groupAlternates(lines);

  accounts.sort(byTotal);
  const running = accounts.filter(({ isSetAside }) => !isSetAside);
  const ranked = accounts.map((account) => ({
    id: account.id,
    prices: account.prices,
    total: fromCents(account.total),
    allowance: fromCents(account.levelledTotal - account.total),
    levelledTotal: fromCents(account.levelledTotal),
    rank: accounts.filter((rival) => byRank(rival, account) < 0).length + 1,
    aboveLowest: fromCents(account.levelledTotal - (running[0] ?? account).levelledTotal),
    isSetAside: account.isSetAside,
    hasLapsed: account.hasLapsed,
    pricedCount: account.prices.lines.length,
    missingCount: account.prices.missingRefs.length,
    ...judge(account),
    alternates: alternates.map((group) => priceAlternate(account, ...group)),
  }));

  const recommended = ranked.find(({ isSound, isSetAside }) => isSound && !isSetAside);
  const leader = running.find(({ id }) => id === recommended?.id) ?? running[0];
  const rival = running.find((account) => account !== leader);
  return {
    lines,
    comparedLines,
    ranked,
    recommendedQuotationId: recommended?.id ?? null,
    contest: leader && rival ? contestOf(lines.lines, leader, rival) : null,
    lineCount: lines.lines.length,
    alternates: alternates.map(([name, { length: lineCount }]) => ({
      name,
      isTaken: tender.takenAlternates.includes(name),
      lineCount,
    })),
  };
}
