import { withDeadline } from '../deadline';
import { createTurns, createTurnsByKey } from '../turns';
import { LONGEST_WAIT_MS } from './connect';
import { NoTurnError } from './errors';

interface Write {
  projectId: string | undefined;
  /** Writes of one kind in one project tend to wait for the same lock. */
  kind: string;
  signal: AbortSignal | undefined;
}

/**
 * A write that waits for a lock holds a connection. So one kind of write, one project's writes and
 * all writes each get only a share of the pool, and the rest wait here, where they hold nothing.
 */
export function createWriteTurns(poolSize: number) {
  const share = (tenths: number) => Math.max(1, Math.floor((poolSize * tenths) / 10));
  const ofKind = createTurnsByKey(share(3));
  const ofProject = createTurnsByKey(share(5));
  const ofAll = createTurns(share(8));
  const reason = () => new NoTurnError('A write waited too long behind others.');

  return <Result>({ projectId = '', kind, signal }: Write, work: () => Promise<Result>) =>
    withDeadline({ ms: LONGEST_WAIT_MS, reason, signal }, (wait) =>
      ofKind(projectId + kind, wait, () =>
        ofProject(projectId, wait, () => ofAll.take(wait, work)),
      ),
    );
}

export type WriteTurns = ReturnType<typeof createWriteTurns>;
