const usesCents = new Map<string, boolean>();

function hasCents(currency: string) {
  const known =
    usesCents.get(currency) ??
    new Intl.NumberFormat('en', { style: 'currency', currency }).format(1).includes('1.0');
  usesCents.set(currency, known);
  return known;
}

/** A rate as people write it: 12.5 pounds is 12.50, while 4.5 yen stays 4.5. No digit is lost. */
export function padRate(rate: string, currency: string) {
  const [whole, fraction = ''] = rate.split('.');
  return hasCents(currency) ? `${whole}.${fraction.padEnd(2, '0')}` : rate;
}
