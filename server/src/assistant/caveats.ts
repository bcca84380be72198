import { findCalculation } from '../calculations/calculations';
import { point, type Subject } from './answer';

const warning = (title: string, text: string) => point(title, text, { tone: 'warning' });

/** What must be read before any answer, whether the records or the model gave it. */
export async function caveatsOn({ contextType, contextId, waitingEdits, words }: Subject) {
  const caveats = [];
  if (waitingEdits > 0) {
    const edits = words.counted(waitingEdits, 'edit of yours has', 'edits of yours have');
    const title = `Your waiting ${waitingEdits === 1 ? 'edit is' : 'edits are'} not included`;
    caveats.push(
      warning(title, `${edits} not synced. This answer is about what the server holds.`),
    );
  }
  if (contextType === 'calculation' && (await findCalculation(contextId)).outOfDate) {
    const reason = 'A value that it draws on has changed. This answer is for the old values.';
    caveats.push(warning('Out of date', reason));
  }
  return caveats;
}
