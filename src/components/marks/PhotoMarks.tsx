import { photoSurface } from '@quoin/contract/marks';
import type { Size } from '@quoin/contract/points';
import { StyleSheet, View } from 'react-native';
import Svg from 'react-native-svg';
import { useMarks } from '@/marks/useMarks';
import { MarkShapes } from './MarkShapes';

const AS_IT_IS = { scale: 1, x: 0, y: 0 };

/** Lies over a photo of this size that is fitted whole into the same parent. */
export function PhotoMarks({
  projectId,
  photoId,
  size,
}: {
  projectId: string;
  photoId: string;
  size: Size;
}) {
  const { marks } = useMarks(projectId, { attachmentId: photoId });
  const { width, height } = photoSurface(size);
  if (marks.length === 0) return null;
  return (
    <View aria-hidden testID="photo-marks" style={styles.over}>
      <Svg width="100%" height="100%" viewBox={`0 0 ${width} ${height}`}>
        <MarkShapes marks={marks} placing={AS_IT_IS} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  over: { position: 'absolute', inset: 0, pointerEvents: 'none' },
});
