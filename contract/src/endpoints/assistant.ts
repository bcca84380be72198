import {
  capabilitiesSchema,
  messageSchema,
  messagesQuerySchema,
  newQuestionSchema,
} from '../assistant';
import { pageSchema } from '../common';
import { endpoint } from '../endpoint';

export const getAssistant = endpoint({
  method: 'get',
  path: '/assistant',
  summary: 'List the quick questions, and say whether a language model is set up',
  reply: capabilitiesSchema,
});

export const getMessages = endpoint({
  method: 'get',
  path: '/assistant/messages',
  summary: 'List your own chat about a project or a calculation, newest first',
  query: messagesQuerySchema,
  reply: pageSchema(messageSchema),
});

export const postMessage = endpoint({
  method: 'post',
  path: '/assistant/messages',
  summary: 'Ask a typed or a quick question, and get the reply',
  body: newQuestionSchema,
  status: 201,
  reply: messageSchema,
});

export const postDiscard = endpoint({
  method: 'post',
  path: '/assistant/messages/:id/discard',
  summary: 'Close a proposal without applying it',
  reply: messageSchema,
});
