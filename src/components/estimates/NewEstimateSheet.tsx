import { router } from 'expo-router';
import { useState } from 'react';
import { NO_CONTENT, type Content } from '@/estimates/content';
import { estimateLink } from '@/estimates/links';
import { useEditing } from '@/estimates/useEstimates';
import { useDevice } from '@/services/useServices';
import { NameSheet } from './NameSheet';

interface NewEstimateSheetProps {
  projectId: string;
  copyOf?: Content;
  onClose: () => void;
}

export function NewEstimateSheet({ projectId, copyOf, onClose }: NewEstimateSheetProps) {
  const editing = useEditing();
  const [estimateId] = useState(useDevice().ids.uuid);

  function start(name: string) {
    const content = { ...(copyOf ?? NO_CONTENT), name, reprice: false };
    void editing.change({ projectId, estimateId }, () => content);
    const open = copyOf ? router.replace : router.navigate;
    open(estimateLink(projectId, estimateId));
  }

  return (
    <NameSheet
      title="New estimate"
      subtitle={copyOf && 'The same lines and mark-ups, at today’s rates.'}
      name={copyOf ? `${copyOf.name} (copy)` : ''}
      submitLabel="Start estimate"
      onDone={start}
      onClose={onClose}
    />
  );
}
