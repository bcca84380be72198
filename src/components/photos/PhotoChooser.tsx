import { View } from 'react-native';
import { formatDateTime } from '@/lib/dates';
import { joined } from '@/lib/joined';
import { photoTitle } from '@/photos/categories';
import type { Photo } from '@/photos/gallery';
import { usePhotoImage } from '@/photos/usePhotos';
import { defineStyles, RADIUS, SIZE } from '@/theme';
import { EmptyState } from '../EmptyState';
import { FileImage } from './FileImage';
import { OptionSheet } from '../sheets/OptionSheet';
import { Sheet } from '../sheets/Sheet';

interface PhotoChooserProps {
  photos: Photo[];
  /** Follows the time under a photo's title. */
  noteOf?: (photo: Photo) => string | null;
  onChoose: (photoId: string) => void;
  onClose: () => void;
}

const TITLE = 'Which photo?';

export function PhotoChooser({ photos, noteOf, onChoose, onClose }: PhotoChooserProps) {
  if (photos.length === 0) {
    return (
      <Sheet title={TITLE} onClose={onClose}>
        <EmptyState
          icon="images-outline"
          title="No photos yet"
          message="Add one in the Photos tab first."
        />
      </Sheet>
    );
  }
  const options = photos.map((photo) => ({
    value: photo.id,
    label: photoTitle(photo),
    detail: joined([formatDateTime(photo.takenAt), noteOf?.(photo)]),
    picture: <Thumbnail photo={photo} />,
  }));
  return <OptionSheet title={TITLE} options={options} onChange={onChoose} onClose={onClose} />;
}

function Thumbnail({ photo }: { photo: Photo }) {
  const styles = useStyles();
  const { data: uri } = usePhotoImage(photo, 'thumb');
  return <View style={styles.frame}>{uri && <FileImage uri={uri} alt="" />}</View>;
}

const useStyles = defineStyles((palette) => ({
  frame: {
    width: SIZE.row,
    height: SIZE.row,
    overflow: 'hidden',
    borderRadius: RADIUS.badge,
    backgroundColor: palette.inset,
  },
}));
