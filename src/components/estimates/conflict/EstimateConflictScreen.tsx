import { EmptyState } from '@/components/EmptyState';
import { LoadingState } from '@/components/LoadingState';
import { Screen } from '@/components/Screen';
import { ScrollBody } from '@/components/ScrollBody';
import { goBack } from '@/components/TopBar';
import { estimateLink } from '@/estimates/links';
import { stuckSave } from '@/estimates/unsynced';
import { useEditing } from '@/estimates/useEstimates';
import { Resolution } from './Resolution';
import { useSaving } from '../useSaving';
import { WithEstimate, type Editor, type EstimateParams } from '../WithEstimate';

export function EstimateConflictScreen(params: EstimateParams) {
  return <WithEstimate {...params}>{(editor) => <Conflict {...editor} />}</WithEstimate>;
}

function Conflict(editor: Editor) {
  const { projectId, estimateId, content, saved, saveState, unsynced } = editor.estimate;
  const editing = useEditing();
  const { isSaving, follow } = useSaving(editor.estimate);
  const link = estimateLink(projectId, estimateId);
  const leave = () => goBack(link);
  const send = (saving: ReturnType<typeof editing.save>) =>
    follow(saving, ({ status }) => status !== 'conflict' && status !== 'notStored' && leave());

  const met = stuckSave(unsynced)?.current;
  const latest = met && met.serverVersion > (saved?.serverVersion ?? 0) ? met : saved;

  function instead() {
    if (isSaving) return <LoadingState label="Saving" />;
    return saveState === 'conflict' ? (
      <EmptyState
        icon="git-compare"
        title="No other version to compare"
        message="The server reported a conflict without saying what it holds."
        action={{ label: 'Save again', onPress: () => send(editing.save(estimateId)) }}
      />
    ) : (
      <EmptyState
        icon="checkmark-circle-outline"
        title="Nothing to resolve"
        message="Your changes have been resubmitted or discarded."
      />
    );
  }

  return (
    <Screen title="Conflict" subtitle={content.name} back={{ label: 'Estimate', href: link }}>
      {saveState === 'conflict' && latest && !isSaving ? (
        <Resolution
          // A pick must never come to mean a value that the user has not seen.
          key={latest.serverVersion}
          {...editor}
          latest={latest}
          onResubmit={(merged) =>
            send(editing.resubmit({ projectId, estimateId, saved: latest }, merged))
          }
          onDiscarded={leave}
        />
      ) : (
        <ScrollBody>{instead()}</ScrollBody>
      )}
    </Screen>
  );
}
