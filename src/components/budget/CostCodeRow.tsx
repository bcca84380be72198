import { isUncoded, type ForecastFigures } from '@quoin/contract/budget';
import { hasForecast } from '@quoin/contract/forecast';
import { costCodeLink } from '@/budget/links';
import type { HeldLine } from '@/budget/useBudget';
import { signOf } from '@/lib/decimalSign';
import { formatMoney } from '@/lib/numbers';
import { defineStyles, SPACE, useTextScale } from '@/theme';
import { Row } from '../Layout';
import { TappableRow } from '../TappableRow';
import { Text } from '../Text';
import { BudgetBars } from './BudgetBars';
import { formatSize, MarginBadge } from './MarginBadge';
import { Sums, useSums } from './Sums';

interface CostCodeRowProps {
  line: HeldLine;
  currency: string;
}

export function explainUncoded({ forecast, metByOtherCodes }: ForecastFigures, currency: string) {
  return `Packages worth ${formatMoney(forecast, currency)}. The other codes’ unspent budget meets ${formatMoney(metByOtherCodes, currency)} of that.`;
}

/** A badge that would leave the name less than this moves under it. */
const LEAST_NAME_WIDTH = 160;

export function CostCodeRow({ line, currency }: CostCodeRowProps) {
  const styles = useStyles();
  const flexBasis = LEAST_NAME_WIDTH * useTextScale();
  const { projectId, costCode, name, isBudgeted } = line;
  return (
    <TappableRow link={costCodeLink(projectId, costCode)} style={styles.row}>
      <Row spread wrap>
        <Text variant="strong" style={{ flexGrow: 1, flexBasis }}>
          {`${costCode} ${name || (isBudgeted ? '' : '(no budget set)')}`.trim()}
        </Text>
        <MarginBadge figures={line} currency={currency} />
      </Row>
      {isUncoded(line) && hasForecast(line) ? (
        <Text variant="caption">{explainUncoded(line, currency)}</Text>
      ) : (
        <AgainstBudget line={line} currency={currency} />
      )}
    </TappableRow>
  );
}

function AgainstBudget({ line, currency }: CostCodeRowProps) {
  const { variance } = line;
  const sums = useSums(line, currency);
  const today = `${formatSize(variance, currency)} ${signOf(variance) < 0 ? 'overspent' : 'left today'}`;
  return (
    <>
      <Text variant="caption">
        {hasForecast(line) ? `${today} · Forecast ${formatMoney(line.forecast, currency)}` : today}
      </Text>
      <BudgetBars figures={line} />
      <Sums {...sums} />
    </>
  );
}

const useStyles = defineStyles((palette) => ({
  row: {
    gap: SPACE.xs,
    paddingVertical: SPACE.md,
    borderBottomWidth: 1,
    borderColor: palette.hairline,
  },
}));
