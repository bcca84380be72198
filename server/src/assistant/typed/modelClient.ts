import { parseJson } from '@quoin/contract/parseJson';
import type { Logger } from 'pino';
import { z } from 'zod';
import { unavailable } from '../../http/errors';
import type { Settings } from '../../settings';
import { readCompletion } from './completion';
import type { Prompt } from './prompt';

type ModelSettings = NonNullable<Settings['assistant']>;

/** A reasoning model's thoughts come in the same body as its answer. */
const MAX_BODY_BYTES = 1024 * 1024;
const MOST_LOGGED_CHARACTERS = 500;

const messageSchema = z.object({ message: z.string() }).transform(({ message }) => message);

/** OpenAI's and llama.cpp's form, which Ollama sometimes shortens, and then vLLM's older one. */
const errorSchema = z.union([
  z.object({ error: z.union([messageSchema, z.string()]) }).transform(({ error }) => error),
  messageSchema,
]);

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
  const body = await readBody(response);
  if (response.ok) return { body };
  const message = errorSchema.safeParse(parseJson(body)).data ?? body;
  // Some servers quote the key that they refuse.
  const said = (apiKey ? message.replaceAll(apiKey, '[key]') : message).slice(
    0,
    MOST_LOGGED_CHARACTERS,
  );
  return { body, error: { status: response.status, said } };
}

/** Where tools are not set up, vLLM and Ollama say so with a 400, and llama.cpp with a 500. */
function refusesTools({ status, said }: { status: number; said: string }) {
  return [400, 422, 500, 501].includes(status) && /tool|function.call/i.test(said);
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

  let { body, error } = await send(prompts.withTool);
  if (error && refusesTools(error)) {
    logger.warn(error, 'The language model takes no tools, so it cannot propose changes.');
    ({ body, error } = await send(prompts.withoutTool()));
  }
  if (error)
    throw failure(`The language model’s server answered with error ${error.status}.`, error);

  const completion = readCompletion(body);
  if (completion && (completion.words || completion.calls.length > 0)) return completion;
  throw failure(
    completion?.isCutShort
      ? 'The language model ran out of room before it answered.'
      : 'The language model gave no answer that could be read.',
  );
}
