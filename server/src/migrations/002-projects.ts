export const name = '002-projects';

export const sql = `
CREATE TABLE projects (
  id uuid PRIMARY KEY,
  code text NOT NULL,
  name text NOT NULL,
  currency text NOT NULL,
  cost_book_id uuid,
  updated_at timestamptz NOT NULL
);
CREATE UNIQUE INDEX ON projects (lower(code));

CREATE TABLE memberships (
  project_id uuid NOT NULL REFERENCES projects,
  user_id uuid NOT NULL REFERENCES users,
  role text NOT NULL CHECK (role IN ('viewer', 'editor', 'approver')),
  PRIMARY KEY (project_id, user_id)
);
CREATE INDEX ON memberships (user_id);
`;
