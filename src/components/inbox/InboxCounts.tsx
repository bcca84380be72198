import type { InboxItem } from '@quoin/contract/inbox';
import { countByKind } from '@quoin/contract/inboxWords';
import { formatDecimal } from '@/lib/numbers';
import { SPACE } from '@/theme';
import { Icon } from '../Icon';
import { Row } from '../Layout';
import { Text } from '../Text';
import { KIND_LOOKS } from './kinds';

/** How much of each kind awaits the user in one project. */
export function InboxCounts({ items }: { items: InboxItem[] }) {
  if (items.length === 0) return null;
  return (
    <Row wrap gap="md" style={{ rowGap: SPACE.xs }}>
      {countByKind(items).map(({ kind, count }) => {
        const { icon, tone, counted } = KIND_LOOKS[kind];
        const [one, several = one] = counted;
        return (
          <Row key={kind} gap="xs">
            <Icon name={icon} tone={tone} size={16} />
            <Text variant="label" tone={tone}>
              {`${formatDecimal(count)} ${count === 1 ? one : several}`}
            </Text>
          </Row>
        );
      })}
    </Row>
  );
}
