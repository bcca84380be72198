import { describeOffer, type MoneyWriter } from '@quoin/contract/awardWords';
import type { ComparedLine, ComparedOffer } from '@quoin/contract/lineComparison';
import type { PackageLine } from '@quoin/contract/packages';
import { useState } from 'react';
import { formatDateTime } from '@/lib/dates';
import { formatForTyping, PHONE_LOCALE } from '@/lib/numbers';
import type { Bid } from '@/procurement/award';
import { readSettlementForm } from '@/procurement/settlementForm';
import { Button, ButtonRow } from '../Button';
import { Notice } from '../Notice';
import { NumberField } from '../NumberField';
import { Sheet } from '../sheets/Sheet';
import { useSheetForm } from '@/components/sheets/useSheetForm';
import { Text } from '../Text';
import { TextField } from '../TextField';

export interface LineOffer {
  bid: Bid;
  line: PackageLine;
  offer: ComparedOffer;
  compared: ComparedLine;
}

export type Said = { allowance?: string; note: string } | null;

interface SettleSheetProps extends LineOffer {
  write: MoneyWriter;
  /** What the user said of this line in a decision that was overtaken. */
  earlier?: Said;
  mayChange: boolean;
  /** Null reopens the line. Says whether the decision was kept. */
  onSettle: (settlement: Said) => Promise<boolean>;
  onClose: () => void;
}

function levellingOf({ offer: { price }, compared: { filler }, write }: SettleSheetProps) {
  if (!price) {
    return filler.amount
      ? `Levelling allows ${write.money(filler.amount)}, at a rate of ${write.rate(filler.rate)}.`
      : 'Neither a rival nor the bill has a rate for it.';
  }
  const quoted = `Quoted at ${write.rate(price.rate)}, for ${write.money(price.amount ?? '0')}.`;
  return price.flag
    ? `${quoted} It is levelled on the dearer reading until it is revised.`
    : quoted;
}

export function SettleSheet(props: SettleSheetProps) {
  const { bid, line, offer, compared, write, mayChange, onSettle, onClose } = props;
  const { price, settlement } = offer;
  const { state, warning, allowance } = describeOffer(offer, compared, write);
  const [isSaving, setSaving] = useState(false);

  async function save(said: Said) {
    setSaving(true);
    if (await onSettle(said)) onClose();
    else setSaving(false);
  }

  const first = props.earlier ?? settlement;
  const form = useSheetForm(
    { allowance: formatForTyping(first?.allowance ?? ''), note: first?.note ?? '' },
    (typed) => readSettlementForm(typed, PHONE_LOCALE),
    save,
  );

  return (
    <Sheet
      title={`Line ${line.boqRef}`}
      subtitle={bid.supplierName}
      dirty={form.dirty && !isSaving}
      onClose={onClose}
    >
      <Text>{line.description}</Text>
      <Notice
        tone={settlement ? 'neutral' : 'warning'}
        title={warning ?? (state || undefined)}
        message={levellingOf(props)}
      />
      {settlement && (
        <Notice
          tone="success"
          title={settlement.allowance ? `Allowed at ${allowance}` : 'Confirmed'}
          message={`${settlement.note}\n${settlement.byName} · ${formatDateTime(settlement.at)}`}
        />
      )}
      {mayChange && (
        <>
          {!price?.flag && (
            <NumberField
              label="Your allowance (optional)"
              help="It counts in the levelled total, never in the award. Leave it blank to confirm the line as it stands."
              signed
              {...form.field('allowance')}
            />
          )}
          <TextField label="Note" help="What you checked, and with whom." {...form.field('note')} />
          <ButtonRow>
            {settlement && (
              <Button variant="secondary" label="Reopen line" onPress={() => save(null)} />
            )}
            <Button label="Settle line" busy={isSaving} onPress={form.submit} />
          </ButtonRow>
        </>
      )}
    </Sheet>
  );
}
