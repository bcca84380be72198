import * as words from '@quoin/contract/awardWords';
import { writeForTyping } from '@quoin/contract/decimalText';
import { LINE_VIEWS } from '@quoin/contract/lineComparison';
import type { PackageSummary } from '@quoin/contract/packages';
import { MAX_QUOTATION_DOCUMENT_BYTES } from '@quoin/contract/quotations';
import { PurchaseOrder } from '../../budget/models';
import { patchPackage, postQuotationOrder } from '../../budget/routes';
import { conflict, notFound } from '../../http/errors';
import { getAwardPdf, getAwardWorkbook } from '../../procurement/awardRoutes';
import { getQuotationDocument, putQuotationDocument } from '../../procurement/documentRoutes';
import { readLinePage } from '../../procurement/linePages';
import { Quotation } from '../../procurement/models';
import { findUnquotedRefs } from '../../procurement/packageRows';
import { postAlternateChoice, postLineSettlement } from '../../procurement/packageRoutes';
import { findAwards, presentAward } from '../../procurement/packages';
import { scopeOf } from '../../procurement/scope';
import { approvers, members, PROJECT, type ProjectVisit } from '../audiences';
import { costCodeChoices, findBillOfPackage } from '../choices';
import { download } from '../download';
import { readNumbers } from '../forms';
import { orderIssued } from '../orderIssued';
import { page } from '../page';
import { queryString } from '../paging';
import { readProjectPackage } from '../projectPackage';
import { openedWith, typedOver } from '../typedOver';

const LINES_A_PAGE = 100;
const PACKAGE = `${PROJECT}/quotations/packages/:id`;

/** Keeps the comparison's search, filter and page. */
const addressOf = ({ home, params, query }: ProjectVisit) =>
  `${home}/quotations/packages/${params.id}${queryString(query)}`;

function findOrder({ award }: PackageSummary) {
  const where = award && { awardId: award.id, status: ['open', 'closed'] };
  return where && PurchaseOrder.findOne({ where, order: [['number', 'DESC']] });
}

async function findUnquotedRows(visit: ProjectVisit, { name, status }: PackageSummary) {
  const bill = status === 'open' && (await findBillOfPackage(visit, name));
  return bill ? findUnquotedRefs(scopeOf(visit), bill.id) : [];
}

export const comparison = page({
  path: PACKAGE,
  audience: members,
  view: 'comparison',
  async load(visit, typed) {
    const { query, services } = visit;
    const pack = await readProjectPackage(visit, visit.params.id);
    const start = Math.max(Math.trunc(Number(query.cursor)) || 0, 0);
    const { items, hasMore } = await readLinePage(services, pack, {
      search: query.q ?? '',
      view: LINE_VIEWS.find((view) => view === query.view) ?? 'all',
      start,
      count: LINES_A_PAGE,
    });
    return {
      pack,
      words,
      awards: (await findAwards(scopeOf(visit), { packageId: pack.id })).map(presentAward),
      order: await findOrder(pack),
      unquoted: await findUnquotedRows(visit, pack),
      withdrawnQuotations: await Quotation.findAll({
        where: { packageId: pack.status === 'open' ? pack.id : [], withdrawn: true },
        order: ['supplierName'],
      }),
      costCodes: pack.award && (await costCodeChoices(visit)),
      values: { costCode: pack.costCode ?? '', ...typed, awardId: pack.award?.id },
      list: { items, nextCursor: hasMore ? String(start + LINES_A_PAGE) : null },
    };
  },
  async submit(visit, body) {
    const { award } = await readProjectPackage(visit, visit.params.id);
    if (!award || award.id !== body.awardId) {
      throw conflict(
        'The award that this page showed has been reopened, so nothing was ordered.',
        null,
      );
    }
    return orderIssued(visit, await visit.call(postQuotationOrder, award.quotationId, { body }));
  },
});

export const editPackage = page({
  path: `${PACKAGE}/edit`,
  audience: approvers,
  view: 'editPackage',
  async load(visit, typed) {
    const pack = await readProjectPackage(visit, visit.params.id);
    const values = typed ?? openedWith({ name: pack.name, costCode: pack.costCode });
    return { pack, values, costCodes: await costCodeChoices(visit), back: addressOf(visit) };
  },
  async submit(visit, typed) {
    const { id } = await readProjectPackage(visit, visit.params.id);
    await visit.call(patchPackage, id, { body: typedOver(typed) });
    return { to: addressOf(visit), notice: 'The package is saved.' };
  },
});

async function readBid(visit: ProjectVisit) {
  const pack = await readProjectPackage(visit, visit.params.id);
  const quotation = pack.quotations.find(({ id }) => id === visit.params.quotationId);
  if (!quotation) throw notFound();
  return { pack, quotation, back: addressOf(visit) };
}

export const settleLine = page({
  path: `${PACKAGE}/:quotationId/lines/:lineId`,
  audience: approvers,
  view: 'settleLine',
  async load(visit, typed) {
    const bid = await readBid(visit);
    const { lineId } = visit.params;
    const only = { lineId, search: '', view: 'all', start: 0, count: 1 } as const;
    const [line] = (await readLinePage(visit.services, bid.pack, only)).items;
    const offer = line?.offers[bid.pack.quotations.indexOf(bid.quotation)];
    if (!offer) throw notFound();
    const { allowance, note } = offer.settlement ?? {};
    const shown = typed ?? { allowance: writeForTyping(allowance ?? '', visit.locale), note };
    return { ...bid, line, offer, words, values: { ...shown, version: String(bid.pack.version) } };
  },
  async submit(visit, typed) {
    const { locale, project, params } = visit;
    const isReopened = typed.intent === 'reopen';
    const fields = !isReopened && typed.allowance?.trim() ? ['allowance'] : [];
    const { allowance } = readNumbers(typed, fields, locale, project.currency);
    await visit.call(postLineSettlement, (await readBid(visit)).quotation.id, {
      body: {
        isSettled: !isReopened,
        allowance,
        note: typed.note,
        lineId: params.lineId,
        baseVersion: Number(typed.version),
      },
    });
    return { to: addressOf(visit), notice: `The line is ${isReopened ? 'reopened' : 'settled'}.` };
  },
});

export const chooseAlternate = page({
  path: `${PACKAGE}/alternate`,
  audience: approvers,
  view: 'chooseAlternate',
  async load(visit) {
    const pack = await readProjectPackage(visit, visit.params.id);
    const place = pack.alternates.findIndex(({ name }) => name === visit.query.name);
    const alternate = pack.alternates[place];
    if (!alternate) throw notFound();
    const values = { version: String(pack.version), isTaken: String(!alternate.isTaken) };
    return { pack, alternate, place, values, back: addressOf({ ...visit, query: {} }) };
  },
  async submit(visit, typed) {
    const { name } = visit.query;
    const isTaken = typed.isTaken === 'true';
    const { id } = await readProjectPackage(visit, visit.params.id);
    await visit.call(postAlternateChoice, id, {
      body: { name, isTaken, baseVersion: Number(typed.version) },
    });
    const notice = `${name} is ${isTaken ? 'taken in' : 'left out'}.`;
    return { to: addressOf({ ...visit, query: {} }), notice };
  },
});

export const attachDocument = page({
  path: `${PACKAGE}/:quotationId/attach`,
  audience: approvers,
  view: 'attachDocument',
  load: async (visit) => ({
    ...(await readBid(visit)),
    megabytes: MAX_QUOTATION_DOCUMENT_BYTES / 2 ** 20,
  }),
  upload: {
    maxBytes: MAX_QUOTATION_DOCUMENT_BYTES,
    async submit(visit, _typed, file) {
      const { quotation, back } = await readBid(visit);
      const receive = async () => ({ file, fields: {} });
      await visit.call(putQuotationDocument, quotation.id, { receive });
      return { to: back, notice: `The document from ${quotation.supplierName} is attached.` };
    },
  },
});

export const document = download(getQuotationDocument);
export const awardPdf = download(getAwardPdf);
export const awardWorkbook = download(getAwardWorkbook);
