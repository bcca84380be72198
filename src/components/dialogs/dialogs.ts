import type { ReactNode } from 'react';
import { create } from 'zustand';
import type { ButtonVariant } from '../Button';

interface DialogWords {
  title: string;
  message?: string;
  /** Shown under the message. */
  content?: ReactNode;
}

interface DialogRequest<Answer> extends DialogWords {
  /** In reading order, with the way out first. */
  actions: { label: string; value?: Answer; variant?: ButtonVariant }[];
}

export interface OpenDialog extends DialogWords {
  buttons: { label: string; variant: ButtonVariant; onPress: () => void }[];
  dismiss: () => void;
}

interface DialogLine {
  /** The first is on screen. */
  waiting: OpenDialog[];
  /** One was just answered. The scrim lingers, so that a double tap lands on nothing. */
  pausing: boolean;
}

export const useDialogLine = create<DialogLine>(() => ({ waiting: [], pausing: false }));

export function endDialogPause() {
  useDialogLine.setState({ pausing: false });
}

/**
 * Shows a dialog once those before it are answered. Gives `undefined` when it is dismissed, or
 * when the same question is already waiting, as after a double tap on the button that asks it.
 */
function ask<Answer>({ title, message, content, actions }: DialogRequest<Answer>) {
  return new Promise<Answer | undefined>((resolve) => {
    const earlier = useDialogLine.getState().waiting;
    if (earlier.some((other) => other.title === title && other.message === message)) {
      resolve(undefined);
      return;
    }

    function answer(value?: Answer) {
      const { waiting } = useDialogLine.getState();
      if (!waiting.includes(dialog)) return;
      useDialogLine.setState({
        waiting: waiting.filter((other) => other !== dialog),
        pausing: true,
      });
      resolve(value);
    }

    const dialog: OpenDialog = {
      title,
      message,
      content,
      buttons: actions.map(({ label, value, variant = 'secondary' }) => ({
        label,
        variant,
        onPress: () => answer(value),
      })),
      dismiss: () => answer(),
    };
    useDialogLine.setState({ waiting: [...earlier, dialog] });
  });
}

interface Confirmation extends DialogWords {
  confirmLabel: string;
  cancelLabel?: string;
  /** Something is lost by saying yes. */
  danger?: boolean;
}

export async function confirm({
  confirmLabel,
  cancelLabel = 'Cancel',
  danger,
  ...request
}: Confirmation) {
  const answer = await ask({
    ...request,
    actions: [
      { label: cancelLabel },
      { label: confirmLabel, value: true, variant: danger ? 'danger' : 'primary' },
    ],
  });
  return answer === true;
}

export async function inform(words: DialogWords) {
  await ask({ ...words, actions: [{ label: 'OK', variant: 'primary' }] });
}

export function confirmDiscard() {
  return confirm({
    title: 'Discard your changes?',
    message: 'What you entered here has not been saved.',
    cancelLabel: 'Keep editing',
    confirmLabel: 'Discard',
    danger: true,
  });
}

export function dismissDialogs() {
  for (const dialog of useDialogLine.getState().waiting) dialog.dismiss();
}
