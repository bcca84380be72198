/** About as much of a name as a narrow column is sure to show. */
const SHOWN_LENGTH = 12;

/** Leaves out the opening words that a name shares with another, where they would hide the rest. */
export function shortNames(names: string[]) {
  const all = names.map((name) => name.split(/\s+/));
  return all.map((words) => {
    const sharedWith = (other: string[]) =>
      words.findIndex((word, place) => word.toLowerCase() !== other[place]?.toLowerCase());
    const shared = Math.max(0, ...all.map(sharedWith));
    const isHidden = words.slice(0, shared).join(' ').length >= SHOWN_LENGTH;
    return isHidden ? `…${words.slice(shared).join(' ')}` : words.join(' ');
  });
}
