import type { ImageSize } from '@quoin/contract/attachments';
import { subHours } from 'date-fns';
import { Op, type Transaction, type WhereOptions } from 'sequelize';
import { unavailable } from '../http/errors';
import type { Services } from '../services';
import { removeImages, writeImages } from './mediaFiles';
import { LooseBlob } from './models';

// Files cannot join a transaction, so each is always named by a record or by a LooseBlob row.
// Whenever the server dies, no record lacks its files, and no file is forgotten.

const ABANDONED_AFTER_HOURS = 1;
const MOST_SWEPT_AT_ONCE = 500;

function removeLoose({ db, settings }: Services, where: WhereOptions<LooseBlob>) {
  return db.transaction(async (transaction) => {
    const blobs = await LooseBlob.findAll({
      where,
      limit: MOST_SWEPT_AT_ONCE,
      lock: true,
      skipLocked: true,
      transaction,
    });
    for (const blob of blobs) {
      await removeImages(settings.mediaDir, blob.blobKey);
      await blob.destroy({ transaction });
    }
  });
}

/** Removes a blob's files unless a record holds them. If that fails, it is left to the sweep. */
export async function removeIfLoose(services: Services, blobKey: string) {
  await removeLoose(services, { blobKey }).catch((err: unknown) =>
    services.logger.warn({ err }, 'photo files could not be removed yet'),
  );
}

export function sweepAbandonedBlobs(services: Services) {
  const looseSince = { [Op.lt]: subHours(new Date(), ABANDONED_AFTER_HOURS) };
  return removeLoose(services, { looseSince });
}

/** Writes the files, and keeps them only if `record` commits a `holdBlob` of their key. */
export async function withNewBlob<Result>(
  services: Services,
  images: Record<ImageSize, Buffer>,
  record: (blobKey: string) => Promise<Result>,
) {
  const { blobKey } = await LooseBlob.create();
  try {
    await writeImages(services.settings.mediaDir, blobKey, images);
    return await record(blobKey);
  } finally {
    await removeIfLoose(services, blobKey);
  }
}

export async function holdBlob(blobKey: string, transaction: Transaction) {
  const wasStillThere = await LooseBlob.destroy({ where: { blobKey }, transaction });
  if (!wasStillThere) throw unavailable('The photo took too long to store. Send it again.');
}

export async function releaseBlob(blobKey: string, transaction: Transaction) {
  await LooseBlob.create({ blobKey }, { transaction });
}
