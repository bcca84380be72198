import { INKS, markFontSize, markPath, type MarkShape } from '@quoin/contract/marks';
import { G, Path, Text as SvgText } from 'react-native-svg';
import type { Placing } from '@/lib/viewport';
import { FONT } from '@/theme';
import { ON_PAPER } from '../canvas/paper';

/** Marks as SVG, on a surface that is placed so. */
export function MarkShapes({ marks, placing }: { marks: MarkShape[]; placing: Placing }) {
  return (
    <G
      transform={`translate(${placing.x} ${placing.y}) scale(${placing.scale})`}
      strokeLinecap="round"
      strokeLinejoin="round"
    >
      {marks.map((mark, place) => (
        <Shape key={place} mark={mark} />
      ))}
    </G>
  );
}

/** Each has an edge, so that it shows on a dark photo as it does on white paper. */
function Shape({ mark }: { mark: MarkShape }) {
  const { kind, points, text, weight } = mark;
  const ink = INKS[mark.ink];
  const edge = mark.ink === 'yellow' ? ON_PAPER.text : ON_PAPER.paper;

  if (kind === 'text') {
    const [x, y] = points[0]!;
    const type = { x, y, fontSize: markFontSize(mark), fontFamily: FONT.semibold };
    return (
      <>
        <SvgText {...type} fill={edge} stroke={edge} strokeWidth={weight}>
          {text}
        </SvgText>
        <SvgText {...type} fill={ink}>
          {text}
        </SvgText>
      </>
    );
  }
  const line = { d: markPath(mark), fill: 'none' };
  return (
    <>
      <Path {...line} stroke={edge} strokeWidth={weight * 1.5} strokeOpacity={0.7} />
      <Path {...line} stroke={ink} strokeWidth={weight} />
    </>
  );
}
