import { PROJECT_ARCHIVED } from '@quoin/contract/projects';
import { projectKind } from '@quoin/contract/records';
import type { Transaction } from 'sequelize';
import { logChange } from '../log/notes';
import { withLog } from '../log/withLog';
import type { Services } from '../services';
import type { Caller } from './access';
import { ApiError } from './errors';
import { runOnce } from './idempotency';

/**
 * Runs a write in a transaction, once for each Idempotency-Key, and logs what it changes. A repeat
 * skips `work` and gets its first result, so that must be plain JSON. Call it at most once, and
 * pass `transaction` to every query inside.
 */
export type Store = <Result>(
  work: (transaction: Transaction) => Promise<Result>,
) => Promise<Result>;

interface Write extends Caller {
  key: string | undefined;
  content: object;
  onPosition?(position: number): void;
}

/** `project` is the one that the write changes, if any. */
export function storeFor({ db, sources }: Services, write: Write): Store {
  const { user, project, key, content, onPosition } = write;

  return async (work) => {
    const { reply, position } = await db.transaction((transaction) => {
      const logged = async () => {
        // Refused in here, which a repeat skips, so that a write made in time keeps its reply.
        if (project?.isReadOnly) {
          throw new ApiError(422, PROJECT_ARCHIVED.code, PROJECT_ARCHIVED.message);
        }
        const { result, positions } = await withLog(
          { db, transaction, sources, userId: user?.id },
          () => {
            if (project) logChange({ projectId: project.id, transaction }, projectKind);
            return work(transaction);
          },
        );
        return { reply: result, position: (project && positions.get(project.id)) ?? 0 };
      };
      return user && key
        ? runOnce(db, transaction, { userId: user.id, key, content }, logged)
        : logged();
    });
    if (project) onPosition?.(position);
    return reply;
  };
}
