import type { LineFilter } from '@quoin/contract/lineComparison';
import { SearchField } from '../SearchField';
import { Segments } from '../Segments';

export const EVERY_LINE: LineFilter = { search: '', view: 'all' };

const VIEWS = [
  { value: 'all', label: 'All lines' },
  { value: 'gaps', label: 'Gaps' },
  { value: 'flags', label: 'Flags' },
] as const;

export interface LineFiltersProps {
  filter: LineFilter;
  onFilter: (filter: LineFilter) => void;
}

export function LineFilters({ filter, onFilter }: LineFiltersProps) {
  return (
    <>
      <SearchField
        label="Search the lines"
        value={filter.search}
        onChangeText={(search) => onFilter({ ...filter, search })}
      />
      <Segments
        label="Lines shown"
        options={VIEWS}
        value={filter.view}
        onChange={(view) => onFilter({ ...filter, view })}
      />
    </>
  );
}
