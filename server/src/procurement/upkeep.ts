import { searchTextOf } from '@quoin/contract/rowSearch';
import { Op, type WhereOptions } from 'sequelize';
import { runSql } from '../db/sql';
import { logDeed } from '../log/notes';
import { withLog } from '../log/withLog';
import type { Services } from '../services';
import { sealAward } from './awards';
import { storeComparison, today } from './comparisons';
import { Package, type BoqRow } from './models';
import { lockPackage, revisePackage } from './packageVersions';
import { lockProcurement, type LevellingScope } from './scope';
import { sweepSheets } from './sheets';

const ROWS_AT_ONCE = 5000;

type Locked = Awaited<ReturnType<typeof lockPackage>>;

/** Works on each package that matches, unless another copy of the server gets to it first. */
async function forEachPackage(
  { db, workers, sources }: Services,
  where: WhereOptions,
  work: (scope: LevellingScope, locked: Locked) => Promise<unknown>,
) {
  const packages = await Package.findAll({ attributes: ['id', 'projectId'], where, raw: true });
  for (const { id, projectId } of packages) {
    await db.transaction((transaction) =>
      withLog({ db, transaction, sources }, async () => {
        const scope = { db, workers, transaction, projectId };
        await lockProcurement(scope, 'shared');
        const locked = await lockPackage(scope, id);
        const isDue = await Package.count({ where: { ...where, id }, transaction });
        if (isDue) await work(scope, locked);
      }),
    );
  }
}

function noteLapses(scope: LevellingScope, { held, quotations }: Locked) {
  const suppliers = quotations
    .filter(({ validUntil: last }) => last && last >= (held.holdsUntil ?? '') && last < today())
    .map(({ supplierName }) => supplierName);
  const from = suppliers.join(' and ');
  logDeed(scope, `noted that the prices for ${held.name} from ${from} have lapsed`);
  const sentence = suppliers.map((name) => `The quotation from ${name} has lapsed.`).join(' ');
  return revisePackage(scope, held.id, { sentence });
}

export async function keepUp(services: Services) {
  await sweepSheets(services);
  await forEachPackage(services, { status: 'open', holdsUntil: { [Op.lt]: today() } }, noteLapses);
}

async function compareAnew(scope: LevellingScope, { held, quotations, winner }: Locked) {
  // Release 1.1.0 showed its approver a comparison in which every quotation was a rival.
  if (winner) for (const quotation of quotations) quotation.status = 'received';
  await storeComparison(scope, held, quotations);
  if (winner) await sealAward(scope, held.id);
}

async function writeSearchTexts({ db }: Services) {
  for (;;) {
    const rows = await runSql<Pick<BoqRow, 'id' | 'ref' | 'section' | 'description'>>(
      { db },
      'SELECT id, ref, section, description FROM boq_rows WHERE search_text IS NULL ORDER BY id LIMIT $1',
      [ROWS_AT_ONCE],
    );
    if (rows.length === 0) return;
    await runSql(
      { db },
      `UPDATE boq_rows SET search_text = text FROM unnest($1::uuid[], $2::text[]) AS worked (key, text)
       WHERE id = key AND id IN (
         SELECT id FROM boq_rows WHERE id = ANY($1) AND search_text IS NULL ORDER BY id FOR NO KEY UPDATE
       )`,
      [rows.map(({ id }) => id), rows.map(searchTextOf)],
    );
  }
}

/** Works out what a migration has left null. */
export async function fillInDerived(services: Services) {
  await writeSearchTexts(services);
  await forEachPackage(services, { comparison: { [Op.is]: null } }, compareAnew);
}
