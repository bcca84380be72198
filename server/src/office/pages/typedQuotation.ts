import { isDeepStrictEqual } from 'node:util';
import { MAX_ADJUSTMENTS } from '@quoin/contract/quotations';
import { refused, refusedField } from '../../http/errors';
import { isSameName } from '../../procurement/names';
import { postQuotation } from '../../procurement/packageRoutes';
import { approvers, PROJECT, type ProjectVisit } from '../audiences';
import { billChoices, findBillOfPackage, openPackageChoices } from '../choices';
import { blameRows, type Texts } from '../forms';
import { page } from '../page';
import { readProjectPackage } from '../projectPackage';
import { countAdjustments, fieldsOf, readQuotation } from '../quotationForm';
import {
  amountField,
  findRows,
  FOUND_ROWS,
  foundPage,
  OWN_ROWS,
  ownPage,
  rateField,
  rowIdsOf,
} from '../quotationRows';

const MOST_FAULTS_SHOWN = 100;
const SPARE_ADJUSTMENTS = 2;

/** Saving under a name that has quoted replaces that quotation, so the form must have shown it. */
async function requireSeen(visit: ProjectVisit, typed: Texts, quotation: object) {
  const { packageName = '', supplierName = '' } = typed;
  const packages = await openPackageChoices(visit);
  const held = packages.find(({ name }) => isSameName(name, packageName.trim()));
  const quotations = held ? (await readProjectPackage(visit, held.id)).quotations : [];
  const earlier = quotations.find((each) => isSameName(each.supplierName, supplierName.trim()));
  if (!earlier || earlier.receivedAt === typed.seen) return;

  const rows = await findRows(visit, [], earlier.packageId);
  const fields = await fieldsOf(visit, earlier, rows);
  const priced = new Set(rowIdsOf(fields));
  const stored = readQuotation(
    visit,
    fields,
    rows.filter(({ id }) => priced.has(id)),
  );
  if (isDeepStrictEqual(stored, quotation)) return;
  typed.seen = earlier.receivedAt;
  const total = visit.write.money(earlier.total);
  throw refusedField(
    'supplierName',
    `${earlier.supplierName} already has a quotation of ${total} in this package. Save again to replace it.`,
  );
}

/** The package that the address names, with its rows and those that have a price typed. */
async function readOwnRows(visit: ProjectVisit, typed?: Texts) {
  const id = visit.query.package;
  const pack = id ? await readProjectPackage(visit, id) : undefined;
  return { pack, own: await findRows(visit, rowIdsOf(typed), pack?.id) };
}

export const typedQuotation = page({
  path: `${PROJECT}/quotations/type`,
  audience: approvers,
  view: 'typedQuotation',
  async load(visit, typed, faults) {
    const { pack, own } = await readOwnRows(visit, typed);
    const revised = pack?.quotations.find(({ id }) => id === visit.query.quotation);
    const packageName = pack?.name ?? visit.query.packageName;
    // Its alternates are in no bill.
    const bill = pack?.alternates.length ? undefined : await findBillOfPackage(visit, packageName);
    const values: Texts = typed ?? {
      packageName,
      billId: bill?.id,
      ...(revised && (await fieldsOf(visit, revised, own))),
    };

    const place = values.goTo ?? values.place ?? (pack && !bill ? OWN_ROWS : FOUND_ROWS);
    const isSearch = place.startsWith(FOUND_ROWS);
    const { rows, previous, next } = isSearch
      ? await foundPage(visit, values, place)
      : ownPage(own, place);
    const isShown = (id: string) => rows.some((row) => row.id === id);
    const faulty = rowIdsOf(faults).slice(0, MOST_FAULTS_SHOWN);
    rows.unshift(...own.filter(({ id }) => faulty.includes(id) && !isShown(id)));
    const elsewhere = rowIdsOf(values).filter((id) => !isShown(id));
    const spare = !typed || typed.intent === 'more' ? SPARE_ADJUSTMENTS : 0;
    const adjustments = Math.min(countAdjustments(values) + spare, MAX_ADJUSTMENTS);
    return {
      pack,
      revised,
      values: { ...values, place, searched: values.q },
      rows,
      adjustments,
      ratesElsewhere: elsewhere.length,
      hiddenFields: elsewhere
        .flatMap((id) => [rateField(id), amountField(id)])
        .filter((name) => values[name]),
      places: { previous, next, found: FOUND_ROWS, own: isSearch && own.length > 0 && OWN_ROWS },
      bills: await billChoices(visit),
      packages: await openPackageChoices(visit),
    };
  },
  async submit(visit, typed) {
    // A browser sends Enter from any field as the same button. A new search shows what was meant.
    if (typed.intent === 'enter' && typed.q !== typed.searched) typed.goTo = FOUND_ROWS;
    if (typed.goTo || typed.intent === 'more') return undefined;

    const priced = new Set(rowIdsOf(typed));
    const rows = (await readOwnRows(visit, typed)).own.filter(({ id }) => priced.has(id));
    if (rows.length === 0) throw refused('Type a rate for at least one row.');
    const gone = rows.find(({ removed }) => removed);
    if (gone) {
      throw refusedField(rateField(gone.id), `Row ${gone.ref} has left its bill. Clear its price.`);
    }
    const quotation = readQuotation(visit, typed, rows);
    await requireSeen(visit, typed, quotation);

    const { brief } = await visit
      .call(postQuotation, visit.project.id, { body: { ...typed, ...quotation } })
      .catch(blameRows(rows.map(({ id }) => id)));
    const notice = `The quotation from ${brief.supplierName} is saved: ${visit.write.money(brief.total)}.`;
    return { to: `${visit.home}/quotations/packages/${brief.packageId}`, notice };
  },
});
