import type { Expense as ExpenseReply, ExpenseQuery, NewExpense } from '@quoin/contract/budget';
import { budgetLineKind, purchaseOrderKind } from '@quoin/contract/records';
import { refusedField } from '../http/errors';
import { pageBy } from '../http/paging';
import { logChange, logDeed, logRemark } from '../log/notes';
import { toAmount } from '../money';
import { latestCorrections, recordCorrection } from '../procurement/corrections';
import { isSameName } from '../procurement/names';
import type { Scope, WriteScope } from '../procurement/scope';
import { spellCostCode } from './costCodes';
import { Expense, PurchaseOrder } from './models';

const WITH_NAMES = {
  include: [
    { association: 'creator', attributes: ['displayName'] },
    { association: 'purchaseOrder', attributes: ['number'] },
  ],
  raw: true,
  nest: true,
};

async function expensePresenter(scope: Scope, expenses: Expense[]) {
  const voided = expenses.filter(({ status }) => status === 'void');
  const endings = await latestCorrections(scope, voided);
  return (expense: Expense): ExpenseReply => ({
    id: expense.id,
    projectId: expense.projectId,
    costCode: expense.costCode,
    description: expense.description,
    amount: expense.amount,
    purchaseOrderId: expense.purchaseOrderId,
    purchaseOrderNumber: expense.purchaseOrder?.number ?? null,
    status: expense.status,
    createdByName: expense.creator.displayName,
    createdAt: expense.createdAt.toISOString(),
    ending: endings.get(expense.id) ?? null,
  });
}

async function readExpense(scope: Scope, id: string) {
  const { transaction } = scope;
  const expense = await Expense.findByPk(id, { ...WITH_NAMES, rejectOnEmpty: true, transaction });
  return (await expensePresenter(scope, [expense]))(expense);
}

export async function listExpenses(scope: Scope, { costCode, ...query }: ExpenseQuery) {
  const page = pageBy('position', 'DESC', query);
  const rows = await Expense.findAll({
    ...WITH_NAMES,
    ...page.where({ projectId: scope.projectId, ...(costCode && { costCode }) }),
  });
  return page.of(rows, await expensePresenter(scope, rows));
}

async function codeOfOrder({ projectId, transaction }: WriteScope, id: string, costCode: string) {
  const order = await PurchaseOrder.findOne({ where: { id, projectId }, raw: true, transaction });
  if (!order) throw refusedField('purchaseOrderId', `This project has no purchase order ${id}.`);
  if (order.status === 'void') {
    const message = `Purchase order ${order.number} is void, so it takes no expenses.`;
    throw refusedField('purchaseOrderId', message);
  }
  // Under two codes, the same money would be a commitment of one and an actual of the other.
  if (!isSameName(order.costCode, costCode)) {
    const message = `Purchase order ${order.number} has the cost code ${order.costCode}, and its expenses must too.`;
    throw refusedField('costCode', message);
  }
  return order.costCode;
}

const expensesOf = (costCode: string) => ({ type: 'expenses', id: costCode });

function logSpending(scope: WriteScope, { purchaseOrderId }: Pick<NewExpense, 'purchaseOrderId'>) {
  logChange(scope, budgetLineKind);
  if (purchaseOrderId) logChange(scope, purchaseOrderKind, [purchaseOrderId]);
}

export async function enterExpense(scope: WriteScope, values: NewExpense) {
  const { projectId, userId, transaction } = scope;
  const costCode = values.purchaseOrderId
    ? await codeOfOrder(scope, values.purchaseOrderId, values.costCode)
    : await spellCostCode(scope, values.costCode);
  const amount = toAmount(values.amount);
  const { id } = await Expense.create(
    { ...values, projectId, costCode, amount, status: 'entered', createdBy: userId },
    { transaction },
  );
  const entry = amount.startsWith('-') ? 'a credit' : 'an expense';
  logDeed(scope, `entered ${entry} under cost code ${costCode}`, expensesOf(costCode));
  logRemark(scope, values.description);
  logSpending(scope, values);
  return readExpense(scope, id);
}

export async function setExpenseStatus(scope: WriteScope, id: string, status: Expense['status']) {
  const expense = await readExpense(scope, id);
  const { purchaseOrderId, costCode, description } = expense;
  if (expense.status === status) return expense;
  if (purchaseOrderId && status === 'entered') await codeOfOrder(scope, purchaseOrderId, costCode);
  await Expense.update({ status }, { where: { id }, transaction: scope.transaction });
  const action = status === 'void' ? 'voided' : 'restored';
  await recordCorrection(
    scope,
    { recordId: id, action, subject: `The expense ${description}` },
    expensesOf(costCode),
  );
  logSpending(scope, expense);
  return readExpense(scope, id);
}
