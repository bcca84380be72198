export const name = '001-accounts';

export const sql = `
CREATE TABLE users (
  id uuid PRIMARY KEY,
  email text NOT NULL UNIQUE CHECK (email = lower(email)),
  display_name text NOT NULL,
  created_at timestamptz NOT NULL DEFAULT now()
);

CREATE TABLE sign_in_codes (
  id uuid PRIMARY KEY,
  user_id uuid REFERENCES users,
  hash text NOT NULL,
  tries integer NOT NULL,
  expires_at timestamptz NOT NULL
);

CREATE TABLE grants (
  hash text PRIMARY KEY,
  user_id uuid NOT NULL REFERENCES users,
  challenge text NOT NULL,
  expires_at timestamptz NOT NULL
);

CREATE TABLE sessions (
  id uuid PRIMARY KEY,
  user_id uuid NOT NULL REFERENCES users,
  last_used_hash text,
  expires_at timestamptz NOT NULL
);

CREATE TABLE refresh_tokens (
  hash text PRIMARY KEY,
  session_id uuid NOT NULL REFERENCES sessions ON DELETE CASCADE,
  parent_hash text,
  created_at timestamptz NOT NULL
);
CREATE INDEX ON refresh_tokens (session_id);
CREATE INDEX ON refresh_tokens (created_at);

CREATE TABLE rate_limits (
  key text PRIMARY KEY,
  points integer NOT NULL DEFAULT 0,
  expire bigint
);

CREATE TABLE idempotency_keys (
  user_id uuid NOT NULL,
  key text NOT NULL,
  fingerprint text NOT NULL,
  reply text,
  created_at timestamptz NOT NULL DEFAULT now(),
  PRIMARY KEY (user_id, key)
);
CREATE INDEX ON idempotency_keys (created_at);

CREATE TABLE outgoing_mail (
  id uuid PRIMARY KEY,
  message jsonb NOT NULL,
  due_at timestamptz NOT NULL,
  created_at timestamptz NOT NULL
);
`;
