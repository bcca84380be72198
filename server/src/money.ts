import Big from 'big.js';

/** Two decimals in every currency, with halves rounded away from zero. */
export function toAmount(value: Big.BigSource) {
  // Rounding first keeps a tiny negative from printing as "-0.00".
  return Big(value).round(2, Big.roundHalfUp).toFixed(2);
}

export function lineTotal(quantity: Big.BigSource, rate: Big.BigSource) {
  return toAmount(Big(quantity).times(rate));
}

export function sumAmounts(amounts: Iterable<Big.BigSource>) {
  let sum = Big(0);
  for (const amount of amounts) sum = sum.plus(amount);
  return toAmount(sum);
}

/** A rate, quantity or percentage with its own digits only: "4.5000" is "4.5". */
export function toPlainDecimal(value: Big.BigSource) {
  return Big(value).toFixed();
}
