import { packageKind, packageLinesKind, quotationPricesKind } from '@quoin/contract/records';
import { runSql } from '../db/sql';
import { logChange } from '../log/notes';
import { compareTender, type Comparison, type TenderText } from './levelling/comparison';
import { Package, type Quotation } from './models';
import { PACKAGE_ROWS } from './packageRows';
import { findPackage, findQuotations } from './packages';
import type { LevellingScope } from './scope';
import { digestsOf, keepSheets } from './sheets';
import { levelling, longLevelling } from './tasks';

/** In lines × suppliers. So few take less time than handing them to a thread would. */
export const MOST_PRICES_IN_PLACE = 3000;
const MOST_LEVELLED_QUICKLY = 100_000;

export const today = () => new Date().toISOString().slice(0, 10);

/** The database writes the JSON, so that this thread never holds a rate as an object. */
async function readBidText(scope: LevellingScope, quotation: Quotation) {
  const { id, status, validUntil, adjustments } = quotation;
  const hasLapsed = validUntil !== null && validUntil < today();
  const [{ text } = { text: '' }] = await runSql<{ text: string }>(
    scope,
    `SELECT json_build_object('id', $1::uuid, 'isSetAside', $2::boolean, 'hasLapsed', $3::boolean,
       'adjustments', $4::json,
       'quoted', (
         SELECT coalesce(json_strip_nulls(json_object_agg(row_id, quoted)), '{}')
         FROM quotation_lines, LATERAL (
           SELECT status, rate::text, amount::text, quantity::text, amount_differs AS "amountDiffers"
         ) quoted WHERE quotation_id = $1
       ),
       'settlements', (
         SELECT coalesce(json_object_agg(row_id, settled), '{}')
         FROM settlements JOIN users ON id = user_id, LATERAL (
           SELECT seen, allowance::text, note, display_name AS "byName", at
         ) settled WHERE quotation_id = $1
       ))::text AS text`,
    [id, status === 'rejected', hasLapsed, JSON.stringify(adjustments)],
  );
  return text;
}

/** Levels these of a package's quotations on the bill as it is now. It stores nothing. */
export async function compare(scope: LevellingScope, held: Package, quotations: Quotation[]) {
  const [{ count, rows } = { count: 0, rows: '[]' }] = await runSql<{
    count: number;
    rows: string;
  }>(
    scope,
    `WITH ${PACKAGE_ROWS} SELECT count(*)::integer,
       coalesce(json_agg(package_rows ORDER BY place), '[]')::text AS rows FROM package_rows`,
    [held.id],
  );
  async function readTender(): Promise<TenderText> {
    const bids: string[] = [];
    for (const quotation of quotations) bids.push(await readBidText(scope, quotation));
    const { id: packageId, takenAlternates, comparison } = held;
    return {
      packageId,
      rows,
      takenAlternates,
      bids,
      held: comparison ? digestsOf(comparison) : [],
    };
  }

  const size = count * quotations.length;
  if (size <= MOST_PRICES_IN_PLACE) return compareTender(await readTender());
  const task = size <= MOST_LEVELLED_QUICKLY ? levelling : longLevelling;
  return scope.workers.run(task, readTender, undefined);
}

function logSheets(scope: LevellingScope, { id, comparison: before }: Package, after: Comparison) {
  const digestsById = (of: Comparison | null) =>
    new Map(of?.quotations.map((quotation) => [quotation.id, quotation.pricesDigest]));
  const [old, now] = [digestsById(before), digestsById(after)];
  const repriced = [...old.keys(), ...now.keys()].filter((key) => old.get(key) !== now.get(key));
  logChange(scope, packageKind, [id]);
  logChange(scope, packageLinesKind, before?.linesDigest === after.linesDigest ? [] : [id]);
  logChange(scope, quotationPricesKind, repriced);
}

export async function storeComparison(
  scope: LevellingScope,
  held: Package,
  quotations: Quotation[],
) {
  const { id } = held;
  const from = today();
  const { comparison, sheets } = await compare(scope, held, quotations);
  const [holdsUntil = null] = quotations
    .flatMap(({ validUntil }) => (validUntil && validUntil >= from ? validUntil : []))
    .sort();
  await keepSheets(scope, id, sheets, digestsOf(comparison));
  await Package.update(
    { comparison, holdsUntil },
    { where: { id }, transaction: scope.transaction },
  );
  logSheets(scope, held, comparison);
}

/** Every change to what an open package's figures follow from ends with this, so no read levels. */
export async function relevel(scope: LevellingScope, id: string) {
  const held = await findPackage(scope, id);
  await storeComparison(scope, held, await findQuotations(scope, [held]));
}
