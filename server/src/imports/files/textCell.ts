/** Most cells are plain words with single spaces, and are spared the work of tidying. */
const MAY_NEED_TIDYING = /^ | $| {2}|[^ -~¡-¬®-ɏ‐-‧€]/;
const INVISIBLE = /[\u00ad\u200b\u200e\u200f\u202a-\u202e\u2060\ufeff\p{Surrogate}]/gu;

/** A cell's text on one line, without padding or characters that cannot be seen or stored. */
export function textCell(raw: string): string | undefined {
  if (!MAY_NEED_TIDYING.test(raw)) return raw || undefined;
  const text = raw
    .replace(INVISIBLE, '')
    .replace(/[\s\p{Cc}]+/gu, ' ')
    .trim();
  return text.normalize() || undefined;
}
