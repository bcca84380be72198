import { COST_ITEM_MARKS } from '@quoin/contract/costs';
import type { Project } from '@quoin/contract/projects';
import { Column } from '@/components/Layout';
import { ListRow } from '@/components/ListRow';
import { SearchField } from '@/components/SearchField';
import { SectionLabel } from '@/components/SectionLabel';
import { Sheet } from '@/components/sheets/Sheet';
import { Text } from '@/components/Text';
import { itemOf, type Item, type Part } from '@/estimates/line';
import { usedParts } from '@/estimates/usedBefore';
import { useCostSearch, useSearchText } from '@/estimates/useCostSearch';
import { useHeldEstimates } from '@/estimates/useHeldEstimates';
import { matchesSearch } from '@quoin/contract/matchesSearch';
import { useOnline } from '@/services/useServices';
import { rateText } from '../wording';

export type FoundPart = Item & Partial<Pick<Part, 'kind'>>;

interface FindPartSheetProps {
  project: Project;
  onFound: (item: FoundPart) => void;
  onClose: () => void;
}

const MOST_USED = 5;
const MOST_FOUND = 15;

export function FindPartSheet({ project, onFound, onClose }: FindPartSheetProps) {
  const online = useOnline();
  const { q, field } = useSearchText();
  const { data, error } = useCostSearch(project.id, { q, unit: '', category: '' });
  const found = online ? data?.pages[0]?.items : undefined;
  const used = (useHeldEstimates(project, usedParts).data ?? [])
    .filter(({ code, description }) => matchesSearch(`${code} ${description}`, q))
    .slice(0, MOST_USED);

  function renderItem(item: FoundPart, index: number) {
    const rate = item.ownRate ?? item.rate;
    return (
      <ListRow
        key={index}
        code={item.code}
        title={item.description}
        subtitle={rate === null ? COST_ITEM_MARKS.poa : undefined}
        figure={rate === null ? undefined : rateText(rate, project.currency)}
        unit={item.unit && `/${item.unit}`}
        onPress={() => {
          onClose();
          onFound(item);
        }}
      />
    );
  }

  function remark() {
    if (!online) return 'Cost search needs a connection';
    if (!found) return error?.message ?? 'Searching…';
    if (found.length === 0) return 'No items match. Close this to describe your own.';
    return found.length > MOST_FOUND ? 'Type more to find others.' : '';
  }

  return (
    <Sheet title="Find an item" onClose={onClose}>
      <SearchField label="Search costs" placeholder="Description or code" autoFocus {...field} />
      {used.length > 0 && (
        <Column gap="none">
          <SectionLabel>Used before</SectionLabel>
          {used.map(renderItem)}
        </Column>
      )}
      <Column gap="none">
        <SectionLabel>Cost book</SectionLabel>
        {found?.slice(0, MOST_FOUND).map(itemOf).map(renderItem)}
      </Column>
      <Text variant="caption">{remark()}</Text>
    </Sheet>
  );
}
