export const name = '016-firm';

export const sql = `
CREATE TABLE firm (
  id boolean PRIMARY KEY DEFAULT true CHECK (id),
  name text NOT NULL DEFAULT '',
  address text NOT NULL DEFAULT '',
  contact text NOT NULL DEFAULT '',
  logo bytea
);
INSERT INTO firm DEFAULT VALUES;
`;
