export const name = '019-bill-tallies';

/** Each of `rows` counts `weight` times. In order, so that two writes cannot deadlock. */
const addUp = (rows: string) => `
  INSERT INTO bill_tallies AS tally
  SELECT project_id, bill_id, status, flag IS NOT NULL, sum(weight), coalesce(sum(weight * amount), 0)
  FROM (${rows}) weighted WHERE NOT removed GROUP BY 1, 2, 3, 4 ORDER BY 1, 2, 3, 4
  ON CONFLICT (project_id, bill_id, status, is_flagged)
  DO UPDATE SET count = tally.count + excluded.count, amount = tally.amount + excluded.amount;`;

const weighted = (table: string, weight: number) =>
  `SELECT project_id, bill_id, status, flag, amount, removed, ${weight} AS weight FROM ${table}`;

// Every phone fetches the tallies after every decision, so they are kept and not counted each time.
export const sql = `
CREATE TABLE bill_tallies (
  project_id uuid NOT NULL,
  bill_id uuid NOT NULL,
  status text NOT NULL,
  is_flagged boolean NOT NULL,
  count integer NOT NULL,
  amount numeric NOT NULL,
  PRIMARY KEY (project_id, bill_id, status, is_flagged)
);

CREATE FUNCTION tally_new_rows() RETURNS trigger LANGUAGE plpgsql AS 'BEGIN
  ${addUp(weighted('new_rows', 1))}
  RETURN NULL;
END';
CREATE TRIGGER tally_new_rows AFTER INSERT ON boq_rows
  REFERENCING NEW TABLE new_rows EXECUTE FUNCTION tally_new_rows();

-- A row leaves its bill by being marked as removed, and is never deleted.
CREATE FUNCTION tally_changed_rows() RETURNS trigger LANGUAGE plpgsql AS 'BEGIN
  ${addUp(`${weighted('new_rows', 1)} UNION ALL ${weighted('old_rows', -1)}`)}
  RETURN NULL;
END';
CREATE TRIGGER tally_changed_rows AFTER UPDATE ON boq_rows
  REFERENCING OLD TABLE old_rows NEW TABLE new_rows EXECUTE FUNCTION tally_changed_rows();

${addUp(weighted('boq_rows', 1))}
`;
