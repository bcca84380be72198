import yauzl from 'yauzl';

import { ApiError, tooLarge } from '../../../http/errors';
import { IMPORT_LIMITS, MEGABYTE } from '../../limits';
import { unreadable } from '../../refusals';
import { parseXml, type XmlListener } from './xml';

const MAX_PARTS = 20 * IMPORT_LIMITS.sheets;

/** Streams one XML part of the archive to a listener. */
export type ReadPart = (name: string, listener: XmlListener) => Promise<void>;

async function listParts(zip: yauzl.ZipFile) {
  const parts = new Map<string, yauzl.Entry>();
  let unpacked = 0;
  if (zip.entryCount > MAX_PARTS) throw tooLarge('The workbook has too many sheets or pictures.');
  for await (const entry of zip.eachEntry()) {
    // yauzl stops a part that unpacks to more than it states.
    unpacked += entry.uncompressedSize;
    if (unpacked > IMPORT_LIMITS.unpackedBytes) {
      throw tooLarge(
        `The workbook unpacks to more than ${IMPORT_LIMITS.unpackedBytes / MEGABYTE} MB.`,
      );
    }
    parts.set(entry.fileName.toLowerCase(), entry);
  }
  return parts;
}

/** Opens a workbook's zip archive for as long as `read` takes. */
export async function withArchive<Result>(
  path: string,
  read: (readPart: ReadPart, has: (name: string) => boolean) => Promise<Result>,
): Promise<Result> {
  let opened: yauzl.ZipFile | undefined;
  try {
    const zip = (opened = await yauzl.openPromise(path, { autoClose: false }));
    const parts = await listParts(zip);
    return await read(
      async (name, listener) => {
        const entry = parts.get(name.toLowerCase());
        if (!entry) throw new Error(`The archive has no ${name}.`);
        await parseXml(await zip.openReadStreamPromise(entry), listener);
      },
      (name) => parts.has(name),
    );
  } catch (error) {
    if (error instanceof ApiError) throw error;
    throw unreadable(
      'The file is damaged, or is not an .xlsx workbook. Open it and save it as .xlsx or CSV.',
    );
  } finally {
    opened?.close();
  }
}
