import type { AssistantMessage, ChatContext } from '@quoin/contract/assistant';
import { DISCLAIMER } from '@quoin/contract/calculations';
import type { PageQuery } from '@quoin/contract/common';
import { Op } from 'sequelize';
import { z } from 'zod';
import { readCursor, toPage } from '../http/paging';
import { plainText } from './answer';
import { Message, type MessageRow } from './models';

export type Chat = ChatContext & { userId: string };

export function presentMessage(row: MessageRow): AssistantMessage {
  const { id, contextType, contextId, blocks, question, replyTo, proposal, proposalState } = row;
  return {
    id,
    contextType,
    contextId,
    role: replyTo ? 'assistant' : 'user',
    text: plainText(blocks),
    blocks,
    question,
    replyTo,
    disclaimer: replyTo ? DISCLAIMER : null,
    proposal,
    proposalState,
    createdAt: row.createdAt.toISOString(),
  };
}

/** Newest first. */
export function findMessages(
  { userId, contextType, contextId }: Chat,
  limit: number,
  before?: number,
): Promise<MessageRow[]> {
  return Message.findAll({
    where: { userId, contextType, contextId, ...(before && { position: { [Op.lt]: before } }) },
    order: [['position', 'DESC']],
    limit,
    raw: true,
  });
}

export async function listMessages(chat: Chat, { limit, cursor }: PageQuery) {
  const rows = await findMessages(chat, limit + 1, readCursor(cursor, z.int32().positive()));
  return toPage(rows, limit, ({ position }) => position, presentMessage);
}
