import type { Point } from '@quoin/contract/assistant';
import type { BoqTallies } from '@quoin/contract/boq';
import type { BudgetFigures } from '@quoin/contract/budget';
import { withValues } from '@quoin/contract/calcInputs';
import type { PackageSummary } from '@quoin/contract/packages';
import { worstFirst } from '@quoin/contract/forecast';
import { readBudget } from '../../budget/budget';
import { findCalculation } from '../../calculations/calculations';
import { calcType } from '@quoin/engine/library';
import { readEstimateSummaries } from '../../estimates/estimates';
import { summariseBills } from '../../procurement/bills';
import { readPackages } from '../../procurement/packages';
import type { Subject } from '../answer';
import {
  bidPrice,
  budgetPoint,
  budgetVerdict,
  calculationPoint,
  isFailing,
  mostUtilisedFirst,
  readCalculations,
  readProject,
  undecidedFirst,
  type ProjectWording,
} from '../projectFacts';
import { quoted, type Briefing, type NamedCalculation } from './briefing';
import type { Section } from './fitting';
import { inputLines } from './inputLines';

const CALCULATIONS_WITH_INPUTS = 2;
const LOWEST_BIDS = 5;

const wordsOf = (text: string) => text.toLowerCase().match(/[\p{L}\p{N}]+/gu) ?? [];

/**
 * Not every record fits, so those whose names share most words with the latest question go first.
 * `questions` are newest first, and the earlier ones break ties.
 */
function namedFirst<Item>(questions: string[], items: Item[], nameOf: (item: Item) => string) {
  const named = items.map((item) => ({ item, words: wordsOf(nameOf(item)), shared: 0 }));
  for (const question of questions.toReversed()) {
    const asked = new Set(wordsOf(question));
    for (const each of named) each.shared = each.words.filter((word) => asked.has(word)).length;
    named.sort((a, b) => b.shared - a.shared);
  }
  return named.map(({ item }) => item);
}

const pointLine = ({ title, text }: Point) => `${quoted(title)}: ${text}`;

function spendingText({ commitments, actuals }: BudgetFigures, { money }: ProjectWording) {
  return `Commitments ${money(commitments)}, actuals ${money(actuals)}.`;
}

function packageLine(summary: PackageSummary, words: ProjectWording) {
  const { name, quotations: bids, recommendedQuotationId } = summary;
  const offers = bids
    .filter(
      ({ id, status }, index) =>
        index < LOWEST_BIDS || status === 'accepted' || id === recommendedQuotationId,
    )
    .map(
      (bid) =>
        `${quoted(bid.supplierName)} ${bidPrice(bid, words)} ${bid.status}${bid.id === recommendedQuotationId ? ', recommended' : ''}`,
    );
  return `${quoted(name)} (${offers.length} of ${bids.length}): ${offers.join('; ')}`;
}

function tallyLines({ all, imported, ...others }: BoqTallies, { money }: ProjectWording) {
  return Object.entries({ 'in all': all, 'awaiting review': imported, ...others })
    .filter(([, { count }]) => count > 0)
    .map(([status, { count, amount }]) => `${count} ${status}, worth ${money(amount)}`);
}

async function inputsSection({ id, ref }: NamedCalculation): Promise<Section> {
  const { title, type, inputValues, links } = await findCalculation(id);
  const { inputs, scope } = calcType(type);
  return {
    heading: `Inputs of ${ref} ${quoted(title)} (${scope.name})`,
    lines: inputLines(withValues(inputs, inputValues), links),
    share: 0.25,
  };
}

export async function projectBriefing(subject: Subject, questions: string[]): Promise<Briefing> {
  const [{ name, code, words }, listed, budget, tendered, bills, estimates] = await Promise.all([
    readProject(subject),
    readCalculations(subject),
    readBudget(subject),
    readPackages(subject),
    summariseBills(subject),
    readEstimateSummaries(subject, subject.projectId),
  ]);
  const numbered = listed.map((calculation, index) => ({ ...calculation, ref: `C${index + 1}` }));
  const calculations = namedFirst(questions, mostUtilisedFirst(numbered), (it) => it.title);
  const failing = calculations.filter(isFailing);
  const stale = calculations.filter(({ outOfDate }) => outOfDate);
  const packages = namedFirst(questions, undecidedFirst(tendered), (it) => it.name);
  const costCodes = namedFirst(
    questions,
    worstFirst(budget.lines),
    (it) => `${it.costCode} ${it.name}`,
  );

  return {
    topic: `the project ${quoted(name)} (${quoted(code)})`,
    calculations,
    sections: [
      ...(await Promise.all(calculations.slice(0, CALCULATIONS_WITH_INPUTS).map(inputsSection))),
      { heading: 'Bill of quantities rows', lines: tallyLines(bills.tallies, words), share: 0.3 },
      {
        heading: 'Estimates',
        lines: namedFirst(questions, estimates, (it) => it.name).map(
          (it) => `${quoted(it.name)}: ${words.money(it.total)}`,
        ),
        share: 0.15,
      },
      {
        heading: 'Quotations by package, lowest first',
        lines: packages.map((it) => packageLine(it, words)),
        share: 0.4,
      },
      {
        heading: `Budget: ${budgetVerdict(budget.totals, words)}. ${spendingText(budget.totals, words)}`,
        lines: costCodes.map(
          (it) => `${pointLine(budgetPoint(it, words))} ${spendingText(it, words)}`,
        ),
        share: 0.55,
      },
      {
        heading: `Calculations: ${calculations.length}, of which ${failing.length} fail and ${stale.length} are out of date`,
        lines: calculations.map((it) => `${it.ref} ${pointLine(calculationPoint(it, words))}`),
        share: 1,
      },
    ],
  };
}
