export const name = '010-office';

export const sql = `
CREATE TABLE office_sessions (
  hash text PRIMARY KEY,
  user_id uuid NOT NULL REFERENCES users,
  notice text,
  expires_at timestamptz NOT NULL
);
CREATE INDEX ON office_sessions (user_id);

CREATE TABLE staged_files (
  id uuid PRIMARY KEY,
  user_id uuid NOT NULL REFERENCES users,
  name text NOT NULL,
  size integer NOT NULL,
  digest text NOT NULL,
  answers json NOT NULL,
  imported_to text,
  expires_at timestamptz NOT NULL
);
`;
