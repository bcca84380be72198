import Svg, { G, Path } from 'react-native-svg';
import { Tile } from '@/components/IconTile';
import { SIZE, usePalette } from '@/theme';
import { SKETCH_SIZE, TYPE_SKETCHES, UNKNOWN_TYPE } from './typeSketches';

const DRAWN_SIZE = 36;

/** Tells a calculation's type at a glance. The words beside it name it. */
export function TypeSketch({ type }: { type: string }) {
  const { accent } = usePalette();
  const { body, lines, dots } = TYPE_SKETCHES[type] ?? UNKNOWN_TYPE;
  return (
    <Tile size={SIZE.target}>
      <Svg width={DRAWN_SIZE} height={DRAWN_SIZE} viewBox={`0 0 ${SKETCH_SIZE} ${SKETCH_SIZE}`}>
        <G stroke={accent} strokeWidth={1.3} strokeLinejoin="round" strokeLinecap="round">
          <Path d={body} fill={accent} fillOpacity={0.2} />
          {lines ? <Path d={lines} fill="none" /> : null}
        </G>
        {dots ? <Path d={dots} fill={accent} /> : null}
      </Svg>
    </Tile>
  );
}
