import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import type { ShownDocument } from '@/documents/listing';
import type { PageTiles } from '@/documents/pageTiles';
import { joined } from '@/lib/joined';
import type { ShownScale } from '@/measuring/takeOff';
import { isApiError } from '@/services/http/apiError';
import type { QueueItem } from '@/sync/queueItem';
import { SPACE } from '@/theme';
import { Badge } from '../Badge';
import { Row } from '../Layout';
import { ratioText } from '../measuring/wording';
import { Notice } from '../Notice';
import { SyncBadge } from '../sync/SyncBadge';
import { Text } from '../Text';

/** They go under the title. On the page they could hide the first digit of a measurement. */
export function PageFacts({ document, scale }: { document: ShownDocument; scale?: ShownScale }) {
  const { revision, archived, format } = document;
  const ratio = scale && (format === 'pdf' ? ratioText(scale.metresPerPoint) : 'set');
  return (
    <Text variant="tag" tone="neutral">
      {joined([
        revision && `Rev. ${revision}`,
        ratio ? `Scale ${ratio}` : 'No scale',
        archived && 'Archived',
      ])}
    </Text>
  );
}

/** What has yet to come or to be sent, over the page's top corner. */
export function PageStatus({ tiles, unsent }: { tiles: PageTiles; unsent: QueueItem[] }) {
  const error = useStore(tiles.store, (state) => state.error);
  const isBlank = useStore(tiles.store, ({ uris }) => uris.size === 0);
  const isCut = isApiError(error, 'unreachable');
  const pending = unsent.filter(({ state }) => state === 'pending').length;
  return (
    <View style={styles.corner}>
      <Row wrap gap="xs" style={styles.badges}>
        {pending > 0 && <SyncBadge state="pending" label={`${pending} pending`} />}
        {isBlank && !error && <Badge icon="cloud-download-outline" label="Loading the page" />}
        {error && !isBlank && (
          <Badge tone="warning" label={isCut ? 'More detail needs a connection' : error.message} />
        )}
      </Row>
      {error && isBlank && (
        <Notice
          tone="warning"
          title={isCut ? 'This page is not on this phone' : 'Could not load this page'}
          message={
            isCut
              ? 'It opens once there is a connection. “Keep offline” stores it for next time.'
              : error.message
          }
          action={{ label: 'Retry', onPress: tiles.retry }}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  corner: {
    position: 'absolute',
    top: SPACE.sm,
    left: SPACE.md,
    right: SPACE.md,
    gap: SPACE.sm,
    pointerEvents: 'box-none',
  },
  badges: { pointerEvents: 'none' },
});
