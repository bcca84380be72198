import type { BoqTallies } from '@quoin/contract/boq';
import { useState } from 'react';
import { formatDecimal } from '@/lib/numbers';
import type { RowFilter } from '@/procurement/billReview';
import { Chip } from '../Chip';
import { IconButton } from '../IconButton';
import { Row } from '../Layout';
import { SearchField, SearchRow } from '../SearchField';
import { Segments } from '../Segments';
import { OptionSheet } from '../sheets/OptionSheet';
import { STATUSES } from './statuses';

interface BillFiltersProps {
  tallies: BoqTallies;
  sections: string[];
  filter: RowFilter;
  onChange: (filter: RowFilter) => void;
  /** Absent where rows cannot be selected. */
  onSelect?: () => void;
}

export function BillFilters({ tallies, sections, filter, onChange, onSelect }: BillFiltersProps) {
  const { status, section, onlyFlagged, search } = filter;
  const [isPicking, setPicking] = useState(false);
  const change = (changed?: Partial<RowFilter>) => onChange({ ...filter, ...changed });
  const flagged = `${formatDecimal(tallies.flagged.count)} flagged`;
  const narrowings = [
    ...(tallies.flagged.count > 0 ? [{ label: flagged, to: { onlyFlagged: true } }] : []),
    ...(sections.length > 1 ? sections.map((label) => ({ label, to: { section: label } })) : []),
  ];
  return (
    <>
      <SearchRow
        search={
          <SearchField
            label="Search the bill"
            value={search}
            onChangeText={(typed) => change({ search: typed })}
          />
        }
      >
        {narrowings.length > 0 && (
          <IconButton icon="filter" label="Filter rows" onPress={() => setPicking(true)} />
        )}
        {onSelect && <IconButton icon="checkbox-outline" label="Select rows" onPress={onSelect} />}
      </SearchRow>
      <Segments
        label="Status"
        options={STATUSES.map((option) => ({
          ...option,
          detail: formatDecimal(tallies[option.value].count),
        }))}
        value={status}
        onChange={(chosen) => change({ status: chosen })}
      />
      {(onlyFlagged || section !== '') && (
        <Row wrap>
          {onlyFlagged && (
            <Chip selected label={flagged} onPress={() => change({ onlyFlagged: false })} />
          )}
          {section !== '' && (
            <Chip selected label={section} onPress={() => change({ section: '' })} />
          )}
        </Row>
      )}
      {isPicking && (
        <OptionSheet
          title="Show only"
          options={narrowings.map(({ label }, place) => ({ value: `${place}`, label }))}
          onChange={(place) => change(narrowings[Number(place)]?.to)}
          onClose={() => setPicking(false)}
        />
      )}
    </>
  );
}
