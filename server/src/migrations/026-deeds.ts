export const name = '026-deeds';

export const sql = `
ALTER TABLE log_entries ADD deed_number integer, ADD remark text;
UPDATE log_entries SET deed_number = numbered.number FROM (
  SELECT project_id, position, row_number() OVER (PARTITION BY project_id ORDER BY position) AS number
  FROM log_entries WHERE deed IS NOT NULL
) numbered
WHERE (log_entries.project_id, log_entries.position) = (numbered.project_id, numbered.position);
CREATE UNIQUE INDEX ON log_entries (project_id, deed_number) WHERE deed_number IS NOT NULL;

ALTER TABLE log_ends ADD deed_count integer NOT NULL DEFAULT 0;
UPDATE log_ends SET deed_count = (
  SELECT count(deed) FROM log_entries WHERE project_id = log_ends.project_id
);

ALTER TABLE memberships ADD deeds_seen integer NOT NULL DEFAULT 0;
`;
