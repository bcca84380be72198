import { formatMoney } from '@/lib/numbers';
import { plural } from '@/lib/plural';
import { weighAward, type Bid, type Tender } from '@/procurement/award';
import { listRefs } from '@/procurement/boqDecisionWrite';
import { confirm } from '../dialogs/dialogs';
import { Icon } from '../Icon';
import { Column, Row } from '../Layout';
import { Notice } from '../Notice';
import { Text } from '../Text';

export function confirmAward(tender: Tender, bid: Bid, currency: string) {
  const { toReject, cheaper } = weighAward(tender, bid);
  const money = (amount: string) => formatMoney(amount, currency);
  const missing = bid.missingRefs.map((ref) => ({ ref }));
  const aside = cheaper?.status === 'rejected' ? ', already rejected,' : '';
  return confirm({
    title: `Accept ${bid.supplierName}?`,
    message: 'An award can be reopened only on the web.',
    confirmLabel: 'Accept quotation',
    content: (
      <>
        <Column gap="none">
          <Text variant="caption">{`Quoted for ${tender.name}`}</Text>
          <Text variant="figureLarge">{money(bid.total)}</Text>
        </Column>
        {missing.length > 0 && (
          <Notice
            tone="warning"
            title="This quotation is incomplete"
            message={`It leaves out ${plural(missing.length, 'line')} (${listRefs(missing)}), worth ${money(bid.allowance)} at the highest rival rates.`}
          />
        )}
        {cheaper && (
          <Notice
            tone="warning"
            title="This is not the lowest"
            message={`${cheaper.supplierName}${aside} levels at ${money(cheaper.levelledTotal)}, against ${money(bid.levelledTotal)} for this one.`}
          />
        )}
        {bid.status === 'rejected' && (
          <Notice
            tone="warning"
            title="This was rejected before"
            message={bid.reason ?? undefined}
          />
        )}
        {toReject.length > 0 && (
          <Column gap="xs">
            <Text variant="label">{`This rejects ${plural(toReject.length, 'other quotation')}:`}</Text>
            {toReject.map(({ id, supplierName }) => (
              <Row key={id}>
                <Icon name="close-circle-outline" size={18} tone="danger" />
                <Text>{supplierName}</Text>
              </Row>
            ))}
          </Column>
        )}
      </>
    ),
  });
}
