import { confirm } from '../dialogs/dialogs';
import { toast } from '../Toast';

/** Says whether the work has gone. */
export async function discardAfterAsking(
  question: { title: string; message: string },
  discard: () => Promise<unknown>,
) {
  if (!(await confirm({ ...question, confirmLabel: 'Discard', danger: true }))) return false;
  try {
    await discard();
    return true;
  } catch {
    toast('That could not be discarded. Try again.', 'danger');
    return false;
  }
}
