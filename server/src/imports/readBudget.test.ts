import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { csvFile } from '../../../test/support/tableFiles';
import { readBudget } from './readBudget';

const HEADER = 'Cost code,Name,Budget';
const read = (lines: string[], options = {}) =>
  readBudget(csvFile(...lines), { currency: 'GBP', dryRun: true, ...options });
const linesOf = ({ lines }) => lines.map(({ costCode, budget }) => `${costCode} ${budget}`);

test('however its sections are totalled, a budget counts each line once', async () => {
  const anySection = fc.array(fc.integer({ min: 1, max: 9_000_000 }), {
    minLength: 2,
    maxLength: 5,
  });
  const anyLayout = fc.constantFrom('plain', 'headings', 'subtotals');
  const pounds = (pence: number[]) => (pence.reduce((a, b) => a + b) / 100).toFixed(2);
  await fc.assert(
    fc.asyncProperty(
      fc.array(anySection, { minLength: 1, maxLength: 4 }),
      anyLayout,
      fc.boolean(),
      async (sections, layout, hasTotal) => {
        const total = pounds(sections.flat());
        const rows = sections.flatMap((section, at) => [
          ...(layout === 'headings' ? [`${at + 1}00,Section,${pounds(section)}`] : []),
          ...section.map(
            (pence, place) => `${at + 1}${place + 1}0,Total station hire,${pounds([pence])}`,
          ),
          ...(layout === 'subtotals' ? [`,Subtotal,${pounds(section)}`] : []),
        ]);
        const closing = hasTotal
          ? [`Total,,${total}`, ',VAT at 20%,7.00', ',Grand total,9.00']
          : [];
        const { report } = await read([HEADER, ...rows, ...closing]);
        assert.deepEqual(
          [report.imported, report.total, report.statedTotal],
          [sections.flat().length, total, hasTotal || layout === 'subtotals' ? total : null],
        );
      },
    ),
    { seed: 22, numRuns: 60 },
  );
});

test('money with no code is shown as left out, and stops the import until that is accepted', async () => {
  const lines = [HEADER, '1,Frame,100', ',Contingency,10', ',Total,110'];
  const { report } = await read(lines);
  assert.deepEqual(
    [report.skipped[0].amount, report.skipped[0].reason, report.difference],
    ['10.00', 'It has no code.', '10.00'],
  );
  await assert.rejects(read(lines, { dryRun: false }), /own total is 110.00/);
});

test('the budget is told from what is spent of it, and two budgets are asked about', async () => {
  const report = ['Code,Trade,Total spent,Budget remaining,Budget (£)', 'G10,Frame,30,70,100'];
  assert.deepEqual(linesOf(await read(report)), ['G10 100.00']);
  const revised = ['Code,Name,Original budget,Revised budget', 'G10,Frame,100,120'];
  await assert.rejects(read(revised), /more than one column could be the budget/);
  assert.deepEqual(linesOf(await read(revised, { columns: { amount: 'Revised budget' } })), [
    'G10 120.00',
  ]);
});

test('a mistyped amount, or one in another currency, is refused at its row', async () => {
  await assert.rejects(read([HEADER, '1,Frame,100', '2,Roof,1O0']), /row 3.*not a number/);
  await assert.rejects(read([HEADER, '1,Frame,€100']), /row 2.*must be in GBP/);
});
