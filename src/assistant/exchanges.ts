import { newQuestionSchema, type AssistantMessage } from '@quoin/contract/assistant';
import { z } from 'zod';

/** A question that this phone has asked and holds no reply to. Its id is its Idempotency-Key. */
export const openQuestionSchema = z.object({
  id: z.string(),
  text: z.string(),
  /** A quick question's key. */
  question: z.string().optional(),
  // Kept as they were when it was asked, since every repeat must be the same request.
  numbers: newQuestionSchema.shape.numbers,
  waitingEdits: newQuestionSchema.shape.waitingEdits,
});
export type OpenQuestion = z.infer<typeof openQuestionSchema>;

export interface Exchange {
  /** The question's. */
  id: string;
  /** Missing where the question is on an earlier page. */
  text?: string;
  reply?: AssistantMessage;
  open?: OpenQuestion;
}

/** A chat in reading order. A question that both the phone and the server hold shows once. */
export function toExchanges(newestFirst: AssistantMessage[], open: OpenQuestion[] = []) {
  const exchanges = new Map<string, Exchange>();
  const add = (id: string, part: Partial<Exchange>) =>
    exchanges.set(id, { id, ...exchanges.get(id), ...part });

  for (const message of [...newestFirst].reverse()) {
    if (message.replyTo) add(message.replyTo, { reply: message });
    else add(message.id, { text: message.text });
  }
  for (const question of open) {
    if (!exchanges.get(question.id)?.reply)
      add(question.id, { text: question.text, open: question });
  }
  return [...exchanges.values()];
}

/** Puts a reply, and its question if that is new, where the server's list will have them. */
export function withReply(
  newestFirst: AssistantMessage[],
  asked: OpenQuestion,
  reply: AssistantMessage,
) {
  if (newestFirst.some(({ id }) => id === reply.id)) return newestFirst;
  if (newestFirst.some(({ id }) => id === asked.id)) {
    return newestFirst.flatMap((held) => (held.id === asked.id ? [reply, held] : held));
  }
  const question: AssistantMessage = {
    ...reply,
    id: asked.id,
    role: 'user',
    text: asked.text,
    blocks: [{ kind: 'paragraph', text: asked.text }],
    replyTo: null,
    disclaimer: null,
    proposal: null,
    proposalState: 'none',
  };
  return [reply, question, ...newestFirst];
}
