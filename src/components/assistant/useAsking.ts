import { newQuestionSchema } from '@quoin/contract/assistant';
import { useEffect, useState } from 'react';
import { useDebouncedCallback } from 'use-debounce';
import { sendQuestion, type Chat } from '@/assistant/chat';
import { chatDraftName, chatDraftSchema } from '@/assistant/draft';
import type { OpenQuestion } from '@/assistant/exchanges';
import { revisionWrite } from '@/calculations/revisionWrite';
import { PHONE_LOCALE } from '@/lib/numbers';
import { useDevice } from '@/services/useServices';
import { DRAFT_PAUSE_MS, useDraft } from '@/sync/useDraft';
import { useQueueItems } from '@/sync/useQueue';
import { useWorkspace } from '@/sync/useWorkspace';

/** Marks that the server would refuse are left out, rather than leave every question unanswered. */
const NUMBER_MARKS = newQuestionSchema.shape.numbers.safeParse(PHONE_LOCALE).data;

export function useChatDraft(chat: Chat) {
  return useDraft(chatDraftName(chat), chatDraftSchema);
}

export type ChatDraft = ReturnType<typeof useChatDraft>;
export type Asking = ReturnType<typeof useAsking>;

/** What is being typed, and the questions that have no reply yet. Both outlast a restart. */
export function useAsking(chat: Chat, draft: ChatDraft, answeredIds: (string | null)[]) {
  const workspace = useWorkspace();
  const waitingEdits = useQueueItems(revisionWrite, chat).filter(
    ({ payload }) => (chat.calculationId ?? payload.calculationId) === payload.calculationId,
  ).length;
  const { ids } = useDevice();
  const [typed, setTyped] = useState(draft.initial?.typed ?? '');
  const [asked, setAsked] = useState(draft.initial?.asked ?? []);
  const [attempts, setAttempts] = useState<Record<string, 'waiting' | Error>>({});
  const open = asked.filter(({ id }) => !answeredIds.includes(id));

  const keep = useDebouncedCallback(
    () => (typed || open.length > 0 ? draft.save({ typed, asked: open }) : draft.clear()),
    DRAFT_PAUSE_MS,
  );
  const openIds = open.map(({ id }) => id).join();
  useEffect(() => void keep(), [keep, typed, openIds]);
  // Only typing waits for a pause.
  useEffect(() => void keep.flush(), [keep, openIds]);
  useEffect(() => () => void keep.flush(), [keep]);

  function send(question: OpenQuestion) {
    const note = (attempt: 'waiting' | Error) =>
      setAttempts((others) => ({ ...others, [question.id]: attempt }));
    note('waiting');
    sendQuestion(workspace, chat, question).catch(note);
  }

  return {
    typed,
    setTyped,
    open,
    attempts,
    isWaiting: open.some(({ id }) => attempts[id] === 'waiting'),
    retry: send,

    ask(content: Pick<OpenQuestion, 'text' | 'question'>) {
      const question = { id: ids.uuid(), ...content, numbers: NUMBER_MARKS, waitingEdits };
      setAsked([...open, question]);
      send(question);
    },

    /** Stops waiting for an answer. Typed text goes back to the composer. */
    takeBack({ id, text, question }: OpenQuestion) {
      setAsked(open.filter((other) => other.id !== id));
      if (!question) setTyped([text, typed].filter(Boolean).join('\n'));
    },
  };
}
