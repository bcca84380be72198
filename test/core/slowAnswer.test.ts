import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { messagesQuery, sendQuestion } from '@/assistant/chat';
import { TIMEOUT_MS } from '@/services/http/http';
import { PROJECT } from './support/modelServer';
import { createSite, noSignal, only, type Link } from './support/site';

const QUESTIONS = /^POST \/assistant\/messages$/;
const CHAT = { projectId: PROJECT };
const REPLY = {
  id: 'reply',
  contextType: 'project',
  contextId: randomUUID(),
  role: 'assistant',
  text: 'Because it buckles.',
  blocks: [],
  question: null,
  replyTo: 'asked',
  disclaimer: null,
  proposal: null,
  proposalState: 'none',
  createdAt: '2027-01-04T08:00:00.000Z',
};

async function askThrough(linkOn: (site) => Link) {
  const site = await createSite();
  site.network.link = only(QUESTIONS, linkOn(site));
  const asking = sendQuestion(site.phone.workspace, CHAT, { id: 'asked', text: 'Why?' });
  const [outcome] = await Promise.allSettled([asking, site.clock.advance(60_000)]);
  return { ...site, status: outcome.status };
}

test('a model that takes 50 s is asked again under the same key, until it answers', async () => {
  const keys: string[] = [];
  const { phone } = await askThrough(({ clock }) => {
    const readyAt = clock.now() + 50_000;
    return async (request, deliver) => {
      keys.push(request.headers['Idempotency-Key']);
      await new Promise((done) => clock.after(Math.min(TIMEOUT_MS, readyAt - clock.now()), done));
      return clock.now() < readyAt ? noSignal(request, deliver) : { status: 201, data: REPLY };
    };
  });
  const { items } = await phone.workspace.cache.peek(messagesQuery(CHAT));
  assert.deepEqual([items[0].text, keys], [REPLY.text, ['asked', 'asked', 'asked']]);
});

test('a question that meets no signal is left for Retry', async () => {
  const { status, network } = await askThrough(() => noSignal);
  assert.deepEqual([status, network.count(QUESTIONS)], ['rejected', 1]);
});
