import type { Project } from '@quoin/contract/projects';
import type { ReactElement, ReactNode } from 'react';
import { EmptyState } from '@/components/EmptyState';
import { Row } from '@/components/Layout';
import { ListBody } from '@/components/ListBody';
import { LoadingState } from '@/components/LoadingState';
import type { Line } from '@/estimates/line';
import { wordsOf } from '@/estimates/lineRows';
import { usedItems } from '@/estimates/usedBefore';
import { useHeldEstimates } from '@/estimates/useHeldEstimates';
import { matchesSearch } from '@quoin/contract/matchesSearch';

interface UsedItemsProps {
  project: Project;
  q: string;
  chips: ReactNode;
  renderItem: (item: Line, remark: string) => ReactElement;
  footer: ReactNode;
}

/** The items of every estimate on this phone, which need no signal. */
export function UsedItems({ project, q, chips, renderItem, footer }: UsedItemsProps) {
  const { data } = useHeldEstimates(project, usedItems);
  return (
    <ListBody
      data={data?.filter(({ line }) => matchesSearch(wordsOf(line), q)) ?? []}
      keyExtractor={({ line }) => line.id}
      renderItem={({ item }) => renderItem(item.line, item.source)}
      filters={<Row wrap>{chips}</Row>}
      empty={
        data ? (
          <EmptyState
            icon="time-outline"
            title={data.length > 0 ? 'No used item matches' : 'Nothing used before'}
            message="This lists the items of the saved estimates on this phone. Tap Own item to price another."
          />
        ) : (
          <LoadingState label="Reading the estimates on this phone" />
        )
      }
      footer={footer}
      keyboardDismissMode="on-drag"
    />
  );
}
