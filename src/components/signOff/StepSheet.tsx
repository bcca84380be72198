import type { CalcRevision, Calculation } from '@quoin/contract/calculations';
import { REASON_LENGTH, reasonField } from '@quoin/contract/decisions';
import { checkersAmong, remarkField } from '@quoin/contract/signOffs';
import { useState } from 'react';
import type { QueuedSignOff } from '@/calculations/signOffWrite';
import { useMembers } from '@/calculations/useCalculations';
import { Button } from '@/components/Button';
import { Notice } from '@/components/Notice';
import { ChoiceField } from '@/components/sheets/ChoiceField';
import { Sheet } from '@/components/sheets/Sheet';
import { TextField } from '@/components/TextField';
import { ToggleRow } from '@/components/ToggleRow';
import { plural } from '@/lib/plural';

const WORDS = {
  ask: { title: 'Ask for a check of', button: 'Ask', help: 'What should the checker look at?' },
  accept: { title: 'Accept', button: 'Sign as checked', help: 'Your name goes on its report.' },
  reject: { title: 'Return', button: 'Return it', help: 'What must be put right?' },
};

const ANYONE = 'anyone';

export interface Step {
  action: keyof typeof WORDS;
  revision: CalcRevision;
}

interface StepSheetProps extends Step {
  calculation: Calculation;
  /** The user's other revisions, which the same request can cover. */
  unasked: Calculation[];
  /** Says whether the step was kept. If not, the sheet stays, with what was typed. */
  onTake: (
    words: Pick<QueuedSignOff, 'reason' | 'checkerId'>,
    also: Calculation[],
  ) => Promise<boolean>;
  onClose: () => void;
}

export function StepSheet({
  action,
  revision,
  calculation,
  unasked,
  onTake,
  onClose,
}: StepSheetProps) {
  const members = useMembers(calculation.projectId).data ?? [];
  const [checkerId, setCheckerId] = useState(ANYONE);
  const [typed, setTyped] = useState('');
  const [coversAll, setCoversAll] = useState(false);
  const [wasTried, setTried] = useState(false);
  const [isSaving, setSaving] = useState(false);
  const isReturn = action === 'reject';
  const { data: reason, error } = (isReturn ? reasonField : remarkField).safeParse(typed);
  const { title, button, help } = WORDS[action];

  async function take() {
    setTried(true);
    if (reason === undefined) return;
    setSaving(true);
    const words = { reason, ...(checkerId !== ANYONE && { checkerId }) };
    if (await onTake(words, coversAll ? unasked : [])) onClose();
    else setSaving(false);
  }

  const checkers = checkersAmong(members, revision).map(({ userId, displayName }) => ({
    value: userId,
    label: displayName,
  }));
  return (
    <Sheet
      title={`${title} revision ${revision.number}`}
      subtitle={calculation.title}
      dirty={typed !== '' && !isSaving}
      onClose={onClose}
    >
      {action === 'ask' && checkers.length > 0 && (
        <ChoiceField
          label="Checker"
          options={[{ value: ANYONE, label: 'Anyone' }, ...checkers]}
          value={checkerId}
          onChange={setCheckerId}
        />
      )}
      {action === 'ask' && unasked.length > 0 && (
        <ToggleRow
          title={`Also my ${plural(unasked.length, 'other unchecked calculation')}`}
          value={coversAll}
          onChange={setCoversAll}
        />
      )}
      {action === 'accept' && revision.checks.some(({ pass }) => !pass) && (
        <Notice tone="danger" message="This revision fails a check, and will still say so." />
      )}
      <TextField
        multiline
        label={isReturn ? 'Reason' : 'Remark (optional)'}
        help={help}
        error={wasTried || typed.length > REASON_LENGTH.max ? error?.issues[0]?.message : undefined}
        value={typed}
        onChangeText={setTyped}
      />
      <Button
        variant={isReturn ? 'danger' : 'primary'}
        label={button}
        busy={isSaving}
        onPress={take}
      />
    </Sheet>
  );
}
