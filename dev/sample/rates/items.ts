import Papa from 'papaparse';
import { BUILDING } from './building';
import { SERVICES } from './services';

export interface InventedItem {
  code: string;
  description: string;
  unit: string;
  category: string;
  rate: number;
  rateDate: string;
}

/** Every combination of a pattern's choices. In `{a|b*1.2|c+5}`, b costs 20% more and c 5 more. */
function expand(pattern: string, rate: number): { description: string; rate: number }[] {
  const [group, choices = ''] = /\{(.*?)\}/.exec(pattern) ?? [];
  if (!group) return [{ description: pattern, rate }];
  return choices.split('|').flatMap((choice) => {
    const [text = '', amount = '0'] = choice.split(/[*+]/);
    const priced = choice.includes('*') ? rate * Number(amount) : rate + Number(amount);
    return expand(pattern.replace(group, text), priced);
  });
}

function firstOfMonth(monthsAgo: number) {
  const now = new Date();
  const first = Date.UTC(now.getUTCFullYear(), now.getUTCMonth() - monthsAgo);
  return new Date(first).toISOString().slice(0, 10);
}

/** A trade is a line `# letter category`, then a line `unit | rate | pattern` for each family. */
export function inventItems(): InventedItem[] {
  const trades = (BUILDING + SERVICES).split('\n# ').slice(1);
  return trades.flatMap((trade, tradeAt) => {
    const [heading = '', ...families] = trade.trim().split('\n');
    return families.flatMap((family, familyAt) => {
      const [unit = '', rate, pattern = ''] = family.split(' | ');
      return expand(pattern, Number(rate)).map((item, at) => ({
        ...item,
        code: `${heading[0]}${10 + 5 * familyAt}.${String(at + 1).padStart(3, '0')}`,
        unit,
        category: heading.slice(2),
        rateDate: firstOfMonth(2 + (tradeAt % 4)),
      }));
    });
  });
}

export function toCsv(items: InventedItem[]) {
  return Papa.unparse({
    fields: ['Code', 'Description', 'Unit', 'Category', 'Rate', 'Rate date'],
    data: items.map(({ code, description, unit, category, rate, rateDate }) => [
      code,
      description,
      unit,
      category,
      rate.toFixed(rate < 1 ? 3 : 2),
      rateDate,
    ]),
  });
}
