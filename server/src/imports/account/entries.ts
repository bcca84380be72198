import { roughNumber } from '../cells/numbers';
import { cellText } from '../cells/text';
import { namesPart, saysSummary } from '../cells/words';
import { hasMoney, type Line } from '../rows/line';
import { areAlike } from '../rows/refs';
import { type OptionGroup, OptionHeadings, ownOption } from './options';
import { SectionNames } from './sectionNames';
import * as wording from '../cells/wording';

/** A line that holds money, with what its words and its place suggest. */
export interface Entry {
  line: Line;
  /** Measured work that nothing casts doubt on. It has no other clue. */
  isPlain: boolean;
  /** A total could count from here. */
  startsRun: boolean;
  words: string;
  inSummary: boolean;
  /** It names a section or a page that came before it. */
  refersBack: boolean;
  /** Its ref carries on from that of the item before it. */
  isInTurn: boolean;
  /** No measured work follows it. */
  isAfterWork: boolean;
  /** It is the file's last total, before or after tax, and claims to hold everything. */
  isFinal: boolean;
  /** As a total, it may hold options besides the work. */
  mayHoldOptions: boolean;
  /** Numbers by which it may multiply a section. */
  factors: number[];
  option?: OptionGroup;
}

function factorsOf({ table, row }: Line, words: string): number[] {
  const figures = row.cells.slice((table.fields.description?.index ?? 0) + 1);
  const written = figures.flatMap((cell) =>
    typeof cell === 'string' && /^[x×] ?\d+$/i.test(cell)
      ? Number(cell.slice(1))
      : roughNumber(cell),
  );
  return [...written, ...wording.factorsIn(words)].filter(
    (factor = 0): factor is number => Number.isInteger(factor) && factor > 1 && factor < 1000,
  );
}

/** Whether the last total is the whole file's, and not only the last of several alike. */
function claimsAll(last: Entry, totals: Entry[], entries: Entry[], summaries: number): boolean {
  const kindOf = (entry: Entry) => entry.words.replace(/\d+/g, '');
  const followsTotal = (entry: Entry) => {
    const end = entries.indexOf(entry);
    const start = entries.findLastIndex(({ startsRun }, at) => startsRun && at <= end);
    return entries
      .slice(Math.max(Math.min(start, end - 1), 0), end)
      .some(({ line }) => line.saysTotal);
  };
  const [peer, ...others] = totals.filter((each) => each !== last && kindOf(each) === kindOf(last));
  const { table } = last.line;
  const isOnlyTable = entries[0]?.line.table === table;
  if (table.isSummary || (last.inSummary && summaries === 1 && isOnlyTable)) return true;
  if (wording.citesPart(last.words) || wording.citesPage(last.words)) return false;
  if (wording.saysGrand(last.words) || (wording.saysWhole(last.words) && !last.refersBack))
    return !peer;
  if (totals.length === 1 && !last.refersBack && last.isAfterWork && isOnlyTable)
    return wording.isBareTotal(last.words) || /^total(?! (carried|to|c f))/.test(last.words);
  if (!isOnlyTable || !wording.isBareTotal(last.words)) return false;
  return !peer || (!!followsTotal(last) && ![peer, ...others.slice(-20)].some(followsTotal));
}

function markFinal(entries: Entry[], summaries: number) {
  const totals = entries.filter(
    ({ line, words }) => (line.saysTotal || !(words || line.ref)) && !wording.saysRemark(words),
  );
  const last = totals.findLast(({ line }) => line.saysTotal) ?? totals.at(-1);
  if (!last || wording.namesTax(last.words) || wording.mentionsOption(last.words)) return;
  const options = entries.filter(
    (each) => each !== last && last.option && each.option === last.option,
  );
  const isOfOptions = (worth: number, party: number) =>
    worth !== 0 &&
    Math.abs(options.reduce((left, { line }) => left - (line.worths[party] ?? 0), worth)) < 1;
  if (last.line.worths.some(isOfOptions) && !options.some(({ refersBack }) => refersBack)) return;
  last.isFinal = last.words
    ? claimsAll(last, totals, entries, summaries)
    : totals.length === 1 && last.isAfterWork;
  const net = entries
    .slice(0, entries.indexOf(last))
    .findLast(({ words }) => !wording.namesTax(words));
  if (net?.line.saysTotal && net.isAfterWork && wording.saysWithTax(last.words)) {
    net.isFinal = last.isFinal && wording.saysWhole(net.words);
  }
}

/** Unnumbered sums between an option's numbered rows and the final total may be added to the whole. */
function doubtLastOption(entries: Entry[]) {
  const end = entries.findIndex(({ isFinal }) => isFinal);
  const last = entries.findLastIndex(
    ({ line }, at) => at < end && (line.ref !== '' || line.form !== 'sum' || line.saysTotal),
  );
  const { line, option } = entries[last] ?? {};
  if (!line?.ref || !option?.isMarked) return;
  const unmarked = { isMarked: false };
  for (const entry of entries.slice(last + 1, end)) {
    if (entry.option === option) entry.option = unmarked;
  }
}

const plainEntry = (line: Line, startsRun: boolean): Entry => ({
  line,
  isPlain: true,
  startsRun,
  words: '',
  inSummary: false,
  refersBack: false,
  isInTurn: false,
  isAfterWork: false,
  isFinal: false,
  mayHoldOptions: false,
  factors: [],
});

/** The lines that hold money, with their clues, and those without it that stand in a summary. */
export function entriesOf(lines: Line[]): { entries: Entry[]; summaryText: Set<Line> } {
  const entries: Entry[] = [];
  const summaryText = new Set<Line>();
  const options = new OptionHeadings();
  const sections = new SectionNames();
  let [inSummary, startsRun, hasBaseTotal] = [false, true, false];
  let summaries = 0;
  let lastWork = -1;

  function entryOf(line: Line, above: Line | undefined): Entry {
    const before = entries.at(-1);
    const option = options.of(line) ?? ownOption(line);
    const starts = startsRun || before?.line.form !== line.form;
    const isAmongWork = line.hasUnit && !line.saysTotal && !inSummary && (before?.isPlain ?? true);
    if (isAmongWork && !option && !line.isOneSum) return plainEntry(line, starts);
    const words = wording.wordsOf(line.label);
    const isCited = wording.citesPage(words) || wording.citesPart(words);
    const couldRefer = !!before && !isAmongWork && !line.isMeasured;
    const isNamed = couldRefer && (isCited || sections.has(words));
    // "Doors, 3 nr" is work unless a total shows otherwise, though a section was called Doors.
    const refersBack = isNamed && (!line.hasUnit || inSummary || namesPart(words));
    const isDoubted = !!option || line.saysTotal || inSummary || isNamed;
    const isWorded = line.isOneSum && (wording.namesTax(words) || wording.saysAddition(words));
    // What is added to the whole may follow an option with no heading between them.
    if (!line.hasUnit && !line.saysTotal && (isWorded || refersBack)) options.doubt();
    const lent = above && !above.saysTotal && !above.hasUnit && !above.ref ? above : undefined;
    return {
      line,
      isPlain: line.hasUnit && !isDoubted && !isWorded && !line.percents,
      startsRun: starts || (refersBack && !before?.refersBack),
      words,
      inSummary,
      refersBack,
      isInTurn: areAlike(line.ref, before?.line.ref ?? '') || (line.ref !== '' && startsRun),
      isAfterWork: false,
      isFinal: false,
      mayHoldOptions: hasBaseTotal || wording.mentionsOption(words),
      factors: [
        ...factorsOf(line, words),
        ...(lent ? factorsOf(lent, wording.wordsOf(lent.label)) : []),
      ],
      option: option && (options.of(line) ?? option),
    };
  }

  function heading({ label }: Line, above: Line | undefined) {
    const opens = saysSummary(label);
    if (opens && !inSummary) summaries++;
    // A summary may have a title of its own, and an unpriced one is all text.
    inSummary = opens || (inSummary && above?.form === 'text' && !above.saysTotal);
    options.heading(label);
    if (inSummary) options.close();
    else sections.heading(label);
  }

  lines.forEach((line, index) => {
    const { table } = line;
    const above = lines[index - 1];
    if (table !== above?.table) {
      const name = table.grid.sheet.name ?? '';
      [inSummary, startsRun] = [false, true];
      options.close();
      if (above) options.heading(name, -1);
      for (const { cells } of table.grid.titles) sections.heading(cells.map(cellText).join(' '));
      sections.heading(name);
    }
    if (line.isMeasured) inSummary = false;
    if (line.form === 'text' && !line.saysTotal && line.label) heading(line, above);
    inSummary ||= table.isSummary;

    if (hasMoney(line)) {
      const entry = entryOf(line, above);
      entries.push(entry);
      if (!line.description && !line.saysTotal) options.heading(line.label);
      if (line.saysTotal) sections.heading(line.label);
      hasBaseTotal ||= line.form === 'sum' && wording.saysBase(entry.words);
      sections.priced();
      startsRun = false;
    } else {
      startsRun ||= line.form === 'text';
      if (inSummary) summaryText.add(line);
    }
    if (line.saysTotal && !/forward|fwd|[bc]\/f|collection/i.test(line.label)) options.close();
    if (line.hasUnit && hasMoney(line) && !inSummary && !line.saysTotal) lastWork = entries.length;
  });

  for (const entry of entries.slice(Math.max(lastWork, 0))) entry.isAfterWork = true;
  markFinal(entries, summaries);
  doubtLastOption(entries);
  return { entries, summaryText };
}
