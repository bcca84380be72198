import { randomUUID } from 'node:crypto';
import { runSql } from '../db/sql';
import { matchToBill } from '../imports/matchToBill';
import type { QuotationFile } from '../imports/types';
import type { Match } from './billChoice';
import { refIssuer } from './billRevision';
import type { FileLine } from './fileOffers';
import type { PackageRow } from './levelling/tender';
import { isSameUnit, isSameWording } from './rewording';
import type { Scope, WriteScope } from './scope';

const LONGEST_NAME = 200;

type OwnRow = Omit<PackageRow, 'id' | 'rate' | 'amount' | 'alternate'>;

export interface AlternateLine {
  rowId: string;
  /** Null makes a bill's row part of the base bid again. */
  alternate: string | null;
  /** What the line is, where no bill has it. */
  ownRow?: OwnRow | null;
}

export async function findAlternateLines(scope: Scope, packageId: string | undefined) {
  if (!packageId) return [];
  return runSql<AlternateLine>(
    scope,
    `SELECT row_id AS "rowId", alternate, own_row AS "ownRow" FROM alternate_lines
     WHERE package_id = $1 ORDER BY position`,
    [packageId],
  );
}

/** Gives the function that finds an earlier file's line for the same work, or else makes one. */
function ownLineFinder(held: AlternateLine[]) {
  const free = new Set(held);
  const issueRef = refIssuer(new Set(held.flatMap(({ ownRow }) => ownRow?.ref ?? [])));
  return (alternate: string, row: OwnRow) => {
    for (const line of free) {
      const { ownRow } = line;
      if (!ownRow || !isSameUnit(ownRow.unit, row.unit)) continue;
      if (!isSameWording(ownRow.description, row.description)) continue;
      free.delete(line);
      return { ...line, ownRow };
    }
    return { rowId: randomUUID(), alternate, ownRow: { ...row, ref: issueRef(row.ref) } };
  };
}

/** An alternate is a bill's row where that is plainly the same work, or else the package's own. */
export function placeAlternates(
  { alternates }: QuotationFile,
  match: Match,
  held: AlternateLine[],
) {
  const used = new Set(match.matches.map(({ billRow }) => billRow));
  const spare = alternates.length > 0 ? match.billRows.filter((row) => !used.has(row)) : [];
  const inBill = new Map(
    matchToBill(alternates, spare).matches.map((one) => [one.fileRow, one.billRow]),
  );
  const findOwnLine = ownLineFinder(held);

  return alternates.map((fileRow): FileLine & { stored: AlternateLine } => {
    const { ref, section, description, quantity, unit } = fileRow;
    const alternate = [...(section ?? (description || ref))].slice(0, LONGEST_NAME).join('').trim();
    const row = inBill.get(fileRow);
    if (row && isSameUnit(row.unit, unit) && isSameWording(row.description, description)) {
      return { fileRow, row: { ...row, alternate }, stored: { rowId: row.id, alternate } };
    }
    const stored = findOwnLine(alternate, {
      ref,
      section,
      description,
      kind: 'measured',
      quantity,
      unit,
    });
    const own = { ...stored.ownRow, id: stored.rowId, rate: null, alternate: stored.alternate };
    return { fileRow, row: own, stored };
  });
}

export async function storeAlternateLines(
  scope: WriteScope,
  packageId: string,
  lines: AlternateLine[],
) {
  if (lines.length === 0) return;
  await runSql(
    scope,
    `WITH sent AS (
       SELECT * FROM json_to_recordset($2) AS ("rowId" uuid, alternate text, "ownRow" json)
     ), restored AS (
       DELETE FROM alternate_lines
       WHERE package_id = $1 AND row_id IN (SELECT "rowId" FROM sent WHERE alternate IS NULL)
     )
     INSERT INTO alternate_lines (package_id, row_id, alternate, own_row)
     SELECT $1, * FROM sent WHERE alternate IS NOT NULL
     ON CONFLICT (package_id, row_id) DO UPDATE SET alternate = excluded.alternate`,
    [packageId, JSON.stringify(lines)],
  );
}
