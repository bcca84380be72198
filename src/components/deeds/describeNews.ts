import type { News } from '@/deeds/useNews';
import { formatDecimal } from '@/lib/numbers';

export function describeNews({ count, mayBeMore }: News) {
  if (count === 0) return mayBeMore ? undefined : 'Nothing new since you last looked';
  return `${formatDecimal(count)}${mayBeMore ? '+' : ''} new since you last looked`;
}
