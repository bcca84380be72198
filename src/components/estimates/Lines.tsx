import type { FlashListRef } from '@shopify/flash-list';
import { useIsFocused } from 'expo-router';
import { useDeferredValue, useEffect, useRef, useState } from 'react';
import type { BodyProps } from '@/components/BodyFrame';
import { EmptyState } from '@/components/EmptyState';
import { ListBody } from '@/components/ListBody';
import { SearchField } from '@/components/SearchField';
import type { Line } from '@/estimates/content';
import { matchesSearch } from '@/lib/matchesSearch';
import { ChangeLineSheet } from './ChangeLineSheet';
import { EstimateNotices } from './EstimateNotices';
import { LineRow } from './LineRow';
import { RatesNotice } from './RatesNotice';
import type { Editor } from './WithEstimate';

interface LinesProps extends BodyProps {
  editor: Editor;
}

const MOST_WITHOUT_SEARCH = 15;

/** On the way back from the search, brings the lines that were added there into view. */
function useShowAdded(count: number) {
  const list = useRef<FlashListRef<Line>>(null);
  const countOnLeaving = useRef<number>(undefined);
  const isFocused = useIsFocused();
  useEffect(() => {
    const before = countOnLeaving.current ?? count;
    countOnLeaving.current = isFocused ? undefined : before;
    if (isFocused && before > 0 && count > before) list.current?.scrollToEnd({ animated: false });
  }, [isFocused, count]);
  return list;
}

export function Lines({ editor, ...body }: LinesProps) {
  const { estimate, prices, currency, canEdit } = editor;
  const { lines } = estimate.content;
  const list = useShowAdded(lines.length);
  const [open, setOpen] = useState<Line>();
  const [typed, setTyped] = useState('');
  const search = useDeferredValue(typed);
  const shown = search
    ? lines.filter(({ code, description, note }) =>
        matchesSearch(`${code} ${description} ${note ?? ''}`, search),
      )
    : lines;

  return (
    <>
      <ListBody
        {...body}
        ref={list}
        data={shown}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => (
          <LineRow
            line={item}
            {...prices.figuresOf(item)}
            currency={currency}
            problem={prices.problems.get(item.id)}
            onPress={canEdit ? setOpen : undefined}
          />
        )}
        header={
          <>
            <EstimateNotices {...editor} />
            <RatesNotice {...editor} />
            {(lines.length > MOST_WITHOUT_SEARCH || typed !== '') && (
              <SearchField label="Find a line" value={typed} onChangeText={setTyped} />
            )}
          </>
        }
        empty={
          search ? (
            <EmptyState
              icon="search-outline"
              title="No line matches"
              message="Check the spelling, or type less."
            />
          ) : (
            <EmptyState
              icon="receipt-outline"
              title="No lines yet"
              message={canEdit ? 'Tap Add items to search the cost database.' : undefined}
            />
          )
        }
      />
      {open && <ChangeLineSheet {...editor} line={open} onClose={() => setOpen(undefined)} />}
    </>
  );
}
