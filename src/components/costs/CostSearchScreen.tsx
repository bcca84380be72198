import type { CostItem } from '@quoin/contract/costs';
import { hasRole, type Project } from '@quoin/contract/projects';
import { useState } from 'react';
import { useDebounce } from 'use-debounce';
import { MissingProject } from '@/components/projects/MissingProject';
import { Screen } from '@/components/Screen';
import { SearchField } from '@/components/SearchField';
import { estimateLink, estimatesLink } from '@/estimates/links';
import { useEstimate } from '@/estimates/useEstimates';
import { usePrices } from '@/estimates/usePrices';
import { useProject } from '@/projects/useProjects';
import { useDevice } from '@/services/useServices';
import { AddItemSheet } from './AddItemSheet';
import { CostResults } from './CostResults';
import { CostRow } from './CostRow';
import { EstimateBar } from './EstimateBar';

const TYPING_PAUSE_MS = 200;

/** A pasted page would make an address too long for a server to read. */
const LONGEST_SEARCH = 500;

export function CostSearchScreen({
  projectId,
  estimateId,
}: {
  projectId: string;
  estimateId?: string;
}) {
  const project = useProject(projectId);
  if (!project) return <MissingProject />;
  return <CostSearch project={project} estimateId={estimateId} />;
}

function CostSearch({ project, estimateId }: { project: Project; estimateId?: string }) {
  const { id: projectId, currency, myRole } = project;
  const [newId] = useState(useDevice().ids.uuid);
  const isNew = estimateId === undefined;
  const estimate = useEstimate(projectId, estimateId ?? newId);
  const prices = usePrices(estimate);
  const [typed, setTyped] = useState('');
  const [q] = useDebounce(typed.trim(), TYPING_PAUSE_MS);
  const [chosen, setChosen] = useState<CostItem>();

  const { content } = estimate;
  const canAdd = hasRole(myRole, 'editor') && (isNew || content !== undefined);
  const linesOf = ({ id }: CostItem) =>
    content?.lines.filter((line) => line.costItemId === id) ?? [];

  return (
    <Screen
      compact
      title="Cost search"
      back={
        isNew
          ? { label: 'Estimates', href: estimatesLink(projectId) }
          : { label: 'Estimate', href: estimateLink(projectId, estimateId) }
      }
      pinned={
        <SearchField
          label="Search costs"
          placeholder="Description or code"
          autoFocus
          maxLength={LONGEST_SEARCH}
          value={typed}
          onChangeText={setTyped}
        />
      }
    >
      <CostResults
        projectId={projectId}
        q={q}
        renderItem={(item) => (
          <CostRow
            item={item}
            currency={currency}
            lines={linesOf(item)}
            onAdd={canAdd ? setChosen : undefined}
          />
        )}
        footer={
          content && (
            <EstimateBar estimate={estimate} total={prices.totals?.total} currency={currency} />
          )
        }
      />
      {chosen && (
        <AddItemSheet
          item={chosen}
          lines={linesOf(chosen)}
          estimate={estimate}
          prices={prices}
          currency={currency}
          onClose={() => setChosen(undefined)}
        />
      )}
    </Screen>
  );
}
