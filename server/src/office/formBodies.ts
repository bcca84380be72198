import { parse } from 'node:querystring';
import { promisify } from 'node:util';
import express, { type Request, type Response } from 'express';
import multer from 'multer';
import { malformed } from '../http/errors';
import { rateLimit } from '../http/rateLimit';
import type { Services } from '../services';
import { textsOf, type Texts } from './forms';

const FORM = { type: 'application/x-www-form-urlencoded', limit: '5mb', inflate: false };
const LONGEST_FORM_IN_PLACE = 64 * 1024;

// Room for the longest budget, at four fields a line.
const parseForm = promisify(express.urlencoded({ ...FORM, parameterLimit: 25_000 }));
const keepFormAsBytes = promisify(express.raw(FORM));

/** A long form is left as bytes, for a worker thread to read. */
export async function readForm(request: Request, response: Response): Promise<Texts | Uint8Array> {
  const isLong = Number(request.get('Content-Length')) > LONGEST_FORM_IN_PLACE;
  await (isLong ? keepFormAsBytes : parseForm)(request, response);
  return Buffer.isBuffer(request.body) ? request.body : textsOf(request.body);
}

export const fieldsOf = (form: Texts | Uint8Array) =>
  textsOf(
    form instanceof Uint8Array
      ? parse(new TextDecoder().decode(form), '&', '=', { maxKeys: 0 })
      : form,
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
  await parseForm(request, response);
  await readPastFile(request, response).catch(() => {
    throw malformed('The form could not be read.');
  });
  return textsOf(request.body);
}
