import { describeUnsettled, type MoneyWriter } from '@quoin/contract/awardWords';
import { formatDate } from '@/lib/dates';
import type { Bid } from '@/procurement/award';
import type { ButtonProps } from '../Button';
import { Notice } from '../Notice';

interface CautionsProps {
  bid: Bid;
  write: MoneyWriter;
  /** Leads to the unsettled lines. */
  action?: ButtonProps;
}

/** All that could make a quotation cost more than it says. */
export function Cautions({ bid, write, action }: CautionsProps) {
  const { hasLapsed, validUntil, pricedCount, unsettled } = bid;
  return (
    <>
      {hasLapsed && validUntil ? (
        <Notice
          tone="warning"
          title="Lapsed"
          message={`It was valid until ${formatDate(validUntil)}.`}
        />
      ) : null}
      {pricedCount === 0 && (
        <Notice
          tone="warning"
          message="It prices no line of the bill as it is now, so it cannot be accepted."
        />
      )}
      {unsettled.length > 0 && (
        <Notice
          tone="warning"
          title="Unsettled"
          message={unsettled.map((each) => `${describeUnsettled(each, write)}.`).join('\n')}
          action={action}
        />
      )}
    </>
  );
}
