import { runSql } from '../db/sql';
import type { PackageRow } from './levelling/tender';
import type { Package } from './models';
import type { Scope } from './scope';

/**
 * The lines of the package `$1`: the rows that its suppliers priced or that took the place of one,
 * those of the bill that it is the tender of, and then the alternates that no bill has.
 */
export const PACKAGE_ROWS = `priced AS (
    SELECT DISTINCT row_id FROM quotations JOIN quotation_lines ON quotation_id = id
    WHERE package_id = $1 AND NOT withdrawn
  ), package_rows AS (
    SELECT id, ref, section, description, kind, quantity::text, unit, rate::text, amount::text,
      alternate, ARRAY[0, boq_rows.position] AS place
    FROM boq_rows LEFT JOIN alternate_lines ON package_id = $1 AND row_id = id
    WHERE NOT removed
      AND id IN (
        SELECT coalesce(successor_id, id) FROM priced JOIN boq_rows ON id = priced.row_id
        UNION ALL SELECT boq_rows.id FROM packages JOIN boq_rows USING (bill_id)
        WHERE packages.id = $1 AND packages.status <> 'withdrawn'
      )
    UNION ALL
    SELECT row_id, own.ref || CASE WHEN namesake.id IS NULL THEN '' ELSE ' (alternate)' END,
      own.section, own.description, own.kind, own.quantity, own.unit, NULL, NULL,
      alternate, ARRAY[1, alternate_lines.position::bigint]
    FROM alternate_lines JOIN priced USING (row_id)
    CROSS JOIN json_to_record(own_row)
      AS own (ref text, section text, description text, kind text, quantity text, unit text)
    LEFT JOIN boq_rows namesake ON namesake.ref = own.ref AND NOT removed
      AND project_id = (SELECT project_id FROM packages WHERE id = $1)
    WHERE package_id = $1 AND own_row IS NOT NULL
  )`;

export function readPackageRows(scope: Scope, packageId: string) {
  const sql = `WITH ${PACKAGE_ROWS} SELECT * FROM package_rows ORDER BY place`;
  return runSql<PackageRow>(scope, sql, [packageId]);
}

/**
 * The packages that have any of these bill rows among their lines, or would if it came back, and any
 * that is the tender of the whole bill `billId`.
 */
export async function findPackagesPricing(scope: Scope, rowIds: string[], billId: string | null) {
  if (rowIds.length === 0 && !billId) return [];
  return runSql<Pick<Package, 'id' | 'name' | 'status'>>(
    scope,
    `SELECT id, name, status FROM packages WHERE id IN (
       SELECT id FROM packages WHERE project_id = $2 AND bill_id = $3 AND status <> 'withdrawn'
       UNION ALL SELECT package_id FROM quotations JOIN quotation_lines ON quotation_id = id
       WHERE NOT withdrawn AND project_id = $2 AND row_id IN (
         SELECT unnest($1::uuid[])
         UNION SELECT id FROM boq_rows WHERE project_id = $2 AND successor_id = ANY($1)
       )
     ) ORDER BY name`,
    [rowIds, scope.projectId, billId],
  );
}

/** The refs of a bill's rows that are a line of no package. */
export async function findUnquotedRefs(scope: Scope, billId: string) {
  const rows = await runSql<{ ref: string }>(
    scope,
    `SELECT ref FROM boq_rows WHERE id IN (
       SELECT id FROM boq_rows WHERE bill_id = $1 AND NOT removed
         AND NOT EXISTS (SELECT FROM packages WHERE project_id = $2 AND bill_id = $1 AND status <> 'withdrawn')
       EXCEPT SELECT coalesce(successor_id, row_id)
       FROM boq_rows JOIN quotation_lines ON row_id = boq_rows.id JOIN quotations ON quotation_id = quotations.id
       WHERE bill_id = $1 AND NOT withdrawn
     ) ORDER BY position`,
    [billId, scope.projectId],
  );
  return rows.map(({ ref }) => ref);
}
