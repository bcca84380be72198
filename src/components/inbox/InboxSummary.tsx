import { firstFew } from '@quoin/contract/inboxRules';
import { router } from 'expo-router';
import { keyOf } from '@/inbox/lines';
import type { Inbox } from '@/inbox/useInbox';
import { formatDecimal } from '@/lib/numbers';
import { useQueueCount } from '@/sync/useQueue';
import { useLargeText } from '@/theme';
import { Button } from '../Button';
import { Card } from '../Card';
import { Column, Row } from '../Layout';
import { LinkRow } from '../LinkRow';
import { Notice } from '../Notice';
import { useShortScreen } from '../pageSize';
import { Text } from '../Text';
import { InboxRow } from './InboxRow';
import { PartNotice } from './PartNotice';

const MOST_ROWS = 3;

const openAll = () => router.navigate('/inbox');

/** Heads the list of projects, and leaves room for the first of them on any screen. */
export function InboxSummary({ inbox }: { inbox: Inbox }) {
  const { lines, projects, isWhole } = inbox;
  const [largeText, isShort] = [useLargeText(), useShortScreen()];
  // The card that leads to the queue takes the room of one row.
  const most = useQueueCount().count > 0 ? MOST_ROWS - 1 : MOST_ROWS;
  if (!lines) return null;
  if (lines.length === 0) {
    const mayAct = projects.some(({ myRole, archivedAt }) => myRole !== 'viewer' && !archivedAt);
    if (!mayAct) return null;
    return isWhole ? <Notice tone="success" message="Nothing awaits you" /> : <PartNotice />;
  }

  const count = formatDecimal(lines.length);
  if (largeText || isShort) {
    return (
      <LinkRow
        title={`What awaits me (${count})`}
        icon="file-tray-full-outline"
        onPress={openAll}
      />
    );
  }
  return (
    <Column gap="xs" role="group" aria-label="What awaits me">
      <Row spread>
        <Text role="heading" aria-level={2} variant="strong">
          What awaits me
        </Text>
        <Button
          variant="quiet"
          label={lines.length > 1 ? `See all ${count}` : 'See all'}
          onPress={openAll}
        />
      </Row>
      <Card rows tone="accent">
        {firstFew(lines, most).map((line) => (
          <InboxRow key={keyOf(line)} brief line={line} projects={projects} />
        ))}
      </Card>
      {!isWhole && <PartNotice />}
    </Column>
  );
}
