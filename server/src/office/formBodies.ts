import { promisify } from 'node:util';
import express, { type Request, type Response } from 'express';
import multer from 'multer';
import { malformed } from '../http/errors';
import { rateLimit } from '../http/rateLimit';
import type { Services } from '../services';
import { textsOf } from './forms';

// Room for the longest budget, at four fields a line.
export const readForm = promisify(
  express.urlencoded({ limit: '5mb', parameterLimit: 25_000, inflate: false }),
);

const readPastFile = promisify(
  multer({
    fileFilter: (_request, _file, keep) => keep(null, false),
    limits: { files: 1, fields: 20, fieldSize: 64 * 1024 },
  }).any(),
);

const SMALL_FORM_BYTES = 16 * 1024;

const largeFormLimit = rateLimit({
  name: 'large-forms-by-network',
  times: 100,
  perSeconds: 15 * 60,
  message: 'Too many large forms were sent from this network without signing in.',
});

/** Reads a form that anyone may have sent. Its file, if it has one, is stored nowhere. */
export async function readSignedOutForm({ db }: Services, request: Request, response: Response) {
  const bytes = Number(request.get('Content-Length') ?? Infinity);
  if (bytes > SMALL_FORM_BYTES) await largeFormLimit.spend(db, request.ip ?? '');
  await readForm(request, response);
  await readPastFile(request, response).catch(() => {
    throw malformed('The form could not be read.');
  });
  return textsOf(request.body);
}
