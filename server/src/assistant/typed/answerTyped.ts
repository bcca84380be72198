import { withValues } from '@quoin/contract/calcInputs';
import { clipped } from '@quoin/contract/clipped';
import { withReadersMarks } from '@quoin/contract/readersMarks';
import { findCalculation } from '../../calculations/calculations';
import { calcType } from '@quoin/engine/library';
import { findPassages } from '../../documents/passages';
import { ApiError, refused } from '../../http/errors';
import type { Services } from '../../services';
import { paragraph, plainText, type Answer, type Subject } from '../answer';
import { findMessages } from '../messages';
import type { MessageRow } from '../models';
import { propose } from '../proposals';
import { requireModel } from '../questions';
import { type Wording } from '../wording';
import type { Briefing, NamedCalculation } from './briefing';
import type { Completion } from './completion';
import { citedPages, passageSections } from './documentPages';
import { complete } from './modelClient';
import { writePrompt, type Exchange } from './prompt';
import {
  findNamed,
  proposalTool,
  readSuggestions,
  toInputEntry,
  toSentInputs,
  type Suggestion,
} from './tool';

const RECALLED_MESSAGES = 8;
const MOST_REPLY_CHARACTERS = 4000;

/** Newest first. */
async function readHistory(asked: MessageRow) {
  const earlier = await findMessages(asked, RECALLED_MESSAGES, asked.position);
  return earlier.flatMap(({ replyTo, blocks }): Exchange[] => {
    const question = earlier.find(({ id }) => id === replyTo);
    return question ? [{ question: plainText(question.blocks), reply: plainText(blocks) }] : [];
  });
}

/** Only a chat's own calculation, which has no reference, can go unnamed. */
function findTarget(suggestions: Suggestion[], calculations: NamedCalculation[]) {
  const targets = suggestions.map(({ calculation: name }) =>
    name
      ? (findNamed(name, calculations, ({ ref, id }) => [ref, id]) ??
        findNamed(name, calculations, ({ title }) => [title]))
      : calculations.find(({ ref }) => !ref),
  );
  const [target, ...others] = new Set(targets);
  if (!target) throw refused('It did not name a calculation that this chat is about.');
  if (others.length > 0) throw refused('A proposal can change only one calculation.');
  return findCalculation(target.id);
}

async function proposeFrom(calls: Completion['calls'], { calculations }: Briefing, words: Wording) {
  const suggestions = readSuggestions(calls);
  if (!suggestions) throw refused('Its suggestion could not be read. Try asking in other words.');

  const calculation = await findTarget(suggestions, calculations);
  const inputs = withValues(calcType(calculation.type).inputs, calculation.inputValues);
  const entries = suggestions.map((suggestion) => toInputEntry(inputs, suggestion));
  const values = Object.fromEntries(entries);
  if (entries.some(([key, value]) => values[key] !== value)) {
    throw refused('It gave two values for one input.');
  }
  return propose(calculation, toSentInputs(inputs, values), words);
}

async function toAnswer(
  completion: Completion,
  briefing: Briefing,
  words: Wording,
): Promise<Answer> {
  const blocks = withReadersMarks(clipped(completion.words, MOST_REPLY_CHARACTERS), words.locale)
    .split(/\n\s*\n/)
    .flatMap((text) => (text ? paragraph(text) : []));
  if (completion.isCutShort) {
    const notice =
      'The model’s answer was cut short, so there is no proposal. Ask for less at once.';
    return { blocks: [...blocks, paragraph(notice)] };
  }
  if (completion.calls.length === 0) return { blocks };

  try {
    const { summary, proposal } = await proposeFrom(completion.calls, briefing, words);
    return { blocks: [...(proposal ? blocks : []), paragraph(summary)], proposal };
  } catch (error) {
    if (!(error instanceof ApiError)) throw error;
    // The model's own words are left out: they describe a change that is not on offer.
    const lead = 'The model suggested a change that cannot be used, so there is no proposal.';
    return { blocks: [paragraph(lead, error.message)] };
  }
}

export async function answerTyped(
  { settings, logger }: Services,
  subject: Subject,
  asked: MessageRow,
  brief: (questions: string[]) => Promise<Briefing>,
) {
  const question = plainText(asked.blocks);
  const history = await readHistory(asked);
  // A follow-up, such as "make it 7 m then", names its record only in the question before.
  const briefing = await brief([question, history[0]?.question ?? '']);
  const passages = subject.contextType === 'project' ? await findPassages(subject, question) : [];
  briefing.sections.unshift(...passageSections(passages));

  const completion = await complete(requireModel(settings), logger, {
    withTool: writePrompt(briefing, { question, history }, proposalTool(subject.contextType)),
    withoutTool: () => writePrompt(briefing, { question, history }),
  });
  const answer = await toAnswer(completion, briefing, subject.words);
  return { ...answer, blocks: [...answer.blocks, ...citedPages(passages, completion.words)] };
}
