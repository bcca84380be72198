export const name = '028-inbox';

// The overruns that are left null here are filled in as the server starts.
export const sql = `
CREATE TABLE forecast_overruns (
  project_id uuid PRIMARY KEY REFERENCES projects,
  overruns jsonb
);
INSERT INTO forecast_overruns SELECT DISTINCT project_id FROM budget_lines;

CREATE INDEX ON attachments (project_id) WHERE defect = 'open';
CREATE INDEX ON calculations (project_id) WHERE out_of_date OR sign_off->>'state' <> 'checked';
`;
