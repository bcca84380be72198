import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';
import { photoTitle } from '@/photos/categories';
import type { Photo } from '@/photos/gallery';
import { UNZOOMED, type Size, type Zoom } from '@/photos/geometry';
import { usePhotoImage } from '@/photos/usePhotos';
import { isApiError } from '@/services/http/apiError';
import { SPACE } from '@/theme';
import { Badge } from '../Badge';
import { Icon } from '../Icon';
import { IconButton } from '../IconButton';
import { Column, Row } from '../Layout';
import { PhotoMarks } from '../marks/PhotoMarks';
import { FileImage } from './FileImage';

interface PhotoPageProps {
  photo: Photo;
  place: number;
  width: number;
  /** Which place is in the frame. It lies between two during a swipe. */
  position: SharedValue<number>;
  /** Given to the current page alone. */
  zoom: SharedValue<Zoom> | undefined;
  /** Of its image, once `onSize` has told it. */
  size: Size | undefined;
  onSize: (size: Size) => void;
}

/** Shows the thumbnail at once. Only the current page spends signal on the full image. */
export function PhotoPage({ photo, place, width, position, zoom, size, onSize }: PhotoPageProps) {
  const isCurrent = zoom !== undefined;
  const thumb = usePhotoImage(photo, 'thumb');
  const full = usePhotoImage(photo, 'full', { enabled: isCurrent });
  const uri = full.data ?? thumb.data;

  const slide = useAnimatedStyle(() => ({
    transform: [{ translateX: (place - position.get()) * (width + SPACE.lg) }],
  }));
  const enlarge = useAnimatedStyle(() => {
    const { x, y, scale } = zoom?.get() ?? UNZOOMED;
    return { transform: [{ translateX: x }, { translateY: y }, { scale }] };
  });

  return (
    <Animated.View aria-hidden={!isCurrent} style={[styles.page, slide]}>
      <Animated.View style={[styles.page, enlarge]}>
        {uri ? (
          <FileImage
            accessible
            uri={uri}
            alt={photoTitle(photo)}
            contentFit="contain"
            // Otherwise it is decoded at the screen's size, and small print blurs when enlarged.
            allowDownscaling={false}
            onLoad={({ source }) => onSize({ width: source.width, height: source.height })}
          />
        ) : (
          <Icon name="image-outline" size={56} />
        )}
        {size && <PhotoMarks projectId={photo.projectId} photoId={photo.id} size={size} />}
      </Animated.View>
      {isCurrent && !full.data && (
        <View style={styles.status}>
          {full.error ? (
            <Row>
              <Column fill>
                <Badge
                  tone="warning"
                  label={
                    isApiError(full.error, 'unreachable')
                      ? 'The full photo needs a connection'
                      : full.error.message
                  }
                />
              </Column>
              <IconButton icon="refresh" label="Retry" onPress={() => full.refetch()} />
            </Row>
          ) : (
            <Badge icon="cloud-download-outline" label="Loading the full photo" />
          )}
        </View>
      )}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  page: { position: 'absolute', inset: 0, alignItems: 'center', justifyContent: 'center' },
  status: { position: 'absolute', top: SPACE.sm, left: SPACE.lg, right: SPACE.lg },
});
