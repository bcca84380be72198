import { useDeferredValue, useState, type ReactNode } from 'react';
import type { BodyProps } from '@/components/BodyFrame';
import { EmptyState } from '@/components/EmptyState';
import { ListBody } from '@/components/ListBody';
import { SearchField } from '@/components/SearchField';
import type { Line } from '@/estimates/content';
import { matchesSearch } from '@/lib/matchesSearch';
import { ChangeLineSheet } from './ChangeLineSheet';
import { LineRow } from './LineRow';
import type { Editor } from './WithEstimate';

interface LinesProps extends BodyProps {
  editor: Editor;
  notices: ReactNode;
}

const MOST_WITHOUT_SEARCH = 15;

export function Lines({ editor, notices, ...body }: LinesProps) {
  const { estimate, prices, currency, canEdit } = editor;
  const { lines } = estimate.content;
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
            {notices}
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
