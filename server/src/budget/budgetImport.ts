import { budgetRequestSchema, type BudgetLine } from '@quoin/contract/budget';
import type { BudgetImportReport } from '@quoin/contract/budgetImports';
import { parse } from '../http/errors';
import { quoted, unreadable } from '../imports/refusals';
import type { BudgetFile } from '../imports/types';
import { sumAmounts } from '../money';
import { toPreview } from '../http/confirmation';
import { foldName } from '../procurement/names';
import type { Scope } from '../procurement/scope';
import { readBudget } from './budget';

type Line = Pick<BudgetLine, 'costCode' | 'name' | 'budget'>;

const sumOf = (lines: Line[]) => sumAmounts(lines.map(({ budget }) => budget));

/** Gives a function that spells a file's code as the budget does. A spreadsheet turns 010 into 10. */
function speller(held: Line[], file: Line[]) {
  const listed = new Set(file.map(({ costCode }) => costCode));
  const codes = held.map(({ costCode }) => costCode);
  const padded = codes.filter((code) => /^0\d+$/.test(code) && !listed.has(code));
  const spellings = new Map([
    ...[...listed].reverse().map((code) => [foldName(code), code] as const),
    ...padded.map((code) => [code.replace(/^0+/, ''), code] as const),
    ...codes.map((code) => [foldName(code), code] as const),
  ]);
  return (code: string) => spellings.get(foldName(code)) ?? code;
}

/** One line for each code, with a sentence on each that was not taken as it stood. */
function gather(held: Line[], { lines }: BudgetFile) {
  const spell = speller(held, lines);
  const byCode = new Map<string, (typeof lines)[number]>();
  const notes = new Set<string>();
  for (const line of lines) {
    const costCode = spell(line.costCode);
    const first = byCode.get(costCode);
    if (first) notes.add('Rows that share a code were added together.');
    if (costCode !== line.costCode)
      notes.add('Codes that differ only in case or leading zeros were taken as one.');
    byCode.set(costCode, {
      ...(first ?? line),
      costCode,
      budget: sumOf(first ? [first, line] : [line]),
    });
  }
  const credit = [...byCode.values()].find(({ budget }) => budget.startsWith('-'));
  if (credit)
    throw unreadable(
      `the budget of ${quoted(credit.costCode)} is below 0, which no budget can be.`,
      credit,
    );
  return { byCode, notes };
}

/** The budget as a file would leave it. A line that it lacks stays, unless it `isWhole`. */
export async function planBudget(scope: Scope, file: BudgetFile, isWhole = false) {
  const held = (await readBudget(scope)).lines.filter(({ isBudgeted }) => isBudgeted);
  const { byCode, notes } = gather(held, file);
  const unlisted = held.filter(({ costCode }) => !byCode.has(costCode));
  const before = new Map(held.map((line) => [line.costCode, line]));

  const after = new Map<string, Line>(isWhole ? [] : before);
  for (const { costCode, name, budget } of byCode.values()) {
    after.set(costCode, { costCode, budget, name: name || (before.get(costCode)?.name ?? '') });
  }
  const changes = [...new Map([...before, ...after]).values()].flatMap(({ costCode, name }) => {
    const [old, now] = [before.get(costCode), after.get(costCode)];
    const isSame = old?.budget === now?.budget && old?.name === now?.name;
    return isSame ? [] : { costCode, name, was: old?.budget ?? null, budget: now?.budget ?? null };
  });

  const request = parse(budgetRequestSchema, { lines: [...after.values()] });
  const staying = isWhole ? [] : unlisted;
  const effect = {
    budgetBefore: sumOf(held),
    budgetAfter: sumOf(request.lines),
    changes,
    unlisted: { count: staying.length, amount: sumOf(staying) },
  };
  const { reading } = file.report;
  const report: BudgetImportReport = {
    ...file.report,
    ...effect,
    reading: { ...reading, notes: [...reading.notes, ...notes] },
  };
  return { request, report, preview: toPreview(report, effect) };
}
