export const name = '021-withdrawn-uploads';

export const sql = `
CREATE TABLE withdrawn_uploads (
  id uuid NOT NULL,
  user_id uuid NOT NULL REFERENCES users,
  PRIMARY KEY (id, user_id)
);
`;
