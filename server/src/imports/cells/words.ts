import { CURRENCY } from './currency';
import { anyPhrase, folded, isErrorText, oneOf } from './text';

const LUMP_SUM_UNITS = `item, sum, ls, l sum, lump, lump sum, ps, prov sum, provisional sum, pc sum, lot, job,
  allow, allowance, vb, verba, psch, pauschal, forfait, fft, ens, pa, a corpo, global, glb, 式`;

export const isLumpSumUnit = oneOf(LUMP_SUM_UNITS);

/** Enough units to recognise a column of them. A file's own units need not be here. */
export const isUnit =
  oneOf(`${LUMP_SUM_UNITS}, m, m2, m3, mm, km, lm, ml, rm, rmt, mtr, metre, meter, sqm,
  cum, ha, kg, t, ton, tonne, mt, qtl, quintal, l, ltr, litre, nr, no, nos, ea, each, pc, pcs, set, pair, un, und,
  unid, ud, u, st, stk, h, hr, hour, day, week, wk, month, mes, ft, lf, lft, sf, sft, sqft, cft, sy, sys, cy, cys,
  lb, gal, acre, mile, bag, roll, sheet, шт, м, м2, м3, т, кг`);

const isCount = oneOf('nr, no, nos, ea, each, u, un, st, stk');

/** A unit of length, weight, time or the like, which no summary has. */
export const isMeasure = (unit: string) => isUnit(unit) && !isLumpSumUnit(unit) && !isCount(unit);

const INCLUDED = anyPhrase(`inc, incl, incld, incls, included, inclusive, deemed, foc, f.o.c,
  free of charge, no charge, inkl, incluido, incluso, inclus, compris`);

export const saysIncluded = (text: string) => folded(text).search(INCLUDED) === 0;

export const saysRateOnly = oneOf(
  'rate only, rates only, ro, qro, nur ep, nur e-preis, nur einheitspreis, nep, pm, pour memoire',
);

const isNothingWord = oneOf(`n/a, nil, none, null, nan, tba, tbc, tbd, poa, on request, nb, nq, nic,
  price on application, unpriced, excl, excluded, omit, omitted, deleted, void, varies, prov,
  provisional, regret, declined, withdrawn, non-responsive, x, xx, xxx, xxxx`);
/** No bid, not quoted, by others, as required, see note. */
const EXCUSE = /^(no|not|by|as|see) \D+$/i;
const BLANK_TO_FILL = new RegExp(`^${CURRENCY}?[-\\u2010-\\u2015_.…*? ]*${CURRENCY}?$`, 'iu');

/** A dash, a line to write on, a lone currency sign, or words such as "No bid". */
export const saysNothing = (text: string) =>
  BLANK_TO_FILL.test(text) || EXCUSE.test(text) || isNothingWord(text);

export const saysExcluded = (text: string) =>
  /^(excl|no (bid|quote|offer)|not (incl|quoted|offered)|by others|n\.?i\.?c\b|declined|regret)/i.test(
    text,
  );

/** What people write where a quantity or price is rightly left empty. */
export const standsForEmpty = (text: string) =>
  saysNothing(text) || saysIncluded(text) || saysRateOnly(text) || isLumpSumUnit(text);

const NUMBER_WORDS =
  anyPhrase(`zero, half, one, two, three, four, five, six, seven, eight, nine, ten, eleven,
  twelve, fifteen, twenty, thirty, forty, fifty, sixty, seventy, eighty, ninety, hundred, thousand, dozen`);

/** Words that hide no figure. A unit is none: it shows that the row has slipped sideways. */
export function isRemark(text: string): boolean {
  const isReference = /^\D*\b(refer|see|as per|part of|deleted|omitted|moved)\b/i.test(text);
  const hasFigure = !isReference && (/\p{Nd}/u.test(text) || NUMBER_WORDS.test(folded(text)));
  return /\p{L}{2}/u.test(text) && !hasFigure && !isUnit(text) && !isErrorText(text);
}

const TOTAL_NAMES = `total, totals, subtotal, subtotals, sub total, grand total, totale, totaal, subtotaal, sous total,
  summe, zwischensumme, gesamtsumme, titelsumme, übertrag, soma, suma, итого, всего, razem, gesamt, summa, yhteensä, i alt, celkem, spolu, összesen, ukupno,
  σύνολο, الإجمالي, المجموع, tổng cộng, toplam, jumlah, 合计, 小计, 合計, 小計`;

export const isTotalName = oneOf(`${TOTAL_NAMES}, sum, say, say rs, c/f, b/f`);

const CARRIED =
  anyPhrase(`carried forward, carried fwd, carry forward, carried over, brought forward,
  brought fwd, to summary, to collection, to general summary, to main summary, to grand summary,
  to final summary, to bill summary, to form of tender, carried to tender, c/fwd, b/fwd, à reporter`);
const TOTAL = anyPhrase(`${TOTAL_NAMES}, from page, c/f, b/f, tender sum, contract sum,
  tender price, contract price, bid price, tender amount, bid amount, net amount, angebotssumme, nettosumme, bruttosumme,
  amount due, amount payable, gross amount, montant ht, montant ttc`);

export const saysCarried = (text: string) => text.length < 160 && CARRIED.test(folded(text));

export const saysTotal = (text: string) =>
  text.length < 160 && (TOTAL.test(folded(text)) || isTotalName(text) || saysCarried(text));

const SUMMARIES =
  anyPhrase(`summary, recapitulation, recap, general abstract, gen abstract, resumo, resumen,
  récapitulatif, zusammenstellung, riepilogo`);

export const isSummaryName = oneOf('collection, summary');

export const saysSummary = (text: string) =>
  text.length < 80 &&
  (SUMMARIES.test(folded(text)) ||
    /^((bill|page|section)\b.*)?collection( page)?$/.test(folded(text)));

/** A heading of the highest level, such as "Bill No. 2". */
export const namesPart = (text: string) =>
  /^(bill|part|chapter|division|schedule|section|lot|capitulo|titel) (no |nr )?(\d+|[a-z]|[ivx]+)( |$)/.test(
    folded(text.slice(0, 40)),
  );

/** A sentence addressed to the tenderer, as against the name of some work. */
export const isPreamble = (text: string) =>
  /^(general |pricing |user )?(notes?|nb|preambles?)\b/i.test(text) ||
  (/^[\d.() ]*(the|all|any|this|these|rates?|prices?|quantities|tenderers?|contractors?|bidders?)\b/i.test(
    text,
  ) &&
    /\b(shall|must|is|are|will|should|to include|includes?)\b/i.test(text));

export const isSentence = (text: string) =>
  text.split(' ').length > 3 && /(?<!etc)\.$|\b(shall|must|deemed|are|is)\b/i.test(text);
