const MOST_REMEMBERED = 2000;
const LONGEST_REMEMBERED = 40;

/** A file asks the same of its units, headings and figures many times over. */
export function remembered<Answer>(answer: (text: string) => Answer): (text: string) => Answer {
  const known = new Map<string, Answer>();
  const forEmpty = answer('');
  return (text) => {
    if (text === '') return forEmpty;
    if (text.length > LONGEST_REMEMBERED) return answer(text);
    const earlier = known.get(text);
    if (earlier !== undefined || known.has(text)) return earlier as Answer;
    if (known.size === MOST_REMEMBERED) known.clear();
    const found = answer(text);
    known.set(text, found);
    return found;
  };
}
