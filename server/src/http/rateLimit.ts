import { formatDistanceStrict } from 'date-fns';
import { RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible';
import type { Sequelize } from 'sequelize';
import { ApiError } from './errors';

interface Limit {
  name: string;
  times: number;
  perSeconds: number;
  /** The refusal, to which the time to wait is added. */
  message: string;
}

/** A limit counted in PostgreSQL, so that every copy of the server shares it. */
export function rateLimit({ name, times, perSeconds, message }: Limit) {
  const limiter = (db: Sequelize) =>
    new RateLimiterPostgres({
      storeClient: db,
      storeType: 'sequelize',
      tableName: 'rate_limits',
      tableCreated: true,
      clearExpiredByTimeout: false,
      keyPrefix: name,
      points: times,
      duration: perSeconds,
    });

  return {
    /** Takes its own connection, so call it outside a transaction. */
    async spend(db: Sequelize, key: string) {
      try {
        await limiter(db).consume(key);
      } catch (refusal) {
        if (!(refusal instanceof RateLimiterRes)) throw refusal;
        const wait = formatDistanceStrict(0, refusal.msBeforeNext, { roundingMethod: 'ceil' });
        throw new ApiError(429, 'too_many_requests', `${message} Try again in ${wait}.`, {
          retryAfter: Math.ceil(refusal.msBeforeNext / 1000),
        });
      }
    },
    async refund(db: Sequelize, key: string) {
      await limiter(db).reward(key);
    },
    async reset(db: Sequelize, key: string) {
      await limiter(db).delete(key);
    },
  };
}

export async function forgetLapsedLimits(db: Sequelize) {
  await db.query('DELETE FROM rate_limits WHERE expire < $1', { bind: [Date.now()] });
}
