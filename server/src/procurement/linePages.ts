import type { PackageSummary } from '@quoin/contract/packages';
import type { Connection } from '../db/sql';
import type { Services } from '../services';
import { MOST_PRICES_IN_PLACE } from './comparisons';
import { pickLines, type LinePageRequest, type SheetTexts } from './levelling/linePage';
import { readSheetTexts } from './sheets';
import { linePage } from './tasks';

export async function readPackageTexts(
  connection: Connection,
  { linesDigest, quotations }: PackageSummary,
): Promise<SheetTexts> {
  const digests = [linesDigest, ...quotations.map(({ pricesDigest }) => pricesDigest)];
  const [lines = '', ...prices] = await readSheetTexts(connection, digests);
  return {
    lines,
    quotations: quotations.map(({ isSetAside }, place) => ({ prices: prices[place]!, isSetAside })),
  };
}

/** Some of a package's lines, with every supplier's offer on each. */
export async function readLinePage(
  { db, workers }: Services,
  summary: PackageSummary,
  request: LinePageRequest,
) {
  const read = async () => ({ ...request, texts: await readPackageTexts({ db }, summary) });
  const isSmall = summary.lineCount * summary.quotations.length <= MOST_PRICES_IN_PLACE;
  return isSmall ? pickLines(await read()) : workers.run(linePage, read, undefined);
}
