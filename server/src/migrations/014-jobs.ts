export const name = '014-jobs';

export const sql = `
CREATE TABLE job_attempts (
  id uuid PRIMARY KEY,
  job_id uuid NOT NULL,
  name text NOT NULL,
  heard_at timestamptz NOT NULL DEFAULT now()
);

CREATE INDEX idempotency_keys_long ON idempotency_keys (created_at)
  WHERE octet_length(reply) > 65536;
`;
