import type { Point } from '@quoin/contract/points';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';
import { centredOn } from '@/lib/viewport';
import { SPACE } from '@/theme';
import { MAGNIFICATION } from './dragging';
import { ON_PAPER } from './paper';
import { FROM_CORNER, placed, Scene, type SceneParts } from './Scene';
import type { Drag } from './tool';

interface MagnifierProps extends SceneParts {
  drag: Drag;
  aim: Point;
  /** Of the canvas. */
  scale: number;
  side: 'left' | 'right';
}

const RADIUS = 70;
const LENS = { width: 2 * RADIUS, height: 2 * RADIUS };
const SIGHTS = `M${RADIUS} 0V${2 * RADIUS}M0 ${RADIUS}H${2 * RADIUS}`;

/** Shows what the finger hides, from a corner that the hand does not. */
export function Magnifier({ aim, scale, side, ...scene }: MagnifierProps) {
  const viewport = centredOn(LENS, aim, scale * MAGNIFICATION);
  return (
    <View aria-hidden testID="magnifier" style={[styles.lens, { [side]: SPACE.md }]}>
      <View style={[FROM_CORNER, placed(viewport)]}>
        <Scene {...scene} viewport={viewport} />
      </View>
      <Svg {...LENS} style={StyleSheet.absoluteFill}>
        <Path d={SIGHTS} stroke={ON_PAPER.danger} />
        <Circle
          cx={RADIUS}
          cy={RADIUS}
          r={RADIUS}
          fill="none"
          stroke={ON_PAPER.accent}
          strokeWidth={6}
        />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  lens: {
    ...LENS,
    position: 'absolute',
    top: SPACE.md,
    borderRadius: RADIUS,
    overflow: 'hidden',
    pointerEvents: 'none',
    backgroundColor: ON_PAPER.inset,
    boxShadow: `0 4px 14px ${ON_PAPER.scrim}`,
  },
});
