import { idParams } from '@quoin/contract/endpoint';
import { Variation } from '../../budget/models';
import { readOrders } from '../../budget/orders';
import {
  getVariations,
  postVariation,
  postVariationReopening,
  postVariationWithdrawal,
} from '../../budget/routes';
import { notFound, parse } from '../../http/errors';
import { scopeOf } from '../../procurement/scope';
import { approvers, members, PROJECT, type ProjectVisit } from '../audiences';
import { correction } from '../correction';
import { readNumbers } from '../forms';
import { page } from '../page';

export const variations = page({
  path: `${PROJECT}/variations`,
  audience: members,
  view: 'variations',
  load: async ({ call, project, query }) => ({
    list: await call(getVariations, project.id, { query }),
  }),
});

async function orderAskedFor(visit: ProjectVisit) {
  const [order] = await readOrders(scopeOf(visit), [parse(idParams, visit.params, notFound).id]);
  if (!order) throw notFound();
  return order;
}

export const newVariation = page({
  path: `${PROJECT}/orders/:id/vary`,
  audience: approvers,
  view: 'newVariation',
  load: async (visit) => ({ order: await orderAskedFor(visit) }),
  async submit(visit, typed) {
    const { call, project, home, locale, write } = visit;
    const body = { ...typed, ...readNumbers(typed, ['amount'], locale, project.currency) };
    const { number, amount } = await call(postVariation, (await orderAskedFor(visit)).id, { body });
    const notice = `Variation ${number}, of ${write.money(amount)}, awaits an approver in the app.`;
    return { to: `${home}/variations`, notice };
  },
});

export const withdrawVariation = correction({
  path: 'variations/:id/withdraw',
  model: Variation,
  route: postVariationWithdrawal,
  words: ({ number, amount }, { money }) => ({
    question: `Withdraw variation ${number}?`,
    consequence: `Its ${money(amount)} leaves the forecast, and nobody can decide it. It can be reopened while its order is open.`,
    button: 'Withdraw variation',
    notice: `Variation ${number} is withdrawn.`,
    from: 'variations',
  }),
});

export const reopenVariation = correction({
  path: 'variations/:id/reopen',
  model: Variation,
  route: postVariationReopening,
  words: ({ number, amount }, { money }) => ({
    question: `Reopen variation ${number}?`,
    consequence: `It awaits an approver again. Until then its ${money(amount)} is in the forecast, and not in the order’s revised sum.`,
    button: 'Reopen variation',
    notice: `Variation ${number} is pending again.`,
    from: 'variations',
  }),
});
