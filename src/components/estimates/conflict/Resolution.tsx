import type { Estimate } from '@quoin/contract/estimates';
import { useMemo, useState } from 'react';
import { Button, ButtonRow } from '@/components/Button';
import { ListBody } from '@/components/ListBody';
import { SectionLabel } from '@/components/SectionLabel';
import { Text } from '@/components/Text';
import { VersionComparison } from '@/components/VersionComparison';
import { contentOf, type Content } from '@/estimates/content';
import { listRows } from '@/estimates/lineRows';
import { compareEstimates, mergeEstimates } from '@/estimates/mergeEstimate';
import { lastEditedAt, latestEdit } from '@/estimates/unsynced';
import { usePreview } from '@/estimates/usePrices';
import { plural } from '@/lib/plural';
import type { Side } from '@/sync/merge';
import { useWorkspace } from '@/sync/useWorkspace';
import { comparedRows } from './comparedRows';
import { GrandTotal } from '../GrandTotal';
import { PricedRow } from '../PricedRow';
import { useDiscardChanges } from '../useDiscardChanges';
import type { Editor } from '../WithEstimate';

interface ResolutionProps extends Editor {
  latest: Estimate;
  onResubmit: (merged: Content) => void;
  onDiscarded: () => void;
}

const ROWS_AT_ONCE = 30;

/** Both versions of an estimate in conflict, and under them what a resubmission would save. */
export function Resolution({
  estimate,
  currency,
  latest,
  onResubmit,
  onDiscarded,
}: ResolutionProps) {
  const { user } = useWorkspace();
  const discardChanges = useDiscardChanges(estimate);
  const [picks, setPicks] = useState<Record<string, Side>>({});
  const [shown, setShown] = useState(ROWS_AT_ONCE);
  const [comparison] = useState(() => {
    const { base, content } = latestEdit(estimate.unsynced)!.payload;
    return compareEstimates(base, content, contentOf(latest));
  });
  const merged = useMemo(() => mergeEstimates(comparison, picks), [comparison, picks]);
  const prices = usePreview({ ...estimate, saved: latest }, merged);

  const rows = comparedRows(comparison, currency);
  const unpicked = rows.filter(({ key, changedBy }) => changedBy === 'both' && !picks[key]).length;

  const header = (
    <>
      <VersionComparison
        mine={{
          title: 'Your changes',
          who: user.displayName,
          when: lastEditedAt(estimate.unsynced)!,
        }}
        theirs={{
          title: `Version ${latest.serverVersion}`,
          who: latest.updatedByName,
          when: latest.updatedAt,
        }}
        rows={rows.slice(0, shown)}
        picks={picks}
        onPick={(key, side) => setPicks({ ...picks, [key]: side })}
      />
      {rows.length > shown && (
        <Button
          variant="secondary"
          label={`Show more differences (${rows.length - shown})`}
          onPress={() => setShown(shown + ROWS_AT_ONCE)}
        />
      )}
      {merged && (
        <SectionLabel>{`To resubmit on top of version ${latest.serverVersion}`}</SectionLabel>
      )}
    </>
  );

  const footer = (
    <>
      {merged ? (
        <GrandTotal total={prices.totals?.total} currency={currency} />
      ) : (
        <Text variant="label" tone="warning">
          {`Pick which to keep: ${plural(unpicked, 'choice')} left`}
        </Text>
      )}
      <ButtonRow>
        <Button
          variant="secondary"
          label="Discard mine"
          onPress={async () => (await discardChanges()) && onDiscarded()}
        />
        <Button label="Resubmit" disabled={!merged} onPress={() => merged && onResubmit(merged)} />
      </ButtonRow>
    </>
  );

  return (
    <ListBody
      header={header}
      footer={footer}
      data={merged ? listRows(merged) : []}
      keyExtractor={({ id }) => id}
      getItemType={({ type }) => type}
      renderItem={({ item }) => <PricedRow row={item} prices={prices} currency={currency} />}
    />
  );
}
