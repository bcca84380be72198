import type { LineFilter } from '@quoin/contract/lineComparison';
import { Chip } from '../Chip';
import { SearchField, SearchRow } from '../SearchField';

export const EVERY_LINE: LineFilter = { search: '', view: 'all' };

const VIEWS = [
  { value: 'gaps', label: 'Gaps' },
  { value: 'flags', label: 'Flags' },
] as const;

export interface LineFiltersProps {
  filter: LineFilter;
  onFilter: (filter: LineFilter) => void;
}

export function LineFilters({ filter, onFilter }: LineFiltersProps) {
  const search = (
    <SearchField
      label="Search the lines"
      placeholder="Search"
      value={filter.search}
      onChangeText={(typed) => onFilter({ ...filter, search: typed })}
    />
  );
  return (
    <SearchRow search={search}>
      {VIEWS.map(({ value, label }) => (
        <Chip
          key={value}
          label={label}
          selected={filter.view === value}
          onPress={() => onFilter({ ...filter, view: filter.view === value ? 'all' : value })}
        />
      ))}
    </SearchRow>
  );
}
