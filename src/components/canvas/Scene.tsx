import type { ReactNode } from 'react';
import { View, type ViewStyle } from 'react-native';
import Svg from 'react-native-svg';
import type { Placing, Viewport } from '@/lib/viewport';
import type { Drag } from './tool';

export interface SceneParts {
  /** Views, laid out in the surface's own units. */
  renderPicture(viewport: Viewport): ReactNode;
  /** SVG, in the viewport's units. */
  renderOverlay(viewport: Viewport, drag: Drag | undefined): ReactNode;
}

export const FROM_CORNER: ViewStyle = {
  position: 'absolute',
  inset: 0,
  transformOrigin: 'left top',
  pointerEvents: 'none',
};

export function placed({ scale, x, y }: Placing) {
  'worklet';
  return { transform: [{ translateX: x }, { translateY: y }, { scale }] };
}

/** The overlay reaches this far past the frame, so that a drag uncovers no gap. */
const MARGIN = 64;

/**
 * Goes inside a view that is `placed`. A phone draws SVG into a bitmap, so the overlay is only as
 * large as the frame: it undoes the placing that it was drawn for, and moves with any since.
 */
export function Scene({
  viewport,
  drag,
  renderPicture,
  renderOverlay,
}: SceneParts & { viewport: Viewport; drag: Drag | undefined }) {
  const { scale, x, y } = viewport;
  const [width, height] = [viewport.width + 2 * MARGIN, viewport.height + 2 * MARGIN];
  const undone = placed({ scale: 1 / scale, x: -(x + MARGIN) / scale, y: -(y + MARGIN) / scale });
  return (
    <>
      {renderPicture(viewport)}
      <View aria-hidden style={[FROM_CORNER, { width, height }, undone]}>
        <Svg width={width} height={height} viewBox={`${-MARGIN} ${-MARGIN} ${width} ${height}`}>
          {renderOverlay(viewport, drag)}
        </Svg>
      </View>
    </>
  );
}
