import { DEFECT_NAMES } from '@quoin/contract/attachments';
import { View } from 'react-native';
import { formatTime } from '@/lib/dates';
import { CATEGORY_LABELS, photoTitle } from '@/photos/categories';
import type { Photo } from '@/photos/gallery';
import { usePhotoImage } from '@/photos/usePhotos';
import { useWorkspace } from '@/sync/useWorkspace';
import { defineStyles, RADIUS, SPACE, useTextScale } from '@/theme';
import { Icon } from '../Icon';
import { usePageWidth } from '../pageSize';
import { ProgressBar } from '../ProgressBar';
import { Tappable } from '../Tappable';
import { Text } from '../Text';
import { DefectBadge } from './DefectBadge';
import { FileImage } from './FileImage';
import { UploadBadge, useUploadState } from './UploadBadge';

interface PhotoTileProps {
  photo: Photo;
  width: number;
  /** Undefined unless photos are being chosen. */
  isChosen?: boolean;
  onPress: (photo: Photo) => void;
}

/** Two fit across the smallest phone, at the usual text size. */
const NARROWEST_TILE = 136;

export function useTileLayout() {
  const room = usePageWidth() + SPACE.md;
  const columns = Math.max(1, Math.floor(room / (NARROWEST_TILE * useTextScale() + SPACE.md)));
  return { columns, width: room / columns - SPACE.md };
}

export function PhotoTile({ photo, width, isChosen, onPress }: PhotoTileProps) {
  const styles = useStyles();
  const { user } = useWorkspace();
  const { data: uri, error } = usePhotoImage(photo, 'thumb');
  const { label, progress } = useUploadState(photo);
  const title = photoTitle(photo);
  const details = `${CATEGORY_LABELS[photo.category]} · ${formatTime(photo.takenAt)}`;

  return (
    <Tappable
      role={isChosen === undefined ? 'button' : 'checkbox'}
      aria-checked={isChosen}
      aria-label={[title, photo.defect && DEFECT_NAMES[photo.defect], details, label]
        .filter(Boolean)
        .join(', ')}
      onPress={() => onPress(photo)}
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
        {isChosen !== undefined && (
          <View style={styles.tick}>
            <Icon
              name={isChosen ? 'checkbox' : 'square-outline'}
              size={26}
              tone={isChosen ? 'accent' : 'neutral'}
            />
          </View>
        )}
        {/* A colleague's photo can only ever be done. */}
        {photo.uploadedBy === user.id && (
          <View style={styles.state}>
            <UploadBadge photo={photo} />
            {progress !== undefined && <ProgressBar label="Upload" value={progress} />}
          </View>
        )}
      </View>
      <Text variant="label" numberOfLines={2}>
        {title}
      </Text>
      <Text variant="caption">{details}</Text>
      {photo.defect && <DefectBadge defect={photo.defect} />}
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
  tick: {
    position: 'absolute',
    top: SPACE.sm,
    right: SPACE.sm,
    padding: 2,
    borderRadius: RADIUS.badge,
    backgroundColor: palette.page,
  },
  state: { position: 'absolute', left: SPACE.sm, right: SPACE.sm, bottom: SPACE.sm, gap: SPACE.xs },
}));
