export const name = '013-project-log';

export const sql = `
CREATE TABLE log_entries (
  project_id uuid NOT NULL REFERENCES projects,
  position integer NOT NULL,
  -- A restored database uses positions again, but never with the same stamp.
  stamp uuid NOT NULL,
  user_id uuid REFERENCES users,
  at timestamptz NOT NULL,
  deed text,
  record_type text,
  record_id text,
  PRIMARY KEY (project_id, position)
);
CREATE INDEX ON log_entries (user_id, project_id);

-- The newest entry of each log. Writes lock this row to take their positions in turn.
CREATE TABLE log_ends (
  project_id uuid PRIMARY KEY REFERENCES projects,
  position integer NOT NULL DEFAULT 0,
  stamp uuid
);

-- The entry in which each record last changed.
CREATE TABLE log_changes (
  project_id uuid NOT NULL,
  type text NOT NULL,
  record_id text NOT NULL,
  position integer NOT NULL,
  digest text,
  PRIMARY KEY (project_id, type, record_id)
);
CREATE INDEX ON log_changes (project_id, position);

INSERT INTO log_ends SELECT id, 1, gen_random_uuid() FROM projects;
INSERT INTO log_entries (project_id, position, stamp, at) SELECT *, now() FROM log_ends;

-- A computed record is seen to have gone only if the log knew of it.
INSERT INTO log_changes (project_id, type, record_id, position)
SELECT project_id, 'budgetLine', cost_code, 1 FROM (
  SELECT project_id, cost_code FROM budget_lines
  UNION SELECT project_id, cost_code FROM purchase_orders
  UNION SELECT project_id, cost_code FROM expenses
) codes;

ALTER TABLE idempotency_keys ADD position integer;
ALTER TABLE projects ADD archived_at timestamptz;
`;
