import { REASON_LENGTH, reasonField } from '@quoin/contract/decisions';
import { useState } from 'react';
import { Button } from '../Button';
import { Sheet } from '../sheets/Sheet';
import { TextField } from '../TextField';

interface ReasonSheetProps {
  title: string;
  subtitle: string;
  initialReason?: string;
  /** Says whether the rejection was kept. If not, the sheet stays, with what was typed. */
  onReject: (reason: string) => Promise<boolean>;
  onClose: () => void;
}

export function ReasonSheet({
  title,
  subtitle,
  initialReason = '',
  onReject,
  onClose,
}: ReasonSheetProps) {
  const [typed, setTyped] = useState(initialReason);
  const [wasTried, setTried] = useState(false);
  const [isSaving, setSaving] = useState(false);
  const { data: reason, error } = reasonField.safeParse(typed);
  const showsError = wasTried || typed.length > REASON_LENGTH.max;

  async function reject() {
    setTried(true);
    if (!reason) return;
    setSaving(true);
    if (await onReject(reason)) onClose();
    else setSaving(false);
  }

  return (
    <Sheet
      title={title}
      subtitle={subtitle}
      dirty={typed !== initialReason && !isSaving}
      onClose={onClose}
    >
      <TextField
        label="Reason"
        help="Everyone on the project can read it."
        error={showsError ? error?.issues[0]?.message : undefined}
        multiline
        value={typed}
        onChangeText={setTyped}
      />
      <Button variant="danger" label={title} busy={isSaving} onPress={reject} />
    </Sheet>
  );
}
