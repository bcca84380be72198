import { open } from 'node:fs/promises';
import type { PageRef } from '@quoin/contract/documents';
import { isOn, type Point } from '@quoin/contract/points';
import { readTileNumbers, type Tile, type TilesQuery } from '@quoin/contract/tiles';
import type { Transaction } from 'sequelize';
import { filePath } from '../files/disk';
import { notFound, refusedField } from '../http/errors';
import type { Services } from '../services';
import { Document, DocumentPage } from './models';

export const PAGE_FILES = { tiles: 'tiles', image: 'page.webp' };

/** Allows for a point on the very edge that has been rounded outwards. */
const EDGE_ALLOWANCE = 1;

export const pageOf = ({ id, page }: { id: string; page: number }) => ({ documentId: id, page });

/** A page that can be shown. */
export async function findPage({ documentId, page }: PageRef, transaction?: Transaction) {
  const found = await DocumentPage.findOne({
    attributes: ['width', 'height', 'tileKey', 'tileEnds', 'failure'],
    where: { documentId, page },
    raw: true,
    transaction,
  });
  if (!found) throw notFound(`The document has no page ${page} to show.`);
  const { width, height, tileKey, tileEnds, failure } = found;
  if (!tileKey || !tileEnds) throw notFound(failure ?? `Page ${page} is still being prepared.`);
  return { width, height, tileKey, tileEnds };
}

/** Refuses points unless they lie on a page of one of the project's documents, which it gives. */
export async function requireOnPage(
  { projectId, transaction }: { projectId: string; transaction: Transaction },
  ref: PageRef,
  points: Point[],
) {
  const document = await Document.findOne({
    where: { id: ref.documentId, projectId },
    rejectOnEmpty: refusedField('documentId', 'This project has no such document.'),
    transaction,
  });
  const { width, height } = await findPage(ref, transaction);
  const size = { width: width + EDGE_ALLOWANCE, height: height + EDGE_ALLOWANCE };
  if (points.every((point) => isOn(size, point))) return document;
  throw refusedField('points', `A point lies off the page, which is ${width} × ${height}.`);
}

export async function pageImagePath({ settings }: Services, ref: PageRef) {
  return filePath(settings, (await findPage(ref)).tileKey, PAGE_FILES.image);
}

export async function readTiles({ settings }: Services, ref: PageRef, query: TilesQuery) {
  const { tileKey, tileEnds } = await findPage(ref);
  const numbers = readTileNumbers(query.numbers, tileEnds.length);
  if (numbers.length === 0) throw notFound(`This page has tiles 0 to ${tileEnds.length - 1}.`);

  const tiles: Tile[] = [];
  let room = query.maxBytes;
  const file = await open(filePath(settings, tileKey, PAGE_FILES.tiles));
  try {
    for (const number of numbers) {
      const position = tileEnds[number - 1] ?? 0;
      const bytes = new Uint8Array(tileEnds[number]! - position);
      room -= bytes.length;
      if (room < 0 && tiles.length > 0) break;
      await file.read({ buffer: bytes, position });
      tiles.push({ number, bytes });
    }
  } finally {
    await file.close();
  }
  return tiles;
}
