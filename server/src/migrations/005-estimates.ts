export const name = '005-estimates';

export const sql = `
CREATE TABLE estimates (
  id uuid PRIMARY KEY,
  project_id uuid NOT NULL REFERENCES projects,
  number serial,
  name text NOT NULL,
  line_count integer NOT NULL,
  subtotal numeric NOT NULL,
  markups jsonb NOT NULL,
  total numeric NOT NULL,
  server_version integer NOT NULL,
  updated_by uuid NOT NULL REFERENCES users,
  updated_at timestamptz NOT NULL
);
CREATE INDEX ON estimates (project_id, number);

-- A line is a copy of its item and outlives any change to the book, so it has no key into it.
CREATE TABLE estimate_lines (
  estimate_id uuid NOT NULL REFERENCES estimates,
  position integer NOT NULL,
  id uuid NOT NULL,
  cost_item_id uuid NOT NULL,
  code text NOT NULL,
  description text NOT NULL,
  unit text NOT NULL,
  rate numeric NOT NULL,
  rate_date date NOT NULL,
  quantity numeric NOT NULL CHECK (quantity > 0),
  note text,
  PRIMARY KEY (estimate_id, id)
);
`;
