import { withDeadline } from '../deadline';
import { createTurns, createTurnsByKey, takeEach, type Line } from '../turns';
import { createArrivalOrder } from './arrivalOrder';
import { LONGEST_WAIT_MS } from './connect';
import { NoTurnError } from './errors';

interface Write {
  projectId: string | undefined;
  /** Writes of one kind in one project tend to wait for the same lock. */
  kind: string;
  signal: AbortSignal | undefined;
}

/**
 * A transaction holds a connection, even while it waits for a lock. So each sort gets only a share
 * of the pool, and the rest wait here, where they hold nothing.
 */
export function createConnectionTurns(poolSize: number) {
  const share = (tenths: number) => Math.max(1, Math.floor((poolSize * tenths) / 10));
  const inOrder = createArrivalOrder(share(5));
  const writesOfKind = createTurnsByKey(share(3));
  const writesOfProject = createTurnsByKey(share(5));
  const writes = createTurns(share(7));
  const snapshots = createTurns(share(3));
  const downloads = createTurns(share(2));
  const all = createTurns(share(8));

  function inLines<Result>(lines: Line[], signal: Write['signal'], work: () => Promise<Result>) {
    const reason = () => new NoTurnError('A transaction waited too long behind others.');
    return withDeadline({ ms: LONGEST_WAIT_MS, reason, signal }, (wait) =>
      takeEach([...lines, all], wait, work),
    );
  }

  return {
    write<Result>({ projectId = '', kind, signal }: Write, work: () => Promise<Result>) {
      const own = [
        inOrder(projectId, kind),
        writesOfKind(projectId + kind),
        writesOfProject(projectId),
      ];
      return inLines([...own, writes], signal, work);
    },

    /** For a transaction that only reads. */
    snapshot: <Result>(signal: Write['signal'], work: () => Promise<Result>) =>
      inLines([snapshots], signal, work),

    /** For one that reads megabytes. These leave a turn for shorter ones. */
    download: <Result>(signal: Write['signal'], work: () => Promise<Result>) =>
      inLines([downloads, snapshots], signal, work),
  };
}

export type ConnectionTurns = ReturnType<typeof createConnectionTurns>;
