import type { PackageLines } from '@quoin/contract/packages';
import type { QuotationPrices } from '@quoin/contract/quotations';
import {
  boqRowKind,
  boqSummaryKind,
  packageKind,
  packageLinesKind,
  quotationPricesKind,
} from '@quoin/contract/records';
import { runSql } from '../db/sql';
import { selectIds, storedRecords, theProject } from '../log/sources';
import { namesTopic } from '../projects/topics';
import { summariseBills } from './bills';
import { BoqRow, Package } from './models';
import { NOT_WITHDRAWN, summarisePackages } from './packages';
import { rowPresenter } from './rows';
import type { Scope } from './scope';
import { readSheetTexts } from './sheets';

const packagesDecidedBy = selectIds(
  'SELECT package_id AS id FROM quotations WHERE project_id = $projectId AND reviewed_by = ANY($ids)',
);

const rowsDecidedBy = selectIds(
  'SELECT id FROM boq_rows WHERE project_id = $projectId AND reviewed_by = ANY($ids)',
);

/** Parsing more would hold up other requests noticeably. */
const MOST_BYTES_IN_PLACE = 384 * 1024;

/** For records that are the sheets which `sql` names for some `$1` ids. */
function fromSheets<Content>(sql: string) {
  return {
    isLong: true,
    async isHeavy(scope: Scope, ids: string[]) {
      const long = await runSql(
        scope,
        `SELECT id FROM (${sql}) named JOIN package_sheets USING (digest) WHERE octet_length(body) > $2`,
        [ids, MOST_BYTES_IN_PLACE],
      );
      return long.length > 0;
    },
    async read(scope: Scope, ids: string[]) {
      const named = await runSql<{ id: string; digest: string }>(scope, sql, [ids]);
      const digests = named.map(({ digest }) => digest);
      const texts = await readSheetTexts(scope, digests);
      return named.map(({ id, digest }, place) => ({
        id,
        record: { ...(JSON.parse(texts[place]!) as Content), digest },
      }));
    },
  };
}

const livePackages = selectIds(
  `SELECT id FROM packages WHERE project_id = $projectId AND status <> 'withdrawn'`,
);

export const records = [
  storedRecords(packageKind, {
    list: livePackages,
    follows: [[namesTopic, packagesDecidedBy]],
    async read(scope, id) {
      const where = { id, ...NOT_WITHDRAWN };
      const rows = await Package.findAll({ where, raw: true, transaction: scope.transaction });
      return (await summarisePackages(scope, rows)).map((record) => ({ id: record.id, record }));
    },
  }),

  storedRecords(packageLinesKind, {
    list: livePackages,
    ...fromSheets<PackageLines>(
      `SELECT id, comparison->>'linesDigest' AS digest FROM packages
       WHERE id = ANY($1) AND status <> 'withdrawn'`,
    ),
  }),

  storedRecords(quotationPricesKind, {
    list: selectIds(
      `SELECT quotations.id FROM packages JOIN quotations ON package_id = packages.id
       WHERE packages.project_id = $projectId AND NOT withdrawn`,
    ),
    ...fromSheets<QuotationPrices>(
      `SELECT ranked.id, "pricesDigest" AS digest
       FROM packages, json_to_recordset(comparison->'quotations') AS ranked (id uuid, "pricesDigest" text)
       WHERE ranked.id = ANY($1) AND packages.id IN (SELECT package_id FROM quotations WHERE id = ANY($1))`,
    ),
  }),

  storedRecords(boqRowKind, {
    isLong: true,
    list: selectIds(
      'SELECT id, position::float8 AS order FROM boq_rows WHERE project_id = $projectId AND NOT removed',
    ),
    follows: [[namesTopic, rowsDecidedBy]],
    async read(scope, id) {
      const where = { id, removed: false };
      const rows = await BoqRow.findAll({ where, raw: true, transaction: scope.transaction });
      const present = await rowPresenter(scope, rows);
      return rows.map((row) => ({ id: row.id, record: present(row), order: Number(row.position) }));
    },
  }),

  storedRecords(boqSummaryKind, {
    list: theProject,
    follows: [[boqRowKind, theProject]],
    read: async (scope) => [
      { id: scope.projectId, record: boqSummaryKind.schema.parse(await summariseBills(scope)) },
    ],
  }),
];
