import { SIZE, SPACE } from '@/theme/tokens';

export const MORE = 'More';

/** Of the type's size, on average. It is known before layout, so that the bar never jumps. */
const LETTER_WIDTH = 0.55;

/** The first tabs, as many as fit whole beside More, and the rest, which More holds. */
export function splitTabs<Tab extends { label: string }>(
  tabs: readonly Tab[],
  width: number,
  fontSize: number,
) {
  const widthOf = (label: string) =>
    Math.max(SIZE.target, label.length * fontSize * LETTER_WIDTH + SPACE.sm);
  let room = width - widthOf(MORE);
  const inBar = tabs.filter(({ label }) => (room -= widthOf(label)) >= 0);
  return { inBar, underMore: tabs.slice(inBar.length) };
}
