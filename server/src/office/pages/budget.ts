import { MAX_BUDGET_LINES } from '@quoin/contract/budget';
import { writeForTyping } from '@quoin/contract/decimalText';
import { withMoves } from '@quoin/contract/forecast';
import { getCostReport, postBudgetImport } from '../../budget/fileRoutes';
import { getBudget, postCostCodeMerge } from '../../budget/routes';
import { readWeeks } from '../../budget/weeks';
import { ApiError, notFound } from '../../http/errors';
import { foldName } from '../../procurement/names';
import { approvers, members, PROJECT, type ProjectVisit } from '../audiences';
import { changeBudgetLines, removeBudgetLine, setToComplete } from '../budgetChanges';
import { markOf, type mergeBudget } from '../budgetMerge';
import { download } from '../download';
import { blameRows, readNumbers, type Texts } from '../forms';
import { importPages } from '../imports/importPages';
import { page } from '../page';

const SPARE_ROWS = 5;

/** For each cost code that an earlier line spells in another way, that line's code. */
function twinsAmong(lines: { costCode: string }[]) {
  const firsts = new Map<string, string>();
  const twins = new Map<string, string>();
  for (const { costCode } of lines) {
    const first = firsts.get(foldName(costCode));
    if (first) twins.set(costCode, first);
    else firsts.set(foldName(costCode), costCode);
  }
  return twins;
}

export const budget = page({
  path: `${PROJECT}/budget`,
  audience: members,
  view: 'budget',
  async load({ call, project, services: { db } }) {
    const held = await call(getBudget, project.id);
    const weeks = withMoves(await readWeeks({ db, projectId: project.id }));
    return { budget: held, weeks, twins: twinsAmong(held.lines) };
  },
});

export const costReport = download(getCostReport);

export const importBudget = importPages({
  path: `${PROJECT}/budget/import`,
  audience: approvers,
  view: 'budget',
  route: postBudgetImport,
  fields: ['code', 'description', 'amount'],
  target: ({ project }) => project.id,
  load: () => ({}),
  outcome: ({ home, write: { count, money } }, { changes, budgetAfter }) => ({
    to: `${home}/budget`,
    notice: `The budget is now ${money(budgetAfter)}, with ${count(changes.length, 'line')} changed.`,
  }),
});

/** The numbers of a form's rows, in order. */
function rowsOf(typed: Texts) {
  return Object.keys(typed)
    .filter((name) => name.startsWith('costCode.'))
    .map((_name, row) => row);
}

async function storedValues({ call, project, locale }: ProjectVisit) {
  const { lines } = await call(getBudget, project.id);
  const budgeted = lines.filter(({ isBudgeted }) => isBudgeted);
  return Object.fromEntries(
    budgeted.flatMap((line, row) => [
      [`costCode.${row}`, line.costCode],
      [`name.${row}`, line.name],
      [`budget.${row}`, writeForTyping(line.budget, locale)],
      [`mark.${row}`, markOf(line)],
    ]),
  );
}

/** Says at each clashing row what the other person saved, and marks that as now seen. */
function showClashes({ write: { money } }: ProjectVisit, typed: Texts, rows: number[]) {
  return (error: unknown): never => {
    if (!(error instanceof ApiError && error.details.clashes)) throw error;
    const clashes = error.details.clashes as ReturnType<typeof mergeBudget>['clashes'];
    error.details.fields = {};
    for (const { index, theirs } of clashes) {
      typed[`mark.${rows[index]}`] = markOf(theirs);
      error.details.fields[`budget.${rows[index]}`] = theirs
        ? `Now saved as ${[theirs.name, money(theirs.budget)].filter(Boolean).join(', ')}.`
        : 'This line has been removed.';
    }
    throw error;
  };
}

export const editBudget = page({
  path: `${PROJECT}/budget/edit`,
  audience: approvers,
  view: 'editBudget',
  async load(visit, typed) {
    const values: Texts = typed ?? (await storedValues(visit));
    const spare = !typed || typed.intent === 'more' ? SPARE_ROWS : 0;
    const length = Math.min(rowsOf(values).length + spare, MAX_BUDGET_LINES);
    return { values, rows: Array.from({ length }, (_, row) => row) };
  },
  async submit(visit, typed) {
    if (typed.intent === 'more') return undefined;
    const rows = rowsOf(typed).filter((row) =>
      ['costCode', 'name', 'budget'].some((field) => typed[`${field}.${row}`]?.trim()),
    );
    const amountFields = rows.map((row) => `budget.${row}`);
    const amounts = readNumbers(typed, amountFields, visit.locale, visit.project.currency);
    const lines = rows.map((row) => ({
      costCode: typed[`costCode.${row}`],
      name: typed[`name.${row}`],
      budget: amounts[`budget.${row}`],
    }));
    const marks = rows.map((row) => typed[`mark.${row}`] ?? '');
    await visit
      .call(changeBudgetLines, visit.project.id, { body: { lines, marks } })
      .catch(blameRows(rows))
      .catch(showClashes(visit, typed, rows));
    return { to: `${visit.home}/budget`, notice: 'The budget is saved.' };
  },
});

async function lineAskedFor({ call, project, query }: ProjectVisit) {
  const { lines } = await call(getBudget, project.id);
  const line = lines.find(({ costCode, isBudgeted }) => isBudgeted && costCode === query.costCode);
  if (!line) throw notFound('The budget has no such line.');
  return line;
}

export const forecastLine = page({
  path: `${PROJECT}/budget/forecast`,
  audience: approvers,
  view: 'forecastLine',
  async load(visit, typed) {
    const line = await lineAskedFor(visit);
    const { typedToComplete, expected } = line;
    const toComplete = typedToComplete ? writeForTyping(line.toComplete, visit.locale) : '';
    return { line, values: { toComplete, ...typed, expected, seen: typedToComplete ?? '' } };
  },
  async submit({ call, project, query, home, locale }, typed) {
    const { toComplete } = typed.toComplete?.trim()
      ? readNumbers(typed, ['toComplete'], locale, project.currency)
      : { toComplete: null };
    await call(setToComplete, project.id, {
      body: { ...typed, costCode: query.costCode, toComplete },
    });
    return { to: `${home}/budget`, notice: 'The forecast is saved.' };
  },
});

export const removeLine = page({
  path: `${PROJECT}/budget/remove`,
  audience: approvers,
  view: 'confirm',
  async load(visit) {
    const { home, write } = visit;
    const line = await lineAskedFor(visit);
    const amount = write.money(line.budget);
    const confirm = {
      question: `Remove budget line ${line.costCode}?`,
      consequence: `Its ${amount} leaves the budget. Orders and expenses under this cost code stay, and show as having no budget.`,
      button: 'Remove line',
      from: 'budget',
    };
    return { confirm, back: `${home}/budget` };
  },
  async submit({ call, project, query, home }) {
    await call(removeBudgetLine, project.id, { body: query });
    return { to: `${home}/budget`, notice: 'The budget line is removed.' };
  },
});

export const mergeCodes = page({
  path: `${PROJECT}/budget/merge`,
  audience: approvers,
  view: 'confirm',
  async load({ call, project, query: { from = '', into }, home }) {
    const { lines } = await call(getBudget, project.id);
    if (!into || twinsAmong(lines).get(from) !== into) throw notFound('There is nothing to merge.');
    const confirm = {
      question: `Merge ${from} into ${into}?`,
      consequence: `All that is under ${from} moves to ${into}, and their budgets are added together. This cannot be undone.`,
      button: 'Merge cost codes',
      from: 'budget',
    };
    return { confirm, back: `${home}/budget` };
  },
  async submit({ call, project, query, home }) {
    await call(postCostCodeMerge, project.id, { body: query });
    return { to: `${home}/budget`, notice: 'The cost codes are merged.' };
  },
});
