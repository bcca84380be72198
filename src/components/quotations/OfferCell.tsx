import { describeOffer } from '@quoin/contract/awardWords';
import { Icon, useIconSize } from '../Icon';
import { Row } from '../Layout';
import { Narrower } from '../Room';
import { Text } from '../Text';
import { Cell } from './Cells';
import type { LineOffer } from './SettleSheet';
import type { Table } from './useTable';

const MARK_SIZE = 15;

interface OfferCellProps extends LineOffer {
  table: Table;
  onOpen: (offer: LineOffer) => void;
}

/** One that is in doubt, or has been settled, opens. */
export function OfferCell({ table, onOpen, ...own }: OfferCellProps) {
  const markWidth = useIconSize(MARK_SIZE);
  const { bid, line, offer, compared } = own;
  const { isLowest, settlement, isSetAside } = offer;
  const { state, rate, amount, allowance, warning, needsLook } = describeOffer(
    offer,
    compared,
    table.write,
  );
  const isInDoubt = needsLook && !isSetAside;
  const plainTone = isLowest ? 'success' : undefined;
  const tone = isInDoubt ? 'warning' : plainTone;
  const remark = settlement ? 'Settled' : warning;
  const words = [
    state || rate,
    amount,
    allowance && `${allowance} allowed`,
    remark,
    isLowest && 'lowest',
  ];

  return (
    <Cell
      table={table}
      tone={tone}
      spoken={[bid.supplierName, `line ${line.boqRef}`, ...words].filter(Boolean).join(', ')}
      onPress={isInDoubt || settlement ? () => onOpen(own) : undefined}
    >
      <Row spread gap="none">
        <Narrower by={isLowest ? markWidth : 0}>
          <Text variant={state ? 'body' : 'figure'} tone={tone}>
            {state || rate}
          </Text>
        </Narrower>
        {isLowest && <Icon name="arrow-down-circle" size={MARK_SIZE} tone={tone} />}
      </Row>
      {[amount, allowance && `(${allowance})`].filter(Boolean).map((sum) => (
        <Text key={sum} variant="code" tone={tone}>
          {sum}
        </Text>
      ))}
      {remark ? (
        <Text variant="tag" tone={tone}>
          {remark}
        </Text>
      ) : null}
    </Cell>
  );
}
