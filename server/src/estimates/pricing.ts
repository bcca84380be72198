import { netQuantity, withWaste, type DimensionRow } from '@quoin/contract/dimensions';
import {
  netQuantityProblem,
  SUM_UNIT,
  type BuildUpPart,
  type EstimateLine,
  type ItemChoice,
  type LineRequest,
  type PricedItem,
} from '@quoin/contract/estimateLines';
import type { EstimatePreviewRequest } from '@quoin/contract/estimates';
import Big from 'big.js';
import { refusedFields } from '../http/errors';
import { lineTotal, toPlainDecimal } from '../money';
import type { BookItems, ItemCopy } from './bookItems';
import { openMeasurements } from './measuredRows';

export type Content = Pick<EstimatePreviewRequest, 'id' | 'sections' | 'lines' | 'reprice'>;

function ownItem({ description = '', unit = SUM_UNIT }: ItemChoice): ItemCopy {
  return {
    costItemId: null,
    edition: null,
    code: '',
    description,
    unit,
    bookRate: null,
    rateDate: null,
  };
}

/** The exact sum of the parts, rounded once. */
function builtUpRate(parts: BuildUpPart[]) {
  const sum = parts.reduce((rate, part) => rate.plus(Big(part.quantity).times(part.rate)), Big(0));
  return sum.round(4, Big.roundHalfUp).toFixed();
}

/** The row as it reads after being stored, so that an unchanged one compares equal. */
function withoutBlanks(row: DimensionRow): DimensionRow {
  return Object.fromEntries(Object.entries(row).filter(([, value]) => value !== undefined));
}

/** What the request's own schema could not know, until its rows had their measurements' figures. */
function measuredProblem(rows: DimensionRow[]) {
  const taken = rows.filter((row) => row.measurementId);
  if (taken.some((row) => !row.measured)) return 'This project has no such measurement.';
  return taken.length > 0 ? netQuantityProblem(rows) : undefined;
}

/**
 * Gives each line its quantity, rate and total. A book item is charged as it was seen: as `saved`
 * has it under the same line, or as the edition that the line names.
 */
export function priceLines(
  content: Content,
  saved: EstimateLine[],
  book: BookItems,
  measurements = openMeasurements([]),
) {
  const savedById = new Map(saved.map((line) => [line.id, line]));
  const sectionIds = new Set(content.sections?.map(({ id }) => id));
  const faults: [field: string, message: string][] = [];

  function priceLine(line: LineRequest, index: number): EstimateLine {
    const before = savedById.get(line.id);
    const refuse = (field: string, fault: string) =>
      faults.push([`lines.${index}.${field}`, `The item on line ${index + 1} ${fault}.`]);

    function priceItem(
      choice: ItemChoice,
      at: string,
      kept?: ItemCopy,
      built?: string,
    ): PricedItem {
      const ownRate = choice.ownRate === undefined ? null : toPlainDecimal(choice.ownRate);
      const given = built ?? ownRate;
      let item = choice.costItemId ? book.take(choice, kept) : ownItem(choice);
      if (typeof item === 'string') {
        refuse(`${at}costItemId`, item);
        item = ownItem(choice);
      } else if (given === null) {
        if (content.reprice) item = book.repriced(item);
        if (item.bookRate === null)
          refuse(`${at}ownRate`, 'has no rate in the cost book, so it needs one of its own');
      }
      const { costItemId, edition, code, unit, bookRate, rateDate } = item;
      // A new rate for the same item leaves the words that the estimate was written in.
      const { description } =
        costItemId && kept?.costItemId === costItemId && kept.unit === unit ? kept : item;
      const rate = given ?? bookRate ?? '0';
      return {
        costItemId,
        edition,
        code,
        description,
        unit,
        rate,
        ownRate,
        bookRate,
        rateDate,
        bookChange: null,
      };
    }

    if (line.sectionId && !sectionIds.has(line.sectionId)) {
      refuse('sectionId', 'is in a section that the estimate does not have');
    }
    const buildUp = (line.buildUp ?? []).map((part, place) => {
      const kept = before?.buildUp.find(({ costItemId }) => costItemId === part.costItemId);
      const quantity = toPlainDecimal(part.quantity);
      return { kind: part.kind, quantity, ...priceItem(part, `buildUp.${place}.`, kept) };
    });
    const item = priceItem(line, '', before, buildUp.length > 0 ? builtUpRate(buildUp) : undefined);
    const dimensions = (line.dimensions ?? []).map((row) =>
      withoutBlanks(measurements.take(row, before?.dimensions)),
    );
    const problem = measuredProblem(dimensions);
    if (problem) faults.push([`lines.${index}.dimensions`, `Line ${index + 1}: ${problem}`]);
    const quantity =
      dimensions.length > 0 ? netQuantity(dimensions) : toPlainDecimal(line.quantity ?? 1);
    const wastePercent = line.wastePercent ? toPlainDecimal(line.wastePercent) : null;
    const grossQuantity = wastePercent ? withWaste(quantity, wastePercent) : quantity;
    return {
      id: line.id,
      estimateId: content.id,
      sectionId: line.sectionId ?? null,
      kind: line.kind ?? 'measured',
      ...item,
      quantity,
      dimensions,
      wastePercent,
      grossQuantity,
      buildUp,
      lineTotal: lineTotal(grossQuantity, item.rate),
      note: line.note || null,
    };
  }

  const lines = content.lines.map(priceLine);
  if (faults.length > 0) throw refusedFields(faults);
  return lines;
}
