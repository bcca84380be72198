import { withLine, type Line } from '@/estimates/content';
import type { KnownEstimate } from '@/estimates/useEstimates';
import type { Prices } from '@/estimates/usePrices';
import { LineSheet } from './LineSheet';

interface ChangeLineSheetProps {
  estimate: KnownEstimate;
  prices: Prices;
  line: Line;
  currency: string;
  onClose: () => void;
}

export function ChangeLineSheet({ estimate, prices, line, ...sheet }: ChangeLineSheetProps) {
  const { rate, rateDate } = prices.figuresOf(line);
  return (
    <LineSheet
      {...sheet}
      line={{ ...line, rate, rateDate }}
      onDone={({ quantity, note }) =>
        estimate.change(({ lines }) => ({ lines: withLine(lines, { ...line, quantity, note }) }))
      }
      onRemove={() =>
        estimate.change(({ lines }) => ({ lines: lines.filter(({ id }) => id !== line.id) }))
      }
    />
  );
}
