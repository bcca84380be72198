import { Pack } from '@quoin/server/packs/models';
import { fileForm } from '../../../dev/apiClient';
import { costBookForm } from '../costBooks';
import { addLoadPath } from '../loadPath';
import { photoForm } from '../photos';
import { acceptanceOf, accepting, BILL_HEADER, storeBudgetLines } from '../procurement';
import { openSignIn } from '../signInForms';
import { unique } from '../testServer';
import {
  ADMINS,
  ANYONE,
  APPROVERS,
  EDITORS,
  MEMBERS,
  read,
  session,
  SIGNED_IN,
  write,
  type Call,
  type Prepare,
} from './call';
import { DOCUMENT_CALLS } from './documents';
import { OVERLOADED, SMALL_JPEG, type Furnished } from './furnish';

const inProject =
  (body?: (site: Furnished) => unknown): Prepare =>
  async (site) => ({ id: site.project.id, body: await body?.(site) });

// The phone asks for whole lists.
const WHOLE = { limit: '1000' };
const list: Prepare = () => ({ query: WHOLE });
const projectList: Prepare = ({ project }) => ({ id: project.id, query: WHOLE });
const book: Prepare = ({ project }) => ({ id: project.costBookId });
const revision: Prepare = ({ calculation }) => ({ id: calculation.id, number: 1 });
const colleaguesRevision: Prepare = async ({ editor, approver, project, bodies }, caller) => {
  const author = caller === editor ? approver : editor;
  const { id } = await author.post(`/projects/${project.id}/calculations`, bodies.calculation());
  return { id, number: 1 };
};
const pack: Prepare = (site) => site.pack;
const estimate: Prepare = (site) => site.estimate;
const bill: Prepare = ({ rows }) => ({ id: rows[0].billId });
const award: Prepare = async ({ add, approver }) =>
  (await approver.get(`/packages/${(await add.award()).packageId}`)).award;
const awardedOrder = async ({ add, approver }: Furnished) =>
  approver.post(`/quotations/${(await add.award()).id}/purchase-order`, { costCode: '100' });
const PREVIEW = { inputs: OVERLOADED };
const SOLVE = { inputs: OVERLOADED, vary: 'barCount' };

const newSession: Prepare = async ({ server, viewer }) => ({
  body: { refreshToken: (await server.signIn(viewer.user.email)).tokens.refreshToken },
});

const newGrant: Prepare = async ({ server, viewer: { user } }) => {
  const page = await openSignIn(server.url);
  const codePage = await page.submit({ email: user.email });
  const redirect = await codePage.submit({ code: server.mail.latestCode(user.email) });
  return { body: page.tokenRequest(redirect) };
};

function tabulation({ bodies }: Furnished) {
  const { lines, ...names } = bodies.quotation();
  const rows = lines.map(({ boqRef, rate }) => `${boqRef},${rate}`);
  return fileForm('rates.csv', ['Ref,Rate', ...rows].join('\n'), names);
}

const logoForm = () => fileForm('logo.jpg', SMALL_JPEG);

const withLogo: Prepare = async ({ admin }) => {
  await admin.put('/firm/logo', logoForm());
  return {};
};

async function firstCostItem({ admin, project }: Furnished) {
  return (await admin.get(`/cost-books/${project.costBookId}/items?limit=1`)).items[0];
}

/**
 * Every call of the API, who may make it, and a sample of it. It is written from the product's
 * rules and never derived from the routes, so that a route that lets in too many fails its test.
 */
export const CALLS: Record<string, Call> = {
  'POST /auth/token': session(ANYONE, newGrant),
  'POST /auth/refresh': session(ANYONE, newSession),
  'POST /auth/sign-out': session(ANYONE, newSession),
  'GET /me': read(SIGNED_IN),
  'GET /me/writes/:key': read(SIGNED_IN, () => ({ key: unique() })),
  'PATCH /me': write(SIGNED_IN, () => ({ body: { displayName: unique() } })),

  'GET /projects': read(SIGNED_IN, list),
  'POST /projects': write(ADMINS, ({ bodies }) => ({ body: bodies.project() })),
  'GET /projects/:id': read(MEMBERS, inProject()),
  'PATCH /projects/:id': write(
    APPROVERS,
    inProject(() => ({ name: unique() })),
  ),
  'POST /projects/:id/archive': write(APPROVERS, ({ add }) => add.sisterProject()),
  'POST /projects/:id/restore': write(APPROVERS, async ({ add, approver }) =>
    approver.post(`/projects/${(await add.sisterProject()).id}/archive`),
  ),
  'GET /projects/:id/changes': read(MEMBERS, inProject()),
  'GET /inbox': read(SIGNED_IN, list),
  'GET /projects/:id/deeds': read(MEMBERS, inProject()),
  'POST /projects/:id/deeds-seen': write(
    MEMBERS,
    inProject(() => ({ number: 1 })),
  ),
  'GET /projects/:id/members': read(MEMBERS, projectList),
  'PUT /projects/:id/members': write(
    APPROVERS,
    inProject(() => ({ email: `${unique()}@firm.test`, role: 'editor' })),
  ),
  'PATCH /projects/:id/members/:userId': write(APPROVERS, async ({ project, add }) => ({
    id: project.id,
    userId: (await add.member()).user.id,
    body: { displayName: unique() },
  })),
  'GET /project-approvers': read(ADMINS, list),
  'POST /projects/:id/approvers': write(
    ADMINS,
    inProject(() => ({ email: `${unique()}@firm.test` })),
  ),
  'DELETE /projects/:id/members/:userId': write(APPROVERS, async ({ project, add }) => ({
    id: project.id,
    userId: (await add.member()).user.id,
  })),

  'GET /calculation-types': read(SIGNED_IN),
  'POST /calculation-types/:type/preview': read(SIGNED_IN, () => ({
    type: 'rc-beam',
    body: PREVIEW,
  })),
  'POST /calculation-types/:type/solve': read(SIGNED_IN, () => ({ type: 'rc-beam', body: SOLVE })),
  'POST /calculation-types/:type/sections': read(SIGNED_IN, () => ({ type: 'steel-beam' })),
  'PUT /projects/:id/national-choices': write(
    EDITORS,
    inProject(() => ({ nationalChoices: 'recommended' })),
  ),
  'GET /projects/:id/calculations': read(MEMBERS, projectList),
  'POST /projects/:id/calculations': write(
    EDITORS,
    inProject(({ bodies }) => bodies.calculation()),
  ),
  'GET /calculations/:id': read(MEMBERS, revision),
  'PATCH /calculations/:id': write(EDITORS, async ({ add }) => ({
    id: (await add.calculation()).id,
    body: { title: unique() },
  })),
  'POST /projects/:id/calculation-updates': write(EDITORS, async (site) => {
    await (await addLoadPath(site)).widenFloor();
    return { id: site.project.id, body: { note: 'The floor is wider' } };
  }),
  'GET /calculations/:id/revisions': read(MEMBERS, ({ calculation: { id } }) => ({
    id,
    query: { limit: '20' },
  })),
  'GET /calculations/:id/revisions/:number': read(MEMBERS, revision),
  'GET /calculations/:id/revisions/:number/report.pdf': read(MEMBERS, revision),
  'POST /calculations/:id/revisions': write(EDITORS, async ({ add, bodies }) => ({
    id: (await add.calculation()).id,
    body: bodies.revision(1),
  })),
  'POST /calculations/:id/revisions/:number/check-request': write(EDITORS, colleaguesRevision),
  'POST /calculations/:id/revisions/:number/decision': write(EDITORS, async (site, caller) => ({
    ...(await colleaguesRevision(site, caller)),
    body: { decision: 'accept' },
  })),
  'DELETE /calculations/:id/revisions/:number/sign-off': write(EDITORS, async (site, caller) => {
    const { id } = await colleaguesRevision(site, caller);
    await caller.post(`/calculations/${id}/revisions/1/decision`, { decision: 'accept' });
    return { id, number: 1 };
  }),
  'POST /calculations/:id/preview': read(MEMBERS, ({ calculation: { id } }) => ({
    id,
    body: PREVIEW,
  })),
  'POST /calculations/:id/solve': read(MEMBERS, ({ calculation: { id } }) => ({ id, body: SOLVE })),

  'GET /projects/:id/packs': read(MEMBERS, projectList),
  'POST /projects/:id/packs': write(
    EDITORS,
    inProject(({ bodies }) => bodies.pack()),
  ),
  'GET /packs/:id': read(MEMBERS, pack),
  'PATCH /packs/:id': write(EDITORS, async ({ pack: { id }, approver }) => {
    await approver.patch(`/packs/${id}`, { withdrawn: false });
    return { id, body: { withdrawn: true } };
  }),
  'GET /packs/:id/progress': read(MEMBERS, pack),
  'POST /packs/:id/retry': write(EDITORS, async ({ add }) => {
    const { id } = await add.pack();
    await Pack.update({ blobKey: null, problem: 'The disk is full.' }, { where: { id } });
    return { id };
  }),
  'GET /packs/:id/report.pdf': read(MEMBERS, pack),

  'GET /firm': read(SIGNED_IN),
  'PUT /firm': write(ADMINS, () => ({ body: { name: `Firm ${unique()}` } })),
  'GET /firm/logo': read(SIGNED_IN, withLogo),
  'PUT /firm/logo': write(ADMINS, async ({ admin }) => {
    await admin.delete('/firm/logo');
    return { body: logoForm() };
  }),
  'DELETE /firm/logo': write(ADMINS, withLogo),

  'GET /cost-books': read(ADMINS, list),
  'POST /cost-books': write(ADMINS, () => ({ body: { name: unique(), currency: 'GBP' } })),
  'GET /cost-books/:id': read(ADMINS, book),
  'GET /cost-books/:id/items': read(ADMINS, book),
  'GET /cost-books/:id/imports': read(ADMINS, book),
  'POST /cost-books/:id/imports': write(ADMINS, ({ project }) => ({
    id: project.costBookId,
    body: costBookForm([[`N${unique()}`, 'Granite kerb']]),
  })),
  'PATCH /cost-books/:id': write(ADMINS, ({ project }) => ({
    id: project.costBookId,
    body: { name: `Rates ${unique()}` },
  })),
  'GET /cost-books/:id/marked-items': read(ADMINS, book),
  'GET /cost-items/:id': read(ADMINS, firstCostItem),
  'PATCH /cost-items/:id': write(ADMINS, async (site) => {
    const { id, edition } = await firstCostItem(site);
    return { id, body: { baseEdition: edition, rate: `${edition}.25` } };
  }),
  'POST /cost-imports/:id/undo': write(ADMINS, async (site) => {
    const imports = `/cost-books/${site.project.costBookId}/imports`;
    const { code, description, unit } = await firstCostItem(site);
    await site.admin.post(imports, costBookForm([[code, description, unit, '987']]));
    return (await site.admin.get(imports)).items[0];
  }),
  'GET /projects/:id/cost-books': read(APPROVERS, projectList),
  'GET /projects/:id/cost-book': read(MEMBERS, inProject()),
  'GET /projects/:id/cost-items': read(MEMBERS, ({ project: { id } }) => ({
    id,
    query: { q: 'kerb' },
  })),

  'GET /projects/:id/estimates': read(MEMBERS, projectList),
  'POST /estimates': write(EDITORS, ({ bodies }) => ({ body: bodies.estimate() })),
  'POST /estimates/preview': read(MEMBERS, ({ bodies }) => ({ body: bodies.estimate() })),
  'GET /estimates/:id': read(MEMBERS, estimate),
  'POST /estimates/preview-changes': read(MEMBERS, ({ estimate: saved }) => ({
    body: { ...saved, baseVersion: 1, lines: [{ ...saved.lines[0], quantity: '7' }], removed: [] },
  })),
  'PATCH /estimates/:id': write(EDITORS, async ({ editor, bodies }) => ({
    id: (await editor.post('/estimates', bodies.estimate())).id,
    body: { status: 'sent' },
  })),
  'GET /estimates/:id/versions': read(MEMBERS, estimate),
  'GET /estimates/:id/versions/:number': read(MEMBERS, (site) => ({ ...site.estimate, number: 1 })),
  'GET /estimates/:id/comparison': read(MEMBERS, (site) => ({
    ...site.estimate,
    query: { from: '1', to: '1' },
  })),
  'GET /estimates/:id/budget': read(MEMBERS, estimate),
  'GET /estimates/:id/quote': read(MEMBERS, estimate),
  'GET /estimates/:id/quote.pdf': read(MEMBERS, estimate),
  'GET /estimates/:id/quote.xlsx': read(MEMBERS, estimate),
  'POST /projects/:id/budget-from-estimate': write(
    APPROVERS,
    inProject((site) => ({ estimateId: site.estimate.id })),
  ),
  'POST /projects/:id/bill-from-estimate': write(
    APPROVERS,
    inProject((site) => ({ estimateId: site.estimate.id, name: unique() })),
  ),
  'GET /estimates/:id/export.pdf': read(MEMBERS, estimate),
  'GET /estimates/:id/export.xlsx': read(MEMBERS, estimate),

  'POST /projects/:id/boq-imports': write(
    APPROVERS,
    inProject(() => fileForm(`${unique()}.csv`, `${BILL_HEADER}\nX${unique()},Fencing,2,m,5,10`)),
  ),
  'GET /projects/:id/bills': read(MEMBERS, projectList),
  'POST /bills/:id/withdraw': write(APPROVERS, async ({ add }) => ({
    id: (await add.bill())[0].billId,
  })),
  'POST /bills/:id/restore': write(APPROVERS, async ({ add, approver }) =>
    approver.post(`/bills/${(await add.bill())[0].billId}/withdraw`),
  ),
  'PATCH /bills/:id': write(APPROVERS, ({ rows }) => ({
    id: rows[0].billId,
    body: { name: unique() },
  })),
  'GET /bills/:id/enquiry.pdf': read(MEMBERS, bill),
  'GET /bills/:id/enquiry.xlsx': read(MEMBERS, bill),
  'GET /projects/:id/boq-rows': read(MEMBERS, projectList),
  'GET /projects/:id/boq-summary': read(MEMBERS, inProject()),
  'POST /boq-rows/:id/decision': write(APPROVERS, async ({ add }) => {
    const [{ id, version }] = await add.bill();
    return { id, body: accepting(version) };
  }),
  'POST /projects/:id/boq-acceptances': write(
    APPROVERS,
    inProject(async ({ add }) => acceptanceOf(await add.bill(2))),
  ),
  'POST /boq-rows/:id/reopen': write(APPROVERS, async ({ add, approver }) => {
    const [{ id, version }] = await add.bill();
    return approver.post(`/boq-rows/${id}/decision`, accepting(version));
  }),
  'GET /projects/:id/corrections': read(MEMBERS, projectList),

  'GET /projects/:id/packages': read(MEMBERS, projectList),
  'GET /packages/:id': read(MEMBERS, (site) => site.package),
  'POST /projects/:id/quotations': write(
    APPROVERS,
    inProject(({ bodies }) => bodies.quotation()),
  ),
  'POST /projects/:id/quotation-imports': write(APPROVERS, inProject(tabulation)),
  'POST /quotations/:id/decision': write(APPROVERS, async ({ add }) => {
    const { quotations, version } = await add.package();
    return { id: quotations[0].id, body: accepting(version) };
  }),
  'PATCH /packages/:id': write(APPROVERS, async ({ add }) => ({
    id: (await add.package()).id,
    body: { costCode: '100' },
  })),
  'POST /quotations/:id/settlements': write(APPROVERS, async ({ add }) => {
    const { quotations, lines, version: baseVersion } = await add.package();
    const settlement = { isSettled: true, allowance: '5', note: 'No fixings' };
    return { id: quotations[0].id, body: { ...settlement, lineId: lines[0].id, baseVersion } };
  }),
  'POST /packages/:id/alternate-choices': write(
    APPROVERS,
    async ({ approver, bodies, project }) => {
      const body = bodies.quotation();
      const lines = body.lines.map((line) => ({ ...line, alternate: 'Option' }));
      const { packageId } = await approver.post(`/projects/${project.id}/quotations`, {
        ...body,
        lines,
      });
      return { id: packageId, body: { name: 'Option', isTaken: true, baseVersion: 1 } };
    },
  ),
  'PUT /quotations/:id/document': write(APPROVERS, async ({ add }) => ({
    id: (await add.package()).quotations[0].id,
    body: fileForm('offer.pdf', '%PDF-1.7'),
  })),
  'GET /quotations/:id/document': read(MEMBERS, async ({ add, approver }) => {
    const [{ id }] = (await add.package()).quotations;
    await approver.put(`/quotations/${id}/document`, fileForm('offer.pdf', '%PDF-1.7'));
    return { id };
  }),
  'GET /awards/:id/report.pdf': read(MEMBERS, award),
  'GET /awards/:id/report.xlsx': read(MEMBERS, award),
  'POST /quotations/:id/withdraw': write(
    APPROVERS,
    async ({ add }) => (await add.package()).quotations[0],
  ),
  'POST /packages/:id/reopen': write(APPROVERS, async ({ add }) => ({
    id: (await add.award()).packageId,
  })),
  'POST /packages/:id/withdraw': write(APPROVERS, ({ add }) => add.package()),
  'POST /packages/:id/restore': write(APPROVERS, async ({ add, approver }) =>
    approver.post(`/packages/${(await add.package()).id}/withdraw`),
  ),
  'POST /quotations/:id/restore': write(APPROVERS, async ({ add, approver }) => {
    const [{ id }] = (await add.package()).quotations;
    await approver.post(`/quotations/${id}/withdraw`);
    return { id };
  }),
  'PATCH /quotations/:id': write(APPROVERS, async ({ add }) => ({
    id: (await add.package()).quotations[0].id,
    body: { supplierName: 'Alder' },
  })),

  'GET /projects/:id/budget': read(MEMBERS, inProject()),
  'PUT /projects/:id/budget': write(
    APPROVERS,
    inProject(({ bodies }) => bodies.budget()),
  ),
  'POST /projects/:id/budget-imports': write(
    APPROVERS,
    inProject(() => fileForm('budget.csv', `Cost code,Name,Budget\n9${unique()},Fencing,500`)),
  ),
  'GET /projects/:id/cost-report.xlsx': read(MEMBERS, inProject()),
  'POST /projects/:id/cost-code-merges': write(
    APPROVERS,
    inProject(async ({ server, project }) => {
      const from = `g${unique()}`;
      await storeBudgetLines(server, project.id, [from.toUpperCase(), from]);
      return { from, into: from.toUpperCase() };
    }),
  ),
  'GET /projects/:id/purchase-orders': read(MEMBERS, projectList),
  'POST /projects/:id/purchase-orders': write(
    APPROVERS,
    inProject(({ bodies }) => bodies.order()),
  ),
  'POST /quotations/:id/purchase-order': write(APPROVERS, async ({ add }) => ({
    id: (await add.award()).id,
    body: { costCode: '100' },
  })),
  'PATCH /purchase-orders/:id': write(APPROVERS, async ({ add, approver, bodies }) => {
    const { id } = await add.order();
    await approver.post(`/purchase-orders/${id}/variations`, bodies.variation());
    return { id, body: { supplierName: 'Alder', costCode: '999' } };
  }),
  'POST /purchase-orders/:id/close': write(APPROVERS, ({ add }) => add.order()),
  'POST /purchase-orders/:id/void': write(APPROVERS, ({ add }) => add.order()),
  'POST /purchase-orders/:id/reopen': write(APPROVERS, async (site) =>
    site.approver.post(`/purchase-orders/${(await awardedOrder(site)).id}/close`),
  ),
  'GET /purchase-orders/:id/order.pdf': read(MEMBERS, awardedOrder),
  'GET /projects/:id/variations': read(MEMBERS, projectList),
  'POST /purchase-orders/:id/variations': write(APPROVERS, async ({ add, bodies }) => ({
    id: (await add.order()).id,
    body: bodies.variation(),
  })),
  'POST /variations/:id/decision': write(APPROVERS, async ({ add }) => ({
    id: (await add.variation()).id,
    body: accepting(1),
  })),
  'POST /variations/:id/withdraw': write(APPROVERS, ({ add }) => add.variation()),
  'POST /variations/:id/reopen': write(APPROVERS, async ({ add, approver }) =>
    approver.post(`/variations/${(await add.variation()).id}/decision`, accepting(1)),
  ),
  'GET /projects/:id/expenses': read(MEMBERS, projectList),
  'POST /projects/:id/expenses': write(
    APPROVERS,
    inProject(({ bodies }) => bodies.expense()),
  ),
  'POST /expenses/:id/void': write(APPROVERS, ({ add }) => add.expense()),
  'POST /expenses/:id/restore': write(APPROVERS, async ({ add, approver }) =>
    approver.post(`/expenses/${(await add.expense()).id}/void`),
  ),

  'GET /projects/:id/attachments': read(MEMBERS, projectList),
  'POST /projects/:id/attachments': write(
    EDITORS,
    inProject(() => photoForm(SMALL_JPEG)),
  ),
  'POST /projects/:id/attachment-deletions': write(
    EDITORS,
    async ({ add, project }, caller) => ({
      id: project.id,
      body: { id: (await add.photo(caller)).id },
    }),
    403,
  ),
  'GET /attachments/:id/image': read(MEMBERS, ({ photo }) => photo),
  'DELETE /attachments/:id': write(EDITORS, ({ add }, caller) => add.photo(caller), 403),

  ...DOCUMENT_CALLS,

  'GET /assistant': read(SIGNED_IN),
  'GET /assistant/messages': read(MEMBERS, ({ calculation }) => ({
    query: { contextType: 'calculation', contextId: calculation.id },
  })),
  'POST /assistant/messages': write(MEMBERS, ({ bodies, calculation }) => ({
    body: bodies.question(calculation.id),
  })),
  'POST /assistant/messages/:id/discard': write(
    MEMBERS,
    ({ add }, caller) => add.proposal(caller),
    404,
  ),
};
