import type { PathRow } from '@quoin/contract/loadPathLayout';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, G, Line, Path } from 'react-native-svg';
import { SPACE, typeStyle, usePalette, useTextScale, type Tone } from '@/theme';

const DOT_RADIUS = 7;
const LANE_WIDTH = 22;
/** Lanes draw closer together rather than leave the words no room. */
const WIDEST_LANES = 88;

const laneWidth = (lanes: number) => Math.min(LANE_WIDTH, WIDEST_LANES / lanes);

const laneX = (lane: number, lanes: number) => DOT_RADIUS + 2 + lane * laneWidth(lanes);

export const pathWidth = (lanes: number) => laneX(lanes - 1, lanes) + DOT_RADIUS + SPACE.md;

type PathLinesProps = Omit<PathRow<unknown>, 'member'> & { lanes: number; tone: Tone };

/** One row's part of the drawing: its dot, level with its title, and the loads that meet or pass it. */
export function PathLines({ lane, joins, passing, handsDown, lanes, tone }: PathLinesProps) {
  const palette = usePalette();
  const y = SPACE.md + typeStyle('strong', useTextScale()).lineHeight / 2;
  const xOf = (one: number) => laneX(one, lanes);
  const x = xOf(lane);
  return (
    <View aria-hidden style={{ width: pathWidth(lanes) }}>
      <Svg width="100%" height="100%" style={StyleSheet.absoluteFill}>
        <G stroke={palette.outline} strokeWidth={2} fill="none">
          {passing.map((one) => (
            <Line key={one} x1={xOf(one)} x2={xOf(one)} y1={0} y2="100%" />
          ))}
          {joins.map((one) => (
            <Path key={one} d={`M${xOf(one)} 0 Q${xOf(one)} ${y} ${x} ${y}`} />
          ))}
          {handsDown && <Line x1={x} x2={x} y1={y} y2="100%" />}
        </G>
        <Circle cx={x} cy={y} r={DOT_RADIUS} fill={palette[tone]} />
      </Svg>
    </View>
  );
}
