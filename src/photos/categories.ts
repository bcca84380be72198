import { CATEGORIES, type Category } from '@quoin/contract/attachments';

export const CATEGORY_LABELS: Record<Category, string> = {
  progress: 'Progress',
  quotation: 'Quotation',
  document: 'Document',
};

export const CATEGORY_OPTIONS = CATEGORIES.map((value) => ({
  value,
  label: CATEGORY_LABELS[value],
}));

/** What to call a photo, which need not have a caption. */
export function photoTitle({ caption, category }: { caption: string; category: Category }) {
  return caption || `${CATEGORY_LABELS[category]} photo`;
}
