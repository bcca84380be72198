import Big from 'big.js';

interface Coded {
  costCode: string;
  budget: string;
}

/** What the codes under this one start with: 2 for 200, and 03 for 03-000. */
const stemOf = (code: string) => code.replace(/[\s./-]*0*$/, '');

const MOST_UNDER_A_HEADING = 1000;

/** The rows that only add up the codes under them, as 200 does over 210 and 220, or 2 over 2.1. */
export function headingsAmong<Row extends Coded>(rows: Row[]) {
  const headings = new Set<Row>();
  for (const [at, row] of [...rows.entries()].reverse()) {
    const stem = stemOf(row.costCode);
    const next = rows.slice(at + 1, at + 1 + MOST_UNDER_A_HEADING);
    const end = next.findIndex(
      ({ costCode }) => costCode === row.costCode || !costCode.startsWith(stem),
    );
    const under = (end < 0 ? next : next.slice(0, end)).filter((one) => !headings.has(one));
    // One neighbour with the same sum, as 101 after 100, is as likely a coincidence.
    const isNested =
      under.length > 1 || under.some(({ costCode }) => costCode.startsWith(`${row.costCode}.`));
    const sum = under.reduce((total, { budget }) => total.plus(budget), Big(0));
    if (stem && isNested && !sum.eq(0) && sum.eq(row.budget)) headings.add(row);
  }
  return headings;
}
