/** Every character of the mono face is this many ems wide, and a sum in Inter is no wider. */
const ADVANCE = 0.6;

/** Below this, a number is easier to read broken than whole. */
export const LEAST_FIGURE_SIZE = 10;

/** Five digits or more, with whatever marks a locale puts between them. */
const LONG_NUMBER = /(?:\p{Nd}[\p{P}\u00a0\u202f]?){5}/u;

/** Some screens round each character up to a whole point. */
export function figureWidth(characters: number, fontSize: number) {
  const advance = ADVANCE * fontSize;
  return Math.ceil(characters * Math.max(advance, Math.round(advance)));
}

/** Cuts out each number that would break between its digits, with the size at which it fits. */
export function sizeRuns(text: string, fontSize: number, room: number) {
  const fits = ({ length }: string) => figureWidth(length, fontSize) <= room;
  const runs: { text: string; fontSize?: number }[] = [];
  const words = fits(text) || !LONG_NUMBER.test(text) ? [text] : text.split(/([ \n])/);
  for (const word of words) {
    const fitted = Math.floor(Math.floor(room / word.length) / ADVANCE);
    const last = runs.at(-1);
    if (!fits(word) && fitted >= LEAST_FIGURE_SIZE && LONG_NUMBER.test(word)) {
      runs.push({ text: word, fontSize: fitted });
    } else if (last && !last.fontSize) last.text += word;
    else runs.push({ text: word });
  }
  return runs;
}
