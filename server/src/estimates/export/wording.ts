import type { DimensionRow } from '@quoin/contract/dimensions';
import type { EstimateLine, LineKind } from '@quoin/contract/estimateLines';
import type { Markup } from '@quoin/contract/markups';
import type { Project } from '@quoin/contract/projects';
import type { Quote } from '@quoin/contract/quotes';
import { writeCalendarDate } from '../../calendarDate';
import type { Letterhead } from '../../pdf/letterhead';
import { sumLines } from '../totals';

export const INTERNAL = 'Internal. This shows net rates and mark-ups, and is not for the client.';

export const PROVISIONAL_NOTE =
  'A provisional sum is an allowance for work that is not yet defined. It is included in the total.';

export const KIND_NOTES: Record<LineKind, string | null> = {
  measured: null,
  lump: 'Lump sum',
  provisional: 'Provisional sum',
};

export interface QuoteFile {
  quote: Quote;
  project: Project;
  firm: Letterhead;
}

/** Where a line's rate comes from, if not from the book. */
export function rateSource({ buildUp, ownRate }: EstimateLine) {
  return buildUp.length > 0 ? 'Built up' : ownRate && 'Own rate';
}

/** Follows a row's measured figure: its unit, and whether the drawing still gives it. */
export function measuredNote({ drawingChanges }: EstimateLine, row: DimensionRow) {
  const change = drawingChanges?.find(({ measurementId }) => measurementId === row.measurementId);
  const since = {
    changed: `, which now gives ${change?.quantity}`,
    removed: ', since deleted',
    superseded: ', since superseded',
  };
  return `${row.measuredUnit ?? ''} (from a drawing${change ? since[change.cause] : ''})`.trim();
}

export function percentNote({ kind, percent }: Markup) {
  if (kind === 'margin') return `${percent}% of the price`;
  return `${kind === 'discount' ? percent.replace('-', '') : percent}%`;
}

export function quoteFacts({ quote, project }: QuoteFile) {
  const facts = {
    For: quote.client,
    Project: project.name,
    Reference: `${quote.reference || project.code}, version ${quote.version}`,
    Date: writeCalendarDate(quote.date),
    'Valid until': quote.validUntil && writeCalendarDate(quote.validUntil),
  };
  return Object.entries(facts).flatMap(([name, text]) => (text ? [[name, text] as const] : []));
}

/** What a quote lists in place of its lines. With no sections, that is the whole of the work. */
export function sectionTotals({ name, sections, lines }: Quote) {
  const loose = lines.filter(({ sectionId }) => sectionId === null);
  const others = { name: sections.length > 0 ? 'General items' : name, subtotal: sumLines(loose) };
  return [...(loose.length > 0 ? [others] : []), ...sections];
}

export const provisionalSums = ({ lines }: Quote) =>
  lines.filter(({ kind }) => kind === 'provisional');

export const paragraphsOf = (text = '') => text.split(/\s*\n\s*/).filter(Boolean);
