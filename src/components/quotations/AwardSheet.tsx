import type { MoneyWriter } from '@quoin/contract/awardWords';
import { reasonField } from '@quoin/contract/decisions';
import { useState } from 'react';
import { plural } from '@/lib/plural';
import { weighAward, type Bid, type Tender } from '@/procurement/award';
import { Button, ButtonRow } from '../Button';
import { Column } from '../Layout';
import { Notice } from '../Notice';
import { Sheet } from '../sheets/Sheet';
import { useSheetForm } from '@/components/sheets/useSheetForm';
import { Text } from '../Text';
import { TextField } from '../TextField';
import { Cautions } from './Cautions';
import { Terms } from './Terms';

interface AwardSheetProps {
  tender: Tender;
  bid: Bid;
  write: MoneyWriter;
  initialReason?: string;
  /** Says whether the award was kept. If not, the sheet stays, with what was typed. */
  onAccept: (reason?: string) => Promise<boolean>;
  onClose: () => void;
}

export function AwardSheet({
  tender,
  bid,
  write,
  initialReason = '',
  onAccept,
  onClose,
}: AwardSheetProps) {
  const { toReject, isRecommended, passedOver } = weighAward(tender, bid);
  const [isSaving, setSaving] = useState(false);
  const form = useSheetForm(
    { reason: isRecommended ? '' : initialReason },
    (typed) => {
      if (!passedOver && !typed.reason.trim()) return { value: '', errors: {} };
      const { data: reason, error } = reasonField.safeParse(typed.reason);
      return {
        value: reason,
        errors: { reason: error?.issues[0]?.message },
      };
    },
    async (reason) => {
      setSaving(true);
      if (await onAccept(reason || undefined)) onClose();
      else setSaving(false);
    },
  );

  return (
    <Sheet
      title={`Accept ${bid.supplierName}?`}
      subtitle="An award can be reopened only on the web."
      dirty={form.dirty && !isSaving}
      onClose={onClose}
    >
      <Column gap="none">
        <Text variant="caption">{`Quoted for ${tender.name}`}</Text>
        <Text variant="figureLarge">{write.money(bid.total)}</Text>
      </Column>
      <Terms bid={bid} />
      <Cautions bid={bid} write={write} />
      {passedOver && (
        <Notice
          tone="warning"
          title="This is not the recommended quotation"
          message={`${passedOver.supplierName} levels at ${write.money(passedOver.levelledTotal)}, against ${write.money(bid.levelledTotal)} for this one.`}
        />
      )}
      {bid.status === 'rejected' && (
        <Notice tone="warning" title="This was rejected before" message={bid.reason ?? undefined} />
      )}
      {toReject.length > 0 && (
        <Column gap="none">
          <Text variant="label">{`This rejects ${plural(toReject.length, 'other quotation')}:`}</Text>
          <Text variant="caption">
            {toReject.map(({ supplierName }) => supplierName).join(' · ')}
          </Text>
        </Column>
      )}
      {!isRecommended && (
        <TextField
          label={passedOver ? 'Reason' : 'Reason (optional)'}
          help="Why this one? It goes in the award record."
          multiline
          {...form.field('reason')}
          onSubmitEditing={undefined}
        />
      )}
      <ButtonRow>
        <Button variant="secondary" label="Cancel" onPress={onClose} />
        <Button label="Accept quotation" busy={isSaving} onPress={form.submit} />
      </ButtonRow>
    </Sheet>
  );
}
