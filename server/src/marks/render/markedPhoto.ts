import { readFile } from 'node:fs/promises';
import { rasterOf } from '../../documents/render/pdfPages';
import { loadPage, openBytes, withPdfium } from '../../documents/render/pdfium';
import { toSharp } from '../../documents/render/pyramid';
import { drawMarkedPhoto, type MarkedPhoto } from '../../pdf/marks';
import { drawSheet } from './sheet';

type StoredPhoto = Omit<MarkedPhoto, 'jpeg'> & { path: string };

/** By way of a PDF, so that its words need no font on the machine. */
export async function writeMarkedPhoto({
  photo,
  currency,
}: {
  photo: StoredPhoto;
  currency: string;
}) {
  const jpeg = await readFile(photo.path);
  const sheet = await drawSheet(photo, currency, (canvas) =>
    drawMarkedPhoto(canvas, { ...photo, jpeg }, [0, 0], photo),
  );
  return withPdfium((lib) => {
    const raster = rasterOf(lib, loadPage(openBytes(lib, sheet), 1), photo);
    return toSharp(raster).jpeg({ quality: 88 }).toBuffer();
  });
}
