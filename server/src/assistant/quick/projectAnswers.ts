import type { Point, RecordLink } from '@quoin/contract/assistant';
import { worstFirst } from '@quoin/contract/forecast';
import { readBudget } from '../../budget/budget';
import { summariseBills } from '../../procurement/bills';
import { readPackages } from '../../procurement/packages';
import { paragraph, point, type Answer, type Subject } from '../answer';
import {
  awaitsDecision,
  budgetPoint,
  budgetVerdict,
  calculationPoint,
  isFailing,
  isOverrun,
  mostUtilisedFirst,
  packagePoint,
  readCalculations,
  readProject,
  reviewPoint,
  undecidedFirst,
} from '../projectFacts';
import { listed, type Wording } from '../wording';

const MOST_POINTS = 8;
const MOST_POINTS_OF_A_KIND = 4;

/** The first few, and a link to the list that has the rest. */
function firstOf(points: Point[], most: number, link: RecordLink) {
  if (points.length <= most + 1) return points;
  return [
    ...points.slice(0, most),
    point(`And ${points.length - most} others`, `See the ${link.to}.`, { link }),
  ];
}

export async function needsAttention(subject: Subject): Promise<Answer> {
  const [{ words }, calculations, budget, packages, { tallies }] = await Promise.all([
    readProject(subject),
    readCalculations(subject),
    readBudget(subject),
    readPackages(subject),
    summariseBills(subject),
  ]);
  const failing = mostUtilisedFirst(calculations.filter(isFailing));
  const stale = calculations.filter(({ outOfDate }) => outOfDate);
  const doubtful = [...new Set([...failing, ...stale])].map((it) => calculationPoint(it, words));
  const overruns = worstFirst(budget.lines.filter(isOverrun)).map((line) =>
    budgetPoint(line, words),
  );
  const undecided = packages
    .filter(awaitsDecision)
    .map((one): Point => ({ ...packagePoint(one, words), tone: 'warning' }));
  const unreviewed = tallies.imported.count;

  const concerns: Parameters<Wording['counted']>[] = [
    [failing.length, 'calculation fails', 'calculations fail'],
    [stale.length, 'calculation is out of date', 'calculations are out of date'],
    [overruns.length, 'cost code is heading over budget', 'cost codes are heading over budget'],
    [undecided.length, 'package awaits a decision', 'packages await a decision'],
    [unreviewed, 'bill row awaits review', 'bill rows await review'],
  ];
  const summary =
    listed(concerns.filter(([count]) => count > 0).map((concern) => words.counted(...concern))) ||
    'Nothing needs attention: no calculation fails, no cost code is heading over budget, and no quotation or bill row awaits a decision';
  return {
    blocks: [
      paragraph(`${summary}.`),
      ...firstOf(doubtful, MOST_POINTS_OF_A_KIND, { to: 'calculations' }),
      ...firstOf(overruns, MOST_POINTS_OF_A_KIND, { to: 'budget' }),
      ...firstOf(undecided, MOST_POINTS_OF_A_KIND, { to: 'quotations' }),
      ...(unreviewed > 0 ? [reviewPoint(tallies, words)] : []),
    ],
  };
}

export async function budgetOverruns(subject: Subject): Promise<Answer> {
  const [{ words }, budget] = await Promise.all([readProject(subject), readBudget(subject)]);
  const lines = worstFirst(budget.lines);
  const tightest = lines.find(({ isBudgeted }) => isBudgeted) ?? lines[0];
  if (!tightest) return { blocks: [paragraph('This project has no budget or spending yet.')] };

  const overall = `The project as a whole is ${budgetVerdict(budget.totals, words)}.`;
  const overruns = lines.filter(isOverrun).map((line) => budgetPoint(line, words));
  if (overruns.length === 0) {
    const lead = paragraph(
      'No cost code is over budget, or forecast to be.',
      overall,
      'This one is the fullest:',
    );
    return { blocks: [lead, budgetPoint(tightest, words)] };
  }
  return {
    blocks: [
      paragraph(
        `${words.counted(overruns.length, 'cost code is', 'cost codes are')} over budget, or forecast to be.`,
      ),
      ...firstOf(overruns, MOST_POINTS, { to: 'budget' }),
      paragraph(overall),
    ],
  };
}

export async function lowestQuotations(subject: Subject): Promise<Answer> {
  const [{ words }, packages] = await Promise.all([readProject(subject), readPackages(subject)]);
  if (packages.length === 0) return { blocks: [paragraph('This project has no quotations yet.')] };

  const undecided = packages.filter(awaitsDecision).length;
  const hasGaps = packages.some(({ quotations }) =>
    quotations.some(({ missingCount }) => missingCount > 0),
  );
  const points = undecidedFirst(packages).map((one) => packagePoint(one, words));
  return {
    blocks: [
      paragraph(
        undecided > 0
          ? `${words.counted(undecided, 'package awaits', 'packages await')} a decision.`
          : 'Every quotation has been decided.',
        hasGaps &&
          'I compare levelled totals, which fill a line left unpriced with the highest rival rate.',
      ),
      ...firstOf(points, MOST_POINTS, { to: 'quotations' }),
    ],
  };
}
