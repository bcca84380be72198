import * as wording from '../cells/wording';

const NAMES_COMPARED = 300;
const MOST_WORDS = 8;

/** The names of the sections so far that hold money. */
export class SectionNames {
  private readonly names: string[] = [];
  private waiting: string[] = [];

  /** Only the last few headings can be those of the rows that follow. */
  heading(text: string): void {
    this.waiting = [...this.waiting.slice(-5), text];
  }

  priced(): void {
    if (this.waiting.length === 0) return;
    const names = this.waiting.map((text) => wording.sectionName(wording.wordsOf(text)));
    this.names.push(...names.filter((name) => name.length > 2));
    this.waiting = [];
  }

  has(words: string): boolean {
    const name = wording.sectionName(words);
    const isWithin = (part: string, whole: string) => ` ${whole} `.includes(` ${part} `);
    const mayDiffer =
      name.length > 3 && name.split(' ').length <= MOST_WORDS && !wording.saysAddition(words);
    return this.names
      .slice(-NAMES_COMPARED)
      .some(
        (each) => each === name || (mayDiffer && (isWithin(name, each) || isWithin(each, name))),
      );
  }
}
