import { writeForTyping } from '@quoin/contract/decimalText';
import { padRate } from '@quoin/contract/rates';
import { refused, refusedField } from '../../http/errors';
import { isSameName } from '../../procurement/names';
import { postQuotation } from '../../procurement/packageRoutes';
import { approvers, PROJECT, type ProjectVisit } from '../audiences';
import { billChoices, openPackageChoices } from '../choices';
import { blameRows, readNumbers, type Texts } from '../forms';
import { page } from '../page';
import { readProjectPackage } from '../projectPackage';
import {
  findRows,
  FOUND_ROWS,
  foundPage,
  OWN_ROWS,
  ownPage,
  rateField,
  rowIdsOf,
} from '../quotationRows';

const MOST_FAULTS_SHOWN = 100;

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
  const total = visit.write.money(earlier.total);
  throw refusedField(
    'supplierName',
    `${earlier.supplierName} already has a quotation of ${total} in this package. Save again to replace it.`,
  );
}

export const typedQuotation = page({
  path: `${PROJECT}/quotations/type`,
  audience: approvers,
  view: 'typedQuotation',
  async load(visit, typed, faults) {
    const { project, query, locale } = visit;
    const pack = query.package ? await readProjectPackage(visit, query.package) : undefined;
    const revised = pack?.quotations.find(({ id }) => id === query.quotation);
    const refs = pack?.lines.map(({ boqRef }) => boqRef);
    const own = await findRows(visit, rowIdsOf(typed), refs);

    const rates = new Map(
      revised?.lines.map(({ boqRef, rate }) => [boqRef, padRate(rate, project.currency)]),
    );
    const values = typed ?? {
      packageName: pack?.name,
      supplierName: revised?.supplierName,
      seen: revised?.receivedAt,
      ...Object.fromEntries(
        own.map(({ id, ref }) => [rateField(id), writeForTyping(rates.get(ref) ?? '', locale)]),
      ),
    };

    const place = values.goTo ?? values.place ?? (pack ? OWN_ROWS : FOUND_ROWS);
    const isSearch = place.startsWith(FOUND_ROWS);
    const { ids, previous, next } = isSearch
      ? await foundPage(visit, values, place)
      : ownPage(own, place);
    const shown = [...ids, ...rowIdsOf(faults).slice(0, MOST_FAULTS_SHOWN)];
    return {
      pack,
      revised,
      values: { ...values, place },
      rows: await findRows(visit, shown),
      ratesElsewhere: rowIdsOf(values)
        .filter((id) => !shown.includes(id))
        .map(rateField),
      places: { previous, next, found: FOUND_ROWS, own: isSearch && own.length > 0 && OWN_ROWS },
      bills: await billChoices(visit),
      packages: await openPackageChoices(visit),
    };
  },
  async submit(visit, typed) {
    if (typed.goTo) return undefined;
    const rows = await findRows(visit, rowIdsOf(typed));
    if (rows.length === 0) throw refused('Type a rate for at least one row.');
    const gone = rows.find(({ removed }) => removed);
    if (gone) {
      throw refusedField(rateField(gone.id), `Row ${gone.ref} has left its bill. Clear its rate.`);
    }
    const ids = rows.map(({ id }) => id);
    const rates = readNumbers(typed, ids.map(rateField), visit.locale, visit.project.currency);
    const lines = rows.map(({ id, ref }) => ({ boqRef: ref, rate: rates[rateField(id)] }));
    await requireSeen(visit, typed, lines);

    const { packageId, supplierName } = await visit
      .call(postQuotation, visit.project.id, { body: { ...typed, lines } })
      .catch(blameRows(ids));
    const notice = `The quotation from ${supplierName} is saved.`;
    return { to: `${visit.home}/quotations/packages/${packageId}`, notice };
  },
});
