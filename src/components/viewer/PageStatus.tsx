import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import type { ShownDocument } from '@/documents/listing';
import type { PageTiles } from '@/documents/pageTiles';
import type { ShownScale } from '@/measuring/takeOff';
import { isApiError } from '@/services/http/apiError';
import type { QueueItem } from '@/sync/queueItem';
import { SPACE } from '@/theme';
import { Badge } from '../Badge';
import { Row } from '../Layout';
import { ratioText } from '../measuring/wording';
import { Notice } from '../Notice';
import { SyncBadge } from '../sync/SyncBadge';

interface PageStatusProps {
  document: ShownDocument;
  tiles: PageTiles;
  scale: ShownScale | undefined;
  unsent: QueueItem[];
}

/** What there is to know about the open page, over its top corner. */
export function PageStatus({ document, tiles, scale, unsent }: PageStatusProps) {
  const error = useStore(tiles.store, (state) => state.error);
  const isBlank = useStore(tiles.store, ({ uris }) => uris.size === 0);
  const isCut = isApiError(error, 'unreachable');
  const pending = unsent.filter(({ state }) => state === 'pending').length;
  return (
    <View style={styles.corner}>
      <Row wrap gap="xs" style={styles.badges}>
        {document.revision !== '' && <Badge label={`Rev. ${document.revision}`} />}
        {document.archived && <Badge icon="archive-outline" label="Archived" />}
        {scale && (
          <Badge
            label={
              document.format === 'pdf' ? `Scale ${ratioText(scale.metresPerPoint)}` : 'Scale set'
            }
          />
        )}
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
