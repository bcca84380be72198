import { folded, isCapitals } from '../cells/text';
import { isPreamble, isTotalName, saysAddition, saysCarried, saysSummary } from '../cells/words';
import type { Line } from './lines';
import { areAlike, follows, isSubRef, isUnder } from './refs';

export type Role = 'item' | 'text' | 'total' | 'summary' | 'addition' | 'sectionTotal';

const ROWS_LOOKED_AHEAD = 2000;
const STARTS_KEPT = 200;
const LONGEST_OPENING_SUMMARY = 60;

const namesSame = (heading: string, name: string) =>
  heading.length > 3 && (heading.includes(name) || name.endsWith(heading));

/** Equal, but for the rounding of lines. */
const isNear = (a: number, b: number) => Math.abs(a - b) < 0.011 + Math.min(0.5, Math.abs(a) / 1e5);

/**
 * Tells a bill's items from the rows around them. The hard case is a row with only a sum of money:
 * a lump sum, or money that other rows already hold. Its words and the arithmetic both have a say.
 */
export class Roles {
  private running = 0;
  /** The running total at each heading and total so far, from which a subtotal could count. */
  private starts = [0];
  private readonly subtotals: number[] = [];
  private readonly headings: string[] = [];
  private lastItem?: Line;
  private lastRole?: Role;
  private unexplained?: Line;
  private totalAgrees = false;
  private inSummary = false;
  private afterTotal = false;

  private readonly lastMeasured: number;

  constructor(private readonly lines: Line[]) {
    this.lastMeasured = lines.findLastIndex(({ hasUnit }) => hasUnit);
  }

  /** Call it for each line in turn. */
  of(line: Line, index: number): Role {
    const role = this.decide(line, index);
    if (role === 'item') {
      this.running += line.worth;
      this.lastItem = line;
      this.inSummary &&= line.form !== 'work';
    } else if (this.lastRole === 'item') {
      this.subtotals.push(this.running - (this.starts.at(-1) ?? 0));
      this.starts = [0, ...this.starts.slice(1).slice(-STARTS_KEPT), this.running];
    }
    if (role === 'item') this.totalAgrees = false;
    // A closing summary need not have a title.
    if (role === 'summary' && this.lastItem && index > this.lastMeasured) this.inSummary = true;
    if (role === 'total' && line.worth !== 0) {
      this.totalAgrees ||= isNear(this.running, line.worth);
      this.unexplained = this.totalAgrees || this.addsUp(line.worth) ? undefined : line;
    }
    if (role === 'total' || role === 'sectionTotal') this.subtotals.push(line.worth);
    if (role === 'text' || role === 'sectionTotal') {
      // A summary may have a title of its own, and an unpriced one is all text.
      const staysIn = this.inSummary && this.lastRole === 'text';
      this.inSummary = this.lastItem !== undefined && (saysSummary(line.label) || staysIn);
      this.headings.push(folded(line.label));
    }
    this.afterTotal =
      role === 'addition' || (role === 'total' && !/brought|b\/f/i.test(line.label));
    this.lastRole = role;
    return role;
  }

  /** The file's last total, where no total that it states is the sum of its items. */
  wrongTotal(): Line | undefined {
    return this.unexplained;
  }

  /** Whether the items since some heading or total add up to this. */
  private addsUp(worth: number): boolean {
    return this.starts.some((start) => isNear(this.running - start, worth));
  }

  private decide(line: Line, index: number): Role {
    const next = this.lines[index + 1];
    if (line.saysTotal && !this.isLumpSumNamedTotal(line)) return 'total';
    if (line.form === 'text') return this.isBlankItem(line, next) ? 'item' : 'text';
    if (!line.hasUnit && !this.inSummary && this.isAddition(line, next)) {
      return isNear(this.running, line.worth) ? 'total' : 'addition';
    }
    if (line.form === 'work') {
      // A summary may give each bill a quantity of 1 or a page number, and now and then a unit.
      const isSummary = line.hasUnit
        ? this.inSummary && this.repeatsSection(line)
        : this.inSummary || this.repeatsSection(line);
      return isSummary ? 'summary' : 'item';
    }

    if (!line.label && !line.ref) return 'total';
    if (this.inSummary) return 'summary';
    if (this.headsItsItems(line, index)) return 'sectionTotal';
    if (
      this.repeatsSection(line) ||
      this.startsSummary(line, index) ||
      this.announcesSection(line, index)
    )
      return 'summary';
    const closesWork = !line.ref && this.lastItem?.form === 'work' && this.addsUp(line.worth);
    const isAlone = this.lastItem && !this.lastItem.ref && isNear(this.lastItem.worth, line.worth);
    return (closesWork && !isAlone) || (!line.description && !line.ref) ? 'total' : 'item';
  }

  /** "B, Total demolition of the shed, 4,000" takes its turn among the items. */
  private isLumpSumNamedTotal({ ref, form, label, worth }: Line): boolean {
    const isInTurn = this.lastRole !== 'item' || areAlike(ref, this.lastItem?.ref ?? '');
    const isRepeat = this.inSummary || this.addsUp(worth) || this.isSubtotal(worth);
    return (
      ref !== '' &&
      form !== 'text' &&
      isInTurn &&
      !isRepeat &&
      !isTotalName(label) &&
      !saysCarried(label)
    );
  }

  /** A row with nothing but its words, whose ref puts it between two items. */
  private isBlankItem({ ref, description }: Line, next: Line | undefined): boolean {
    const before = this.lastRole === 'item' ? this.lastItem : undefined;
    if (!before || !description || !follows(ref, before.ref) || isPreamble(description))
      return false;
    if (isCapitals(description) && !isCapitals(before.description)) return false;
    return !next || next.saysTotal || (follows(next.ref, ref) && !isSubRef(next.ref));
  }

  private isAddition({ ref, label, form }: Line, next: Line | undefined): boolean {
    const last = this.lastItem;
    const looksLikeItem = form === 'work' && !last?.ref && !last?.hasUnit;
    if (!last || looksLikeItem || (next && !next.saysTotal && next.hasUnit)) return false;
    const isNamed = label.length < 30 && saysAddition(label);
    return ref ? this.afterTotal && isNamed : this.afterTotal || isNamed;
  }

  private isSubtotal(worth: number): boolean {
    return (
      worth !== 0 && this.subtotals.slice(-ROWS_LOOKED_AHEAD).some((sum) => isNear(sum, worth))
    );
  }

  /** A summary's line has the name and the amount of a section before it. */
  private repeatsSection({ label, worth }: Line): boolean {
    if (!this.isSubtotal(worth)) return false;
    const name = folded(label);
    const isNamed = (heading: string) => namesSame(heading, name);
    return (
      this.inSummary ||
      this.lastRole === 'summary' ||
      this.headings.slice(-ROWS_LOOKED_AHEAD).some(isNamed)
    );
  }

  /** After the last of the work, subtotals come round again under other names. */
  private startsSummary({ worth }: Line, index: number): boolean {
    const next = this.lines[index + 1];
    if (index < this.lastMeasured || this.lastRole === 'item' || !this.isSubtotal(worth))
      return false;
    return this.afterTotal || (!!next && !next.saysTotal && this.isSubtotal(next.worth));
  }

  /** A line of a summary that stands before the bills. */
  private announcesSection({ label, worth }: Line, index: number): boolean {
    if (this.lastItem || index > LONGEST_OPENING_SUMMARY) return false;
    const name = folded(label);
    const start = this.lines.findIndex(
      (line, at) => at > index && line.form === 'text' && namesSame(folded(line.label), name),
    );
    return (
      start >= 0 &&
      this.lines.some((line, at) => at > start && line.saysTotal && isNear(line.worth, worth))
    );
  }

  /** A heading that shows the total of the rows under it. */
  private headsItsItems(line: Line, index: number): boolean {
    const next = this.lines[index + 1];
    if (!next || (next.form !== 'work' && !isUnder(next.ref, line.ref))) return false;
    const byRef = isUnder(next.ref, line.ref);
    if (!byRef && !line.description) return true;
    if (!byRef && areAlike(line.ref, next.ref)) return false;
    let sum = 0;
    let count = 0;
    for (let at = index + 1; at < index + ROWS_LOOKED_AHEAD; at++) {
      const under = this.lines[at];
      if (!under || (byRef ? under.ref && !isUnder(under.ref, line.ref) : under.form !== 'work'))
        break;
      if (byRef && under.ref && under.worth !== 0) return true;
      sum += under.worth;
      count++;
    }
    return !byRef && isNear(sum, line.worth) && (count > 1 || next.ref !== '');
  }
}
