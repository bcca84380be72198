import { useState } from 'react';
import { useStore } from 'zustand';
import { IconButton } from '@/components/IconButton';
import { Sheet } from '@/components/sheets/Sheet';
import { SheetItem } from '@/components/sheets/SheetItem';
import { goBack } from '@/components/TopBar';
import { estimatesLink } from '@/estimates/links';
import { isUnsaved } from '@/estimates/unsynced';
import { useEditing } from '@/estimates/useEstimates';
import { NameSheet } from './NameSheet';
import { NewEstimateSheet } from './NewEstimateSheet';
import { StatusSheet } from './StatusSheet';
import { useDiscardChanges } from './useDiscardChanges';
import { useMarking } from './useMarking';
import { useSaving } from './useSaving';
import type { Editor } from './WithEstimate';

export function EstimateMenu({ estimate, isEditor, canEdit }: Editor) {
  const { projectId, estimateId, content, saved, saveState, unsynced, marks, change } = estimate;
  const editing = useEditing();
  const canUndo = useStore(editing.store, ({ earlier }) => Boolean(earlier[estimateId]?.length));
  const discardChanges = useDiscardChanges(estimate);
  const mark = useMarking(estimate);
  const { save } = useSaving(estimate);
  const [sheet, setSheet] = useState<'menu' | 'rename' | 'copy' | 'status'>();
  const close = () => setSheet(undefined);
  const closing = (action: () => unknown) => () => {
    close();
    action();
  };
  const wasEverSaved = saved !== undefined || unsynced.saves[0]?.state === 'pending';

  async function discard() {
    if ((await discardChanges()) && !wasEverSaved) goBack(estimatesLink(projectId));
  }

  /** A name alone needs no Save. Among other unsaved changes, it waits with them. */
  function rename(name: string) {
    change(() => ({ name }));
    if (!isUnsaved(saveState)) void save();
  }

  // Someone who has been made a viewer may still have a draft to discard.
  if (!isEditor && !isUnsaved(saveState)) return null;
  return (
    <>
      <IconButton icon="ellipsis-horizontal" label="More" onPress={() => setSheet('menu')} />
      {sheet === 'menu' && (
        <Sheet title="Estimate" subtitle={content.name} onClose={close}>
          {canEdit && canUndo && (
            <SheetItem
              icon="arrow-undo-outline"
              label="Undo last change"
              onPress={closing(() => editing.undo(estimateId))}
            />
          )}
          {canEdit && saved && (
            <SheetItem
              icon="flag-outline"
              label="Mark as sent, won or lost"
              onPress={() => setSheet('status')}
            />
          )}
          {canEdit && (
            <SheetItem icon="pencil-outline" label="Rename" onPress={() => setSheet('rename')} />
          )}
          {isEditor && (
            <SheetItem
              icon="copy-outline"
              label="Copy to a new estimate"
              onPress={() => setSheet('copy')}
            />
          )}
          {isEditor && wasEverSaved && (
            <SheetItem
              icon={marks.archived ? 'arrow-up-circle-outline' : 'archive-outline'}
              label={marks.archived ? 'Restore' : 'Archive'}
              onPress={closing(() => mark({ archived: !marks.archived }))}
            />
          )}
          {isUnsaved(saveState) && (
            <SheetItem
              danger
              icon="trash-outline"
              label="Discard changes"
              onPress={closing(discard)}
            />
          )}
        </Sheet>
      )}
      {sheet === 'status' && <StatusSheet estimate={estimate} onClose={close} />}
      {sheet === 'rename' && (
        <NameSheet
          title="Rename estimate"
          name={content.name}
          submitLabel="Rename"
          onDone={rename}
          onClose={close}
        />
      )}
      {sheet === 'copy' && (
        <NewEstimateSheet projectId={projectId} copyOf={content} onClose={close} />
      )}
    </>
  );
}
