export const name = '024-forecast';

export const sql = `
ALTER TABLE budget_lines
  ADD typed_to_complete numeric CHECK (typed_to_complete >= 0),
  ADD expected_when_typed numeric,
  ADD CHECK ((typed_to_complete IS NULL) = (expected_when_typed IS NULL));

CREATE TABLE variations (
  id uuid PRIMARY KEY,
  project_id uuid NOT NULL REFERENCES projects,
  purchase_order_id uuid NOT NULL REFERENCES purchase_orders,
  number integer NOT NULL,
  description text NOT NULL,
  amount numeric NOT NULL CHECK (amount <> 0),
  status text NOT NULL CHECK (status IN ('pending', 'accepted', 'rejected', 'withdrawn')),
  version integer NOT NULL,
  reason text,
  reviewed_by uuid REFERENCES users,
  reviewed_at timestamptz,
  created_by uuid NOT NULL REFERENCES users,
  created_at timestamptz NOT NULL,
  UNIQUE (project_id, number)
);
CREATE INDEX ON variations (purchase_order_id);

CREATE INDEX ON expenses (project_id, cost_code, position);

CREATE TABLE forecast_weeks (
  project_id uuid NOT NULL REFERENCES projects,
  week date NOT NULL,
  budget numeric NOT NULL,
  used numeric NOT NULL,
  forecast numeric NOT NULL,
  PRIMARY KEY (project_id, week)
);

-- The line for packages with no cost code is seen to have gone only if the log knew of it.
INSERT INTO log_changes (project_id, type, record_id, position)
SELECT project_id, 'budgetLine', '', position FROM log_ends
WHERE project_id IN (SELECT project_id FROM packages WHERE cost_code IS NULL);
`;
