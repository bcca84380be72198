import { projectKind } from '@quoin/contract/records';
import type { Transaction } from 'sequelize';
import { logChange } from '../log/notes';
import { withLog } from '../log/withLog';
import type { Services } from '../services';
import type { Access, Caller } from './access';
import { runOnce } from './idempotency';

/**
 * Runs a write in a transaction, once for each Idempotency-Key, and logs what it changes. A repeat
 * skips `work` and gets its first result, so that must be plain JSON. Call it at most once, and
 * pass `transaction` to every query inside.
 */
export type Store = <Result>(
  work: (transaction: Transaction) => Promise<Result>,
) => Promise<Result>;

interface Write {
  access: Access;
  caller: Caller;
  key: string | undefined;
  content: { method: string; path: string };
  signal: AbortSignal | undefined;
  onPosition?(position: number): void;
}

/** A move inside `store` rolls its transaction back. After it, starting again would store twice. */
export function storeFor({ db, sources, inTurn }: Services, write: Write, move: () => void) {
  const { access, caller, key, content, signal, onPosition } = write;
  const { user } = caller;
  // What a viewer may store, such as a question to the assistant, is no change to the project.
  const project = access.needs === 'viewer' ? undefined : caller.project;

  let isStored = false;

  function moveToThread() {
    if (!isStored) move();
  }

  const store: Store = async (work) => {
    async function logged(transaction: Transaction) {
      const { result, positions } = await withLog(
        { db, transaction, sources, userId: user?.id, moveToThread },
        () => {
          if (project) logChange({ projectId: project.id, transaction }, projectKind);
          return work(transaction);
        },
      );
      return { reply: result, position: (project && positions.get(project.id)) ?? 0 };
    }

    function once(transaction: Transaction) {
      const unguarded = () => logged(transaction);
      // A repeat skips the guard, so that a write made in time keeps its reply.
      const guarded = () => access.guard?.({ db, transaction }, caller, unguarded) ?? unguarded();
      return user && key
        ? runOnce(db, transaction, { userId: user.id, key, content }, guarded)
        : guarded();
    }

    const turn = { projectId: caller.project?.id, kind: content.method + content.path, signal };
    const { reply, position } = await inTurn.write(turn, () => db.transaction(once));
    isStored = true;
    if (project) onPosition?.(position);
    return reply;
  };
  return { store, moveToThread };
}
