import type { CostItem } from '@quoin/contract/costs';
import {
  bookPricedItems,
  type BookChange,
  type EstimateLine,
  type ItemChoice,
  type PricedItem,
} from '@quoin/contract/estimateLines';
import { toPlainDecimal } from '../money';

/** What a line keeps of its cost item. */
export type ItemCopy = Omit<PricedItem, 'rate' | 'ownRate' | 'bookChange'>;

/** The cost items that some lines name, or could be repriced from. */
export interface NamedItems {
  /** As the project's book has them now. */
  today: CostItem[];
  /** Earlier editions, and items of other books, that were seen. */
  seen?: CostItem[];
  /** As the project last took them, for lines that do not say which edition was seen. */
  lastUsed?: ItemCopy[];
}

const NOT_IN_BOOK = 'is not in the project’s cost book';

function copyOf({
  id,
  edition,
  code,
  description,
  unit,
  rate,
  rateDate,
  status,
}: CostItem): ItemCopy {
  const isPriced = status === 'priced';
  const bookRate = isPriced ? toPlainDecimal(rate) : null;
  return {
    costItemId: id,
    edition,
    code,
    description,
    unit,
    bookRate,
    rateDate: isPriced ? rateDate : null,
  };
}

/** Decides which state of a cost item a line takes, and how the book has moved from it. */
export function openItems({ today, seen = [], lastUsed = [] }: NamedItems) {
  const current = today.map(copyOf);
  const byId = new Map(current.map((item) => [item.costItemId, item]));
  const byCode = new Map(today.map((item) => [item.code, item]));
  const used = new Map(lastUsed.map((item) => [item.costItemId, item]));
  const states = [...seen.map(copyOf), ...current];
  const byEdition = new Map(states.map((item) => [`${item.costItemId} ${item.edition}`, item]));
  const byUnit = new Map(
    [...lastUsed, ...states].map((item) => [`${item.costItemId} ${item.unit}`, item]),
  );

  /** Two books can use one code for different work, so across books the words must agree too. */
  function counterpart(kept: ItemCopy) {
    const item = byCode.get(kept.code);
    const isSame = item?.id === kept.costItemId || item?.description === kept.description;
    return isSame && item?.status === 'priced' ? item : undefined;
  }

  function changeFrom(kept: PricedItem): BookChange | null {
    const item = counterpart(kept);
    if (!item) return { kind: 'missing' };
    const { id: costItemId, edition, unit, rateDate } = item;
    const rate = toPlainDecimal(item.rate);
    if (unit === kept.unit && rate === kept.rate) return null;
    return {
      kind: unit === kept.unit ? 'rate' : 'unit',
      costItemId,
      edition,
      unit,
      rate,
      rateDate,
    };
  }

  return {
    /** The item as it was seen, or why it cannot be had. `kept` is what the line last saved. */
    take({ costItemId = '', edition, unit }: ItemChoice, kept?: ItemCopy): ItemCopy | string {
      const isKept = kept?.costItemId === costItemId && (edition ?? kept.edition) === kept.edition;
      if (isKept) return kept;
      if (edition !== undefined) return byEdition.get(`${costItemId} ${edition}`) ?? NOT_IN_BOOK;

      const newest = byId.get(costItemId) ?? used.get(costItemId);
      if (!newest) return NOT_IN_BOOK;
      const isInDoubt = newest.unit !== (used.get(costItemId) ?? newest).unit;
      const doubt = `is now measured in ${newest.unit || 'no unit'}, so its quantity may not fit`;
      return byUnit.get(`${costItemId} ${unit}`) ?? (isInDoubt ? doubt : newest);
    },

    /** Today's rate, where the book still prices the same work in the same unit. */
    repriced(kept: ItemCopy) {
      const item = counterpart(kept);
      return item?.unit === kept.unit ? copyOf(item) : kept;
    },

    /** Sets `bookChange` wherever a book's rate is charged. */
    flag(line: EstimateLine): EstimateLine {
      const charged = bookPricedItems(line);
      const flagged = <Item extends PricedItem>(item: Item) => {
        const bookChange = charged.includes(item) && changeFrom(item);
        return bookChange ? { ...item, bookChange } : item;
      };
      return line.buildUp.length > 0
        ? { ...line, buildUp: line.buildUp.map(flagged) }
        : flagged(line);
    },
  };
}

export type BookItems = ReturnType<typeof openItems>;
