import * as endpoints from '@quoin/contract/endpoints/assistant';
import { contextSchema, type ChatContext } from '@quoin/contract/assistant';
import { Calculation } from '../calculations/models';
import { signedIn } from '../http/access';
import { malformed, parse } from '../http/errors';
import { route } from '../http/route';
import { member, memberBy } from '../projects/access';
import { Project } from '../projects/models';
import { listMessages } from './messages';
import { Message } from './models';
import { discardProposal } from './proposals';
import { countQuestion, requireModel, storeQuestion } from './questions';
import { QUICK_QUESTIONS } from './quick/catalogue';
import { replyTo } from './replies';

function recordOf({ contextType, contextId }: ChatContext) {
  return { model: contextType === 'project' ? Project : Calculation, id: contextId };
}

export const getAssistant = route(endpoints.getAssistant, {
  access: signedIn,
  handle: ({ services }) => ({
    hasModel: services.settings.assistant !== undefined,
    questions: QUICK_QUESTIONS.map(({ contextType, key, label }) => ({ contextType, key, label })),
  }),
});

export const getMessages = route(endpoints.getMessages, {
  access: memberBy('viewer', ({ query }) => recordOf(parse(contextSchema, query, malformed))),
  handle: ({ user, query }) => listMessages({ ...query, userId: user.id }, query),
});

export const postMessage = route(endpoints.postMessage, {
  access: memberBy('viewer', ({ body }) => recordOf(parse(contextSchema, body))),
  async handle({ services, user, project, body, store }) {
    const [count] = await Promise.allSettled([countQuestion(services.db, user.id, body)]);
    const questionId = await store((transaction) => {
      // Refused in here, which a repeat skips, so that Retry always reaches its reply.
      if (count.status === 'rejected') throw count.reason;
      if (body.text) requireModel(services.settings);
      return storeQuestion({ userId: user.id, projectId: project.id }, body, transaction);
    });
    return replyTo(services, questionId, body);
  },
});

export const postDiscard = route(endpoints.postDiscard, {
  access: member('viewer', Message),
  handle: ({ user, params, store }) =>
    store((transaction) => discardProposal({ id: params.id, userId: user.id }, transaction)),
});
