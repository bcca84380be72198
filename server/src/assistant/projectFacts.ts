import type { BoqTallies } from '@quoin/contract/boq';
import type { BudgetFigures, BudgetLine } from '@quoin/contract/budget';
import type { PackageSummary } from '@quoin/contract/packages';
import type { QuotationSummary } from '@quoin/contract/quotations';
import Big from 'big.js';
import { Calculation } from '../calculations/models';
import { toAmount } from '../money';
import type { Scope } from '../procurement/scope';
import { Project } from '../projects/models';
import { point, type Subject } from './answer';
import type { Wording } from './wording';

// A project's records in words. Quick answers show these to the user, and prompts to the model.

/** The reader's wording, with the project's currency. */
export type ProjectWording = Wording & { money: (amount: string) => string };

export async function readProject({ projectId, words }: Subject) {
  const project = await Project.findByPk(projectId, { raw: true, rejectOnEmpty: true });
  const money = words.moneyIn(project.currency);
  return { name: project.name, code: project.code, words: { ...words, money } };
}

export type ListedCalculation = Pick<Calculation, 'id' | 'title' | 'governing' | 'outOfDate'>;

/** Oldest first, and none that is archived. */
export function readCalculations({ projectId }: Scope): Promise<ListedCalculation[]> {
  return Calculation.findAll({
    attributes: ['id', 'title', 'governing', 'outOfDate'],
    where: { projectId, archived: false },
    order: ['position'],
    raw: true,
  });
}

export const isFailing = ({ governing }: ListedCalculation) => governing?.pass === false;

export function mostUtilisedFirst<One extends ListedCalculation>(calculations: One[]) {
  const utilisation = ({ governing }: One) => governing?.utilisation ?? 0;
  return calculations.toSorted((a, b) => utilisation(b) - utilisation(a));
}

export function calculationPoint(calculation: ListedCalculation, { checkAt }: Wording) {
  const { id, title, governing, outOfDate } = calculation;
  const link = { to: 'calculation', id } as const;
  if (outOfDate) {
    const was = governing ? ` On the old values, ${checkAt(governing)} governed.` : '';
    const text = `Out of date: a value that it draws on has changed.${was}`;
    return point(title, text, { tone: isFailing(calculation) ? 'danger' : 'warning', link });
  }
  if (!governing) return point(title, 'Has no checks.', { link });
  return point(title, `${governing.pass ? 'Passes with' : 'Fails on'} ${checkAt(governing)}.`, {
    tone: governing.pass ? 'success' : 'danger',
    link,
  });
}

export const isOverrun = ({ variance }: BudgetFigures) => Big(variance).lt(0);

export function leastLeftFirst(lines: BudgetLine[]) {
  return lines.toSorted((a, b) => Big(a.variance).cmp(b.variance));
}

/** `£10.00 over budget, with £110.00 committed or spent against £100.00` */
export function budgetVerdict(figures: BudgetFigures, { money }: ProjectWording) {
  const margin = money(toAmount(Big(figures.variance).abs()));
  const side = isOverrun(figures) ? 'over' : 'under';
  return `${margin} ${side} budget, with ${money(figures.used)} committed or spent against ${money(figures.budget)}`;
}

export function budgetPoint(line: BudgetLine, words: ProjectWording) {
  const text = line.isBudgeted
    ? budgetVerdict(line, words)
    : `${words.money(line.used)} committed or spent, with no budget`;
  return point(`${line.costCode} ${line.name}`.trim(), `${text}.`, {
    tone: isOverrun(line) ? 'danger' : 'success',
    link: { to: 'budget' },
  });
}

export function reviewPoint({ imported, flagged }: BoqTallies, { counted, money }: ProjectWording) {
  const waiting = `${counted(imported.count, 'row awaits', 'rows await')} review, worth ${money(imported.amount)}.`;
  const doubts = ` The bill has ${counted(flagged.count, 'flagged row', 'flagged rows')}.`;
  return point('Bill of quantities', waiting + (flagged.count > 0 ? doubts : ''), {
    tone: 'warning',
    link: { to: 'boq' },
  });
}

export function bidPrice(
  { total, levelledTotal, missingCount }: QuotationSummary,
  { counted, money }: ProjectWording,
) {
  if (missingCount === 0) return money(total);
  const gaps = counted(missingCount, 'line', 'lines');
  return `${money(levelledTotal)} levelled (${money(total)} quoted, ${gaps} not priced)`;
}

/** `bids` come by rank. One that was rejected is no longer on offer, however low. */
function contest(bids: QuotationSummary[], words: ProjectWording) {
  const [leader, next] = bids.filter(({ status }) => status !== 'rejected');
  const [lowest] = bids;
  if (!lowest) return 'It has no quotations.';
  const lowestOffer = `${lowest.supplierName} at ${bidPrice(lowest, words)}`;
  if (!leader) return `Every quotation was rejected. The lowest was ${lowestOffer}.`;

  const price = bidPrice(leader, words);
  const isUndercut = Big(lowest.levelledTotal).lt(leader.levelledTotal);
  const undercut = isUndercut ? ` ${lowestOffer} was lower, but was rejected.` : '';
  if (leader.status === 'accepted') {
    return `Awarded to ${leader.supplierName} at ${price}.${undercut || ' None was lower.'}`;
  }
  if (!next) return `${leader.supplierName} has the only open quotation, at ${price}.${undercut}`;

  const gap = Big(next.levelledTotal).minus(leader.levelledTotal);
  const lead = gap.eq(0) ? 'equal to' : `${words.money(toAmount(gap))} below`;
  const rival = `${next.supplierName} at ${bidPrice(next, words)}`;
  return `${leader.supplierName} is lowest at ${price}. That is ${lead} ${rival}.${undercut}`;
}

export function awaitsDecision({ quotations }: PackageSummary) {
  return quotations.some(({ status }) => status === 'received');
}

export function undecidedFirst(packages: PackageSummary[]) {
  return packages.toSorted((a, b) => Number(awaitsDecision(b)) - Number(awaitsDecision(a)));
}

export function packagePoint(
  { id, name, quotations: bids }: PackageSummary,
  words: ProjectWording,
) {
  return point(name, contest(bids, words), { link: { to: 'package', id } });
}
