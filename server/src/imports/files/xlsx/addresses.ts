/** 0 for A7, 27 for AB7. */
export function columnIndex(address: string): number {
  let index = 0;
  for (let at = 0; at < 3 && address.charCodeAt(at) > 64; at++) {
    index = index * 26 + address.charCodeAt(at) - 64;
  }
  return index - 1;
}

/** The first column of a range such as B2:C9, and its first and last rows. */
export function parseRange(range: string) {
  const [, top, bottom] = /^[A-Z]+(\d+):[A-Z]+(\d+)$/.exec(range) ?? [];
  return { column: columnIndex(range), top: Number(top), bottom: Number(bottom) };
}
