import type { Point, RecordLink } from '@quoin/contract/assistant';
import type { InboxItem, InboxKind } from '@quoin/contract/inbox';
import { dueAt, mostPressingFirst } from '@quoin/contract/inboxRules';
import { countByKind, describeNeed } from '@quoin/contract/inboxWords';
import { writeCalendarDate } from '../../calendarDate';
import { readOpenItems } from '../../inbox/openItems';
import { firstOf, paragraph, point, type Answer, type List, type Subject } from '../answer';
import {
  calculationPoint,
  isFailing,
  mostUtilisedFirst,
  readCalculations,
  readProject,
  type ProjectWording,
} from '../projectFacts';
import { listed } from '../wording';

const MOST_POINTS_OF_A_KIND = 4;

/** How each kind is counted in a sentence, and the list that holds all of it. */
const KINDS: Record<InboxKind, [one: string, many: string, list: List]> = {
  quotationLapsing: ['quotation is about to lapse', 'quotations are about to lapse', 'quotations'],
  calculationToCheck: ['calculation awaits a check', 'calculations await a check', 'calculations'],
  calculationReturned: ['calculation was returned', 'calculations were returned', 'calculations'],
  calculationOutOfDate: [
    'calculation is out of date',
    'calculations are out of date',
    'calculations',
  ],
  variationToDecide: ['variation awaits a decision', 'variations await a decision', 'variations'],
  packageToDecide: ['package awaits a decision', 'packages await a decision', 'quotations'],
  billRowsToDecide: ['bill row awaits review', 'bill rows await review', 'boq'],
  costCodeOver: [
    'cost code is heading over budget',
    'cost codes are heading over budget',
    'budget',
  ],
  openDefect: ['defect is open', 'defects are open', 'photos'],
};

function linkTo({ kind, record: { id } }: InboxItem): RecordLink {
  const [, , list] = KINDS[kind];
  if (list === 'calculations') return { to: 'calculation', id };
  if (list === 'quotations') return { to: 'package', id };
  return list === 'photos' ? { to: 'photo', id } : { to: list };
}

function itemPoint(item: InboxItem, words: ProjectWording): Point {
  const need = describeNeed(item, { ...words, date: writeCalendarDate });
  return point(item.title, item.remark ? `${need}: ${item.remark}` : `${need}.`, {
    tone: item.kind === 'costCodeOver' ? 'danger' : 'warning',
    link: linkTo(item),
  });
}

/** What fails, and then all that awaits anybody in the project, since a viewer may be asking. */
export async function needsAttention(subject: Subject): Promise<Answer> {
  const { code, words } = await readProject(subject);
  const [calculations, open] = await Promise.all([
    readCalculations(subject),
    readOpenItems(subject, [{ id: subject.projectId, code }]),
  ]);
  const failing = mostUtilisedFirst(calculations.filter(isFailing));
  const items = open.filter(dueAt(Date.now())).sort(mostPressingFirst);

  const concerns = countByKind(items).map(({ kind, count }) => {
    const [one, many, list] = KINDS[kind];
    const points = items.flatMap((item) => (item.kind === kind ? itemPoint(item, words) : []));
    return { clause: words.counted(count, one, many), points, list };
  });
  if (failing.length > 0) {
    concerns.unshift({
      clause: words.counted(failing.length, 'calculation fails', 'calculations fail'),
      points: failing.map((calculation) => calculationPoint(calculation, words)),
      list: 'calculations',
    });
  }

  const summary =
    listed(concerns.map(({ clause }) => clause)) ||
    'Nothing needs attention: no calculation fails, nothing awaits a check or a decision, no cost code is heading over budget, and no defect is open';
  return {
    blocks: [
      paragraph(`${summary}.`),
      ...concerns.flatMap(({ points, list }) => firstOf(points, MOST_POINTS_OF_A_KIND, list)),
    ],
  };
}
