import { parseJson } from '@quoin/contract/parseJson';
import { z } from 'zod';

const callSchema = z.object({ name: z.unknown(), arguments: z.unknown() }).partial();

const partsSchema = z
  .array(z.object({ type: z.string(), text: z.string().optional() }))
  .transform((parts) => parts.map(({ type, text }) => (type === 'text' ? text : '')).join(''));

const choiceSchema = z.object({
  finish_reason: z.unknown().optional(),
  message: z.object({
    content: z.union([z.string(), partsSchema]).nullish(),
    tool_calls: z.array(z.object({ function: callSchema.catch({}) })).nullish(),
  }),
});

const completionSchema = z.object({ choices: z.tuple([choiceSchema], z.unknown()) });

/** A template may open the thought itself, and a reply that is cut short never closes it. */
const THOUGHTS = [/<think>.*?(<\/think>|$)/gis, /^.*<\/think>/is];

/** How a call looks when the server has not picked it out of the model's words. */
const WRITTEN_CALL = /<tool_call>(.*?)(?:<\/tool_call>|$)|^\s*(?:```\w*\s*)?(\{.*\})[\s`]*$/gs;

/** The phone shows plain text, and models write Markdown whatever they are told. */
function plainWords(text: string) {
  return text
    .replace(/[^\P{Cc}\n\t]|\p{Surrogate}/gu, '')
    .replace(/(?<!\w)\*\*(\S[^*\n]*)\*\*/g, '$1')
    .replace(/^#+ /gm, '')
    .replace(/^[*-] /gm, '• ')
    .trim();
}

/** What a chat-completions body says, without its reasoning. Undefined if it is no such body. */
export function readCompletion(body: string) {
  const [choice] = completionSchema.safeParse(parseJson(body)).data?.choices ?? [];
  if (!choice) return undefined;
  const { content, tool_calls: toolCalls } = choice.message;
  const said = THOUGHTS.reduce((text, thought) => text.replace(thought, ''), content ?? '');
  const writtenCalls = [...said.matchAll(WRITTEN_CALL)].map(
    ([, tagged, bare]) => callSchema.safeParse(parseJson(tagged ?? bare)).data ?? {},
  );
  return {
    words: plainWords(said.replace(WRITTEN_CALL, '')),
    calls: toolCalls?.length ? toolCalls.map((call) => call.function) : writtenCalls,
    // Servers disagree over every other reason.
    isCutShort: choice.finish_reason === 'length',
  };
}

export type Completion = NonNullable<ReturnType<typeof readCompletion>>;
