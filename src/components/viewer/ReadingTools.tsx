import { router } from 'expo-router';
import { useState } from 'react';
import { formatDateTime } from '@/lib/dates';
import type { ShownMeasurement } from '@/measuring/takeOff';
import { photoTitle } from '@/photos/categories';
import { photoLink } from '@/photos/links';
import { Tool, Tools } from '../canvas/Tools';
import { EmptyState } from '../EmptyState';
import { IconButton } from '../IconButton';
import { IconTile } from '../IconTile';
import { Column } from '../Layout';
import { ListRow } from '../ListRow';
import { figureOf, KIND_ICONS, nameOf } from '../measuring/wording';
import { Sheet } from '../sheets/Sheet';
import { PhotoChooser } from '../photos/PhotoChooser';
import type { Pinning } from './usePinning';

export type Mode = 'read' | 'mark' | 'measure' | 'pin';

interface ContentsProps {
  measurements: ShownMeasurement[];
  pinning: Pinning;
  /** Brings a measurement into view. */
  onSeek: (measurementId: string) => void;
  onOpen: (measurementId: string) => void;
}

export function ReadingTools({
  canEdit,
  onMode,
  ...contents
}: ContentsProps & { canEdit: boolean; onMode: (mode: Mode) => void }) {
  const [sheet, setSheet] = useState<'contents' | 'photos'>();
  const close = () => setSheet(undefined);
  return (
    <>
      <Tools>
        {canEdit && (
          <>
            <Tool icon="pencil" label="Mark up" onPress={() => onMode('mark')} />
            <Tool icon="resize-outline" label="Measure" onPress={() => onMode('measure')} />
            <Tool icon="location-outline" label="Pin photo" onPress={() => setSheet('photos')} />
          </>
        )}
        <Tool icon="list" label="On page" onPress={() => setSheet('contents')} />
      </Tools>
      {sheet === 'contents' && <Contents {...contents} onClose={close} />}
      {sheet === 'photos' && (
        <PhotoChooser
          photos={contents.pinning.photos}
          noteOf={({ pin }) => pin && 'its pin will move'}
          onChoose={(photoId) => {
            contents.pinning.begin(photoId);
            onMode('pin');
          }}
          onClose={close}
        />
      )}
    </>
  );
}

function Contents({
  measurements,
  pinning,
  onSeek,
  onOpen,
  onClose,
}: ContentsProps & { onClose: () => void }) {
  const closeAnd = (act: () => void) => () => {
    onClose();
    act();
  };
  return (
    <Sheet title="On this page" onClose={onClose}>
      <Column gap="none">
        {measurements.map((measurement) => (
          <ListRow
            key={measurement.id}
            leading={<IconTile icon={KIND_ICONS[measurement.kind]} />}
            title={nameOf(measurement)}
            figure={figureOf(measurement)}
            trailing={
              <IconButton
                variant="quiet"
                icon="ellipsis-vertical"
                label={`More for ${nameOf(measurement)}`}
                onPress={closeAnd(() => onOpen(measurement.id))}
              />
            }
            onPress={closeAnd(() => onSeek(measurement.id))}
          />
        ))}
        {pinning.pinned.map(({ photo }) => (
          <ListRow
            key={photo.id}
            leading={<IconTile icon="camera-outline" />}
            title={photoTitle(photo)}
            subtitle={formatDateTime(photo.takenAt)}
            onPress={closeAnd(() => router.push(photoLink(photo.projectId, photo.id)))}
          />
        ))}
      </Column>
      {measurements.length + pinning.pinned.length === 0 && (
        <EmptyState
          icon="list"
          title="Nothing here yet"
          message="This page’s measurements and pinned photos are listed here."
        />
      )}
    </Sheet>
  );
}
