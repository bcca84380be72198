import { router } from 'expo-router';
import { useState } from 'react';
import { usePane } from '@/components/pane';
import { NO_CONTENT, type Content } from '@/estimates/content';
import { estimateLink } from '@/estimates/links';
import { useEditing, useNameForNew } from '@/estimates/useEstimates';
import { useDevice } from '@/services/useServices';
import { NameSheet } from './NameSheet';
import { useSaving } from './useSaving';

interface NewEstimateSheetProps {
  projectId: string;
  copyOf?: Content;
  onClose: () => void;
}

export function NewEstimateSheet({ projectId, copyOf, onClose }: NewEstimateSheetProps) {
  const editing = useEditing();
  const pane = usePane();
  const [estimateId] = useState(useDevice().ids.uuid);
  const usualName = useNameForNew(projectId);
  const [original] = useState(copyOf);
  const { save } = useSaving({ projectId, estimateId });

  function start(name: string) {
    const { sections, lines, markups, quote } = original ?? NO_CONTENT;
    const { terms, exclusions, detail } = quote;
    const content = { name, sections, lines, markups, quote: { terms, exclusions, detail } };
    void editing.change({ projectId, estimateId }, () => content);
    if (original) void save();
    const open = copyOf ? router.replace : pane.open;
    open(estimateLink(projectId, estimateId));
  }

  return (
    <NameSheet
      title="New estimate"
      subtitle={copyOf && 'The same lines, rates, mark-ups and terms, with no client.'}
      name={copyOf ? `${copyOf.name} (copy)` : usualName}
      submitLabel={copyOf ? 'Copy estimate' : 'Start estimate'}
      onDone={start}
      onClose={onClose}
    />
  );
}
