import { ApiError } from '../../http/errors';
import { toAmount, toPlainDecimal } from '../../money';
import type { Role } from '../account/way';
import type { Account, Verdict } from '../account/reconcile';
import { cellText, isErrorText, plainNumber, startsLowerCase } from '../cells/text';
import { isLumpSumUnit, namesPart } from '../cells/words';
import { SKIPPED } from '../reasons';
import type { Place, WorkItem } from '../types';
import { hasMoney, type Line, type PricedTable } from '../rows/line';
import { Outline } from '../rows/outline';
import { singleUnit } from '../rows/ratePer';
import { type Price, readPrice, readQuantity } from './prices';
import type { Table } from '../rows/table';
import { unpricedRole } from './unpriced';

export interface WorkRow {
  line: Line;
  item: WorkItem & Place;
  /** One for each party's columns. */
  prices: Price[];
  /** How the row was taken, unless it is plain measured work. */
  verdict?: Verdict;
  /** An option is read like an item, and is in no total. */
  isOption: boolean;
}

function readItem(line: Line, { prices }: PricedTable, outline: Outline, ownSection: string) {
  const { table, row } = line;
  const isNamedElsewhere = line.form !== 'work' || table.isSummary;
  const { ref, description, section } = outline.addItem(
    line.ref,
    line.description || (isNamedElsewhere ? line.label || `The sum in row ${row.number}` : ''),
  );
  if (!description && table.fields.description)
    throw table.refusal(row, table.fields.description, 'the item has no description.');
  const quantityText = table.text(row, 'quantity');
  const unit = singleUnit(table, row, prices) || (isLumpSumUnit(quantityText) ? quantityText : '');
  const sections = section?.includes(ownSection) ? [section] : [ownSection, section];
  return {
    sheet: table.grid.sheet.name,
    row: row.number,
    ref: table.checked(row, 'ref', ref),
    section: table.checked(row, 'section', sections.filter(Boolean).join(' › ')) || null,
    description: table.checked(row, 'description', description),
    unit: table.checked(row, 'unit', unit),
    quantity: readQuantity(line, prices),
  };
}

/** A row that counts for other figures than it shows: a deduction, a percentage, or more of a section. */
function reworked(item: WorkRow['item'], { table, row }: Line, amounts: number[], copies?: number) {
  const exact = (amount: number) => toPlainDecimal(toAmount(plainNumber(amount)));
  const prices = amounts.map((amount): Price => ({
    kind: copies ? 'measured' : 'lumpSum',
    rate: copies && amount ? table.bounded(row, 'rate', undefined, exact(amount / copies)) : null,
    amount: amount ? table.bounded(row, 'amount', undefined, exact(amount)) : null,
  }));
  if (!copies) return { item: { ...item, quantity: null }, prices };
  table.findings.note('A section that the summary multiplies has a row for the further ones', item);
  const description = `${item.description} (${copies} more, as measured for the first)`;
  return { item: { ...item, description, quantity: String(copies), unit: 'nr' }, prices };
}

/** Whether the line is the rest of a description that was typed over several rows. */
function runsOn(line: Line, above: WorkRow | undefined, aboveEndsAt: number): above is WorkRow {
  const isNext = !line.ref && line.row.number === aboveEndsAt + 1;
  return (
    !!above && isNext && startsLowerCase(line.description) && /\p{Lu}/u.test(above.item.description)
  );
}

/** The first bill's title stands over the header, where those of later bills stand under it. */
function firstPart({ grid }: Table, lines: Line[]) {
  if (!lines.some(({ form, label }) => form === 'text' && namesPart(label))) return undefined;
  return grid.titles
    .map(({ number, cells }) => ({
      row: number,
      ref: '',
      text: cells.map(cellText).filter(Boolean).join(' '),
    }))
    .findLast(({ text }) => namesPart(text));
}

function leaveOut({ table, row, label, ref, worths }: Line, reason: string) {
  const amounts = worths.filter(Boolean);
  table.findings.skip(table.place(row), reason, label || ref, amounts);
}

/** The items of one table, with each party's prices. Other rows go to the report. */
export function readWorkRows(source: PricedTable, account: Account): WorkRow[] {
  const { table, lines } = source;
  const { findings, grid } = table;
  const outline = new Outline('bill', ({ row, text }) =>
    findings.skip({ sheet: grid.sheet.name, row }, SKIPPED.text, text),
  );
  const title = firstPart(table, lines);
  if (title) outline.addText(title);

  const rows: WorkRow[] = [];
  let section = '';
  let itemEndsAt = 0;

  function take(line: Line, verdict: Verdict | undefined, isOption: boolean) {
    const item = readItem(line, source, outline, section);
    const prices = source.prices.map((columns, party) => readPrice(line, columns, party, item));
    const read = verdict?.amounts
      ? reworked(item, line, verdict.amounts, verdict.copies)
      : { item, prices };
    rows.push({ line, verdict, isOption, item: read.item, prices: read.prices });
    itemEndsAt = line.row.number;
  }

  function place(line: Line, role: Role, verdict: Verdict | undefined) {
    const { row, ref, label } = line;
    const above = rows.at(-1);
    const ownSection = role === 'total' ? '' : table.text(row, 'section');
    if (ownSection && ownSection !== section) {
      if (section) outline.end();
      section = ownSection;
    }
    if (role === 'item') return take(line, verdict, false);
    if (role === 'text' && runsOn(line, above, itemEndsAt)) {
      above.item.description = table.checked(
        row,
        'description',
        `${above.item.description} ${label}`,
      );
      itemEndsAt = row.number;
      return;
    }
    if (role === 'option') take(line, verdict, true);
    if (role !== 'text' || !label) leaveOut(line, SKIPPED[role]);
    const headsColumns =
      account.summaryText.has(line) &&
      row.cells.findIndex(Boolean) > (table.fields.description?.index ?? 0);
    if (
      label &&
      !headsColumns &&
      (role === 'text' || (role === 'sectionTotal' && !line.saysTotal))
    ) {
      outline.addText({ row: row.number, ref, text: label });
    }
    // What is added after the last section's total is no part of that section.
    if (role === 'total' && verdict?.entry.isAfterWork && !verdict.entry.isFinal) outline.endUsed();
  }

  const hasWrongTotal = [...account.verdicts.values()].some(({ isWrong }) => isWrong);
  lines.forEach((line, index) => {
    const verdict = account.verdicts.get(line);
    const spot = table.place(line.row);
    const choice = findings.choices.of(spot, table.isSummary);
    if (verdict?.isWrong) findings.note('A total is not the sum of the rows read for it', spot);
    if (verdict?.startsLate && hasWrongTotal)
      findings.note('A total leaves out some of the rows above it', spot);
    if (choice === 'skip') return leaveOut(line, SKIPPED.chosen);

    const itemAbove = rows.at(-1)?.line === lines[index - 1] ? lines[index - 1] : undefined;
    const usual = () =>
      hasMoney(line)
        ? 'item'
        : unpricedRole(line, itemAbove, lines[index + 1], account.summaryText.has(line));
    try {
      place(line, choice === 'keep' ? 'item' : (verdict?.role ?? usual()), verdict);
    } catch (error) {
      const hasError = line.row.cells.some((cell) => typeof cell === 'string' && isErrorText(cell));
      if (!(error instanceof ApiError) || error.status !== 422 || !hasError) throw error;
      findings.errorIn(spot, error);
    }
  });
  outline.end();
  return rows;
}
