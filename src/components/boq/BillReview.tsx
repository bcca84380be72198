import type { BoqRow, BoqSummary } from '@quoin/contract/boq';
import { hasRole, type Project } from '@quoin/contract/projects';
import { useDeferredValue, useState } from 'react';
import { formatMoney } from '@/lib/numbers';
import { plural } from '@/lib/plural';
import {
  choicesFor,
  filterRows,
  NO_FILTER,
  queuedByRow,
  sectionsOf,
  sumOfRows,
  talliesWith,
  underHeadings,
  type BillEntry,
  type RowFilter,
} from '@/procurement/billReview';
import { boqDecisionWrite } from '@/procurement/boqDecisionWrite';
import { useReviewPlace } from '@/procurement/reviewPlaces';
import { useQueueItems } from '@/sync/useQueue';
import type { Held } from '@/sync/useRecords';
import { SPACE } from '@/theme';
import { EmptyState } from '../EmptyState';
import { Column } from '../Layout';
import { ListBody } from '../ListBody';
import { Notice } from '../Notice';
import { SectionLabel } from '../SectionLabel';
import { Sheet } from '../sheets/Sheet';
import { BillFilters } from './BillFilters';
import { BillRow } from './BillRow';
import { BillTotal } from './BillTotal';
import { SelectionBar } from './SelectionBar';
import { StuckRows } from './StuckRows';
import { useRowDecisions } from './useRowDecisions';
import { useRowSelection } from './useRowSelection';

const WEB_ONLY = 'BOQs are created on the web.';

/** Without a limit, every row that a long jump mounts on its way would stay mounted. */
const SPARE_ROWS = 20;

const LOOSER = { id: 'looser', heading: 'Other rows with these words' };

const keyOf = ({ id }: BillEntry) => id;
const typeOf = (entry: BillEntry) => ('heading' in entry ? 'heading' : 'row');

interface BillReviewProps {
  project: Project;
  summary: Pick<BoqSummary, 'bills' | 'tallies'>;
  rows: BoqRow[];
  held: Held<unknown>;
}

export function BillReview({ project, summary, rows, held }: BillReviewProps) {
  const { isWhole, refetch } = held;
  const hasStalled = held.error !== null;
  const items = useQueueItems(boqDecisionWrite, { projectId: project.id });
  const { accept, reject, reasonSheet } = useRowDecisions(project);
  const selection = useRowSelection(project.id);
  const [{ filter }, changePlace] = useReviewPlace(project.id);
  const setFilter = (next: RowFilter) => changePlace({ filter: next });
  const [resolvingId, setResolvingId] = useState<string>();
  const applied = useDeferredValue(filter);

  const queued = queuedByRow(items);
  const { best, others } = filterRows(rows, queued, applied);
  const entries = [
    ...underHeadings(best, summary.bills),
    ...(others.length > 0 ? [LOOSER] : []),
    ...underHeadings(others, summary.bills),
  ];
  const stuck = items.filter(({ state }) => state !== 'pending');
  const resolving = stuck.find(({ id }) => id === resolvingId);
  const isOpen = (row: BoqRow) => choicesFor(row, queued.get(row.id)).accept;
  const maySelect = hasRole(project.myRole, 'approver') && !selection.isOn && rows.some(isOpen);
  const isNarrowed = applied.search || applied.section || applied.onlyFlagged;
  const found = () =>
    `${plural(best.length, 'row')} found, worth ${formatMoney(sumOfRows(best), project.currency)}.`;

  const counted = talliesWith(summary.tallies, rows, queued);
  const filters = rows.length > 0 && (
    <BillFilters
      tallies={counted.tallies}
      sections={sectionsOf(rows)}
      filter={filter}
      onChange={setFilter}
      onSelect={maySelect ? () => selection.select([]) : undefined}
    />
  );
  const header = (
    <>
      {stuck.map((item) => (
        <StuckRows key={item.id} project={project} item={item} rows={rows} />
      ))}
      {!isWhole && hasStalled && (
        <Notice
          tone="warning"
          message="This phone does not hold all of the latest bill yet."
          action={{ label: 'Retry', onPress: refetch }}
        />
      )}
      {rows.length > 0 && (
        <BillTotal
          {...counted}
          project={project}
          status={filter.status}
          note={isNarrowed ? found() : WEB_ONLY}
        />
      )}
    </>
  );

  return (
    <>
      <ListBody
        data={entries}
        keyExtractor={keyOf}
        getItemType={typeOf}
        maxItemsInRecyclePool={SPARE_ROWS}
        renderItem={({ item: entry }) =>
          'heading' in entry ? (
            <Heading entry={entry} />
          ) : (
            <BillRow
              project={project}
              row={entry}
              queued={queued.get(entry.id)}
              isSelected={selection.isOn ? selection.has(entry) : undefined}
              onToggle={selection.toggle}
              onAccept={accept}
              onReject={reject}
              onResolve={setResolvingId}
            />
          )
        }
        filters={filters}
        filteredBy={applied}
        header={header}
        empty={<NoRows isFiltered={rows.length > 0} onClear={() => setFilter(NO_FILTER)} />}
        ListFooterComponent={
          isWhole || hasStalled ? null : <Notice message="Loading the rest of the bill…" />
        }
        footer={
          selection.isOn && (
            <SelectionBar
              selection={selection}
              open={rows.filter(isOpen)}
              undecided={best.filter((row) => choicesFor(row, queued.get(row.id)).reject)}
              onAccept={accept}
            />
          )
        }
        onRefresh={refetch}
      />
      {reasonSheet}
      {resolving && (
        <Sheet title="Resolve" onClose={() => setResolvingId(undefined)}>
          <StuckRows project={project} item={resolving} rows={rows} />
        </Sheet>
      )}
    </>
  );
}

function Heading({ entry }: { entry: typeof LOOSER }) {
  if (entry !== LOOSER) return <SectionLabel>{entry.heading}</SectionLabel>;
  return (
    <Column style={{ marginTop: SPACE.lg }}>
      <Notice icon="search-outline" title={entry.heading} message="Select all leaves these out." />
    </Column>
  );
}

function NoRows({ isFiltered, onClear }: { isFiltered: boolean; onClear: () => void }) {
  return isFiltered ? (
    <EmptyState
      icon="search-outline"
      title="No rows match"
      action={{ variant: 'secondary', label: 'Show all rows', onPress: onClear }}
    />
  ) : (
    <EmptyState
      icon="list-outline"
      title="No bill of quantities yet"
      message={`${WEB_ONLY} Once one is imported, review its rows here.`}
    />
  );
}
