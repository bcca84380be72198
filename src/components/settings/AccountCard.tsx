import { useWorkspace } from '@/sync/useWorkspace';
import { useLargeText } from '@/theme';
import { Card } from '../Card';
import { IconTile } from '../IconTile';
import { Column, Row } from '../Layout';
import { Text } from '../Text';

export function AccountCard() {
  const { user } = useWorkspace();
  const largeText = useLargeText();
  return (
    <Card>
      <Row gap="md">
        {!largeText && <IconTile icon="person" />}
        <Column fill gap="none">
          <Text variant="strong">{user.displayName}</Text>
          <Text variant="caption">{user.email}</Text>
        </Column>
      </Row>
    </Card>
  );
}
