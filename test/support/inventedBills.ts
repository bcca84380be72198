import fc from 'fast-check';
import Papa from 'papaparse';

// Bills and tabulations in many house styles, each with the totals that a reader should come to.
// Sums are round and few, so that rows are often equal by chance.

const TRADES = 'Groundworks,Masonry,Roofing,Drainage,Joinery,Finishes,Fencing,Dayworks'.split(',');
const WORK =
  'Excavate,Concrete,Blockwork,Slates,Total station hire,Alternate bay joints,Pipe'.split(',');
const LUMPS =
  'Allow for testing,Dewatering,Scaffolding,Provisional sum for gas,Landfill tax,Crane'.split(',');
const ON_COSTS = 'Preliminaries,Contingency,Provisional sums,Delivery,Site security,Design'.split(
  ',',
);
const PAGE_TOTALS = ['Carried to collection', 'Page total', 'To collection £', ''];
const SUBTOTALS = ['Sub-total', 'Total #', '# carried to summary', 'Total', '#', 'Yhteensä', ''];
const TOTALS = [
  'TOTAL',
  'Grand total',
  'Tender sum',
  'Total carried to form of tender',
  'Total excl. VAT',
];

export interface Invented {
  csv: string;
  /** For each party, before tax. */
  totals: string[];
}

/** A mistake in one of the last party's totals, which the later ones carry forward. */
export interface Slip {
  by: number;
  at: 'section' | 'end';
}

function invent(dice: Iterator<number>, parties: number, slip?: Slip): Invented {
  const roll = (sides: number) => (dice.next().value as number) % sides;
  const pick = <Item>(items: Item[]) => items[roll(items.length)];
  const some = <Item>(items: Item[], most: number) => {
    const start = roll(items.length);
    return [...items, ...items].slice(start, start + roll(most + 1));
  };
  const each = (cents: (party: number) => number) =>
    Array.from({ length: parties }, (_, party) => cents(party));
  const sum = (all: number[][]) =>
    each((party) => all.reduce((total, one) => total + one[party], 0));
  const roundSum = () => each(() => pick([500, 1000, 1500, 2000, 2500, 3000, 5000]) * 100);
  const money = (cents: number) => (cents / 100).toFixed(2);

  const slipped = (at: Slip['at'], cents: number[]) =>
    slip?.at === at ? cents.with(-1, cents.at(-1) + slip.by * 100) : cents;

  const rows: unknown[][] = [];
  const text = (words: string) => rows.push(['', words]);
  function line(label: string, cents: number[], ref: unknown = '', quantity: unknown = '') {
    rows.push([ref, label, quantity, '', ...cents.flatMap((amount) => ['', money(amount)])]);
    return cents;
  }

  const [isRound, isLettered, lumpsHaveRefs] = [roll(2), roll(2), roll(2)];
  const [pageTotal, subtotal] = [
    roll(3) ? undefined : pick(PAGE_TOTALS),
    roll(5) ? pick(SUBTOTALS) : undefined,
  ];
  let count = 0;

  function item(section: number) {
    const ref = () => (isLettered ? String.fromCharCode(65 + count++) : `${section}.${++count}`);
    if (roll(4) === 0 && rows.length > 1)
      return line(pick(LUMPS), roundSum(), lumpsHaveRefs ? ref() : '');
    const quantity = isRound ? pick([10, 20, 50, 100]) : (1 + roll(40_000)) / 100;
    const rates = each(() => (isRound ? pick([1000, 2500, 5000]) : 50 + roll(20_000)));
    const amounts = rates.map((rate) => Math.round(quantity * rate));
    const figures = rates.flatMap((rate, party) => [money(rate), money(amounts[party])]);
    rows.push([ref(), pick(WORK), quantity, pick(['m', 'm2', 'nr']), ...figures]);
    return amounts;
  }

  function page(section: number) {
    const total = sum(Array.from({ length: 1 + roll(5) }, () => item(section)));
    return pageTotal === undefined ? total : line(pageTotal, total);
  }

  const sections = [pick(['Substructure', 'Demolition']), ...some(TRADES, 4)].map((name, index) => {
    count = 0;
    text(pick([name.toUpperCase(), `Bill No. ${index + 1} ${name}`]));
    const pages = Array.from({ length: pageTotal === undefined ? 1 : 1 + roll(3) }, () =>
      page(index + 1),
    );
    if (pages.length > 1 && roll(2)) {
      text('COLLECTION');
      pages.forEach((total, at) => line(`Page ${index + 1}/${at + 1}`, total));
    }
    const total = index === 0 ? slipped('section', sum(pages)) : sum(pages);
    if (subtotal !== undefined) line(subtotal.replace('#', name), total);
    return { name, total };
  });

  if (roll(5) === 0) {
    text(pick(['Alternate 1', 'OPTIONAL EXTRAS', 'Option A: canopy']));
    rows.push([
      'X',
      'Canopy',
      10,
      'm2',
      ...roundSum().flatMap((cents) => [money(cents / 10), money(cents)]),
    ]);
  }

  let parts = sections.map(({ total }) => total);
  const hasSummary = roll(2);
  if (hasSummary) {
    if (roll(4)) text(pick(['SUMMARY', 'General summary']));
    parts = sections.map(({ name, total }, index) => {
      const times = roll(6) ? 1 : 2 + roll(3);
      const all = total.map((cents) => cents * times);
      if (times === 1) return line(name, all, index + 1);
      return roll(2)
        ? line(`${name} × ${times} blocks`, all, index + 1)
        : line(name, all, index + 1, times);
    });
  }
  const onCosts = some(ON_COSTS, 3);
  if (onCosts.length > 0 && roll(2)) line('Sub-total', sum(parts));
  for (const label of onCosts)
    parts.push(line(label, roundSum(), hasSummary ? parts.length + 1 : ''));
  if (roll(4) === 0) {
    const discount = sum(parts).map((cents) => -Math.round(cents / 40));
    line('Less discount 2.5%', roll(2) ? discount : discount.map(Math.abs));
    parts.push(discount);
  }

  const totals = sum(parts);
  const stated = line(pick(TOTALS), slipped('end', totals));
  if (roll(3) === 0) {
    const tax = line(
      pick(['VAT 20%', 'Add sales tax']),
      stated.map((cents) => Math.round(cents / 5)),
    );
    line('Total including VAT', sum([stated, tax]));
  }

  const names = ['Ash ', 'Birch ', 'Cedar ']
    .slice(0, parties)
    .map((name) => (parties > 1 ? name : ''));
  const header = [
    'Item',
    'Description',
    'Qty',
    'Unit',
    ...names.flatMap((name) => [`${name}rate`, `${name}amount`]),
  ];
  return { csv: Papa.unparse([header, ...rows]), totals: totals.map(money) };
}

/** The files take the slips in turn. */
export function inventedFiles(
  parties: number,
  count: number,
  slips: Slip[] = [],
  seed = 14,
): Invented[] {
  const [dice] = fc.sample(fc.infiniteStream(fc.noBias(fc.nat())), { seed, numRuns: 1 });
  return Array.from({ length: count }, (_, at) => invent(dice, parties, slips[at % slips.length]));
}
