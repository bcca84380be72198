import { QueryTypes, type Sequelize, type Transaction } from 'sequelize';
import type { Services } from '../services';

/** The project that a read is about, and the transaction that it is part of, if any. */
export interface Scope {
  db: Sequelize;
  projectId: string;
  transaction?: Transaction;
}

export interface WriteScope extends Scope {
  userId: string;
  transaction: Transaction;
}

interface Call {
  services: Services;
  user: { id: string };
  project: { id: string };
  store<Result>(work: (transaction: Transaction) => Promise<Result>): Promise<Result>;
}

export function scopeOf({ services, project }: Pick<Call, 'services' | 'project'>): Scope {
  return { db: services.db, projectId: project.id };
}

export function select<Row extends object>(
  { db, transaction }: Scope,
  sql: string,
  bind: unknown[],
) {
  return db.query<Row>(sql, { bind, type: QueryTypes.SELECT, transaction });
}

function storeUnder(lock: 'pg_advisory_xact_lock' | 'pg_advisory_xact_lock_shared') {
  return <Result>(call: Call, work: (scope: WriteScope) => Promise<Result>) =>
    call.store(async (transaction) => {
      const scope = { ...scopeOf(call), userId: call.user.id, transaction };
      await select(scope, `SELECT ${lock}(hashtextextended($1, 0))`, [
        `procurement ${scope.projectId}`,
      ]);
      return work(scope);
    });
}

/**
 * For a change that spans records, such as an import. It has the project's bills, packages and
 * orders to itself, so it needs no other lock and cannot deadlock with a decision.
 */
export const storeAlone = storeUnder('pg_advisory_xact_lock');

/** For a decision or an expense. These run side by side, and each locks the records it changes. */
export const storeAlongside = storeUnder('pg_advisory_xact_lock_shared');
