import { idField } from '@quoin/contract/common';
import { writeForTyping } from '@quoin/contract/decimalText';
import { padRate } from '@quoin/contract/rates';
import { Op } from 'sequelize';
import { refused, refusedField } from '../../http/errors';
import { getBoqRows } from '../../procurement/billRoutes';
import { BoqRow } from '../../procurement/models';
import { isSameName } from '../../procurement/names';
import { postQuotation } from '../../procurement/packageRoutes';
import { approvers, PROJECT, type ProjectVisit } from '../audiences';
import { billChoices, openPackageChoices } from '../choices';
import { blameRows, readNumbers, type Texts } from '../forms';
import { numberWriter } from '../numbers';
import { page } from '../page';
import { filtersOf } from '../paging';
import { readProjectPackage } from '../procurement';

const ROWS_AT_A_TIME = 100;
const rowId = idField();

const rateField = (id: string) => `rate.${id}`;

function pricedRowIds(typed: Texts = {}) {
  return Object.keys(typed)
    .map((name) => name.slice(rateField('').length))
    .filter((id) => typed[rateField(id)]?.trim() && rowId.safeParse(id).success);
}

function findRows({ project }: ProjectVisit, ids: string[], refs: string[] = []) {
  const where = { projectId: project.id, [Op.or]: [{ id: ids }, { ref: refs, removed: false }] };
  return BoqRow.findAll({ where, order: ['position'], raw: true });
}

/** Saving under a name that has quoted replaces those prices, so the form must have shown them. */
async function requireSeen(
  visit: ProjectVisit,
  typed: Texts,
  lines: { boqRef: string; rate?: string }[],
) {
  const { packageName = '', supplierName = '' } = typed;
  const packages = await openPackageChoices(visit);
  const held = packages.find(({ name }) => isSameName(name, packageName.trim()));
  const quotations = held ? (await readProjectPackage(visit, held.id)).quotations : [];
  const earlier = quotations.find((each) => isSameName(each.supplierName, supplierName.trim()));
  if (!earlier || earlier.receivedAt === typed.seen) return;

  const pricesOf = (of: typeof lines) => JSON.stringify(of, ['boqRef', 'rate']);
  if (pricesOf(earlier.lines) === pricesOf(lines)) return;
  typed.seen = earlier.receivedAt;
  const total = numberWriter(visit.locale, visit.project.currency).money(earlier.total);
  throw refusedField(
    'supplierName',
    `${earlier.supplierName} already has a quotation of ${total} in this package. Save again to replace it.`,
  );
}

export const typedQuotation = page({
  path: `${PROJECT}/quotations/type`,
  audience: approvers,
  view: 'typedQuotation',
  async load(visit, typed) {
    const { call, project, query, locale } = visit;
    const pack = query.package ? await readProjectPackage(visit, query.package) : undefined;
    const revised = pack?.quotations.find(({ id }) => id === query.quotation);

    // A package starts with its own lines. A search adds to them, and to the rows priced so far.
    const isSearch = !pack || Boolean(typed?.q || typed?.billId) || typed?.cursor !== undefined;
    const search = filtersOf({ q: typed?.q, billId: typed?.billId, cursor: typed?.cursor });
    const found = isSearch
      ? await call(getBoqRows, project.id, { query: { ...search, limit: ROWS_AT_A_TIME } })
      : undefined;
    const ids = [...pricedRowIds(typed), ...(found?.items ?? []).map(({ id }) => id)];
    const refs = pack?.lines.map(({ boqRef }) => boqRef);
    const rows = await findRows(visit, ids, refs);

    const rates = new Map(
      revised?.lines.map(({ boqRef, rate }) => [boqRef, padRate(rate, project.currency)]),
    );
    const values = typed ?? {
      packageName: pack?.name,
      supplierName: revised?.supplierName,
      seen: revised?.receivedAt,
      ...Object.fromEntries(
        rows.map(({ id, ref }) => [rateField(id), writeForTyping(rates.get(ref) ?? '', locale)]),
      ),
    };
    const choices = { bills: await billChoices(visit), packages: await openPackageChoices(visit) };
    return { pack, revised, rows, found, values, ...choices };
  },
  async submit(visit, typed) {
    if (typed.cursor !== undefined) return undefined;
    const rows = await findRows(visit, pricedRowIds(typed));
    if (rows.length === 0) throw refused('Type a rate for at least one row.');
    const gone = rows.find(({ removed }) => removed);
    if (gone) {
      throw refusedField(rateField(gone.id), `Row ${gone.ref} has left its bill. Clear its rate.`);
    }
    const ids = rows.map(({ id }) => id);
    const rates = readNumbers(typed, ids.map(rateField), visit.locale);
    const lines = rows.map(({ id, ref }) => ({ boqRef: ref, rate: rates[rateField(id)] }));
    await requireSeen(visit, typed, lines);

    const { packageId, supplierName } = await visit
      .call(postQuotation, visit.project.id, { body: { ...typed, lines } })
      .catch(blameRows(ids));
    const notice = `The quotation from ${supplierName} is saved.`;
    return { to: `${visit.home}/quotations/packages/${packageId}`, notice };
  },
});
