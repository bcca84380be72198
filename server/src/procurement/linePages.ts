import type { PackageSummary } from '@quoin/contract/packages';
import type { Connection } from '../db/sql';
import { MOST_PRICES_IN_PLACE } from './comparisons';
import { pickLines, type LinePageRequest, type SheetTexts } from './levelling/linePage';
import { readSheetTexts } from './sheets';

/** A request that reads all the lines of such a package is answered on a worker thread. */
export const isLongPackage = ({
  lineCount,
  quotations,
}: {
  lineCount: number;
  quotations: unknown[];
}) => lineCount * quotations.length > MOST_PRICES_IN_PLACE;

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
  { db }: Connection,
  summary: PackageSummary,
  request: LinePageRequest,
) {
  return pickLines(await readPackageTexts({ db }, summary), request);
}
