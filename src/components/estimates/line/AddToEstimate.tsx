import type { DimensionRow } from '@quoin/contract/dimensions';
import type { Project } from '@quoin/contract/projects';
import { router } from 'expo-router';
import { useState } from 'react';
import { Badge } from '@/components/Badge';
import { OptionSheet } from '@/components/sheets/OptionSheet';
import { inShownOrder } from '@/estimates/content';
import { costSearchLink, estimateLink } from '@/estimates/links';
import { useEstimate, useEstimateList } from '@/estimates/useEstimates';
import { joined } from '@/lib/joined';
import { plural } from '@/lib/plural';
import { useProject } from '@/projects/useProjects';
import { useDevice } from '@/services/useServices';
import { quantityText } from '../wording';
import { AddLineSheet } from './AddLineSheet';
import { ChangeLineSheet } from './ChangeLineSheet';

interface AddToEstimateProps {
  row: DimensionRow;
  onClose: () => void;
}

/** Takes a measured row to a line of the draft in hand, or of an estimate that the user picks. */
export function AddToEstimate({
  projectId,
  row,
  onClose,
}: AddToEstimateProps & { projectId: string }) {
  const project = useProject(projectId);
  const { data: all, error } = useEstimateList(projectId);
  const open = all?.filter(({ archived }) => !archived) ?? [];
  const [newId] = useState(useDevice().ids.uuid);
  // Null asks the user. It is set once, so that a colleague's save cannot change it.
  const [estimateId, setEstimateId] = useState<string | null>();
  if (all && estimateId === undefined) {
    const { id = newId, status = 'draft' } = open[0] ?? {};
    setEstimateId(status === 'draft' ? id : null);
  }

  if (!all && !error) return null;
  if (project && estimateId) {
    return (
      <AddToLine
        {...{ project, estimateId, row, onClose }}
        isNew={estimateId === newId}
        onChooseAnother={open.length > 0 ? () => setEstimateId(null) : undefined}
      />
    );
  }
  const options = [
    ...open.map(({ id, name, lineCount }) => ({
      value: id,
      label: name,
      detail: plural(lineCount, 'line'),
    })),
    { value: newId, label: 'A new estimate' },
  ];
  return (
    <OptionSheet
      leadsOn
      title="Which estimate?"
      options={options}
      onChange={setEstimateId}
      onClose={onClose}
    />
  );
}

const NEW_LINES = [
  { value: 'book', label: 'A new line from the cost book' },
  { value: 'own', label: 'A new line at your own rate' },
];

const ANOTHER = { value: 'another', label: 'In another estimate' };

interface AddToLineProps extends AddToEstimateProps {
  project: Project;
  estimateId: string;
  isNew: boolean;
  onChooseAnother?: () => void;
}

function AddToLine({ project, estimateId, isNew, row, onChooseAnother, onClose }: AddToLineProps) {
  const estimate = useEstimate(project.id, estimateId);
  const { content } = estimate;
  const [choice, setChoice] = useState<string>();
  const lines = content ? inShownOrder(content).filter(({ kind }) => kind === 'measured') : [];
  const line = lines.find(({ id }) => id === choice);
  const sheet = { estimate, project, newRow: row, onClose };
  const showEstimate = () => router.push(estimateLink(project.id, estimateId));

  function choose(value: string) {
    if (value === ANOTHER.value) return onChooseAnother?.();
    if (value !== 'book') return setChoice(value);
    onClose();
    router.push(
      costSearchLink(project.id, isNew ? undefined : estimateId, {
        measurementId: row.measurementId,
      }),
    );
  }

  if (line) return <ChangeLineSheet {...sheet} line={line} onChanged={showEstimate} />;
  if (choice === 'own')
    return (
      <AddLineSheet
        {...sheet}
        start={{ sectionId: content?.sections.at(-1)?.id }}
        onAdded={showEstimate}
      />
    );

  const options = lines.map((one) => ({
    value: one.id,
    label: one.description,
    detail: joined([one.code, quantityText(one)]),
    badge: one.dimensions.some(({ measurementId }) => measurementId === row.measurementId) && (
      <Badge tone="warning" label="Has it already" />
    ),
  }));
  const elsewhere = onChooseAnother ? [ANOTHER] : [];
  const isHeld = isNew || content !== undefined;
  return (
    <OptionSheet
      leadsOn
      title="Which line?"
      subtitle={
        isHeld
          ? `In ${content?.name ?? 'a new estimate'}`
          : 'This estimate is not on the phone yet.'
      }
      options={isHeld ? [...NEW_LINES, ...elsewhere, ...options] : elsewhere}
      onChange={choose}
      onClose={onClose}
    />
  );
}
