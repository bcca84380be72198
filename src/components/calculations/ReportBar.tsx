import { DISCLAIMER, type Calculation } from '@quoin/contract/calculations';
import { getReport } from '@quoin/contract/endpoints/calculations';
import { Button, ButtonRow, type ButtonProps } from '@/components/Button';
import { IconButton } from '@/components/IconButton';
import { Column, Row } from '@/components/Layout';
import { usePaneWidth } from '@/components/pageSize';
import { useShareWithRetry } from '@/components/sync/useShareWithRetry';
import { Text } from '@/components/Text';
import { useOnline } from '@/services/useServices';
import { useLargeText, useTextScale } from '@/theme';

interface ReportBarProps {
  calculation: Calculation;
  /** The revision to share. An edit that has not synced has none. */
  number: number | undefined;
  mainAction?: ButtonProps;
}

/** What two labelled buttons need to share a line. Stacked, they would fill a small phone. */
const FRAMES_WIDTH = 170;
const LABELS_WIDTH = 180;

/** The foot of a calculation: its actions, and the disclaimer that never scrolls away. */
export function ReportBar({ calculation, number, mainAction }: ReportBarProps) {
  const sharing = useShareWithRetry(
    useOnline() ? 'The PDF could not be made' : 'A PDF needs a connection',
  );
  const largeText = useLargeText();
  const isNarrow = usePaneWidth() < FRAMES_WIDTH + LABELS_WIDTH * useTextScale();

  function sharePdf() {
    const call = { params: { id: calculation.id, number: number! } };
    const title = `${calculation.title} rev ${number}`;
    sharing.share({ endpoint: getReport, call, type: 'pdf', title });
  }

  const share = {
    icon: 'share-outline',
    label: 'Share PDF',
    busy: sharing.isSharing,
    disabled: number === undefined,
    onPress: sharePdf,
  } as const;

  return (
    <Column gap="sm">
      {(largeText || isNarrow) && mainAction ? (
        <Row>
          <IconButton {...share} />
          <Column fill>
            <Button {...mainAction} icon={undefined} />
          </Column>
        </Row>
      ) : (
        <ButtonRow>
          <Button {...share} variant={mainAction ? 'secondary' : 'primary'} />
          {mainAction && <Button {...mainAction} />}
        </ButtonRow>
      )}
      <Text variant="tag" tone="neutral" align="center">
        {DISCLAIMER}
      </Text>
    </Column>
  );
}
