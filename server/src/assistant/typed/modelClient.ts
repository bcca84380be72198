import type { Logger } from 'pino';
import { unavailable } from '../../http/errors';
import type { Settings } from '../../settings';
import { readCompletion } from './completion';
import type { Prompt } from './prompt';

type ModelSettings = NonNullable<Settings['assistant']>;

const MAX_BODY_BYTES = 256 * 1024;

/** Blank where it is far longer than any answer. */
async function readBody({ body }: Response) {
  const chunks: Uint8Array[] = [];
  let bytes = 0;
  for await (const chunk of body ?? []) {
    bytes += chunk.length;
    if (bytes > MAX_BODY_BYTES) return '';
    chunks.push(chunk);
  }
  return Buffer.concat(chunks).toString();
}

async function post({ url, model, apiKey }: ModelSettings, prompt: Prompt, signal: AbortSignal) {
  const response = await fetch(`${url}/chat/completions`, {
    method: 'POST',
    headers: {
      'Content-Type': 'application/json',
      ...(apiKey && { Authorization: `Bearer ${apiKey}` }),
    },
    body: JSON.stringify({ model, ...prompt }),
    // The project's data goes to the address that the firm named, and to no other.
    redirect: 'manual',
    signal,
  });
  return { ok: response.ok, status: response.status, body: await readBody(response) };
}

/** The model's answer, or a 503 that says what went wrong. */
export async function complete(
  settings: ModelSettings,
  logger: Logger,
  prompts: { withTool: Prompt; withoutTool(): Prompt },
) {
  function failure(message: string, details: object = {}) {
    logger.warn(details, message);
    return unavailable(`${message} Try again, or tell your administrator.`);
  }

  const signal = AbortSignal.timeout(settings.timeoutSeconds * 1000);
  const send = (prompt: Prompt) =>
    post(settings, prompt, signal).catch((err: unknown) => {
      const fault = signal.aborted ? 'took too long to answer' : 'cannot be reached';
      throw failure(`The language model ${fault}.`, { err });
    });

  const first = await send(prompts.withTool);
  // vLLM and Ollama refuse a tool with a 400 where they are not set up for one; llama.cpp, a 500.
  const refusesTools = first.status === 400 || (!first.ok && /tool/i.test(first.body));
  const { ok, status, body } = refusesTools ? await send(prompts.withoutTool()) : first;
  if (!ok) throw failure(`The language model’s server answered with error ${status}.`);

  const completion = readCompletion(body);
  if (completion && (completion.words || completion.calls.length > 0)) return completion;
  throw failure(
    completion?.isCutShort
      ? 'The language model ran out of room before it answered.'
      : 'The language model gave no answer that could be read.',
  );
}
