import { getOrderPdf } from '../../budget/fileRoutes';
import { Expense, PurchaseOrder } from '../../budget/models';
import {
  getExpenses,
  getOrders,
  patchOrder,
  postExpense,
  postExpenseRestore,
  postExpenseVoid,
  postOrder,
  postOrderClose,
  postOrderReopen,
  postOrderVoid,
} from '../../budget/routes';
import { approvers, members, PROJECT } from '../audiences';
import { costCodeChoices } from '../choices';
import { correction } from '../correction';
import { download } from '../download';
import { readNumbers } from '../forms';
import { orderIssued } from '../orderIssued';
import { page } from '../page';
import { findProjectRecord } from '../projectRecord';
import { openedWith, typedOver } from '../typedOver';

export const orders = page({
  path: `${PROJECT}/orders`,
  audience: members,
  view: 'orders',
  load: async ({ call, project, query }) => ({
    list: await call(getOrders, project.id, { query }),
  }),
});

export const newOrder = page({
  path: `${PROJECT}/orders/new`,
  audience: approvers,
  view: 'newOrder',
  load: async (visit) => ({ costCodes: await costCodeChoices(visit) }),
  async submit(visit, typed) {
    const body = {
      ...typed,
      ...readNumbers(typed, ['amount'], visit.locale, visit.project.currency),
    };
    return orderIssued(visit, await visit.call(postOrder, visit.project.id, { body }));
  },
});

export const editOrder = page({
  path: `${PROJECT}/orders/:id/edit`,
  audience: approvers,
  view: 'editOrder',
  async load(visit, typed) {
    const order = await findProjectRecord(visit, PurchaseOrder);
    const { supplierName, costCode, description } = order;
    return {
      order,
      values: typed ?? openedWith({ supplierName, costCode, description }),
      costCodes: await costCodeChoices(visit),
    };
  },
  async submit(visit, typed) {
    const { id, number } = await findProjectRecord(visit, PurchaseOrder);
    await visit.call(patchOrder, id, { body: typedOver(typed) });
    return { to: `${visit.home}/orders`, notice: `Order ${number} is corrected.` };
  },
});

export const orderPdf = download(getOrderPdf);

export const closeOrder = correction({
  path: 'orders/:id/close',
  model: PurchaseOrder,
  route: postOrderClose,
  words: ({ number, supplierName }) => ({
    question: `Close order ${number}?`,
    consequence: `What ${supplierName} has not invoiced goes back to the budget, and any pending variation is withdrawn.`,
    button: 'Close order',
    notice: `Order ${number} is closed.`,
    from: 'orders',
  }),
});

export const voidOrder = correction({
  path: 'orders/:id/void',
  model: PurchaseOrder,
  route: postOrderVoid,
  words: ({ number, supplierName, amount }, { money }) => ({
    question: `Void order ${number}?`,
    consequence: `The ${money(amount)} ordered from ${supplierName} stops counting as a commitment, and so do its variations. The order stays in the list, marked void.`,
    button: 'Void order',
    notice: `Order ${number} is void.`,
    from: 'orders',
  }),
});

export const reopenOrder = correction({
  path: 'orders/:id/reopen',
  model: PurchaseOrder,
  route: postOrderReopen,
  words: ({ number, supplierName }) => ({
    question: `Reopen order ${number}?`,
    consequence: `All that is ordered from ${supplierName} counts as a commitment again. A variation that was withdrawn with it stays withdrawn, until you reopen that too.`,
    button: 'Reopen order',
    notice: `Order ${number} is open again.`,
    from: 'orders',
    isUndo: true,
  }),
});

export const expenses = page({
  path: `${PROJECT}/expenses`,
  audience: members,
  view: 'expenses',
  load: async ({ call, project, query }) => ({
    list: await call(getExpenses, project.id, { query }),
  }),
});

export const newExpense = page({
  path: `${PROJECT}/expenses/new`,
  audience: approvers,
  view: 'newExpense',
  async load(visit, typed) {
    const all = await visit.listAll(getOrders, visit.project.id);
    const order = all.find(({ id }) => id === visit.query.order);
    return {
      orders: all.filter(({ status }) => status !== 'void'),
      costCodes: await costCodeChoices(visit),
      values: typed ?? { purchaseOrderId: order?.id, costCode: order?.costCode },
    };
  },
  async submit({ call, listAll, project, home, locale, write }, typed) {
    const purchaseOrderId = typed.purchaseOrderId || null;
    const all = purchaseOrderId ? await listAll(getOrders, project.id) : [];
    const costCode = typed.costCode || all.find(({ id }) => id === purchaseOrderId)?.costCode;
    const body = {
      ...typed,
      ...readNumbers(typed, ['amount'], locale, project.currency),
      purchaseOrderId,
      costCode,
    };
    const { amount } = await call(postExpense, project.id, { body });
    return { to: `${home}/expenses`, notice: `An expense of ${write.money(amount)} is entered.` };
  },
});

export const voidExpense = correction({
  path: 'expenses/:id/void',
  model: Expense,
  route: postExpenseVoid,
  words: ({ description, amount }, { money }) => ({
    question: `Void this expense of ${money(amount)}?`,
    consequence: `“${description}” stops counting as an actual. It stays in the list, marked void.`,
    button: 'Void expense',
    notice: 'The expense is void.',
    from: 'expenses',
  }),
});

export const restoreExpense = correction({
  path: 'expenses/:id/restore',
  model: Expense,
  route: postExpenseRestore,
  words: ({ description, amount }, { money }) => ({
    question: `Restore this expense of ${money(amount)}?`,
    consequence: `“${description}” counts as an actual again.`,
    button: 'Restore expense',
    notice: 'The expense is restored.',
    from: 'expenses',
    isUndo: true,
  }),
});
