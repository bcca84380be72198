import type { ForecastWeek } from '@quoin/contract/budget';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { weekScale } from '@/budget/weekScale';
import { usePalette } from '@/theme';
import { Card } from '../Card';
import { Text } from '../Text';

const HEIGHT = 120;
const LINE = { fill: 'none', vectorEffect: 'non-scaling-stroke' } as const;

export function WeeksChart({ weeks }: { weeks: ForecastWeek[] }) {
  const palette = usePalette();
  const pathOf = weekScale(weeks);
  return (
    <Card>
      <View aria-hidden>
        <Svg width="100%" height={HEIGHT} viewBox="0 0 100 100" preserveAspectRatio="none">
          <Path
            {...LINE}
            d={pathOf('budget')}
            stroke={palette.outline}
            strokeWidth={2}
            strokeDasharray="5 4"
          />
          <Path {...LINE} d={pathOf('forecast')} stroke={palette.accent} strokeWidth={3} />
        </Svg>
      </View>
      <Text variant="caption">The dashed line is the budget. The scale does not start at 0.</Text>
    </Card>
  );
}
