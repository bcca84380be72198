import { listen } from '@quoin/server/http/listen';
import express, { type Response } from 'express';

export interface ModelRequest {
  model: string;
  messages: { role: string; content: string }[];
  tools?: { function: { name: string; parameters: object } }[];
}

/** A body to answer with, or a function that gives one or answers by itself. */
type Turn = object | ((request: ModelRequest, response: Response) => unknown);

/** A chat-completions body. Each call is a `propose_change`'s arguments, in any form. */
export function completion(content: string | null, calls: unknown[] = [], reason = 'stop') {
  const toolCalls = calls.map((sent, index) => ({
    id: `call_${index}`,
    type: 'function',
    function: { name: 'propose_change', arguments: sent },
  }));
  const message = { role: 'assistant', content, tool_calls: toolCalls };
  return { choices: [{ index: 0, message, finish_reason: reason }] };
}

const wordsOf = (text: string): string[] => text.toLowerCase().match(/\w+/g) ?? [];

/** The input, of the first calculation in the prompt, whose key or label the words fit best. */
function findInput(data: string, words: string[]) {
  const [, calculation, lines = ''] =
    /^## Inputs(?: of (C\d+))?.*\n((?:- .*\n)+)/m.exec(data) ?? [];
  const [best] = [...lines.matchAll(/^- (\w+): (.+?) = /gm)]
    .map(([, key = '', label = '']) => {
      const named = wordsOf(label).filter((word) => word.length > 2);
      const shared = named.filter((word) => words.includes(word)).length;
      const fit = shared + shared / named.length + Number(words.includes(key.toLowerCase()));
      return { calculation, key, label, fit };
    })
    .sort((a, b) => b.fit - a.fit);
  return best?.fit ? best : undefined;
}

/** Understands "… span to 7", names a document that it is shown, and otherwise says what it is. */
function improvise({ messages, tools }: ModelRequest) {
  const question = messages.at(-1)?.content ?? '';
  const [, what = '', value] = /^(.*) to (.+?)[.?!]*$/s.exec(question) ?? [];
  const input = tools && findInput(messages[0]?.content ?? '', wordsOf(what));
  const [, document, page] =
    /^## Documents.*\n- "(.+?)", (page \d+)/m.exec(messages[0]?.content ?? '') ?? [];
  if (!input && document) return completion(`See ${document}, ${page}.`);
  if (!input) {
    return completion(
      'I am the scripted stand-in for a language model, and follow only requests such as “Change the span to 7”. Set ASSISTANT_URL and ASSISTANT_MODEL to talk to a real one.',
    );
  }
  const { calculation, key } = input;
  return completion('Here is that change for you to check.', [
    JSON.stringify({ calculation, key, value }),
  ]);
}

const REQUESTS_KEPT = 100;

/** A chat-completions server on loopback, which the real client reaches over HTTP. */
export async function startScriptedModel() {
  const requests: ModelRequest[] = [];
  let turns: Turn[] = [];

  const app = express().post('/v1/chat/completions', express.json(), async ({ body }, response) => {
    if (requests.push(body) > REQUESTS_KEPT) requests.shift();
    const turn = turns.shift() ?? improvise;
    const answer = typeof turn === 'function' ? await turn(body, response) : turn;
    if (!response.headersSent) response.json(answer);
  });
  const listener = await listen(app, 0, '127.0.0.1');

  return {
    env: { ASSISTANT_URL: `http://127.0.0.1:${listener.port}/v1`, ASSISTANT_MODEL: 'scripted' },
    /** What it has been sent since the last `script`. */
    requests,
    /** Sets its next answers, in order. After them it improvises again. */
    script(...next: Turn[]) {
      turns = next;
      requests.length = 0;
    },
    close: () => listener.close(0),
  };
}
