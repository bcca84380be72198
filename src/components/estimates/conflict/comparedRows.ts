import { COST_KIND_NAMES } from '@quoin/contract/estimates';
import type { QuoteDetails } from '@quoin/contract/quotes';
import { CHANGED_BY } from '@/components/sync/changedBy';
import type { ComparedRow } from '@/components/VersionComparison';
import type { Content } from '@/estimates/content';
import { LINE_ASPECTS, type Aspect, type Line } from '@/estimates/line';
import type { Comparison } from '@/estimates/mergeEstimate';
import { joined } from '@/lib/joined';
import type { MergeRow } from '@/sync/merge';
import {
  LINE_KIND_NAMES,
  partText,
  percentText,
  quantityText,
  QUOTE_DETAIL_NAMES,
  quoteDetailText,
  rateText,
  rowText,
  wasteText,
} from '../wording';

interface Words {
  label: string;
  figure?: string;
  note?: string;
}

const MOST_IN_ORDER = 5;

const stacked = (facts: Parameters<typeof joined>[0]) => joined(facts, '\n');

function toRows<Row extends MergeRow<unknown>>(
  rows: Row[],
  write: (value: NonNullable<Row['mine']>, row: Row) => Words,
) {
  return rows.flatMap((row): ComparedRow[] => {
    if (row.change === 'none') return [];
    const [mine, theirs] = [row.mine, row.theirs].map((value) =>
      value ? write(value, row) : undefined,
    );
    const absent = row.base === undefined ? 'Not there' : 'Removed';
    const figureOf = (words?: Words) => (words ? (words.figure ?? '') : absent);
    return [
      {
        key: row.key,
        label: (mine ?? theirs)?.label ?? '',
        mine: figureOf(mine),
        theirs: figureOf(theirs),
        notes: { mine: mine?.note, theirs: theirs?.note },
        changedBy: CHANGED_BY[row.change],
      },
    ];
  });
}

function aspectWords(
  line: Line,
  sectionName: string | undefined,
  currency: string,
): Record<Aspect, Words> {
  const rate = line.buildUp.length > 0 ? null : (line.ownRate ?? line.rate);
  return {
    price: {
      label: 'rate',
      figure: rate === null ? 'Built up' : rateText(rate, currency),
      note: stacked([
        !line.costItemId && line.description,
        line.kind !== 'measured' && LINE_KIND_NAMES[line.kind],
        line.costItemId && line.ownRate && 'Own rate',
        ...line.buildUp.map(
          (part) =>
            `${COST_KIND_NAMES[part.kind]}: ${part.description}, ${partText(part, currency)}`,
        ),
      ]),
    },
    measure: {
      label: 'quantity',
      figure: quantityText(line),
      note: stacked([
        ...line.dimensions.map((row) =>
          joined([row.deduct && 'Deduct', row.label, rowText(row)], ' '),
        ),
        wasteText(line),
      ]),
    },
    note: { label: 'note', note: line.note ?? undefined },
    section: { label: 'section', note: sectionName && `In ${sectionName}` },
  };
}

function markupWords(markups: Content['markups']): Words {
  const listed = markups.map((markup) => `${markup.label} ${percentText(markup)}`);
  return { label: 'Mark-ups', note: stacked(listed) || 'None' };
}

/** What either side changed, with what needs a pick first. */
export function comparedRows({ versions, ...parts }: Comparison, currency: string) {
  const both = [versions.theirs, versions.mine];
  const names = new Map([
    ...both.flatMap(({ sections }) => sections.map(({ id, name }) => [id, name] as const)),
    ...both.flatMap(({ lines }) => lines.map(({ id, description }) => [id, description] as const)),
  ]);

  function lineWords(line: Line, { aspect }: { aspect?: Aspect }): Words {
    const label = joined([line.code, line.description], ' ');
    const words = aspectWords(line, names.get(line.sectionId ?? ''), currency);
    if (aspect) {
      const { figure, note } = words[aspect];
      return {
        label: `${label}: ${words[aspect].label}`,
        figure,
        note: note || (figure ? undefined : 'None'),
      };
    }
    const notes = LINE_ASPECTS.map((each) => words[each].note);
    return { label, figure: words.measure.figure, note: stacked([words.price.figure, ...notes]) };
  }

  /** From the first place at which the two sides part. */
  const orderWords =
    (label: string) =>
    (ids: string[], { mine, theirs }: MergeRow<string[]>): Words => {
      const start = Math.max(
        0,
        mine!.findIndex((id, index) => id !== theirs![index]),
      );
      const shown = ids.slice(start, start + MOST_IN_ORDER);
      return {
        label,
        note: stacked(shown.map((id, index) => `${start + index + 1}. ${names.get(id)}`)),
      };
    };

  const rows = [
    ...toRows(parts.name, (note) => ({ label: 'Name', note })),
    ...toRows(parts.sections, ({ name, costCode }) => ({
      label: `Section ${name}`,
      note: joined([name, costCode]),
    })),
    ...toRows(parts.sectionOrder, orderWords('Order of sections')),
    ...toRows(parts.lines, lineWords),
    ...toRows(parts.lineOrder, orderWords('Order of lines')),
    ...toRows(parts.markups, markupWords),
    ...toRows(parts.quote, (text, { key }) => ({
      label: `Quote: ${QUOTE_DETAIL_NAMES[key as keyof QuoteDetails].toLowerCase()}`,
      note: quoteDetailText(key, text),
    })),
  ];
  const needsPick = ({ changedBy }: ComparedRow) => changedBy === 'both';
  return [...rows.filter(needsPick), ...rows.filter((row) => !needsPick(row))];
}
