import type { NewQuestion } from '@quoin/contract/assistant';
import { movable, type Circumstances } from '../http/movable';
import type { Services } from '../services';
import type { Subject } from './answer';
import { quickQuestion } from './quick/catalogue';
import { calculationBriefing } from './typed/calculationBriefing';
import { projectBriefing } from './typed/projectBriefing';
import { wordingWith } from './wording';

// Only the reading of records can move to a worker thread. Waiting for the model would hold one.

/** A `Subject` as plain data. */
export type Chat = Pick<Subject, 'projectId' | 'contextType' | 'contextId' | 'waitingEdits'> &
  Pick<NewQuestion, 'numbers'>;

export function subjectOf(
  { db, workers }: Services,
  { numbers, ...chat }: Chat,
  { moveToThread }: Circumstances = {},
): Subject {
  return { db, workers, moveToThread, ...chat, words: wordingWith(numbers) };
}

export const quickAnswer = movable({
  name: 'quick answer',
  sort: 'read',
  work: (services, { chat, question }: { chat: Chat; question: string }, circumstances) =>
    quickQuestion(chat.contextType, question).answer(subjectOf(services, chat, circumstances)),
});

export const modelBriefing = movable({
  name: 'model briefing',
  sort: 'read',
  work(services, { chat, questions }: { chat: Chat; questions: string[] }, circumstances) {
    // The model reads and sends back figures with a decimal point, whatever the asker's marks are.
    const subject = subjectOf(services, { ...chat, numbers: undefined }, circumstances);
    return chat.contextType === 'project'
      ? projectBriefing(subject, questions)
      : calculationBriefing(subject);
  },
});
