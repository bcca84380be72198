import { MARKUP_KINDS, type MarkupKind, type MarkupRequest } from '@quoin/contract/markups';

/** Mark-ups come first, then margin, then discounts, and tax last. */
export function usualPlace(markups: MarkupRequest[], kind: MarkupKind) {
  const rankOf = (each: MarkupKind = 'markup') => MARKUP_KINDS.indexOf(each);
  const later = markups.findIndex((markup) => rankOf(markup.kind) > rankOf(kind));
  return later < 0 ? markups.length : later;
}

/** The kinds that a mark-up which has none can take, and still come to the same amount. */
export function kindsKeepingAmount({ percent }: MarkupRequest): MarkupKind[] {
  return Number(percent) < 0 ? ['discount'] : ['markup', 'tax'];
}
