import { createHash } from 'node:crypto';
import type { PackageFigures } from '@quoin/contract/packages';
import type { QuotationFigures } from '@quoin/contract/quotations';
import { level } from './level';
import type { Bid, PackageRow } from './tender';

/** A tender whose long parts are JSON, which passes between threads faster than objects do. */
export interface TenderText {
  packageId: string;
  rows: string;
  takenAlternates: string[];
  bids: string[];
  /** The digests of the sheets that are already stored. */
  held: string[];
}

/** A package's figures. Its lines and rates are in the sheets that the digests name. */
export interface Comparison extends PackageFigures {
  /** From the lowest levelled total up. */
  quotations: (QuotationFigures & { id: string })[];
  /** About how long the whole package is as JSON. */
  bytes: number;
}

function* parseEach(bids: string[]) {
  for (const bid of bids) yield JSON.parse(bid) as Bid;
}

/** Levels a tender, and gives its figures with the sheets that are not stored yet. */
export function compareTender({ packageId, rows, takenAlternates, bids, held }: TenderText) {
  const { lines, comparedLines, ranked, ...figures } = level({
    rows: JSON.parse(rows) as PackageRow[],
    takenAlternates,
    bids: parseEach(bids),
  });

  const sheets = new Map<string, string>();
  let bytes = 0;
  function keep(content: object) {
    const body = JSON.stringify(content);
    const hash = createHash('sha256').update(packageId).update(body);
    const digest = hash.digest('base64url').slice(0, 22);
    if (!held.includes(digest)) sheets.set(digest, body);
    if (content !== lines) bytes += body.length;
    return digest;
  }

  const comparison: Comparison = {
    ...figures,
    linesDigest: keep(lines),
    marksDigest: keep(comparedLines),
    quotations: ranked.map(({ prices, ...own }) => ({ ...own, pricesDigest: keep(prices) })),
    bytes,
  };
  return { comparison, sheets };
}
