import { groupBySection } from '@quoin/contract/estimates';
import type { Markup } from '@quoin/contract/markups';
import type { Row } from 'write-excel-file/node';
import { BOLD, percentage, text } from '../../workbook/cells';
import { computed, rounded, subtotal } from '../../workbook/formulas';
import type { Sheet } from '../../workbook/sheets';

// An estimate's sheet and a quote's both have the description in B, the quantity in C, the rate
// in E and the amount in F.

interface Priced<Line> {
  sections: { id: string; name: string; costCode?: string | null; subtotal: string }[];
  lines: Line[];
}

interface Sums {
  subtotal: string;
  markups: Markup[];
  total: string;
}

export const amountCell = (row: number, lineTotal: string) =>
  computed(rounded(`C${row}*E${row}`, 7, 2), lineTotal);

function sumRow(label: string, formula: string, amount: string): Row {
  return [null, text(label, BOLD), null, null, null, computed(formula, amount, BOLD)];
}

export function addSections<Line extends { sectionId: string | null }>(
  sheet: Sheet,
  priced: Priced<Line>,
  rowOf: (line: Line, row: number) => Row,
) {
  for (const { section, lines } of groupBySection(priced)) {
    if (section) sheet.add([text(section.costCode ?? null, BOLD), text(section.name, BOLD)]);
    const first = sheet.nextRow();
    for (const line of lines) sheet.add(rowOf(line, sheet.nextRow()));
    if (!section) continue;
    const sum = subtotal('F', first, sheet.nextRow() - 1);
    sheet.add(sumRow(`Total: ${section.name}`, sum, section.subtotal));
  }
}

export function addSums(sheet: Sheet, sums: Sums) {
  const sum = subtotal('F', sheet.headingRow + 1, sheet.add([]));
  const first = sheet.add(sumRow('Subtotal', sum, sums.subtotal));
  const soFar = () => `SUM(F${first}:F${sheet.nextRow() - 1})`;
  for (const { label, kind, percent, amount } of sums.markups) {
    const share = `E${sheet.nextRow()}`;
    const formula = rounded(`${soFar()}*${share}${kind === 'margin' ? `/(1-${share})` : ''}`, 8, 2);
    sheet.add([null, text(label), null, null, percentage(percent), computed(formula, amount)]);
  }
  sheet.add(sumRow('Total', `ROUND(${soFar()},2)`, sums.total));
}
