import type { Transaction } from 'sequelize';
import { lockName, type Connection, type LockMode } from '../db/sql';
import type { Services } from '../services';

/** The project that a read is about, and the transaction that it is part of, if any. */
export interface Scope extends Connection {
  projectId: string;
  /** Left out where no request is being answered. */
  moveToThread?(): void;
}

/** A write that may level a package. The server makes some on nobody's behalf. */
export interface LevellingScope extends Scope, Pick<Services, 'workers'> {
  transaction: Transaction;
}

export interface WriteScope extends LevellingScope {
  userId: string;
}

interface Call {
  services: Services;
  user: { id: string };
  project: { id: string };
  moveToThread?(): void;
  store<Result>(work: (transaction: Transaction) => Promise<Result>): Promise<Result>;
}

export function scopeOf({ services, project, moveToThread }: Omit<Call, 'user' | 'store'>): Scope {
  return { db: services.db, projectId: project.id, moveToThread };
}

export function lockProcurement(scope: LevellingScope, mode: LockMode) {
  return lockName(scope, `procurement ${scope.projectId}`, mode);
}

function storeUnder(mode: LockMode) {
  return <Result>(call: Call, work: (scope: WriteScope) => Promise<Result>) =>
    call.store(async (transaction) => {
      const { workers } = call.services;
      const scope = { ...scopeOf(call), userId: call.user.id, transaction, workers };
      await lockProcurement(scope, mode);
      return work(scope);
    });
}

/**
 * For a change that spans records, such as an import. It has the project's bills, packages and
 * orders to itself, so it needs no other lock and cannot deadlock with a decision.
 */
export const storeAlone = storeUnder('alone');

/** For a decision or an expense. These run side by side, and each locks the records it changes. */
export const storeAlongside = storeUnder('shared');
