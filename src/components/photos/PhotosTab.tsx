import type { Category } from '@quoin/contract/attachments';
import { hasRole, type Project } from '@quoin/contract/projects';
import { router, useIsFocused } from 'expo-router';
import { useMemo, useState } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { formatDay } from '@/lib/dates';
import { plural } from '@/lib/plural';
import { useNow } from '@/lib/useNow';
import { CATEGORY_OPTIONS } from '@/photos/categories';
import { gridRows, inCategory, type GridRow, type Photo } from '@/photos/gallery';
import { photoLink } from '@/photos/links';
import { usePhotos } from '@/photos/usePhotos';
import { useWorkspace } from '@/sync/useWorkspace';
import { SPACE, useTextScale } from '@/theme';
import { EmptyState } from '../EmptyState';
import { Row } from '../Layout';
import { ListBody } from '../ListBody';
import { useGutter } from '../pageSize';
import { SectionLabel } from '../SectionLabel';
import { Segments } from '../Segments';
import { QueryContent } from '../sync/QueryContent';
import { Text } from '../Text';
import { AddPhotoSheet } from './AddPhotoSheet';
import { PhotoTile } from './PhotoTile';
import { WaitingPhotosNotice } from './WaitingPhotosNotice';

const FILTERS = [{ value: 'all', label: 'All' }, ...CATEGORY_OPTIONS] as const;

/** Two fit across the smallest phone, at the usual text size. */
const NARROWEST_TILE = 136;

function useTileLayout() {
  const room = useWindowDimensions().width - 2 * useGutter() + SPACE.md;
  const columns = Math.max(1, Math.floor(room / (NARROWEST_TILE * useTextScale() + SPACE.md)));
  return { columns, width: room / columns - SPACE.md };
}

/** Under another screen the grid stands still, or saving fifty photos would lay it out fifty times. */
function useWhileFocused<Value>(latest: Value) {
  const isFocused = useIsFocused();
  const [held, setHeld] = useState(latest);
  if (isFocused && held !== latest) setHeld(latest);
  return held;
}

export function PhotosTab({ project: { id: projectId, myRole } }: { project: Project }) {
  const { cache } = useWorkspace();
  const { query, photos: latest } = usePhotos(projectId);
  const photos = useWhileFocused(latest);
  const { columns, width } = useTileLayout();
  const now = useNow();
  const [category, setCategory] = useState<Category>();
  const [isAdding, setAdding] = useState(false);
  const canAdd = hasRole(myRole, 'editor');
  const rows = useMemo(
    () => gridRows(inCategory(photos, category), columns),
    [photos, category, columns],
  );

  function open({ id }: Photo) {
    router.navigate(photoLink(projectId, id, category));
  }

  function startAdding() {
    // The new photo must not arrive hidden by a filter.
    setCategory(undefined);
    setAdding(true);
  }

  function renderRow({ item: row }: { item: GridRow }) {
    return row.kind === 'day' ? (
      <SectionLabel trailing={<Text variant="caption">{plural(row.count, 'photo')}</Text>}>
        {formatDay(row.takenAt, now)}
      </SectionLabel>
    ) : (
      <Row gap="md" align="flex-start" style={styles.tiles}>
        {/* Keyed by place, so that a recycled row keeps its views. */}
        {row.photos.map((photo, place) => (
          <PhotoTile key={place} photo={photo} width={width} onOpen={open} />
        ))}
      </Row>
    );
  }

  return (
    <>
      <ListBody
        data={rows}
        renderItem={renderRow}
        keyExtractor={({ key }) => key}
        getItemType={({ kind }) => kind}
        onRefresh={() => cache.refresh(projectId)}
        floatingAction={
          canAdd ? { icon: 'camera', label: 'Add photo', onPress: startAdding } : undefined
        }
        header={
          <>
            <WaitingPhotosNotice projectId={projectId} />
            {(photos.length > 0 || category) && (
              <Segments
                label="Show category"
                options={FILTERS}
                value={category ?? 'all'}
                onChange={(filter) => setCategory(filter === 'all' ? undefined : filter)}
              />
            )}
          </>
        }
        // Queued photos show, and more can be added, even when the list has never loaded.
        ListFooterComponent={
          <QueryContent query={query} what="the photos">
            {() => rows.length === 0 && <NoPhotos category={category} canAdd={canAdd} />}
          </QueryContent>
        }
      />
      {isAdding && <AddPhotoSheet projectId={projectId} onClose={() => setAdding(false)} />}
    </>
  );
}

function NoPhotos({ category, canAdd }: { category?: Category; canAdd: boolean }) {
  const firstStep = canAdd
    ? 'Photograph site progress, quotations and documents, with or without signal.'
    : 'Photos that editors and approvers add will show here.';
  return (
    <EmptyState
      icon="images-outline"
      title={category ? `No ${category} photos` : 'No photos yet'}
      message={category ? 'Choose All to see the rest.' : firstStep}
    />
  );
}

const styles = StyleSheet.create({ tiles: { paddingVertical: SPACE.sm } });
