import { copyFile, mkdir, rm } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { idField } from '@quoin/contract/common';
import { addHours, addMinutes } from 'date-fns';
import { Op } from 'sequelize';
import { notFound } from '../../http/errors';
import type { UploadedFile } from '../../http/upload';
import type { Settings } from '../../settings';
import { StagedFile, type Answers } from '../models';
import type { Visit } from '../visit';

const KEPT_HOURS = 24;
const MOST_KEPT_FOR_A_USER = 10;
/** A second press of the button may still be reading the file. */
const MINUTES_KEPT_AFTER_IMPORT = 15;

/** On the media volume, since the next step may reach another copy of the server. */
export function fileOf({ mediaDir }: Settings, { id, name, size, digest }: StagedFile) {
  return { path: join(mediaDir, 'imports', id), name, size, digest };
}

// A row is made before its file and removed after it, so that no file is ever forgotten.
async function remove(settings: Settings, files: StagedFile[]) {
  for (const staged of files) {
    await rm(fileOf(settings, staged).path, { force: true });
    await staged.destroy();
  }
}

export async function stageFile({ services, user }: Visit, file: UploadedFile, answers: Answers) {
  const { name, size, digest } = file;
  const where = { userId: user.id };
  const expiresAt = addHours(new Date(), KEPT_HOURS);
  const staged = await StagedFile.create({ ...where, name, size, digest, answers, expiresAt });
  const { path } = fileOf(services.settings, staged);
  await mkdir(dirname(path), { recursive: true });
  await copyFile(file.path, path);

  const offset = MOST_KEPT_FOR_A_USER;
  const oldest = await StagedFile.findAll({ where, order: [['expiresAt', 'DESC']], offset });
  await remove(services.settings, oldest);
  return staged;
}

export async function findStagedFile({ user, params }: Visit) {
  const { data: id } = idField().safeParse(params.fileId);
  const where = { id, userId: user.id, expiresAt: { [Op.gt]: new Date() } };
  const staged = id && (await StagedFile.findOne({ where }));
  if (!staged) throw notFound('That upload is no longer kept. Choose the file again.');
  return staged;
}

export async function markImported(staged: StagedFile, importedTo: string) {
  await staged.update({ importedTo, expiresAt: addMinutes(new Date(), MINUTES_KEPT_AFTER_IMPORT) });
}

export async function sweepStagedFiles(settings: Settings) {
  const where = { expiresAt: { [Op.lt]: new Date() } };
  await remove(settings, await StagedFile.findAll({ where }));
}
