import type { BudgetFigures } from '@quoin/contract/budget';
import { View } from 'react-native';
import Svg, { G, Line, Rect } from 'react-native-svg';
import { barScale } from '@/budget/barScale';
import { usePalette } from '@/theme';
import { seriesOf } from './series';

const GAP = 3;
const THIN = 3;
const FAINTEST_OVERRUN = 0.6;
/** Leaves room for the budget's mark at the far end. */
const FULL_PERCENT = 99;

const percent = (share: number) => `${(share * FULL_PERCENT).toFixed(2)}%`;

interface BudgetBarsProps {
  figures: BudgetFigures;
  thickness?: number;
}

/** Whatever passes the budget's mark is red. A screen reader gets the figures beside the chart. */
export function BudgetBars({ figures, thickness = 12 }: BudgetBarsProps) {
  const palette = usePalette();
  const shareOf = barScale(figures);
  const limit = shareOf(figures.budget);
  const lanes = [
    { y: GAP, height: thickness },
    { y: thickness + 2 * GAP, height: THIN },
    { y: thickness + 3 * GAP + THIN, height: THIN },
  ] as const;
  const height = thickness + 4 * GAP + 2 * THIN;
  const mark = percent(limit);
  return (
    <View aria-hidden>
      <Svg width="100%" height={height}>
        {seriesOf(figures).map(({ label, amount, lane, ink, opacity }) => {
          const share = shareOf(amount);
          return (
            <G key={label}>
              <Rect
                {...lanes[lane]}
                width={percent(Math.min(share, limit))}
                fill={palette[ink]}
                opacity={opacity}
              />
              {share > limit && (
                <Rect
                  {...lanes[lane]}
                  x={mark}
                  width={percent(share - limit)}
                  fill={palette.danger}
                  opacity={Math.max(opacity, FAINTEST_OVERRUN)}
                />
              )}
            </G>
          );
        })}
        <Line x1={mark} x2={mark} y1={0} y2={height} stroke={palette.text} strokeWidth={2} />
      </Svg>
    </View>
  );
}
