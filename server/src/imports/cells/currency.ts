import type { Cell } from '../files/sheet';
import { remembered } from './remembered';

/** Abbreviations that are neither a code nor a sign, with the currencies that use each. */
const ABBREVIATIONS = `Rs Re: INR PKR LKR NPR MUR SCR, Rp: IDR, RM: MYR, R: ZAR, kr: SEK NOK DKK ISK, zł: PLN,
  Kč: CZK, Ft: HUF, lei: RON MDL, лв: BGN, руб р: RUB BYN, грн: UAH, Ksh Kshs: KES, Tsh Tshs: TZS,
  Ush Ushs: UGX, Tk: BDT, S/: PEN, Fr SFr: CHF XAF XOF RWF, TL: TRY, Dh Dhs: AED MAD, SR: SAR, QR: QAR,
  KD: KWD, 元: CNY TWD HKD, 円: JPY, 원: KRW`;

const USERS = new Map(
  ABBREVIATIONS.split(/,\s+/).flatMap((entry) => {
    const [signs = '', codes = ''] = entry.split(': ');
    return signs.split(' ').map((sign) => [sign, codes.split(' ')] as const);
  }),
);
const CODES = Intl.supportedValuesOf('currency').join('|');

/** The source of a pattern for a currency's sign, code or local abbreviation. */
export const CURRENCY = `(?:[A-Z]{0,3}\\p{Sc}|${CODES}|${[...USERS.keys()].join('|')})`;

/** Codes that are nobody's initials, and no word. */
const PLAIN_CODES = 'USD|EUR|GBP|CHF|JPY|CNY|INR|AUD|NZD|AED|ZAR|SEK|NOK|DKK|PLN|CZK|BRL|SGD|HKD';
const NAMES: Record<string, string> = { euro: 'EUR', sterling: 'GBP', pound: '£', dollar: '$' };

const IN_CELL = new RegExp(`(?<!\\p{L})${CURRENCY}(?!\\p{L})`, 'iu');
const IN_HEADING = [
  new RegExp(`[(\\[](?:in )?(${CURRENCY})\\.?(?:/[^)]*)?[)\\]]`, 'u'),
  new RegExp(`(?<!\\p{L})([A-Z]{0,3}\\p{Sc}|(?:${PLAIN_CODES})(?!\\p{L}| \\p{Lu}\\p{Ll}))`, 'u'),
  new RegExp(`(?:rate|price|cost|amount|total|in)[ _](?!all|top)(${CURRENCY})\\.?$`, 'iu'),
  /(?:\(|\bin )(?:US )?(euro|sterling|pound|dollar)s?\b/i,
];
const IN_TITLE = new RegExp(
  `\\b(?:(?:[Pp]rices|[Rr]ates|[Aa]mounts|[Ff]igures)(?: \\w+){0,2} in|[Cc]urrency:?) (${CODES}|\\p{Sc})(?!\\p{L})`,
  'u',
);

export function currencyOfCell(cell: Cell): string | undefined {
  if (typeof cell === 'object') return cell.format.kind === 'money' ? cell.format.sign : undefined;
  return typeof cell === 'string' && /[^\d.,]/.test(cell) ? IN_CELL.exec(cell)?.[0] : undefined;
}

export function currencyOfHeading(heading: string): string | undefined {
  const sign = IN_HEADING.map((pattern) => pattern.exec(heading)?.[1]).find(Boolean);
  return sign && (NAMES[sign.toLowerCase()] ?? sign);
}

/** From a line such as "All prices are in GBP". */
export const currencyOfTitle = (title: string) => IN_TITLE.exec(title)?.[1];

/** Gives the test of whether a sign can stand for this currency. A bare $ fits any dollar or peso. */
export function signsOf(currency: string): (sign: string) => boolean {
  const symbols = (['symbol', 'narrowSymbol'] as const).map((currencyDisplay) =>
    new Intl.NumberFormat('en', { style: 'currency', currency, currencyDisplay })
      .format(0)
      .replace(/[\d.\s]/g, ''),
  );
  const abbreviations = [...USERS].flatMap(([sign, codes]) =>
    codes.includes(currency) ? sign : [],
  );
  const own = new Set([currency, ...symbols, ...abbreviations].map((sign) => sign.toUpperCase()));
  return remembered((written) => {
    const sign = written.normalize('NFKC').toUpperCase();
    const [, country, symbol] = /^([A-Z]*)(\p{Sc})$/u.exec(sign.replace('¢', '₵')) ?? [];
    const isSymbol = !!symbol && symbols.some((each) => each.endsWith(symbol));
    return own.has(sign) || (isSymbol && currency.startsWith(country ?? ''));
  });
}
