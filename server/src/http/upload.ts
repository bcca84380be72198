import { createHash } from 'node:crypto';
import { createReadStream } from 'node:fs';
import { rm } from 'node:fs/promises';
import { pipeline } from 'node:stream/promises';
import { promisify } from 'node:util';
import type { Request, Response } from 'express';
import multer from 'multer';
import { temporaryName } from '../temporaryFiles';
import { malformed, refusedField, tooLarge } from './errors';

export interface UploadedFile {
  /** A temporary file, removed when the call ends. */
  path: string;
  /** The name that the sender gave it. */
  name: string;
  size: number;
  digest: string;
}

export interface Upload {
  file: UploadedFile;
  fields: unknown;
}

const storage = multer.diskStorage({
  filename: (_request, _file, done) => done(null, temporaryName()),
});

function explainUploadError(error: unknown, maxBytes: number) {
  if (error instanceof multer.MulterError && error.code === 'LIMIT_FILE_SIZE') {
    return tooLarge(`The file is over the limit of ${Math.round(maxBytes / 2 ** 20)} MB.`);
  }
  // A failed system call, such as a write to a full disk, is no fault of the sender's.
  if (error instanceof Error && 'syscall' in error) return error;
  return malformed('Send a whole multipart form with one file, in the field "file".');
}

/** Streams a multipart body to disk, so that large uploads do not add up in memory. */
export async function receiveUpload(
  request: Request,
  response: Response,
  maxBytes: number,
): Promise<Upload> {
  const receive = multer({
    storage,
    defParamCharset: 'utf8',
    limits: { fileSize: maxBytes, files: 1, fields: 200, fieldSize: 64 * 1024 },
  }).single('file');
  await promisify(receive)(request, response).catch((error: unknown) => {
    throw explainUploadError(error, maxBytes);
  });
  if (!request.file) throw refusedField('file', 'Choose a file to upload.');

  const { path, originalname, size } = request.file;
  const hash = createHash('sha256');
  await pipeline(createReadStream(path), hash);
  return {
    file: { path, name: originalname, size, digest: hash.digest('base64url') },
    fields: request.body,
  };
}

export async function discardUpload(request: Request) {
  if (request.file) await rm(request.file.path, { force: true });
}
