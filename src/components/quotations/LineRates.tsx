import type { ComparedLine } from '@quoin/contract/lineComparison';
import type { PackageLine } from '@quoin/contract/packages';
import { View } from 'react-native';
import { joined } from '@/lib/joined';
import { defineStyles, SPACE } from '@/theme';
import { quantityText } from '../boq/rowText';
import { Column } from '../Layout';
import { Text } from '../Text';
import { Cells } from './Cells';
import { OfferCell } from './OfferCell';
import { Pinned } from './Pinned';
import type { LineOffer } from './SettleSheet';
import type { Table } from './useTable';

function basisText(line: PackageLine) {
  if (line.basis === 'quantity') return quantityText(line);
  if (line.basis === 'lumpSum') return 'Lump sum';
  return line.unit ? `Rate only, per ${line.unit}` : 'Rate only';
}

interface LineRatesProps {
  table: Table;
  line: PackageLine;
  compared: ComparedLine;
  onOpen: (offer: LineOffer) => void;
}

export function LineRates(props: LineRatesProps) {
  const styles = useStyles();
  const { table, line, compared } = props;
  const { bids, write } = table;
  const offers = compared.offers.map((offer, place) => ({ offer, bid: bids[place]! }));
  const lowest = offers.filter(({ offer }) => offer.isLowest);
  const lowestRate = lowest[0]?.offer.price?.rate;
  const billRate = line.billRate && `bill rate ${write.rate(line.billRate)}`;

  return (
    <View style={styles.line}>
      <Pinned table={table}>
        <Column gap="none">
          <Text>{line.description}</Text>
          <Text variant="caption">{joined([line.boqRef, basisText(line), billRate])}</Text>
          {line.alternate ? (
            <Text
              variant="caption"
              tone="accent"
            >{`${line.alternate}, ${compared.isCounted ? 'taken in' : 'left out'}`}</Text>
          ) : null}
          {table.overflows && lowestRate ? (
            <Text
              variant="caption"
              tone="success"
            >{`Lowest ${write.rate(lowestRate)} · ${lowest.map(({ bid }) => bid.supplierName).join(', ')}`}</Text>
          ) : null}
        </Column>
      </Pinned>
      <Cells>
        {offers.map((own) => (
          <OfferCell key={own.bid.id} {...props} {...own} />
        ))}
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
