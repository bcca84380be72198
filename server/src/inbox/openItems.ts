import { openItems, type InboxFacts } from '@quoin/contract/inboxRules';
import { runSql, type Connection } from '../db/sql';

// Each condition here only spares reading what is plainly settled. The contract's rules decide.

const CALCULATIONS = `SELECT project_id, id, title, current_revision AS "currentRevision",
    author_id AS "authorId", sign_off AS "signOff", out_of_date AS "outOfDate", archived
  FROM calculations WHERE project_id = ANY($1) AND (out_of_date OR sign_off->>'state' <> 'checked')`;

const PACKAGES = `SELECT project_id, id, name, status, (
    SELECT coalesce(json_agg(offer), '[]') FROM (
      SELECT id, supplier_name AS "supplierName", status, valid_until AS "validUntil"
      FROM quotations WHERE package_id = packages.id AND NOT withdrawn
    ) offer
  ) AS quotations
  FROM packages WHERE project_id = ANY($1) AND status = 'open'`;

const VARIATIONS = `SELECT project_id, id, number, description, amount, status
  FROM variations WHERE project_id = ANY($1) AND status = 'pending'`;

const UNDECIDED_ROWS = `SELECT project_id, sum(count)::integer AS count, round(sum(amount), 2) AS amount
  FROM bill_tallies WHERE project_id = ANY($1) AND status = 'imported' GROUP BY 1`;

const OVERRUNS = `SELECT project_id, overrun.*
  FROM forecast_overruns, jsonb_to_recordset(overruns) AS overrun ("costCode" text, name text, amount text)
  WHERE project_id = ANY($1)`;

const PHOTOS = `SELECT project_id, id, caption, defect
  FROM attachments WHERE project_id = ANY($1) AND defect = 'open' AND deleted_at IS NULL`;

/** All that is open in some projects, whomever it awaits. It takes six statements, however many they are. */
export async function readOpenItems(
  connection: Connection,
  projects: { id: string; code: string }[],
) {
  const ids = projects.map(({ id }) => id);

  async function byProject<Rows extends object[]>(sql: string) {
    const lists = new Map(ids.map((id) => [id, [] as Rows[number][]]));
    for (const row of await runSql<Rows[number] & { project_id: string }>(connection, sql, [ids])) {
      lists.get(row.project_id)?.push(row);
    }
    return lists;
  }

  const calculations = await byProject<InboxFacts['calculations']>(CALCULATIONS);
  const packages = await byProject<InboxFacts['packages']>(PACKAGES);
  const variations = await byProject<InboxFacts['variations']>(VARIATIONS);
  const undecidedRows = await byProject<InboxFacts['undecidedRows'][]>(UNDECIDED_ROWS);
  const overruns = await byProject<InboxFacts['overruns']>(OVERRUNS);
  const photos = await byProject<InboxFacts['photos']>(PHOTOS);

  return projects.flatMap((project) =>
    openItems(project, {
      calculations: calculations.get(project.id),
      packages: packages.get(project.id),
      variations: variations.get(project.id),
      undecidedRows: undecidedRows.get(project.id)?.[0],
      overruns: overruns.get(project.id),
      photos: photos.get(project.id),
    }),
  );
}
