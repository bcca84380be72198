import { ConnectionAcquireTimeoutError, ConnectionError, DatabaseError } from 'sequelize';
import { SilentConnectionError } from './silence';

const LOCK_NOT_AVAILABLE = '55P03';
const DEADLOCK_DETECTED = '40P01';

export class NoTurnError extends Error {}

const causeOf = (error: unknown): (Error & { code?: string }) | undefined =>
  error instanceof DatabaseError ? error.parent : undefined;

/** Other work was in the way, and nothing was stored. */
export function isContention(error: unknown) {
  const code = causeOf(error)?.code;
  return (
    code === LOCK_NOT_AVAILABLE ||
    code === DEADLOCK_DETECTED ||
    error instanceof NoTurnError ||
    error instanceof ConnectionAcquireTimeoutError
  );
}

export function isOutage(error: unknown) {
  return error instanceof ConnectionError || causeOf(error) instanceof SilentConnectionError;
}
