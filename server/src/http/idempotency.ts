import { createHash } from 'node:crypto';
import { ALREADY_SAVED, KEY_REUSED } from '@quoin/contract/common';
import { configure } from 'safe-stable-stringify';
import type { Sequelize, Transaction } from 'sequelize';
import { runSql } from '../db/sql';
import { ApiError, malformed } from './errors';

export const KEY_LIFE_DAYS = 180;
/** A reply that is longer is kept for less time than its key. An index holds this number too. */
const LONG_REPLY_BYTES = 65_536;
const LONG_REPLY_LIFE_DAYS = 7;
const MAX_KEY_LENGTH = 255;

const canonicalJson = configure({ maximumDepth: 10 });

const fingerprintOf = (content: object) =>
  createHash('sha256').update(canonicalJson(content)).digest('base64url');

export interface Claim {
  userId: string;
  key: string;
  /** The request as parsed. The same key with other content is refused. */
  content: object;
}

interface Outcome<Reply> {
  reply: Reply;
  /** Of the write's entry in its project's log, or 0. */
  position: number;
}

/**
 * Runs `work` unless this user has already sent this key, in which case it gives the first reply.
 * The key is claimed in the write's own transaction: a twin that arrives at the same moment waits
 * on the claim, and a write that fails leaves its key unused.
 */
export async function runOnce<Reply>(
  db: Sequelize,
  transaction: Transaction,
  { userId, key, content }: Claim,
  work: () => Promise<Outcome<Reply>>,
): Promise<Outcome<Reply>> {
  if (key.length > MAX_KEY_LENGTH) {
    throw malformed(`Idempotency-Key can have at most ${MAX_KEY_LENGTH} characters.`);
  }
  const fingerprint = fingerprintOf(content);
  const query = <Row extends object>(sql: string, ...values: (string | number)[]) =>
    runSql<Row>({ db, transaction }, sql, [userId, key, ...values]);

  const [claimed] = await query(
    `INSERT INTO idempotency_keys (user_id, key, fingerprint) VALUES ($1, $2, $3)
     ON CONFLICT DO NOTHING RETURNING key`,
    fingerprint,
  );
  if (claimed) {
    const { reply, position } = await work();
    await query(
      'UPDATE idempotency_keys SET reply = $3, position = $4 WHERE user_id = $1 AND key = $2',
      JSON.stringify(reply ?? null),
      position,
    );
    return { reply, position };
  }

  const [first] = await query<Outcome<string | null>>(
    `SELECT reply, coalesce(position, 0) AS position FROM idempotency_keys
     WHERE user_id = $1 AND key = $2 AND fingerprint = $3`,
    fingerprint,
  );
  if (!first) {
    const message = 'This Idempotency-Key was already used for a different request.';
    throw new ApiError(422, KEY_REUSED, message);
  }
  if (first.reply === null) {
    const message = 'This change was saved when it was first sent, so it can be discarded.';
    throw new ApiError(410, ALREADY_SAVED, message);
  }
  return { ...first, reply: JSON.parse(first.reply) as Reply };
}

/** Whether a write is stored under this key, and with this content if that is given. */
export async function isStored(
  db: Sequelize,
  { userId, key, content }: Omit<Claim, 'content'> & Partial<Claim>,
) {
  const [stored] = await runSql<{ fingerprint: string }>(
    { db },
    'SELECT fingerprint FROM idempotency_keys WHERE user_id = $1 AND key = $2',
    [userId, key],
  );
  return stored !== undefined && (!content || stored.fingerprint === fingerprintOf(content));
}

export async function forgetOldKeys(db: Sequelize) {
  await db.query(
    `UPDATE idempotency_keys SET reply = NULL WHERE octet_length(reply) > ${LONG_REPLY_BYTES}
     AND created_at < now() - make_interval(days => $1)`,
    { bind: [LONG_REPLY_LIFE_DAYS] },
  );
  await db.query(
    'DELETE FROM idempotency_keys WHERE created_at < now() - make_interval(days => $1)',
    { bind: [KEY_LIFE_DAYS] },
  );
}
