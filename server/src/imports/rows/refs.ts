/** A sub-item's own mark, which means nothing without its parent's ref: (a), b), ii. */
const SUB_MARK = /^(?:\(([a-zA-Z]|[ivx]{2,4})\)|([a-z]|[ivx]{2,4})\))/;

export function subMark(text: string): string | undefined {
  const [, bracketed, plain] = SUB_MARK.exec(text) ?? [];
  return bracketed ?? plain;
}

export function isSubRef(ref: string): boolean {
  return /^([a-z]|[ivx]{2,4})\.?$/.test(ref) || subMark(ref) !== undefined;
}

/** 2.1.4 is under 2.1 and under 2.00, and B3 is under B. */
export function isUnder(ref: string, parent: string): boolean {
  if (!parent) return false;
  const stem = parent.replace(/([. -]0+)*\.?$/, '');
  if (!stem || ref === parent || !ref.startsWith(stem)) return false;
  return (/\d$/.test(stem) ? /^(\W+\w|[a-z])/i : /^(\W+\w|\d)/).test(ref.slice(stem.length));
}

/** Whether two refs are of one series, as 2.1 and 3.14 are. */
export function areAlike(a: string, b: string): boolean {
  const shape = (ref: string) => ref.replace(/\d+/g, '9').replace(/\p{L}+/gu, 'A');
  return a !== '' && shape(a) === shape(b);
}

/** Whether `ref` comes straight after `before`: 2.10 after 2.9, or C after B. */
export function follows(ref: string, before: string): boolean {
  const parts = (text: string) => {
    const [, stem, number, letter = ''] = /^(.*?)(?:(\d+)|\b([A-Z]))\.?$/.exec(text) ?? [];
    return { stem, step: number ? Number(number) : letter.charCodeAt(0) };
  };
  const [next, last] = [parts(ref), parts(before)];
  return next.stem === last.stem && next.step === last.step + 1;
}

export function withRepeatMark(ref: string, use: number): string {
  return `${ref} (${use})`;
}

/** A ref as its file wrote it. */
export function withoutRepeatMark(ref: string): string {
  return ref.replace(/ \(\d+\)$/, '');
}

/** A repeat of A becomes "A (2)". A blank takes the ref above it, or its place in the bill. */
export function makeRefsUnique(rows: { ref: string }[]): void {
  const written = new Set(rows.map(({ ref }) => ref));
  const uses = new Map<string, number>();
  let above = '';
  rows.forEach((row, index) => {
    above = row.ref || above;
    const base = above || String(index + 1);
    if (row.ref ? !uses.has(base) : !written.has(base)) {
      row.ref = base;
      uses.set(base, 1);
      return;
    }
    let use = uses.get(base) ?? 1;
    do row.ref = withRepeatMark(base, ++use);
    while (written.has(row.ref));
    written.add(row.ref);
    if (uses.has(base)) uses.set(base, use);
  });
}
