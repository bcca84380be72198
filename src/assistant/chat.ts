import type { AssistantMessage, ChatContext } from '@quoin/contract/assistant';
import {
  getAssistant,
  getMessages,
  postDiscard,
  postMessage,
} from '@quoin/contract/endpoints/assistant';
import { revisionWrite } from '@/calculations/revisionWrite';
import type { Api } from '@/services/http/api';
import type { Cache } from '@/sync/cache';
import { NO_PROJECT } from '@/sync/storedProjects';
import { replyQuery } from '@/sync/storedQuery';
import type { Workspace } from '@/sync/workspace';
import { withReply, type OpenQuestion } from './exchanges';

/** A project's chat, or that of one of its calculations. */
export interface Chat {
  projectId: string;
  calculationId?: string;
}

export function contextOf({ projectId, calculationId }: Chat): ChatContext {
  return calculationId
    ? { contextType: 'calculation', contextId: calculationId }
    : { contextType: 'project', contextId: projectId };
}

export const capabilitiesQuery = replyQuery(NO_PROJECT, getAssistant, {});

/** One page of a chat, newest first. */
export function messagesQuery(chat: Chat, cursor = '') {
  return replyQuery(chat.projectId, getMessages, { query: { ...contextOf(chat), cursor } });
}

export async function sendQuestion(api: Api, cache: Cache, chat: Chat, asked: OpenQuestion) {
  const { id, text, question } = asked;
  const body = { ...contextOf(chat), id, ...(question ? { question } : { text }) };
  const reply = await api.call(postMessage, { body, idempotencyKey: id });
  await cache.update(messagesQuery(chat), (page) => ({
    items: withReply(page?.items ?? [], asked, reply),
    nextCursor: page?.nextCursor ?? null,
  }));
}

/** The proposal may be in its calculation's chat or in the project's, on any page that is held. */
async function cacheProposalState(
  cache: Cache,
  { projectId, calculationId }: Required<Chat>,
  { id, proposalState }: Pick<AssistantMessage, 'id' | 'proposalState'>,
) {
  for (const chat of [{ projectId, calculationId }, { projectId }]) {
    for (let cursor: string | null = ''; cursor !== null;) {
      const query = messagesQuery(chat, cursor);
      await cache.update(query, (page) =>
        page?.items.some((held) => held.id === id)
          ? {
              ...page,
              items: page.items.map((it) => (it.id === id ? { ...it, proposalState } : it)),
            }
          : undefined,
      );
      cursor = (await cache.peek(query))?.nextCursor ?? null;
    }
  }
}

export async function discardProposal(api: Api, cache: Cache, chat: Required<Chat>, id: string) {
  const message = await api.call(postDiscard, { params: { id } });
  await cacheProposalState(cache, chat, message);
}

/** Marks a proposal as applied once the revision that it became has been accepted. */
export function followProposals({ queue, cache }: Workspace) {
  queue.onAccepted(revisionWrite, async ({ projectId, payload: { calculationId, proposalId } }) => {
    if (!proposalId) return;
    const applied = { id: proposalId, proposalState: 'applied' } as const;
    await cacheProposalState(cache, { projectId, calculationId }, applied);
  });
  return {};
}
