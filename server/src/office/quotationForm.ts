import { writeForTyping } from '@quoin/contract/decimalText';
import type { Price, QuotationPrices, QuotationSummary } from '@quoin/contract/quotations';
import { padRate } from '@quoin/contract/rates';
import { readSheet } from '../procurement/sheets';
import type { ProjectVisit } from './audiences';
import { readNumbers, type Texts } from './forms';
import { amountField, rateField, type QuotedRow } from './quotationRows';

// A quotation as the fields of its form, and those fields as a quotation again.

const labelField = (place: number) => `adjustments.${place}.label`;
const sumField = (place: number) => `adjustments.${place}.amount`;

function statusOf(rate = '') {
  if (/^inc(l|luded)?\.?$/i.test(rate.trim())) return 'included';
  return /^exc(l|luded)?\.?$/i.test(rate.trim()) ? 'excluded' : undefined;
}

export async function fieldsOf(
  { services, locale, project }: ProjectVisit,
  quotation: QuotationSummary,
  rows: QuotedRow[],
): Promise<Texts> {
  const sheet = await readSheet<QuotationPrices>(services, quotation.pricesDigest);
  const prices = new Map([...sheet.lines, ...sheet.alternateLines].map((one) => [one.boqRef, one]));
  const excluded = new Set(sheet.excludedRefs);
  const rateOf = ({ isIncluded, ownAmount, rate }: Price) => {
    if (isIncluded) return 'included';
    return ownAmount === 'alone' ? '' : writeForTyping(padRate(rate, project.currency), locale);
  };

  const fields: Texts = {
    supplierName: quotation.supplierName,
    seen: quotation.receivedAt,
    validUntil: quotation.validUntil ?? '',
    leadTime: quotation.leadTime ?? '',
    qualifications: quotation.qualifications ?? '',
  };
  for (const { id, ref } of rows) {
    const price = prices.get(ref);
    if (excluded.has(ref)) fields[rateField(id)] = 'excluded';
    if (price) fields[rateField(id)] = rateOf(price);
    if (price?.ownAmount) fields[amountField(id)] = writeForTyping(price.amount ?? '', locale);
  }
  quotation.adjustments.forEach(({ label, amount }, place) => {
    fields[labelField(place)] = label;
    fields[sumField(place)] = writeForTyping(amount, locale);
  });
  return fields;
}

export const countAdjustments = (fields: Texts) =>
  Object.keys(fields).filter((name) => /^adjustments\.\d+\.label$/.test(name)).length;

/** Moves the adjustments that have text to the top of the form, and says how many there are. */
function closeUpAdjustments(fields: Texts) {
  let count = 0;
  for (let place = 0; labelField(place) in fields; place++) {
    const [label, sum] = [fields[labelField(place)], fields[sumField(place)]];
    Object.assign(fields, { [labelField(place)]: '', [sumField(place)]: '' });
    if (!label?.trim() && !sum?.trim()) continue;
    Object.assign(fields, { [labelField(count)]: label, [sumField(count)]: sum });
    count++;
  }
  return count;
}

export function readQuotation({ locale, project }: ProjectVisit, fields: Texts, rows: QuotedRow[]) {
  const places = Array.from({ length: closeUpAdjustments(fields) }, (_, place) => place);
  const priceFields = rows
    .flatMap(({ id }) => [
      ...(statusOf(fields[rateField(id)]) ? [] : [rateField(id)]),
      amountField(id),
    ])
    .filter((name) => fields[name]?.trim());
  const names = [...priceFields, ...places.map(sumField)];
  const numbers = readNumbers(fields, names, locale, project.currency);
  return {
    validUntil: fields.validUntil ?? '',
    leadTime: fields.leadTime?.trim() ?? '',
    qualifications: fields.qualifications?.trim().replaceAll('\r\n', '\n') ?? '',
    adjustments: places.map((place) => ({
      label: fields[labelField(place)]?.trim(),
      amount: numbers[sumField(place)],
    })),
    lines: rows.map(({ id, ref }) => ({
      boqRef: ref,
      status: statusOf(fields[rateField(id)]),
      rate: numbers[rateField(id)],
      amount: numbers[amountField(id)],
    })),
  };
}
