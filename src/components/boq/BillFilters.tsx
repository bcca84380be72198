import type { BoqTallies } from '@quoin/contract/boq';
import { useState } from 'react';
import { formatDecimal, formatMoney } from '@/lib/numbers';
import { plural } from '@/lib/plural';
import type { RowFilter } from '@/procurement/billReview';
import { Chip } from '../Chip';
import { Column, Row } from '../Layout';
import { SearchField } from '../SearchField';
import { Segments } from '../Segments';
import { OptionSheet } from '../sheets/OptionSheet';
import { Text } from '../Text';

const STATUSES = [
  { value: 'all', label: 'All', sum: 'Bill total' },
  { value: 'imported', label: 'To review', sum: 'Total to review' },
  { value: 'accepted', label: 'Accepted', sum: 'Total accepted' },
  { value: 'rejected', label: 'Rejected', sum: 'Total rejected' },
] as const;

interface BillFiltersProps {
  tallies: BoqTallies;
  /** How many rows the tallies count under a decision that has not synced. */
  pendingCount: number;
  sections: string[];
  currency: string;
  filter: RowFilter;
  onChange: (filter: RowFilter) => void;
  /** Absent where rows cannot be selected. */
  onSelect?: () => void;
  /** A line under the total. */
  note: string;
}

export function BillFilters({
  tallies,
  pendingCount,
  sections,
  currency,
  filter,
  onChange,
  onSelect,
  note,
}: BillFiltersProps) {
  const { status, section, onlyFlagged, search } = filter;
  const [isPicking, setPicking] = useState(false);
  const offersSections = sections.length > 1 || section !== '';
  const offersFlagged = tallies.flagged.count > 0 || onlyFlagged;
  return (
    <>
      <Column gap="sm">
        <Segments
          label="Status"
          options={STATUSES.map((option) => ({
            ...option,
            detail: formatDecimal(tallies[option.value].count),
          }))}
          value={status}
          onChange={(chosen) => onChange({ ...filter, status: chosen })}
        />
        <SearchField
          label="Search the bill"
          value={search}
          onChangeText={(typed) => onChange({ ...filter, search: typed })}
        />
        {(offersSections || offersFlagged || onSelect) && (
          <Row wrap>
            {offersSections && (
              <Chip
                picker
                label={section || 'Section'}
                selected={section !== ''}
                onPress={() => setPicking(true)}
              />
            )}
            {offersFlagged && (
              <Chip
                icon="flag-outline"
                label={`${formatDecimal(tallies.flagged.count)} flagged`}
                selected={onlyFlagged}
                onPress={() => onChange({ ...filter, onlyFlagged: !onlyFlagged })}
              />
            )}
            {onSelect && <Chip icon="checkbox-outline" label="Select rows" onPress={onSelect} />}
          </Row>
        )}
      </Column>
      <Column gap="none">
        <Row spread wrap>
          <Text variant="strong">{STATUSES.find(({ value }) => value === status)?.sum}</Text>
          <Text variant="figure">{formatMoney(tallies[status].amount, currency)}</Text>
        </Row>
        <Text variant="caption">{note}</Text>
        {pendingCount > 0 && (
          <Text
            variant="caption"
            tone="warning"
          >{`Counting ${plural(pendingCount, 'pending decision')}.`}</Text>
        )}
      </Column>
      {isPicking && (
        <OptionSheet
          title="Section"
          options={['', ...sections].map((value) => ({ value, label: value || 'Every section' }))}
          value={section}
          onChange={(chosen) => onChange({ ...filter, section: chosen })}
          onClose={() => setPicking(false)}
        />
      )}
    </>
  );
}
