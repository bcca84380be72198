import { Transaction } from 'sequelize';
import type { Scope } from '../procurement/scope';

/** Has several reads see the same moment. In a write, or a page of the feed, they do already. */
export function inOneSnapshot<Result>(scope: Scope, read: (scope: Scope) => Promise<Result>) {
  if (scope.transaction) return read(scope);
  const isolationLevel = Transaction.ISOLATION_LEVELS.REPEATABLE_READ;
  return scope.db.transaction({ isolationLevel }, (transaction) => read({ ...scope, transaction }));
}
