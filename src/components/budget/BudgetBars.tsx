import type { BudgetFigures } from '@quoin/contract/budget';
import { View } from 'react-native';
import Svg, { G, Line, Rect } from 'react-native-svg';
import { barScale } from '@/budget/barScale';
import { signOf } from '@/lib/decimalSign';
import { usePalette } from '@/theme';
import { SERIES } from './series';

const GAP = 4;
const CORNER = 3;

const percent = (share: number) => `${(share * 100).toFixed(2)}%`;

interface BudgetBarsProps {
  figures: BudgetFigures;
  thickness?: number;
}

/** An overrun is a zone past the budget's end. A screen reader gets the figures beside the chart. */
export function BudgetBars({ figures, thickness = 9 }: BudgetBarsProps) {
  const palette = usePalette();
  const shareOf = barScale(figures);
  const height = SERIES.length * (thickness + GAP) + GAP;
  const limit = shareOf(figures.budget);
  const isOver = signOf(figures.variance) < 0;
  return (
    <View aria-hidden>
      <Svg width="100%" height={height}>
        {isOver && (
          <Rect
            x={percent(limit)}
            width={percent(shareOf(figures.used) - limit)}
            height={height}
            fill={palette.danger}
            opacity={0.2}
          />
        )}
        {SERIES.map(({ key, ink }, index) => {
          const bar = { y: GAP + index * (thickness + GAP), height: thickness };
          const share = shareOf(figures[key]);
          return (
            <G key={key}>
              <Rect {...bar} rx={CORNER} width={percent(limit)} fill={palette.hairline} />
              <Rect {...bar} rx={CORNER} width={percent(share)} fill={palette[ink]} />
              {isOver && share > limit && (
                <Rect
                  {...bar}
                  x={percent(limit)}
                  width={percent(share - limit)}
                  fill={palette.danger}
                />
              )}
            </G>
          );
        })}
        {isOver && (
          <Line
            x1={percent(limit)}
            x2={percent(limit)}
            y1={0}
            y2={height}
            stroke={palette.danger}
            strokeWidth={2}
          />
        )}
      </Svg>
    </View>
  );
}
