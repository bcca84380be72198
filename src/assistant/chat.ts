import {
  appliedBy,
  type AssistantMessage,
  type ChatContext,
  type NewQuestion,
} from '@quoin/contract/assistant';
import {
  getAssistant,
  getMessages,
  postDiscard,
  postMessage,
} from '@quoin/contract/endpoints/assistant';
import { revisionWrite } from '@/calculations/revisionWrite';
import type { Api } from '@/services/http/api';
import { isApiError } from '@/services/http/apiError';
import { TIMEOUT_MS } from '@/services/http/http';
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

/** Five minutes in all, the longest that a server can be set to wait for its model. */
const MOST_TIMEOUTS = 16;

type Asker = Pick<Workspace, 'api' | 'cache' | 'clock'>;

/** A model can take longer than a call may. The same key joins the answer that is under way. */
async function awaitReply({ api, clock }: Asker, body: NewQuestion & { id: string }) {
  for (let timeouts = 1; ; timeouts++) {
    const askedAt = clock.now();
    try {
      return await api.call(postMessage, { body, idempotencyKey: body.id });
    } catch (error) {
      const hasTimedOut =
        isApiError(error, 'unreachable') && clock.now() - askedAt > TIMEOUT_MS / 2;
      if (!hasTimedOut || timeouts === MOST_TIMEOUTS) throw error;
    }
  }
}

export async function sendQuestion(asker: Asker, chat: Chat, asked: OpenQuestion) {
  const { text, question, ...rest } = asked;
  const body = { ...contextOf(chat), ...rest, ...(question ? { question } : { text }) };
  const reply = await awaitReply(asker, body);
  await asker.cache.update(messagesQuery(chat), (page) => ({
    items: withReply(page?.items ?? [], asked, reply),
    nextCursor: page?.nextCursor ?? null,
  }));
}

/** A proposal may be in its calculation's chat or in the project's, on any page that is held. */
async function changeMessages(
  cache: Cache,
  { projectId, calculationId }: Required<Chat>,
  change: (held: AssistantMessage) => Partial<AssistantMessage> | undefined,
) {
  for (const chat of [{ projectId, calculationId }, { projectId }]) {
    for (let cursor: string | null = ''; cursor !== null;) {
      const query = messagesQuery(chat, cursor);
      await cache.update(query, (page) =>
        page?.items.some(change)
          ? { ...page, items: page.items.map((held) => ({ ...held, ...change(held) })) }
          : undefined,
      );
      cursor = (await cache.peek(query))?.nextCursor ?? null;
    }
  }
}

export async function discardProposal(api: Api, cache: Cache, chat: Required<Chat>, id: string) {
  const message = await api.call(postDiscard, { params: { id } });
  await changeMessages(cache, chat, (held) => (held.id === id ? message : undefined));
}

/** Marks a proposal as applied once a revision that holds its values has been accepted. */
export function followProposals({ queue, cache }: Workspace) {
  queue.onAccepted(revisionWrite, ({ projectId, payload }, revision) => {
    const { calculationId, proposalId, base } = payload;
    return changeMessages(
      cache,
      { projectId, calculationId },
      ({ id, proposal, proposalState }) => {
        const isMeant = proposalState === 'open' && (proposalId ?? id) === id;
        return isMeant && proposal ? appliedBy(proposal, base, revision) : undefined;
      },
    );
  });
  return {};
}
