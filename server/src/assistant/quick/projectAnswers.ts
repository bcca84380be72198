import { worstFirst } from '@quoin/contract/forecast';
import { readBudget } from '../../budget/budget';
import { readPackages } from '../../procurement/packages';
import { firstOf, paragraph, type Answer, type Subject } from '../answer';
import {
  awaitsDecision,
  budgetPoint,
  budgetVerdict,
  isOverrun,
  packagePoint,
  readProject,
  undecidedFirst,
} from '../projectFacts';

const MOST_POINTS = 8;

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
      ...firstOf(overruns, MOST_POINTS, 'budget'),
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
      ...firstOf(points, MOST_POINTS, 'quotations'),
    ],
  };
}
