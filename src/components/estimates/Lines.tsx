import { useDeferredValue, useState } from 'react';
import type { BodyProps } from '@/components/BodyFrame';
import { Chip } from '@/components/Chip';
import { EmptyState } from '@/components/EmptyState';
import { ListBody } from '@/components/ListBody';
import { SearchField } from '@/components/SearchField';
import type { Line } from '@/estimates/content';
import { matchesSearch } from '@/lib/matchesSearch';
import { ChangeLineSheet } from './ChangeLineSheet';
import { EstimateNotices } from './EstimateNotices';
import { LineRow } from './LineRow';
import { RatesNotice } from './RatesNotice';
import { useLinesInView } from './useLinesInView';
import type { Editor } from './WithEstimate';

interface LinesProps extends BodyProps {
  editor: Editor;
}

const MOST_WITHOUT_SEARCH = 15;

export function Lines({ editor, ...body }: LinesProps) {
  const { estimate, prices, currency, canEdit } = editor;
  const { lines } = estimate.content;
  const [open, setOpen] = useState<Line>();
  const [typed, setTyped] = useState('');
  const search = useDeferredValue(typed);
  const [onlyMoved, setOnlyMoved] = useState(false);

  const isLong = lines.length > MOST_WITHOUT_SEARCH;
  const moved = isLong ? lines.filter((line) => prices.figuresOf(line).bookChange) : [];
  const isRefused = ({ id }: Line) => prices.problems.has(id);
  const isSought = ({ code, description, note }: Line) =>
    !search || matchesSearch(`${code} ${description} ${note ?? ''}`, search);
  // Refused lines come first, under the notice about them.
  const refused = lines.filter(isRefused);
  const others = onlyMoved && moved.length > 0 ? moved : lines;
  const shown = [...refused, ...others.filter((line) => !isRefused(line))].filter(isSought);
  const list = useLinesInView(lines.length, estimate.saveState === 'failed' || refused.length > 0);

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
            {(isLong || typed !== '') && (
              <SearchField label="Find a line" value={typed} onChangeText={setTyped} />
            )}
            {moved.length > 0 && (
              <Chip
                label={`Only where the book has moved (${moved.length})`}
                selected={onlyMoved}
                onPress={() => setOnlyMoved(!onlyMoved)}
              />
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
