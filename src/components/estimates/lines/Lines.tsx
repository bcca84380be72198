import { MAX_SECTIONS } from '@quoin/contract/estimates';
import { useDeferredValue, useState } from 'react';
import type { BodyProps } from '@/components/BodyFrame';
import { Chip } from '@/components/Chip';
import { EmptyState, NoMatch } from '@/components/EmptyState';
import { IconButton } from '@/components/IconButton';
import { Row } from '@/components/Layout';
import { ListBody } from '@/components/ListBody';
import { ListRow } from '@/components/ListRow';
import { SearchField, SearchRow } from '@/components/SearchField';
import { withLineStepped, withSectionStepped } from '@/estimates/arranging';
import type { Section } from '@/estimates/content';
import type { Line } from '@/estimates/line';
import { listRows, wordsOf, type ListedRow } from '@/estimates/lineRows';
import { bookChanges } from '@/estimates/pricedLines';
import { matchesSearch } from '@quoin/contract/matchesSearch';
import { useRowSources } from '@/estimates/useRowSources';
import { DrawingFlags } from '../DrawingFlags';
import { EstimateFacts } from '../EstimateFacts';
import { EstimateNotices } from '../EstimateNotices';
import { hasWorking } from '../line/LineFactsSheet';
import { LineRow } from '../LineRow';
import { SectionRow } from '../SectionRow';
import type { Editor } from '../WithEstimate';
import { quantityText } from '../wording';
import { DrawingsNotice } from './DrawingsNotice';
import { LinesSheet, type OpenSheet } from './LinesSheet';
import { RatesNotice } from './RatesNotice';
import { Stepper } from './Stepper';
import { useLinesInView } from './useLinesInView';

interface LinesProps extends BodyProps {
  editor: Editor;
}

const MOST_WITHOUT_SEARCH = 15;

export function Lines({ editor, ...body }: LinesProps) {
  const { estimate, prices, currency, canEdit } = editor;
  const { sections, lines } = estimate.content;
  const findSource = useRowSources(estimate.projectId);
  const [sheet, setSheet] = useState<OpenSheet>();
  const [folded, setFolded] = useState<string[]>([]);
  const [isReordering, setReordering] = useState(false);
  const [typed, setTyped] = useState('');
  const search = useDeferredValue(typed);
  const [onlyMoved, setOnlyMoved] = useState(false);

  const isLong = lines.length > MOST_WITHOUT_SEARCH;
  const moved = new Set(lines.filter((line) => bookChanges(prices.pricedOf(line)).length > 0));
  const showsMoved = onlyMoved && moved.size > 0;
  const isFiltered = search !== '' || showsMoved;
  const isSought = (line: Line, section?: Section) =>
    (!showsMoved || moved.has(line)) && matchesSearch(wordsOf(line, section), search);
  // Refused lines come first, under the notice about them.
  const refused = lines.filter(({ id }) => prices.problems.has(id));
  const others = lines.filter(({ id }) => !prices.problems.has(id));
  const rows = [
    ...listRows({ sections: [], lines: refused }),
    ...listRows({ sections, lines: others }, folded, isFiltered ? isSought : undefined),
  ];
  const canStep = canEdit && isReordering && !isFiltered;
  const list = useLinesInView(rows, estimate, refused.length > 0);

  function renderRow(row: ListedRow) {
    const { id } = row;
    if (row.type === 'section') {
      const { section, isFolded } = row;
      return (
        <SectionRow
          {...row}
          isFirst={row === rows[0]}
          totals={prices.totals}
          currency={currency}
          onFold={
            isFiltered
              ? undefined
              : () => setFolded(isFolded ? folded.filter((other) => other !== id) : [...folded, id])
          }
        >
          {canStep && (
            <Stepper
              name={section.name}
              onStep={(step) => estimate.change((all) => withSectionStepped(all, id, step))}
            />
          )}
          {canEdit && !canStep && (
            <IconButton
              variant="quiet"
              icon="ellipsis-vertical"
              label={`More for ${section.name}`}
              onPress={() => setSheet({ name: 'sectionMenu', section })}
            />
          )}
        </SectionRow>
      );
    }
    const { line } = row;
    return canStep ? (
      <ListRow
        title={line.description}
        subtitle={quantityText(line)}
        trailing={
          <Stepper
            name={line.description}
            onStep={(step) => estimate.change((all) => withLineStepped(all, id, step))}
          />
        }
      />
    ) : (
      <LineRow
        line={line}
        priced={prices.pricedOf(line)}
        currency={currency}
        problem={prices.problems.get(id)}
        onPress={canEdit || hasWorking(line) ? () => setSheet({ name: 'line', line }) : undefined}
      >
        <DrawingFlags rows={line.dimensions} findSource={findSource} />
      </LineRow>
    );
  }

  const isAllFolded = sections.every(({ id }) => folded.includes(id));
  const filters = (isLong || typed !== '' || canEdit) && (
    <>
      {(isLong || typed !== '') && (
        <SearchRow
          search={<SearchField label="Find a line" value={typed} onChangeText={setTyped} />}
        >
          {sections.length > 1 && !isFiltered && (
            <Chip
              label={isAllFolded ? 'Unfold all' : 'Fold all'}
              onPress={() => setFolded(isAllFolded ? [] : sections.map(({ id }) => id))}
            />
          )}
        </SearchRow>
      )}
      {canEdit && (
        <Row wrap>
          <Chip icon="add" label="Own item" onPress={() => setSheet({ name: 'ownItem' })} />
          {sections.length < MAX_SECTIONS && (
            <Chip icon="add" label="Section" onPress={() => setSheet({ name: 'section' })} />
          )}
          {rows.length > 1 && !isFiltered && (
            <Chip
              label="Reorder"
              selected={isReordering}
              onPress={() => setReordering(!isReordering)}
            />
          )}
        </Row>
      )}
    </>
  );
  const header = (
    <>
      <EstimateFacts {...editor} />
      <EstimateNotices {...editor} />
      <RatesNotice {...editor} />
      {isLong && moved.size > 0 && (
        <Row>
          <Chip
            label={`Only where the book has moved (${moved.size})`}
            selected={onlyMoved}
            onPress={() => setOnlyMoved(!onlyMoved)}
          />
        </Row>
      )}
      <DrawingsNotice {...editor} />
    </>
  );

  return (
    <>
      <ListBody
        {...body}
        ref={list}
        data={rows}
        keyExtractor={({ id }) => id}
        getItemType={({ type }) => type}
        renderItem={({ item }) => renderRow(item)}
        filters={filters}
        filteredBy={search}
        header={header}
        empty={
          search ? (
            <NoMatch title="No line matches" />
          ) : (
            <EmptyState
              icon="receipt-outline"
              title="No lines yet"
              message={
                canEdit
                  ? 'Tap Add items to search the cost database, or price an item of your own.'
                  : undefined
              }
            />
          )
        }
      />
      {sheet && <LinesSheet editor={editor} sheet={sheet} onOpen={setSheet} />}
    </>
  );
}
