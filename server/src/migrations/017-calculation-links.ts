export const name = '017-calculation-links';

export const sql = `
ALTER TABLE projects
  ADD national_choices text CHECK (national_choices IN ('recommended', 'UK'));

ALTER TABLE calculations
  ALTER governing DROP NOT NULL,
  ADD links json NOT NULL DEFAULT '[]',
  ADD out_of_date boolean NOT NULL DEFAULT false,
  ADD archived boolean NOT NULL DEFAULT false;

ALTER TABLE calculation_revisions
  ADD links json NOT NULL DEFAULT '[]',
  ADD figures json NOT NULL DEFAULT '[]';

-- A detailing rule that is met no longer heads a calculation.
WITH detailing (type, keys) AS (VALUES
  ('rc-beam', ARRAY['ductility', 'minSteel', 'maxSteel', 'minLinks', 'maxLinkSpacing', 'barFit']),
  ('steel-beam', ARRAY['webSlenderness']),
  ('rebar-lap', ARRAY['largeBar']),
  ('concrete-early-strength', ARRAY['minAge'])
)
UPDATE calculations SET governing = (
  SELECT row_to_json(other)
  FROM calculation_revisions,
    json_to_recordset(checks) AS other (key text, label text, utilisation json, pass boolean)
  WHERE calculation_id = calculations.id AND number = current_revision AND other.key <> ALL (keys)
  ORDER BY other.utilisation::text::float8 DESC LIMIT 1
)
FROM detailing
WHERE calculations.type = detailing.type
  AND governing->>'key' = ANY (keys) AND (governing->>'pass')::boolean;
`;
