import { router } from 'expo-router';
import { Button, ButtonRow } from '@/components/Button';
import { IconButton } from '@/components/IconButton';
import { Row } from '@/components/Layout';
import { costSearchLink } from '@/estimates/links';
import { isUnsaved } from '@/estimates/unsynced';
import { useLargeText } from '@/theme';
import { GrandTotal } from './GrandTotal';
import { useSaving } from './useSaving';
import type { Editor } from './WithEstimate';

export function TotalBar({ estimate, prices, currency, canEdit }: Editor) {
  const { projectId, estimateId, saveState, content } = estimate;
  const isEmpty = content.lines.length === 0;
  const largeText = useLargeText();
  const { isSaving, save, resolve } = useSaving(estimate);

  const add = {
    variant: isEmpty ? 'primary' : 'secondary',
    icon: 'add',
    label: 'Add items',
    onPress: () => router.navigate(costSearchLink(projectId, estimateId)),
  } as const;

  return (
    <>
      <GrandTotal total={prices.totals?.total} currency={currency} />
      {canEdit && (
        <ButtonRow>
          {largeText ? (
            <Row>
              <IconButton {...add} />
            </Row>
          ) : (
            <Button {...add} />
          )}
          {saveState === 'conflict' ? (
            <Button label="Resolve" onPress={resolve} />
          ) : (
            <Button
              variant={isEmpty ? 'secondary' : 'primary'}
              label="Save"
              busy={isSaving}
              disabled={!isUnsaved(saveState)}
              onPress={save}
            />
          )}
        </ButtonRow>
      )}
    </>
  );
}
