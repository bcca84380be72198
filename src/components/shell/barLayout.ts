import { SIZE, SPACE } from '@/theme/tokens';
import { widthOfWords } from '@/theme/typeScale';

export const MORE = 'More';

/** The first tabs, as many as fit whole beside More, and the rest, which More holds. */
export function splitTabs<Tab extends { label: string }>(
  tabs: readonly Tab[],
  width: number,
  fontSize: number,
) {
  const widthOf = (label: string) =>
    Math.max(SIZE.target, widthOfWords(label, fontSize) + SPACE.sm);
  let room = width - widthOf(MORE);
  const inBar = tabs.filter(({ label }) => (room -= widthOf(label)) >= 0);
  return { inBar, underMore: tabs.slice(inBar.length) };
}
