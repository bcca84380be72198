// A long package adds up 600,000 amounts, which whole cents do many times faster than decimals.

/** Takes an amount with two decimals. */
export const toCents = (amount: string | null | undefined) =>
  amount ? BigInt(amount.replace('.', '')) : 0n;

export const magnitude = (cents: bigint) => (cents < 0n ? -cents : cents);

export function fromCents(cents: bigint) {
  const digits = String(magnitude(cents)).padStart(3, '0');
  return `${cents < 0n ? '-' : ''}${digits.slice(0, -2)}.${digits.slice(-2)}`;
}

export const sumCents = (all: bigint[]) => all.reduce((sum, cents) => sum + cents, 0n);

/** The few items of the greatest size, greatest first. */
export function largest<Item>(items: Item[], count: number, centsOf: (item: Item) => bigint) {
  return items
    .toSorted((a, b) => Number(magnitude(centsOf(b)) - magnitude(centsOf(a))))
    .slice(0, count);
}
