import { useState } from 'react';
import { IconButton } from '@/components/IconButton';
import { Sheet } from '@/components/sheets/Sheet';
import { SheetItem } from '@/components/sheets/SheetItem';
import { goBack } from '@/components/TopBar';
import { estimatesLink } from '@/estimates/links';
import { isUnsaved } from '@/estimates/unsynced';
import { NameSheet } from './NameSheet';
import { NewEstimateSheet } from './NewEstimateSheet';
import { useDiscardChanges } from './useDiscardChanges';
import type { Editor } from './WithEstimate';

export function EstimateMenu({ estimate, canEdit }: Editor) {
  const { projectId, content, saved, saveState, unsynced, change } = estimate;
  const discardChanges = useDiscardChanges(estimate);
  const [sheet, setSheet] = useState<'menu' | 'rename' | 'copy'>();
  const close = () => setSheet(undefined);

  async function discard() {
    const leavesNothing = !saved && unsynced.saves[0]?.state !== 'pending';
    close();
    if ((await discardChanges()) && leavesNothing) goBack(estimatesLink(projectId));
  }

  // Someone who has been made a viewer may still have a draft to discard.
  if (!canEdit && !isUnsaved(saveState)) return null;
  return (
    <>
      <IconButton icon="ellipsis-horizontal" label="More" onPress={() => setSheet('menu')} />
      {sheet === 'menu' && (
        <Sheet title="Estimate" subtitle={content.name} onClose={close}>
          {canEdit && (
            <>
              <SheetItem icon="pencil-outline" label="Rename" onPress={() => setSheet('rename')} />
              <SheetItem
                icon="copy-outline"
                label="Copy to a new estimate"
                onPress={() => setSheet('copy')}
              />
            </>
          )}
          {isUnsaved(saveState) && (
            <SheetItem danger icon="trash-outline" label="Discard changes" onPress={discard} />
          )}
        </Sheet>
      )}
      {sheet === 'rename' && (
        <NameSheet
          title="Rename estimate"
          name={content.name}
          submitLabel="Rename"
          onDone={(name) => change(() => ({ name }))}
          onClose={close}
        />
      )}
      {sheet === 'copy' && (
        <NewEstimateSheet projectId={projectId} copyOf={content} onClose={close} />
      )}
    </>
  );
}
