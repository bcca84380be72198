import { fieldMessages } from '@quoin/contract/common';
import { estimateNameField, sectionRequestSchema } from '@quoin/contract/estimates';
import { markupRequestSchema, type MarkupRequest } from '@quoin/contract/markups';
import type { NumberLocale } from '@quoin/contract/numberLocale';
import { quoteDetailsSchema, type QuoteDetails } from '@quoin/contract/quotes';
import { addDays } from 'date-fns/addDays';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { formatISO } from 'date-fns/formatISO';
import { parseISO } from 'date-fns/parseISO';
import { z } from 'zod';
import { startReading } from '@/lib/reading';

export function readNameForm({ name }: { name: string }, locale: NumberLocale) {
  const read = startReading(locale);
  return read.finish(read.text('name', estimateNameField, name));
}

export function readSectionForm(form: { name: string; costCode: string }, locale: NumberLocale) {
  const read = startReading(locale);
  const { name, costCode } = sectionRequestSchema.shape;
  return read.finish({
    name: read.text('name', name, form.name),
    costCode: read.text('costCode', costCode, form.costCode.trim()) || null,
  });
}

/** A discount is typed with no sign, and kept below 0 as the server gives it. */
export function readMarkupForm({ kind, ...form }: MarkupRequest, locale: NumberLocale) {
  const read = startReading(locale);
  const label = read.text('label', markupRequestSchema.shape.label, form.label);
  const typed = read.number('percent', z.string(), form.percent);
  const percent = kind === 'discount' && Number(typed) > 0 ? `-${typed}` : typed;
  if (!kind) read.refuse('kind', 'Choose its kind.');
  const { data, error } = markupRequestSchema.safeParse({ label, percent, kind });
  for (const fault of Object.entries(error ? fieldMessages(error) : {})) read.refuse(...fault);
  return read.finish(data!);
}

const USUAL_VALID_DAYS = 30;
const VALID_DAYS = z.string().regex(/^\d{1,3}$/, 'Enter a whole number of days, up to 999.');

const dayAfter = (now: number, days: string) =>
  formatISO(addDays(now, Number(days)), { representation: 'date' });

/** Below 0 once the date has passed. */
export const daysUntil = (date: string, now: number) =>
  differenceInCalendarDays(parseISO(date), now);

export function toQuoteForm(details: QuoteDetails, now: number) {
  const { client = '', reference = '', exclusions = '', terms = '', validUntil } = details;
  const daysLeft = validUntil ? daysUntil(validUntil, now) : undefined;
  const needsDate = daysLeft === undefined ? client === '' : daysLeft < 0;
  const validDays = String(needsDate ? USUAL_VALID_DAYS : (daysLeft ?? ''));
  return { client, reference, validDays, exclusions, terms };
}

export function readQuoteForm(
  form: ReturnType<typeof toQuoteForm>,
  now: number,
  locale: NumberLocale,
) {
  const read = startReading(locale);
  const text = (field: Exclude<keyof typeof form, 'validDays'>) =>
    read.text(field, quoteDetailsSchema.shape[field], form[field]) || undefined;
  const days = read.optionalNumber('validDays', VALID_DAYS, form.validDays);
  return read.finish<QuoteDetails>({
    client: text('client'),
    reference: text('reference'),
    validUntil: days ? dayAfter(now, days) : undefined,
    exclusions: text('exclusions'),
    terms: text('terms'),
  });
}
