import type { Package } from '@quoin/contract/packages';
import type { Quotation } from '@quoin/contract/quotations';
import { View } from 'react-native';
import { signOf } from '@/lib/decimalSign';
import { formatMoney, formatRate } from '@/lib/numbers';
import type { Bid } from '@/procurement/award';
import { defineStyles, SPACE } from '@/theme';
import { quantityText } from '../boq/rowText';
import { Icon, useIconSize } from '../Icon';
import { Column, Row } from '../Layout';
import { Narrower } from '../Room';
import { Text } from '../Text';
import { Cells } from './Cells';
import { Pinned } from './Pinned';
import type { Table } from './useTable';

type PackageLine = Package['lines'][number];
type Price = Quotation['lines'][number];

const MARK_SIZE = 15;

function basisText(line: PackageLine) {
  if (line.basis === 'quantity') return quantityText(line);
  if (line.basis === 'lumpSum') return 'Lump sum';
  return line.unit ? `Rate only, per ${line.unit}` : 'Rate only';
}

/** A cell's two lines of text. */
function wordsFor(line: PackageLine, price: Price | undefined, currency: string) {
  if (!price) return ['Not priced', `(${formatRate(line.levellingRate, currency)})`];
  if (signOf(price.rate) === 0) return ['Included'];
  return [formatRate(price.rate, currency), price.amount && formatMoney(price.amount, currency)];
}

export function LineRates({ table, line }: { table: Table; line: PackageLine }) {
  const styles = useStyles();
  const markWidth = useIconSize(MARK_SIZE);
  const { bids, currency } = table;
  const prices = new Map(
    bids.map((bid) => [bid, bid.lines.find(({ boqRef }) => boqRef === line.boqRef)]),
  );
  const isLowest = (bid: Bid) => line.lowestQuotationIds.includes(bid.id);
  const lowest = bids.filter(isLowest);
  const lowestRate = lowest[0] && prices.get(lowest[0])?.rate;
  const billRate = line.billRate && `bill rate ${formatRate(line.billRate, currency)}`;

  function toneOf(bid: Bid) {
    if (isLowest(bid)) return 'success';
    return prices.get(bid) ? undefined : 'warning';
  }

  function spoken(bid: Bid) {
    const words = wordsFor(line, prices.get(bid), currency);
    return [`line ${line.boqRef}`, ...words, isLowest(bid) && 'lowest'].filter(Boolean).join(', ');
  }

  return (
    <View style={styles.line}>
      <Pinned table={table}>
        <Column gap="none">
          <Text>{line.description}</Text>
          <Text variant="caption">
            {[line.boqRef, basisText(line), billRate].filter(Boolean).join(' · ')}
          </Text>
          {table.overflows && lowestRate ? (
            <Text
              variant="caption"
              tone="success"
            >{`Lowest ${formatRate(lowestRate, currency)} · ${lowest.map((bid) => bid.supplierName).join(', ')}`}</Text>
          ) : null}
        </Column>
      </Pinned>
      <Cells table={table} toneOf={toneOf} spoken={spoken}>
        {(bid) => {
          const price = prices.get(bid);
          const [rate, amount] = wordsFor(line, price, currency);
          const tone = toneOf(bid);
          return (
            <>
              <Row spread gap="none">
                <Narrower by={markWidth}>
                  <Text variant={price && signOf(price.rate) ? 'figure' : 'body'} tone={tone}>
                    {rate}
                  </Text>
                </Narrower>
                {isLowest(bid) && <Icon name="arrow-down-circle" size={MARK_SIZE} tone="success" />}
              </Row>
              {amount ? (
                <Text variant="code" tone={tone}>
                  {amount}
                </Text>
              ) : null}
            </>
          );
        }}
      </Cells>
    </View>
  );
}

const useStyles = defineStyles((palette) => ({
  line: {
    gap: SPACE.xs,
    paddingTop: SPACE.md,
    paddingBottom: SPACE.sm,
    borderTopWidth: 1,
    borderColor: palette.hairline,
  },
}));
