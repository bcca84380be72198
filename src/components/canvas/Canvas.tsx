import type { Point, Size } from '@quoin/contract/points';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { fittingScale, toScreen } from '@/lib/viewport';
import { defineStyles, SPACE } from '@/theme';
import { IconButton } from '../IconButton';
import { Column } from '../Layout';
import { Magnifier } from './Magnifier';
import { FROM_CORNER, placed, Scene, type SceneParts } from './Scene';
import type { CanvasTool } from './tool';
import { useCanvasGestures } from './useCanvasGestures';
import { usePlacing } from './usePlacing';

interface CanvasProps extends SceneParts {
  label: string;
  surface: Size;
  maxScale: number;
  /** Brought into view at first, and whenever they change. */
  focus?: Point[];
  tool: CanvasTool;
  /** Lies over the canvas, and does not move with it. */
  children?: ReactNode;
}

const WHOLE: Point[] = [];
const ZOOM_STEP = 2;

/** A page or a photo that can be moved, zoomed and worked on. */
export function Canvas(props: CanvasProps) {
  const styles = useStyles();
  const [frame, setFrame] = useState<Size>();
  return (
    <View
      testID="canvas"
      style={styles.frame}
      onLayout={({ nativeEvent: { layout } }) => {
        // A screen under another may measure as nothing.
        if (layout.height > 0) setFrame({ width: layout.width, height: layout.height });
      }}
    >
      {frame && <FramedCanvas {...props} frame={frame} />}
    </View>
  );
}

function FramedCanvas({
  label,
  surface,
  frame,
  maxScale,
  focus = WHOLE,
  tool,
  children,
  ...parts
}: CanvasProps & { frame: Size }) {
  const styles = useStyles();
  const stage = { surface: { width: surface.width, height: surface.height }, frame, maxScale };
  const { placing, drawn, zoomBy } = usePlacing(stage, focus);
  const { gesture, drag } = useCanvasGestures(stage, placing, tool);
  const following = useAnimatedStyle(() => placed(placing.get()));
  const isWhole = drawn.scale <= fittingScale(stage);

  return (
    <>
      <GestureDetector gesture={gesture}>
        <View accessible role="img" aria-label={label} collapsable={false} style={styles.touched}>
          <Animated.View testID="surface" style={[FROM_CORNER, following]}>
            <Scene {...parts} viewport={{ ...frame, ...drawn }} drag={drag} />
          </Animated.View>
        </View>
      </GestureDetector>
      {children}
      <Column gap="sm" style={styles.zoom}>
        {!isWhole && (
          <IconButton icon="scan-outline" label="Show it whole" onPress={() => zoomBy(0)} />
        )}
        <IconButton
          icon="add"
          label="Zoom in"
          disabled={drawn.scale >= maxScale}
          onPress={() => zoomBy(ZOOM_STEP)}
        />
        <IconButton
          icon="remove"
          label="Zoom out"
          disabled={isWhole}
          onPress={() => zoomBy(1 / ZOOM_STEP)}
        />
      </Column>
      {drag?.aim && (
        <Magnifier
          {...parts}
          drag={drag}
          aim={drag.aim}
          scale={drawn.scale}
          side={toScreen(drawn, drag.aim)[0] < frame.width / 2 ? 'right' : 'left'}
        />
      )}
    </>
  );
}

const useStyles = defineStyles((palette) => ({
  frame: { flex: 1, overflow: 'hidden', backgroundColor: palette.inset },
  touched: { flex: 1, overflow: 'hidden' },
  zoom: { position: 'absolute', right: SPACE.md, bottom: SPACE.md },
}));
