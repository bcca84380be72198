import { pathThrough } from '@quoin/contract/marks';
import type { Tracing } from '@quoin/contract/measurements';
import { pathLength, type Point } from '@quoin/contract/points';
import { G, Path, Rect, Text as SvgText } from 'react-native-svg';
import { toScreen, type Viewport } from '@/lib/viewport';
import { anchorOf, outlineOf } from '@/measuring/tracing';
import { FONT } from '@/theme';
import { ON_PAPER } from '../canvas/paper';

interface TracedShapeProps extends Tracing {
  viewport: Viewport;
  figure?: string;
  /** Its points can be moved. */
  active?: boolean;
  colour: string;
}

const FIGURE = { size: 13, letterWidth: 7.8, height: 22, lift: 20 };
/** A line shorter than this on the screen would be hidden by its figure. */
const SHORTEST_LABELLED = 36;
const OUT_OF_SIGHT = 120;

const rings = (centres: Point[], radius: number) =>
  centres
    .map(
      ([x, y]) =>
        `M${x - radius} ${y}a${radius} ${radius} 0 1 0 ${2 * radius} 0a${radius} ${radius} 0 1 0 ${-2 * radius} 0`,
    )
    .join('');

function isInSight(points: Point[], { width, height }: Viewport) {
  return [width, height].every(
    (room, axis) =>
      points.some((point) => point[axis]! > -OUT_OF_SIGHT) &&
      points.some((point) => point[axis]! < room + OUT_OF_SIGHT),
  );
}

/** A measurement as SVG. Its lines and its figure keep their size however far it is zoomed. */
export function TracedShape({ kind, points, viewport, figure, active, colour }: TracedShapeProps) {
  const shown = { kind, points: points.map((point) => toScreen(viewport, point)) };
  if (!isInSight(shown.points, viewport)) return null;
  const isCount = kind === 'count';
  const [x, y] = anchorOf(shown);
  const isLabelled = isCount || pathLength(shown.points) >= SHORTEST_LABELLED;
  return (
    <G strokeLinejoin="round">
      {!isCount && (
        <Path
          d={pathThrough(outlineOf(shown))}
          stroke={colour}
          strokeWidth={active ? 1.5 : 2.5}
          fill={kind === 'area' ? colour : 'none'}
          fillOpacity={0.14}
        />
      )}
      <Path
        d={rings(shown.points, active ? 11 : isCount ? 7 : 2.5)}
        stroke={colour}
        strokeWidth={2}
        fill={colour}
        fillOpacity={active ? 0.1 : 0.4}
      />
      {figure && isLabelled && (
        <Figure text={figure} x={x} y={kind === 'area' ? y : y - FIGURE.lift} colour={colour} />
      )}
    </G>
  );
}

function Figure({ text, x, y, colour }: { text: string; x: number; y: number; colour: string }) {
  const { size, letterWidth, height } = FIGURE;
  const width = (text.length + 1.5) * letterWidth;
  return (
    <>
      <Rect
        x={x - width / 2}
        y={y - height / 2}
        width={width}
        height={height}
        rx={6}
        fill={colour}
      />
      <SvgText
        x={x}
        y={y + size / 3}
        textAnchor="middle"
        fontFamily={FONT.mono}
        fontSize={size}
        fill={ON_PAPER.paper}
      >
        {text}
      </SvgText>
    </>
  );
}
