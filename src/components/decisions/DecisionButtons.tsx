import { Button, ButtonRow } from '../Button';

interface DecisionButtonsProps {
  /** Ends "Accept …" for a screen reader. */
  subject: string;
  choices: { accept: boolean; reject: boolean };
  /** The screen says why, once. */
  disabled: boolean;
  onAccept: () => void;
  onReject: () => void;
}

export function DecisionButtons({
  subject,
  choices,
  disabled,
  onAccept,
  onReject,
}: DecisionButtonsProps) {
  if (!choices.accept && !choices.reject) return null;
  return (
    <ButtonRow compact>
      {choices.reject && (
        <Button
          variant="secondary"
          label="Reject"
          spokenLabel={`Reject ${subject}`}
          disabled={disabled}
          onPress={onReject}
        />
      )}
      {choices.accept && (
        <Button
          variant="secondary"
          label="Accept"
          spokenLabel={`Accept ${subject}`}
          disabled={disabled}
          onPress={onAccept}
        />
      )}
    </ButtonRow>
  );
}
