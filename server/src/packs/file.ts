import { setTimeout } from 'node:timers/promises';
import { packName } from '@quoin/contract/packRules';
import { packKind } from '@quoin/contract/records';
import { filePath } from '../files/disk';
import { keepFiles, withNewFiles } from '../files/store';
import { refused, unavailable } from '../http/errors';
import type { FileReply } from '../http/fileReply';
import { logChange } from '../log/notes';
import { withLog } from '../log/withLog';
import { Project } from '../projects/models';
import type { Job, Services } from '../services';
import { readContent } from './content';
import { Pack } from './models';
import { stateOf } from './register';
import { packPdf } from './tasks';

const FILE_NAME = 'pack.pdf';
const PROGRESS_EVERY_MS = 500;
const LOOK_EVERY_MS = 50;
const LONGEST_WAIT_MS = 120_000;

/** A pack that has its file keeps it, whatever a second attempt makes. */
function settle({ db, sources }: Services, id: string, outcome: Pick<Pack, 'blobKey' | 'problem'>) {
  return db.transaction((transaction) =>
    withLog({ db, transaction, sources }, async () => {
      const where = { id, blobKey: null };
      const [, [pack]] = await Pack.update(outcome, { where, returning: true, transaction });
      if (!pack) return;
      if (outcome.blobKey) await keepFiles(outcome.blobKey, transaction);
      logChange({ projectId: pack.projectId, transaction }, packKind, [id]);
    }),
  );
}

/** The thread tells of its progress in shared memory, and every copy reads it from the table. */
async function render(services: Services, id: string, signal: AbortSignal) {
  const { workers, logger } = services;
  const progress = new Float32Array(new SharedArrayBuffer(Float32Array.BYTES_PER_ELEMENT));
  const timer = setInterval(() => {
    Pack.update({ progress: progress[0] }, { where: { id } }).catch((err: unknown) =>
      logger.warn({ err }, 'a pack’s progress could not be noted'),
    );
  }, PROGRESS_EVERY_MS);
  try {
    const input = async () => ({ content: await readContent(services, id), progress });
    return await workers.runWhenFree(packPdf, input, signal);
  } finally {
    clearInterval(timer);
  }
}

export const makePackFile: Job<{ id: string }> = {
  name: 'pack-file',
  atOnce: 2,
  seconds: 15 * 60,
  attempts: 5,
  retrySeconds: 5,
  async run(services, { id }, signal) {
    const files = { [FILE_NAME]: await render(services, id, signal) };
    await withNewFiles(services, files, (blobKey) =>
      settle(services, id, { blobKey, problem: null }),
    );
  },
  async giveUp(services, { id }, problem) {
    await settle(services, id, { blobKey: null, problem });
  },
};

export async function readProgress(id: string) {
  const attributes = ['progress', 'blobKey', 'problem'];
  const row = await Pack.findByPk(id, { attributes, raw: true, rejectOnEmpty: true });
  return { state: stateOf(row), progress: row.blobKey ? 1 : row.progress };
}

/** Any copy may be making the file, so this can only keep looking. */
export async function waitForFile(
  { settings }: Services,
  id: string,
  signal?: AbortSignal,
): Promise<FileReply> {
  const deadline = Date.now() + LONGEST_WAIT_MS;
  while ((await readProgress(id)).state === 'preparing') {
    if (Date.now() > deadline) throw unavailable('This pack is still being made. Try again soon.');
    await setTimeout(LOOK_EVERY_MS);
    signal?.throwIfAborted();
  }
  const pack = await Pack.findByPk(id, { raw: true, rejectOnEmpty: true });
  if (!pack.blobKey) throw refused(`This pack’s file could not be made. ${pack.problem ?? ''}`);
  const { code } = await Project.findByPk(pack.projectId, { raw: true, rejectOnEmpty: true });
  return {
    path: filePath(settings, pack.blobKey, FILE_NAME),
    name: `${code} ${packName(pack)} ${pack.title}.pdf`,
  };
}
