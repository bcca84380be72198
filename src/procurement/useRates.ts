import { lineComparer } from '@quoin/contract/lineComparison';
import { packageLinesKind, quotationPricesKind } from '@quoin/contract/records';
import { useMemo } from 'react';
import { useRecord, useRecordsById } from '@/sync/useRecords';
import { withSettlements, type Tender } from './award';

/** A package's lines and rates. There is no `data` unless all are those that its totals rest on. */
export function useRates(tender: Tender) {
  const { id, projectId, quotations } = tender;
  const { data: lines, ...held } = useRecord(packageLinesKind, projectId, id);
  const ids = quotations.map((bid) => bid.id);
  const allPrices = useRecordsById(quotationPricesKind, projectId, ids);

  const data = useMemo(() => {
    const priced = tender.quotations.flatMap((bid, place) => {
      const prices = allPrices[place];
      if (prices?.digest !== bid.pricesDigest) return [];
      return { prices: withSettlements(prices, bid, tender), isSetAside: bid.isSetAside };
    });
    if (lines?.digest !== tender.linesDigest || priced.length < allPrices.length) return undefined;
    return {
      lines: lines.lines.concat(lines.alternateLines),
      prices: priced.map(({ prices }) => prices),
      compare: lineComparer(lines, priced),
    };
  }, [tender, lines, allPrices]);
  return { ...held, data };
}

export type Rates = NonNullable<ReturnType<typeof useRates>['data']>;
