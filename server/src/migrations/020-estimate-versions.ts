export const name = '020-estimate-versions';

export const sql = `
ALTER TABLE estimate_lines RENAME TO unversioned_lines;
ALTER INDEX estimate_lines_pkey RENAME TO unversioned_lines_pkey;

-- A line may hold a rate that its book has lost. Each such rate becomes an edition of its item,
-- numbered below 0, so that every line can name the edition that it was priced from.
INSERT INTO past_cost_items
SELECT book_id, ordinal, -row_number() OVER (PARTITION BY book_id, ordinal), 0,
  description, unit, category, rate, rate_date, 'priced'
FROM (
  SELECT DISTINCT item.book_id, item.ordinal, line.description, line.unit, item.category,
    line.rate, line.rate_date
  FROM unversioned_lines line JOIN cost_items item ON item.id = line.cost_item_id
  WHERE (line.description, line.unit, line.rate, line.rate_date)
    <> (item.description, item.unit, item.rate, item.rate_date)
) lost;

-- A row never changes. Every version in which a line is the same shares it.
CREATE TABLE estimate_lines (
  estimate_id uuid NOT NULL REFERENCES estimates,
  number integer NOT NULL,
  id uuid NOT NULL,
  cost_item_id uuid,
  line json NOT NULL,
  PRIMARY KEY (estimate_id, number)
);

INSERT INTO estimate_lines
SELECT estimate_id, position, line.id, cost_item_id, json_build_object(
  'id', line.id, 'costItemId', cost_item_id, 'edition', coalesce(past.edition, item.edition),
  'code', line.code, 'description', line.description, 'unit', line.unit,
  'rate', trim_scale(line.rate)::text, 'bookRate', trim_scale(line.rate)::text,
  'rateDate', line.rate_date, 'quantity', trim_scale(quantity)::text,
  'grossQuantity', trim_scale(quantity)::text, 'lineTotal', round(quantity * line.rate, 2)::text,
  'note', note
)
FROM unversioned_lines line
LEFT JOIN cost_items item ON item.id = line.cost_item_id
LEFT JOIN past_cost_items past ON past.edition < 0
  AND (past.book_id, past.ordinal, past.description, past.unit, past.rate, past.rate_date)
    = (item.book_id, item.ordinal, line.description, line.unit, line.rate, line.rate_date);

CREATE TABLE estimate_versions (
  estimate_id uuid NOT NULL REFERENCES estimates,
  number integer NOT NULL,
  name text NOT NULL,
  line_count integer NOT NULL,
  line_runs integer[] NOT NULL,
  outline jsonb,
  subtotal numeric NOT NULL,
  markups jsonb NOT NULL,
  total numeric NOT NULL,
  oldest_rate_date date,
  saved_by uuid NOT NULL REFERENCES users,
  saved_at timestamptz NOT NULL,
  PRIMARY KEY (estimate_id, number)
);

INSERT INTO estimate_versions
SELECT id, server_version, name, line_count, ARRAY[1, line_count],
  '{"sections": [], "quote": {}}', subtotal, markups, total,
  (SELECT min(rate_date) FROM unversioned_lines WHERE estimate_id = estimates.id),
  updated_by, updated_at
FROM estimates;

ALTER TABLE estimates
  DROP name, DROP line_count, DROP subtotal, DROP markups, DROP total,
  DROP updated_by, DROP updated_at,
  ADD status text NOT NULL DEFAULT 'draft' CHECK (status IN ('draft', 'sent', 'won', 'lost')),
  ADD sent_version integer,
  ADD archived boolean NOT NULL DEFAULT false,
  ADD item_codes text[] NOT NULL DEFAULT '{}';

UPDATE estimates
SET item_codes = ARRAY(SELECT DISTINCT code FROM unversioned_lines WHERE estimate_id = estimates.id);

DROP TABLE unversioned_lines;
`;
