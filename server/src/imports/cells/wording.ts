import { CURRENCY } from './currency';
import { anyPhrase, folded } from './text';

// What a row's words suggest that its money is. None of them decides alone: see account/.

const says = (list: string) => {
  const phrase = anyPhrase(list);
  return (words: string) => phrase.test(words);
};
const without = (list: string) => {
  const phrase = new RegExp(anyPhrase(list), 'gu');
  return (words: string) => words.replace(phrase, '').replace(/ +/g, ' ').trim();
};

const MONEY_UNIT = new RegExp(`(?<=[ (])${CURRENCY}[.:)]*$`, 'u');
const LONGEST_LABEL = 160;

/** A label as the other functions here take it. */
export const wordsOf = (label: string) =>
  folded(
    label
      .slice(0, LONGEST_LABEL)
      .replace(MONEY_UNIT, '')
      .replace(/\b(\p{L})\.(?=\p{L}\b)/gu, '$1'),
  );

const SALES_TAXES = `vat, value added tax, gst, cgst, sgst, igst, hst, pst, qst, sst, wsst, sales tax, service tax,
  iva, igv, tva, mwst, ust, mehrwertsteuer, umsatzsteuer, btw, moms, mva, alv, dph, kdv, ppn, nhil, ндс, 增值税, 消費税`;
const TAXES = `${SALES_TAXES}, tax, taxes, levy, cess, impuesto, impuestos, imposto, impostos`;
const WITH =
  'incl, inc, including, inclusive, inclusive of, with, after, inkl, mit, con, com, avec';
const WITHOUT = `excl, exc, ex, excluding, exclusive, exclusive of, before, pre, net of, without, exkl, ohne,
  sin, sem, hors`;
const beforeTax = (list: string) =>
  new RegExp(`${anyPhrase(list).source}[\\d% ]* ${anyPhrase(TAXES).source}`, 'u');
const [WITH_TAX, WITHOUT_TAX] = [beforeTax(WITH), beforeTax(WITHOUT)];
const TAX_QUALIFIED = new RegExp(`${anyPhrase(TAXES).source} (in|ex)cl`, 'u');

const hasTaxWord = says(TAXES);
export const namesSalesTax = says(SALES_TAXES);
export const namesTax = (words: string) =>
  hasTaxWord(words) && ![WITH_TAX, WITHOUT_TAX, TAX_QUALIFIED].some((each) => each.test(words));

const withoutTaxWords =
  without(`${TAXES}, add, plus, allow, for, at, of, on, the, above, total, sub, subtotal,
  amount, rate, standard, state, local, zzgl, gesetzl`);
/** "Add VAT at 20%", as against "Landfill tax". */
export const isOnlyTax = (words: string) => !/\p{L}{2}/u.test(withoutTaxWords(words));

const hasGrossWord = says(
  'gross, brutto, bruttosumme, ttc, vat inclusive, vat included, tax included',
);
export const saysWithTax = (words: string) => WITH_TAX.test(words) || hasGrossWord(words);

export const saysDeduction =
  says(`less, deduct, ddt, deduction, discount, rebate, credit, nachlass, rabatt,
  abzüglich, remise, rabais, desconto, descuento, sconto, korting, скидка`);

/** What a supplier puts on top of its prices for the work, or takes off them. */
export const saysAdjustment = (words: string) => saysOnCost(words) || saysDeduction(words);

const saysOnCost =
  says(`preliminaries, prelims, preliminary, general conditions, general requirements,
  overhead, overheads, profit, oh&p, ohp, markup, mark up, insurance, insurances, bond, delivery, carriage,
  freight, shipping, transport, haulage, packing, surcharge, escalation, fluctuations, adjustment, rounding,
  round off, bdi, zuschlag, fracht, lieferung, livraison, frete`);
const saysAllowance =
  says(`provisional, prime cost, pc sum, pc sums, daywork, dayworks, day works, contingency,
  contingencies, allow, allowance, add, fee, fees, attendance, imprévus, imprevistos`);

/** Money that bills and tenders put on top of the measured work, or take off it. */
export const saysAddition = (words: string) => saysAdjustment(words) || saysAllowance(words);

/** A figure about the total, and no part of it. */
export const saysRemark =
  says(`say, rounded, per m2, per sq, per sqm, per sf, per square, cost per, rank, ranking,
  variance, difference, deviation, lowest, retention, score, as read, in words, lead time, validity, floor area`);

/** The same, but only after the file's final total: work has these words too. */
export const couldRemark =
  says(`position, deposit, advance, paid, balance, budget, estimate, days, weeks, months,
  programme, period, valid, tel, phone, date`);

const WHOLE = 'grand, tender, contract, bid, quotation, quote, offer';
export const saysGrand = says(WHOLE);

/** Of a total: that it is the whole file's. */
export const saysWhole = says(`${WHOLE}, overall, project, final, net, due, payable,
  gross, ${WITH}, ${WITHOUT}, geral, general total, total general, gesamtsumme, angebotssumme, netto, brutto, ht, ttc, всего`);

const withoutMoneyWords = without(
  'total, totale, totaal, summe, amount, cost, price, sum, value, valor, of, works',
);
/** "Total" or "Total amount", with no word of what it is the total of. */
export const isBareTotal = (words: string) => withoutMoneyWords(words) === '';

const OPTIONS = `option, options, optional, alternate, alternates, alternative, alternatives, alt, additive,
  bedarfsposition, bedarfspositionen, eventualposition, alternativposition, wahlposition, variante, opcional, opción`;
const OMISSIONS =
  'omit, omitted, deleted, cancelled, not required, not used, not included, excluded, nic, entfällt';

export const mentionsOption = says(OPTIONS);
export const mentionsOmission = says(OMISSIONS);
export const saysBase = says('base, basic');

/** "Base + Alt 1" is a total, though it does not say so. */
export const addsOptions = (label: string) =>
  /^base\b/i.test(label) && mentionsOption(wordsOf(label));

const OPTION_MARK = new RegExp(
  [
    // Alternate 1, Add Alt. No. 2, Option B
    '^(?:(?:add|additive|deduct|deductive|bid|tender|client)\\.? )?(?:option|alternate|alternative|alt\\.?|variante) ?(?:no\\.? ?|[#-])?(?:\\d{1,2}|[a-z])\\b(?! ?mm)',
    // Optional: canopy, Canopy (option)
    '(?:^|[(\\[–:-] ?)(?:option(?:al|s)?|alternat(?:e|ive)s?)(?: (?:extras?|items?|works?|bids?|prices?))?(?: ?[()\\]:–]| -|$)',
    '^optional |^alternative (?:to|for) ',
    '\\b(?:bedarfs|eventual|alternativ|wahl)pos',
  ].join('|'),
  'i',
);

/** Of text as written: that it labels an option, where "alternate bays" only has the word. */
export const marksOption = (text: string) => OPTION_MARK.test(text);

export const headsOptions = (heading: string) =>
  heading.length < 60 && /^(optional|alternates?|alternatives?|additive)\b/i.test(heading);

export const marksOmission = (text: string) =>
  /^(omitted|deleted|cancelled|entfällt)\b|[(\[–-] ?(omit(ted)?|deleted|cancelled|not required|not included[^)]*|entfällt)[)\]]?$/i.test(
    text,
  );

export const citesPage = says('page, pages, pg, sheet, seite');

const PART_NUMBER =
  /\b(bill|part|chapter|division|schedule|section|element|lot|titel)( no| nr)? (\d+|[a-z]|[ivx]+)\b/;
const withoutTotalWords =
  without(`total, totals, sub, subtotal, carried, brought, forward, to, from, for, of, the,
  general, main, summary, collection, summe, and`);

export const citesPart = (words: string) => PART_NUMBER.test(words);

/** What a heading, its total and its line in a summary have in common. */
export const sectionName = (words: string) =>
  withoutTotalWords(words.replace(PART_NUMBER, '').replace(/\b\d+\b/g, ''));

/** Of text as written: "Roof × 3", and not "Tiles 300 × 300". */
export const saysTimes = (text: string) => /[^\d ] [x×] ?\d/i.test(text);

/** The 3 of "× 3", "3 No." or "for 3 buildings". */
export function factorsIn(words: string): number[] {
  if (citesPage(words)) return [];
  return [...words.replace(PART_NUMBER, '').matchAll(/(?<![^ x])\d{1,3}(?![\d%])/g)].map(Number);
}
