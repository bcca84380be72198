import { useState } from 'react';
import { View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import type { Photo } from '@/photos/gallery';
import { fitted, type Size } from '@/photos/geometry';
import { defineStyles } from '@/theme';
import { PhotoPage } from './PhotoPage';
import { usePagerGestures } from './usePagerGestures';

interface PhotoPagerProps {
  photos: Photo[];
  index: number;
  onTurn: (index: number) => void;
}

/** One photo at a time, with its neighbours ready on either side. */
export function PhotoPager({ photos, index, onTurn }: PhotoPagerProps) {
  const styles = useStyles();
  const [frame, setFrame] = useState<Size>({ width: 0, height: 0 });
  const [sizes, setSizes] = useState<Record<string, Size>>({});
  const currentId = photos[index]?.id;
  const size = currentId && sizes[currentId];
  const { position, zoom, gesture } = usePagerGestures({
    index,
    count: photos.length,
    frame,
    shown: size ? fitted(size, frame) : frame,
    currentId,
    onTurn,
  });

  function renderPage(place: number) {
    const photo = photos[place];
    return (
      photo && (
        <PhotoPage
          key={photo.id}
          photo={photo}
          place={place}
          width={frame.width}
          position={position}
          zoom={place === index ? zoom : undefined}
          size={sizes[photo.id]}
          onSize={(loaded) => setSizes((known) => ({ ...known, [photo.id]: loaded }))}
        />
      )
    );
  }

  return (
    <GestureDetector gesture={gesture}>
      <View
        testID="photo-frame"
        collapsable={false}
        onLayout={({ nativeEvent: { layout } }) =>
          setFrame({ width: layout.width, height: layout.height })
        }
        style={styles.frame}
      >
        {frame.width > 0 && [index - 1, index, index + 1].map(renderPage)}
      </View>
    </GestureDetector>
  );
}

const useStyles = defineStyles((palette) => ({
  frame: { flex: 1, overflow: 'hidden', backgroundColor: palette.page },
}));
