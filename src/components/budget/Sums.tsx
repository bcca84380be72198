import type { BudgetFigures } from '@quoin/contract/budget';
import { StyleSheet } from 'react-native';
import { formatMoney } from '@/lib/numbers';
import { SPACE, typeStyle, useTextScale } from '@/theme';
import { figureWidth } from '@/theme/figures';
import { Column, Row } from '../Layout';
import { usePageWidth } from '../pageSize';
import { Text, type Ink } from '../Text';

export interface Sum {
  label: string;
  money: string;
  tone?: Ink;
}

/** A budget's three sums, and whether they fit across the page. */
export function useSums({ budget, commitments, actuals }: BudgetFigures, currency: string) {
  const { fontSize } = typeStyle('code', useTextScale());
  const sums: Sum[] = [
    { label: 'Budget', money: formatMoney(budget, currency) },
    { label: 'Commitments', money: formatMoney(commitments, currency) },
    { label: 'Actuals', money: formatMoney(actuals, currency) },
  ];
  const longest = Math.max(...sums.flatMap(({ label, money }) => [label.length, money.length]));
  const fitAcross = 3 * figureWidth(longest, fontSize) + 2 * SPACE.sm <= usePageWidth();
  return { sums, fitAcross };
}

/** Side by side with the last at the right, or else one to a line. */
export function Sums({ sums, fitAcross }: { sums: Sum[]; fitAcross: boolean }) {
  const [Group, Pair] = fitAcross ? [Row, Column] : [Column, Row];
  return (
    <Group gap="none">
      {sums.map(({ label, money, tone = 'text' }, index) => (
        <Pair
          key={label}
          gap="none"
          style={!fitAcross ? styles.line : index < sums.length - 1 ? styles.third : styles.last}
        >
          <Text variant="caption">{label}</Text>
          <Text variant="code" tone={tone}>
            {money}
          </Text>
        </Pair>
      ))}
    </Group>
  );
}

const styles = StyleSheet.create({
  line: { flexWrap: 'wrap', justifyContent: 'space-between', columnGap: SPACE.sm },
  third: { width: '34%' },
  last: { flexGrow: 1, alignItems: 'flex-end' },
});
