import { useStore } from 'zustand';
import { Button, ButtonRow } from '@/components/Button';
import { Notice } from '@/components/Notice';
import { failureTitle } from '@/components/sync/failureTitle';
import { isOvertaken, stuckSave } from '@/estimates/unsynced';
import { useEditing } from '@/estimates/useEstimates';
import { STORAGE_FULL_MESSAGE } from '@/services/storage/unsentWork';
import { useOnline } from '@/services/useServices';
import { useWorkspace } from '@/sync/useWorkspace';
import { useMarking } from './useMarking';
import type { Editor } from './WithEstimate';

export function EstimateNotices(editor: Editor) {
  const isStorageFull = useStore(useEditing().store, (state) => state.isStorageFull);
  return (
    <>
      {isStorageFull && editor.estimate.unsynced.draft && (
        <Notice
          tone="danger"
          title="The draft would not survive a restart"
          message={STORAGE_FULL_MESSAGE}
        />
      )}
      <MarkNotice {...editor} />
      <SaveNotice {...editor} />
      <PricingNotice {...editor} />
    </>
  );
}

function MarkNotice({ estimate, isEditor }: Editor) {
  const { queue } = useWorkspace();
  const mark = useMarking(estimate);
  const stuck = estimate.queuedMarks.find(({ state }) => state !== 'pending');
  if (stuck) {
    return (
      <Notice
        tone="danger"
        title={failureTitle(stuck)}
        message={`${queue.describe(stuck).detail}: ${stuck.lastError}`}
      >
        <ButtonRow compact>
          <Button variant="secondary" label="Discard" onPress={() => queue.discard(stuck.id)} />
          <Button variant="secondary" label="Retry" onPress={() => queue.retry(stuck.id)} />
        </ButtonRow>
      </Notice>
    );
  }
  if (!estimate.marks.archived) return null;
  return (
    <Notice
      icon="archive"
      title="This estimate is archived"
      action={isEditor ? { label: 'Restore', onPress: () => mark({ archived: false }) } : undefined}
    />
  );
}

function SaveNotice({ estimate: { saveState, unsynced, saved, newer } }: Editor) {
  const reason = stuckSave(unsynced)?.lastError;
  if (saveState === 'failed')
    return <Notice tone="danger" title={failureTitle(stuckSave(unsynced))} message={reason} />;
  if (saveState === 'conflict')
    return <Notice tone="danger" title="Your changes are not saved yet" message={reason} />;
  if (newer) {
    return (
      <Notice
        tone="warning"
        title={`Superseded by version ${newer.serverVersion}`}
        message="That version has not reached this phone yet."
      />
    );
  }
  if (!saved || !isOvertaken(unsynced, saved)) return null;
  return (
    <Notice
      tone="warning"
      icon="people"
      title={`${saved.updatedByName} has saved a newer version`}
      message="When you save, you can compare the two and keep the work of both."
    />
  );
}

function PricingNotice({ estimate: { saveState }, prices: { totals, error, retry } }: Editor) {
  const online = useOnline();
  if (totals || saveState !== 'draft') return null;
  if (!online)
    return <Notice message="Totals follow when you are back online. You can save now." />;
  if (!error) return null;
  return (
    <Notice
      tone="danger"
      title="The totals could not be worked out"
      message={error.message}
      action={{ label: 'Retry', icon: 'refresh', onPress: retry }}
    />
  );
}
