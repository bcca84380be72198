import type { NumberLocale } from '@quoin/contract/numberLocale';
import { readTypedNumber, type TypedNumber } from '@quoin/contract/typedNumber';
import { LRUCache } from 'lru-cache';

const SYMBOL = /[\p{L}\p{Sc}]+(\.(?!\d))?/u;

/** The last group has three digits, and in India those before it have two. */
const GROUPED = /^([+\-−]?[1-9]\d{0,2}([.,'’\s])(?:\d{2,3}\2)*\d{3})(?!\2)(?:[.,](\d+))?$/;

/** Kept, since a NumberFormat is slow to make and a form can hold thousands of sums. */
const knownSymbols = new LRUCache<string, string[]>({ max: 100 });

function symbolsOf(currency: string, { tag }: NumberLocale) {
  const symbols =
    knownSymbols.get(tag + currency) ??
    (['code', 'symbol', 'narrowSymbol'] as const)
      .flatMap((currencyDisplay) =>
        new Intl.NumberFormat(tag, { style: 'currency', currency, currencyDisplay }).formatToParts(
          1,
        ),
      )
      .flatMap(({ type, value }) => (type === 'currency' ? value.toLowerCase() : []));
  knownSymbols.set(tag + currency, symbols);
  return symbols;
}

/** A lone point or comma could be the decimal mark, so it is left as it was typed. */
function withoutGrouping(text: string, { decimalMark }: NumberLocale) {
  const [, whole, mark = '', fraction] = GROUPED.exec(text) ?? [];
  const groups = whole?.split(mark);
  if (!groups || (!fraction && groups.length === 2 && /[.,]/.test(mark))) return text;
  return groups.join('') + (fraction ? decimalMark + fraction : '');
}

/** Reads a sum as it is typed or pasted: with its own currency's sign, and digits in groups. */
export function readTypedMoney(
  typed: string,
  locale: NumberLocale,
  currency?: string,
): TypedNumber {
  const [symbol = ''] = SYMBOL.exec(typed) ?? [];
  if (currency && symbol && symbolsOf(currency, locale).includes(symbol.toLowerCase())) {
    const parts = typed.split(symbol).map((part) => part.trim());
    const isAtAnEnd = parts.filter((part) => /\d/.test(part)).length === 1;
    if (parts.length === 2 && isAtAnEnd) return readTypedMoney(parts.join(''), locale);
  } else if (currency && /\p{Sc}/u.test(symbol)) {
    return { error: `Enter a sum in ${currency}, not in ${symbol}.` };
  }
  return readTypedNumber(withoutGrouping(typed.trim(), locale), locale);
}
