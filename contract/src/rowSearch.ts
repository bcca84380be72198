// How a bill's rows and a package's lines are searched, on the phone and on the server alike.

const PLAIN_LETTERS: Record<string, string> = {
  '×': 'x',
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ı: 'i',
};

/** A number keeps its marks, so that 1.10 is not 110. Other punctuation only parts words. */
const WORD = /\p{N}+(?:[.,]\p{N}+)*|[\p{L}\p{M}]+|%/gu;

export function wordsOf(text: string): string[] {
  const plain = text
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\u0300-\u036f'’]/g, '')
    .replace(/[×ßæœøłđı]/g, (letter) => PLAIN_LETTERS[letter] ?? letter);
  return plain.match(WORD) ?? [];
}

interface SearchedRow {
  ref: string;
  section: string | null;
  description: string;
}

/** What a search looks in. The server stores it, so a change here needs a migration. */
export function searchTextOf({ ref, section, description }: SearchedRow) {
  const parts = [ref, section ?? '', description].map((part) => wordsOf(part).join(' '));
  return `^ ${parts.join(' | ')} |`;
}

/** What a row's search text must hold, for each kind of match. Undefined where nothing can match. */
export function readSearch(search: string) {
  const words = wordsOf(search);
  if (words.length === 0) return undefined;
  const phrase = ` ${words.join(' ')} `;
  return {
    ref: `^${phrase}|`,
    phrase,
    /** Each of these, in any order, once the text's spaces are taken out. */
    words,
  };
}

/** The rows with that ref and those with that phrase; then the rest that hold its words. */
export function searchRows<Row>(rows: Row[], search: string, textOf: (row: Row) => string) {
  if (search.trim() === '') return { exact: rows, loose: [] };
  const wanted = readSearch(search);
  if (!wanted) return { exact: [], loose: [] };

  const [byRef, byPhrase, loose]: [Row[], Row[], Row[]] = [[], [], []];
  for (const row of rows) {
    const text = textOf(row);
    if (text.includes(wanted.phrase)) (text.startsWith(wanted.ref) ? byRef : byPhrase).push(row);
    else {
      const unspaced = text.replaceAll(' ', '');
      if (wanted.words.every((word) => unspaced.includes(word))) loose.push(row);
    }
  }
  return { exact: byRef.concat(byPhrase), loose };
}
