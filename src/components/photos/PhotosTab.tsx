import { hasRole, type Project } from '@quoin/contract/projects';
import { router, useIsFocused } from 'expo-router';
import { useMemo, useState } from 'react';
import { StyleSheet } from 'react-native';
import { formatDay } from '@/lib/dates';
import { plural } from '@/lib/plural';
import { useNow } from '@/lib/useNow';
import { passes, type PhotoFilter } from '@/photos/filter';
import { gridRows, type GridRow, type Photo } from '@/photos/gallery';
import { photoLink } from '@/photos/links';
import { usePhotos } from '@/photos/usePhotos';
import { useWorkspace } from '@/sync/useWorkspace';
import { SPACE } from '@/theme';
import { EmptyState } from '../EmptyState';
import { Row } from '../Layout';
import { ListBody } from '../ListBody';
import { SectionLabel } from '../SectionLabel';
import { QueryContent } from '../sync/QueryContent';
import { Text } from '../Text';
import { AddPhotoSheet } from './AddPhotoSheet';
import { PhotoFilters } from './PhotoFilters';
import { PhotoTile, useTileLayout } from './PhotoTile';
import { ReportBar } from './ReportBar';
import { WaitingPhotosNotice } from './WaitingPhotosNotice';

/** Under another screen the grid stands still, or saving fifty photos would lay it out fifty times. */
function useWhileFocused<Value>(latest: Value) {
  const isFocused = useIsFocused();
  const [held, setHeld] = useState(latest);
  if (isFocused && held !== latest) setHeld(latest);
  return held;
}

export function PhotosTab({ project }: { project: Project }) {
  const { id: projectId, myRole } = project;
  const { cache } = useWorkspace();
  const { query, photos: latest } = usePhotos(projectId);
  const photos = useWhileFocused(latest);
  const { columns, width } = useTileLayout();
  const now = useNow();
  const [filter, setFilter] = useState<PhotoFilter>({});
  const [chosen, setChosen] = useState<string[]>();
  const [isAdding, setAdding] = useState(false);
  const canAdd = hasRole(myRole, 'editor');
  const shown = useMemo(() => photos.filter((photo) => passes(photo, filter)), [photos, filter]);
  const rows = useMemo(() => gridRows(shown, columns), [shown, columns]);
  const isFiltered = Object.values(filter).some(Boolean);

  function press({ id }: Photo) {
    if (chosen)
      setChosen(chosen.includes(id) ? chosen.filter((other) => other !== id) : [...chosen, id]);
    else router.navigate(photoLink(projectId, id, filter));
  }

  function startAdding() {
    // The new photo must not arrive hidden by a filter.
    setFilter({});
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
          <PhotoTile
            key={place}
            photo={photo}
            width={width}
            isChosen={chosen?.includes(photo.id)}
            onPress={press}
          />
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
          canAdd && !chosen
            ? { icon: 'camera', label: 'Add photo', onPress: startAdding }
            : undefined
        }
        filters={
          (photos.length > 0 || isFiltered) && (
            <PhotoFilters
              photos={photos}
              filter={filter}
              onChange={setFilter}
              onReport={() => setChosen(chosen ?? [])}
            />
          )
        }
        filteredBy={filter}
        header={<WaitingPhotosNotice projectId={projectId} />}
        footer={
          chosen && (
            <ReportBar
              project={project}
              chosen={chosen}
              shown={shown.map(({ id }) => id)}
              onChoose={setChosen}
            />
          )
        }
        // Queued photos show, and more can be added, even when the list has never loaded.
        ListFooterComponent={
          <QueryContent query={query} what="the photos">
            {() =>
              rows.length === 0 && (
                <NoPhotos onClear={isFiltered ? () => setFilter({}) : undefined} canAdd={canAdd} />
              )
            }
          </QueryContent>
        }
      />
      {isAdding && <AddPhotoSheet projectId={projectId} onClose={() => setAdding(false)} />}
    </>
  );
}

function NoPhotos({ onClear, canAdd }: { onClear?: () => void; canAdd: boolean }) {
  const firstStep = canAdd
    ? 'Photograph site progress, quotations and documents, with or without signal.'
    : 'Photos that editors and approvers add will show here.';
  return (
    <EmptyState
      icon="images-outline"
      title={onClear ? 'No photos match' : 'No photos yet'}
      message={onClear ? undefined : firstStep}
      action={onClear && { label: 'Show all photos', onPress: onClear }}
    />
  );
}

const styles = StyleSheet.create({ tiles: { paddingVertical: SPACE.sm } });
