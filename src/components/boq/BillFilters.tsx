import type { BoqTallies } from '@quoin/contract/boq';
import { formatDecimal, formatMoney } from '@/lib/numbers';
import type { RowFilter } from '@/procurement/billReview';
import { Chip } from '../Chip';
import { Column, Row } from '../Layout';
import { SearchField } from '../SearchField';
import { Segments } from '../Segments';
import { Text } from '../Text';

const STATUSES = [
  { value: 'all', label: 'All', sum: 'Bill total' },
  { value: 'imported', label: 'To review', sum: 'Total to review' },
  { value: 'accepted', label: 'Accepted', sum: 'Total accepted' },
  { value: 'rejected', label: 'Rejected', sum: 'Total rejected' },
] as const;

interface BillFiltersProps {
  tallies: BoqTallies;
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
  currency,
  filter,
  onChange,
  onSelect,
  note,
}: BillFiltersProps) {
  const { status, onlyFlagged, search } = filter;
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
        {(offersFlagged || onSelect) && (
          <Row wrap>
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
      </Column>
    </>
  );
}
