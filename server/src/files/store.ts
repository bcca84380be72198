import { subHours } from 'date-fns';
import { Op, type Transaction, type WhereOptions } from 'sequelize';
import { unavailable } from '../http/errors';
import type { Services } from '../services';
import { removeFiles, writeFiles, type Files } from './disk';
import { initModels, LooseFiles } from './models';

// Files cannot join a transaction, so their key is always held by a record or by a LooseFiles row.
// Whenever the server dies, no record lacks its files, and no file is forgotten. The files under a
// key never change.

const ABANDONED_AFTER_HOURS = 1;
const MOST_SWEPT_AT_ONCE = 500;

function removeLoose({ db, settings }: Services, where: WhereOptions<LooseFiles>) {
  return db.transaction(async (transaction) => {
    const found = await LooseFiles.findAll({
      where,
      limit: MOST_SWEPT_AT_ONCE,
      lock: true,
      skipLocked: true,
      transaction,
    });
    for (const loose of found) {
      await removeFiles(settings, loose.key);
      await loose.destroy({ transaction });
    }
  });
}

/** If it fails, they are left to the sweep. */
async function removeUnlessKept(services: Services, key: string) {
  await removeLoose(services, { key }).catch((err: unknown) =>
    services.logger.warn({ err }, 'files could not be removed yet'),
  );
}

/** Writes files under a new key. They stay only if `record` commits a `keepFiles` of that key. */
export async function withNewFiles<Result>(
  services: Services,
  files: Files,
  record: (key: string) => Promise<Result>,
) {
  const { key } = await LooseFiles.create();
  try {
    await writeFiles(services.settings, key, files);
    return await record(key);
  } finally {
    await removeUnlessKept(services, key);
  }
}

export async function keepFiles(key: string, transaction: Transaction) {
  const wereStillThere = await LooseFiles.destroy({ where: { key }, transaction });
  if (!wereStillThere) throw unavailable('The file took too long to store. Send it again.');
}

/** Removes a key's files once the transaction has committed. */
export async function releaseFiles(services: Services, key: string, transaction: Transaction) {
  await LooseFiles.create({ key }, { transaction });
  transaction.afterCommit(() => removeUnlessKept(services, key));
}

export const fileStore = {
  initModels,
  upkeep(services: Services) {
    const looseSince = { [Op.lt]: subHours(new Date(), ABANDONED_AFTER_HOURS) };
    return removeLoose(services, { looseSince });
  },
};
