import { router } from 'expo-router';
import { Button, ButtonRow } from '@/components/Button';
import { Text } from '@/components/Text';
import { conflictLink, costSearchLink } from '@/estimates/links';
import { isUnsaved } from '@/estimates/unsynced';
import { useWorkspace } from '@/services/CoreProvider';
import { GrandTotal } from './GrandTotal';
import { useSaving } from './useSaving';
import type { Editor } from './WithEstimate';

export function TotalBar({ estimate, prices, currency, canEdit }: Editor) {
  const { projectId, estimateId, standing } = estimate;
  const { editing } = useWorkspace();
  const { isSaving, follow } = useSaving();
  const compare = () => router.navigate(conflictLink(projectId, estimateId));
  const save = () =>
    follow(editing.save(estimateId), ({ status }) => status === 'conflict' && compare());

  return (
    <>
      <GrandTotal total={prices.totals?.total} currency={currency} />
      {canEdit ? (
        <ButtonRow>
          <Button
            variant="secondary"
            icon="add"
            label="Add items"
            onPress={() => router.navigate(costSearchLink(projectId, estimateId))}
          />
          {standing === 'conflict' ? (
            <Button label="Resolve" onPress={compare} />
          ) : (
            <Button label="Save" busy={isSaving} disabled={!isUnsaved(standing)} onPress={save} />
          )}
        </ButtonRow>
      ) : (
        <Text variant="caption">Viewers can read and share estimates, but not change them.</Text>
      )}
    </>
  );
}
