import { explainRecommendation } from '@quoin/contract/awardWords';
import { isUncoded, type BudgetLine, type ForecastFigures } from '@quoin/contract/budget';
import { isForecastOver } from '@quoin/contract/forecast';
import { undecidedIn } from '@quoin/contract/inboxRules';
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

/** A pending omission can bring the forecast back under a budget that is overspent today. */
export const isOverrun = (figures: ForecastFigures) =>
  isForecastOver(figures) || Big(figures.variance).lt(0);

/** `forecast £10.00 over budget, at £110.00 against £100.00, with £60.00 committed or spent` */
export function budgetVerdict(figures: ForecastFigures, { money }: ProjectWording) {
  const { budget, used, forecast, forecastVariance } = figures;
  const margin = Big(forecastVariance).abs();
  const outcome = margin.eq(0)
    ? `at its budget of ${money(budget)}`
    : `${money(toAmount(margin))} ${isForecastOver(figures) ? 'over' : 'under'} budget, at ${money(forecast)} against ${money(budget)}`;
  return `forecast ${outcome}, with ${money(used)} committed or spent`;
}

function lineVerdict(line: BudgetLine, words: ProjectWording) {
  if (line.isBudgeted) return `It is ${budgetVerdict(line, words)}`;
  const forecast = words.money(line.forecast);
  return isUncoded(line)
    ? `Packages worth ${forecast}, of which other codes’ unspent budget meets ${words.money(line.metByOtherCodes)}`
    : `It is forecast at ${forecast}, with no budget`;
}

export function budgetPoint(line: BudgetLine, words: ProjectWording) {
  return point(`${line.costCode} ${line.name}`.trim(), `${lineVerdict(line, words)}.`, {
    tone: isOverrun(line) ? 'danger' : 'success',
    link: { to: 'budget' },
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

export const awaitsDecision = (summary: PackageSummary) => undecidedIn(summary).length > 0;

export function undecidedFirst(packages: PackageSummary[]) {
  return packages.toSorted((a, b) => Number(awaitsDecision(b)) - Number(awaitsDecision(a)));
}

/** Nothing once a package is decided. */
function recommendation(summary: PackageSummary, words: ProjectWording) {
  if (!awaitsDecision(summary)) return '';
  const running = summary.quotations.filter(({ status }) => status !== 'rejected');
  const chosen = running.find(({ id }) => id === summary.recommendedQuotationId);
  if (chosen && chosen === running[0]) return `${chosen.supplierName} is recommended.`;
  const why = explainRecommendation(summary, { money: words.money, rate: words.money });
  return chosen
    ? `${chosen.supplierName} is recommended, at ${bidPrice(chosen, words)}. ${why}`
    : `None is recommended yet. ${why}`;
}

export function packagePoint(summary: PackageSummary, words: ProjectWording) {
  const { id, name, quotations: bids } = summary;
  const text = `${contest(bids, words)} ${recommendation(summary, words)}`.trim();
  return point(name, text, { link: { to: 'package', id } });
}
