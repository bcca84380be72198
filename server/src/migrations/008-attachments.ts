export const name = '008-attachments';

export const sql = `
CREATE TABLE attachments (
  id uuid PRIMARY KEY,
  project_id uuid NOT NULL REFERENCES projects,
  category text NOT NULL CHECK (category IN ('progress', 'quotation', 'document')),
  caption text NOT NULL,
  blob_key uuid NOT NULL,
  digest text NOT NULL,
  width integer NOT NULL,
  height integer NOT NULL,
  taken_at timestamptz(3) NOT NULL,
  uploaded_by uuid NOT NULL REFERENCES users,
  uploaded_at timestamptz NOT NULL,
  deleted_at timestamptz
);
CREATE INDEX ON attachments (project_id, taken_at, id) WHERE deleted_at IS NULL;

CREATE TABLE loose_blobs (
  blob_key uuid PRIMARY KEY,
  loose_since timestamptz NOT NULL
);
`;
