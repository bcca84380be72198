import type { AssistantMessage } from '@quoin/contract/assistant';
import { countTokens } from 'gpt-tokenizer/encoding/cl100k_base';
import type { ApiClient } from '../../dev/apiClient';
import type { ModelRequest } from '../../dev/scriptedModel';
import type { Team } from './testServer';

const MESSAGES = '/assistant/messages';

/** One user's chat about a project or a calculation. */
export function chatAbout(client: ApiClient, record: { id: string; projectId?: string }) {
  const context = {
    contextType: record.projectId ? 'calculation' : 'project',
    contextId: record.id,
  };
  const path = `${MESSAGES}?${new URLSearchParams(context)}`;
  const post = (content: object): Promise<AssistantMessage> =>
    client.post(MESSAGES, { ...context, ...content });
  return {
    path,
    quick: (question: string) => post({ question }),
    type: (text: string) => post({ text }),
    send: (content: object, key?: string) =>
      client.send('POST', MESSAGES, { ...context, ...content }, { key }),
    messages: async (): Promise<AssistantMessage[]> => (await client.get(path)).items,
  };
}

/** By default a steel beam, an IPE360, that fails. */
export function addCalculation({ project, editor }: Team, values = {}) {
  return editor.post(`/projects/${project.id}/calculations`, {
    title: 'Plant beam',
    type: 'steel-beam',
    inputs: { gk: 12, qk: 11 },
    ...values,
  });
}

/** A prompt's size by a real tokeniser, with the JSON around it standing in for a chat template. */
export function promptTokens({ messages, tools }: ModelRequest) {
  return countTokens(JSON.stringify({ messages, tools }));
}
