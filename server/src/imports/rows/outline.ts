import { isCapitals, startsLowerCase } from '../cells/text';
import { isPreamble, isSentence, namesPart } from '../cells/words';
import { TEXT_LIMITS } from '../limits';
import { areAlike, follows, isSubRef, isUnder, subMark } from './refs';

/** Levels of heading, from the highest. A lead-in is the first part of its items' descriptions. */
const PART = 0;
const CAPITALS = 1;
const PLAIN = 2;
const LEAD_IN = 3;

const LONGEST_HEADING = 200;
const LONGEST_NUMBERED_HEADING = 70;
const DEEPEST = 8;

interface TextRow {
  row: number;
  ref: string;
  text: string;
}

interface Entry extends TextRow {
  level: number;
  used: boolean;
  hasChild: boolean;
}

/** Follows the rows of text between a table's items, to give each item its place among them. */
export class Outline {
  private readonly open: Entry[] = [];
  private lastOwnRef = '';
  private lastSection: { headings: Entry[]; name: string | null } = { headings: [], name: null };

  constructor(
    private readonly kind: 'bill' | 'costBook',
    /** Hears of text that turned out to be no item's heading or lead-in. */
    private readonly onUnused: (text: TextRow) => void,
  ) {}

  addText(text: TextRow): void {
    const top = this.open.at(-1);
    if (top && !top.used && !text.ref && startsLowerCase(text.text) && !startsLowerCase(top.text)) {
      top.text = `${top.text} ${text.text}`.slice(0, TEXT_LIMITS.description + 1);
      if (top.ref) top.level = LEAD_IN;
    } else if (
      isPreamble(text.ref) ||
      isPreamble(text.text) ||
      (!text.ref && (text.text.length > LONGEST_HEADING || isSentence(text.text)))
    ) {
      this.onUnused(text);
    } else {
      const entry = { ...text, level: this.levelOf(text), used: false, hasChild: false };
      // Numbered lines with no item between them are paragraphs.
      const isParagraph =
        top && !top.used && follows(text.ref, top.ref) && text.text.split(' ').length > 3;
      if (isParagraph && entry.level === PLAIN) entry.level = LEAD_IN;
      this.closeWhile((outer) => this.open.length >= DEEPEST || !contains(outer, entry));
      this.open.push(entry);
    }
  }

  /** An item's section, with its ref and description completed from the lead-ins over it. */
  addItem(ref: string, description: string) {
    const isSubItem = this.open.length > 0 && this.isSubItem(ref);
    if (!isSubItem) this.lastOwnRef = ref;
    if (this.open.length === 0) return { ref, description, section: null };
    if (!isSubItem) {
      const ended = this.open.findIndex((outer) => this.endsAt(outer, ref));
      if (ended >= 0) this.close(ended);
    }
    const top = this.open.at(-1);
    const continues = !description || startsLowerCase(description) || subMark(ref || description);
    if (top?.ref && top.level === PLAIN && !top.used && isSubItem && continues) top.level = LEAD_IN;

    for (const entry of this.open) {
      entry.used = true;
      entry.hasChild ||= isUnder(ref, entry.ref);
    }
    const start = this.open.findIndex(({ level }) => level === LEAD_IN);
    const leadIns = start < 0 ? [] : this.open.slice(start);
    const headings = this.open.slice(0, this.open.length - leadIns.length);
    const parentRef = leadIns.findLast((entry) => entry.ref && !isSubRef(entry.ref))?.ref;
    const mark = !parentRef
      ? undefined
      : ref
        ? (subMark(ref) ?? ref.replace('.', ''))
        : subMark(description);
    return {
      ref: isSubItem && parentRef ? `${parentRef}${mark ? `(${mark})` : ''}` : ref,
      description:
        start < 0
          ? description
          : [...leadIns.map(({ text }) => text), description].join(' ').trim(),
      section: this.sectionOf(headings),
    };
  }

  /** Ends the headings that have had items. */
  endUsed(): void {
    this.closeWhile(({ used }) => used);
  }

  end(): void {
    this.closeWhile(() => true);
  }

  private sectionOf(headings: Entry[]): string | null {
    const last = this.lastSection;
    if (
      headings.length === last.headings.length &&
      headings.every((each, at) => each === last.headings[at])
    )
      return last.name;
    const path = headings.map(({ text }) => text.replace(/ ?:-?$/, '')).join(' › ');
    const name = path.slice(-TEXT_LIMITS[this.kind === 'bill' ? 'section' : 'category']) || null;
    this.lastSection = { headings, name };
    return name;
  }

  /** Capital letters mark sub-items only where the items themselves are numbered. */
  private isSubItem(ref: string): boolean {
    if (ref === '' || isSubRef(ref)) return true;
    const isParent = (entry: Entry) =>
      entry.level === LEAD_IN && areAlike(entry.ref, this.lastOwnRef);
    return /^[A-Z]\.?$/.test(ref) && /\d/.test(this.lastOwnRef) && this.open.some(isParent);
  }

  private levelOf({ ref, text }: TextRow): number {
    if (namesPart(text) && text.length <= LONGEST_HEADING) return PART;
    if (isCapitals(text)) return ref && text.length > LONGEST_HEADING / 2 ? LEAD_IN : CAPITALS;
    // A cost item is found alone, by a search, so it needs even a short parent's words.
    const isParent = this.kind === 'costBook' && /\d\W\d/.test(ref);
    return ref && (isParent || isSentence(text) || text.length > LONGEST_NUMBERED_HEADING)
      ? LEAD_IN
      : PLAIN;
  }

  private endsAt(entry: Entry, ref: string): boolean {
    if (!entry.ref || isUnder(ref, entry.ref)) return false;
    const isUnpricedItem = this.kind === 'costBook' && areAlike(entry.ref, ref);
    return (
      entry.level === LEAD_IN || isUnpricedItem || (entry.hasChild && areAlike(entry.ref, ref))
    );
  }

  /** Closes an entry, and those inside it that have had their turn. */
  private close(index: number) {
    const [ended, ...inner] = this.open.splice(index);
    if (ended && !ended.used) this.onUnused(ended);
    this.open.push(...inner.filter(({ used }) => !used));
  }

  private closeWhile(test: (entry: Entry) => boolean) {
    for (let top = this.open.at(-1); top && test(top); top = this.open.at(-1)) {
      this.close(this.open.length - 1);
    }
  }
}

function contains(outer: Entry, inner: Entry): boolean {
  if (isUnder(inner.ref, outer.ref)) return true;
  if (areAlike(outer.ref, inner.ref) && outer.level !== PART) return false;
  const isSubHeading = inner.ref ? isSubRef(inner.ref) : inner.level === PLAIN;
  return outer.level < inner.level || (outer.ref !== '' && isSubHeading);
}
