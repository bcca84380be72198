import { View } from 'react-native';
import { formatTime } from '@/lib/dates';
import { CATEGORY_LABELS, photoTitle } from '@/photos/categories';
import type { Photo } from '@/photos/gallery';
import { usePhotoImage } from '@/photos/usePhotos';
import { useWorkspace } from '@/sync/useWorkspace';
import { defineStyles, RADIUS, SPACE } from '@/theme';
import { Icon } from '../Icon';
import { ProgressBar } from '../ProgressBar';
import { SyncBadge } from '../sync/SyncBadge';
import { Tappable } from '../Tappable';
import { Text } from '../Text';
import { FileImage } from './FileImage';
import { useUploadState } from './UploadBadge';

interface PhotoTileProps {
  photo: Photo;
  width: number;
  onOpen: (photo: Photo) => void;
}

export function PhotoTile({ photo, width, onOpen }: PhotoTileProps) {
  const styles = useStyles();
  const { user } = useWorkspace();
  const { data: uri, error } = usePhotoImage(photo, 'thumb');
  const { state, label, progress } = useUploadState(photo);
  const title = photoTitle(photo);
  const details = `${CATEGORY_LABELS[photo.category]} · ${formatTime(photo.takenAt)}`;

  return (
    <Tappable
      aria-label={`${title}, ${details}, ${label}`}
      onPress={() => onOpen(photo)}
      style={{ width }}
    >
      <View style={styles.picture}>
        {uri ? (
          <FileImage
            uri={uri}
            alt=""
            recyclingKey={photo.id}
            // A paper is known by its letterhead.
            contentPosition={photo.category === 'progress' ? 'center' : 'top'}
          />
        ) : (
          <Icon name={error ? 'cloud-offline-outline' : 'image-outline'} size={28} />
        )}
        {/* A colleague's photo can only ever be done. */}
        {photo.uploadedBy === user.id && (
          <View style={styles.state}>
            <SyncBadge state={state} label={label} />
            {progress !== undefined && <ProgressBar label="Upload" value={progress} />}
          </View>
        )}
      </View>
      <Text variant="label" numberOfLines={2}>
        {title}
      </Text>
      <Text variant="caption">{details}</Text>
    </Tappable>
  );
}

const useStyles = defineStyles((palette) => ({
  picture: {
    aspectRatio: 4 / 3,
    alignItems: 'center',
    justifyContent: 'center',
    marginBottom: SPACE.sm,
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderColor: palette.hairline,
    overflow: 'hidden',
    backgroundColor: palette.inset,
  },
  state: { position: 'absolute', left: SPACE.sm, right: SPACE.sm, bottom: SPACE.sm, gap: SPACE.xs },
}));
