import { hasRole, type Project } from '@quoin/contract/projects';
import { useState } from 'react';
import { Chip } from '@/components/Chip';
import { AddLineSheet } from '@/components/estimates/line/AddLineSheet';
import { rowText } from '@/components/estimates/wording';
import { MissingProject } from '@/components/projects/MissingProject';
import { Screen } from '@/components/Screen';
import { SearchField, SearchRow } from '@/components/SearchField';
import { isOfItem, type Item, type Line } from '@/estimates/line';
import { estimateLink, estimatesLink } from '@/estimates/links';
import { useSearchText } from '@/estimates/useCostSearch';
import { useEstimate } from '@/estimates/useEstimates';
import { usePrices } from '@/estimates/usePrices';
import { useMeasuredRow } from '@/estimates/useRowSources';
import { useProject } from '@/projects/useProjects';
import { useDevice } from '@/services/useServices';
import { useLargeText } from '@/theme';
import { CostResults } from './CostResults';
import { CostRow } from './CostRow';
import { EstimateBar } from './EstimateBar';
import { UsedItems } from './UsedItems';

/** Where the items go, and the measurement that gives each its quantity. */
type Destination = { estimateId?: string; sectionId?: string; measurementId?: string };

export type CostSearchParams = Destination & { projectId: string };

export function CostSearchScreen({ projectId, ...destination }: CostSearchParams) {
  const project = useProject(projectId);
  if (!project) return <MissingProject />;
  return <CostSearch project={project} {...destination} />;
}

function CostSearch({ project, estimateId, ...first }: Destination & { project: Project }) {
  const { id: projectId, currency, myRole } = project;
  const [newId] = useState(useDevice().ids.uuid);
  const isNew = estimateId === undefined;
  const estimate = useEstimate(projectId, estimateId ?? newId);
  const prices = usePrices(estimate);
  const newRow = useMeasuredRow(projectId, first.measurementId);
  const { q, field } = useSearchText();
  const [showsUsed, setShowsUsed] = useState(false);
  const [adding, setAdding] = useState<Partial<Line>>();

  const { content } = estimate;
  const [lastSectionId, setLastSectionId] = useState<string | null | undefined>(first.sectionId);
  const sectionId = lastSectionId === undefined ? content?.sections.at(-1)?.id : lastSectionId;
  const canAdd = hasRole(myRole, 'editor') && (isNew || content !== undefined);
  const typed = field.value.trim();
  const addOwn = () => setAdding({ description: typed.charAt(0).toUpperCase() + typed.slice(1) });
  const ownItem = canAdd && <Chip icon="add" label="Own item" onPress={addOwn} />;
  const largeText = useLargeText();

  const list = {
    project,
    q,
    chips: (
      <>
        {largeText && ownItem}
        <Chip label="Used before" selected={showsUsed} onPress={() => setShowsUsed(!showsUsed)} />
      </>
    ),
    renderItem: (item: Item, remark?: string) => (
      <CostRow
        item={item}
        remark={remark}
        currency={currency}
        lines={content?.lines.filter((line) => isOfItem(line, item)) ?? []}
        onAdd={canAdd ? () => setAdding(item) : undefined}
      />
    ),
    footer: content && (
      <EstimateBar estimate={estimate} total={prices.totals?.total} currency={currency} />
    ),
  };

  return (
    <Screen
      compact
      title={newRow ? `Price ${rowText(newRow)}` : 'Cost search'}
      back={
        isNew
          ? { label: 'Estimates', href: estimatesLink(projectId) }
          : { label: 'Estimate', href: estimateLink(projectId, estimateId) }
      }
      pinned={
        <SearchRow
          search={
            <SearchField
              label="Search costs"
              placeholder="Description or code"
              autoFocus
              {...field}
            />
          }
        >
          {!largeText && ownItem}
        </SearchRow>
      }
    >
      {showsUsed ? (
        <UsedItems {...list} />
      ) : (
        <CostResults
          {...list}
          onAddOwn={canAdd ? addOwn : undefined}
          onShowUsed={() => setShowsUsed(true)}
        />
      )}
      {adding && (
        <AddLineSheet
          start={{ ...adding, sectionId }}
          newRow={newRow}
          estimate={estimate}
          project={project}
          onAdded={(line) => setLastSectionId(line.sectionId)}
          onClose={() => setAdding(undefined)}
        />
      )}
    </Screen>
  );
}
