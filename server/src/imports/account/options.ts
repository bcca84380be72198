import { isCapitals } from '../cells/text';
import { namesPart } from '../cells/words';
import type { Line } from '../rows/line';
import * as wording from '../cells/wording';

/** Rows that are counted or set apart together. Unless it is `marked`, only a total can show that. */
export interface OptionGroup {
  isMarked: boolean;
}

const rankOf = (heading: string) => (namesPart(heading) ? 0 : isCapitals(heading) ? 1 : 2);

/** Follows the headings, to say whether a row stands under one that names an option. */
export class OptionHeadings {
  private open?: { group: OptionGroup; rank: number; hasRows: boolean };
  private readonly bySection = new Map<string, OptionGroup | undefined>();

  heading(text: string, rank = rankOf(text)): void {
    const { open } = this;
    const group = wording.headsOptions(text) ? { isMarked: true } : groupNamed(text);
    if (group) this.open = { group, rank, hasRows: false };
    else if (open?.hasRows && rank <= open.rank) this.doubt();
  }

  /** The option may have ended here, or only been divided. */
  doubt(): void {
    if (this.open?.group.isMarked) this.open.group = { isMarked: false };
  }

  close(): void {
    this.open = undefined;
  }

  of({ table, row }: Line): OptionGroup | undefined {
    const section = table.text(row, 'section');
    if (!this.bySection.has(section)) this.bySection.set(section, groupNamed(section));
    if (section && !this.bySection.get(section)) this.close();
    if (this.open) this.open.hasRows = true;
    return this.open?.group ?? this.bySection.get(section);
  }
}

function groupNamed(text: string): OptionGroup | undefined {
  if (
    text.length < 3 ||
    !/opt|opci|alt|addit|pos|varia|omit|delet|cancel|not |exclu|nic|entf/i.test(text)
  )
    return undefined;
  const words = wording.wordsOf(text);
  const isMarked = wording.marksOption(text) || wording.marksOmission(text);
  const isHinted = wording.mentionsOption(words) || wording.mentionsOmission(words);
  return isMarked || isHinted ? { isMarked } : undefined;
}

/** A row that its own words, a missing amount or being hidden may keep out of the total. */
export function ownOption(line: Line): OptionGroup | undefined {
  const { ref, label, remarks, lacksAmount, hasWordsForAmount, isHidden } = line;
  const named = groupNamed(label) ?? groupNamed(ref) ?? groupNamed(remarks);
  if (named) return { isMarked: named.isMarked || lacksAmount };
  return lacksAmount || isHidden ? { isMarked: lacksAmount && hasWordsForAmount } : undefined;
}
