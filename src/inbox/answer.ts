import { MAX_PAGE_SIZE } from '@quoin/contract/common';
import { getInbox } from '@quoin/contract/endpoints/inbox';
import { inboxPageSchema, LAPSE_NOTICE_DAYS, type InboxPage } from '@quoin/contract/inbox';
import type { Cache } from '@/sync/cache';
import { NO_PROJECT } from '@/sync/storedProjects';
import type { StoredQuery } from '@/sync/storedQuery';

/** The phone asks this much further ahead, so that a quotation falls due with no signal too. */
const DAYS_AHEAD = 14;

/** What the server last said awaits the user, in one piece. */
export function answerQuery(cache: Cache): StoredQuery<InboxPage> {
  return {
    projectId: NO_PROJECT,
    name: getInbox.path,
    schema: inboxPageSchema,
    async fetch(api) {
      const ask = (from: { unless?: string; cursor?: string }) =>
        api.call(getInbox, {
          query: { limit: MAX_PAGE_SIZE, noticeDays: LAPSE_NOTICE_DAYS + DAYS_AHEAD, ...from },
        });
      const held = await cache.peek(answerQuery(cache));
      let answer = await ask({ unless: held?.digest });
      if (answer.digest === held?.digest) return held;
      while (answer.nextCursor) {
        const { items, nextCursor } = await ask({ cursor: answer.nextCursor });
        answer = { ...answer, items: answer.items.concat(items), nextCursor };
      }
      return answer;
    },
  };
}
